import { defineTool } from '../tool';

export const HEADINGS = {
  done: 'What done looks like',
  needs: 'What you need',
  steps: 'Steps and times',
  checkIns: 'Check-ins',
  short: 'If time runs short',
} as const;

export const assignmentHelper = defineTool({
  id: 'assignment-helper',
  mode: 'teacher',
  order: 11,
  name: 'Assignment Helper',
  purpose: 'Give an assignment clear steps, times and breaks',
  picture: 'timer-clock',
  tips: [
    'Paste the assignment as you would set it. Every part and number in it is kept.',
    'The sheet speaks to the pupil, and starts with a step of five minutes or less.',
    'If the work is unlikely to fit the time, it says by how much.',
  ],
  fields: [
    {
      key: 'assignment',
      label: 'Assignment',
      kind: 'longtext',
      required: true,
      lesson: 'whole',
      placeholder: 'Paste or type the assignment',
    },
    {
      key: 'totalMinutes',
      label: 'Total time',
      kind: 'number',
      required: true,
      min: 10,
      max: 600,
      default: 60,
      step: 5,
      unit: 'minutes',
    },
    {
      key: 'sessionMinutes',
      label: 'Work before each break',
      kind: 'number',
      required: false,
      min: 5,
      max: 90,
      default: 20,
      step: 5,
      unit: 'minutes',
    },
  ],
  promptTemplate:
    'Plan this assignment for a pupil, in {totalMinutes} minutes in all, with a break after at most {sessionMinutes} ' +
    `minutes of work. Use these headings: ${Object.values(HEADINGS).join(', ')}. Keep every deliverable and number. ` +
    'The first step takes 5 minutes or less. Say so if the work cannot fit.\n\nAssignment:\n{assignment}',
  outputSections: () => Object.values(HEADINGS),
  example: {
    assignment:
      'Research an endangered animal using at least 2 sources. Make an A3 poster with 5 facts, a labelled ' +
      'drawing and a map of where it lives. Due on Friday.',
    totalMinutes: 90,
    sessionMinutes: 25,
  },
});
