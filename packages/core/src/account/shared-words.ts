// An embedder blurs the one rare word that tells two entries apart, so shared words are counted as well.
import { contentStems } from '../text/words';

/** A long account is measured against this many rare words, or its length alone would count against it. */
const MOST_WORDS = 10;

/** For any text, how much of its wording each entry shares, from 0 to 1. Words that few entries have count most. */
export function wordsSharedWith<T>(entries: readonly T[], wording: (entry: T) => readonly string[]) {
  const known = new Map(entries.map((entry) => [entry, new Set(contentStems(wording(entry).join(' ')))]));
  const uses = new Map<string, number>();
  for (const words of known.values()) for (const word of words) uses.set(word, (uses.get(word) ?? 0) + 1);
  const rarity = (count = 0) => Math.log(entries.length / (1 + count)) ** 2;
  const weight = (words: string[]) => words.reduce((sum, word) => sum + rarity(uses.get(word)), 0);

  return (text: string) => {
    const words = [...new Set(contentStems(text))];
    const total = Math.min(weight(words), MOST_WORDS * rarity()) || 1;
    return (entry: T): number => Math.min(1, weight(words.filter((word) => known.get(entry)?.has(word))) / total);
  };
}
