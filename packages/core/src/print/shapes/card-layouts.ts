// Other ways to put a set of cards on paper. Dashed lines are for scissors.
import type { Item } from '../../shapes/doc';
import type { CardLayout } from '../job';
import { at, box, centred, overlay, RULE, stack, type Block, type Frame, type Row } from '../marks';
import { inkWidth, typeset, wordsIn } from '../type';
import { arrow } from './board';
import { hasPicture, numberRing, pictureOf, spansOf, tickBox } from './parts';

const CUT = { weight: 0.8, colour: RULE, dashed: true };
const SIZES = [22, 20, 18, 16, 15, 14, 13, 12, 11, 10];
const FINISHED: Item = { id: 'finished', text: 'Finished', picture: 'chequered-flag' };

const inRowsOf = <T>(all: readonly T[], count: number): T[][] =>
  Array.from({ length: Math.ceil(all.length / count) }, (_, row) => all.slice(row * count, (row + 1) * count));

const across = (blocks: Block[], pitch: number) => overlay(...blocks.map((block, index) => at(block, index * pitch)));

/** The largest type that breaks no word and fits `height`. Past the smallest, the card grows instead. */
function wordsFor(items: readonly Item[], width: number, height: number, align: 'start' | 'middle'): Block[] {
  const set = (size: number) => items.map((item) => typeset(spansOf(item), { size, width, align, leading: 1.22 }));
  const words = items.flatMap(spansOf).flatMap(wordsIn);
  const fits = (size: number) =>
    words.every((word) => inkWidth(word, size) <= width) && overlay(...set(size)).height <= height;
  return set(SIZES.find(fits) ?? SIZES[SIZES.length - 1]!);
}

/** Upright cards of one size: number and tick box in the corners, then picture and words. */
function tiles(items: readonly Item[], width: number, wanted: number): Block[] {
  const pad = width > 130 ? 12 : 6;
  const ring = width > 130 ? 26 : 18;
  const side = items.some(hasPicture) ? Math.min(width * 0.6, wanted * 0.42) : 0;
  // A wide card has room for its picture between the corners.
  const pictureTop = side + 2 * (ring + pad) < width - 8 ? pad : pad + ring;
  const top = Math.max(pictureTop + side, pad + ring) + 4;
  const words = wordsFor(items, width - 2 * pad, wanted - top - pad, 'middle');
  const band = Math.max(wanted - top - pad, overlay(...words).height);
  return items.map((item, index) =>
    overlay(
      box(width, top + band + pad, { weight: 1.5, radius: pad + 2 }),
      at(numberRing(index + 1, ring), pad, pad),
      at(tickBox(ring), width - pad - ring, pad),
      at(pictureOf(item, side), (width - side) / 2, pictureTop),
      at(centred(words[index]!, pad, band), 0, top),
    ),
  );
}

/** Each strip carries the child's name, because the header is cut away. */
function strip(items: readonly Item[], { width }: Frame, name: string): Row[] {
  const [margin, gap] = [8, 6];
  const columns = Math.max(3, Math.ceil(items.length / Math.ceil(items.length / 5)));
  const pitch = (width - 2 * margin + gap) / columns;
  const label = typeset(name, { size: 14, width: width - 2 * margin, bold: true });
  return inRowsOf(tiles(items, pitch - gap, 165), columns).map((row) => {
    const body = at(stack([label, across(row, pitch)], 4), margin, margin);
    return { ...overlay(box(width, body.height + margin, CUT), body), gap: 14 };
  });
}

function cutOut(items: readonly Item[], { width, room }: Frame): Row[] {
  const margin = 7;
  const columns = items.length > 6 ? 3 : 2;
  const pitch = width / columns;
  const height = Math.min(pitch, (room - 12) / Math.min(4, Math.ceil(items.length / columns)));
  const framed = tiles(items, pitch - 2 * margin, height - 2 * margin).map((tile) =>
    overlay(box(pitch, tile.height + 2 * margin, CUT), at(tile, margin, margin)),
  );
  return inRowsOf(framed, columns).map((row, index) => ({ ...across(row, pitch), gap: index === 0 ? 10 : 0 }));
}

/** Two steps at a time. An odd last step is followed by Finished. */
function firstThen(steps: readonly Item[], { width, room }: Frame): Row[] {
  const items = steps.length % 2 ? [...steps, FINISHED] : steps;
  const [pad, between, gap, labelBand] = [10, 40, 12, 30];
  const half = (width - between) / 2;
  const wanted = Math.min(190, room / Math.min(5, items.length / 2) - gap);
  const side = items.some(hasPicture) ? Math.min(76, wanted - labelBand - 2 * pad) : 0;
  const left = side ? side + 2 * pad : pad;
  const words = wordsFor(items, half - left - pad, wanted - labelBand - 2 * pad, 'start');
  const band = Math.max(wanted - labelBand - 2 * pad, overlay(...words).height);
  const height = labelBand + band + 2 * pad;
  const cards = items.map((item, index) =>
    overlay(
      box(half, height, { weight: 1.5, radius: 14 }),
      at(typeset(index % 2 ? 'Then' : 'First', { size: 20, width: half, bold: true, align: 'middle' }), 0, pad - 2),
      at(overlay(centred(pictureOf(item, side), pad, band), centred(words[index]!, left, band)), 0, pad + labelBand),
    ),
  );
  return inRowsOf(cards, 2).map((pair) => ({
    ...overlay(across(pair, half + between), centred(arrow(between - 16), half + 8, height)),
    gap,
  }));
}

export const DRAW_CARDS: Record<Exclude<CardLayout, 'page'>, typeof strip> = {
  strip,
  'cut-out': cutOut,
  'first-then': firstThen,
};
