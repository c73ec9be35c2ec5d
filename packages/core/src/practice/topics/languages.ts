import { says } from '../triggers/cues';
import type { Topic } from './topic';

export const LANGUAGES: readonly Topic[] = [
  {
    id: 'ordering',
    subjects: ['languages'],
    name: 'ordering and buying',
    cue: says('order\\w*|caf[eé]|restaurant|food|shopping|menu'),
    goal: 'ask for something politely and understand the reply',
    snag: 'New sounds, spellings and live turn-taking come all at once.',
    choice: 'Let pupils choose what goes on their menu or shopping list.',
    show: 'Show the exchange as a picture strip, with each phrase written, spoken and given a gesture.',
    express: 'Let pupils order by speaking to one partner, recording, or handing over phrase cards.',
    opener: 'Show a menu or price list in the language, and ask what pupils can work out.',
    model: 'Act out one short exchange, then swap a single word to change the order.',
    practice: 'Pairs practise with the phrases in view, hiding a few when ready.',
    stretch: 'Pupils create an exchange in which something has run out.',
    check: 'Show a picture of an item. Pupils ask for it politely, aloud or with cards.',
    job: 'keeps the phrase cards and prompts anyone who wants a word',
    ways: [
      'Ask what {character} would order. The student says or writes that order in the language, using today’s polite phrase.',
      'Give a blank menu for a café in {setting}. The student fills it with today’s words and prices, and takes a partner’s order.',
    ],
  },
  {
    id: 'languages',
    subjects: ['languages'],
    reach: 'general',
    name: 'the new language',
    cue: says(
      'french(?! revolution)|spanish(?! (?:armada|civil|flu|conquest))|german(?! (?:unification|history))|mandarin|italian|welsh|japanese|MFL',
    ),
    goal: 'understand and make a sentence of their own for {topic}',
    snag: 'New sounds and spellings vanish quickly, and speaking in front of others feels risky.',
    choice: 'Let pupils choose what to say about themselves or an invented person, with two extra words of their own.',
    show: 'Set out the phrases for {topic} as a sentence builder, with pictures, and say each one as you point.',
    express: 'Let pupils arrange word cards, write, record or speak to one partner.',
    opener: 'Say and show three of today’s phrases, and have pupils match them to pictures.',
    model: 'Build one sentence from the builder, then change one part at a time.',
    practice: 'Pairs build and translate sentences, covering a column when ready.',
    stretch: 'Pupils create a longer sentence of their own, and judge a partner’s for one thing that could be mended.',
    check: 'Give one picture or English prompt for {topic}. Pupils make the sentence, aloud, in writing or with cards.',
    job: 'keeps the sentence builder and checks word order and endings',
    ways: [
      'Have the student use today’s sentence pattern for {topic} as if they were {character}, changing one word at a time.',
      'Make three picture cards linked to {interest}, each with its name in the language. The student builds a sentence for each with today’s phrases.',
    ],
  },
];
