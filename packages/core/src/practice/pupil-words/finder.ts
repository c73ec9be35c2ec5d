import type { Findable, Kit, Match } from '../../compose/kit';
import { createSpeller, plainWords, usualSpelling } from './spelling';

export const cueWords = (cue?: RegExp): string[] => cue?.source.replace(/\\\w/g, ' ').match(/[a-z]{4,}/g) ?? [];

/** A guess at a very short word or a name would turn "Leo" into "loo". */
const isLeftAlone = (word: string, place: number) => word.length <= 3 || (place > 0 && /^\p{Lu}\p{Ll}/u.test(word));

/** Ranks a collection against a pupil's own spelling. Cues see plain lower-case words with no apostrophes. */
export function createFinder<T extends Findable>(entries: readonly T[]) {
  const mend = createSpeller(entries.flatMap((entry) => [...entry.phrases, ...cueWords(entry.cue)]));
  const asTyped = (word: string) =>
    plainWords(word)
      .map((each) => usualSpelling(each) ?? each)
      .join(' ');
  const respell = (text: string) =>
    text
      .split(/\s+/)
      .map((word, place) => (isLeftAlone(word, place) ? asTyped(word) : mend(word)))
      .filter(Boolean)
      .join(' ');
  return { respell, rank: (kit: Kit, text: string): Promise<Match<T>[]> => kit.rank(entries, respell(text)) };
}
