import { Lexer, type MarkedToken } from 'marked';
import { oneLine } from '../text/words';
import { readAnnotation, type Annotation } from './annotations';
import { CARDS_HEADING, type Doc, type ItemContent, type Section, type Shape } from './doc';

/** Everything between one heading and the next. */
interface Part {
  heading: string;
  contents: ItemContent[];
  shape: Shape;
  columns?: string[];
  annotation: Annotation;
}

const CARD_HEADING = /^step \d+\b[\s:.–-]*/i;
const LABELLED = /^\*\*((?:\\.|[^\\*])+):\*\* ([^]+)$/;

// Inline Markdown is not parsed, so links, HTML and 3*4 stay as typed. Only escapes and bold marks go.
const plain = (markdown: string) => oneLine(markdown.replace(/\\([!-/:-@[-`{-~])|\*\*/g, '$1'));

function content(markdown: string): ItemContent {
  const [, label, text] = LABELLED.exec(markdown.trim()) ?? [];
  return label && text ? { label: plain(label), text: plain(text) } : { text: plain(markdown) };
}

// The lexer overflows the stack on thousands of nested quotes or lists, and no result nests at all.
// A blank that Markdown takes for text, and that `oneLine` takes out again, keeps each block flat.
const SHIELD = '\ufeff';
const NESTED = /^((?:[-*+]|\d+[.)])[ \t]+)(?=>|(?:[-*+]|\d+[.)])[ \t])/gm;

function blocks(markdown: string): MarkedToken[] {
  const shielded = markdown
    .replace(/\r\n?/g, '\n')
    .replace(/^[ \t]+/gm, '')
    .replace(/^> ?/gm, `> ${SHIELD}`)
    .replace(NESTED, `$1${SHIELD}`);
  return new Lexer().blockTokens(shielded) as MarkedToken[];
}

function addBlock(part: Part, token: MarkedToken): void {
  const annotation = token.type === 'html' && readAnnotation(token.raw);
  if (annotation) {
    part.annotation = annotation;
  } else if (token.type === 'list') {
    part.shape = token.ordered ? 'steps' : 'list';
    for (const item of token.items) part.contents.push(content(item.text));
  } else if (token.type === 'table') {
    part.shape = 'table';
    part.columns = token.header.map((cell) => plain(cell.text));
    for (const row of token.rows) {
      const [text = '', ...cells] = row.map((cell) => plain(cell.text));
      part.contents.push({ text, cells });
    }
  } else if (token.type === 'blockquote') {
    const quote = oneLine(token.raw.replace(/^>/gm, ''));
    const last = part.contents[part.contents.length - 1];
    if (last && !last.quote) last.quote = quote;
    else if (quote) part.contents.push({ text: quote });
  } else if (token.type !== 'hr' && token.raw.trim()) {
    part.contents.push(content(token.raw));
  }
}

/** A card is one item, however another backend spread it over its heading and lines. */
function cardContents({ heading, contents }: Part): ItemContent[] {
  const text = contents.map((each) => each.text).join(' ') || heading.replace(CARD_HEADING, '');
  return text ? [{ ...contents[0], text }] : [];
}

function toSections(parts: Part[]): Section[] {
  const sections: Section[] = [];
  let count = 0;
  for (const part of parts) {
    const { items: unseen = [], page: _page, checked: _checked, ...head } = part.annotation;
    const isCard = !head.shape && CARD_HEADING.test(part.heading);
    const items = (isCard ? cardContents(part) : part.contents).map((each, index) => ({
      id: `read-${++count}`,
      ...each,
      ...unseen[index],
    }));
    const last = sections[sections.length - 1];
    if (isCard && last?.shape === 'cards') last.items.push(...items);
    else if (isCard) sections.push({ heading: CARDS_HEADING, shape: 'cards', items });
    else {
      const { heading, shape, columns } = part;
      sections.push({ heading, shape, ...(columns && { columns }), ...head, items });
    }
  }
  return sections;
}

/** Reads what `writeDoc` wrote, and makes the best of any other Markdown. Never throws. */
export function readDoc(markdown: string): Doc {
  const newPart = (heading: string): Part => ({ heading, contents: [], shape: 'paragraph', annotation: {} });
  const opening = newPart('');
  const parts: Part[] = [];
  const hasSections = /^## /m.test(markdown);
  for (const token of blocks(markdown)) {
    if (token.type !== 'heading') addBlock(parts[parts.length - 1] ?? opening, token);
    else if (
      token.depth === 1 &&
      !opening.heading &&
      parts.length === 0 &&
      (hasSections || !CARD_HEADING.test(token.text))
    )
      opening.heading = plain(token.text);
    else parts.push(newPart(plain(token.text)));
  }
  const { page, checked } = opening.annotation;
  const head = { title: opening.heading, ...(page && { page }), ...(checked && { checked }) };
  if (parts.length === 0 && opening.contents.length > 0) {
    return { ...head, notes: [], sections: toSections([{ ...opening, heading: '' }]) };
  }
  const notes = opening.contents.map(({ label, text }) => (label ? `${label}: ${text}` : text));
  return { ...head, notes, sections: toSections(parts) };
}
