import { LIKELY } from '../../lesson/directive';
import type { Moment } from '../../lesson/lesson';
import { baseVerb, firstWord, isImperative } from '../../lesson/verbs';
import { actorIn, MOST_MOMENTS_IN_NOTES } from './actor';
import { PUPILS } from './cues';
import { excerpt } from './excerpt';

export interface Instruction {
  /** What pupils are told to do, verb first. */
  words: string;
  moment: Moment;
  index: number;
  quote: string;
  /** False when the order could be the adult's. */
  isSure: boolean;
}

const MOST_IN_A_SENTENCE = 8;
const BETWEEN_CLAUSES = /[,;:] (?:and |then )*| (?:and|then|>|→) /i;
const DOERS = new RegExp(
  `^(?:then |now )?(?:(?:the |each )?(?:${PUPILS}|listeners|readers)|each \\w+) (?:will |then |should |must )*`,
  'i',
);
const NOT_THEIRS = /\b(?:I|me|my|teacher|visuali[sz]er|on the \w*board|flipchart|not|never|no|was|were)\b/i;
const HAS_AN_OBJECT = / (?:\p{L}{3}|\d)/u;

/** The reader is wary, since a card must be the pupil's own. In a short plan, nearly every order is. */
function likelyOrders({ text }: Moment): string[] {
  if (NOT_THEIRS.test(text) || text.endsWith('?')) return [];
  return text
    .split(BETWEEN_CLAUSES)
    .map((clause) =>
      DOERS.test(clause)
        ? clause.replace(DOERS, '').replace(/^\w+s\b/, (verb) => baseVerb(verb) ?? verb)
        : clause.replace(/^(?:then|now|next) /i, ''),
    )
    .filter(isImperative);
}

/** What pupils are told to do, where the verb is the lesson's own and not one that the reader supplied. */
export const instructionsIn = (moments: readonly Moment[]): Instruction[] =>
  moments.flatMap((moment, index) => {
    const read = moment.directives.filter(({ form }) => form === 'order');
    const sure = read.filter(({ certainty }) => certainty >= LIKELY || moment.voice !== 'teacher');
    const isSure = sure.length > 0 && actorIn(moment, moments.length) !== undefined;
    if (!isSure && moments.length > MOST_MOMENTS_IN_NOTES) return [];
    const orders = isSure ? sure.map(({ words }) => words) : likelyOrders(moment);
    return orders.slice(0, MOST_IN_A_SENTENCE).flatMap((words) => {
      const from = moment.quote.toLowerCase().indexOf(firstWord(words).toLowerCase());
      const isOwn = from >= 0 && HAS_AN_OBJECT.test(words);
      return isOwn ? [{ words, moment, index, isSure, quote: excerpt(moment.quote, from) }] : [];
    });
  });
