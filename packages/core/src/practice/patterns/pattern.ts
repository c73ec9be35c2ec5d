import type { Entry } from '../entry';

/** Something a pupil keeps doing, and what may lie behind it. Worded to hold wherever it happens. */
export interface Pattern extends Entry {
  title: string;
  framing: string;
  /** Things the pupil might say if they could, in the first person. */
  messages: readonly string[];
  /** A possible cause in the setting, then one in how the pupil's body or mind works. */
  causes: readonly string[];
  /** A way of meeting the same need. */
  teach: string;
  /** What to do, then the exact words. */
  act: string;
  say: string;
  /** The change that all staff make. */
  staff: string;
  /** For the pupil: how it can feel, what they can do and what an adult will do. Never the behaviour itself. */
  script: readonly string[];
  /** An open question for the adult to think over afterwards. */
  question: string;
  /** A question to put to the pupil, which tests the guesses. */
  ask: string;
  /** One thing for one teacher to try after a single hard moment. */
  next: string;
  /** Shows distress without saying what set it off, so a pattern that does say leads the plan. Such as "If they run". */
  reaction?: string;
  /** Patterns whose advice already covers this reaction. */
  within?: readonly string[];
  /** Who else needs seeing to afterwards. */
  amends?: string;
  /** Needs no changing, so any prompt to stop it is a prompt to mask. */
  harmless?: boolean;
  /** Often part of a more exact pattern, which then comes first. */
  general?: boolean;
  /** Its advice names the very thing, so likeness alone never picks it. */
  onlyIfNamed?: boolean;
  /** Someone could be hurt, so this comes before any other pattern. */
  urgent?: boolean;
  /** A matter for the safeguarding lead, which no other advice may water down. */
  passOn?: boolean;
  /** Whatever else the account describes is part of this one. */
  explainsAll?: boolean;
}

/** A time, place or demand that the account names. */
export interface Setting extends Entry {
  cue: RegExp;
  /** Such as "during writing". */
  when: string;
  /** Wears the pupil down for whatever comes next, so it matters whatever the pattern. */
  lingers?: boolean;
  /** Says less than the others, so it comes after them. */
  broad?: boolean;
  /** What the pupil might say about it, in the first person. */
  message: string;
  /** Patterns that already say all that this would. */
  within?: readonly string[];
  cause: string;
  change: string;
  question: string;
  script: string;
}

export const DISTRESS = { udl: '9.2', lenses: ['anxiety', 'sensory'] } as const;
export const LEARNING = { udl: '8.2', lenses: ['executive function', 'anxiety'] } as const;
export const BODY = { udl: '4.1', lenses: ['sensory', 'attention and movement'] } as const;
export const CONNECTION = { udl: '8.4', lenses: ['social', 'communication'] } as const;
export const CONTEXT = { udl: '7.4', lenses: ['anxiety', 'executive function'] } as const;
