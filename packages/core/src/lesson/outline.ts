// Walks a lesson's lines, keeping the teaching itself and setting aside standards, materials and notes.
import { isTiming, labelKind, splitLeadIn, type LabelKind } from './labels';
import { toLines, withoutMarkup, type Line } from './lines';
import { expandShorthand } from './shorthand';
import { firstWord, isImperative, isVerb } from './verbs';

export interface Passage extends Pick<Line, 'raw' | 'listed'> {
  heading?: string;
  /** What its lead-in, column or heading says it is. */
  kind?: LabelKind;
  /** Its label is on the same line or row, as in "Starter: quiz". */
  labelled?: boolean;
}

export interface Part {
  title: string;
  passages: Passage[];
}

export interface Outline {
  title: string;
  goals: string[];
  materials: string[];
  parts: Part[];
}

const SET_ASIDE: readonly (LabelKind | undefined)[] = ['goal', 'materials', 'assessment', 'aside'];
const STANDARD_CODE = /^\[?(?:LO|AS) ?\d|^[A-Z0-9]{1,5}(?:[.-][A-Z0-9]{1,8}){2,}\b|^\S+@\S+|©|^\(?adapted from/i;
const FRONT_MATTER = /^(?:grades?|year|module|unit|term|week|key stage|ks) ?\d+\W*$|^(?:name|date|class)\b\W*_{3}/i;

const asksSomething = (text: string) => /^(?:pupils|students|children|in pairs|talk to)\b/i.test(expandShorthand(text));

function looksLikeHeading(text: string, line: Line, next?: Line): boolean {
  if (line.marked) return true;
  const isShort = text.length <= 60 && text.split(' ').length <= 8 && !/[.?!,;…_]["”)]?$|[=+]/.test(text);
  if (!isShort || line.listed || line.column !== undefined || !/^[\p{Lu}\d"“]/u.test(text)) return false;
  const isCapitals = !/\p{Ll}/u.test(text) && /\p{Lu}{3}/u.test(text);
  const opensProse = next !== undefined && /[.?!:]["”)*]*$/.test(next.raw) && !/:$/.test(text);
  return isCapitals || (opensProse && !isImperative(text) && !asksSomething(text));
}

/** A list of aims or materials with no heading after it ends where the teaching starts. */
const resumesLesson = (text: string, line: Line, previous?: Line) =>
  (line.listed === 'number' && previous?.listed === 'bullet' && isVerb(firstWord(text))) ||
  (!line.listed && previous?.listed !== undefined && isImperative(text));

export function outline(source: string): Outline {
  const found: Outline = { title: '', goals: [], materials: [], parts: [{ title: '', passages: [] }] };
  const lines = toLines(source);
  const hasNumberedActivities = lines.some(
    (line) => labelKind(splitLeadIn(line.raw)?.label ?? withoutMarkup(line.raw)) === 'activity',
  );
  let zone: LabelKind | undefined;
  let heading: string | undefined;
  let rowKind: LabelKind | undefined;
  const part = () => found.parts[found.parts.length - 1]!;

  function open(title: string, kind: LabelKind | undefined): void {
    if (zone === 'assessment' && (!kind || SET_ASIDE.includes(kind))) return;
    if (kind === 'activity' || (!kind && !hasNumberedActivities)) found.parts.push({ title, passages: [] });
    zone = kind;
    heading = title;
  }

  function keep(passage: Passage): void {
    const text = withoutMarkup(passage.raw);
    if (passage.kind === 'title') found.title ||= text;
    else if (passage.kind === 'goal') found.goals.push(text);
    else if (passage.kind === 'materials') found.materials.push(text);
    else if (!SET_ASIDE.includes(passage.kind)) part().passages.push({ ...passage, heading });
  }

  lines.forEach((line, index) => {
    const text = withoutMarkup(line.raw);
    if (!text || (STANDARD_CODE.test(text) && !/^LO ?\d?[:–-]/.test(text)) || FRONT_MATTER.test(text) || isTiming(text))
      return;
    const wholeKind = labelKind(text);
    const lead = wholeKind ? undefined : splitLeadIn(line.raw);

    if (line.column !== undefined) {
      if (line.leadsRow) rowKind = undefined;
      const columnKind = labelKind(line.column);
      if (wholeKind && !SET_ASIDE.includes(columnKind)) {
        rowKind = wholeKind;
        if (wholeKind === 'phase' || wholeKind === 'activity') open(text, wholeKind);
      } else {
        const kind = [
          zone === 'assessment' ? zone : undefined,
          lead?.kind,
          SET_ASIDE.includes(rowKind) ? rowKind : undefined,
          columnKind,
          rowKind,
        ].find(Boolean);
        keep({ raw: lead?.rest ?? line.raw, kind, labelled: true });
      }
    } else if (wholeKind && wholeKind !== 'title') {
      open(text.replace(/\s*:$/, ''), wholeKind);
    } else if (lead?.kind === 'activity') {
      const isName =
        line.marked ||
        (!/[.?]$/.test(text) && !isVerb(firstWord(lead.rest)) && !asksSomething(lead.rest) && text.length < 70);
      open(isName ? text : lead.label, 'activity');
      if (!isName) keep({ raw: lead.rest, kind: 'phase', labelled: true });
    } else if (lead && line.marked && lead.kind !== 'title') {
      open(text, lead.kind);
    } else if (lead) {
      if (lead.kind === 'phase') open(lead.label, 'phase');
      const kind = SET_ASIDE.includes(zone) && !SET_ASIDE.includes(lead.kind) ? zone : (lead.kind ?? 'phase');
      if (lead.rest) keep({ raw: lead.rest, listed: line.listed, kind, labelled: true });
    } else if (
      !found.title &&
      index <= 1 &&
      !zone &&
      part().passages.length === 0 &&
      lines.length > 1 &&
      text.length <= 80 &&
      (line.marked || !/\.$/.test(text)) &&
      !line.listed &&
      (line.marked || !asksSomething(text))
    ) {
      found.title = text;
    } else if (
      looksLikeHeading(text, line, lines[index + 1]) &&
      !(zone === 'materials' && !line.marked && !lines[index - 1]?.listed)
    ) {
      open(text, undefined);
    } else {
      if (zone !== 'assessment' && SET_ASIDE.includes(zone) && resumesLesson(text, line, lines[index - 1]))
        zone = undefined;
      keep({ raw: line.raw, listed: line.listed, kind: zone });
    }
  });
  return found;
}
