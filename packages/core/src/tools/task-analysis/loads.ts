import { similarity, type Kit } from '../../compose/kit';
import { ANY_STEP, STEP_DEMANDS } from '../../practice/demands/by-step';
import type { Demand, Load, Pressure } from '../../practice/demands/demand';
import { IN_THE_WORDING } from '../../practice/demands/pressures';
import { STALLS } from '../../practice/demands/stalls';
import type { Step } from '../../task/steps';
import { contentStems } from '../../text/words';

export interface RatedStep extends Step {
  number: number;
  high: Load[];
  /** Lighter demands that are still worth explaining. */
  light: Load[];
  some: Demand[];
}

export interface StickingPoint {
  step: RatedStep;
  load: Load;
  /** The teacher's account points at this step, as opposed to its being the heaviest. */
  observed: boolean;
}

const SURE_STALL = 0.52;
const SURE_STEP = 0.45;
// These bite at the first step that has them, however heavy the later ones are.
const AT_THE_OUTSET: readonly Demand[] = ['starting', 'holding back a response'];

export function rate(step: Step, index: number): RatedStep {
  const usual = step.kind ? STEP_DEMANDS[step.kind] : ANY_STEP;
  const raised = step.own
    ? IN_THE_WORDING.filter(({ cue, demand }) => cue.test(step.text) && !(usual.high && usual.demand === demand))
    : [];
  return {
    ...step,
    number: index + 1,
    high: [...(usual.high ? [usual] : []), ...raised],
    light: usual.high ? [] : [usual],
    some: [usual.demand, ...usual.also],
  };
}

/** "Fine with the reading, but then the writing stalls" is about the writing. */
const troubleIn = (account: string) =>
  account
    .split(/[.;]|\b(?:but|then|until)\b/i)
    .filter((clause) => clause.trim() && !/\b(?:fine|okay|ok|happily|well|no problem|gets? done)\b/i.test(clause))
    .at(-1) ?? account;

/** The step that shares most words with the account. A word counts for less the more steps have it, and a verb double. */
function stepNamedIn(account: string, steps: readonly RatedStep[]): RatedStep | undefined {
  const said = new Set(contentStems(troubleIn(account)));
  const words = steps.map((step) => [...new Set(contentStems(step.text))]);
  const worth = (word: string, place: number) =>
    said.has(word) && !/^(?:get|work|tim|start|go)$/.test(word)
      ? (place === 0 ? 2 : 1) / words.filter((each) => each.includes(word)).length
      : 0;
  const scores = words.map((each) => each.reduce((total, word, place) => total + worth(word, place), 0));
  const best = Math.max(...scores);
  return best >= 0.6 ? steps[scores.indexOf(best)] : undefined;
}

/** Of several signs, the last is usually the outcome: "wanders off and forgets". */
function stallNamedIn(account: string): Pressure | undefined {
  const named = STALLS.filter(({ cue }) => cue.test(account));
  return named.sort((a, b) => account.search(b.cue) - account.search(a.cue))[0];
}

async function stallLike(kit: Kit, account: string): Promise<Pressure | undefined> {
  const [best] = await kit.rank(STALLS, account);
  return best && best.score >= SURE_STALL ? best.entry : undefined;
}

const weight = ({ high, some, minutes, text }: RatedStep) =>
  high.length * 10 + some.length + Math.min(minutes, 20) / 4 + text.split(',').length / 4;
const heaviest = (steps: readonly RatedStep[]) => [...steps].sort((a, b) => weight(b) - weight(a))[0];

/** The step that the account is plainly about although they share no word, as fonts are about slides. */
async function stepLike(kit: Kit, account: string, steps: readonly RatedStep[]): Promise<RatedStep | undefined> {
  const said = await kit.embed(troubleIn(account));
  const scores = await Promise.all(steps.map(async ({ text }) => similarity(said, await kit.embed(text))));
  const best = Math.max(...scores);
  return best >= SURE_STEP ? steps[scores.indexOf(best)] : undefined;
}

export async function findStickingPoint(
  kit: Kit,
  steps: readonly RatedStep[],
  account: string,
): Promise<StickingPoint> {
  const named =
    stepNamedIn(account, steps) ??
    (account && !stallNamedIn(account) ? await stepLike(kit, account, steps) : undefined);
  const stall = stallNamedIn(account) ?? (account && !named ? await stallLike(kit, account) : undefined);
  // Attention does not run out in a step that takes a minute.
  const open = stall?.demand === 'sustained attention' ? steps.filter(({ minutes }) => minutes > 1) : steps;
  const hasHigh = open.filter((step) => step.high.some((load) => load.demand === stall?.demand));
  const hasSome = open.filter((step) => stall && step.some.includes(stall.demand));
  const byDemand =
    stall && AT_THE_OUTSET.includes(stall.demand)
      ? (hasHigh[0] ?? hasSome[0] ?? steps[0])
      : (heaviest(hasHigh) ?? heaviest(hasSome));
  const work = open.filter(({ kind }) => kind !== 'tidy' && kind !== 'check');
  // A wrong turn is taken in the work itself, and only found at the check.
  const step = named ?? (stall?.id === 'wrong-turn' ? undefined : byDemand) ?? heaviest(work) ?? heaviest(steps)!;
  const own = [...step.high, ...step.light][0]!;
  // Once the step is known, "takes too long" says less than the step's own demand does.
  const load = stall?.demand === 'time' && (named || own.demand === 'time') ? own : (stall ?? own);
  return { step, load, observed: (named ?? stall) !== undefined };
}
