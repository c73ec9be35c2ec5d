import type { Need } from './nudge';

/** What has to be met before any work, the most pressing first. */
export const NEEDS: readonly Need[] = [
  {
    id: 'need-alarm',
    udl: '9.2',
    lenses: ['sensory'],
    cue: /\b(?:fire|smoke) (?:alarm|bell) (?:\w+ ){0,3}(?:loud|noisy|ringing|going|went|hurts?)\b/,
    phrases: ['the fire alarm is ringing', 'the smoke alarm is so loud', 'the fire bell is going off'],
    tiny: { text: 'If the alarm is ringing, go outside now. Leave your things.', picture: 'door' },
    smaller: { text: 'Cover your ears, and go out with the nearest adult.', picture: 'muted-speaker' },
    ask: 'The alarm is hard for me. Please stay with me.',
  },
  {
    id: 'need-picked-on',
    udl: '7.4',
    lenses: ['social'],
    cue: /\b(?:(?:get|gets|getting|got|being|been|be|im|am) (?:picked on(?! to)|bullied|teased|made fun of)|(?:pick\w* on|mak\w+ fun of|teas\w+|bull(?:y|ies|ying)) me(?! to))\b/,
    phrases: ['getting picked on', 'being teased', 'they make fun of me'],
    tiny: { text: 'Go to an adult you trust, and tell them. It is not your fault.', picture: 'teacher' },
    smaller: { text: 'Show an adult this screen. You do not have to talk.', picture: 'tablet' },
    ask: 'I am worried about being picked on. I need your help.',
  },
  {
    id: 'need-toilet',
    udl: '9.2',
    lenses: ['anxiety'],
    cue: /\b(?:(?:need|want|have to|got to|bursting|desperate) (?:(?:to|go|use|for|the|a) ){0,4}(?:toilet|loo|bathroom|restroom|wee|pee|poo)|^(?:toilet|loo)$|bathroom break)\b/,
    phrases: ['I need the toilet', 'I need a wee', 'bursting for the loo'],
    tiny: { text: 'Go to the toilet first. The work can wait.', picture: 'toilet' },
    smaller: { text: 'Point to the door to show an adult.', picture: 'door' },
    ask: 'I need the toilet now, please.',
  },
  {
    id: 'need-pain',
    udl: '9.2',
    lenses: ['sensory'],
    cue: /\b(?:headache|(?:tummy|stomach|belly) ?ache|(?:feel|feeling|im) (?:\w+ )?(?:dizzy|shaky|faint|wheezy|unwell)|feel (?:sick|ill)|cant breathe|blood sugar|(?:head|tummy|stomach|hand|wrist|ear|tooth|eyes) (?:hurts?|aches|is (?:hurting|aching))|in pain)\b/,
    phrases: ['my head hurts', 'I feel sick', 'I have a tummy ache'],
    tiny: { text: 'Stop and tell an adult that you hurt or feel ill.', picture: 'health-worker' },
    smaller: { text: 'Show an adult. Point to where it feels bad.', picture: 'backhand-index-pointing-right' },
    ask: 'I do not feel well. I need help.',
  },
  {
    id: 'need-sleep',
    udl: '9.2',
    lenses: ['sensory'],
    cue: /\b(?:its|it is) (?:like |nearly |almost |past |after )?(?:(?:12|[1-4])(?: \d\d)? ?am|midnight)\b/,
    phrases: ['it’s 1am and I am still working', 'it is past midnight'],
    tiny: { text: 'Mark where you got to, and go to bed. Tell an adult if you feel ill.', picture: 'bed' },
    smaller: { text: 'Close your work, and have some water.', picture: 'cup-with-straw' },
    ask: 'I worked very late and could not finish. Can I have more time?',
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
];

/** Typed signs that a pupil is upset, beyond being stuck. */
export const UPSET: Need = {
  id: 'need-upset',
  udl: '9.2',
  lenses: ['executive function'],
  cue: /\b(?:(?<!(?:brother|sister|baby|he|she) (?:\w+ )?)(?:cry|crying|cried)|panic\w*|meltdown|shaking|(?:im|i am|i feel|feel) (?:\w+ ){0,2}(?:stupid|dumb|thick|useless|a failure|sad|upset|scared|angry|overwhelmed)|hate myself|cant cope)\b/,
  phrases: ['I want to cry', 'I feel stupid', 'I am panicking'],
  tiny: { text: 'Put the work down. Go to an adult you trust.', picture: 'teacher' },
  smaller: { text: 'Show an adult this screen. You do not have to talk.', picture: 'tablet' },
  ask: 'I am upset. I need help before I can work.',
};
