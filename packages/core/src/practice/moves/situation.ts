import type { Lens } from '../tags';
import type { Trigger } from '../triggers/trigger';
import type { UdlNumber } from '../udl';

export const MOVE_LIMIT = 240;

/** The first sentence is the action and can stand alone. The text must hold for any moment its trigger matches. */
export type Move = readonly [lens: Lens, udl: UdlNumber, text: string];

/** What helps in one kind of moment. */
export interface Advice {
  id: string;
  /** 3: often shuts a pupil out. 2: a common snag. 1: a mild one. 0: an everyday verb, used when nothing closer fits. */
  weight: 0 | 1 | 2 | 3;
  /** Best first. One with `{thing}` or `{words}`, the lesson's listed key words, is skipped when that is not known. */
  moves: readonly Move[];
}

/** A narrow kind of moment in a lesson, and how it is recognised. */
export type Situation = Trigger & Advice;
