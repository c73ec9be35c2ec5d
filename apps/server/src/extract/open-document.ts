import { LIMITS } from './limits';
import { findAll, linesOf, nameOf, parseXml, type Dialect, type Element } from './markup';
import { Refusal } from './refusal';
import { BULLET } from './tidy';

const HIDDEN = ['tracked-changes', 'annotation', 'note', 'binary-data', 'desc', 'title', 'forms'];
const FURNITURE = ['page-number', 'footer', 'header', 'date-time'];

const OPEN_DOCUMENT: Dialect = {
  paragraphs: ['p', 'h', 'list-item'],
  row: 'table-row',
  cells: ['table-cell'],
  lineBreak: 'line-break',
  spaces: ['s', 'tab'],
  isHidden: (element) =>
    HIDDEN.includes(nameOf(element)) || FURNITURE.includes(element.attribs['presentation:class'] ?? ''),
  marker: (element) => (nameOf(element) === 'list-item' ? BULLET : ''),
};

/** The position is "super", "sub" or a percentage above the line. */
const raisesText = (style: Element) =>
  findAll(style, 'text-properties').some(({ attribs }) => /^(super|[1-9])/.test(attribs['style:text-position'] ?? ''));

/** Text documents (.odt) and presentations (.odp). */
export function readOpenDocument(readPart: (path: string) => string): string[] {
  if (readPart('META-INF/manifest.xml').includes('encryption-data')) throw new Refusal('password');
  const content = parseXml(readPart('content.xml'));
  const [body] = findAll(content, 'body');
  if (!body) throw new Refusal('damaged');
  if (findAll(body, 'page').length > LIMITS.pages) throw new Refusal('pages');
  const raisedStyles = new Set(
    findAll(content, 'style')
      .filter(raisesText)
      .map(({ attribs }) => attribs['style:name']),
  );
  const isRaised = (element: Element) =>
    nameOf(element) === 'span' && raisedStyles.has(element.attribs['text:style-name']);
  return linesOf(body, { ...OPEN_DOCUMENT, isRaised });
}
