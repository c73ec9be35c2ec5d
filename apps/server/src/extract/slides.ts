import { posix } from 'node:path';
import { LIMITS } from './limits';
import { childrenOf, findAll, linesOf, nameOf, parseXml, type Dialect, type Element } from './markup';
import { Refusal } from './refusal';
import { BULLET } from './tidy';

type ReadPart = (path: string) => string;

const FURNITURE = ['sldNum', 'ftr', 'hdr', 'dt'];
const placeholderType = (shape: Element) => findAll(shape, 'ph')[0]?.attribs.type ?? '';

const DRAWING: Dialect = {
  paragraphs: ['p'],
  row: 'tr',
  cells: ['tc'],
  lineBreak: 'br',
  spaces: [],
  isHidden: (element) =>
    ['Fallback', 'timing', 'tblPr', 'extLst'].includes(nameOf(element)) ||
    (nameOf(element) === 'sp' && FURNITURE.includes(placeholderType(element))),
  isRaised: (element) =>
    nameOf(element) === 'r' && childrenOf(element).some(({ attribs }) => Number(attribs.baseline) > 0),
  marker: (paragraph) => (['buChar', 'buAutoNum'].some((name) => findAll(paragraph, name).length > 0) ? BULLET : ''),
};

function linksFrom(path: string, readPart: ReadPart) {
  const { dir, base } = posix.parse(path);
  return findAll(parseXml(readPart(`${dir}/_rels/${base}.rels`)), 'Relationship').map(({ attribs }) => ({
    id: attribs.Id,
    type: posix.basename(attribs.Type ?? ''),
    path: posix.resolve('/', dir, attribs.Target ?? '').slice(1),
  }));
}

/** The title, wherever it is stacked, then the other shapes, then SmartArt and the speaker's notes. */
function slideLines(path: string, readPart: ReadPart): string[] {
  const slide = parseXml(readPart(path));
  const title = findAll(slide, 'sp').find((shape) => /^(?:title|ctrTitle)$/.test(placeholderType(shape)));
  const body = { ...DRAWING, isHidden: (element: Element) => element === title || DRAWING.isHidden(element) };
  const links = linksFrom(path, readPart);
  const attached = ['diagramData', 'notesSlide'].flatMap((type) => links.filter((link) => link.type === type));
  return [
    ...(title ? linesOf(title, DRAWING) : []),
    ...linesOf(slide, body),
    ...attached.flatMap((link) => linesOf(parseXml(readPart(link.path)), DRAWING)),
  ];
}

/** Slides come in the order that the presentation lists them, which need not be the order of their file names. */
export function readSlides(readPart: ReadPart): string[] {
  const presentation = 'ppt/presentation.xml';
  const paths = new Map(linksFrom(presentation, readPart).map((link) => [link.id, link.path]));
  const slides = findAll(parseXml(readPart(presentation)), 'sldId').flatMap(
    (slide) => (slide.attribs['r:id'] && paths.get(slide.attribs['r:id'])) || [],
  );
  if (slides.length > LIMITS.pages) throw new Refusal('pages');
  return slides.flatMap((path) => slideLines(path, readPart));
}
