import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Moment } from '../../lesson/lesson';
import { findHits, type Hit } from '../triggers/trigger';
import type { Sign } from './sign';
import { SIGNS } from './signs';

const NOTHING_FOUND =
  'Nothing stood out in the wording. A plan seldom records all that you do to include pupils, so this says little about the lesson itself.';

/** A piece from the middle of a long sentence does not show what is being praised. */
const standsAlone = ({ quote, moment }: Hit<Sign>) => moment.quote.indexOf(quote) <= 1 || !/^\p{Ll}/u.test(quote);

/** Up to `count` inclusive things the lesson already does, most telling first, each with its own quote. */
export async function alreadyIncluding(kit: Kit, moments: readonly Moment[], count: number): Promise<Draft[]> {
  const found: Draft[] = [];
  for (const sign of SIGNS) {
    if (found.length === count) break;
    const hits = await findHits(kit, [sign], moments);
    const fresh = hits.find((hit) => standsAlone(hit) && !found.some(({ quote }) => quote === hit.quote));
    if (fresh) found.push({ text: sign.text, quote: fresh.quote });
  }
  return found.length > 0 ? found : [{ text: NOTHING_FOUND }];
}
