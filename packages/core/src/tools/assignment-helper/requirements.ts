import type { Ask } from '../../task/ask';
import type { Brief } from '../../task/brief';
import { opensAnOrder } from '../../task/clauses';
import { isNumberedSheet } from '../../task/numbered';
import { COLOURED, withArticle } from '../../task/part-steps';
import { withFullStop } from '../../text/sentences';
import { capitalise, uncapitalise } from '../../text/words';
import { inShortSentences } from './plain';

const SHORT_ASSIGNMENT = 1000;
const ASKS_OR_COUNTS =
  /\d|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|\w+day|should|must|need\w*|requir\w+|includ\w+|ha(?:ve|s) to|will|not|optional|expected|each|your)\b/i;
const A_COUNT = /(?<!\b(?:year|grade|week|unit|task|act|scene|lesson|term) )\b\d+[ -][a-z]/i;
const NOT_FOR_THE_PUPIL =
  /^\(?(?:(?:I|we)\b|parents(?:[,:]| please)|(?:hi|hello|dear|thanks?|good luck|have fun|enjoy|name|date|materials|equipment|resources|you will need)\b|(?:some|most|many|several|a few)\b.*\b(?:pupils|students|children|kids|of them|class)\b|(?:he|she)\b)/i;

function linesFor({ role, text }: Ask, hasBackground: boolean): string[] {
  if (role === 'part')
    return [
      COLOURED.test(text)
        ? 'Colour it in'
        : `${/(?:tense|(?:first|third|1st|3rd)[- ]person)$/.test(text) ? 'Use' : 'Include'} ${withArticle(text)}`,
    ];
  if (role === 'extra') return [`Only if you want to or have time: ${uncapitalise(text)}`];
  if (role === 'due')
    return [
      /^due\b/i.test(text) ? `Hand it in on time. It is ${uncapitalise(text).replace(/^due(?: date)?:/, 'due')}` : text,
    ];
  if (role === 'name')
    return opensAnOrder(text) || text.endsWith('?') || A_COUNT.test(text) ? [`Your task: “${text}”`] : [];
  if (role === 'aside')
    return NOT_FOR_THE_PUPIL.test(text) || (hasBackground && !ASKS_OR_COUNTS.test(text)) ? [] : [text];
  return [text];
}

/** A line to tick for everything that an assignment asks, less the background of a long one. */
export function requirementsOf({ text, title, asks }: Brief): string[] {
  const hasBackground = text.length > SHORT_ASSIGNMENT || isNumberedSheet(text.split('\n'));
  const lines = asks.flatMap((ask) => linesFor(ask, hasBackground));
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
