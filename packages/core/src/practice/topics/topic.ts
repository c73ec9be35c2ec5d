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
 * How a lesson is taught. Its texts need only a board, paper and the subject's usual equipment. Words in square
 * brackets are left out when their slot has no value.
 */
export interface Design {
  id: string;
  /** Its main subject first. */
  subjects: readonly Subject[];
  /** Follows "everyone can". */
  goal: string;
  /** What this learning itself puts in the way. */
  snag: string;
  words?: readonly string[];
  choice: string;
  show: string;
  express: string;
  /** For learning that its subject's own scaffold does not suit. */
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

/** What pupils do, such as weighing sources. It has no content, so it holds whatever the teacher's `{topic}` is. */
export type Kind = Design;

/** One objective that schools teach, with its own facts and examples. */
export interface Topic extends Design {
  /** Fits after "about". */
  name: string;
  cue: RegExp;
  unless?: RegExp;
  /** Words for what its lesson teaches, beyond those in its own texts. */
  covers: string;
}

/** What helps in any lesson of a subject. */
export interface SubjectPractice {
  /** The subject's names on a timetable. */
  cue: RegExp;
  engage: UdlOption;
  scaffold: UdlOption;
}
