import { PICTURE_UNITS, pictureBody } from '../pictures/art';
import { INK, type Mark, type Stroke, type TextMark } from './marks';
import { runsOf, widthOf, type Run } from './measure';
import type { Paper } from './paper';

/** A run drawn as an image. Lengths are in ems, and `pad` is the clear space on each side of its `width`. */
export interface RunImage {
  dataUrl: string;
  width: number;
  ascent: number;
  height: number;
  pad: number;
}

/** Needed where the SVG's reader has no font but Lexend. */
export type RunPainter = (run: Run, colour: string) => RunImage;

const escapeXml = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

function tag(name: string, attributes: Record<string, string | number | undefined>, inner = ''): string {
  const written = Object.entries(attributes).map(([key, value]) => {
    if (value === undefined) return '';
    return ` ${key}="${typeof value === 'number' ? Number(value.toFixed(3)) : escapeXml(value)}"`;
  });
  return `<${name}${written.join('')}>${inner}</${name}>`;
}

const strokeOf = ({ weight, colour = INK, dashed }: Stroke) => ({
  stroke: colour,
  'stroke-width': weight,
  'stroke-dasharray': dashed ? '2.5 2' : undefined,
});

// An isolate keeps the numbers and full stop after an Arabic name from being drawn before it.
const runSpan = ({ text, bold, rightToLeft }: Run) =>
  tag('tspan', { 'font-weight': bold ? 'bold' : undefined }, escapeXml(rightToLeft ? `\u2067${text}\u2069` : text));

function textLine({ size, colour }: TextMark, runs: readonly Run[], x: number, anchor: TextMark['align']): string {
  const style = { 'font-family': 'Lexend, sans-serif', 'font-size': size, fill: colour, 'text-anchor': anchor };
  return tag('text', { x, y: 0, ...style, 'xml:space': 'preserve' }, runs.map(runSpan).join(''));
}

function paintedLine(mark: TextMark, runs: readonly Run[], paint: RunPainter): string {
  const { size, colour, align } = mark;
  const pieces = runs.map((run) => {
    const image = run.foreign ? paint(run, colour) : undefined;
    return { run, image, width: image ? image.width * size : widthOf(run, size) };
  });
  let next = -pieces.reduce((sum, piece) => sum + piece.width, 0) * { start: 0, middle: 0.5, end: 1 }[align];
  return pieces
    .map(({ run, image, width }) => {
      const x = next;
      next += width;
      if (!image) return textLine(mark, [run], x, 'start');
      const pad = image.pad * size;
      const area = { x: x - pad, y: -image.ascent * size, width: width + 2 * pad, height: image.height * size };
      return tag('image', { ...area, preserveAspectRatio: 'none', href: image.dataUrl });
    })
    .join('');
}

function drawText(mark: TextMark, paint?: RunPainter): string {
  const runs = mark.spans.flatMap(runsOf);
  const needsPaint = paint && runs.some((run) => run.foreign);
  const inner = needsPaint ? paintedLine(mark, runs, paint) : textLine(mark, runs, 0, mark.align);
  const transform = `translate(${mark.x.toFixed(2)} ${mark.y.toFixed(2)})${mark.turned ? ' rotate(-90)' : ''}`;
  return tag('g', { transform }, inner);
}

function draw(mark: Mark, paint?: RunPainter): string {
  if (mark.kind === 'text') return drawText(mark, paint);
  const { x, y, width, height } = mark;
  switch (mark.kind) {
    case 'box':
      return tag('rect', { x, y, width, height, rx: mark.radius, fill: mark.filled ? INK : 'none', ...strokeOf(mark) });
    case 'line':
      return tag('line', { x1: x, y1: y, x2: x + width, y2: y + height, 'stroke-linecap': 'round', ...strokeOf(mark) });
    case 'picture': {
      const transform = `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${(width / PICTURE_UNITS).toFixed(4)})`;
      return tag('g', { transform }, pictureBody(mark.id));
    }
  }
}

/** One page as SVG, in points. Both kinds of export draw from this. */
export function pageSvg(marks: readonly Mark[], { width, height }: Paper, paint?: RunPainter): string {
  const root = { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}` };
  return tag('svg', root, marks.map((mark) => draw(mark, paint)).join(''));
}
