// Finds the step that a teacher's words are about.
import { similarity, type Kit } from '../../compose/kit';
import type { Stall } from '../../practice/demands/demand';
import { sum } from '../../task/minutes';
import { contentStems, wordSet } from '../../text/words';
import { loadOf, type RatedStep } from './loads';

const SURE_STEP = 0.36;
const FOR_ITS_WEIGHT = 0.04;
const SAYS_LITTLE = wordSet(
  'get work tim start go mak put tak just first next last end day every whil thing say keep back off other own whol until after befor minut min sit lesson class over whil giv know wrong right anything everything some two word number',
);

/** A word counts for less the more steps have it, and a step's verb double. */
function sharedWords(clause: string, steps: readonly RatedStep[]): number[] {
  const said = new Set(contentStems(clause).filter((word) => !SAYS_LITTLE.has(word) && !/\d/.test(word)));
  // A thing is often named for what is done with it: "the sharpener", "nothing drawn".
  for (const word of [...said]) said.add(word.replace(/(?<=\w{4})er$|(?<=w)n$|(?<=writ)ten$/, ''));
  const words = steps.map((step) => [...new Set(contentStems(step.text))]);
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
  return numbered ?? (Math.max(...shared) >= 0.5 ? steps[shared.indexOf(Math.max(...shared))] : undefined);
}

/** The step of the sort where such a stall is most often seen. */
export const usualStepFor = (
  { at = [] }: Partial<Pick<Stall, 'at'>>,
  steps: readonly RatedStep[],
): RatedStep | undefined => at.map((kind) => steps.find((step) => step.kind === kind)).find(Boolean);

async function byLikeness(kit: Kit, clause: string, steps: readonly RatedStep[]) {
  const said = await kit.embed(clause);
  return Promise.all(steps.map(async (step) => ({ step, score: similarity(said, await kit.embed(step.text)) })));
}

/** The step that the clause is plainly about, in other words. */
export async function stepLike(kit: Kit, clause: string, steps: readonly RatedStep[]): Promise<RatedStep | undefined> {
  const [best] = (await byLikeness(kit, clause, steps)).sort((a, b) => b.score - a.score);
  return best!.score >= SURE_STEP ? best!.step : undefined;
}

/** The best place to look first, when nothing is plain. */
export async function nearestStep(kit: Kit, clause: string, steps: readonly RatedStep[]): Promise<RatedStep> {
  const worth = ({ step, score }: { step: RatedStep; score: number }) => score + loadOf(step).weight * FOR_ITS_WEIGHT;
  return (await byLikeness(kit, clause, steps)).sort((a, b) => worth(b) - worth(a))[0]!.step;
}
