import { defineTool } from '../tool';

export const HEADINGS = { now: 'Right now', steps: 'Three small steps', after: 'If it doesn’t help' } as const;

export const pathway = defineTool({
  id: 'pathway',
  mode: 'student',
  order: 6,
  name: 'Pathway',
  purpose: 'Help with a feeling',
  picture: 'footprints',
  tips: ['Tap how you feel, then what you want. All feelings are allowed.', 'You can skip any step that feels wrong.'],
  fields: [
    {
      key: 'feeling',
      label: 'I feel',
      kind: 'choice',
      required: true,
      options: [
        { value: 'worried', picture: 'worried-face' },
        { value: 'angry', picture: 'angry-face' },
        { value: 'sad', picture: 'crying-face' },
        { value: 'overwhelmed', label: 'It’s all too much', picture: 'exploding-head' },
        { value: 'too loud', label: 'Too loud or bright', picture: 'speaker-high-volume' },
        { value: 'tired', picture: 'yawning-face' },
        { value: 'restless', label: 'I need to move', picture: 'person-running' },
        { value: 'excited', picture: 'star-struck' },
        { value: 'embarrassed', picture: 'flushed-face' },
        { value: 'frozen', label: 'Stuck, no words', picture: 'face-without-mouth' },
        { value: 'hot', label: 'Too hot', picture: 'hot-face' },
        { value: 'hungry', label: 'Hungry or thirsty', picture: 'cup-with-straw' },
        { value: "don't know", label: 'I don’t know', picture: 'person-shrugging' },
        { value: 'pain', label: 'In pain or sick', picture: 'face-with-head-bandage', opensHelp: true },
        { value: 'not safe', picture: 'sos-button', opensHelp: true },
      ],
    },
    {
      key: 'goal',
      label: 'I want to be',
      kind: 'choice',
      required: true,
      options: [
        { value: 'calmer', picture: 'relieved-face' },
        { value: 'ready', label: 'Ready to work', picture: 'pencil' },
        { value: 'more awake', picture: 'sun' },
        { value: 'alone', label: 'On my own', picture: 'tent' },
        { value: 'help', label: 'With someone who helps', picture: 'handshake' },
        { value: 'stay as I am', label: 'As I am', picture: 'open-hands' },
      ],
    },
    {
      key: 'place',
      label: 'Where I am',
      kind: 'choice',
      required: false,
      options: [
        { value: 'in class', picture: 'chair' },
        { value: 'outside', picture: 'deciduous-tree' },
        { value: 'hall or corridor', picture: 'school' },
        { value: 'bus or car', picture: 'bus' },
        { value: 'at home', picture: 'house' },
      ],
    },
  ],
  promptTemplate:
    'Help a pupil move from a feeling to the state they want. Accept the feeling and never say "calm down". Give one ' +
    'movement, one sensory and one people option, nothing that hurts, and end with an adult. Use the headings ' +
    '"Right now", "Three small steps" and "If it doesn’t help".\n\nThey feel: {feeling}\nThey want: {goal}\nWhere they are: {place}',
  outputSections: () => Object.values(HEADINGS),
  example: { feeling: 'overwhelmed', goal: 'calmer', place: 'in class' },
});
