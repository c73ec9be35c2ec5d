import type { Section } from '../../shapes/doc';
import { standsOut } from '../emphasis';
import {
  at,
  box,
  centred,
  hairline,
  line,
  overlay,
  space,
  type Block,
  type Frame,
  type Row,
  type Span,
} from '../marks';
import { inkWidth, typeset } from '../type';
import { columnsOf, PAD, sum, widthsOf } from './columns';

const WRITING_HEIGHT = 34;
/** How tall a turned column head may be, in ems. */
const TURNED_LENGTH = 8;

function turnedHead(head: Span[], width: number, size: number): Block {
  const lines = typeset(head, { size, width: size * TURNED_LENGTH, leading: 1.1 });
  const height = size * TURNED_LENGTH;
  const left = (width - lines.height) / 2;
  return { height, marks: lines.marks.map((mark) => ({ ...mark, x: left + mark.y, y: height, turned: true })) };
}

/** An outline round a centred word, which survives a copier. */
function ringed(cell: Block, length: number, width: number): Block {
  const ring = box(length + 8, cell.height + 3, { weight: 1.3, radius: 5 });
  return { ...overlay(cell, at(ring, (width - length) / 2 - 4, -1.5)), height: cell.height };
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
    const cells = columns.map((column, index) => {
      const spans = column.cells[row]!;
      const cell = set(spans, index);
      return column.isNarrow && standsOut(spans[0]?.text)
        ? ringed(cell, inkWidth(spans[0]!, size), measure(index))
        : cell;
    });
    const place = (cell: Block, x: number, height: number) => (isGrid ? centred(cell, x, height) : at(cell, x, PAD.y));
    return { ...ruled(cells, widths, place, isForWriting ? WRITING_HEIGHT : 0), reprise };
  });
  return [{ ...reprise, keepWithNext: rows.length > 0 }, ...rows];
}
