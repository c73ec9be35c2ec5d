import type { Entry } from '../entry';

/** Something an adult did in a hard moment. */
export interface Response extends Entry {
  cue: RegExp;
  /** A belief that the response may have rested on. Follows "taking it for granted". */
  assumes: string;
  question: string;
  /** Words that own it. `{did}` is the teacher's own account of it, or else `did`. */
  say: string;
  did?: string;
  /** What to put right besides. */
  undo?: string;
  next: string;
  /** The pattern that it suggests, when what the pupil did suggests none. */
  implies?: string;
  /** Changing this matters more than anything that the pupil did. */
  decisive?: boolean;
}

export const REPAIR = { udl: '9.4', lenses: ['social', 'anxiety'] } as const;
