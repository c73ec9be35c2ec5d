import { ANY_STEP, STEP_DEMANDS } from '../../practice/demands/by-step';
import type { Demand, Load, StepDemand } from '../../practice/demands/demand';
import { IN_THE_WORDING } from '../../practice/demands/pressures';
import { IN_ROUTINES } from '../../practice/demands/routine-steps';
import type { Snag } from '../../practice/demands/snag';
import { SNAGS } from '../../practice/demands/snags';
import { AT_THE_END } from '../../practice/demands/whole-task';
import { overlap } from '../../text/words';
import { FOLLOW_THE_TEACHER, type Row } from './rows';

export interface RatedStep extends Row {
  number: number;
  /** What its sort of step usually asks. */
  usual: StepDemand;
  /** What the particular things in it ask. */
  snags: Snag[];
  /** What its wording adds, such as a time limit. */
  raised: Load[];
}

/** A high demand, and the step where it falls. */
export interface High {
  load: Load;
  step: RatedStep;
}

const SAME_SUPPORT = 0.3;
const LONGEST_READ = 200;
const FOR_A_SNAG = 3.5;
/** Anything lighter rests on a step's verb alone, which reads a rain gauge as it would a book. */
const SURE = 2.5;

export function rate(rows: readonly Row[], task: string): RatedStep[] {
  const possible = SNAGS.filter(({ within }) => within?.test(task) ?? true);
  return rows.map((row, index) => {
    const words = row.text.slice(0, LONGEST_READ).replace(/’/g, "'");
    return {
      ...row,
      number: index + 1,
      usual: row.kind ? STEP_DEMANDS[row.kind] : ANY_STEP,
      snags: row.text.startsWith(FOLLOW_THE_TEACHER)
        ? []
        : possible.filter(({ at }) => at.test(words) || at.test(row.action?.slice(0, LONGEST_READ) ?? '')),
      raised: [...IN_THE_WORDING, ...(index === rows.length - 1 && index > 1 ? [AT_THE_END] : [])].filter(
        ({ cue }) => row.own && cue.test(words),
      ),
    };
  });
}

export const usualSnags = ({ snags }: RatedStep): Snag[] => snags.filter(({ onlyIfSeen }) => !onlyIfSeen);

export const demandsOf = (step: RatedStep): Demand[] => [
  ...[...usualSnags(step), ...step.raised, step.usual].map(({ demand }) => demand),
  ...step.usual.also,
];

/** The most that can be said of a step, and how much it matters. */
export function loadOf(step: RatedStep): { load: Load; weight: number } {
  const { usual, raised, kind = '' } = step;
  const [snag] = usualSnags(step);
  // Logging in or clearing up matters less than the work that it surrounds.
  const least = kind in IN_ROUTINES ? SURE : FOR_A_SNAG;
  if (snag) return { load: snag, weight: least + usual.weight / 10 + (snag.within ? 0.15 : 0) };
  return raised[0] && usual.weight < SURE ? { load: raised[0], weight: SURE } : { load: usual, weight: usual.weight };
}

export const heaviestFirst = (steps: readonly RatedStep[]): RatedStep[] =>
  [...steps].sort((a, b) => loadOf(b).weight - loadOf(a).weight);

/** Supports that are worded apart but come to the same thing. */
const SAME_IDEA = [
  /\bjobs? on\b|named (?:job|part)|who does what|one owner/,
  /ear defenders|earplugs/,
  /turn (?:order|list)|whose turn|spend on turns/,
  /(?:picture|photo) (?:list|strip)/,
  /to slide|to move along|strip to tick|checklist/,
  /Now and Next|comes next on a card/,
  /to borrow|Borrow one/,
  /timer|untimed/,
  /running order|fewer people watching|Rehearse in the same place/,
  /minutes (?:at the end|early)|set time at the end/,
  /^Show a (?:finished|full) example/,
  /first (?:small piece|step|one) in (?:class|school)/,
  /first move tiny|first sentence said aloud/,
  /agree a default/i,
  /scores private|results in private/,
];

export const saysTheSame = (a: Load, b: Load): boolean =>
  overlap(a.support, b.support) >= SAME_SUPPORT ||
  SAME_IDEA.some((idea) => idea.test(a.support) && idea.test(b.support));

export const isOnTime = ({ demand }: Load): boolean => demand === 'time';

/** The heaviest demands that have not been `said`, in the order of their steps. A grid in which everything is high points at nothing. */
export function highsIn(steps: readonly RatedStep[], said: readonly High[], most: number): High[] {
  const highs: High[] = [];
  for (const step of heaviestFirst(steps)) {
    const { load, weight } = loadOf(step);
    const isSaid = [...said, ...highs].some(
      (high) =>
        saysTheSame(high.load, load) ||
        (high.step === step && (high.load.demand === load.demand || load === step.usual)),
    );
    if (highs.length < most && weight >= SURE && !isSaid) highs.push({ load, step });
  }
  // A time limit that the task states is always answered.
  const [timed] = steps.flatMap((step) => step.raised.filter(isOnTime).map((load) => ({ load, step })));
  if (timed && ![...said, ...highs].some(({ load }) => isOnTime(load) || saysTheSame(load, timed.load)))
    highs.push(timed);
  return highs.sort((a, b) => a.step.number - b.step.number);
}
