import type { Section } from '../../shapes/doc';
import { at, box, line, overlay, stack, type Block, type Frame, type Row } from '../marks';
import { typeset } from '../type';
import { list } from './prose';

const [PITCH, HEIGHT] = [22, 44];
const MOST_DRAWN = 60;

type Use = 'used' | 'left' | 'over';

/** Solid when used, outlined when left, dashed when it is not there to be spent: no colour is needed. */
function spoon(use: Use): Block {
  const style = { weight: 1.1, filled: use === 'used', dashed: use === 'over' };
  return overlay(box(14, 19, { ...style, radius: 9 }), at(box(4, HEIGHT - 19, { ...style, radius: 2 }), 5, 19));
}

function spoons(used: number, total: number, width: number): Block {
  const perRow = Math.floor(width / PITCH);
  const place = (block: Block, index: number) =>
    at(block, (index % perRow) * PITCH, Math.floor(index / perRow) * (HEIGHT + 8));
  const drawn = Array.from({ length: Math.min(MOST_DRAWN, Math.max(used, total)) }, (_, index) =>
    index < total ? place(spoon(index < used ? 'used' : 'left'), index) : place(spoon('over'), index + 1),
  );
  const end = used > total && total < MOST_DRAWN ? [place(at(line(0, HEIGHT, { weight: 2 }), 7), total)] : [];
  return overlay(...drawn, ...end);
}

export function meter(section: Section, frame: Frame): Row[] {
  if (!section.meter) return list(section, frame);
  const { used, total } = section.meter;
  const balance = used > total ? `${used - total} over` : `${total - used} left`;
  const caption = typeset([{ text: `${used} planned of ${total} · ` }, { text: balance, bold: true }], frame);
  return [
    { ...stack([spoons(used, total, frame.width), caption], 6), keepWithNext: section.items.length > 0 },
    ...list(section, frame),
  ];
}
