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
 * Something that schools teach, with a lesson on it. Its texts need only a board, paper and the topic's usual
 * equipment. `{topic}` is the teacher's own wording.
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
  /** Words for what its lesson teaches, beyond those in its own texts. Left out where it is only a way of working. */
  covers?: string;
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

/** How a lesson is taught. */
export type Design = Omit<Topic, 'subjects' | 'reach' | 'name' | 'cue' | 'unless' | 'covers'>;

/** A kind of learning. It has no content of its own, so it holds whatever `{topic}` is. */
export interface Kind extends Omit<Design, 'express'>, Pick<Topic, 'cue' | 'unless'> {
  suits: readonly (Subject | 'unknown')[];
  express?: string;
}

/** Periods or faiths, whose names show the subject. */
export interface Backdrop {
  subject: Subject;
  /** Must not be made into a game or a joke. */
  grave?: boolean;
  cue: RegExp;
}
