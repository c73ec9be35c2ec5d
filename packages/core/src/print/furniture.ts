// What surrounds the sections: headers, notes, headings and the foot of the page.
import { cut, shorten } from '../text/words';
import type { PrintJob } from './job';
import { at, box, centred, hairline, line, overlay, RULE, SOFT_INK, space, stack } from './marks';
import type { Block, Frame, Row, Span } from './marks';
import { inkWidth, typeset } from './type';

const SMALL = 9;
const NAME_LIMIT = 60;
const DEMO_LABEL = 'Demo result';
const PICTURE_CREDIT = 'Pictures: OpenMoji (openmoji.org), CC BY-SA 4.0';

function dateLine({ date, region }: PrintJob): string {
  const locale = region?.toUpperCase() === 'US' ? 'en-US' : 'en-GB';
  return new Date(date).toLocaleDateString(locale, { day: 'numeric', month: 'long', year: 'numeric' });
}

function topLine(job: PrintJob, width: number): Block {
  const style = { size: SMALL, width, colour: SOFT_INK };
  return overlay(typeset(job.toolName, { ...style, bold: true }), typeset(dateLine(job), { ...style, align: 'end' }));
}

/** The child's name in an outline, like the label on a peg or a tray. */
function nameTag(name: string, largest: number, widest: number): Block & { width: number } {
  const text = cut(name, NAME_LIMIT);
  const widthAt = (size: number) => inkWidth({ text, bold: true }, size) + 1;
  const size = widthAt(largest) + 24 <= widest ? largest : largest * 0.7;
  const width = Math.min(widest, widthAt(size) + 24);
  const words = typeset(text, { size, width: width - 24, bold: true, align: 'middle', leading: 1.3 });
  return { width, ...overlay(box(width, words.height + 10, { weight: 1.2, radius: 8 }), at(words, 12, 5)) };
}

/** Tool, date, title and name. Pages after the first have it at a smaller `size`. */
export function header(job: PrintJob, title: string, width: number, size: number): Block {
  const name = job.childName?.trim();
  const tag = name ? nameTag(name, Math.max(size, 14), width * 0.42) : { width: 0, ...space(0) };
  const words = shorten(title, 160);
  const set = (each: number) =>
    typeset(words, { size: each, width: width - tag.width - 14, bold: true, leading: 1.22 });
  const titled = set(size).marks.length > 1 ? set(Math.max(12, size * 0.8)) : set(size);
  const height = Math.max(titled.height, tag.height);
  const main = overlay(centred(titled, 0, height), centred(tag, width - tag.width, height));
  return stack([topLine(job, width), space(3), main, space(7), at(line(width, 0, { weight: 1.2 }), 0, 1), space(12)]);
}

export function noteRows(notes: readonly string[], width: number, size: number): Row[] {
  return notes.map((note) => {
    const words = typeset(note, { size: Math.min(SMALL, size), width: width - 16, colour: SOFT_INK });
    const outline = box(width, words.height + 8, { weight: 0.7, colour: RULE, radius: 4, dashed: true });
    return { gap: 4, ...overlay(outline, at(words, 8, 4)) };
  });
}

export function headingRow(heading: string, { width, size, tight }: Frame): Row {
  const words = typeset(heading, { size: size * 1.2, width, bold: true, leading: 1.25 });
  return { ...words, gap: size * (tight ? 1 : 1.6), keepWithNext: true };
}

export const footnote = (text: readonly Span[], width: number): Block =>
  stack([at(hairline(width / 4), 0, 1), typeset(text, { size: 8, width, colour: SOFT_INK })], 3);

/** Any page may be handed out alone, so each one says that it is a demo. */
export function footer({ doc }: PrintJob, page: number, pages: number, hasPictures: boolean, width: number): Block {
  const demo = doc.notes.some((note) => note.startsWith(DEMO_LABEL)) ? DEMO_LABEL : '';
  return overlay(
    typeset(hasPictures ? PICTURE_CREDIT : '', { size: 6.5, width, colour: SOFT_INK, leading: 1.7 }),
    typeset(demo, { size: 8, width, bold: true, colour: SOFT_INK, align: 'middle' }),
    typeset(pages > 1 ? `Page ${page} of ${pages}` : '', { size: 8, width, colour: SOFT_INK, align: 'end' }),
  );
}
