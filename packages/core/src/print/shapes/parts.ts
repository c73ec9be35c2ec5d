// Pieces that several shapes are made of.
import { pictureBody } from '../../pictures/art';
import type { Item } from '../../shapes/doc';
import { isPhoto } from '../../shapes/photo';
import { at, box, centred, hairline, line, overlay, RULE, SOFT_INK, space, stack } from '../marks';
import type { Block, Frame, Span } from '../marks';
import { typeset } from '../type';

export const hasPicture = ({ picture }: Item): boolean => isPhoto(picture) || pictureBody(picture ?? '') !== undefined;

export function pictureOf(item: Item, side: number): Block {
  if (!hasPicture(item)) return space(0);
  return { height: side, marks: [{ kind: 'picture', id: item.picture!, x: 0, y: 0, width: side, height: side }] };
}

export function spansOf({ label, text }: Pick<Item, 'label' | 'text'>): Span[] {
  if (!label) return [{ text }];
  return [{ text: text && !/[.:?!…]$/.test(label) ? `${label}: ` : `${label} `, bold: true }, { text }];
}

export const duration = (minutes?: number): string => (minutes === undefined ? '' : `${minutes} min`);

/** The input's own words, set off by a rule on their left. */
export function quoted(quote: string | undefined, width: number, size: number): Block {
  const indent = size * 0.8;
  const words = typeset(quote ? `“${quote}”` : '', { size: size * 0.9, width: width - indent, colour: SOFT_INK });
  if (words.height === 0) return words;
  return overlay(at(line(0, words.height - 3, { weight: 1.5, colour: RULE }), 0.75, 1.5), at(words, indent));
}

/** Without its source, which the screen too shows only when asked. */
export const itemWords = (item: Item, width: number, size: number): Block => typeset(spansOf(item), { size, width });

/** An item's words, beside a column of pictures when any item of its section has one. */
export function illustrated(item: Item, all: readonly Item[], { width, size }: Pick<Frame, 'width' | 'size'>): Block {
  if (!all.some(hasPicture)) return itemWords(item, width, size);
  const side = size * 2.8;
  const indent = side + size * 0.7;
  const words = itemWords(item, width - indent, size);
  return overlay(pictureOf(item, side), centred(words, indent, Math.max(side, words.height)));
}

export const tickBox = (side: number): Block => box(side, side, { weight: Math.max(1.1, side / 18), radius: side / 7 });

export function numberRing(number: number, side: number): Block {
  const digits = typeset(String(number), {
    size: side * (number > 9 ? 0.5 : 0.58),
    width: side,
    bold: true,
    align: 'middle',
  });
  return overlay(box(side, side, { weight: Math.max(0.9, side / 24), radius: side / 2 }), centred(digits, 0, side));
}

const HANDWRITING = 23;

export const writingLines = (count: number, width: number): Block =>
  stack(Array.from({ length: count }, () => at(hairline(width), 0, HANDWRITING)));
