import type { UdlNumber } from '../udl';

/** A way in that is open to the whole class. Its number says which principle it belongs to. */
export interface UdlOption {
  udl: UdlNumber;
  text: string;
}

/** Its texts must hold in any lesson, from algebra to swimming. */
export interface Barrier {
  /** Its label in the sorter. */
  id: string;
  label: string;
  /** `{mention}` is the teacher's own words for it. */
  text: string;
  option: UdlOption;
}

export interface ResourceUse {
  cue: RegExp;
  option: UdlOption;
}
