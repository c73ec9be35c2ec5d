// Signs read from the shape of the teacher's account, and answered in its own words.
import type { Load } from '../../practice/demands/demand';
import { TOLD_STALLS, type ToldStall } from '../../practice/demands/told-stalls';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { fill } from '../../text/template';

export interface Told extends Pick<ToldStall, 'isAnEvent' | 'isAtTheStart'> {
  /** The words that say what it is about. */
  words: string;
  load: Load;
}

/** In the order they were told. */
export function toldIn(account: string): Told[] {
  if (!isAffirming(account) || isLeftOut(account)) return [];
  return TOLD_STALLS.flatMap(({ cue, isAnEvent, isAtTheStart, ...load }) => {
    const it = cue.exec(account)?.[1];
    if (!it) return [];
    return [
      {
        words: it,
        isAnEvent,
        isAtTheStart,
        load: { ...load, hidden: fill(load.hidden, { it }), support: fill(load.support, { it }) },
      },
    ];
  }).sort((a, b) => account.indexOf(a.words) - account.indexOf(b.words));
}
