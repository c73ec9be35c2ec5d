import type { Entry } from '../entry';

export type HelpTopic =
  'instructions' | 'asking a teacher' | 'joining in' | 'a falling-out' | 'what did they mean' | 'checking my work';

export interface Situation extends Entry {
  topic: HelpTopic;
  /** Stands for its whole topic, and is used only when no narrower situation fits. */
  general?: boolean;
  /** Possibilities, never a verdict on anyone. */
  why: string;
  options: readonly [string, string];
  /** An option that needs no speech. */
  silent: string;
  words: string;
  who: string;
}
