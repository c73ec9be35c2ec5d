import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { pupilActions } from '../../lesson/actions';
import type { Moment } from '../../lesson/lesson';
import { firstWord, isImperative } from '../../lesson/verbs';
import { fold } from '../../text/words';
import { HAND_VERBS } from '../moves/any-step';
import { QUOTE_LIMIT } from '../triggers/excerpt';
import { findHits, type Hit } from '../triggers/trigger';
import { SIGNS } from '.';
import type { Sign } from './sign';

const PLAIN_STEP = 'This names a definite thing to do, so pupils are not left to guess what is wanted.';
const NUMBERED_STEPS =
  'The work is set out as numbered steps like this one, so pupils can take one at a time and find their place again.';
const BY_HAND = 'Pupils learn this by doing it with their hands, so success does not rest on reading or writing.';
const LEAST_NUMBERED = 3;
const LEAST_BY_HAND = 2;
const NO_SIGN =
  'The wording shows no supports yet, though a plan seldom records all that you do. An easy one to add is a finished example that stays in view.';

/** A piece from the middle of a long sentence does not show what is being praised. */
const standsAlone = ({ quote, moment }: Hit<Sign>) => moment.quote.indexOf(quote) <= 1 || !/^\p{Ll}/u.test(quote);

/** Up to `count` inclusive things that these moments do, most telling first, each with its own quote. */
export async function signsIn(kit: Kit, moments: readonly Moment[], count: number, signs = SIGNS): Promise<Draft[]> {
  const found: Draft[] = [];
  for (const sign of signs) {
    if (found.length === count) break;
    if (found.some(({ text }) => text === sign.text)) continue;
    const hits = await findHits(kit, [sign], moments);
    const fresh = hits.find((hit) => standsAlone(hit) && !found.some(({ quote }) => quote === hit.quote));
    if (fresh) found.push({ text: sign.text, quote: fresh.quote });
  }
  return found;
}

const isWholeStep = ({ role, quote }: Moment) =>
  role === 'pupil' && /^\p{Lu}[^:?]{20,}$/u.test(quote) && quote.length <= QUOTE_LIMIT;

/** What the instructions offer between them, whatever they are about. */
export function signInTheSteps(moments: readonly Moment[]): Draft | undefined {
  const steps = moments.filter(isWholeStep);
  const numbered = steps.filter(({ listed, voice }) => listed === 'number' && voice === 'pupil');
  if (numbered.length >= LEAST_NUMBERED) return { text: NUMBERED_STEPS, quote: numbered[0]!.quote };
  const byHand = steps.filter((step) => pupilActions(step).some((action) => HAND_VERBS.has(fold(firstWord(action)))));
  return byHand.length >= LEAST_BY_HAND ? { text: BY_HAND, quote: byHand[0]!.quote } : undefined;
}

/** The least that can truly be said for a lesson that shows no sign. */
export function plainestSign(moments: readonly Moment[]): Draft {
  const steps = moments.filter(isWholeStep);
  const plain = steps.find(({ text }) => isImperative(text)) ?? steps[0];
  return signInTheSteps(steps) ?? (plain ? { text: PLAIN_STEP, quote: plain.quote } : { text: NO_SIGN });
}
