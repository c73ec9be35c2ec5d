import { DISTRESS, type Pattern } from './pattern';

/** For an account that nothing in the collection fits. It claims nothing about the cause. */
export const GENERAL_PATTERN: Pattern = {
  ...DISTRESS,
  id: 'general',
  phrases: [],
  title: 'A pattern to understand',
  framing:
    'Something that keeps happening is usually doing a job for the student. The first task is to find out which.',
  messages: ['Something here is too much or unclear', 'This helps me, and I have no other way yet'],
  causes: [
    'Compare a time when it happens with one when it does not: the noise, the task, the people and the warning given.',
    'Pain, hunger, tiredness and worry can all show up as actions before words.',
  ],
  teach:
    'At a calm time, practise one easy way to ask for help or a break, by word, sign or card, and answer it every time.',
  act: 'Check that everyone is safe. If a person or animal could be hurt, calmly move them out of reach and get help. If not, watch before stepping in.',
  say: 'You’re not in trouble. Would help or some space be better?',
  staff:
    'Ask the student about it side by side, by talking, drawing or sorting pictures, and agree one change with them.',
  script: [
    'Some parts of the day can feel hard.',
    'I can show an adult when I need help or space.',
    'An adult will listen and try to understand.',
  ],
  question: 'If what the student did was solving a problem for them, what might the problem have been?',
};
