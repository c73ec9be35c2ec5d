import { defineTool } from '../tool';

export const HEADINGS = {
  tiny: 'One tiny thing',
  smaller: 'If that’s too much',
  ask: 'Words to ask for help',
} as const;

export const firstStrings = defineTool({
  id: 'first-strings',
  mode: 'student',
  order: 2,
  name: 'First Strings',
  purpose: 'Help me start',
  picture: 'yarn',
  tips: ['Tap why you are stuck. You get one small thing to do.', 'You do not have to type anything.'],
  fields: [
    {
      key: 'reason',
      label: 'Why I’m stuck',
      kind: 'choice',
      required: true,
      options: [
        { value: "can't start", label: 'I can’t start', picture: 'pause-button' },
        { value: "don't get it", label: 'I don’t get it', picture: 'confused-face' },
        { value: 'too big', label: 'It’s too big', picture: 'mountain' },
        { value: 'worried', label: 'I’m worried', picture: 'worried-face' },
        { value: 'tired', label: 'I’m tired', picture: 'yawning-face' },
        { value: "don't know", label: 'I don’t know', picture: 'person-shrugging' },
      ],
    },
    {
      key: 'task',
      label: 'My task',
      kind: 'text',
      required: false,
      placeholder: 'Like: my history essay',
      chips: [
        { value: 'writing', picture: 'writing-hand' },
        { value: 'reading', picture: 'open-book' },
        { value: 'maths', picture: 'abacus' },
        { value: 'a worksheet', picture: 'page-facing-up' },
        { value: 'drawing', picture: 'artist-palette' },
        { value: 'learning for a test', picture: 'brain' },
        { value: 'tidying', picture: 'broom' },
      ],
    },
  ],
  promptTemplate:
    'A pupil is stuck. In 60 words or fewer, give one visible action that fits the reason, a smaller one, and words ' +
    'to ask for help. Never say "just", "easy" or "try harder". Use the headings "One tiny thing", ' +
    '"If that’s too much" and "Words to ask for help".\n\nWhy they are stuck: {reason}\nTheir task: {task}',
  outputSections: () => Object.values(HEADINGS),
  example: { reason: "can't start", task: 'my history essay' },
});
