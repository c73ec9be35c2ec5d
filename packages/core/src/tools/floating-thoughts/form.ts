import { defineTool } from '../tool';

export const HEADINGS = { now: 'Do this now', next: 'Next', later: 'Can wait', done: 'Done looks like' } as const;

export const floatingThoughts = defineTool({
  id: 'floating-thoughts',
  mode: 'student',
  order: 1,
  name: 'Floating Thoughts',
  purpose: 'Make it smaller',
  picture: 'thought-balloon',
  tips: [
    'Tap the kind of task. You get a few small steps, with times.',
    'You can type your task, or all the things on your mind. Spelling does not matter.',
  ],
  fields: [
    {
      key: 'kind',
      label: 'What kind of task?',
      kind: 'choice',
      required: true,
      options: [
        { value: 'writing', picture: 'writing-hand' },
        { value: 'reading', picture: 'open-book' },
        { value: 'maths', picture: 'abacus' },
        { value: 'revising', label: 'Learning for a test', picture: 'brain' },
        { value: 'project', label: 'A project', picture: 'file-folder' },
        { value: 'making', label: 'Art or making', picture: 'artist-palette' },
        { value: 'tidying', picture: 'broom' },
        { value: 'getting ready', picture: 'backpack' },
        { value: 'lots of things', picture: 'cyclone' },
        { value: 'something else', picture: 'puzzle-piece' },
      ],
    },
    {
      key: 'task',
      label: 'My task or my thoughts',
      kind: 'longtext',
      required: false,
      maxLength: 1000,
      placeholder: 'Like: write a story about a storm',
    },
    {
      key: 'minutes',
      label: 'Time I have',
      kind: 'number',
      required: false,
      min: 5,
      max: 120,
      step: 5,
      default: 20,
      unit: 'minutes',
    },
  ],
  promptTemplate:
    'Break a pupil’s task into 3 to 6 small chunks, in their own task words. The first takes 2 minutes or less. ' +
    'Do not do the work. Use the headings "Do this now", "Next", "Can wait" and "Done looks like".\n\n' +
    'Kind of task: {kind}\nMinutes they have: {minutes}\nTheir task or thoughts:\n{task}',
  outputSections: () => Object.values(HEADINGS),
  example: { kind: 'writing', task: 'Write a story about a storm at sea', minutes: 30 },
});
