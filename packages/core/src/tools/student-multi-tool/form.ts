import { defineTool } from '../tool';

export const HEADINGS = {
  why: 'What might be going on',
  options: 'Things I can try',
  words: 'Words I can use',
  who: 'Who can help',
} as const;

export const studentMultiTool = defineTool({
  id: 'student-multi-tool',
  mode: 'student',
  order: 3,
  name: 'Student Multi-Tool',
  purpose: 'Help with work or people',
  picture: 'toolbox',
  tips: [
    'Tap what you want help with. One idea always works without talking.',
    'You can type what happened, or the words that someone said. Leave out full names.',
  ],
  fields: [
    {
      key: 'helpWith',
      label: 'I want help with',
      kind: 'choice',
      required: true,
      options: [
        { value: 'instructions', picture: 'clipboard' },
        { value: 'joining in', picture: 'busts-in-silhouette' },
        { value: 'a falling-out', picture: 'pensive-face' },
        { value: 'what did they mean', label: 'What did they mean?', picture: 'thinking-face' },
        { value: 'checking my work', picture: 'magnifying-glass-tilted-left' },
        { value: 'asking a teacher', picture: 'person-raising-hand' },
        { value: 'someone is hurting me', picture: 'sos-button', opensHelp: true },
      ],
    },
    {
      key: 'details',
      label: 'What is happening?',
      kind: 'longtext',
      required: false,
      maxLength: 1000,
      placeholder: 'Like: my teacher said “pull your socks up”',
    },
  ],
  promptTemplate:
    'Help a pupil with school work or people. Give 2 or 3 options, one without speaking, and keep their own goal. ' +
    'Bullying always leads to an adult. Give hints, never finished homework. Use the headings ' +
    '"What might be going on", "Things I can try", "Words I can use" and "Who can help".\n\n' +
    'They want help with: {helpWith}\nWhat is happening:\n{details}',
  outputSections: () => Object.values(HEADINGS),
  example: { helpWith: 'what did they mean', details: 'My teacher told me to pull my socks up' },
});
