import { listOf, wordCount } from '../../text/words';
import type { Part } from './part';
import { about, type Step } from './step';
import { quoted } from './wording';

const LONGEST_LIST = 15;

/** Steps that look for what the work must show, a short list at a time. */
export function checksFor(features: readonly Part[]): Step[] {
  const lists: string[][] = [];
  const wanted = features.map(({ words }) => words.replace(/^(?:try to )?use /i, ''));
  for (const words of wanted.filter((each) => wordCount(each) <= LONGEST_LIST)) {
    const last = lists.at(-1);
    if (last && wordCount([...last, words].join(' ')) <= LONGEST_LIST) last.push(words);
    else lists.push([words]);
  }
  return lists.map((list) =>
    about(
      `Check your work for ${list.length > 1 ? 'these' : 'this'}: ${listOf(list.map(quoted))}. Add anything that is missing.`,
      'other',
      3,
    ),
  );
}
