// A teacher in a hurry runs several orders together, in brackets or with no commas.
import { firstWord, isDoingVerb } from './verbs';

const FEWEST_ORDERS = 3;
const LONGEST_NOTE = 400;
const BRACKETED = /^(.{10,300}) \(([^()]{20,300})\)\.?$/;
const BEFORE_A_VERB =
  /^(?:to|and|or|then|they|you|we|i|will|must|should|can|the|an?|their|your|of|on|with|for|each|first|now|pupils|students|children|kids|teacher|partner|them|not|let|have|who|that|which|why|how|what)$/i;
const NEXT_ORDER =
  /(?<![\w'’-])(\p{L}+) (?=(?:make|put|write|add|read|draw|cut|pour|measure) \w|(\p{Ll}+) (?:it|them|an?|the|their) \w)/gu;

/** "Use our method (read it, circle the verb, check the tense)" is a remark and then a sentence of orders. */
export function splitBracketedOrders(sentence: string): string[] {
  const [, remark, inside = ''] = BRACKETED.exec(sentence) ?? [];
  const orders = inside.split(', ').filter((item) => item.includes(' ') && isDoingVerb(firstWord(item)));
  return remark && orders.length >= FEWEST_ORDERS ? [remark, inside] : [sentence];
}

/** Only a note typed with no capital and no punctuation is divided. */
export function withCommas(text: string): string {
  if (text.length > LONGEST_NOTE || /[,;:>?]|^\P{Ll}/u.test(text)) return text;
  const divided = text.replace(NEXT_ORDER, (whole, before: string, verb?: string) =>
    BEFORE_A_VERB.test(before) || (verb && !isDoingVerb(verb)) ? whole : `${before}, `,
  );
  return divided.split(/,| and /).length >= FEWEST_ORDERS ? divided : text;
}
