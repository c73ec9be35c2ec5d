import type { Entry } from '../entry';

export type HelpTopic =
  'instructions' | 'asking a teacher' | 'joining in' | 'a falling-out' | 'what did they mean' | 'checking my work';

/** Its wording may use the slots that `withParticulars` fills. */
export interface Situation extends Entry {
  topic: HelpTopic;
  /** Stands for its whole topic, and is used only when no narrower situation fits. */
  general?: boolean;
  /** Its cue also comes up in narrower situations, often as their result, so it gives way to them. */
  broad?: boolean;
  /** Its cue is strong evidence, and counts above any saying or steps in the words. */
  decisive?: boolean;
  /** It is for a pupil who has not tried yet, so an answer of their own rules it out. */
  beforeAnyAttempt?: boolean;
  /** Possibilities, never a verdict on anyone. */
  why: string;
  options: readonly [string, string];
  /** An option that needs no speech. */
  silent: string;
  words: string;
  who: string;
}

export interface Advice extends Pick<Situation, 'cue' | 'why' | 'options' | 'silent' | 'words' | 'who'> {
  /** Lines that follow `why`, such as the parts of a task. */
  details?: readonly string[];
}
