import { cut } from '../../text/words';

export const QUOTE_LIMIT = 140;

// From the cleanest place to cut a sentence to the roughest.
const BREAKS = [
  /(?<!e\.g|i\.e)[;:.?!] | ?[—–] ?| - | \(|\) /g,
  /(?<!e\.g|i\.e)[;:.?!,] | ?[—–] ?| - | \(|\) /g,
  /(?<!e\.g|i\.e)[;:.?!,] | ?[—–] ?| - | \(|\) | (?=(?:and|but|so|because|while|which|before|after|until|when|using|then|that) )/g,
  / /g,
];

const tidyEnds = (piece: string) => piece.replace(/^(?:and|but|so|that) |^[\s,;:)—–-]{1,6}|[\s,;:(—–-]{1,6}$/g, '');

/** An exact piece of `quote` within the limit, cut at clauses where it can be, that keeps `from` up to `to`. */
export function excerpt(quote: string, from = 0, to = from + 1): string {
  if (quote.length <= QUOTE_LIMIT) return withoutStrayMark(quote);
  for (const pattern of BREAKS) {
    const breaks = [...quote.matchAll(pattern)];
    const starts = [0, ...breaks.map((match) => match.index + match[0].length)];
    const ends = [...breaks.map((match) => match.index), quote.length];
    const firstEnd = ends.find((end) => end >= to) ?? quote.length;
    const start = starts.find((at) => at <= from && firstEnd - at <= QUOTE_LIMIT);
    if (start === undefined) continue;
    const end = Math.max(...ends.filter((at) => at - start <= QUOTE_LIMIT));
    const piece = tidyEnds(quote.slice(start, end));
    if (piece.length >= 30) return withoutOpenBracket(piece, to - start);
  }
  return cut(quote.slice(from), QUOTE_LIMIT).trim();
}

function withoutOpenBracket(piece: string, keep: number): string {
  const open = piece.lastIndexOf('(');
  return open >= keep && open > piece.lastIndexOf(')') ? tidyEnds(piece.slice(0, open)) : piece;
}

/** A sentence from the middle of a speech or an aside keeps only one of its pair of marks. */
function withoutStrayMark(quote: string): string {
  const marks = quote.match(/["“”()]/g)?.length ?? 0;
  return marks === 1 && quote.length > 1 ? quote.replace(/^["“(]|["”)]$/, '').trim() : quote;
}
