/** One of the form's focuses, or `wording` for labels and penalties. */
export type Focus = 'sensory' | 'communication' | 'culture' | 'money' | 'family' | 'body' | 'wording';

export type Risk = 'exposes' | 'excludes' | 'hurts' | 'labels' | 'hides';

/** Something a lesson's wording takes for granted. Its texts must hold for every example with its label in the sorter `lesson-assumptions`. */
export interface Assumption {
  id: string;
  /** Its main focus first. */
  focus: readonly Focus[];
  /** 3: can shame or shut out a pupil. 2: makes taking part harder. 1: an everyday barrier, shown if there is room. */
  weight: 1 | 2 | 3;
  risk: Risk;
  /** It lies in what is taught, so it counts in a fact, story or word problem as well as in an instruction. */
  inContent?: boolean;
  /** It is a particular case of a like assumption, and takes its place when both are found. */
  isNarrow?: boolean;
  /** Wording that backs up the sorter when it is unsure. */
  cue?: RegExp;
  /** Rules the sentence out. */
  unless?: RegExp;
  /** Words anywhere in the lesson which show that the teacher has seen to it. */
  metBy?: RegExp;
  /** Completes "This assumes that …". */
  assumes: string;
  /** Completes "It may leave out …". */
  leavesOut: string;
  rewrite: string;
  /** Changes that are safe to make in the teacher's own sentence. `{them}` becomes "you" or "them". */
  swaps?: readonly (readonly [words: RegExp, replacement: string])[];
}

export interface Hint extends Pick<Assumption, 'id' | 'unless'> {
  cue: RegExp;
}
