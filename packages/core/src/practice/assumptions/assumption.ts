import type { UdlNumber } from '../udl';

/** One of the form's focuses, or `wording` for labels and penalties. */
export type Focus = 'sensory' | 'communication' | 'culture' | 'money' | 'family' | 'body' | 'wording';

export type Risk = 'exposes' | 'excludes' | 'hurts' | 'labels' | 'hides';

/** Something a lesson's wording takes for granted. Its texts must hold for any sentence that its cue matches, and `{words}` in them are the words matched. */
export interface Assumption {
  id: string;
  /** Its main focus first. */
  focus: readonly Focus[];
  /** 3: can shame or shut out a pupil. 2: makes taking part harder. 1: an everyday barrier, shown if there is room. */
  weight: 1 | 2 | 3;
  /** It can do lasting harm, so it is changed before the rest. */
  isGravest?: boolean;
  udl: UdlNumber;
  risk: Risk;
  /** It lies in what is taught, so it counts in a fact, story or word problem as well as in an instruction. */
  inContent?: boolean;
  cue: RegExp;
  /** Rules the sentence out. */
  unless?: RegExp;
  /** Words anywhere in the lesson which show that the teacher has seen to it. */
  metBy?: RegExp;
  /** Lines that the cue matches. */
  phrases: readonly string[];
  /** Completes "This assumes that …". */
  assumes: string;
  /** Completes "It may leave out …". */
  leavesOut: string;
  rewrite: string;
  /** Changes that are safe to make in the teacher's own sentence. `{them}` becomes "you" or "them". */
  swaps?: readonly (readonly [words: RegExp, replacement: string])[];
}
