import { firstNumber } from '../print/numbering';
import { capitalise } from '../text/words';
import type { Doc, Item, Section, Shape } from './doc';

const NUMBERED: ReadonlySet<Shape> = new Set(['steps', 'cards', 'questions']);
const UNMARKED: ReadonlySet<Shape> = new Set(['paragraph', 'meter', 'table']);

function itemLines(
  { label, text, cells = [], quote, minutes }: Item,
  number: number,
  { shape, columns = [] }: Section,
) {
  const marker = NUMBERED.has(shape) ? `${number}. ` : UNMARKED.has(shape) ? '' : '• ';
  const lead = label ? `${capitalise(label)}${/[?!.:]$/.test(label) ? '' : ':'} ` : '';
  const time = minutes !== undefined && !label?.includes(`${minutes} min`) ? ` (${minutes} min)` : '';
  return [
    `${marker}${lead}${text}${time}`,
    ...(shape === 'moves' && quote ? [`  For: “${quote}”`] : []),
    ...cells.flatMap((cell, at) => (cell ? [`  ${[columns[at + 1], cell].filter(Boolean).join(': ')}`] : [])),
  ];
}

/** For pasting into a document or an email: no Markdown, and each table row as labelled lines. */
export function plainText({ title, notes, sections }: Doc): string {
  const blocks = sections.map((section, place) =>
    [
      section.heading,
      ...section.items.flatMap((item, index) => itemLines(item, firstNumber(sections, place) + index, section)),
    ]
      .filter(Boolean)
      .join('\n'),
  );
  return [title, ...notes, ...blocks].filter(Boolean).join('\n\n');
}
