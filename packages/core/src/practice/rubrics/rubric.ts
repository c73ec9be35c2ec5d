import type { TaskKindId } from '../task-kinds/kinds';

export interface Criterion {
  name: string;
  /** What can be seen in the work, from a first foothold to beyond the goal. Each says what is there, never what is missing.
   * Words in square brackets are shown only when the task fills their slot. */
  levels: readonly [string, string, string, string];
}

/** The field of work, which settles what a teacher's criterion means. */
export type Field =
  | 'writing'
  | 'reading'
  | 'speaking'
  | 'maths'
  | 'science'
  | 'humanities'
  | 'language'
  | 'art'
  | 'music'
  | 'drama'
  | 'pe'
  | 'making'
  | 'cooking'
  | 'computing'
  | 'personal';

/** A criterion under the names that teachers give it. Its levels hold for any task in its fields. */
export interface NamedCriterion extends Criterion {
  /** Matches a whole name, so that one shared word never picks it. */
  called: RegExp;
  /** Left out when the name means the same in every field. */
  fields?: readonly Field[];
  /** Words in a task that surely ask for it. */
  inTask?: RegExp;
}

export interface Rubric {
  field?: Field;
  /** It judges a way of thinking or working, so it suits goals outside its own field. */
  isForAnySubject?: boolean;
  criteria: readonly Criterion[];
  supports: readonly string[];
}

/** For one family of task. It is found through the kinds of task that it serves. */
export interface TaskRubric extends Rubric {
  kinds: readonly TaskKindId[];
  /** Words that show the family where no one kind is named. */
  cue?: RegExp;
}

/** For a goal that is narrower than any kind of task. It is found by its own words. */
export interface SkillRubric extends Rubric {
  /** It is for a thing made, so it stands in for that kind's rubric. */
  isProduct?: boolean;
  cue: RegExp;
}
