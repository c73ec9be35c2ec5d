import { defineTool } from '../tool';

export const reflectiveLens = defineTool({
  id: 'reflective-lens',
  mode: 'teacher',
  order: 4,
  name: 'Reflective Lens',
  purpose: 'Think through a hard moment, without blame',
  picture: 'mirror',
  tips: [
    'Write it as you would tell a trusted colleague. Rough is fine.',
    'Your own words come back sorted into what you saw and what you assumed.',
    'The printed page has lines to write on.',
  ],
  fields: [
    {
      key: 'happened',
      label: 'What happened?',
      kind: 'longtext',
      required: true,
      placeholder: 'What the student did, and what you did',
    },
    { key: 'felt', label: 'How I felt', kind: 'text', required: false },
    { key: 'before', label: 'What came before?', kind: 'longtext', required: false },
  ],
  promptTemplate:
    'Help a teacher reflect on a hard moment, with no verdict on anyone’s motive. Use the headings What I saw, ' +
    'What I assumed, Questions (4 to 6 open ones, on the pupil, the setting and the adult), Repair and ' +
    'One thing to try.\n\nWhat happened:\n{happened}\n\nHow I felt:\n{felt}\n\nWhat came before:\n{before}',
  outputSections: () => ['What I saw', 'What I assumed', 'Questions', 'Repair', 'One thing to try'],
  safeguarding: true,
  example: {
    happened:
      'I asked the class to pack away and one pupil kept drawing. She was ignoring me on purpose. ' +
      'I raised my voice and took the paper, and she cried.',
    felt: 'Embarrassed and guilty',
    before: 'We were running late for assembly.',
  },
});
