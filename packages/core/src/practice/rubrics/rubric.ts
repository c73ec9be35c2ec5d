/** What can be seen in the work, from a first foothold to beyond the goal. Each says what is there, never what is missing. */
export type Levels = readonly [string, string, string, string];

export interface Criterion {
  name: string;
  /** Other names that teachers give it in this kind of work, separated by commas. */
  called?: string;
  /** Names that also ask for it when they appear in a task. */
  askedBy?: string;
  /** It is true of only some tasks of its kind, so it is shown only when it is named. */
  isExtra?: boolean;
  /** Words in square brackets are shown only when the task fills their slot. */
  levels: Levels;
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
  | 'dance'
  | 'pe'
  | 'making'
  | 'cooking'
  | 'computing'
  | 'personal'
  | 'any';

/** For one kind of work. The rubric whose id is its field serves any work in that field. */
export interface Rubric {
  /** Its label in the sorter `kinds-of-work`. */
  id: string;
  field: Field;
  /** The one that matters most comes first, extras aside. */
  criteria: readonly Criterion[];
  supports: readonly string[];
}

/** Criteria whose levels hold for any work in these fields, or in every field. */
export interface SharedCriteria {
  fields?: readonly Field[];
  criteria: readonly Criterion[];
}
