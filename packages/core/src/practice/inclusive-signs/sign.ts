import type { Trigger } from '../triggers/trigger';
import type { UdlNumber } from '../udl';

/** Something a lesson already does that lets more pupils in. */
export interface Sign extends Trigger {
  id: string;
  udl: UdlNumber;
  text: string;
}
