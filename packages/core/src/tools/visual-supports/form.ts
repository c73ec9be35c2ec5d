import { defineTool } from '../tool';

export const visualSupports = defineTool({
  id: 'visual-supports',
  mode: 'teacher',
  order: 10,
  name: 'Visual Supports',
  purpose: 'Make a First/Then, choice board or schedule to print',
  picture: 'framed-picture',
  tips: [
    'List your own steps or choices, with commas, and they become the labels.',
    'Leave the need empty and the best fit is chosen for you.',
    'The board prints on its own page, ready to cut out.',
  ],
  fields: [
    {
      key: 'situation',
      label: 'Situation',
      kind: 'longtext',
      required: true,
      placeholder: 'When is it hard, and what happens then?',
    },
    {
      key: 'need',
      label: 'What should it help with?',
      kind: 'choice',
      required: false,
      options: [
        { value: 'sequence', label: 'What comes next', picture: 'right-arrow' },
        { value: 'time', label: 'How long', picture: 'hourglass-not-done' },
        { value: 'choice', label: 'Choosing', picture: 'backhand-index-pointing-right' },
        { value: 'change', label: 'A change', picture: 'shuffle-tracks-button' },
        { value: 'asking', label: 'Asking', picture: 'person-raising-hand' },
      ],
    },
  ],
  promptTemplate:
    'Design one visual support, with its actual labels of 4 words or fewer, and no public behaviour chart. Use the ' +
    'headings Best fit, Words and pictures, How to introduce it and Two alternatives.\n\nNeed: {need}' +
    '\n\nSituation:\n{situation}',
  outputSections: () => ['Best fit', 'Words and pictures', 'How to introduce it', 'Two alternatives'],
  example: {
    situation: 'He gets lost in the morning routine: hang up coat, bag in tray, choose lunch, read a book.',
    need: 'sequence',
  },
});
