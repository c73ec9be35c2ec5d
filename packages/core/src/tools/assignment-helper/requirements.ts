import type { Ask } from '../../task/ask';
import type { Brief } from '../../task/brief';
import { opensAnOrder } from '../../task/clauses';
import { COLOURED, withArticle } from '../../task/part-steps';
import { withFullStop } from '../../text/sentences';
import { capitalise, uncapitalise } from '../../text/words';
import { inShortSentences } from './plain';

const SHORT_ASSIGNMENT = 1000;
const ASKS_OR_COUNTS =
  /\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|\w+day|should|must|need\w*|requir\w+|includ\w+|ha(?:ve|s) to|will|not|optional|expected|each|your)\b/i;
const NOT_FOR_THE_PUPIL =
  /^(?:(?:I|we)\b|(?:hi|hello|dear|thanks?|good luck|have fun|enjoy|name|date|materials|equipment|resources|you will need)\b|(?:some|most|many|several|a few)\b.*\b(?:pupils|students|children|kids|of them|class)\b|(?:he|she)\b)/i;

function linesFor({ role, text }: Ask, isLong: boolean): string[] {
  if (role === 'part') return [COLOURED.test(text) ? 'Colour it in' : `Include ${withArticle(text)}`];
  if (role === 'extra') return [`Only if you want to or have time: ${uncapitalise(text)}`];
  if (role === 'due')
    return [
      /^due\b/i.test(text) ? `Hand it in on time. It is ${uncapitalise(text).replace(/^due(?: date)?:/, 'due')}` : text,
    ];
  if (role === 'name')
    return opensAnOrder(text) || /\d/.test(text.replace(/\b(?:year|grade|y|week|unit) ?\d+/gi, ''))
      ? [`Your task: ${uncapitalise(text)}`]
      : [];
  if (role === 'aside') return NOT_FOR_THE_PUPIL.test(text) || (isLong && !ASKS_OR_COUNTS.test(text)) ? [] : [text];
  return [text];
}

/** A line to tick for everything that an assignment asks, less the background of a long one. */
export function requirementsOf({ text, title, asks }: Brief): string[] {
  const lines = asks.flatMap((ask) => linesFor(ask, text.length > SHORT_ASSIGNMENT));
  const named =
    asks.some(({ role }) => role === 'order') || lines.some((line) => line.includes(title))
      ? []
      : [`Finish this work: ${title}`];
  return [
    ...new Set(
      [...(asks.length > 0 ? named : []), ...lines].map((line) => inShortSentences(withFullStop(capitalise(line)))),
    ),
  ];
}
