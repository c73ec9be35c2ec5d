import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['wellbeing', 'science'],
  express: 'Let pupils sort cards, write advice to a character or talk to one partner, with no acting required.',
};

export const WELLBEING = lessonsIn(SHARED, [
  {
    name: 'peer pressure',
    cue: says('peer pressure|refusal skills'),
    covers: 'vaping smoking alcohol drug resist refusal',
    goal: 'spot pressure, and use a way out of it',
    snag: 'Pressure is often unspoken, and the right words are hard to find in the moment.',
    words: ['pressure', 'choice', 'trusted adult'],
    choice: 'Let pupils choose which invented situation to work on, with the right to pass.',
    show: 'Show each situation as a comic strip, with what each person says and thinks.',
    opener: 'Agree ground rules, and say who pupils can talk to afterwards.',
    model:
      'Give the plain facts about today’s risk. Then show three ways out: say no, suggest something else, or leave and tell an adult.',
    practice: 'Pupils mark the pressure in invented situations, and pick a spoken, texted or silent way out.',
    stretch: 'Pupils judge which way out would be easiest with a close friend.',
    check: 'Give one new situation. Look for the pressure named, a way out and an adult to tell.',
    job: 'collects the group’s different ways out',
    ways: [
      'Say that another fan of {interest} keeps pushing someone to do something risky. The student gives two ways out, and an adult to tell.',
      'Draw a comic in which {character} is put under pressure. The student fills in the thoughts, and a way to say no.',
    ],
  },
  {
    name: 'changes at puberty',
    cue: says('puberty'),
    covers: 'body physical emotional',
    goal: 'name some changes of puberty, and say who they can ask',
    snag: 'The subject is personal, and hints or slang leave some pupils guessing.',
    words: ['puberty', 'hormone', 'private'],
    choice: 'Let pupils choose to work alone or with a partner, and to ask questions without names.',
    show: 'Use simple, labelled drawings with the correct words, and say that bodies change at different ages.',
    opener: 'Agree ground rules, say what is coming, and show the question box.',
    model:
      'Go through the changes in your school’s scheme in plain words, including growth, hair, skin and feelings, and what helps with each.',
    practice: 'Pupils sort change cards, and answer an invented child’s question.',
    stretch: 'Pupils judge whether common claims are facts or myths.',
    check: 'Pupils privately note two changes, and one trusted adult whom they could ask.',
    job: 'checks the group’s answers against the fact cards',
    ways: [
      'Ask how the student finds trustworthy facts about {interest}. They use that test to sort facts about puberty from myths.',
      'Give the lesson’s fact cards. The student privately arranges them as a guide, laid out like one that they would use for {interest}.',
    ],
  },
]);
