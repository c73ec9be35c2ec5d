// Levels that follow from an action's verb, and so hold whatever it is done to. `{action}` is the goal's own words.
import type { Criterion } from './rubric';

export interface VerbLevels {
  levels: Criterion['levels'];
  support: string;
}

/** The first whose cue opens the action is used. */
export const LEVELS_BY_VERB: readonly (VerbLevels & { cue: RegExp })[] = [
  {
    cue: /^(?:measure|estimate|weigh|count|time|test|survey|sample|(?:take|carry out|do) (?:\S+ ){0,3}(?:count|survey|readings?|pulse|temperature))\b/i,
    levels: [
      'Gets one result, with someone showing each move',
      'Gets several results by following a method card',
      'Can {action}, keeping to the same method each time',
      'Repeats it as a check, and says what could make the results differ',
    ],
    support: 'Practise the method once beforehand, and give a picture card of it with a ready-drawn table.',
  },
  {
    cue: /^(?:suggest|recommend|decide|choose|select|comment|evaluate|assess|judge|justify|predict|(?:work out|say) (?:what|which|whether|who|where))\b/i,
    levels: [
      'Picks between two suggested answers',
      'Gives own answer, with one reason',
      'Can {action}, backing it with evidence or a rule',
      'Weighs up a different answer, and says what would change their mind',
    ],
    support: 'Offer possible answers on cards, with the frame “I think … because …” to say, sign or write.',
  },
  {
    cue: /^(?:calculate|work out|cost|price|total|give (?:\w+ ){0,2}change|find the (?:total|cost|mean|average))\b/i,
    levels: [
      'Does one step of the calculation, with objects or a calculator',
      'Reaches an answer by following a worked example',
      'Can {action}, showing how the figure was reached',
      'Checks it a second way, and adjusts it when one amount changes',
    ],
    support: 'Keep a worked example and a calculator out for anyone.',
  },
  {
    cue: /^(?:identify|name|spot|recogni[sz]e|find(?! out)|locate)\b/i,
    levels: [
      'Picks the right one from two examples',
      'Finds a clear example, using a guide',
      'Can {action}, and say or show how they know',
      'Sorts out a case that is easy to mistake, and explains the difference',
    ],
    support: 'Give a short guide with clear examples, and start with two that are very different.',
  },
  {
    cue: /^(?:log|note|tally|catalogue|fill (?:in|out)|write (?:out|down)|record(?! an? | yourself| themselves))\b(?! (?:in|on)\b(?<=log \w\w))/i,
    levels: [
      'Adds one entry to a record that has been started',
      'Makes several entries, following an example',
      'Can {action}, with every entry complete and in its place',
      'Checks the record for gaps or slips, so that someone else could rely on it',
    ],
    support: 'Give the record with its first entry filled in, and accept typing or dictation.',
  },
  {
    cue: /^(?:explain|describe|discuss|talk about|say (?:why|how))\b/i,
    levels: [
      'Says or points to one thing that they noticed',
      'Gives part of the answer, using a sentence starter',
      'Can {action}, in own words and with an example',
      'Answers a new question about it, with a reason',
    ],
    support: 'Keep the key words in view with pictures, and accept an answer that is spoken, drawn or written.',
  },
  {
    cue: /^(?:compare|contrast)\b/i,
    levels: [
      'Points to one thing that is the same or different',
      'Gives a likeness and a difference, using a frame',
      'Can {action}, with a detail from each',
      'Suggests a reason for the biggest difference',
    ],
    support: 'Put the things to compare side by side, with a two-column frame.',
  },
  {
    cue: /^(?:read|interpret) (?:an?|the) (?:\S+ ){0,3}(?:chart|timetable|rota|map|table|label|plan)\b/i,
    levels: [
      'Points to one piece of information when asked',
      'Finds several pieces, with the right part highlighted',
      'Can {action}, and answer questions from it',
      'Puts two pieces of information together to make a decision',
    ],
    support: 'Give a large, uncluttered copy, and a card to cover the parts not in use.',
  },
  {
    cue: /^(?:write|draft|present|pitch|record an?)\b/i,
    levels: [
      'Gives one point, by choosing, saying or writing it',
      'Gives several points, using a frame',
      'Can {action}, with the main points in a clear order',
      'Changes the wording to suit who it is for, and says why',
    ],
    support: 'Show a finished example, and give a frame with a box for each point.',
  },
];

/** For any other verb. Rows take these in turn, so that no two neighbours read alike. */
export const LEVELS_FOR_ANY_VERB: readonly VerbLevels[] = [
  {
    levels: [
      'Joins in with one part while someone shows how to {action}',
      'Does several parts, following a model or picture steps',
      'Can {action}, from start to finish, with any supports they choose',
      'Shows someone else how, with a tip for the hardest part',
    ],
    support: 'Show the whole task once, then leave a photo of each step in view.',
  },
  {
    levels: [
      'Copies the first move straight after seeing it',
      'Gets through it with a prompt at each stage',
      'Can {action}, as taught and with no stage missed',
      'Notices when it is going wrong, and adjusts it',
    ],
    support: 'Let anyone practise one step at a time before joining them up.',
  },
];
