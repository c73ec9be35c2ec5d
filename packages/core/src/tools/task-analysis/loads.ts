import type { Demand, Load, StepKind } from '../../practice/demands/demand';
import { isBackedBy } from '../../practice/demands/particulars';
import { IN_THE_WORDING } from '../../practice/demands/pressures';
import type { Snag } from '../../practice/demands/snag';
import { SNAGS } from '../../practice/demands/snags';
import { capitalise, overlap, wordCount } from '../../text/words';
import type { Row } from './rows';
import { kindIn } from '../../task/step-sorter';

export interface RatedStep extends Row {
  number: number;
  /** Set only when the sorter is sure of it. */
  kind?: StepKind;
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
/** A guess is good enough for a mark in the grid, though not for a sentence. */
const POSSIBLE_KIND = 0.15;
const UNKNOWN_WEIGHT = 2;
const FOR_A_SNAG = 0.75;
const HEAVY = 3.5;
export const FAIRLY_HEAVY = 3;
const BEYOND_DOUBT = 0.75;
const FROM_ITS_WORDING = 0.5;

export function rate(rows: readonly Row[], task: string): RatedStep[] {
  const possible = SNAGS.filter(({ within }) => within?.test(task) ?? true);
  const isBacked = (load: Load) => isBackedBy(task, load);
  return rows.map((row, index) => {
    const wordings = [row.text, ...row.actions].map((words) => words.slice(0, LONGEST_READ).replace(/’/g, "'"));
    const raised = IN_THE_WORDING.filter(({ cue }) => row.own && cue.test(wordings[0]!)).filter(isBacked);
    const kind = kindIn(row.kinds);
    return {
      ...row,
      kinds: [...row.kinds, ...raised.flatMap(({ kind }) => (kind ? { label: kind, chance: FROM_ITS_WORDING } : []))],
      text: capitalise(row.text),
      number: index + 1,
      kind: kind && !row.isFiller && isBacked(kind) ? kind : undefined,
      snags: row.isQuoted ? [] : possible.filter(({ at }) => wordings.some((words) => at.test(words))).filter(isBacked),
      raised,
    };
  });
}

const usualSnags = ({ snags }: RatedStep): Snag[] => snags.filter(({ onlyIfSeen }) => !onlyIfSeen);

export function demandsOf(step: RatedStep): Demand[] {
  const kind = kindIn(step.kinds, POSSIBLE_KIND);
  const particular = [...usualSnags(step), ...step.raised].map(({ demand }) => demand);
  return [kind?.demand ?? 'working memory', ...particular, ...(kind?.also ?? [])];
}

/** The most particular thing that can surely be said of a step. */
export const loadOf = (step: RatedStep): Load | undefined => usualSnags(step)[0] ?? step.kind ?? step.raised[0];

/** The teacher's own steps come before the library's of the same weight. */
export const weightOf = (step: RatedStep): number =>
  (step.kind?.weight ?? UNKNOWN_WEIGHT) + (usualSnags(step).length > 0 ? FOR_A_SNAG : 0) + (step.own ? 0.1 : 0);

export const heaviestFirst = (steps: readonly RatedStep[]): RatedStep[] =>
  [...steps].sort((a, b) => Number(!loadOf(a)) - Number(!loadOf(b)) || weightOf(b) - weightOf(a));

/** Advice that nobody asked for is given only when there is no doubt what the step is. */
export const isSurelyKnown = ({ isFiller, text, kinds }: RatedStep): boolean =>
  !isFiller && wordCount(text) > 1 && kindIn(kinds, BEYOND_DOUBT) !== undefined;

export const isSurelyHeavy = (step: RatedStep, least = HEAVY): boolean =>
  isSurelyKnown(step) && (!step.own || weightOf(step) >= least);

/** Supports that are worded apart but come to the same thing. */
const SAME_IDEA = [
  /\bjobs? on\b|named (?:job|part)|who does what|one owner/,
  /ear defenders|earplugs/,
  /turn (?:order|list)|whose turn|spend on turns/,
  /(?:picture|photo)(?: or word)? (?:list|strip)/,
  /to slide|to move along|strip to tick|checklist/,
  /Now and Next|comes next on a card/,
  /to borrow|Borrow one/,
  /timer|untimed/,
  /running order|fewer people watching|Rehearse in the same place/,
  /minutes (?:at the end|early)|set time at the end/,
  /^Show a (?:finished|full) example/,
  /first (?:small piece|step|one) (?:together )?in (?:class|school)/,
  /first move tiny|first sentence said aloud/,
  /agree a default/i,
  /head start|early start/,
  /worked example/,
  /retold or drawn|blank bars/,
  /Save a copy|faults are expected/,
  /short dated stages|dated stages|small target for each day|fixed time with a reminder/,
  /room to move/,
  /move on and come back|skip it, come back|a dash and|leaving a gap/,
  /warning that can be seen/,
  /do one, write one/,
  /rule for deciding|how the group will decide/,
  /shared score|cool off and rejoin/,
  /scores private|results in private/,
];

export const saysTheSame = (a: Load, b: Load): boolean =>
  overlap(a.support, b.support) >= SAME_SUPPORT ||
  SAME_IDEA.some((idea) => idea.test(a.support) && idea.test(b.support));

export const isOnTime = ({ demand }: Load): boolean => demand === 'time';

/** The loads of these steps that add something to what is `said`, in the order given. */
export function highsIn(steps: readonly RatedStep[], said: readonly Load[]): High[] {
  const highs: High[] = [];
  for (const step of steps) {
    const load = loadOf(step);
    const earlier = [...said, ...highs.map((high) => high.load)];
    if (load && !earlier.some((other) => saysTheSame(other, load))) highs.push({ load, step });
  }
  return highs;
}

/** A time limit that a step states is always answered. */
export function timeLimitIn(steps: readonly RatedStep[], said: readonly Load[]): High[] {
  const timed = steps.flatMap((step) => step.raised.filter(isOnTime).map((load) => ({ load, step })));
  return said.some(isOnTime)
    ? []
    : timed.filter(({ load }) => !said.some((other) => saysTheSame(other, load))).slice(0, 1);
}
