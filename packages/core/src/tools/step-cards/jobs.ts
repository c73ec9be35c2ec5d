// A card holds one job, which may take two verbs.
import { isDoingVerb } from '../../lesson/verbs';
import { wordCount } from '../../text/words';
import { leansBack } from './leaning';

const LEADS_INTO = /^(?:Look|Read|Reread|Listen|Watch|View|Observe|Follow|Pick|Choose)\b[^,]*$/;
const WRITES_IT_DOWN = /^(?:record|tally|label|note|write down)\b/;
// "Peel, core and slice the apples" is one action.
const RUN_OF_VERBS = /^\w+(?:, \w+)*,? and \w+/;

export const laterActions = (text: string) =>
  [...text.matchAll(/(?:\band|\bthen|,) (?=(\w+)(?: (?!of\b|and\b|or\b)|(?<=, \w+)(?:$|, (?!.* and ))))/g)].filter(
    ({ 1: word, index }) => isDoingVerb(word!) && index >= (RUN_OF_VERBS.exec(text)?.[0].length ?? 0),
  );

/** Two actions are one to a child only when the first leads into the second, or both are done to one thing. */
export function holdsTwoJobs(text: string): boolean {
  const [second, ...others] = laterActions(text);
  if (!second) return false;
  const rest = text.slice(second.index + second[0].length);
  const isOneJob = LEADS_INTO.test(text.slice(0, second.index)) || WRITES_IT_DOWN.test(rest) || leansBack(rest);
  return others.length > 0 || !second[0].startsWith('and') || !isOneJob;
}

/** One action, or two that a child does in the same moment. */
export const isDoneAtOnce = (text: string): boolean =>
  laterActions(text).length === 0 || /^(?:Look|Listen|Watch|Observe|Tilt)\b| and (?:record|tally) /.test(text);

const SHORTEST_HALF = 4;
const GOES_WITH_THE_OTHER = /^(?:hold|try|keep|write down the \w+$|\w+ as\b)/;
const PICKS_AND_MARKS =
  /^(?:Read|Pick|Find|Identify|Choose)\b.* and (?:circle|underline|outline|highlight|tick|answer|decide|discuss)\b/;

/** The first action is finished before the second starts, so each is better on a card of its own. */
export function hasActionsApart(text: string): boolean {
  if (text.startsWith('Answer') || isDoneAtOnce(text) || holdsTwoJobs(text) || PICKS_AND_MARKS.test(text)) return false;
  const { index, 0: joint } = laterActions(text)[0]!;
  const halves = [text.slice(0, index).trim(), text.slice(index + joint.length)];
  return halves.every((half) => wordCount(half) >= SHORTEST_HALF && !GOES_WITH_THE_OTHER.test(half));
}

const LOOSE_TAIL =
  /^[^,:"“]*, (?!(?:and|or|then|so|with|each|such|in|on|at|to|for|from|until|\w+ing)\b)(?:(?! (?:and|or|in) )[^,])*$/;

/** A separate note is tacked on with a comma, as in "Roll a die, odd number loses". */
export const hasLooseTail = (text: string): boolean => LOOSE_TAIL.test(text);
