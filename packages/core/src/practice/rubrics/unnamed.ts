// Levels for something that a teacher names and the library does not know.
import type { Criterion, Field, Levels } from './rubric';

export const LISTED_PARTS: Levels = [
  'Includes one of these, with an example alongside',
  'Makes a start on each of these, using a checklist',
  'Includes every one of these, complete and correct',
  'Includes them all, and takes one further with more detail or a second example',
];

export const LISTED_SKILLS: Levels = [
  'Uses one of these correctly, straight after a model',
  'Uses each of these correctly at least once, with a reminder to hand',
  'Uses all of these correctly wherever the task needs them',
  'Keeps them accurate in a longer or less familiar piece of work',
];

export const SOMETHING_DONE: Levels = [
  'Does this once, alongside a partner or an example',
  'Does this in part of the task, with a reminder card',
  'Does this throughout the task, with any aids that they choose',
  'Does this in a new task, and shows how they went about it',
];

/** For a criterion that opens with one of these verbs. */
export const BY_VERB: readonly Criterion[] = [
  {
    name: 'Naming',
    askedBy: 'name, identify, list, label, find, recognise, locate, state, recall, know',
    levels: [
      'Picks out one of these from a few choices',
      'Gives several of these, with a word bank or picture',
      'Gives all of these correctly, with any usual aids',
      'Gives them in a new example, and says how they can be told apart',
    ],
  },
  {
    name: 'Using',
    askedBy: 'use, include, add, have, has, give, contain',
    levels: [
      'Adds this to a started example',
      'Includes this in one part of their own work, with a model nearby',
      'Includes this correctly in each place that needs it',
      'Varies how this is used, and says what it adds',
    ],
  },
];

const SUBJECT_MATTER: Levels = [
  'Gives one true fact about {it}',
  'Describes {it}, using notes or pictures',
  'Explains {it} accurately, with details or examples',
  'Links {it} to another part of the work, and says why that matters',
];

const A_FEATURE: Levels = [
  'Borrows an example of {it} from a model',
  'Adds their own attempt at {it} in one place',
  'Uses {it} in a way that suits the piece and its audience',
  'Reworks {it} for a chosen effect, and says what changed',
];

const A_MOVEMENT: Levels = [
  'Tries {it} slowly, straight after a demonstration',
  'Shows some key points of {it} in a short practice',
  'Keeps {it} controlled through the whole activity',
  'Adjusts {it} when the speed or difficulty changes',
];

const A_TECHNIQUE: Levels = [
  'Does one part of this, straight after a demonstration',
  'Does the whole of this, with picture steps and a check part-way',
  'Does this safely and as taught, to get the result that is needed',
  'Judges from the result when to adjust or stop, and says how they knew',
];

const A_STEP: Levels = [
  'Completes a started example of {it}',
  'Handles {it} in a question like the worked example',
  'Handles {it} correctly in new questions, with the steps shown',
  'Finds and explains a slip in someone else’s work on {it}',
];

/** A name most often stands for this in each field. */
export const UNNAMED_IN: Record<Field, Levels> = {
  writing: A_FEATURE,
  reading: SUBJECT_MATTER,
  speaking: A_FEATURE,
  maths: A_STEP,
  science: SUBJECT_MATTER,
  humanities: SUBJECT_MATTER,
  language: A_FEATURE,
  art: A_FEATURE,
  music: A_MOVEMENT,
  drama: A_FEATURE,
  dance: A_MOVEMENT,
  pe: A_MOVEMENT,
  making: A_FEATURE,
  cooking: A_TECHNIQUE,
  computing: A_FEATURE,
  personal: SOMETHING_DONE,
  any: SUBJECT_MATTER,
};
