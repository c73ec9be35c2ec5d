import { defineTool } from '../tool';

export const HEADINGS = {
  definition: 'In one sentence',
  example: 'Example',
  steps: 'Step by step',
  words: 'Words to know',
  question: 'Try one',
} as const;

export const conceptExplainer = defineTool({
  id: 'concept-explainer',
  mode: 'student',
  order: 4,
  name: 'Concept Explainer',
  purpose: 'Explain a word or idea',
  picture: 'light-bulb',
  tips: [
    'Type a word from a lesson, or tap one. Spelling does not matter.',
    'You get what it means, an example and a question to try. It does not do homework.',
  ],
  fields: [
    {
      key: 'concept',
      label: 'The word or idea',
      kind: 'text',
      required: true,
      placeholder: 'Like: fractions',
      chips: [
        { value: 'fractions', picture: 'pizza' },
        { value: 'division', picture: 'divide' },
        { value: 'area', picture: 'blue-square' },
        { value: 'verbs', picture: 'person-running' },
        { value: 'metaphor', picture: 'speech-balloon' },
        { value: 'gravity', picture: 'red-apple' },
        { value: 'photosynthesis', picture: 'seedling' },
        { value: 'the water cycle', picture: 'cloud-with-rain' },
      ],
    },
    {
      key: 'how',
      label: 'Explain it with',
      kind: 'choice',
      required: false,
      default: 'steps',
      options: [
        { value: 'short', label: 'Few words', picture: 'pinching-hand' },
        { value: 'steps', picture: 'footprints' },
        { value: 'example', label: 'An example', picture: 'framed-picture' },
      ],
    },
    {
      key: 'likes',
      label: 'Something I like',
      kind: 'text',
      required: false,
      maxLength: 60,
      chips: [
        { value: 'animals', picture: 'paw-prints' },
        { value: 'football', picture: 'soccer-ball' },
        { value: 'games', picture: 'video-game' },
        { value: 'space', picture: 'rocket' },
        { value: 'trains', picture: 'train' },
        { value: 'dinosaurs', picture: 'sauropod' },
      ],
    },
  ],
  promptTemplate:
    'Explain a school concept to a pupil: a definition of 20 words or fewer that is not circular, a concrete example, ' +
    'and one question without its answer. Never do homework. Use the headings "In one sentence", "Example", ' +
    '"Step by step", "Words to know" and "Try one".\n\n' +
    'Concept: {concept}\nHow they want it: {how}\nSomething they like: {likes}',
  outputSections: () => Object.values(HEADINGS),
  example: { concept: 'fractions', how: 'example', likes: 'dinosaurs' },
});
