import { wordCount } from '../../text/words';
import { SURE, type Part } from './part';

const LONGEST_NAME = 8;
const MOST_KEPT = 3;
const ASKS_SOMETHING =
  /[\d?]|^["'“‘]|\b(?:your?|must|should|needs?|can|may|not?|never|only|adults?|safe\w*|care\w*|first)\b/i;

const isBackground = ({ label, words, isOrder, sureness }: Part) =>
  !ASKS_SOMETHING.test(words) &&
  (label === 'prompt' || (!isOrder && sureness < SURE && wordCount(words) > LONGEST_NAME));

/** A few facts that set the scene stay on the sheet, but a page of them would bury the work. */
export function withoutLongBackground(parts: readonly Part[]): Part[] {
  const rest = parts.filter((part) => !isBackground(part));
  return parts.length - rest.length > MOST_KEPT ? rest : [...parts];
}
