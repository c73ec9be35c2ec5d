import { CARDS_HEADING } from '../../shapes/doc';
import { defineTool } from '../tool';

export const stepCards = defineTool({
  id: 'step-cards',
  mode: 'teacher',
  order: 8,
  name: 'Step Cards',
  purpose: 'Turn a lesson into picture steps to tick off at the desk',
  picture: 'card-index-dividers',
  tips: [
    'A full plan, a worksheet or a few lines of your own shorthand all work.',
    'Cards come from what pupils do in the lesson. Each one can show the words it came from.',
    'A child’s name stays on this device, even if it is also in the lesson.',
  ],
  fields: [
    {
      key: 'lesson',
      label: 'Lesson',
      kind: 'longtext',
      required: true,
      lesson: 'activity',
      placeholder: 'Paste or type the lesson',
    },
    { key: 'stepCount', label: 'Number of steps', kind: 'number', required: true, min: 3, max: 10, default: 5 },
    {
      key: 'childName',
      label: 'Child’s name',
      kind: 'text',
      required: false,
      maxLength: 40,
      deviceOnly: true,
      hint: 'Printed at the top. Never sent.',
    },
  ],
  promptTemplate:
    'Turn this lesson into exactly {stepCount} step cards for a pupil. Write each as "## Step N" with one line below it: ' +
    'one thing the pupil does, verb first, 90 characters or fewer, in lesson order.\n\nLesson:\n{lesson}',
  outputSections: () => [CARDS_HEADING],
  cardCountKey: 'stepCount',
  example: {
    lesson: [
      'Year 4 science: Which materials keep ice frozen?',
      'LO: to carry out a fair test.',
      'Do Now: chn list three things that keep us warm.',
      'Show the foil, wool and paper. Model wrapping one cube.',
      'In pairs, chn wrap an ice cube in each material and start the timer.',
      'After 10 minutes they measure the melted water and record it in the table.',
      'Plenary: TTYP - which material worked best?',
      'Exit ticket: write one sentence that explains your result.',
    ].join('\n'),
    stepCount: 7,
  },
});
