import type { Kit } from '../../compose/kit';
import { createFinder } from '../pupil-words/finder';
import { DAY_ACTIVITIES } from './activities';
import type { DayActivity, Give } from './activity';

export type ActivityAdvice = Pick<DayActivity, 'give' | 'lighter' | 'recharge' | 'isTimetabled'> & {
  isGeneral?: boolean;
};

const finder = createFinder(DAY_ACTIVITIES);
const SURE_WITHOUT_CUE = 0.5;

// Something unrecognised may be a need, so it is never put off.
const ANY_ACTIVITY: ActivityAdvice = {
  give: 'shrink',
  lighter: 'Ask to do it for a shorter time, or with a break in the middle.',
  isGeneral: true,
  recharge: 'Take ten quiet minutes, or move in a way you like.',
};

/** Any word for a basic need wins, since wrongly keeping something is safer than wrongly cutting it. */
export async function adviceFor(kit: Kit, name: string): Promise<ActivityAdvice> {
  const matches = await finder.rank(kit, name);
  const cued = matches.filter((match) => match.cued);
  const giving = (give: Give) => cued.find(({ entry }) => entry.give === give);
  const alike = matches.find(({ entry, score }) => score >= SURE_WITHOUT_CUE && entry.give !== 'stop');
  // "Not stimming" names a need, but is the opposite of meeting it. A meal that comes with masking still stays.
  const masking = /\b(?:at|in|during|through)\b/i.test(name) ? undefined : giving('stop');
  const named = masking ?? giving('never') ?? giving('stop') ?? cued[0];
  if (named || !alike) return named?.entry ?? ANY_ACTIVITY;
  // Likeness alone does not show that something can be put off.
  return alike.entry.give === 'move' ? { ...alike.entry, give: 'shrink', isGeneral: true } : alike.entry;
}
