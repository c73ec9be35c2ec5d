import type { TaskKindId } from '../task-kinds/kinds';

export interface Criterion {
  name: string;
  /** What can be seen in the work, from a first foothold to beyond the goal. Each says what is there, never what is missing. */
  levels: readonly [string, string, string, string];
}

/** For one family of task. It is found through the kinds of task that it serves. */
export interface Rubric {
  kinds: readonly TaskKindId[];
  criteria: readonly Criterion[];
  supports: readonly string[];
}
