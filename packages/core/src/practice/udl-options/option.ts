import type { Findable } from '../../compose/kit';
import type { UdlNumber } from '../udl';

/** A way in that is open to the whole class. Its number says which principle it belongs to. */
export interface UdlOption {
  udl: UdlNumber;
  text: string;
}

/** Its texts must hold in any lesson, from algebra to swimming. */
export interface Barrier extends Findable {
  id: string;
  cue: RegExp;
  label: string;
  text: string;
  option: UdlOption;
}

export interface ResourceUse {
  cue: RegExp;
  option: UdlOption;
}
