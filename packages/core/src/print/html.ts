import { FONTS } from './fonts.generated';
import type { Printout } from './layout';
import { pageSvg } from './svg';

/** Each sheet stops this far short of the paper's foot, in its empty margin: a full-height box adds a blank page. */
const SLACK = 20;

const fontFace = (weight: string, base64: string) =>
  `@font-face{font-family:Lexend;font-weight:${weight};src:url(data:font/ttf;base64,${base64})}`;

/**
 * A page that needs nothing from outside, to be printed with no margins on `paper`.
 * Sheets are sized by the paper's width, because iOS and Android disagree on how long a CSS point is.
 */
export function printoutHtml({ paper, pages }: Printout): string {
  const sheet = { width: paper.width, height: paper.height - SLACK };
  const style = [
    fontFace('normal', FONTS.regular),
    fontFace('bold', FONTS.bold),
    '@page{margin:0}body{margin:0}',
    `div{position:relative;overflow:hidden;padding-top:${(100 * sheet.height) / sheet.width}%}`,
    'div+div{page-break-before:always}',
    'svg{position:absolute;top:0;left:0;width:100%;height:100%;text-rendering:geometricPrecision;font-variant-ligatures:none}',
  ].join('');
  const body = pages.map((marks) => `<div>${pageSvg(marks, sheet)}</div>`).join('');
  const head = `<meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${style}</style>`;
  return `<!DOCTYPE html><html lang="en"><head>${head}</head><body>${body}</body></html>`;
}
