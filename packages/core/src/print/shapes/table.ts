import type { Item, Section } from '../../shapes/doc';
import { characterCount } from '../../text/words';
import { at, centred, hairline, line, overlay, space, type Block, type Frame, type Row, type Span } from '../marks';
import { inkWidth, typeset, wordsIn } from '../type';
import { spansOf } from './parts';

const PAD = { x: 6, y: 5 };
const WRITING_HEIGHT = 30;
const MARK_LENGTH = 6;
/** How tall a turned column head may be, in ems. */
const TURNED_LENGTH = 8;

interface Column {
  head: Span[];
  cells: Span[][];
  /** Holds short marks, or is left empty to be written in. */
  isNarrow: boolean;
}

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
const most = (values: readonly number[]) => values.reduce((top, value) => Math.max(top, value), 0);

function columnsOf(items: readonly Item[], heads: readonly string[]): Column[] {
  const count = Math.max(heads.length, most(items.map((item) => 1 + (item.cells?.length ?? 0))));
  return Array.from({ length: count }, (_, index) => {
    const texts = items.map((item) => item.cells?.[index - 1] ?? '');
    const isNarrow = index > 0 && texts.every((text) => characterCount(text) <= MARK_LENGTH);
    const cells = index === 0 ? items.map(spansOf) : texts.map((text) => [{ text }]);
    return { head: [{ text: heads[index] ?? '', bold: true }], cells, isNarrow };
  });
}

/** Each column gets its longest word. What is left goes to those with most to say, and narrow ones are equal. */
function widthsOf(columns: readonly Column[], width: number, size: number, turned: boolean): number[] | undefined {
  const longestWord = (cells: Span[][]) =>
    most(
      cells
        .flat()
        .flatMap(wordsIn)
        .map((word) => inkWidth(word, size)),
    );
  const needs = columns.map(
    ({ head, cells, isNarrow }) =>
      Math.min(size * 9, Math.max(size * 1.6, longestWord(isNarrow && turned ? cells : [head, ...cells]))) +
      2 * PAD.x +
      1,
  );
  const narrow = most(needs.filter((_, index) => columns[index]!.isNarrow));
  const least = needs.map((need, index) => (columns[index]!.isNarrow ? narrow : need));
  const lengths = columns.map(({ cells }) => most(cells.map((cell) => sum(cell.map((span) => inkWidth(span, size))))));
  const comfortable = least.map((need, index) => Math.max(need, Math.min(lengths[index]!, size * 12)));
  const hasNarrow = narrow > 0;
  if (sum(hasNarrow && !turned ? comfortable : least) > width) return undefined;
  // The levels of a rubric are equally wide, so that none looks like the main one.
  const longest = most(lengths.slice(1));
  const wishes = lengths.map((length, index) => {
    if (columns[index]!.isNarrow) return size * 2;
    return Math.min(size * 40, index > 0 && length > longest / 2.5 ? longest : length) + 1;
  });
  const targets = wishes.map((wish, index) => Math.max(1, (wish / sum(wishes)) * width - least[index]!));
  const shares = hasNarrow ? wishes : targets;
  return least.map((need, index) => need + ((width - sum(least)) * shares[index]!) / sum(shares));
}

function turnedHead(head: Span[], width: number, size: number): Block {
  const lines = typeset(head, { size, width: size * TURNED_LENGTH, leading: 1.1 });
  const height = size * TURNED_LENGTH;
  const left = (width - lines.height) / 2;
  return { height, marks: lines.marks.map((mark) => ({ ...mark, x: left + mark.y, y: height, turned: true })) };
}

function ruled(
  cells: readonly Block[],
  widths: readonly number[],
  place: (cell: Block, x: number, height: number) => Block,
  least = 0,
): Block {
  const height = Math.max(least, overlay(...cells).height + 2 * PAD.y);
  const edges = [...widths, 0].map((_, index) => sum(widths.slice(0, index)));
  return overlay(
    ...edges.map((x) => at(hairline(0, height), x)),
    at(hairline(sum(widths)), 0, height),
    ...cells.map((cell, index) => place(cell, edges[index]! + PAD.x, height)),
    space(height),
  );
}

export function table({ items, columns: heads = [] }: Section, frame: Frame): Row[] {
  const size = Math.min(11, frame.size * 0.92);
  const columns = columnsOf(items, heads);
  const level = widthsOf(columns, frame.width, size, false);
  const widths = level ?? widthsOf(columns, frame.width, size, true) ?? columns.map(() => frame.width / columns.length);
  const measure = (index: number) => Math.max(size, widths[index]! - 2 * PAD.x);
  const set = (spans: Span[], index: number) =>
    typeset(spans, { size, width: measure(index), leading: 1.3, align: columns[index]!.isNarrow ? 'middle' : 'start' });

  const headCells = columns.map(({ head, isNarrow }, index) =>
    isNarrow && !level ? turnedHead(head, measure(index), size * 0.9) : set(head, index),
  );
  const headRow = ruled(headCells, widths, (cell, x, height) => at(cell, x, height - PAD.y - cell.height));
  const reprise = overlay(headRow, hairline(frame.width), at(line(frame.width, 0, { weight: 1.4 }), 0, headRow.height));

  const isGrid = columns.some((column) => column.isNarrow);
  const isForWriting = columns.some(({ cells }) => cells.every((cell) => cell.every((span) => !span.text)));
  const rows = items.map((_, row) => {
    const cells = columns.map((column, index) => set(column.cells[row]!, index));
    const place = (cell: Block, x: number, height: number) => (isGrid ? centred(cell, x, height) : at(cell, x, PAD.y));
    // The last row is never alone on its page.
    return {
      ...ruled(cells, widths, place, isForWriting ? WRITING_HEIGHT : 0),
      reprise,
      keepWithNext: row === items.length - 2,
    };
  });
  return [{ ...reprise, keepWithNext: rows.length > 0 }, ...rows];
}
