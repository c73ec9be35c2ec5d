import type { Draft } from '../../compose/plan';
import type { Moment } from '../../lesson/lesson';
import { findHits } from '../triggers/trigger';
import { SUPPORTS } from './supports';

export const NO_SIGN: Draft = {
  text: 'The wording shows no supports yet, though a plan seldom records all that you do. An easy one to add is to show the order of the lesson at the start, with a choice of ways to take part.',
};

/** A piece from the middle of a long sentence does not show what is being praised. */
const standsAlone = ({ quote, moment }: { quote: string; moment: Moment }) =>
  moment.quote.indexOf(quote) <= 1 || !/^\p{Ll}/u.test(quote);

/** The help that the teacher has planned, most telling first, each with its own quote. */
export function supportsIn(moments: readonly Moment[]): Draft[] {
  const found: Draft[] = [];
  for (const { trigger, quote } of findHits(SUPPORTS, moments).filter(standsAlone)) {
    if (!found.some((other) => other.text === trigger.text || other.quote === quote))
      found.push({ text: trigger.text, quote });
  }
  return found;
}
