import { oneLine, withoutFullStop } from '../text/words';

export interface TypedList {
  /** The words before the list, which may be none. */
  lead: string;
  items: string[];
}

const MARKER = /^(?:[-*•]|(?:step )?\d{1,2}[.):])\s*/i;
const INLINE_NUMBER = /(?:^| )\d{1,2}[.)] /;
const ARROW = /(?<!-)-+>|→|>|;/;
const SEPARATOR = /[,;→>]|(?<!-)-+>|\. | (?:and )?then /i;
const LEAD_WORD = /^(?:(?:and|or|then|first|next|finally|lastly|last|after that),? )+/i;

const tidy = (pieces: string[]) =>
  pieces
    .map((piece) => withoutFullStop(oneLine(piece).replace(MARKER, '').replace(LEAD_WORD, '')))
    .filter((piece) => /\p{L}/u.test(piece));

function fromLines(lines: string[]): TypedList {
  const [first = '', ...rest] = lines;
  const isHeading = first.endsWith(':') || (!MARKER.test(first) && (MARKER.test(rest[0]!) || /^\S+ing\b/.test(first)));
  return isHeading ? { lead: first, items: tidy(rest) } : { lead: '', items: tidy(lines) };
}

function fromLine(line: string): TypedList {
  const [opening = '', ...numbered] = line.split(INLINE_NUMBER);
  if (numbered.length >= 2) return { lead: opening, items: tidy(numbered) };
  const colon = /: | [-–] |\((?=[^,)]{1,40},)/.exec(line);
  const body = colon ? line.slice(colon.index + colon[0].length).replace(/\).*/, '') : line;
  // Where commas mark the items, a full stop ends the list.
  const [sentence = ''] = body.split('. ');
  const list = sentence.split(/[,;>→]/).length > 2 ? sentence : body;
  const items = tidy(list.split(list.split(ARROW).length > 2 ? ARROW : SEPARATOR));
  // A last "and" joins two items, as in "dry it and put it away".
  if (items.length > 2 && list.includes(',') && !/, (?:and|then) [^,]*$/.test(list))
    items.push(...items.pop()!.split(/ and (?=\w+ \w)/));
  return { lead: colon ? line.slice(0, colon.index) : '', items };
}

/** A list as typed: one a line, numbered, or after a colon. Prose splits too, so callers check the items' form. */
export function typedList(text: string): TypedList {
  const lines = text
    .split(/[\r\n]+/)
    .map(oneLine)
    .filter(Boolean);
  const { lead, items } = lines.length > 2 ? fromLines(lines) : fromLine(lines.join(': ').replace('::', ':'));
  return { lead: withoutFullStop(lead), items };
}
