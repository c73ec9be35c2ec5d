import { defineTool } from '../tool';

export const HEADINGS = {
  includes: 'What includes people',
  assumptions: 'Assumptions',
  first: 'Change first',
} as const;

export const biasScanner = defineTool({
  id: 'bias-scanner',
  mode: 'teacher',
  order: 3,
  name: 'Bias Scanner',
  purpose: 'Find what a lesson takes for granted, and who that leaves out',
  picture: 'magnifying-glass-tilted-left',
  tips: [
    'You get up to five findings, each with your own words, who is left out and a rewrite.',
    'Every lesson assumes something. A finding is about the wording, never about you.',
    'It reads words only, so look over the pictures and videos yourself.',
  ],
  fields: [
    {
      key: 'lesson',
      label: 'Lesson',
      kind: 'longtext',
      required: true,
      lesson: 'whole',
      placeholder: 'Paste or type the lesson',
    },
    {
      key: 'focus',
      label: 'Focus',
      kind: 'multi',
      required: false,
      hint: 'Leave these unticked to look for everything.',
      options: [
        { value: 'sensory', picture: 'headphone' },
        { value: 'communication', picture: 'speech-balloon' },
        { value: 'culture', picture: 'globe-showing-europe-africa' },
        { value: 'money', picture: 'coin' },
        { value: 'family', picture: 'family' },
        { value: 'body', picture: 'person-standing' },
      ],
    },
  ],
  promptTemplate:
    'Find the hidden assumptions in this lesson, without blame. Focus (all, if not given): {focus}. ' +
    'Use the headings "What includes people", "Assumptions" and "Change first". Give at most five findings, each with ' +
    'an exact quote, who is left out and a rewrite. Finding nothing is a valid answer.\n\nLesson:\n{lesson}',
  outputSections: () => Object.values(HEADINGS),
  reviewsPractice: true,
  example: {
    lesson: [
      'Year 3 English: Writing a recount',
      'Starter: hands up, who went away on holiday this summer?',
      'Show the picture prompts and model the first sentence.',
      'Chn write a recount of a day out with their mum and dad.',
      'Slower learners copy the sentences from the board.',
      'Homework: research the place online and print a photo.',
    ].join('\n'),
  },
});
