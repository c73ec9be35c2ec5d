import type { Section } from '../../shapes/doc';
import { footnote } from '../furniture';
import { at, box, centred, overlay, stack, type Frame, type Row } from '../marks';
import { LEADING, typeset } from '../type';
import { hasPicture, illustrated, itemWords, spansOf, writingLines } from './parts';

export const paragraph = ({ items }: Section, frame: Frame): Row[] =>
  items.map((item) => ({ ...illustrated(item, items, frame), gap: frame.size * 0.55 }));

export function list(section: Section, frame: Frame): Row[] {
  if (section.items.some(hasPicture)) return paragraph(section, frame);
  const { width, size } = frame;
  const bullet = box(size / 4, size / 4, { weight: 0.5, radius: size / 8, filled: true });
  return section.items.map((item) => ({
    ...overlay(
      centred(bullet, size * 0.15, size * (LEADING + 0.1)),
      at(itemWords(item, width - size * 1.1, size), size * 1.1),
    ),
    gap: size * 0.4,
  }));
}

export function questions({ items }: Section, { width, size }: Frame): Row[] {
  const indent = size * 1.8;
  return items.map((item, index) => {
    const body = stack([itemWords(item, width - indent, size), writingLines(2, width - indent)]);
    const number = typeset(`${index + 1}.`, { size, width, bold: true });
    return { ...overlay(number, at(body, indent)), gap: size * 1.1 };
  });
}

/** Paper cannot hide anything, so a labelled item leaves lines to write on and goes small at the foot of the page. */
export function reveal({ items }: Section, frame: Frame): Row[] {
  return items.map((item, index) => {
    if (!item.label) {
      const isAsked = Boolean(items[index + 1]?.label);
      return { ...illustrated(item, items, frame), gap: frame.size * 0.55, keepWithNext: isAsked };
    }
    return { ...writingLines(2, frame.width), footnote: footnote(spansOf(item), frame.width) };
  });
}
