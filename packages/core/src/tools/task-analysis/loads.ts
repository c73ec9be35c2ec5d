import { ANY_STEP, STEP_DEMANDS } from '../../practice/demands/by-step';
import type { Demand, Load, StepDemand } from '../../practice/demands/demand';
import { IN_THE_WORDING } from '../../practice/demands/pressures';
import type { Step } from '../../task/steps';
import { overlap } from '../../text/words';

export interface RatedStep extends Step {
  number: number;
  /** What its sort of step usually asks. */
  usual: StepDemand;
  /** What its own words add, such as a time limit. */
  raised: Load[];
}

/** A high demand, and the steps where it falls. */
export interface High {
  load: Load;
  steps: RatedStep[];
}

// A grid in which everything is high points at nothing.
const USUAL_HIGH = 2;
const MOST_HIGH = 3;
const SAME_SUPPORT = 0.3;

export function rate(step: Step, index: number): RatedStep {
  const usual = step.kind ? STEP_DEMANDS[step.kind] : ANY_STEP;
  const raised = IN_THE_WORDING.filter(
    ({ cue, demand }) => step.own && cue.test(step.text) && !(usual.weight > 1 && usual.demand === demand),
  );
  return { ...step, number: index + 1, usual, raised };
}

export const demandsOf = ({ usual, raised }: RatedStep): Demand[] => [
  usual.demand,
  ...usual.also,
  ...raised.map(({ demand }) => demand),
];

export const weightOf = ({ usual, raised, minutes, own, piece }: RatedStep): number =>
  usual.weight + (own || piece ? 1.2 : 0) + raised.length / 2 + Math.min(minutes, 20) / 30;

/** The heaviest demands in the task, in the order of their steps. The step where it stalls comes first in the choosing. */
export function highsIn(steps: readonly RatedStep[], stalls: RatedStep): High[] {
  // The library's small steps around the work are too unsure to single out.
  const usual = [...steps]
    .filter((step) => step.own || step.piece || step.usual.weight === 3 || /plan|choose|wait/.test(step.kind ?? ''))
    .sort((a, b) => weightOf(b) - weightOf(a))
    .map((step) => step.usual);
  const heavy = new Set([
    ...(stalls.usual.weight > 1 ? [stalls.usual] : []),
    ...usual.filter(({ weight }) => weight === 3),
    ...steps.flatMap(({ raised }) => raised),
  ]);
  return [...new Set([...heavy, ...usual.filter(({ weight }) => weight === 2)])]
    .slice(0, steps.every(({ own }) => own) ? Math.min(MOST_HIGH, Math.max(heavy.size, USUAL_HIGH)) : USUAL_HIGH)
    .map((load) => ({ load, steps: steps.filter((step) => step.usual === load || step.raised.includes(load)) }))
    .sort((a, b) => a.steps[0]!.number - b.steps[0]!.number);
}

/** Supports that are worded apart but come to the same thing. */
const SAME_IDEA = [
  /\bjobs? on\b|named job|who does what/,
  /ear defenders/,
  /turn (?:order|list)|whose turn/,
  /picture (?:list|strip)/,
  /to slide along|to move along|strip to tick/,
  /Now and Next|comes next on a card/,
  /to borrow|Borrow one/,
  /timer/,
  /running order|how to take part|Rehearse in the same place/,
  /untimed/,
  /minutes (?:at the end|early)/,
  /^Show a (?:finished|full) example/,
  /first (?:small piece|step) in class/,
  /first move tiny|first sentence said aloud/,
];

export const saysTheSame = (a: Load, b: Load): boolean =>
  overlap(a.support, b.support) >= SAME_SUPPORT ||
  SAME_IDEA.some((idea) => idea.test(a.support) && idea.test(b.support));

/** One more step worth explaining, for a task with few heavy ones. It is not marked high. */
export function lighterIn(steps: readonly RatedStep[], said: readonly Load[]): High[] {
  return [...steps]
    .filter(({ own, piece, kind, usual }) => (own || piece) && kind && !said.some((other) => saysTheSame(other, usual)))
    .sort((a, b) => weightOf(b) - weightOf(a))
    .slice(0, 1)
    .map((step) => ({ load: step.usual, steps: [step] }));
}
