import { inASentence } from '../../task/named-work';
import { wordCount } from '../../text/words';
import { about, type Step } from './step';

const LONGEST_LIST = 14;

/** Steps that look for what the work must contain, a short list at a time. */
export function checksFor(features: readonly string[], work = 'work'): Step[] {
  const lists: string[] = [];
  for (const feature of features.map((each) => inASentence(each))) {
    if (lists.length > 0 && wordCount(`${lists.at(-1)} ${feature}`) <= LONGEST_LIST)
      lists.push(`${lists.pop()}, ${feature}`);
    else lists.push(feature);
  }
  return lists.map((list) => about(`Check your ${work} for: ${list}. Add anything that is missing.`, 'check', 4));
}
