import { DomUtils, ElementType, parseDocument } from 'htmlparser2';
import { asPower, rowLines } from './tidy';

type Document = ReturnType<typeof parseDocument>;
type Node = Document['children'][number];
export type Element = ReturnType<typeof DomUtils.findAll>[number];

/** What one format calls the things that every document has. Names are without their namespace prefix. */
export interface Dialect {
  paragraphs: readonly string[];
  row: string;
  cells: readonly string[];
  lineBreak: string;
  spaces: readonly string[];
  isHidden(element: Element): boolean;
  isRaised?(element: Element): boolean;
  /** The bullet or number that this element puts before its first line. */
  marker(element: Element): string;
}

export const parseXml = (xml: string): Document => parseDocument(xml, { xmlMode: true });
export const nameOf = (element: Element): string => element.name.slice(element.name.indexOf(':') + 1);
const isElement = (node: Node): node is Element => node.type === ElementType.Tag;
export const childrenOf = (element: Element): Element[] => element.children.filter(isElement);
export const findAll = (root: Document | Element, name: string): Element[] =>
  DomUtils.findAll((element) => nameOf(element) === name, root.children);

function inlineText(node: Node, dialect: Dialect): string {
  if (node.type === ElementType.Text) return node.data.replace(/\s+/g, ' ');
  if (!isElement(node) || dialect.isHidden(node)) return '';
  const name = nameOf(node);
  if (name === dialect.lineBreak) return '\n';
  if (dialect.spaces.includes(name)) return ' ';
  if (name === dialect.row) {
    const cells = childrenOf(node).filter((cell) => dialect.cells.includes(nameOf(cell)));
    return `\n${rowLines(cells.map((cell) => linesOf(cell, dialect))).join('\n')}\n`;
  }
  const text = node.children.map((child) => inlineText(child, dialect)).join('');
  if (dialect.isRaised?.(node)) return asPower(text);
  return dialect.paragraphs.includes(name) ? `\n${dialect.marker(node)}${text.trim()}\n` : text;
}

/** One line for each paragraph, heading, list item and table row, in document order. */
export const linesOf = (root: Document | Element, dialect: Dialect): string[] =>
  root.children
    .map((child) => inlineText(child, dialect))
    .join('')
    .split('\n');
