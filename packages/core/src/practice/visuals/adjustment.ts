import type { Format, FormatId } from './formats';
import type { Need } from './support';

/** What to add to any board when the teacher says one thing about the student, the difficulty or the place. */
export interface Adjustment {
  id: string;
  /** Words that state it outright. */
  stated?: RegExp;
  /** Left out when it holds for every kind of board. */
  needs?: readonly Need[];
  /** Why the board suits what was said. */
  fit?: string;
  tip?: string;
  /** In place of a format's own way in, and of the tip. */
  introduce?: Partial<Record<FormatId, readonly string[]>>;
  alternatives?: readonly Format['alternatives'][number][];
}
