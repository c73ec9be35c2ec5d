import { defineTool } from '../tool';

export const socialScript = defineTool({
  id: 'social-script',
  mode: 'teacher',
  order: 12,
  name: 'Social Script',
  purpose: 'Write a first-person picture script for a situation',
  picture: 'speech-balloon',
  tips: [
    'Add the facts you are sure of: the day, the place, who will be there. None are made up.',
    'The script explains what happens and offers choices. It never asks a student to hide who they are.',
    'Read it together at a calm time, and change anything that is not true in your school.',
  ],
  fields: [
    { key: 'situation', label: 'Situation', kind: 'longtext', required: true, placeholder: 'What is going to happen?' },
    {
      key: 'facts',
      label: 'Known facts',
      kind: 'longtext',
      required: false,
      hint: 'Short sentences work best. They go into the script.',
    },
    { key: 'helps', label: 'What helps', kind: 'text', required: false, placeholder: 'Ear defenders, drawing' },
  ],
  promptTemplate:
    'Write a first-person social script that is literally true, invents nothing and never teaches masking. Use the ' +
    'headings What happens, Why, What I might feel, What I can do and Who can help.\n\nSituation:\n{situation}' +
    '\n\nKnown facts:\n{facts}\n\nWhat helps:\n{helps}',
  outputSections: () => ['What happens', 'Why', 'What I might feel', 'What I can do', 'Who can help'],
  safeguarding: true,
  example: {
    situation: 'A school trip to the science museum',
    facts: 'We go on Thursday by coach. She will sit with Mrs Okafor. We eat lunch at the museum.',
    helps: 'Ear defenders, her sketchbook',
  },
});
