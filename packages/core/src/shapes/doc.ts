/**
 * How a section is drawn. The set is closed: screen and page each draw every shape once, for all tools.
 *
 * paragraph: running text. list: bullets. steps: numbered, with tick boxes. cards: large steps, one heading each.
 * moves: advice under the lesson's own words. table: `text` is the row's head and `cells` the rest.
 * timeline: items with `minutes`. board: pictures with short labels, side by side. questions: with lines to write on.
 * reveal: `text` is hidden behind its `label` until asked for. meter: the section's `meter` above its items.
 */
export const SHAPES = [
  'paragraph',
  'list',
  'steps',
  'cards',
  'moves',
  'table',
  'timeline',
  'board',
  'questions',
  'reveal',
  'meter',
] as const;
export type Shape = (typeof SHAPES)[number];

/** One line of plain text in each string: never Markdown or HTML. */
export interface ItemContent {
  text: string;
  /** A short lead shown in bold: a lens, a term, "5 min", "First". */
  label?: string;
  /** The input's own words that this item came from, exact and unbroken. */
  quote?: string;
  /** An id from the picture catalogue. A reader that does not know the id shows no picture. */
  picture?: string;
  minutes?: number;
  cells?: string[];
}

export interface Item extends ItemContent {
  /** Unique in its Doc and kept through edits, so that ticks and replacements can point at it. */
  id: string;
  /** Checked alternatives, best first, that can take this item's place without a request. */
  spares?: ItemContent[];
}

export interface SectionHead {
  heading: string;
  shape: Shape;
  /** A table's column heads, starting with the one above the row heads. */
  columns?: string[];
  meter?: { used: number; total: number };
  /** Printed on a page of its own, such as a script for the pupil that must not share a sheet with staff notes. */
  ownPage?: boolean;
}

export interface Section extends SectionHead {
  items: Item[];
}

export const PAGE_STYLES = ['landscape', 'single'] as const;

export const CHECKS = ['affirming', 'whole', 'specific', 'quotes', 'reading'] as const;
export type Check = (typeof CHECKS)[number];

/** What the server's checks found. It holds only for the words as they were sent, so an edit takes it off. */
export interface Checked {
  /** Passed by every item. */
  passed: Check[];
  /** Failed by fixed wording, which is shown all the same. */
  failed?: Check[];
  /** An item failed, and had nothing to take its place. */
  lostAnItem?: boolean;
  /** The language model changed some items. */
  revised?: boolean;
}

export interface DocHead {
  title: string;
  /** Said once above the result: that it is a demo, rests on part of the input, or is a general answer. */
  notes: string[];
  /** `single` must print on one portrait page. */
  page?: (typeof PAGE_STYLES)[number];
  checked?: Checked;
}

export interface Doc extends DocHead {
  sections: Section[];
}

export const TITLE_LIMIT = 80;
export const CARD_LIMIT = 90;
export const CARDS_HEADING = 'Steps';

function mapContentText<T extends ItemContent>(content: T, change: (text: string) => string): T {
  const { text, label, quote, cells } = content;
  return {
    ...content,
    text: change(text),
    ...(label !== undefined && { label: change(label) }),
    ...(quote !== undefined && { quote: change(quote) }),
    ...(cells && { cells: cells.map((cell) => change(cell)) }),
  };
}

export function mapDocText(doc: Doc, change: (text: string) => string): Doc {
  return {
    ...doc,
    title: change(doc.title),
    notes: doc.notes.map((note) => change(note)),
    sections: doc.sections.map((section) => ({
      ...section,
      heading: change(section.heading),
      ...(section.columns && { columns: section.columns.map((column) => change(column)) }),
      items: section.items.map((item) => ({
        ...mapContentText(item, change),
        ...(item.spares && { spares: item.spares.map((spare) => mapContentText(spare, change)) }),
      })),
    })),
  };
}

/** Every word a reader sees, one item a line. */
export function docText(doc: Doc): string {
  const itemLine = ({ label, text, cells = [], quote }: Item) =>
    [label, text, ...cells, quote].filter(Boolean).join(' ');
  const body = doc.sections.flatMap((section) => [section.heading, ...section.items.map(itemLine)]);
  return [doc.title, ...doc.notes, ...body].join('\n');
}
