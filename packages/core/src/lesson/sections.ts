// A published lesson carries whole sections that nobody teaches from: notes, answer keys and standards.
import { isSetAside, isTimed, labelKind, splitLeadIn } from './labels';
import { withoutMarkup, type Line } from './lines';

const TEACHERS_PART = /^(?:educator|teacher)(?:['’]s)? (?:section|pages?)$/i;
const PUPILS_PART = /^(?:lear?ner|student|pupil)(?:['’]s)? (?:section|pages?)$/i;
const ANSWER_KEY = /^(?:memorandum|answers|answer key|mark scheme|solutions)$/i;
const OPENS_THE_STANDARDS = /^(?:LO ?\d|learning outcome|assess?e?ment standard)/i;
const THE_LESSON_ITSELF = /\b(?:procedures?|flow|sequence|agenda|lesson (?:plan|outline|steps)|instructor)/i;
const CLOSING_STAGE = /^(?:plenary|exit|closure|wrap)/i;

const textOf = (line?: Line) => withoutMarkup(line?.raw ?? '').replace(/\s*:$/, '');
const kindOf = (line: Line) => labelKind(textOf(line)) ?? splitLeadIn(line.raw)?.kind;
const isStage = (line: Line) => /phase|activity/.test(kindOf(line) ?? '') || isTimed(line.raw);
const labelOf = (line: Line) => (splitLeadIn(line.raw)?.label ?? textOf(line)).toLowerCase();

function linesAfter(lines: readonly Line[], at: number, ends: (line: Line) => boolean): Line[] {
  let end = at + 1;
  while (end < lines.length && !ends(lines[end]!)) end++;
  return lines.slice(at + 1, end);
}

/** Each Markdown heading below the title, with all that is under it. */
const sectionsOf = (lines: readonly Line[]) =>
  lines.flatMap((heading, at) =>
    heading.level && at > 0
      ? { heading, under: linesAfter(lines, at, ({ level = 9 }) => level <= heading.level!) }
      : [],
  );

function underHeadings(lines: readonly Line[]): Line[] {
  const sections = sectionsOf(lines);
  const stagesIn = (under: readonly Line[]) => under.filter((line) => line.level && isStage(line)).length;
  const proper = sections.find(({ heading, under }) => THE_LESSON_ITSELF.test(heading.raw) && stagesIn(under) >= 3);
  return sections.flatMap(({ heading, under }) => {
    const kind = kindOf(heading);
    if (ANSWER_KEY.test(textOf(heading))) return under;
    if (stagesIn(under) > 0) return [];
    // The teaching may follow a list of aims or materials with no heading of its own.
    if (kind === 'goal' || kind === 'materials') return under[0]?.level ? under : [];
    const isBesideIt = heading.level === proper?.heading.level && !kind && !isStage(heading);
    return isSetAside(kind) || isBesideIt ? under : [];
  });
}

function teachersPart(lines: readonly Line[]): Line[] {
  const [from, to] = [TEACHERS_PART, PUPILS_PART].map((part) => lines.findIndex((line) => part.test(textOf(line))));
  return from! >= 0 ? lines.slice(from, Math.max(to!, 0)) : [];
}

/** Standards and answers at the end have headings of their own, and repeat the lesson's. */
function closingMatter(lines: readonly Line[]): Line[] {
  const start = lines.findIndex((line, at) => {
    const opensStandards = /^assessment$/i.test(textOf(line)) && OPENS_THE_STANDARDS.test(textOf(lines[at + 1]));
    return at > lines.length / 10 && (opensStandards || ANSWER_KEY.test(textOf(line)));
  });
  if (start < 0) return [];
  const seen = new Set(lines.slice(0, start).map(labelOf));
  const hasActivities = lines.slice(0, start).some((line) => kindOf(line) === 'activity');
  const resumes = (line: Line) =>
    !seen.has(labelOf(line)) &&
    isStage(line) &&
    (line.level !== undefined || CLOSING_STAGE.test(line.raw) || (hasActivities && kindOf(line) === 'activity'));
  return linesAfter(lines, start, resumes);
}

/** The lines of every section that stands beside the lesson. */
export function linesBeside(lines: readonly Line[]): ReadonlySet<Line> {
  const beside = new Set([...teachersPart(lines), ...underHeadings(lines)]);
  return new Set([...beside, ...closingMatter(lines.filter((line) => !beside.has(line)))]);
}
