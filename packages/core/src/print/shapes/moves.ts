import type { Item, Section } from '../../shapes/doc';
import { capitalise } from '../../text/words';
import { at, hairline, overlay, stack, type Block, type Frame, type Row } from '../marks';
import { typeset } from '../type';
import { quoted, spansOf } from './parts';

/** The share of the width that a quote takes when it sits beside its move. */
const QUOTE_SHARE = 0.35;

function move(item: Item, quote: string | undefined, { width, size, tight }: Frame): Block {
  const advice = spansOf({ ...item, label: item.label && capitalise(item.label) });
  if (!tight) return stack([quoted(quote, width, size), typeset(advice, { size, width })], size * 0.3);
  // Side by side wastes fewer line ends, which keeps the type larger on a full page.
  const left = width * QUOTE_SHARE;
  return overlay(at(quoted(quote, left - size, size), 0, 1), at(typeset(advice, { size, width: width - left }), left));
}

export function moves({ items }: Section, frame: Frame): Row[] {
  const gap = frame.size * (frame.tight ? 0.35 : 0.6);
  return items.map((item, index) => {
    // Moves for the same moment share its quote.
    const continues = item.quote !== undefined && item.quote === items[index - 1]?.quote;
    const body = move(item, continues ? undefined : item.quote, frame);
    const ruled = index === 0 || continues ? body : overlay(hairline(frame.width), at(body, 0, gap));
    return { ...ruled, gap, keepWithNext: item.quote !== undefined && item.quote === items[index + 1]?.quote };
  });
}
