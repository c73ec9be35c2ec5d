import type { Directive, Voice } from './directive';
import type { LabelKind } from './labels';

/** `pupil`: something pupils do. `teacher`: something only the adult does. `content`: facts, story, explanation. */
export type Role = 'pupil' | 'teacher' | 'content';

/** One sentence of the lesson proper. Standards, materials, preparation and assessment notes yield none. */
export interface Moment {
  /** Cleaned, with shorthand spelled out: for matching and rewording. */
  text: string;
  /** The input's exact words, unbroken, with white space folded. */
  quote: string;
  role: Role;
  /** The nearest heading or lead-in above it, such as "Plenary", as the input has it. */
  heading?: string;
  /** What it asks of pupils. Doubtful ones may be here even when the role is not `pupil`. */
  directives: Directive[];
  listed?: 'bullet' | 'number';
  /** How far its line is indented, and the line's number or letter in a list. */
  indent?: number;
  number?: string;
  isCell?: boolean;
  /** It is the first sentence of its line, cell or paragraph. */
  opensPassage?: boolean;
  opensNumberedItem?: boolean;
  /** Who the sentence speaks to. */
  voice: Voice;
  /** What its lead-in, column or heading says it is. */
  label?: LabelKind;
}

export interface Activity {
  title: string;
  moments: Moment[];
}

export interface Lesson {
  /** The title or topic, empty if there is none. */
  title: string;
  /** A heading for what is made from it, empty if there is none. */
  name: string;
  /** What pupils are to learn (LO, WALT, objective), without its label. */
  goal?: string;
  materials: string[];
  /** Every moment, in order. */
  moments: Moment[];
  /** The same moments, grouped. */
  activities: Activity[];
}
