// The whole vocabulary of a page. Lengths are points, measured from the top left.

export const INK = '#1d2624';
export const SOFT_INK = '#4a5451';
export const RULE = '#8b938f';

export interface Span {
  text: string;
  bold?: boolean;
}

/** One line of type, whose baseline is at `y`. */
export interface TextMark {
  kind: 'text';
  x: number;
  y: number;
  spans: Span[];
  size: number;
  colour: string;
  align: 'start' | 'middle' | 'end';
  /** Reads from bottom to top. */
  turned?: boolean;
}

export interface Stroke {
  weight: number;
  colour?: string;
  dashed?: boolean;
}

interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type BoxMark = { kind: 'box'; radius?: number; filled?: boolean } & Area & Stroke;
/** Runs from (x, y) to (x + width, y + height). */
type LineMark = { kind: 'line' } & Area & Stroke;
type PictureMark = { kind: 'picture'; id: string } & Area;
export type Mark = TextMark | BoxMark | LineMark | PictureMark;

/** Marks that move together. */
export interface Block {
  height: number;
  marks: Mark[];
}

/** A block in the flow of a page. It is split only when it is taller than a page. */
export interface Row extends Block {
  /** Space above, dropped at the top of a page. */
  gap?: number;
  keepWithNext?: boolean;
  /** Drawn first when this row opens a page: a table's column heads. */
  reprise?: Block;
  /** Drawn at the foot of the page that this row lands on. */
  footnote?: Block;
}

/** What a shape is drawn in. */
export interface Frame {
  width: number;
  /** The height left under the header of the first page. */
  room: number;
  /** The size of body type, which every other length follows. */
  size: number;
  /** Space is short, so a shape takes its most compact form. */
  tight: boolean;
  /** The number of the section's first step. */
  from?: number;
}

export const shift = (marks: readonly Mark[], x: number, y: number): Mark[] =>
  marks.map((mark) => ({ ...mark, x: mark.x + x, y: mark.y + y }));

export const at = (block: Block, x: number, y = 0): Block => ({
  height: block.height + y,
  marks: shift(block.marks, x, y),
});

/** Centres a block in a band of the given height. */
export const centred = (block: Block, x: number, height: number): Block => at(block, x, (height - block.height) / 2);

export const overlay = (...blocks: Block[]): Block => ({
  height: Math.max(0, ...blocks.map((block) => block.height)),
  marks: blocks.flatMap((block) => block.marks),
});

/** One block under another. Empty ones take no space. */
export function stack(blocks: readonly Block[], gap = 0): Block {
  let top = 0;
  const placed = blocks
    .filter((block) => block.height > 0)
    .map((block) => {
      const moved = at(block, 0, top);
      top = moved.height + gap;
      return moved;
    });
  return overlay(...placed);
}

export const space = (height: number): Block => ({ height, marks: [] });

export const box = (width: number, height: number, style: Omit<BoxMark, 'kind' | keyof Area>): Block => ({
  height,
  marks: [{ kind: 'box', x: 0, y: 0, width, height, ...style }],
});

export const line = (width: number, height: number, stroke: Stroke): Block => ({
  height,
  marks: [{ kind: 'line', x: 0, y: 0, width, height, ...stroke }],
});

export const hairline = (width: number, height = 0): Block => line(width, height, { weight: 0.6, colour: RULE });
