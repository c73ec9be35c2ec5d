import type { Criterion, Field } from './rubric';

interface Thinking extends Criterion {
  /** In these fields it is the main work, which has its own rows. */
  notIn?: readonly Field[];
}

/** Thinking that a task may ask for on top of its main work. Each is asked for by a verb, and takes the task's own clause as its name. */
export const THINKING: readonly Thinking[] = [
  {
    name: 'Explaining',
    askedBy: 'explain, say why, show why, say how, tell why',
    called: 'explanation, reasoning',
    levels: [
      'Picks or gives one point that belongs in the answer',
      'Gives part of the answer, with a reason',
      'Gives a full answer, with a reason or example for each point',
      'Says how the answer would change in a different case',
    ],
  },
  {
    name: 'Justifying',
    askedBy: 'justify, give reasons, decide, recommend, argue, evaluate how, evaluate whether',
    called: 'justification, reasons, judgement, recommendation, argument',
    levels: [
      'Shows which option they chose',
      'Gives one reason for the choice',
      'Backs the choice with reasons and evidence from the work',
      'Shows why it is better than the next best option',
    ],
  },
  {
    name: 'Predicting',
    askedBy: 'predict',
    called: 'prediction, hypothesis',
    levels: [
      'Picks the likelier of two outcomes',
      'Says what they think will happen',
      'Makes a prediction, and gives the evidence or idea behind it',
      'Says what would confirm the prediction or show it to be wrong',
    ],
  },
  {
    name: 'Comparing',
    askedBy: 'compare',
    called: 'comparison',
    levels: [
      'Sorts given facts into same and different',
      'Gives both a likeness and a difference',
      'Compares point by point, with details from each',
      'Says which difference matters most, and why',
    ],
  },
  {
    name: 'Evaluating',
    askedBy: 'evaluate, reflect on, reflect, assess',
    called: 'evaluation, reflection',
    levels: [
      'Points to one thing that works well',
      'Gives one strength and one weakness',
      'Judges it against its purpose, with examples',
      'Proposes a change, and says what difference it would make',
    ],
  },
  {
    name: 'Suggesting',
    askedBy: 'suggest, propose',
    called: 'solutions, improvements, improving',
    levels: [
      'Picks a suggestion from a few',
      'Makes a suggestion of their own',
      'Makes a workable suggestion, and says why it would help',
      'Weighs its benefits against its drawbacks',
    ],
  },
  {
    name: 'Describing',
    notIn: ['writing', 'language'],
    askedBy: 'describe',
    called: 'description, properties, detail, message, knowledge',
    levels: [
      'Says or points to one feature',
      'Gives several features, using a word bank',
      'Gives the main features accurately, in the subject’s own words',
      'Picks out the feature that matters most, and says why',
    ],
  },
  {
    name: 'Presenting',
    notIn: ['speaking', 'language'],
    askedBy: 'present, pitch',
    called: 'sharing, delivery, promotion',
    levels: [
      'Shows one part to one person',
      'Shares the main points, with prompts',
      'Gets the main points across in a clear order, live or recorded',
      'Answers a question from the audience, in any form',
    ],
  },
  {
    name: 'Writing',
    notIn: ['writing', 'reading', 'language'],
    askedBy: 'write a paragraph, write a letter, write a story, write a diary, write a poem, write a summary',
    levels: [
      'Writes or dictates one sentence that fits',
      'Writes several linked sentences, using a frame',
      'Writes the whole piece in the form asked for, with accurate content',
      'Chooses details and wording with the reader in mind',
    ],
  },
  {
    name: 'Performing',
    notIn: ['drama', 'dance', 'pe', 'speaking'],
    askedBy: 'perform',
    called: 'performance, control, timing, expression',
    levels: [
      'Shares one part with one person or a recorder',
      'Performs a section, with prompts',
      'Performs it from start to finish, live or recorded',
      'Uses pace or emphasis to bring out its mood',
    ],
  },
];
