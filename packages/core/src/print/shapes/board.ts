import type { Item, Section } from '../../shapes/doc';
import { at, box, centred, line, overlay, space, stack, type Block, type Frame, type Row } from '../marks';
import { inkWidth, typeset, wordsIn } from '../type';
import { hasPicture, pictureOf } from './parts';

const GAP = 12;
const ARROW_GAP = 44;

function columnsFor(count: number, roomy: boolean): number {
  if (count <= 3) return Math.max(2, count);
  if (count === 4) return roomy ? 2 : 4;
  return count <= 6 || roomy ? 3 : 4;
}

export function arrow(length: number): Block {
  const stroke = { weight: 2.5 };
  const barb = (rise: number) => at(line(-9, rise, stroke), length);
  return { ...overlay(line(length, 0, stroke), barb(-9), barb(9)), height: 0 };
}

/** The largest type, up to `size`, that breaks no word of the board. */
function sizeFor(items: readonly Item[], size: number, measure: number): number {
  const words = items.flatMap(({ label = '', text }) => wordsIn({ text: `${label} ${text}`, bold: true }));
  return Math.max(
    9,
    words.reduce((least, word) => Math.min(least, (measure - 1) / inkWidth(word, 1)), size),
  );
}

/** Tiles of one height, with their labels, pictures and words in line, so that they can be cut out. */
function tiles(items: readonly Item[], width: number, side: number): Block[] {
  const pad = Math.max(8, width * 0.06);
  const measure = width - 2 * pad;
  const style = { size: sizeFor(items, width / 9.5, measure), width: measure, align: 'middle', leading: 1.22 } as const;
  const labels = items.map(({ label = '' }) => typeset(label, { ...style, bold: true }));
  const words = items.map(({ text }) => typeset(text, style));
  const [labelBand, wordBand] = [overlay(...labels).height, overlay(...words).height];
  const pictureBand = items.some(hasPicture) ? side : side / 2;
  return items.map((item, index) => {
    const said = words[index]!;
    const body = hasPicture(item)
      ? stack([at(pictureOf(item, side), (measure - side) / 2), centred(said, 0, wordBand)])
      : centred(said, 0, pictureBand + wordBand);
    const outline = box(width, labelBand + pictureBand + wordBand + 2.4 * pad, { weight: 1.5, radius: 14 });
    return overlay(outline, at(labels[index]!, pad, pad), at(body, pad, pad + labelBand));
  });
}

export function board({ items, ownPage = false }: Section, frame: Frame): Row[] {
  const columns = columnsFor(items.length, ownPage);
  // Two labelled tiles are a First and a Then.
  const isPair = items.length === 2 && items.every((item) => item.label);
  const gap = isPair ? ARROW_GAP : GAP;
  const width = (frame.width - gap * (columns - 1)) / columns;
  const rows = Math.ceil(items.length / columns);
  const all = tiles(items, width, Math.min(width * (ownPage ? 0.8 : 0.6), (frame.room / rows) * 0.5));
  return Array.from({ length: rows }, (_, row) => {
    const across = overlay(
      ...all.slice(row * columns, (row + 1) * columns).map((tile, i) => at(tile, i * (width + gap))),
    );
    const between = isPair ? centred(arrow(gap - 18), width + 9, across.height) : space(0);
    return { ...overlay(across, between), gap: GAP, keepWithNext: row < rows - 1 };
  });
}
