import type { Trigger } from '../triggers/trigger';
import type { UdlNumber } from '../udl';

/** Something a lesson's wording takes for granted. */
export interface Assumption extends Trigger {
  id: string;
  /** One of the form's focuses, or `wording` for labels and deficit language. */
  focus: 'sensory' | 'communication' | 'culture' | 'money' | 'family' | 'body' | 'wording';
  /** 3: can shame or shut out a pupil. 2: makes taking part harder. 1: worth a second look. */
  weight: 1 | 2 | 3;
  udl: UdlNumber;
  /** Completes "This may leave out …". */
  leavesOut: string;
  rewrite: string;
  /** Takes the place of `thing` in the teacher's own sentence. `{them}` becomes "you" or "them". */
  swap?: string;
}
