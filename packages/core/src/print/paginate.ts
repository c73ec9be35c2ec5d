import { at, overlay, shift, stack, type Block, type Mark, type Row } from './marks';

/** The height of page `index` that rows may fill. */
type RoomOn = (index: number) => number;

const FOOTNOTE_GAP = 8;
/** More than the tallest line of type, so that a line cut off one slice is whole on the next. */
const OVERLAP = 30;

const footRoom = ({ footnote }: Row) => (footnote ? footnote.height + FOOTNOTE_GAP : 0);
export const roomFor = (rows: readonly Row[]) =>
  rows.reduce((sum, row) => sum + (row.gap ?? 0) + row.height + footRoom(row), 0);

function partOf(mark: Mark, top: number, bottom: number): Mark[] {
  if (mark.kind === 'text' || mark.kind === 'picture' || mark.height === 0) {
    const foot = mark.kind === 'text' ? mark.y : mark.y + mark.height;
    return foot > top && foot <= bottom ? [mark] : [];
  }
  const y = Math.max(mark.y, top - OVERLAP);
  const height = Math.min(mark.y + mark.height, bottom) - y;
  return height > 0 && mark.y + mark.height > top ? [{ ...mark, y, height }] : [];
}

/** Cuts a row that no page can hold between its lines of type. A footnote that long joins the flow. */
function slices(row: Row, limit: number): Row[] {
  if (row.height + footRoom(row) <= limit) return [row];
  const { height, marks } = stack(row.footnote ? [row, row.footnote] : [row], FOOTNOTE_GAP);
  const step = limit - OVERLAP;
  return Array.from({ length: Math.ceil(height / step) }, (_, index) => {
    const bottom = Math.min(height, (index + 1) * step);
    const origin = Math.max(0, index * step - OVERLAP);
    const kept = marks.flatMap((mark) => partOf(mark, index === 0 ? -Infinity : index * step, bottom));
    return { gap: row.gap, reprise: row.reprise, height: bottom - origin, marks: shift(kept, 0, -origin) };
  }).filter((slice) => slice.marks.some(({ kind }) => kind === 'text' || kind === 'picture'));
}

/** Rows that should share a page, such as a heading and its first item. */
function groupsOf(rows: readonly Row[]): Row[][] {
  const groups: Row[][] = [];
  rows.forEach((row, index) =>
    rows[index - 1]?.keepWithNext ? groups[groups.length - 1]!.push(row) : groups.push([row]),
  );
  return groups;
}

/** A group too tall for a page keeps only its opening together: a heading, column heads and one row. */
function loosened(group: Row[], room: number): Row[][] {
  const kept = [group.length, 3, 2].find((count) => roomFor(group.slice(0, count)) <= room) ?? 1;
  return [group.slice(0, kept), ...group.slice(kept).map((row) => [row])];
}

function drawPage(rows: readonly Row[], room: number): Block {
  const body = stack(rows.map((row, index) => at(row, 0, index === 0 ? 0 : row.gap)));
  const feet = stack(
    rows.flatMap((row) => row.footnote ?? []),
    FOOTNOTE_GAP / 2,
  );
  return overlay(body, at(feet, 0, room - feet.height));
}

/** Deals rows on to pages. */
export function paginate(rows: readonly Row[], roomOn: RoomOn): Block[] {
  const pages: Row[][] = [[]];
  const current = () => pages[pages.length - 1]!;
  let left = roomOn(0);
  const add = (row: Row) => {
    left -= roomFor([current().length === 0 ? { ...row, gap: 0 } : row]);
    current().push(row);
  };
  const makeRoomFor = (next: readonly Row[]) => {
    const needed = roomFor(next) - (current().length === 0 ? (next[0]!.gap ?? 0) : 0);
    const isFresh = current().length === 0 && left >= roomOn(1);
    if (needed <= left + 0.01 || isFresh) return;
    left = roomOn(pages.push([]) - 1);
    if (next[0]!.reprise) add(next[0]!.reprise);
  };

  // A slice leaves room for the heading or column heads above it.
  const limit = (row: Row) => Math.max(3 * OVERLAP, roomOn(1) - (row.reprise?.height ?? 0) - 3 * OVERLAP);
  for (const group of groupsOf(rows.flatMap((row) => slices(row, limit(row))))) {
    for (const together of loosened(group, roomOn(1))) {
      makeRoomFor(together);
      together.forEach(add);
    }
  }
  return pages.map((page, index) => drawPage(page, roomOn(index)));
}
