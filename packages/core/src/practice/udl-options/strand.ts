import type { Findable } from '../../compose/kit';
import type { UdlNumber } from '../udl';

/** A way in that is open to the whole class. Its number says which principle it belongs to. */
export interface UdlOption {
  udl: UdlNumber;
  text: string;
}

/** A lesson design that holds for any topic in one strand of learning. `{topic}` is the teacher's own. */
export interface Design {
  id: string;
  /** Follows "everyone can", for a topic given with no goal. */
  goal: string;
  /** What this kind of learning puts in the way. */
  barrier: string;
  /** Two for each principle. */
  options: readonly UdlOption[];
  opener: string;
  model: string;
  practice: string;
  /** Asks pupils to analyse, judge or create. */
  stretch: string;
  check: string;
}

export type Strand = Design & Findable;

export interface Barrier extends Findable {
  id: string;
  label: string;
  text: string;
  option: UdlOption;
}

export interface ResourceUse {
  cue: RegExp;
  option: UdlOption;
}
