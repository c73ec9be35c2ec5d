import type { Item } from '../../shapes/doc';
import { characterCount } from '../../text/words';
import { standsOut } from '../emphasis';
import type { Span } from '../marks';
import { inkWidth, wordsIn } from '../type';
import { spansOf } from './parts';

export const PAD = { x: 6, y: 5 };
const MARK_LENGTH = 6;
const NAME_LENGTH = 28;
// In ems: a column's least width, the longest word that is never broken, and the longest cell kept on one line.
const [NARROWEST, LONGEST_WORD, ONE_LINE] = [1.6, 9, 11];

export interface Column {
  head: Span[];
  cells: Span[][];
  /** Holds short marks, or is left empty to be written in. */
  isNarrow: boolean;
}

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);
const most = (values: readonly number[]) => values.reduce((top, value) => Math.max(top, value), 0);

export function columnsOf(items: readonly Item[], heads: readonly string[]): Column[] {
  const count = Math.max(heads.length, most(items.map((item) => 1 + (item.cells?.length ?? 0))));
  // Row heads are bold where they are names, as in a rubric, and not sentences.
  const areNames = items.every(
    ({ label, text }) => !label && characterCount(text) <= NAME_LENGTH && !text.endsWith('.'),
  );
  const rowHeads = items.map((item) => (areNames ? [{ text: item.text, bold: true }] : spansOf(item)));
  return Array.from({ length: count }, (_, index) => {
    const texts = items.map((item) => item.cells?.[index - 1] ?? '');
    const isNarrow = index > 0 && texts.every((text) => characterCount(text) <= MARK_LENGTH);
    const cells = index === 0 ? rowHeads : texts.map((text) => [{ text, bold: standsOut(text) }]);
    return { head: [{ text: heads[index] ?? '', bold: true }], cells, isNarrow };
  });
}

/** Shares out a table's width, or gives nothing when its columns cannot be read at that width. */
export function widthsOf(
  columns: readonly Column[],
  width: number,
  size: number,
  turned: boolean,
): number[] | undefined {
  const padded = (length: number) => Math.max(size * NARROWEST, length) + 2 * PAD.x + 1;
  const lengths = columns.map(({ cells }) => most(cells.map((cell) => sum(cell.map((span) => inkWidth(span, size))))));
  const needs = columns.map(({ head, cells, isNarrow }) => {
    const words = [...(isNarrow && turned ? [] : head), ...cells.flat()].flatMap(wordsIn);
    return padded(Math.min(size * LONGEST_WORD, most(words.map((word) => inkWidth(word, size)))));
  });
  const narrow = most(needs.filter((_, index) => columns[index]!.isNarrow));
  const least = needs.map((need, index) => (columns[index]!.isNarrow ? narrow : need));
  const easy = least.map((need, index) => Math.max(need, padded(Math.min(lengths[index]!, size * ONE_LINE))));
  // Rather than crowd the words, the caller turns the narrow columns' heads.
  const base = sum(easy) <= width || (narrow > 0 && !turned) ? easy : least;
  if (sum(base) > width) return undefined;

  // Columns of prose after the first get equal shares, so that no level of a rubric looks like the main one.
  const longest = most(lengths.slice(1));
  const shares = lengths.map((length, index) => {
    if (length <= size * ONE_LINE) return size * 2;
    return Math.min(size * 40, index > 0 ? longest : length - size * (ONE_LINE - 2));
  });
  return base.map((need, index) => need + ((width - sum(base)) * shares[index]!) / sum(shares));
}
