import type { Need } from './nudge';

/** What has to be met before any work, the most pressing first. */
export const NEEDS: readonly Need[] = [
  {
    id: 'need-toilet',
    udl: '9.2',
    lenses: ['anxiety'],
    cue: /\b(?:toilet|loo|bathroom break|need (?:a|to) (?:wee|pee|poo))\b/,
    phrases: ['I need the toilet', 'I need a wee', 'bursting for the loo'],
    tiny: { text: 'Go to the toilet first. The work can wait.', picture: 'toilet' },
    smaller: { text: 'Point to the door to show an adult.', picture: 'door' },
    ask: 'I need the toilet now, please.',
  },
  {
    id: 'need-pain',
    udl: '9.2',
    lenses: ['sensory'],
    cue: /\b(?:headache|(?:tummy|stomach|belly) ?ache|feel (?:sick|ill|dizzy)|(?:head|tummy|stomach|hand|wrist|ear|tooth|eyes) (?:hurts?|is hurting)|in pain)\b/,
    phrases: ['my head hurts', 'I feel sick', 'I have a tummy ache'],
    tiny: { text: 'Stop and tell an adult that you hurt or feel ill.', picture: 'health-worker' },
    smaller: { text: 'Show an adult. Point to where it feels bad.', picture: 'backhand-index-pointing-right' },
    ask: 'I do not feel well. I need help.',
  },
  {
    id: 'need-hunger',
    udl: '9.2',
    lenses: ['sensory'],
    cue: /\b(?:hungry|starving|thirsty|no breakfast|havent eaten)\b/,
    phrases: ['I am hungry', 'I had no breakfast', 'I am so thirsty'],
    tiny: { text: 'Get a drink or some food first. Ask an adult if you need to.', picture: 'red-apple' },
    smaller: { text: 'Write “food” or “drink” and show an adult.', picture: 'memo' },
    ask: 'I need food or a drink before I can work.',
  },
  {
    id: 'need-noise',
    udl: '9.2',
    lenses: ['sensory'],
    cue: /\b(?:(?:too|so|really) (?:loud|noisy|bright)|noise|noisy|(?:people|everyone) (?:is|are|keeps?) (?:talking|shouting))\b/,
    phrases: ['it is too loud', 'everyone keeps talking', 'the room is noisy'],
    tiny: { text: 'Ask to move somewhere with less noise and light, or use ear defenders.', picture: 'headphone' },
    smaller: { text: 'Cover your ears or shade your eyes for a moment.', picture: 'muted-speaker' },
    ask: 'It is too much in here. Can I work somewhere quiet?',
  },
  {
    id: 'need-missing',
    udl: '9.2',
    lenses: ['executive function'],
    cue: /\b(?:(?:lost|forgot|cant find|dont have|havent got) (?:my|a|the) (?:\w+ )?(?:pen|pencil|book|sheet|worksheet|ruler|password|calculator))\b/,
    phrases: ['I lost my sheet', 'I don’t have a pencil', 'I forgot my book'],
    tiny: { text: 'Write down what is missing, and show an adult.', picture: 'memo' },
    smaller: { text: 'Point to the space where it should be.', picture: 'backhand-index-pointing-right' },
    ask: 'I do not have what I need. Can you help?',
  },
  {
    id: 'need-screen',
    udl: '9.2',
    lenses: ['attention and movement'],
    cue: /\b(?:(?:keep|cant stop) (?:\w+ ){0,3}(?:phone|youtube|tiktok|videos|gaming|scrolling)|distracted by)\b/,
    phrases: ['I keep looking at my phone', 'I can’t stop watching videos', 'distracted by my game'],
    tiny: { text: 'Put what distracts you out of reach. Put your work in its place.', picture: 'mobile-phone' },
    smaller: { text: 'Pause it, or turn it face down.', picture: 'pause-button' },
    ask: 'Can you sit near me while I start?',
  },
];

/** Typed signs that a pupil is upset, beyond being stuck. */
export const UPSET: Need = {
  id: 'need-upset',
  udl: '9.2',
  lenses: ['executive function'],
  cue: /\b(?:cry|crying|cried|panic\w*|meltdown|shaking|(?:im|i am|i feel|feel) (?:\w+ ){0,2}(?:stupid|dumb|thick|useless|a failure|sad|upset|scared|angry|overwhelmed)|hate myself|cant cope)\b/,
  phrases: ['I want to cry', 'I feel stupid', 'I am panicking'],
  tiny: { text: 'Put the work down. Go to an adult you trust.', picture: 'teacher' },
  smaller: { text: 'Show an adult this screen. You do not have to talk.', picture: 'tablet' },
  ask: 'I am upset. I need help before I can work.',
};
