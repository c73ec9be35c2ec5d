import type { Entry } from '../entry';

/**
 * One kind of school task, and its usual steps. Each is to the pupil, verb first, with `{topic}`, `{work}` or the
 * `{order}` itself where it helps.
 */
export interface TaskKind extends Entry {
  cue: RegExp;
  /** Its cue names one exact sort of work, so it wins over any other that is cued. */
  isNarrow?: boolean;
  /** It fits anything that its verb makes, so any other kind that is cued comes first. */
  isGeneral?: boolean;
  prepare: readonly string[];
  /** The work itself, in pieces. */
  make: readonly string[];
  finish: string;
}
