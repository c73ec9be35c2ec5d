import type { Kit } from '../compose/kit';
import { SITUATIONS } from '../practice/situations';
import { SAFETY_SITUATIONS } from '../practice/situations/safety';
import type { SafetySituation, Situation } from '../practice/situations/situation';
import { fitting } from './match';

const BAR = { cued: 0.5, uncued: 0.66 };

/** Found by its words alone, so that no score can put an everyday script in its place. */
export const findSafetySituation = (text: string): SafetySituation | undefined =>
  SAFETY_SITUATIONS.find(({ cue }) => cue.test(text));

export async function findSituation(kit: Kit, text: string): Promise<Situation | undefined> {
  const all = [...SAFETY_SITUATIONS, ...SITUATIONS];
  const [nearest] = (await kit.rank<Situation>(all, text)).filter(({ cued }) => !cued);
  // One word is not enough when the text as a whole is much more like another situation.
  const matches = await fitting<Situation>(kit, all, text, { ...BAR, cued: Math.max(BAR.cued, nearest?.score ?? 0) });
  return (matches.find(({ entry, cued }) => cued && !entry.broad) ?? matches[0])?.entry;
}
