import { defineTool } from '../tool';

export const HEADINGS = { goal: 'Shared goal', rubric: 'Rubric', supports: 'Supports for anyone' } as const;

export const differentiationLevels = defineTool({
  id: 'differentiation-levels',
  mode: 'teacher',
  order: 6,
  name: 'Differentiation Levels',
  purpose: 'Make a rubric with one goal and several levels',
  picture: 'ladder',
  tips: [
    'Say what pupils will make or do, and what it is about.',
    'Levels describe the work, never the child. The first one says what is already there.',
    'Name up to four criteria of your own, or leave them to the tool.',
  ],
  fields: [
    {
      key: 'task',
      label: 'Task or goal',
      kind: 'longtext',
      required: true,
      maxLength: 2000,
      placeholder: 'What will pupils make or do?',
    },
    { key: 'levels', label: 'Number of levels', kind: 'number', required: true, min: 2, max: 4, default: 3 },
    {
      key: 'criteria',
      label: 'Your own criteria',
      kind: 'text',
      required: false,
      maxLength: 300,
      hint: 'Up to four, separated by commas.',
    },
  ],
  promptTemplate:
    `Write a rubric with {levels} levels for this task. Use these headings: ${Object.values(HEADINGS).join(', ')}. ` +
    'The rubric is a table of three or four criteria. Each cell says what can be seen in the work, and the first ' +
    'level says what the pupil can do.\n\nTask or goal:\n{task}\n\nCriteria to use:\n{criteria}',
  outputSections: () => Object.values(HEADINGS),
  example: { task: 'Write a persuasive letter to the council about keeping our library open.', levels: 3 },
});
