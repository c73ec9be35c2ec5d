import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['wellbeing'],
  express: 'Let pupils sort cards, write advice to a character or talk to one partner, with no acting required.',
};

export const GETTING_ALONG = lessonsIn(SHARED, [
  {
    name: 'telling bullying from conflict',
    cue: says('bullying'),
    unless: says('cyber\\w*|online'),
    covers: 'conflict mean moment rude unkind teasing falling out anti week recognise',
    goal: 'tell a disagreement, an unkind moment and bullying apart, and say what to do about each',
    snag: 'One word gets used for all three, and real examples can be too close to home.',
    words: ['conflict', 'unkind', 'bullying'],
    choice: 'Let pupils choose which invented situations to discuss, with the right to pass.',
    show: 'Show three columns with a picture each, and three questions: was it on purpose, does it keep happening, and is it hard for the person who is hurt to make it stop?',
    opener: 'Agree to use no real names, and say who pupils can talk to afterwards.',
    model:
      'Put three invented situations through the questions. Say that anyone may ask an adult for help with any of them, and that bullying always needs one.',
    practice: 'Pairs sort more invented situations, and match each to a helpful next step.',
    stretch: 'Pupils judge a borderline case, and say what else they would need to know.',
    check: 'Give one new situation. Pupils privately note which kind it is, why, and an adult whom they could tell.',
    job: 'reads out the three questions for each situation',
    ways: [
      'Ask what two people might disagree about in {interest}. The student says what would turn that into unkindness, or bullying, and when to get an adult.',
      'Write three invented situations at a club for {interest}. The student sorts them, and gives a next step and an adult to tell for each.',
    ],
  },
]);
