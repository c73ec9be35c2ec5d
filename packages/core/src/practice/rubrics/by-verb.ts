// Levels that follow from an action's verb, and so hold whatever it is done to. The goal's own words name the row.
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
      'Gets all the results needed, keeping to the same method each time',
      'Repeats it as a check, and says what could make the results differ',
    ],
    support: 'Practise the method once beforehand, and give a picture card of it with a ready-drawn table.',
  },
  {
    cue: /^(?:suggest|recommend|decide|choose|select|comment|evaluate|assess|judge|justify|predict|(?:work out|say) (?:what|which|whether|who|where))\b/i,
    levels: [
      'Picks between two suggested answers',
      'Gives own answer, with one reason',
      'Gives a clear answer, backed by evidence or a rule',
      'Weighs up a different answer, and says what would change their mind',
    ],
    support: 'Offer possible answers on cards, with the frame “I think … because …” to say, sign or write.',
  },
  {
    cue: /^(?:calculate|work out|cost|price|total|give (?:\w+ ){0,2}change|find the (?:total|cost|mean|average))\b/i,
    levels: [
      'Does one step of the calculation, with objects or a calculator',
      'Reaches an answer by following a worked example',
      'Reaches the right figure, showing each step and the unit',
      'Checks it a second way, and adjusts it when one amount changes',
    ],
    support: 'Keep a worked example and a calculator out for anyone.',
  },
  {
    cue: /^(?:identify|name|spot|recogni[sz]e|find(?! out)|locate)\b/i,
    levels: [
      'Picks the right one from two examples',
      'Finds a clear example, using a guide',
      'Gets each one right, and says or shows which feature they went by',
      'Sorts out a case that is easy to mistake, and explains the difference',
    ],
    support: 'Give a short guide with clear examples, and start with two that are very different.',
  },
  {
    cue: /^(?:keep (?:an? )(?:\S+ )?(?:diary|log|journal|record)|log|note|tally|catalogue|fill (?:in|out)|write (?:out|down)|record(?! an? | yourself| themselves))\b(?! (?:in|on)\b(?<=log \w\w))/i,
    levels: [
      'Adds one entry to a record that has been started',
      'Makes several entries, following an example',
      'Keeps a record with every entry complete and in its place',
      'Checks the record for gaps or slips, so that someone else could rely on it',
    ],
    support: 'Give the record with its first entry filled in, and accept typing or dictation.',
  },
  {
    cue: /^(?:explain|describe|discuss|talk about|say (?:why|how))\b/i,
    levels: [
      'Says or points to one thing that they noticed',
      'Gives part of the answer, using a sentence starter',
      'Gives the main points correctly, in own words and with an example',
      'Answers a new question about it, with a reason',
    ],
    support: 'Keep the key words in view with pictures, and accept an answer that is spoken, drawn or written.',
  },
  {
    cue: /^(?:compare|contrast)\b/i,
    levels: [
      'Points to one thing that is the same or different',
      'Gives a likeness and a difference, using a frame',
      'Gives likenesses and differences, with a detail from each side',
      'Suggests a reason for the biggest difference',
    ],
    support: 'Put the things to compare side by side, with a two-column frame.',
  },
  {
    cue: /^(?:read|interpret) (?:an?|the) (?:\S+ ){0,3}(?:chart|timetable|rota|map|table|label|plan)\b/i,
    levels: [
      'Points to one piece of information when asked',
      'Finds several pieces, with the right part highlighted',
      'Finds the information needed to answer each question',
      'Puts two pieces of information together to make a decision',
    ],
    support: 'Give a large, uncluttered copy, and a card to cover the parts not in use.',
  },
  {
    cue: /^(?:write|draft|present|pitch|report|share|retell|tell|record an?)\b/i,
    levels: [
      'Gives one point, by choosing, saying or writing it',
      'Gives several points, using a frame',
      'Covers the main points in an order that someone new can follow',
      'Changes the wording to suit who it is for, and says why',
    ],
    support: 'Show a finished example, and give a frame with a box for each point.',
  },
  {
    cue: /^(?:plan|organi[sz]e|prepare for)\b/i,
    levels: [
      'Chooses between two options for the plan',
      'Fills in a planning frame with the main steps',
      'Sets out the steps in order, with what is needed for each',
      'Adds a back-up for the part most likely to go wrong',
    ],
    support: 'Give a planning frame, with steps on cards that can be moved about.',
  },
  {
    cue: /^(?:design|invent|devise)\b/i,
    levels: [
      'Chooses an idea from examples',
      'Adapts an example, and says what it is for',
      'Shows own idea in a labelled plan that meets each part of the task',
      'Compares two ideas, and justifies the one chosen',
    ],
    support: 'Show two or three different examples, and list what the design has to do.',
  },
  {
    cue: /^(?:create|make|produce|build|construct)\b/i,
    levels: [
      'Makes one part, choosing from ready-made pieces or ideas',
      'Makes the main parts, following a model',
      'Finishes own version, with every part that the task names',
      'Improves it after someone has seen or tried it, and explains the change',
    ],
    support: 'Show a finished example and its stages, with a checklist of the parts.',
  },
  {
    cue: /^(?:research|find out|investigate|explore)\b/i,
    levels: [
      'Finds one fact in a given source',
      'Answers set questions from given sources',
      'Gathers evidence that answers the question, and notes where it came from',
      'Checks one finding a second way, and raises a new question',
    ],
    support: 'Give two or three short sources or examples, and a sheet with one box for each question.',
  },
  {
    cue: /^(?:analy[sz]e|examine|interpret)\b/i,
    levels: [
      'Points to one feature that stands out',
      'Describes the main features, using prompts',
      'Says what each main feature shows, with evidence',
      'Links the features into an overall reading, and tests it against another',
    ],
    support: 'Give a large copy to mark up, and three questions to ask of it.',
  },
  {
    cue: /^(?:sort|classify|group|order|rank|sequence)\b/i,
    levels: [
      'Places one item, with two choices offered',
      'Places the clear cases, with headings or a guide',
      'Places every item, and gives the rule used',
      'Deals with a borderline case, and explains the decision',
    ],
    support: 'Put each item on its own card, and start with a few that are very different.',
  },
  {
    cue: /^(?:draw|sketch|illustrate|map)\b/i,
    levels: [
      'Adds one part to an outline',
      'Shows the main parts, with an example alongside',
      'Shows every part needed, in the right place',
      'Adds a detail or note that helps a viewer understand it',
    ],
    support: 'Offer an outline to start from, or a drawing app.',
  },
  {
    cue: /^(?:perform|recite|act|sing)\b/i,
    levels: [
      'Joins in with one part',
      'Performs a section, with a lead or cue card',
      'Performs the whole piece in order, live or recorded',
      'Changes one thing after rehearsal, and explains its effect',
    ],
    support: 'Give a recording to practise with, and a choice of audience.',
  },
  {
    cue: /^(?:teach|lead|coach|demonstrate)\b/i,
    levels: [
      'Shows one step beside a partner',
      'Takes one part, using a cue card',
      'Shows each step in order, so that others can do it',
      'Checks how the others are getting on, and adapts',
    ],
    support: 'Give a cue card of the steps, and a rehearsal with one partner first.',
  },
  {
    cue: /^(?:solve)\b/i,
    levels: [
      'Shows the problem with objects or a drawing',
      'Reaches an answer by following a worked example',
      'Chooses a method, and shows the steps to a correct answer',
      'Checks it a second way, and says which way is better',
    ],
    support: 'Keep a worked example in view, with one step on each line.',
  },
];

/** For any other verb. Rows take these in turn, so that no two neighbours read alike. */
export const LEVELS_FOR_ANY_VERB: readonly VerbLevels[] = [
  {
    levels: [
      'Joins in with one part while someone shows how',
      'Does several parts, following a model or picture steps',
      'Does every part in order, from start to finish, with any supports they choose',
      'Shows someone else how, with a tip for the hardest part',
    ],
    support: 'Show the whole task once, then leave a photo of each step in view.',
  },
  {
    levels: [
      'Copies the first move straight after seeing it',
      'Gets through it with a prompt at each stage',
      'Goes through each stage as taught, with a checklist at most',
      'Notices when it is going wrong, and adjusts it',
    ],
    support: 'Let anyone practise one step at a time before joining them up.',
  },
];
