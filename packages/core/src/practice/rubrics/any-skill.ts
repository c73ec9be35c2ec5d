import type { Rubric } from './rubric';

/** For something to do or make in a field that the library lacks. It is a fallback, so the sorter has no label for it. */
export const ANY_SKILL: Rubric = {
  id: 'any-skill',
  field: 'any',
  criteria: [
    {
      name: 'Technique',
      called: 'skill, skills, method, accuracy',
      levels: [
        'Tries one part of the technique, straight after a model',
        'Follows its main rules or steps, with an example alongside',
        'Keeps to its rules or steps throughout the task',
        'Adapts it to a harder or less familiar case',
      ],
    },
    {
      name: 'Showing how it works',
      called: 'explanation, explaining, explain, understanding, knowledge',
      levels: [
        'Points to one feature in a finished example',
        'Names a feature or step in their own work',
        'Shows how their work meets the goal, using the subject’s terms',
        'Gives reasons for choosing one way over another',
      ],
    },
    {
      name: 'Checking and improving',
      called: 'evaluation, reflection, checking',
      levels: [
        'Picks a part that went well',
        'Compares their attempt with the model, and finds something to change',
        'Checks against the goal, and puts right what needs it',
        'Tries a second version, and says what it improved',
      ],
    },
  ],
  supports: [
    'Keep a finished example in view, with its rules or steps marked on it.',
    'Let pupils practise one part at a time, and explain by speech, writing or pointing.',
  ],
};
