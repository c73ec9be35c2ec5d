import type { RunImage, RunPainter } from '@inclusive/core/print/svg';

/** Pixels to the em: 300 dots an inch for the largest type on a page. */
const EM = 120;
// Room, in ems, for the tallest stacks of marks, as in Urdu and Burmese.
const [ASCENT, HEIGHT, PAD] = [1.4, 2.1, 0.25];

const paint: RunPainter = ({ text, bold, rightToLeft }, colour) => {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d')!;
  const font = `${bold ? 600 : 400} ${EM}px sans-serif`;
  context.font = font;
  const width = Math.ceil(context.measureText(text).width);
  // Sizing a canvas resets its context.
  Object.assign(canvas, { width: width + 2 * PAD * EM, height: HEIGHT * EM });
  Object.assign(context, { font, fillStyle: colour, textAlign: 'left', direction: rightToLeft ? 'rtl' : 'ltr' });
  context.fillText(text, PAD * EM, ASCENT * EM);
  return { dataUrl: canvas.toDataURL('image/png'), width: width / EM, ascent: ASCENT, height: HEIGHT, pad: PAD };
};

/** Has the browser shape and draw what Lexend lacks. A run that recurs, such as a name, is drawn once. */
export function createRunPainter(): RunPainter {
  const painted = new Map<string, RunImage>();
  return (run, colour) => {
    const key = JSON.stringify([run, colour]);
    const image = painted.get(key) ?? paint(run, colour);
    painted.set(key, image);
    return image;
  };
}
