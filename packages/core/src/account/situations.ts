import type { Kit } from '../compose/kit';
import { SITUATIONS } from '../practice/situations';
import { SAFETY_SITUATIONS } from '../practice/situations/safety';
import type { SafetySituation, Situation } from '../practice/situations/situation';
import { wordsOf } from '../text/words';
import { fitting } from './match';

const BAR = { cued: 0.5, uncued: 0.66 };

/** In so few words, a cue is no accident. */
const A_TITLE = 7;
const LEEWAY = 0.08;
const CALLED_OFF = /\b(?:cancell?ed|postponed|called off)\b/i;

/** Found by its words alone, so that no score can put an everyday script in its place. */
export const findSafetySituation = (text: string): SafetySituation | undefined =>
  SAFETY_SITUATIONS.find(({ cue }) => cue.test(text));

export async function findSituation(kit: Kit, text: string): Promise<Situation | undefined> {
  // The usual run of something is the last thing to tell when it has been called off.
  if (CALLED_OFF.test(text)) return SITUATIONS.find(({ id }) => id === 'timetable-change');
  const all = [...SAFETY_SITUATIONS, ...SITUATIONS];
  const [nearest] = (await kit.rank<Situation>(all, text)).filter(({ cued }) => !cued);
  // One word is not enough when the text as a whole is much more like another situation.
  const matches = await fitting<Situation>(kit, all, text, {
    ...BAR,
    cued: wordsOf(text).length <= A_TITLE ? 0 : Math.max(BAR.cued, (nearest?.score ?? 0) - LEEWAY),
  });
  return (matches.find(({ entry, cued }) => cued && !entry.broad) ?? matches[0])?.entry;
}
