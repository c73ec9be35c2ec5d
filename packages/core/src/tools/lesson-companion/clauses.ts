import { firstWord, isVerb } from '../../lesson/verbs';
import { wordCount } from '../../text/words';
import type { Sentence } from './sentences';

/** A stretch of a sentence's quote. */
export interface Clause {
  words: string;
  from: number;
  /** It opens as a sentence would, and is not just the tail of a list. */
  standsAlone: boolean;
}

const JOINS = /\([^()]{0,120}\)|(,? (?:and )?then |[;:.] | ?(?:→|-?> ) ?| [-–+/] | \d\) )|(,? (?:and|while) |, )/g;
const NEW_SUBJECT = /^(?:I|we|they|students|pupils|children|chn|teacher|each|everyone)\b/i;
const MOST = 12;

/** The separate things that a sentence says happen. A list of objects stays with its verb, except in jottings. */
export function clausesOf({ quote, isJotted }: Sentence): Clause[] {
  const clauses: Clause[] = [];
  let [from, standsAlone] = [0, true];
  for (const { 0: join, 1: firm, 2: loose, index } of quote.matchAll(JOINS)) {
    const next = quote.slice(index + join.length, index + join.length + 40);
    const opensAnother = () =>
      NEW_SUBJECT.test(next) || (isVerb(firstWord(next).toLowerCase()) && /^\w+ \w/.test(next));
    if (!firm && !(loose && ((isJotted && loose === ', ') || opensAnother()))) continue;
    clauses.push({ words: quote.slice(from, index), from, standsAlone });
    [from, standsAlone] = [index + join.length, opensAnother() || (!!firm && !firm.includes('/'))];
  }
  if (from === 0) return [];
  return [...clauses, { words: quote.slice(from), from, standsAlone }]
    .filter(({ words }) => /\p{L}{4}/u.test(words) && (isJotted || wordCount(words) >= 3))
    .slice(0, MOST);
}
