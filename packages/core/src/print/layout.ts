import type { Section } from '../shapes/doc';
import { footer, header, headingRow, noteRows } from './furniture';
import { handoutTitle, isHandout } from './handout';
import type { PrintJob } from './job';
import { at, shift, stack, type Block, type Frame, type Mark, type Row } from './marks';
import { firstNumber } from './numbering';
import { paginate, roomFor } from './paginate';
import { MARGIN, paperFor, type Paper } from './paper';
import { DRAW } from './shapes';
import { DRAW_CARDS } from './shapes/card-layouts';

/** Finished pages: every line is broken and placed, so whatever draws them has nothing to decide. */
export interface Printout {
  paper: Paper;
  pages: Mark[][];
}

interface Setting {
  /** The size of body type. */
  size: number;
  tight?: boolean;
  /** A section of up to about half a page starts a new page rather than straddle two. */
  whole?: boolean;
}

const settings = (sizes: number[], more?: Partial<Setting>): Setting[] => sizes.map((size) => ({ size, ...more }));

// Best first. A part takes the first setting that costs no extra page.
const STAFF = [...settings([13, 12, 11], { whole: true }), ...settings([13, 12, 11.5, 11, 10.5, 10])];
// A child gets a second page rather than small type.
const PUPIL = [...settings([17, 15, 14], { whole: true }), ...settings([14])];
const TIGHT = settings([10.5, 10, 9.5, 9, 8.5, 8, 7.5], { tight: true });
const TITLE_SIZE = { first: 20, tight: 16, later: 12 };

/** Sections that share pages come first, together. Each `ownPage` section follows, so that it can be taken off. */
function partsOf(sections: readonly Section[]): Section[][] {
  const shared = sections.filter((section) => !section.ownPage);
  const apart = sections.filter((section) => section.ownPage).map((section) => [section]);
  return shared.length === 0 && apart.length > 0 ? apart : [shared, ...apart];
}

/** A page with a picture by nearly every line is for a pupil. */
function isPictured(sections: readonly Section[]): boolean {
  const items = sections.flatMap((section) => section.items);
  return items.filter((item) => item.picture).length > items.length * 0.7;
}

/** A teacher's notes stay off a sheet that goes on a child's desk. */
function notesFor({ doc, mode }: PrintJob, sections: readonly Section[]): string[] {
  const isForAChild =
    isPictured(sections) ||
    sections.some(({ shape, ownPage }) => shape === 'cards' || shape === 'board' || (ownPage && shape !== 'table'));
  return isForAChild && mode !== 'student' ? [] : doc.notes;
}

function draw({ layout = 'page', childName = '' }: PrintJob, section: Section, frame: Frame): Row[] {
  if (section.shape !== 'cards' || layout === 'page' || section.items.length === 0)
    return DRAW[section.shape](section, frame);
  return DRAW_CARDS[layout](section.items, frame, childName);
}

function sectionRows(job: PrintJob, section: Section, frame: Frame, heading: string, whole = false): Row[] {
  const [first, ...rest] = draw(job, section, frame);
  if (!first) return [];
  const rows = heading ? [headingRow(heading, frame), { ...first, gap: frame.size * 0.5 }, ...rest] : [first, ...rest];
  if (section.shape === 'cards') return rows;
  // At the least, a section's last row is never alone on a page.
  const keptFrom = whole && roomFor(rows) < frame.room * 0.55 ? 0 : rows.length - 2;
  return rows.map((row, index) =>
    index >= keptFrom && index < rows.length - 1 ? { ...row, keepWithNext: true } : row,
  );
}

function layOutPart(job: PrintJob, sections: Section[], opens: boolean, paper: Paper): Block[] {
  const width = paper.width - 2 * MARGIN.side;
  const height = paper.height - MARGIN.top - MARGIN.bottom;
  // The result's title was written for staff.
  const handout = !opens && isHandout(sections[0]!) ? sections[0] : undefined;
  const title = handout ? handoutTitle(handout) : job.doc.title;
  const toolName = handout && handout.heading !== title ? `${job.toolName} · ${handout.heading}` : job.toolName;
  const headerAt = (size: number) => header({ ...job, toolName }, title, width, size);
  const later = headerAt(TITLE_SIZE.later);
  const headingOf = ({ shape, heading }: Section) =>
    handout || (shape === 'cards' && sections.length === 1) ? '' : heading;

  const attempt = ({ size, tight = false, whole }: Setting) => {
    const first = headerAt(tight ? TITLE_SIZE.tight : TITLE_SIZE.first);
    const headerOn = (index: number) => (index === 0 ? first : later);
    const notes = opens ? noteRows(notesFor(job, sections), width, size) : [];
    const frame = { width, size, tight, room: height - first.height - roomFor(notes) };
    const rows = sections.flatMap((section, index) =>
      sectionRows(job, section, { ...frame, from: firstNumber(sections, index) }, headingOf(section), whole),
    );
    const bodies = paginate([...notes, ...rows], (index) => height - headerOn(index).height);
    return bodies.map((body, index) => stack([headerOn(index), body]));
  };

  // A `single` result that is too long even at the smallest size runs on: it is never cut.
  const usual = handout || isPictured(sections) ? PUPIL : STAFF;
  let best: Block[] | undefined;
  for (const setting of job.doc.page === 'single' ? [...usual, ...TIGHT] : usual) {
    const pages = attempt(setting);
    if (pages.length === 1) return pages;
    if (!best || (pages.length < best.length && !setting.tight)) best = pages;
  }
  return best!;
}

export function layOut(job: PrintJob): Printout {
  const paper = paperFor(job.region, job.doc.page === 'landscape');
  const bodies = partsOf(job.doc.sections).flatMap((part, index) => layOutPart(job, part, index === 0, paper));
  const pages = bodies.map(({ marks }, index) => {
    const hasPictures = marks.some((mark) => mark.kind === 'picture');
    const foot = footer(job, index + 1, bodies.length, hasPictures, paper.width - 2 * MARGIN.side);
    const footTop = paper.height - MARGIN.top - MARGIN.bottom + 9;
    return shift([...marks, ...at(foot, 0, footTop).marks], MARGIN.side, MARGIN.top);
  });
  return { paper, pages };
}

/** Several results as one file. A file has one paper, so a wide result is set upright among upright ones. */
export function layOutAll(jobs: readonly PrintJob[]): Printout {
  const isWide = ({ doc }: PrintJob) => doc.page === 'landscape';
  const allWide = jobs.every(isWide);
  const fitted = jobs.map((job) => (isWide(job) && !allWide ? { ...job, doc: { ...job.doc, page: undefined } } : job));
  return { paper: paperFor(jobs[0]?.region, allWide), pages: fitted.flatMap((job) => layOut(job).pages) };
}
