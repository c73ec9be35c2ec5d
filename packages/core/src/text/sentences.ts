import { withoutFullStop } from './words';

const ABBREVIATION =
  /(?:^|[\s(])(?:e\.g|i\.e|vs|approx|Mr|Mrs|Ms|Dr|Sra?|Mme|St|Fig|No|incl?|pp?|pg|ex|(?<!(?:ample|ource|agram|igure|[Pp]art|roup|able|ube|ask|[Bb]ox) )[A-Z])\.$/;
const SHORT_MONTH = /\b(?:Jan|Feb|Mar|Apr|Aug|Sept?|Oct|Nov|Dec)\.$/;
// Matching only from the first mark of a run keeps a line of dots linear.
const SENTENCE_END = /(?<![.!?])[.!?]+["'”’)\]*]*(?=\s+[^\s\p{Ll}])|\.(?=\s)/gu;

/** Splits one line of prose. Each sentence is an exact piece of the line. */
export function splitSentences(line: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const match of line.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    const tail = line.slice(Math.max(start, end - 9), end);
    const isListNumber = end - start < 6 && /^\s*\d+\.$/.test(tail);
    const runsOn = /(?:\.\.|etc|mins?| no|\b[Cc]h)\.$/.test(tail) && /^\s\p{Ll}/u.test(line.slice(end, end + 2));
    const isDate = SHORT_MONTH.test(tail) && /^\s\d/.test(line.slice(end, end + 2));
    if (ABBREVIATION.test(tail) || isListNumber || runsOn || isDate) continue;
    sentences.push(line.slice(start, end).trim());
    start = end;
  }
  return [...sentences, line.slice(start).trim()].filter(Boolean);
}

export const sentencesOf = (text: string): string[] => text.split(/[\r\n]+/).flatMap(splitSentences);

/** Ends the text as a sentence, unless it already ends as one. */
export const withFullStop = (text: string): string =>
  /[.?!]["”'’)]?$/.test(text) ? text : `${withoutFullStop(text)}.`;
