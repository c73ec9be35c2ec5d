import type { Findable, Kit, Match } from '../../compose/kit';
import { createSpeller } from './spelling';

export const cueWords = (cue?: RegExp): string[] => cue?.source.replace(/\\\w/g, ' ').match(/[a-z]{4,}/g) ?? [];

/** Ranks a collection against a pupil's own spelling. Cues see plain lower-case words with no apostrophes. */
export function createFinder<T extends Findable>(entries: readonly T[]) {
  const respell = createSpeller(entries.flatMap((entry) => [...entry.phrases, ...cueWords(entry.cue)]));
  return { respell, rank: (kit: Kit, text: string): Promise<Match<T>[]> => kit.rank(entries, respell(text)) };
}
