import type { UdlOption } from '../udl-options/option';

export type Subject =
  | 'maths'
  | 'science'
  | 'writing'
  | 'reading'
  | 'languages'
  | 'history'
  | 'geography'
  | 'society'
  | 'belief'
  | 'wellbeing'
  | 'art'
  | 'making'
  | 'music'
  | 'drama'
  | 'sport'
  | 'computing';

/**
 * Something that schools teach, with a lesson on it. Every text must hold for any lesson that the cue matches, and
 * needs only a board, paper and the topic's usual equipment. `{topic}` is the teacher's own wording.
 */
export interface Topic {
  id: string;
  /** Its main subject first. */
  subjects: readonly Subject[];
  /** Left out for a narrow topic. A `broad` one gives way to those, and a `general` one stands for its whole subject. */
  reach?: 'broad' | 'general';
  /** Fits after "about". */
  name: string;
  cue: RegExp;
  unless?: RegExp;
  /** Follows "everyone can". */
  goal: string;
  /** What this learning itself puts in the way. */
  snag: string;
  words?: readonly string[];
  choice: string;
  show: string;
  express: string;
  /** For a topic that its subject's own scaffold does not suit. */
  scaffold?: UdlOption;
  opener: string;
  model: string;
  practice: string;
  /** Asks pupils to analyse, judge or create. */
  stretch: string;
  check: string;
  /** A useful part to play in a group. Follows "the student". */
  job: string;
  /** How any interest can carry it, with the slots of an interest's world. The first needs no preparation. */
  ways: readonly string[];
}

/** What helps in any lesson of a subject. `{name}` is the topic's. */
export interface SubjectPractice {
  cue: RegExp;
  engage: UdlOption;
  scaffold: UdlOption;
  /** A third way in, for topics that have two of their own. */
  way?: string;
}

/** A period or a faith. It supplies the particulars, whatever kind of thinking the lesson asks for. */
export interface Backdrop {
  id: string;
  subject: Subject;
  /** Must not be made into a game or a joke. */
  grave?: boolean;
  cue: RegExp;
  /** Fills `{source}`. */
  source: string;
  words: readonly string[];
}
