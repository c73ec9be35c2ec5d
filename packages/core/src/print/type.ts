import { INK, type Block, type Span, type TextMark } from './marks';
import { clustersOf, widthOf } from './measure';

export interface TypeStyle {
  size: number;
  width: number;
  bold?: boolean;
  colour?: string;
  align?: TextMark['align'];
  leading?: number;
}

export const LEADING = 1.38;
const HALF_CAP_HEIGHT = 0.35;
// Control codes and broken pairs are not valid in SVG, and direction overrides would reorder the words around them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u00ad\u200b\u202a-\u202e\u2066-\u2069\ufffe\uffff]/gu;
// A line may end after a space or a hyphen, or between Chinese or Japanese characters.
const WORD = /[\u3040-\u9fff]\p{M}*[\u3001\u3002\uff01-\uff1f]? ?|[^ \u3040-\u9fff-]+-* ?|-+ ?| /gu;

const printable = (text: string): string =>
  text.replace(/\s/g, ' ').replace(UNPRINTABLE, '').replace(/ {2,}/g, ' ').normalize('NFC');

export const wordsIn = ({ text, bold }: Span): Span[] =>
  (printable(text).match(WORD) ?? []).map((word) => ({ text: word, bold }));

export const inkWidth = ({ text, bold }: Span, size: number): number => widthOf({ text: text.trimEnd(), bold }, size);

function breakLines(spans: readonly Span[], size: number, width: number): Span[][] {
  const pieces = spans
    .flatMap(wordsIn)
    .flatMap((word) =>
      inkWidth(word, size) > width ? clustersOf(word.text).map((text) => ({ ...word, text })) : [word],
    );
  const lines: Span[][] = [];
  let used = Infinity;
  for (const piece of pieces) {
    if (used + inkWidth(piece, size) > width) {
      if (piece.text === ' ') continue;
      lines.push([]);
      used = 0;
    }
    const current = lines[lines.length - 1]!;
    const last = current[current.length - 1];
    if (last && last.bold === piece.bold) last.text += piece.text;
    else current.push({ ...piece });
    used += widthOf(piece, size);
  }
  return lines.map((words) => words.map((span, i) => (words[i + 1] ? span : { ...span, text: span.text.trimEnd() })));
}

/** Sets text in lines no wider than `width`. */
export function typeset(content: string | readonly Span[], style: TypeStyle): Block {
  const { size, width, bold, colour = INK, align = 'start', leading = LEADING } = style;
  const spans = typeof content === 'string' ? [{ text: content, bold }] : content;
  const x = { start: 0, middle: width / 2, end: width }[align];
  const marks = breakLines(spans, size, width).map((words, index): TextMark => {
    const y = size * ((index + 0.5) * leading + HALF_CAP_HEIGHT);
    return { kind: 'text', x, y, spans: words, size, colour, align };
  });
  return { height: marks.length * size * leading, marks };
}
