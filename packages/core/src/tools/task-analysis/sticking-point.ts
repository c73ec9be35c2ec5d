// Places what the teacher saw on a step, and names the demand that it may point to.
import { similarity, type Kit } from '../../compose/kit';
import type { Load, Stall } from '../../practice/demands/demand';
import { sum } from '../../task/minutes';
import { contentStems, wordSet } from '../../text/words';
import { weightOf, type RatedStep } from './loads';
import { signsIn, troublesIn } from './signs';

export interface StickingPoint {
  step: RatedStep;
  load: Load;
  /** The teacher's account points at this step, as opposed to its being the heaviest. */
  isPlaced: boolean;
}

const FOR_ITS_SORT = 0.55;
const FOR_A_SHARED_WORD = 0.2;
const A_TIE = 0.05;
const SURE_STEP = 0.3;
const THEN_NOTHING = /\b(?:then|and) (?:just )?(?:stops?|nothing|sits|stalls)\b|^(?:stops?|stalls?|stuck) after\b/i;
const NEVER_REACHED = /\b(?:never|doesn't|don't) (?:gets? (?:to|as far as|on ?to)|reach)/i;
const SAYS_LITTLE = wordSet(
  'get work tim start go mak put tak just on first next last end day every whil then thing say keep',
);

const heaviest = (steps: readonly RatedStep[]) => [...steps].sort((a, b) => weightOf(b) - weightOf(a))[0]!;

/** How many words each step shares with a clause. A word counts for less the more steps have it, and a verb double. */
function sharedWords(clause: string, steps: readonly RatedStep[]): number[] {
  const said = new Set(contentStems(clause).filter((word) => !SAYS_LITTLE.has(word) && !/\d/.test(word)));
  const words = steps.map((step) => [...new Set(contentStems(step.text))]);
  const worth = (word: string, place: number) =>
    said.has(word) ? (place === 0 ? 2 : 1) / words.filter((each) => each.includes(word)).length : 0;
  return words.map((each) => Math.min(2, sum(each.map(worth))));
}

/** From 0 to 1: how usual a place each step is for the stall, beside the task's other steps. */
function usualness(steps: readonly RatedStep[], stall?: Stall): number[] {
  const present = stall?.at.filter((kind) => steps.some((step) => step.kind === kind)) ?? [];
  const sureness = stall?.isOutcome ? 0.3 : stall?.onlyThere ? 2 : 1;
  return steps.map(({ kind, raised }) => {
    if (raised.some(({ demand }) => demand === stall?.demand)) return Math.max(1, sureness);
    return kind && present.includes(kind) ? sureness / (1 + present.indexOf(kind)) : 0;
  });
}

async function stepFor(kit: Kit, steps: readonly RatedStep[], words: string, stall?: Stall) {
  const [said, shared, usual] = [await kit.embed(words), sharedWords(words, steps), usualness(steps, stall)];
  const scores = await Promise.all(
    steps.map(
      async ({ text }, at) =>
        similarity(said, await kit.embed(text)) / 2 + shared[at]! * FOR_A_SHARED_WORD + usual[at]! * FOR_ITS_SORT,
    ),
  );
  const most = Math.max(...scores);
  return most >= SURE_STEP ? steps[scores.findIndex((score) => score > most - A_TIE)] : undefined;
}

/** "Copies the title then stops" is about the step after, and "never gets to the graph" about one before. */
function stepBeside(account: string, steps: readonly RatedStep[]): RatedStep | undefined {
  const [done, unreached] = [THEN_NOTHING.test(account), account.split(NEVER_REACHED)[1]];
  const shared = sharedWords(unreached ?? account, steps);
  const named = Math.max(...shared) >= 1 ? steps[shared.indexOf(Math.max(...shared))] : undefined;
  if (!named) return undefined;
  if (unreached) return heaviest(steps.slice(0, Math.max(1, named.number - 1)));
  // The library's order may not be the pupil's, so after one of its steps the work itself is what has not begun.
  return done ? (named.own ? steps[named.number] : steps.find(({ piece }) => piece)) : undefined;
}

async function place(kit: Kit, steps: readonly RatedStep[], account: string, words: string, stall?: Stall) {
  const numbered = steps[Number(/\bstep (\d+)/i.exec(account)?.[1]) - 1];
  const isGeneral = !stall || stall.isOutcome;
  const troubles = troublesIn(account).join(', ');
  const placed =
    numbered ??
    (isGeneral ? stepBeside(account, steps) : undefined) ??
    (words ? await stepFor(kit, steps, words, stall) : undefined) ??
    (troubles ? await stepFor(kit, steps, troubles, stall) : undefined);
  const usual = steps.find(({ kind }) => kind && stall?.at.includes(kind));
  const step = placed ?? (stall?.demand === 'starting' ? (usual ?? steps[0]!) : heaviest(steps));
  return { step, load: stall ?? step.usual, isPlaced: placed !== undefined };
}

/** The likeliest sticking point, then a second where the account gives a separate sign of its own. */
export async function findStickingPoints(
  kit: Kit,
  steps: readonly RatedStep[],
  typed: string,
): Promise<StickingPoint[]> {
  const account = typed.replace(/’/g, "'").replace(/\b(can|won|don|doesn)t\b/gi, "$1't");
  const signs = account ? await signsIn(kit, account, steps) : [];
  if (signs.length === 0) return [await place(kit, steps, account, '')];
  return Promise.all(signs.map(({ words, stall }) => place(kit, steps, account, words, stall)));
}
