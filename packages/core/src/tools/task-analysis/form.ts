import { defineTool } from '../tool';

export const HEADINGS = {
  grid: 'Steps and demands',
  hidden: 'Hidden demands',
  stickingPoint: 'Likely sticking point',
  supports: 'Supports',
} as const;

export const taskAnalysis = defineTool({
  id: 'task-analysis',
  mode: 'teacher',
  order: 7,
  name: 'Task Analysis',
  purpose: 'See where a task leans on memory, planning and getting started',
  picture: 'puzzle-piece',
  tips: [
    'Type the task as pupils get it. The more of its steps you give, the closer the fit.',
    'It rates the task, never the child.',
    'Every high demand comes with a support.',
  ],
  fields: [
    {
      key: 'task',
      label: 'Task',
      kind: 'longtext',
      required: true,
      lesson: 'whole',
      placeholder: 'Paste or type the task',
    },
    { key: 'setting', label: 'Setting', kind: 'text', required: false, placeholder: 'After lunch, in groups of four' },
    {
      key: 'stalls',
      label: 'Where it stalls',
      kind: 'text',
      required: false,
      maxLength: 400,
      hint: 'What do you see when it stops working?',
    },
  ],
  promptTemplate:
    `Find the executive-function demands in this task. Use these headings: ${Object.values(HEADINGS).join(', ')}. ` +
    'Tie each demand to a step, and give each high demand a support. Rate the task, never the child.' +
    '\n\nTask:\n{task}\n\nSetting:\n{setting}\n\nWhere it stalls:\n{stalls}',
  safeguarding: true,
  outputSections: () => Object.values(HEADINGS),
  example: {
    task:
      'Copy the date and title from the board. Read the page about volcanoes. Choose one volcano and plan a ' +
      'fact file. Write three paragraphs in 20 minutes. Check your work and hand it in.',
    setting: 'Straight after lunch, working alone',
    stalls: 'The title gets copied, then choosing a volcano takes the rest of the time.',
  },
});
