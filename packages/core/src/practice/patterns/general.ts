import { DISTRESS, type Pattern } from './pattern';

/** For an account that nothing in the collection fits. It claims nothing about the cause. */
export const GENERAL_PATTERN: Pattern = {
  ...DISTRESS,
  id: 'general',
  title: 'A pattern to understand',
  framing:
    'Something this regular is usually doing a job for the student, such as getting relief, certainty or company. It is unlikely to change until that job is done another way.',
  messages: ['Something about that moment is too much or unclear', 'This helps me, and I have no other way yet'],
  causes: [
    'Compare a time when it happens with one when it does not: the noise, the task, the people and the warning given.',
    'The student may feel the need before they have words for it. Note whether it is stronger on tired, hungry or unsettled days.',
  ],
  teach:
    'Make three cards with the student: “help”, “not yet” and “something is bothering me”. Practise using them at a calm time, and answer every one, so that a card works faster than anything else.',
  act: 'Go alongside quietly, pause the demand and offer two options. If anyone could be hurt, move them out of reach and get help first.',
  say: 'You’re not in trouble. Would help or some space be better?',
  staff:
    'Ask the student about it side by side, by talking, drawing or sorting pictures, and agree one change with them.',
  script: [
    'Some parts of the day can feel hard.',
    'I can show an adult when I need help or space.',
    'An adult will listen and try to understand.',
  ],
  ask: 'What is that time like for you, and what would make it easier?',
  next: 'Before the same moment next comes round, ask the student privately what would help, and try their idea for a week.',
  question: 'If what the student did was solving a problem for them, what might the problem have been?',
};
