import type { Section } from '../shapes/doc';
import { footer, header, headingRow, noteRows } from './furniture';
import type { PrintJob } from './job';
import { at, shift, stack, type Block, type Frame, type Mark, type Row } from './marks';
import { paginate } from './paginate';
import { MARGIN, paperFor, type Paper } from './paper';
import { DRAW } from './shapes';

/** Finished pages: every line is broken and placed, so whatever draws them has nothing to decide. */
export interface Printout {
  paper: Paper;
  pages: Mark[][];
}

// Sizes of body type. A part takes the largest that costs no extra page.
const SIZES = [13, 12, 11.5, 11, 10.5, 10];
const OWN_PAGE_SIZES = [17, 15, 14, ...SIZES];
const TIGHT_SIZES = [10.5, 10, 9.5, 9, 8.5, 8, 7.5];
const TITLE_SIZE = { first: 20, tight: 16, later: 12 };

/** Runs of sections that share pages. */
function partsOf(sections: readonly Section[]): Section[][] {
  const parts: Section[][] = [];
  sections.forEach((section, index) => {
    if (index === 0 || section.ownPage || sections[index - 1]!.ownPage) parts.push([]);
    parts[parts.length - 1]!.push(section);
  });
  return parts.length > 0 ? parts : [[]];
}

function sectionRows(section: Section, frame: Frame, headed: boolean): Row[] {
  const rows = DRAW[section.shape](section, frame);
  if (!headed || rows.length === 0) return rows;
  return [headingRow(section.heading, frame), { ...rows[0]!, gap: frame.size * 0.5 }, ...rows.slice(1)];
}

function layOutPart(job: PrintJob, sections: Section[], opens: boolean, paper: Paper): Block[] {
  const width = paper.width - 2 * MARGIN.side;
  const height = paper.height - MARGIN.top - MARGIN.bottom;
  const own = sections[0]?.ownPage ? sections[0] : undefined;
  // A page of its own may be handed to a pupil, and the title was written for staff. A table is a record, and needs it.
  const ownTitle = !opens && own && own.shape !== 'table' ? own.heading : undefined;
  const title = ownTitle ?? job.doc.title;
  const later = header(job, title, width, TITLE_SIZE.later);

  const attempt = (size: number, tight = false) => {
    const first = opens || own ? header(job, title, width, tight ? TITLE_SIZE.tight : TITLE_SIZE.first) : later;
    const headerOn = (index: number) => (index === 0 ? first : later);
    const notes = opens ? noteRows(job.doc.notes, { width, size, tight, room: height }) : [];
    const room = height - first.height - notes.reduce((sum, note) => sum + note.height + (note.gap ?? 0), 0);
    const isHeaded = (section: Section) => ownTitle === undefined && (section.shape !== 'cards' || sections.length > 1);
    const rows = sections.flatMap((section) => sectionRows(section, { width, room, size, tight }, isHeaded(section)));
    const bodies = paginate([...notes, ...rows], (index) => height - headerOn(index).height);
    return bodies.map((body, index) => stack([headerOn(index), body]));
  };

  const attempts = (own ? OWN_PAGE_SIZES : SIZES).map((size) => attempt(size));
  const best = attempts.reduce((kept, next) => (next.length < kept.length ? next : kept));
  if (job.doc.page !== 'single' || best.length === 1) return best;
  // What is too long even at the smallest size runs on: it is never cut.
  return TIGHT_SIZES.map((size) => attempt(size, true)).find((pages) => pages.length === 1) ?? best;
}

export function layOut(job: PrintJob): Printout {
  const paper = paperFor(job.region, job.doc.page === 'landscape');
  const bodies = partsOf(job.doc.sections).flatMap((part, index) => layOutPart(job, part, index === 0, paper));
  const pages = bodies.map(({ marks }, index) => {
    const hasPictures = marks.some((mark) => mark.kind === 'picture');
    const foot = footer(index + 1, bodies.length, hasPictures, paper.width - 2 * MARGIN.side);
    const footTop = paper.height - MARGIN.top - MARGIN.bottom + 9;
    return shift([...marks, ...at(foot, 0, footTop).marks], MARGIN.side, MARGIN.top);
  });
  return { paper, pages };
}
