import { defineTool } from '../tool';

export const HEADINGS = {
  goal: 'The goal',
  ways: 'Three ways in',
  role: 'A role to offer',
  ask: 'Ask the student',
} as const;

export const strengthsInterests = defineTool({
  id: 'strengths-interests',
  mode: 'teacher',
  order: 1,
  name: 'Strengths & Interests',
  purpose: 'Bring what a student loves into the lesson',
  picture: 'star-struck',
  tips: [
    'You get three ways in to the same goal. One needs no preparation.',
    'Be exact if you can: “steam trains” gives more than “vehicles”.',
    'The interest carries the learning. It is never a prize for finishing.',
  ],
  fields: [
    {
      key: 'topic',
      label: 'Topic or lesson',
      kind: 'longtext',
      required: true,
      lesson: 'whole',
      placeholder: 'Equivalent fractions, or paste the whole lesson',
    },
    { key: 'interests', label: 'Interests', kind: 'text', required: true, placeholder: 'Trains, Minecraft, sharks' },
    { key: 'strengths', label: 'Strengths', kind: 'text', required: false, placeholder: 'Notices detail, draws well' },
  ],
  promptTemplate:
    'Bring a student’s interests into this learning, never as a reward. Use the headings "The goal", "Three ways in" ' +
    '(one needs no preparation), "A role to offer" and "Ask the student".\n\nInterests: {interests}\n\n' +
    'Strengths: {strengths}\n\nTopic or lesson:\n{topic}',
  outputSections: () => Object.values(HEADINGS),
  example: {
    topic: 'Year 4 maths: finding fractions of an amount',
    interests: 'Trains, Minecraft',
    strengths: 'Notices small details and remembers facts',
  },
});
