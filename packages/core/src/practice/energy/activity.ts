import type { Entry } from '../entry';

/** The most that may be asked of an activity: nothing, a lighter version, moving it to another day, or (for masking) stopping it. */
export type Give = 'never' | 'shrink' | 'move' | 'stop';

export interface DayActivity extends Entry {
  give: Give;
  /** How to do without it today, unless that is to rest instead, as for a lesson. */
  without?: string;
  /** A way to make it cost less. */
  lighter: string;
  /** What helps afterwards. */
  recharge: string;
}
