import { oneLine } from '@inclusive/core/text/words';

export const BULLET = '• ';
const CELL_BREAK = ' | ';

// Joiners stay: Persian and emoji need them.
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\ufffc]/g;
const LIGATURE = /[\ufb00-\ufdff\ufe70-\ufefc]/g;
// Symbol fonts put their bullets in the private use area.
const LEADING_BULLET = /^(?:[\p{Co}•●○◦▪■□➢❖‣·] ?)+/u;

export const tidyLine = (line: string): string =>
  oneLine(
    oneLine(line.replace(INVISIBLE, ''))
      .replace(LIGATURE, (joined) => joined.normalize('NFKC'))
      .replace(LEADING_BULLET, BULLET)
      .replace(/\p{Co}/gu, ' '),
  )
    .replace(/^•$/, '')
    .normalize('NFC');

/** A cell's paragraphs on one line, with a stop between those that would otherwise run together. */
function cellText(paragraphs: readonly string[]): string {
  const kept = paragraphs.map(tidyLine).filter(Boolean);
  const isOpen = (text: string, index: number) =>
    /^\P{Ll}/u.test(kept[index + 1] ?? '') && !/[.!?:;,…]["'”’)]?$/.test(text);
  return kept.map((text, index) => (isOpen(text, index) ? `${text}.` : text)).join(' ');
}

/** One line for a table row. A row of one cell is only a box around ordinary paragraphs, so they keep their lines. */
export function rowLines(cells: readonly (readonly string[])[]): string[] {
  const texts = cells.map(cellText);
  if (texts.filter(Boolean).length <= 1) return cells.flat();
  while (texts.at(-1) === '') texts.pop();
  return [texts.join(CELL_BREAK)];
}

/** Raised digits keep their form, or 2³ would read as 23. */
export const asPower = (digits: string) => digits.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]!);
