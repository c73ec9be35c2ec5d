import { defineTool } from '../tool';

export const newDay = defineTool({
  id: 'new-day',
  mode: 'teacher',
  order: 13,
  name: 'New Day',
  purpose: 'Make sense of a repeating pattern and agree one calm plan',
  picture: 'sunrise',
  tips: [
    'Say what a camera would see, and when and where it happens.',
    'You get possibilities to test, words for the moment and one approach for all staff.',
    'The student script prints on its own page, away from the staff notes.',
  ],
  fields: [
    {
      key: 'pattern',
      label: 'What keeps happening?',
      kind: 'longtext',
      required: true,
      placeholder: 'What the student does, when and where',
    },
    { key: 'beforeAfter', label: 'What comes before and after?', kind: 'longtext', required: false },
    { key: 'tried', label: 'What has been tried?', kind: 'longtext', required: false },
    { key: 'pupilWords', label: 'The student’s own words', kind: 'text', required: false },
    { key: 'includeScript', label: 'Include student script', kind: 'toggle', required: false },
  ],
  promptTemplate:
    'A teacher describes a repeating pattern with a student. Offer possibilities, not findings, and no sanctions. ' +
    'Use the headings Framing, Communicating, Contributing, Teach next, In the moment and Staff approach. ' +
    'Add a warm first-person Script only if one is wanted.\n\nScript wanted: {includeScript}\n\nPattern:\n{pattern}' +
    '\n\nBefore and after:\n{beforeAfter}\n\nAlready tried:\n{tried}\n\nThe student’s words:\n{pupilWords}',
  outputSections: ({ includeScript }) => [
    'Framing',
    'Communicating',
    'Contributing',
    'Teach next',
    'In the moment',
    'Staff approach',
    ...(includeScript ? ['Script'] : []),
  ],
  safeguarding: true,
  example: {
    pattern: 'Most days when writing starts, he rips up his page and goes under the table.',
    beforeAfter:
      'It is worst straight after lunch. He usually comes out after ten minutes and asks if he is in trouble.',
    tried: 'Reminders and moving his seat.',
    pupilWords: 'It always looks wrong.',
    includeScript: true,
  },
});
