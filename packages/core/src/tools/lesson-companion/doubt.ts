import { QUOTE_LIMIT } from '../../practice/triggers/excerpt';
import { wordCount } from '../../text/words';
import type { Sentence } from './sentences';

const OPTIONAL =
  /^\W?(?:if|or|else|for (?:more|students|pupils|older|younger|the \w+ pupils|example)|optional\w*|bonus|alternatively|those who|depending|usually|sometimes|you (?:may|might|could|can))\b|\b(?:can|may|could) also\b/i;
const NAMES_THE_CLASS = /\b(?:y(?:ea)?r? ?\d+|gr(?:ade)? ?\d+|\d+(?:st|nd|rd|th)|KS\d|P\d|syndicate)\b/i;
const ANNOUNCES =
  /^(?:learners|students|pupils) will\b.*, (?:learning|becoming|understanding)\b|^(?:today|in this|the (?:objective|aim|goal))\b|\b(?:we|I)\b/i;
const POINTS_BACK = /^(?:\w+ ){1,3}(?:this|that|it|these|those|them)(?: \w+)?[.?]?$/i;

/** How much less a move is worth here, because the words do not plainly show an activity. Zero at best. */
export function doubtAbout({ quote, text, isJotted, role, index }: Sentence, byAdult = false): number {
  const doubts: [boolean, number][] = [
    [POINTS_BACK.test(quote), 0.5],
    [wordCount(quote) === 1, 0.8],
    [index === 0 && quote.length < QUOTE_LIMIT && NAMES_THE_CLASS.test(quote), 0.5],
    [quote.endsWith('?') && wordCount(quote) < 6, 0.5],
  ];
  if (!isJotted)
    doubts.push(
      [OPTIONAL.test(text), 0.8],
      [/^(?:remember|don['’]t forget|try to|make sure|also)\b/i.test(quote), 0.4],
      [ANNOUNCES.test(quote), 0.5],
      [quote.length > QUOTE_LIMIT, 0.3],
      // Markup has cut the quote short.
      [text.length - quote.length > 10 && !/[.?!:]$/.test(quote), 0.4],
      [quote.endsWith(':') && wordCount(quote) < 5, 0.6],
      [/^[\p{Ll}(]|^To \w+|^\P{Ll}+$/u.test(quote), 0.8],
      [wordCount(quote) < 4, 0.6],
      [!/[.?!:"”)]$/.test(quote), 0.3],
      [role === 'teacher' && !byAdult, 0.4],
      [role === 'content', /\b(?:pupils|students|learners)\b/i.test(quote) ? 0.4 : 1],
    );
  return doubts.reduce((total, [holds, cost]) => total + (holds ? cost : 0), 0);
}
