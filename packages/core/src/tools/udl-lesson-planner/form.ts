import { defineTool } from '../tool';

export const HEADINGS = {
  goal: 'Goal',
  barriers: 'Barriers',
  engagement: 'Engagement',
  representation: 'Representation',
  expression: 'Action and expression',
  timeline: 'Timeline',
  check: 'Check for learning',
} as const;

export const udlLessonPlanner = defineTool({
  id: 'udl-lesson-planner',
  mode: 'teacher',
  order: 5,
  name: 'UDL Lesson Planner',
  purpose: 'Design a lesson that is open to everyone from the start',
  picture: 'clipboard',
  tips: [
    'A goal with a verb, such as “compare two habitats”, gives a closer fit than a topic alone.',
    'Every option is for the whole class and carries its UDL 3.0 number.',
    'You get the design and the timings. The subject facts stay with you.',
  ],
  fields: [
    {
      key: 'topic',
      label: 'Topic or goal',
      kind: 'longtext',
      required: true,
      maxLength: 1000,
      placeholder: 'What will pupils learn?',
    },
    {
      key: 'minutes',
      label: 'Lesson length',
      kind: 'number',
      required: true,
      min: 10,
      max: 180,
      default: 45,
      step: 5,
      unit: 'minutes',
    },
    {
      key: 'resources',
      label: 'Resources you have',
      kind: 'text',
      required: false,
      placeholder: 'Mini whiteboards, six tablets',
    },
    {
      key: 'barriers',
      label: 'Barriers you expect',
      kind: 'longtext',
      required: false,
      maxLength: 1000,
      hint: 'What tends to get in the way for this class?',
    },
  ],
  promptTemplate:
    'Design a lesson of {minutes} minutes with the UDL Guidelines 3.0. Use these headings: ' +
    `${Object.values(HEADINGS).join(', ')}. Give at least two options for each principle, open to everyone, each ` +
    'with its UDL number, and one task that asks pupils to analyse, judge or create. The minutes must add up exactly.' +
    '\n\nTopic or goal:\n{topic}\n\nResources:\n{resources}\n\nExpected barriers:\n{barriers}',
  outputSections: () => Object.values(HEADINGS),
  stepsAreForStaff: true,
  example: {
    topic: 'Year 4 maths: find equivalent fractions',
    minutes: 50,
    resources: 'Fraction walls, paper strips, mini whiteboards',
    barriers: 'Several pupils worry about getting it wrong. Long spoken instructions get lost.',
  },
});
