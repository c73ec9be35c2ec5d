import type { Moment } from '../../lesson/lesson';
import { QUOTE_LIMIT } from '../../practice/triggers/excerpt';

/** A quote this unclear is never the evidence for anything. */
export const UNCLEAR = -0.9;

const OPTIONAL =
  /^\W?(?:if|or|for (?:more|students|pupils|older|younger)|optional\w*|extension|alternatively|consider|those who|depending|usually|sometimes|you (?:may|might|could|can))\b|\b(?:can|may|could) also\b/i;
const ASIDE = /^(?:point out|emphasi[sz]e|stress|mention|remind|note that|make sure|be sure|we can)\b/i;
const SIDELINE = /extension|variation|adaptation|optional|differentiat|further|assess|tips?\b|notes?\b/i;
const LEADS_ON = /:$|\b(?:the following|as follows|that follows?|below)\b/i;
const MANY_CLAUSES = /^(?:[^,;>]*[,;>]){4}/;
const NEEDS_CONTEXT = /\b(?:it|this|that|so|he|she|his|her|these|those|them)\b/i;
const POINTS_BACK =
  /^(?:\w+ ){1,3}(?:this|that|it|these|those)(?: \w+)?[.?]?$|^(?:then |now )?\w+ (?:\w+ )?to \w+ (?:that|this|it)\b/i;

/** How plainly the quote shows the activity, to someone who reads only the quote. Zero at best. */
export function clarity(moment: Moment, quote: string): number {
  const isNote = moment.voice === 'notes';
  const doubts: [boolean, number][] = [
    [OPTIONAL.test(moment.text) || SIDELINE.test(moment.heading ?? ''), 1.1],
    [LEADS_ON.test(quote), 1],
    [ASIDE.test(moment.text), 1],
    // Two cells of a table, run together.
    [/" "|\|/.test(quote), 0.8],
    [!isNote && /^[\p{Ll}(]/u.test(quote), 1],
    [!isNote && quote.split(' ').length < 5, 0.8],
    [POINTS_BACK.test(quote), 0.6],
    [quote.endsWith('?') && (NEEDS_CONTEXT.test(quote) || quote.split(' ').length < 7), 0.7],
    [moment.quote.length > QUOTE_LIMIT, 0.5],
    [MANY_CLAUSES.test(quote), 0.3],
    [quote.length < 20, 0.4],
    [moment.quote.indexOf(quote) > 1, 0.4],
    [moment.role === 'teacher', 0.4],
    [moment.role === 'content', isNote ? 0.3 : 0.8],
  ];
  return -doubts.reduce((total, [holds, cost]) => total + (holds ? cost : 0), 0);
}
