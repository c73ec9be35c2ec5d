import { LIKELY } from '../../lesson/directive';
import type { Moment } from '../../lesson/lesson';
import { firstWord, isImperative } from '../../lesson/verbs';
import { actorIn } from './actor';
import { PUPILS } from './cues';
import { excerpt } from './excerpt';

export interface Instruction {
  /** What pupils are told to do, verb first. */
  words: string;
  moment: Moment;
  index: number;
  quote: string;
}

const BETWEEN_JOTTINGS = new RegExp(`(?:^|[,;:] |\\bthen )(?:then )?(?:(?:${PUPILS}) )?`, 'i');
const BY_THE_ADULT = /\b(?:I|me|my|teacher|them|visuali[sz]er|board)\b/i;
const HAS_AN_OBJECT = / (?:\p{L}{3}|\d)/u;

/** The reader is wary of a bare order in notes, since a card must be the pupil's own. A move need not be. */
const jottedOrders = ({ voice, text }: Moment) =>
  voice === 'notes' && !BY_THE_ADULT.test(text) ? text.split(BETWEEN_JOTTINGS).filter(isImperative) : [];

/** What pupils are told to do, where the verb is the lesson's own and not one that the reader supplied. */
export const instructionsIn = (moments: readonly Moment[]): Instruction[] =>
  moments.flatMap((moment, index) => {
    const read = moment.directives.flatMap(({ form, words, certainty }) =>
      form === 'order' && (certainty >= LIKELY || moment.voice !== 'teacher') ? words : [],
    );
    const orders = read.length > 0 ? read : jottedOrders(moment);
    if (orders.length === 0 || !actorIn(moment, moments.length)) return [];
    return orders.flatMap((words) => {
      const from = moment.quote.toLowerCase().indexOf(firstWord(words).toLowerCase());
      return from >= 0 && HAS_AN_OBJECT.test(words)
        ? [{ words, moment, index, quote: excerpt(moment.quote, from) }]
        : [];
    });
  });
