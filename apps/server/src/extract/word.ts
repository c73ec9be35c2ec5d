import { zipSync } from 'fflate';
import mammoth from 'mammoth';
import { linesOf, parseXml, type Dialect, type Element } from './markup';
import { BULLET } from './tidy';

function listMarker(item: Element): string {
  const list = item.parent as Element;
  return list.name === 'ol' ? `${list.children.indexOf(item) + 1}. ` : BULLET;
}

const HTML: Dialect = {
  paragraphs: ['p', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'li'],
  row: 'tr',
  cells: ['td', 'th'],
  lineBreak: 'br',
  spaces: [],
  // The links to and from footnotes.
  isHidden: (element) => /^#(?:foot|end)note-/.test(element.attribs.href ?? ''),
  isRaised: (element) => element.name === 'sup',
  marker: (element) => (element.name === 'li' ? listMarker(element) : ''),
};

/** Mammoth gets a fresh zip of the parts that passed the size cap, so it never unpacks the upload itself. */
export async function readWord(parts: Record<string, Uint8Array>): Promise<string[]> {
  const { value } = await mammoth.convertToHtml(
    { buffer: Buffer.from(zipSync(parts, { level: 0 })) },
    { convertImage: mammoth.images.imgElement(async () => ({ src: '' })), includeEmbeddedStyleMap: false },
  );
  return linesOf(parseXml(value), HTML);
}
