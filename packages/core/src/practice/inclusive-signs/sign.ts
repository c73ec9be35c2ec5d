import type { Trigger } from '../triggers/trigger';
import type { UdlNumber } from '../udl';

/** Something a lesson already does that lets more pupils in. */
export interface Sign extends Trigger {
  id: string;
  udl: UdlNumber;
  /** It lies in the activity itself, so it holds even where the wording has to change. */
  outlastsChange?: boolean;
  text: string;
}
