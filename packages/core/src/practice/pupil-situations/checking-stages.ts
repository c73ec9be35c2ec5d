import type { Situation } from './situation';

/** Checks that come at one stage of a piece of work. */
export const CHECKING_STAGE_SITUATIONS: readonly Situation[] = [
  {
    id: 'situation-doing-corrections',
    topic: 'checking my work',
    udl: '6.4',
    lenses: ['executive function'],
    cue: /\b(?:corrections?|(?:have|need|got) to (?:fix|correct|redo)|(?:why|what)(?:s| is| its| they are)? wrong|same mistake)\b/,
    phrases: ['it is marked wrong and I can’t see why', 'I have to fix the ones I got wrong'],
    why: 'Doing it the same way often leads to the same slip. It may be only one step that needs to change.',
    options: [
      'Pick one. Put an example that is right next to it, and compare one line at a time.',
      'Cover your first try. Do it a different way, or explain each step to someone.',
    ],
    silent: 'Put a question mark by one of them, and show it.',
    words: 'I can’t see where this goes wrong. Can you point to the line, and let me try?',
    who: 'The teacher who set it, or a classmate who can compare working.',
  },
  {
    id: 'situation-check-opening',
    topic: 'checking my work',
    udl: '6.4',
    lenses: ['executive function'],
    cue: /\b(?:opening|first (?:sentence|line)|hook|intro(?:duction)?|good (?:sentence|start))\b/,
    phrases: ['is this a good first sentence', 'does my opening work'],
    why: 'This tool does not mark writing, but here is a test. An opening should make the reader want the next line.',
    options: [
      'Check that it shows who or what the piece is about.',
      'Ask someone to read only that part. Ask what they picture, and what they want to know next.',
    ],
    silent: 'Write a second version. Show both, and ask someone to tick one.',
    words: 'Can you read my opening? What do you think comes next?',
    who: 'Your teacher, or a classmate who has finished.',
  },
  {
    id: 'situation-check-for-marks',
    topic: 'checking my work',
    udl: '6.4',
    lenses: ['executive function'],
    cue: /\b(?:\d+ ?marks?(?:er)?|full marks|(?:six|four|eight|twelve) mark\w*)\b/,
    phrases: ['is my answer enough for six marks', 'how do I get full marks on this question'],
    why: 'This tool cannot give a mark. The number of marks is a clue to how much is wanted.',
    options: [
      'Number each point that you made. Check that each has a reason or an example.',
      'Circle the word in the question that says what to do. Check that you did that.',
    ],
    silent: 'Put your answer next to a model answer or mark scheme. Tick what matches.',
    words: 'What would this answer need to get one more mark?',
    who: 'The teacher who set it.',
  },
];
