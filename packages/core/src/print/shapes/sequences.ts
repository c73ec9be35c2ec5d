import type { Item, Section } from '../../shapes/doc';
import { at, box, centred, hairline, line, overlay, RULE, SOFT_INK, type Frame, type Row } from '../marks';
import { LEADING, typeset } from '../type';
import { duration, illustrated, numberRing, tickBox } from './parts';

const isTimed = (item: Item) => item.minutes !== undefined;

/** Minutes have a column of their own, so a label that only repeats them is left out. */
const untimed = (item: Item): Item => (item.label === duration(item.minutes) ? { ...item, label: undefined } : item);

export function steps({ items }: Section, { width, size, from = 1 }: Frame): Row[] {
  const side = size * 1.6;
  const indent = side + size * 0.8;
  const time = items.some(isTimed) ? size * 4.4 : 0;
  const gap = size * 0.4;
  return items.map((item, index) => {
    const words = illustrated(untimed(item), items, { width: width - 2 * indent - time, size });
    const height = Math.max(side, words.height);
    const minutes = typeset(duration(item.minutes), { size: size * 0.9, width: time, colour: SOFT_INK, align: 'end' });
    const body = overlay(
      centred(numberRing(from + index, side), 0, height),
      centred(words, indent, height),
      centred(minutes, width - indent - time, height),
      centred(tickBox(side), width - side, height),
    );
    return { ...(index === 0 ? body : overlay(at(hairline(width - indent), indent), at(body, 0, gap))), gap };
  });
}

export function timeline({ items }: Section, { width, size }: Frame): Row[] {
  const [time, track, indent] = [size * 4.3, size * 5.3, size * 6.4];
  const dot = size * 0.65;
  const firstLine = size * LEADING;
  return items.map((item, index) => {
    const words = illustrated(untimed(item), items, { width: width - indent, size });
    const isLast = index === items.length - 1;
    const height = Math.max(firstLine, words.height) + (isLast ? 0 : size * 0.7);
    const stroke = { weight: 1.2, colour: RULE };
    const above = (firstLine - dot) / 2;
    return overlay(
      typeset(duration(item.minutes), { size, width: time, bold: true, align: 'end' }),
      ...(index === 0 ? [] : [at(line(0, above, stroke), track)]),
      ...(isLast ? [] : [at(line(0, height - above - dot, stroke), track, above + dot)]),
      at(box(dot, dot, { weight: 1.2, radius: dot / 2 }), track - dot / 2, above),
      at(words, indent),
    );
  });
}
