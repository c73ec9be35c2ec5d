import { PICTURE_UNITS, pictureBody } from '../pictures/art';
import { isPhoto } from '../shapes/photo';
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

const weightOf = ({ bold }: Run) => ({ 'font-weight': bold ? 'bold' : undefined });

/** For a web view, which places the runs itself and falls back on the device's fonts. */
function flowedLine({ align }: TextMark, runs: readonly Run[]): string {
  // An isolate keeps the numbers after an Arabic name from being drawn before it.
  const isolated = (run: Run) => (run.rightToLeft ? `\u2067${run.text}\u2069` : run.text);
  const spans = runs.map((run) => tag('tspan', weightOf(run), escapeXml(isolated(run))));
  return tag('text', { 'text-anchor': align }, spans.join(''));
}

/** For a PDF writer, which has only Lexend and keeps no space between runs: each is given its place. */
function placedLine({ size, colour, align }: TextMark, runs: readonly Run[], paint: RunPainter): string {
  const pieces = runs.map((run) => {
    const image = run.foreign ? paint(run, colour) : undefined;
    return { run, image, width: image ? image.width * size : widthOf(run, size) };
  });
  let next = -pieces.reduce((sum, piece) => sum + piece.width, 0) * { start: 0, middle: 0.5, end: 1 }[align];
  const drawn = pieces.map(({ run, image, width }) => {
    const x = next;
    next += width;
    if (!image) {
      const indent = run.text.startsWith(' ') ? widthOf({ ...run, text: ' ' }, size) : 0;
      return tag('text', { x: x + indent, ...weightOf(run) }, escapeXml(run.text.trim()));
    }
    const pad = image.pad * size;
    const area = { x: x - pad, y: -image.ascent * size, width: width + 2 * pad, height: image.height * size };
    return tag('image', { ...area, preserveAspectRatio: 'none', href: image.dataUrl });
  });
  return drawn.join('');
}

function drawText(mark: TextMark, paint?: RunPainter): string {
  const runs = mark.spans.flatMap(runsOf);
  const transform = `translate(${mark.x.toFixed(2)} ${mark.y.toFixed(2)})${mark.turned ? ' rotate(-90)' : ''}`;
  const style = { 'font-family': 'Lexend, sans-serif', 'font-size': mark.size, fill: mark.colour };
  return tag('g', { transform, ...style }, paint ? placedLine(mark, runs, paint) : flowedLine(mark, runs));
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
      if (isPhoto(mark.id)) return tag('image', { x, y, width, height, href: mark.id });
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
