import type { Entry } from '../entry';
import type { TaskFamily } from '../pupil-tasks/task';
import type { Action } from '../pupil-words/action';

export type StuckReason = "can't start" | "don't get it" | 'too big' | 'worried' | 'tired' | "don't know";

/** Chosen by the chip that was tapped and the family of the task, so it needs no phrases. */
export interface Nudge {
  reason: StuckReason;
  family: TaskFamily;
  /** Left out where the task's own first step is the best nudge. */
  tiny?: Action;
  smaller: Action;
}

/** One small action, a smaller one, and words to ask for help. */
export interface Start {
  tiny: Action;
  smaller: Action;
  ask: string;
}

/** Missing one of these would matter, so each is found by plain words and not left to a sorter. */
export interface Need extends Entry, Start {
  cue: RegExp;
}
