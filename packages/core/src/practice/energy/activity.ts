import type { Entry } from '../entry';

/** The most that may be asked of an activity: nothing, a lighter version, or moving it to another day. */
export type Give = 'never' | 'shrink' | 'move';

export interface DayActivity extends Entry {
  give: Give;
  /** A way to make it cost less. */
  lighter: string;
  /** What helps afterwards. */
  recharge: string;
}
