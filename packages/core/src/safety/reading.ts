import { syllable } from 'syllable';
import { sentencesOf } from '../text/sentences';
import { wordsOf } from '../text/words';

const LONGEST_SENTENCE = 20;

/** One item is too short for a grade to mean much, so it is judged on sentence length alone. */
export const isEasyToRead = (text: string): boolean =>
  sentencesOf(text).every((sentence) => wordsOf(sentence).length <= LONGEST_SENTENCE);

/** Flesch-Kincaid grade, with each line counted as at least one sentence. A reading age of 10 is about 5. */
export function readingGrade(text: string): number {
  const words = wordsOf(text);
  if (words.length === 0) return 0;
  const syllables = words.reduce((sum, word) => sum + Math.max(1, syllable(word)), 0);
  return (0.39 * words.length) / sentencesOf(text).length + (11.8 * syllables) / words.length - 15.59;
}
