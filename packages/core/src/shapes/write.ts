import { writeAnnotation } from './annotations';
import type { Doc, Item, Section } from './doc';

function escape(text: string): string {
  return text
    .replace(/[\\*_`[\]<>|~#]|&(?=#?\w+;)/g, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])(?= |$)/, '$1\\$2');
}

const words = ({ label, text }: Item) => (label ? `**${escape(label)}:** ${escape(text)}` : escape(text));
// A quote is not escaped: it has to stay the input's exact words, and the reader takes it raw.
const quoteBlock = ({ quote }: Item) => (quote ? [`> ${quote}`] : []);
const unseen = ({ id, picture, minutes, spares }: Item) => ({ id, picture, minutes, spares });
const unseenInRow = (item: Item) => ({ ...unseen(item), label: item.label, quote: item.quote });
const tableRow = (cells: string[]) => `| ${cells.map(escape).join(' | ')} |`;

function bodyBlocks({ shape, items, columns = [] }: Section): string[] {
  if (shape === 'table') {
    const rows = items.map((item) => tableRow([item.text, ...(item.cells ?? [])]));
    return [[tableRow(columns), `|${' --- |'.repeat(columns.length)}`, ...rows].join('\n')];
  }
  const marker = (index: number) => (shape === 'paragraph' ? '' : shape === 'steps' ? `${index + 1}. ` : '- ');
  return items.flatMap((item, index) => [marker(index) + words(item), ...quoteBlock(item)]);
}

function sectionBlocks(section: Section): string[] {
  const { heading, shape, meter, ownPage, items } = section;
  if (shape === 'cards') {
    return items.flatMap((item, index) => [
      `## Step ${index + 1}\n${words(item)}`,
      ...quoteBlock(item),
      writeAnnotation({ items: [unseen(item)] }),
    ]);
  }
  const annotation = writeAnnotation({
    shape,
    meter,
    ownPage,
    items: items.map(shape === 'table' ? unseenInRow : unseen),
  });
  return [`## ${escape(heading)}`, ...bodyBlocks(section), annotation];
}

/** The one stored record of a result. `readDoc` gives the same Doc back. */
export function writeDoc({ title, notes, page, checked, sections }: Doc): string {
  const blocks = [
    ...(title ? [`# ${escape(title)}`] : []),
    ...notes.map(escape),
    ...(page || checked ? [writeAnnotation({ page, checked })] : []),
    ...sections.flatMap(sectionBlocks),
  ];
  return `${blocks.join('\n\n')}\n`;
}
