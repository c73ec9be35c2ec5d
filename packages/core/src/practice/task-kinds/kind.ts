import type { Entry } from '../entry';
import type { StepKindId } from './step-kinds';

/** What sort of step it is, its usual minutes, and its words: to the pupil, verb first, with `{topic}`, `{work}` or the `{order}` itself where it helps. */
export type UsualStep = readonly [kind: StepKindId, minutes: number, text: string];

/** One kind of school task, and how it usually goes. All its wording is for the pupil. */
export interface TaskKind extends Entry {
  /** Fits after "the usual steps for". */
  name: string;
  cue: RegExp;
  /** Its cue names one exact sort of work, so it wins over any other that is cued. */
  isNarrow?: boolean;
  /** It fits anything that its verb makes, so any other kind that is cued comes first. */
  isGeneral?: boolean;
  /** Something done and not something made, so that any verb can set it. */
  isActivity?: boolean;
  needs: readonly string[];
  /** A first step of two minutes or less, which needs no decision. */
  start: UsualStep;
  prepare: readonly UsualStep[];
  /** The work itself, in pieces. */
  make: readonly UsualStep[];
  finish: UsualStep;
  /** How the pupil can tell that it is finished. */
  done: string;
  /** What to keep, and what to let go, when time is short. */
  core: string;
}
