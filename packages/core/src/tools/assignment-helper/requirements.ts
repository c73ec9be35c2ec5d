import type { Item } from '../../task/items/item';
import { MATERIALS } from '../../task/items/lines';
import type { SetTask } from '../../task/items/read';
import { isPiece, namedIn } from '../../task/named-work';
import { withFullStop } from '../../text/sentences';
import { capitalise, uncapitalise } from '../../text/words';
import { inShortSentences } from './plain';

const SHORT_ASSIGNMENT = 600;
const ASKS_OR_COUNTS =
  /\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|\w+day|should|must|need\w*|requir\w+|includ\w+|ha(?:ve|s) to|will|not|optional|expected|each|your)\b/i;
const A_COUNT = /(?<!\b(?:year|grade|week|unit|task|act|scene|lesson|term) )\b\d+[ -][a-z]/i;
const NOT_FOR_THE_PUPIL =
  /^\(?(?:(?:I|we)\b|parents(?:[,:]| please)|(?:hi|hello|dear|thanks|thank you(?! (?:letter|card|note))|good luck|have fun|enjoy)\b|(?:some|most|many|several|a few)\b.*\b(?:pupils|students|children|kids|of them|class)\b|(?:he|she)\b)/i;

function linesFor({ role, text, isPart, isUsed, isAlone }: Item, hasBackground: boolean): string[] {
  if (isPart) return [`${isUsed ? 'Use' : 'Include:'} ${text}`];
  if (role === 'extra') return [`Only if you want to or have time: ${uncapitalise(text)}`];
  if (role === 'name')
    return (text.includes(' ') || isPiece(namedIn(text))) &&
      ((namedIn(text) && !/\btask\b/i.test(text)) || A_COUNT.test(text) || / (?:on|about|an?|the) /.test(text))
      ? [`Your task: “${text}”`]
      : [];
  if (role !== 'aside' && !(role === 'thing' && isAlone)) return [text];
  const isUnasked =
    NOT_FOR_THE_PUPIL.test(text) ||
    MATERIALS.test(text.split(':')[0]!) ||
    (hasBackground && !ASKS_OR_COUNTS.test(text) && !namedIn(text));
  return isUnasked ? [] : [text];
}

/** A line to tick for everything that an assignment asks, less the background of a long one. */
export function requirementsOf({ text, items }: SetTask): string[] {
  const lines = items
    .filter(({ role }) => role !== 'shown')
    .flatMap((item) => linesFor(item, text.length > SHORT_ASSIGNMENT));
  return [...new Set(lines.map((line) => inShortSentences(withFullStop(capitalise(line)))))];
}
