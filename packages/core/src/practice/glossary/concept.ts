export type Subject = 'maths' | 'English' | 'science' | 'geography' | 'history' | 'society' | 'computing' | 'the arts';

/** Found by name and never by likeness, since a near miss would teach the wrong thing. */
export interface Concept {
  term: string;
  subject: Subject;
  /** Only names that the definition answers for. Regular plurals are worked out. */
  otherNames?: readonly string[];
  /** 20 words or fewer. */
  definition: string;
  example: string;
  /** A second example, where an interest can carry the idea. Its slots are `{likes}` and those of a `World`. */
  withInterest?: string;
  steps: readonly string[];
  /** The usual misconception, put right. */
  watchOut: string;
  question: string;
  answer: string;
  /** Terms of other concepts that help with this one. */
  seeAlso?: readonly string[];
  /** Helpful words that have no entry of their own. */
  words?: readonly { word: string; meaning: string }[];
}
