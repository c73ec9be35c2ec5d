import type { Entry } from '../entry';

/** Something an adult did in a hard moment. */
export interface Response extends Entry {
  cue: RegExp;
  /** A belief that the response may have rested on. Follows "the idea". */
  assumes: string;
  question: string;
  /** How to put it right, with words to say. */
  repair: string;
  next: string;
}

export const REPAIR = { udl: '9.4', lenses: ['social', 'anxiety'] } as const;
