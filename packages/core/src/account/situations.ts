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
  const matches = await fitting<Situation>(kit, [...SAFETY_SITUATIONS, ...SITUATIONS], text, BAR);
  return (matches.find(({ entry, cued }) => cued && !entry.broad) ?? matches[0])?.entry;
}
