// The library is written in British English. This gives its words as a region writes them.
import { capitalise, stem, wordsOf } from '../../text/words';
import { SCHOOL_WORDS } from './school-words';
import { respelt, type Variety } from './spelling';

export type Wording = (text: string) => string;
export const unchanged: Wording = (text) => text;

/** Every other region keeps British spelling. */
const VARIETIES = new Map<string, Variety>([
  ...['US', 'PR', 'GU', 'AS', 'VI', 'MP', 'PH'].map((region) => [region, 'US'] as const),
  ['CA', 'CA'],
]);

const WORD = /\b[A-Za-z]{3,}\b/g;
const OPENS_A_SENTENCE = /(?:^|[.!?:]["”]? )["“(]?$/;

const stemsOf = (text: string) => wordsOf(text).map(stem).join(' ');

/** A word that the user typed stays as they wrote it wherever it appears, and so do names and placeholders. */
export function regionalWording(region: string | undefined, typed: string): Wording {
  const variety = VARIETIES.get(region?.toUpperCase() ?? '');
  if (!variety) return unchanged;
  const theirs = ` ${stemsOf(typed.replace(/\{\w+\}/g, ' '))} `;

  function swapped(text: string, pattern: RegExp, localFor: (found: string) => string | undefined): string {
    return text.replace(pattern, (found: string, at: number) => {
      const local = localFor(found.toLowerCase());
      if (!local || text[at - 1] === '{' || theirs.includes(` ${stemsOf(found)} `)) return found;
      if (!/^\p{Lu}\p{Ll}/u.test(found)) return local;
      return OPENS_A_SENTENCE.test(text.slice(Math.max(0, at - 4), at)) ? capitalise(local) : found;
    });
  }

  // A line that has both words is about the difference between them.
  const unlessIn = (text: string, local: string | undefined) =>
    local && !new RegExp(`\\b${local}\\b`, 'i').test(text) ? local : undefined;

  return (text) => {
    const worded = SCHOOL_WORDS[variety].reduce(
      (sofar, [british, local, unless]) => (unless?.test(text) ? sofar : swapped(sofar, british, () => local)),
      text,
    );
    const spelt = swapped(worded, WORD, (word) => unlessIn(text, respelt(word, variety)));
    return spelt.replace(/\b([Aa]) (?=eraser)/g, '$1n ').replace(/\b([Aa])n (?=notebook|counterclockwise)/g, '$1 ');
  };
}
