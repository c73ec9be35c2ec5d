import type { Item, Section } from '../../shapes/doc';
import { box, centred, overlay, type Block, type Frame, type Row } from '../marks';
import { typeset } from '../type';
import { hasPicture, numberRing, pictureOf, spansOf, tickBox } from './parts';

const SIZES = [28, 26, 24, 22, 20, 19, 18, 17, 16, 15];
const SMALLEST = SIZES[SIZES.length - 1]!;
const [SHORTEST, TALLEST] = [50, 215];
const INSET = 5;

const within = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** Where a card's parts go when `perPage` cards fill the page. */
function gridFor(perPage: number, items: readonly Item[], { width, room }: Frame) {
  const gap = perPage > 7 ? 6 : 10;
  const height = within(room / perPage - gap, SHORTEST, TALLEST);
  const pad = within(height * 0.14, 9, 16);
  const ring = within(height * 0.42, 28, 44);
  const tick = within(height * 0.42, 28, 46);
  const picture = items.some(hasPicture) ? within(height * 0.82, 40, 100) : 0;
  const left = pad + ring + (picture ? picture + pad * 1.6 : pad);
  return { gap, height, pad, ring, tick, picture, left, measure: width - left - tick - 2 * pad };
}
type Grid = ReturnType<typeof gridFor>;

const wordsOn = (item: Item, grid: Grid, size: number): Block =>
  typeset(spansOf(item), { size, width: grid.measure, leading: 1.24 });

/** One size for the whole set: the largest at which every card's words fit. Big type may not stack up in short lines. */
function sizeFor(items: readonly Item[], grid: Grid): number | undefined {
  const fits = (item: Item, size: number) => {
    const { height, marks } = wordsOn(item, grid, size);
    return height <= grid.height - 2 * INSET && (marks.length <= 4 || size <= 18);
  };
  return SIZES.find((size) => size <= grid.height * 0.36 && items.every((item) => fits(item, size)));
}

/** One sheet on the desk is best. When that would make the type small, the cards are shared evenly between more. */
function arrange(items: readonly Item[], frame: Frame): { grid: Grid; size: number } {
  for (let pages = 1; ; pages++) {
    const perPage = Math.ceil(items.length / pages);
    const grid = gridFor(perPage, items, frame);
    const size = sizeFor(items, grid);
    if (size !== undefined || perPage <= 3) return { grid, size: size ?? SMALLEST };
  }
}

/** The pupil's sheet: number, picture, words and tick box. The lesson's own words are for the teacher, and stay off it. */
export function cards({ items }: Section, frame: Frame): Row[] {
  const { grid, size } = arrange(items, frame);
  const { gap, pad, ring, tick, picture, left } = grid;
  return items.map((item, index) => {
    const words = wordsOn(item, grid, size);
    const height = Math.max(grid.height, words.height + 2 * INSET);
    const card = overlay(
      box(frame.width, height, { weight: 1.5, radius: Math.min(16, height / 5) }),
      centred(numberRing(index + 1, ring), pad, height),
      centred(pictureOf(item, picture), pad * 1.6 + ring, height),
      centred(words, left, height),
      centred(tickBox(tick), frame.width - pad - tick, height),
    );
    return { ...card, gap };
  });
}
