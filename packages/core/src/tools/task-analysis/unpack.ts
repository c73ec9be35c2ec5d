// Steps and limits that a task tucks inside another order, set out as items of their own.
import { withPlainVerb } from '../../task/address';
import { isJob, type Item } from '../../task/items/item';

const FEWEST_SHARING = 3;
const INCLUDED_DOINGS = /,? (?:including|incl\.?|which (?:means|involves)) (\w+ing [^.\n]+)/gi;
const BEFORE_A_DOING = /(?:,? and|,) (?=\w+ing )/;
const A_CLOSING_LIMIT = /,? (?:all )?((?:in|within) [1-9]\d+ minutes)$/i;

const A_SAMPLE_PROBLEM =
  /,? \(?(?:[Ee]\.?g\.?|[Ff]or example|such as|like)[:,]? ["“']?[A-Z](?=[^?\n]{0,80}\d)[^?\n]{20,240}\?["”')]*\.?/;

/** The story in a sample problem is read by the pupil, and gives no steps of its own. */
export const withoutSampleProblem = (typed: string): string =>
  typed.replace(A_SAMPLE_PROBLEM, (sample, at: number) =>
    /problems?$/i.test(typed.slice(0, at)) ? '. Read the problem and find what it asks.' : sample,
  );

/** "Pack up, including stacking chairs and checking trays" is three orders. */
export const withIncludedSteps = (typed: string): string =>
  typed.replace(INCLUDED_DOINGS, (whole, list: string) => {
    const doings = list.split(BEFORE_A_DOING);
    const orders = doings.map((doing) => withPlainVerb(doing, /ing$/));
    return doings.length > 1 && orders.every((order, at) => order !== doings[at]) ? `; ${orders.join('; ')}` : whole;
  });

/** In "Plan, write and proofread in 50 minutes", the limit is on them all. */
export function withSharedLimit(items: readonly Item[]): Item[] {
  const timed = items.filter(({ text }) => /\d minutes/.test(text));
  return items.flatMap((item, at): Item[] => {
    const limit = A_CLOSING_LIMIT.exec(item.text)?.[1];
    const closesAList =
      at + 1 >= FEWEST_SHARING && !item.opens && !items[at - 1]!.opens && items[at + 1]?.opens !== false;
    if (!limit || !closesAList || !isJob(item) || timed.length > 1) return [item];
    const [text, action] = [item.text, item.action!].map((words) => words.replace(A_CLOSING_LIMIT, ''));
    return [
      { ...item, text: text!, action },
      { role: 'rule', text: limit },
    ];
  });
}
