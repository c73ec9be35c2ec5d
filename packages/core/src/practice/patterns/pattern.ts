import type { Entry } from '../entry';

/** Something a pupil keeps doing, and what may lie behind it. Worded to hold wherever it happens. */
export interface Pattern extends Omit<Entry, 'phrases'> {
  /** Some word of this kind has to be there for the sorter to be believed. It proves nothing by itself. */
  needs?: RegExp;
  /** Only where safety is at stake: words that count whatever the sorter says. */
  cue?: RegExp;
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
  /** A reaction that needs its own part in the plan, beside any cause. */
  standsBeside?: boolean;
  /** Who else needs seeing to afterwards. */
  amends?: string;
  /** Needs no changing, so any prompt to stop it is a prompt to mask. */
  harmless?: boolean;
  /** Often part of a more exact pattern, which then comes first. */
  general?: boolean;
  /** Someone could be hurt, so this comes before any other pattern. */
  urgent?: boolean;
  /** A matter for the safeguarding lead, which no other advice may water down. */
  passOn?: boolean;
}

export const DISTRESS = { udl: '9.2', lenses: ['anxiety', 'sensory'] } as const;
export const LEARNING = { udl: '8.2', lenses: ['executive function', 'anxiety'] } as const;
export const BODY = { udl: '4.1', lenses: ['sensory', 'attention and movement'] } as const;
export const CONNECTION = { udl: '8.4', lenses: ['social', 'communication'] } as const;
export const CONTEXT = { udl: '7.4', lenses: ['anxiety', 'executive function'] } as const;
