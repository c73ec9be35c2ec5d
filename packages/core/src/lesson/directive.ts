/** Who the text speaks to. `notes` is a teacher's own short plan, where a bare order is usually for the class. */
export type Voice = 'teacher' | 'pupil' | 'notes';

/** One thing that a sentence asks pupils to do. */
export interface Directive {
  /** `order` starts with a verb. `unclear`: pupils act, but rules cannot say how. */
  form: 'order' | 'question' | 'unclear';
  words: string;
  /** How sure we are that every pupil does this, from 0 to 1. */
  certainty: number;
  /** "in pairs", "after 10 minutes": what opened the sentence and still matters. */
  setting?: string;
  /** The words were about pupils, so "their" means the reader and "you" means the teacher. */
  reported?: boolean;
  /** The one player it is for, such as "the scribe". */
  role?: string;
  /** From shorthand, so small words may be missing. */
  clipped?: boolean;
}

/** From here up, a sentence counts as something pupils do. */
export const LIKELY = 0.5;
/** A bare order that could as well be the teacher's. */
export const EITHER = 0.31;
