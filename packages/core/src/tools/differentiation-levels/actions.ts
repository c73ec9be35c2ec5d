// The things that a goal has pupils do, and a row for each in the goal's own words.
import nlp from 'compromise';
import { firstWord } from '../../lesson/verbs';
import { LEVELS_BY_VERB, LEVELS_FOR_ANY_VERB } from '../../practice/rubrics/by-verb';
import type { Criterion, Rubric } from '../../practice/rubrics/rubric';
import type { Goal } from '../../task/goal';
import { itemsOnLines } from '../../task/items/lines';
import { shortName } from '../../task/naming';
import { capitalise, contentStems } from '../../text/words';

const MOST_ACTIONS = 4;
const LONGEST_NAME = 12;
const MAKES_THE_WORK = /^(?:make|create|produce|build)\b/i;
const BY_MEANS_OF = /^use .{2,60}? to (?!the |an? )/i;

const ordersIn = (words: string): string[] =>
  itemsOnLines(words)
    .flatMap(({ action, text, isUsed }) => action ?? (isUsed ? `use ${text}` : []))
    .map((action) => capitalise(action).replace(/\b(?:your|my)\b/g, 'their'))
    .slice(0, MOST_ACTIONS);

/** "Use a clinometer to estimate a height" is about estimating. */
const purposeOf = (action: string) => action.replace(BY_MEANS_OF, '');

export function actionsIn({ words }: Goal): string[] {
  const orders = ordersIn(words);
  // An opening word with an object after it is a verb, even one that is not known.
  return orders.length === 0 &&
    /^\w+(?<!ing|s|ed) (?:an?|the) [^.?:]+$/.test(words) &&
    nlp(firstWord(words)).has('#Verb')
    ? [capitalise(words)]
    : orders;
}

export const verbsIn = (goal: Goal): string[] =>
  actionsIn(goal).map((action) => firstWord(purposeOf(action)).toLowerCase());

const hasKnownVerb = (action: string) => LEVELS_BY_VERB.some(({ cue }) => cue.test(purposeOf(action)));

export function rowsFor(actions: readonly string[]): (Criterion & { support: string })[] {
  let others = 0;
  return actions.map((action) => {
    const { levels, support } =
      LEVELS_BY_VERB.find(({ cue }) => cue.test(purposeOf(action))) ??
      LEVELS_FOR_ANY_VERB[others++ % LEVELS_FOR_ANY_VERB.length]!;
    const name = purposeOf(action).split(' ').length <= LONGEST_NAME ? purposeOf(action) : shortName(purposeOf(action));
    return { name: capitalise(name), levels, support };
  });
}

/** A later action of the goal that no row of the rubric speaks of. */
export function rowsLeftOut(goal: Goal, { criteria }: Rubric): Criterion[] {
  const said = new Set(contentStems(criteria.flatMap(({ name, levels }) => [name, ...levels.slice(0, 3)]).join(' ')));
  const isLeftOut = (action: string) => {
    const words = contentStems(action.replace(/^Use /, ''));
    return (
      words.length >= 2 &&
      !action.includes(',') &&
      hasKnownVerb(action) &&
      !MAKES_THE_WORK.test(action) &&
      !words.some((word) => said.has(word))
    );
  };
  return rowsFor(actionsIn(goal).slice(1).filter(isLeftOut).slice(0, 1));
}
