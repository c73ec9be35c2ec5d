// Finds the step that a teacher's words are about.
import { similarity, type Kit } from '../../compose/kit';
import type { Stall } from '../../practice/demands/demand';
import { sum } from '../../task/minutes';
import { contentStems, wordSet } from '../../text/words';
import { heaviestFirst, type RatedStep } from './loads';

const SURE_STEP = 0.36;
export const LIKELY_STEP = 0.27;
/** Enough letters for "description" to meet "describe". */
const ROOT_LENGTH = 6;
const SAYS_LITTLE = wordSet(
  'get work tim start go mak put tak just first next last end day every whil thing say keep back off other own whol until after befor minut min sit lesson class over whil giv know wrong right anything everything some two word number',
);

const rootOf = (word: string) => word.slice(0, ROOT_LENGTH);

/** A word counts for less the more steps have it, and a step's verb double. */
function sharedWords(clause: string, steps: readonly RatedStep[]): number[] {
  const said = new Set(contentStems(clause).filter((word) => !SAYS_LITTLE.has(word) && !/\d/.test(word)));
  // A thing is often named for what is done with it: "the sharpener", "nothing drawn".
  for (const word of [...said]) said.add(rootOf(word)).add(word.replace(/(?<=\w{4})er$|(?<=w)n$|(?<=writ)ten$/, ''));
  const words = steps.map((step) => [...new Set(contentStems(step.text).map(rootOf))]);
  const worth = (word: string, place: number) =>
    said.has(word) ? (place === 0 ? 2 : 1) / words.filter((each) => each.includes(word)).length : 0;
  return words.map((each) => sum(each.map(worth)));
}

/** The step that has most of the clause's words, if it has any. */
export function stepNamedIn(clause: string, steps: readonly RatedStep[]): RatedStep | undefined {
  const number = /(?:\bstep |^ )(\d+)\b/i.exec(clause)?.[1];
  const numbered = number
    ? (steps.find(({ listedAs }) => listedAs === number) ?? steps[Number(number) - 1])
    : undefined;
  const shared = sharedWords(clause, steps);
  const most = Math.max(0.5, ...shared);
  return numbered ?? heaviestFirst(steps.filter((_, at) => shared[at] === most))[0];
}

/** The step of the sort where such a stall is most often seen. */
export const usualStepFor = (
  { at = [] }: Partial<Pick<Stall, 'at'>>,
  steps: readonly RatedStep[],
): RatedStep | undefined => at.map((kind) => steps.find((step) => step.kind === kind)).find(Boolean);

/** The step that the clause is about in other words, if one is at `least` that alike. */
export async function stepLike(
  kit: Kit,
  clause: string,
  steps: readonly RatedStep[],
  least = SURE_STEP,
): Promise<RatedStep | undefined> {
  const said = await kit.embed(clause);
  const scores = await Promise.all(steps.map(async ({ text }) => similarity(said, await kit.embed(text))));
  return Math.max(...scores) >= least ? steps[scores.indexOf(Math.max(...scores))] : undefined;
}
