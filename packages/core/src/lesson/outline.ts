// Walks a lesson's lines, keeping the teaching itself and setting aside standards, materials and notes.
import { splitSentences } from '../text/sentences';
import { isSetAside, isTimed, isTiming, labelKind, splitLeadIn, type LabelKind, type LeadIn } from './labels';
import { toLines, withoutMarkup, type Line } from './lines';
import { linesBeside } from './sections';
import { expandShorthand } from './shorthand';
import { firstWord, isDoingVerb, isImperative, isVerb } from './verbs';

export interface Passage extends Pick<Line, 'raw' | 'listed' | 'indent' | 'number'> {
  heading?: string;
  /** What its lead-in, column or heading says it is. */
  kind?: LabelKind;
  /** Its label is on the same line or row, as in "Starter: quiz". */
  labelled?: boolean;
  isCell?: boolean;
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

const STANDARD =
  /^\[?(?:LO|AS) ?\d(?![:–-])|^(?=\S*\d)(?=\S*[A-Z]{2})\w{1,5}(?:[.-]\w{1,8}){2,}\b|^(?:learning outcome|assessment standard)s? ?\d|\bwe know this when\b|\bthe learners? (?:is|are|will be) able to/i;
const SMALL_PRINT =
  /^home > |^print this page|^\S+@\S+|©|^page \d|^\(?adapted from|^(?:activity|lesson|session) \d+ of \d+$|^(?:up next|next|previous):? (?:-+>|(?:session|lesson|week) \d)|^(?:grades?|year|module|unit|term|week|key stage|ks) ?\d+\W*$|^(?:name|date|class)\W*_{3}/i;
const TITLE_LENGTH = 80;
/** Headings with no orders under them, so that a short order means the teaching has resumed. */
const ONLY_FACTS = /^(?:context|(?:key )?(?:vocab\w*|words|terms)|glossary|learning \w+)$/i;
const ONE_ORDER = 120;
// An activity's heading may be followed by its aim, and that by the standard that it meets.
const AIM = /^(?:To|How to) \p{Ll}+ (?!.*\byou\b)(?:[^,]*|.*[^.])$/u;
const STAGE_COLUMN = /^(?:stage|phase|part|section|segment|episode)$/i;

const asksSomething = (text: string) => /^(?:pupils|students|children|in pairs|talk to)\b/i.test(expandShorthand(text));
const isCapitals = (text: string) => !/\p{Ll}/u.test(text) && /\p{Lu}{3}/u.test(text);

function looksLikeHeading(text: string, line: Line, next?: Line): boolean {
  const isTimedTitle =
    text.length <= 70 && /\(\d+ ?min\w*\)$/.test(text) && !/ \p{Ll}{4}/u.test(text.replace(/\(.*/, ''));
  if (line.marked || isTimedTitle) return true;
  const isShort = text.length <= 60 && text.split(' ').length <= 8 && !/[.?!,;:…_]["”)]?$|[=+]|^\d+ \p{Ll}/u.test(text);
  if (!isShort || line.listed || !/^[\p{Lu}\d]/u.test(text)) return false;
  const opensProse = next !== undefined && next.raw.length > 30 && /[.?!:]["”)*]*$/.test(next.raw);
  return isCapitals(text) || (opensProse && !isImperative(text) && !asksSomething(text));
}

class Outliner {
  readonly found: Outline = { title: '', goals: [], materials: [], parts: [{ title: '', passages: [] }] };
  /** What the last heading said of the lines under it. */
  private zone?: LabelKind;
  private linesInZone = 0;
  private heading?: string;
  private isBeside = false;
  private rowKind?: LabelKind;
  private isStarted = false;

  constructor(
    private readonly splitsAtAnyHeading: boolean,
    private readonly beside: ReadonlySet<Line>,
  ) {}

  add(line: Line, previous?: Line, next?: Line): void {
    const text = withoutMarkup(line.raw);
    this.isBeside = this.beside.has(line);
    if (line.leadsRow) this.rowKind = undefined;
    if (!text || STANDARD.test(text) || SMALL_PRINT.test(text) || isTiming(text)) return;
    const lead = splitLeadIn(line.raw);
    const labelled = lead?.rest ? undefined : (lead?.kind ?? labelKind(text));
    // A lesson may be about "Time" or "Materials".
    const isTopic =
      !this.isStarted && !lead && !next?.listed && /^(?:time|materials|dates?|ages?|sources|links)$/i.test(text);
    const isLastStep = labelled === 'phase' && !next && isImperative(text);
    const isTaught = /^notes? on /i.test(text) && isTimed(text);
    const kind = isTopic || isLastStep || isTaught ? undefined : labelled;
    if (line.column !== undefined) this.addCell(line, text, kind, lead);
    else if (kind && kind !== 'title') this.open(text, kind);
    else if (lead) this.addLabelled(line, text, lead);
    else if (this.isAim(text, next)) this.keep({ raw: line.raw, kind: 'goal' });
    else if (!this.isStarted && next && this.isTitle(line, text)) this.found.title = text;
    else if (looksLikeHeading(text, line, next) && !this.continuesZone(line, text, previous)) {
      this.open(text, isImperative(text) || isTimed(text) ? 'phase' : undefined);
    } else {
      if (this.endsZone(line, text, previous)) this.zone = undefined;
      const { raw, listed, indent, number } = line;
      this.keep({ raw, listed, indent, number, kind: this.zone });
    }
    this.isStarted = true;
  }

  private isAim(text: string, next?: Line): boolean {
    const opensActivity = this.linesInZone === 0 && /^(?:activity|assignment)\b/i.test(this.heading ?? '');
    return opensActivity && (AIM.test(text) || (/^\[L[OU] ?\d/.test(next?.raw ?? '') && !isImperative(text)));
  }

  private isTitle({ marked, listed }: Line, text: string): boolean {
    return text.length <= TITLE_LENGTH && !listed && (marked || (!text.endsWith('.') && !asksSomething(text)));
  }

  /** Standards have sub-headings in capitals, and the last of a plain list of materials can look like a heading. */
  private continuesZone({ marked }: Line, text: string, previous?: Line): boolean {
    return (
      !marked && ((this.zone === 'assessment' && isCapitals(text)) || (this.zone === 'materials' && !previous?.listed))
    );
  }

  /** Aims, materials or notes with no heading after them end where their list does, or where the teaching starts. */
  private endsZone({ listed }: Line, text: string, previous?: Line): boolean {
    if (!isSetAside(this.zone) || this.zone === 'assessment' || this.linesInZone === 0) return false;
    if (listed)
      return (
        listed === 'number' && previous?.listed !== 'number' && !previous?.raw.endsWith(':') && isVerb(firstWord(text))
      );
    const isOrder =
      text.length < ONE_ORDER &&
      splitSentences(text).some((each) => isDoingVerb(firstWord(each)) && isImperative(each));
    if (isOrder && ONLY_FACTS.test(this.heading ?? '')) return true;
    return previous?.listed !== undefined || (this.zone !== 'aside' && (isImperative(text) || asksSomething(text)));
  }

  private addCell(line: Line, text: string, kind?: LabelKind, lead?: LeadIn): void {
    const columnKind = /^check$/i.test(line.column ?? '') ? 'aside' : labelKind(line.column ?? '');
    if (!kind && STAGE_COLUMN.test(line.column ?? '') && line.leadsRow && text.split(' ').length <= 2) kind = 'phase';
    if (kind && !isSetAside(columnKind)) {
      this.rowKind = kind;
      if (kind === 'phase' || kind === 'activity') this.open(text, kind);
      return;
    }
    const kinds = [lead?.kind, columnKind, this.rowKind];
    const setAside = [this.zone === 'assessment' ? this.zone : undefined, ...kinds].find(isSetAside);
    this.keep({ raw: lead?.rest ?? line.raw, kind: setAside ?? kinds.find(Boolean), labelled: true, isCell: true });
  }

  private addLabelled(line: Line, text: string, { label, kind = 'phase', rest }: LeadIn): void {
    const namesActivity =
      kind === 'activity' &&
      text.length < 70 &&
      !/[.?]$/.test(text) &&
      (rest.split(' ').length <= 4 || !isImperative(rest)) &&
      !asksSomething(rest);
    if (namesActivity || (line.marked && kind !== 'title')) return this.open(text, kind);
    if (kind === 'phase' || kind === 'activity') this.open(label, kind);
    if (this.isAim(rest)) return this.keep({ raw: rest, kind: 'goal' });
    // A whole plan may be typed on the line that names it.
    const [opening = '', ...others] = kind === 'title' || kind === 'goal' ? splitSentences(rest) : [];
    if (others.length >= 2)
      return [{ raw: opening, kind }, { raw: rest.slice(opening.length).trim() }].forEach((each) => this.keep(each));
    this.keep({
      raw: rest,
      listed: line.listed,
      kind: isSetAside(this.zone) && !isSetAside(kind) ? this.zone : kind,
      labelled: true,
    });
  }

  private open(text: string, kind?: LabelKind): void {
    const title = text.replace(/\s*:$/, '');
    if (kind === 'activity' || (!kind && this.splitsAtAnyHeading)) this.found.parts.push({ title, passages: [] });
    this.zone = kind;
    this.linesInZone = 0;
    this.heading = title;
  }

  private keep(passage: Passage): void {
    const { found } = this;
    const text = withoutMarkup(passage.raw);
    this.linesInZone++;
    if (passage.kind === 'title') found.title ||= text;
    else if (passage.kind === 'goal') found.goals.push(text);
    else if (passage.kind === 'materials') found.materials.push(text);
    else if (!isSetAside(passage.kind) && !this.isBeside)
      found.parts[found.parts.length - 1]!.passages.push({ ...passage, heading: this.heading });
  }
}

function outlineOf(lines: readonly Line[]): Outline {
  const beside = linesBeside(lines);
  const numbered = lines.filter(
    (line) => !beside.has(line) && (splitLeadIn(line.raw)?.kind ?? labelKind(withoutMarkup(line.raw))) === 'activity',
  );
  const outliner = new Outliner(numbered.length < 2, beside);
  lines.forEach((line, index) => outliner.add(line, lines[index - 1], lines[index + 1]));
  return outliner.found;
}

export function outline(source: string): Outline {
  const lines = toLines(source);
  const found = outlineOf(lines);
  if (found.parts.some(({ passages }) => passages.length > 0)) return found;
  // A whole lesson may be written under a heading such as "Teacher notes".
  const lead = lines.length === 1 ? splitLeadIn(lines[0]!.raw) : undefined;
  const rest =
    lead?.kind === 'aside'
      ? [{ raw: lead.rest }]
      : lines.filter(({ raw }) => labelKind(withoutMarkup(raw)) !== 'aside');
  return { ...found, parts: outlineOf(rest).parts };
}
