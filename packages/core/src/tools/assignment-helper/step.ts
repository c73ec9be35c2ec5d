import { effortOf, type EffortId } from '../../practice/assignments/efforts';
import type { Run } from '../../task/amounts';
import type { Part } from './part';

export interface Step {
  /** To the pupil, verb first, with a full stop. */
  text: string;
  effort: EffortId;
  /** The usual minutes, the fewest it could be done in, and the most that it is worth giving. */
  minutes: number;
  least: number;
  most: number;
  /** The part of the assignment that it does, or is a stage of. */
  part?: Part;
  /** Its share of a stated word count. */
  words?: number;
  run?: Run;
  /** The teacher set its minutes. */
  isTimed?: boolean;
  /** Done on this many days. Its minutes are for one of them. */
  days?: number;
}

const QUICK_PACE = 0.6;
const SMALLEST_SHARE = 0.4;
const A_SHORT_STEP = 5;
const A_LONG_STEP = 10;

export const exactly = (text: string, effort: EffortId, minutes: number): Step => ({
  text,
  effort,
  minutes,
  least: minutes,
  most: minutes,
  isTimed: true,
});

export const brief = (text: string, minutes: number): Step => ({
  text,
  effort: 'brief',
  minutes,
  least: 1,
  most: minutes + 1,
});

/** Spare time goes to the big steps, since a small one is no better for being drawn out. */
export function about(text: string, effort: EffortId, usual: number): Step {
  const { isBrief, cannotBeHurried } = effortOf(effort);
  const minutes = Math.max(2, Math.round(usual));
  const stretch = minutes <= A_SHORT_STEP ? 1.6 : minutes < A_LONG_STEP ? 2 : 2.5;
  const quickest = Math.max(Math.min(2, minutes - 1), Math.round(minutes * QUICK_PACE));
  return {
    text,
    effort,
    minutes,
    least: cannotBeHurried ? minutes : quickest,
    most: isBrief ? minutes + 1 : Math.round(minutes * stretch),
  };
}

/** Where the teacher gives no amount, the time that they allow is the best sign of how much they want. */
export const unsized = (step: Step): Step =>
  step.least === step.minutes
    ? step
    : { ...step, least: Math.min(step.least, Math.max(3, Math.round(step.minutes * SMALLEST_SHARE))) };
