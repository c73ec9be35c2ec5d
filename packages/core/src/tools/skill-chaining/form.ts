import { defineTool } from '../tool';
import { followChain } from './follow';
import { HEADINGS } from './lines';

export const skillChaining = defineTool({
  id: 'skill-chaining',
  mode: 'teacher',
  order: 9,
  name: 'Skill Chaining',
  purpose: 'Teach a skill one step at a time, forward or backward',
  picture: 'link',
  tips: [
    'Name an everyday or classroom skill, or list your own steps after it, one a line.',
    'Forward teaches the first step first. Backward teaches the last step first, so the learner always finishes.',
    'A record sheet comes with the plan.',
  ],
  fields: [
    { key: 'skill', label: 'Skill', kind: 'longtext', required: true, placeholder: 'Zipping up a coat' },
    {
      key: 'direction',
      label: 'Direction',
      kind: 'choice',
      required: true,
      default: 'forward',
      options: [{ value: 'forward' }, { value: 'backward' }],
    },
    { key: 'canDo', label: 'What they can already do', kind: 'text', required: false },
  ],
  promptTemplate:
    'Plan {direction} chaining for this skill, in 4 to 10 observable steps, with a way for the learner to say stop. ' +
    'Use the headings The chain, Teaching stages, Fading help, When to move on or pause and Record sheet.' +
    '\n\nSkill:\n{skill}\n\nThe learner can already:\n{canDo}',
  outputSections: () => Object.values(HEADINGS),
  followEdit: followChain,
  example: { skill: 'Zipping up a coat', direction: 'backward', canDo: 'Can pull the zip up once it is started' },
});
