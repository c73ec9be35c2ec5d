// Turns a lesson as it was typed, pasted or exported into logical lines. Each keeps the input's exact words.
import { capitalise, oneLine } from '../text/words';
import { labelKind } from './labels';
import { firstWord, isDoingVerb, isImperative } from './verbs';

export interface Line {
  /** An exact piece of the input with white space folded, without its bullet or heading marks. */
  raw: string;
  listed?: 'bullet' | 'number';
  /** Set as a heading by Markdown, or wholly in bold. */
  marked?: boolean;
  /** For a Markdown heading: how many marks it has. */
  level?: number;
  /** For a list item: how far it is indented, and its number or letter. */
  indent?: number;
  number?: string;
  /** For a table cell: the head of its column. */
  column?: string;
  /** For a table cell: it is the first of its row. */
  leadsRow?: boolean;
}

const BULLET =
  /^(?:_{2,5} (?=\d)|[-*+–—>]\s+(?:\[[ x]\] )?|o\s+(?=\p{Lu})|\p{Extended_Pictographic}\ufe0f?\s*|[•●○◦▪■□☐·★☆→►▶➢➤✓\uf0b7\uf0a7]\s*)+/u;
const NUMBER =
  /^(?:\(?(?:\d{1,2}|[a-z]|[ivx]{2,4})[.)]\s+|\d{1,2}(?:\.\d{1,2}){1,2}\.?\s+(?=[A-Z]\w+ |a )|\d{1,2}\.\)\s*|\d{1,2}[.)](?=\p{L})|Q\d{1,2}[.):]\s*|(?:step|slide) \d{1,2}\s?[.):–-]\s*|\(?[a-h]\)(?=\p{L}{3})|\[\d{1,2}\]\s*)/iu;
const BARE_NUMBER = /^\d{1,2} (?=\p{Lu}\p{Ll}.{15,}[.?!]$)/u;
// A job sheet may set a word in capitals before each step: "DRILL Clamp the wood".
const SHOUTED_TAG = /^\p{Lu}{3,11}(?: \p{Lu}{2,4})? (?=\p{Lu}\p{Ll})/u;
const NOT_PROSE =
  /^(?:\{(?!pupil\}).*\}|!\[.*|<[^>]*>|[\W_]*|\d{1,3}|\W{0,9}(?:page|slide) \d+(?: of \d+)?\W*|(?:https?:|www\.)\S+)$/i;
const COLUMN_HEAD =
  /^(?:tim(?:e|ings?)|min(?:ute)?s|stage|phase|when|what|who|episode|content|details?|tasks?|description|grouping|checking|organi[sz]ation|duration|afl ?\/ ?notes|part|step|section|segment|station|where|adult|procedure|interaction|equipment|key questions?|what (?:happens|i do|you do)|tools|check|resources?|materials?|assessment|afl|notes?|differentiation|(?:what )?(?:the )?(?:teach|educator|pupil|student|learn|child|activit)[\p{L} '’/&]{0,24})$/iu;
const FRONT_MATTER = /^\W?(---|\+\+\+)\s*\n[\w-]+ ?[:=].*\r?\n(?:(?:[\w-]+ ?[:=]| +\S|- ).*\r?\n){0,40}\1/;
const LONGEST_USUAL_SENTENCE = 300;
const FEWEST_BROKEN = 5;
const UNFINISHED =
  /(?:,|\p{Ll}-|(?<!\bit |them )\b(?:the|a|an|of|to|and|or|in|on|for|with|that|their|your|from|by|is|are))$/u;

/** A line without Markdown's marks, links and invisible characters. */
export function withoutMarkup(raw: string): string {
  return oneLine(
    raw
      // Powers and fractions keep their form, or 2³ would read as 23.
      .replace(/\P{No}+/gu, (text) => text.normalize('NFKC'))
      .replace(/[\u00ad\u200b-\u200f\ufeff]|\p{Cc}|\p{Co}/gu, '')
      .replace(/\p{Extended_Pictographic}\ufe0f?/gu, '')
      .replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1')
      .replace(/\[L[OU]s? ?\d[^[\]]{0,80}\]/g, '')
      .replace(/(?<![\w_])_(\p{L}[^_]{0,300}[^\s_])_(?![\w_])/gu, '$1')
      .replace(/<sup>([23])<\/sup>/g, (_, power) => (power === '2' ? '²' : '³'))
      .replace(/\{(?!pupil\})[^{}]*\}|<\/?(?:b|i|u|em|strong|br|span|p)\b[^<>]*>/g, '')
      .replace(/\*\*|`|(?<![\w*])\*(?=\S)|(?<=[^\s*])\*(?![\w*])/g, ''),
  );
}

export const unshouted = (text: string): string =>
  /\p{Ll}/u.test(text) || !/\p{Lu}{4}/u.test(text) ? text : capitalise(text.toLowerCase());

/** `isCounted`: the text numbers its lines 1, 2, 3 with no mark after the number. */
function toLine(text: string, isCounted = false): Line {
  const heading = /^#{1,6}(?:\s+|(?=[A-Z][a-z]))/.exec(text);
  if (heading) return { raw: text.slice(heading[0].length), marked: true, level: heading[0].trim().length };
  const unbulleted = text
    .replace(BULLET, '')
    .replace(SHOUTED_TAG, (tag, _, line: string) =>
      (isDoingVerb(firstWord(tag)) || (tag.length > 4 && (labelKind(tag) ?? 'phase') === 'phase')) &&
      isImperative(line.slice(tag.length))
        ? ''
        : tag,
    );
  const raw = unbulleted.replace(NUMBER, '').replace(isCounted ? /^\d{1,2} (?=\p{L})/u : BARE_NUMBER, '');
  const listed = raw !== unbulleted ? 'number' : raw !== text ? 'bullet' : undefined;
  const number = /\d+(?:\.\d+)*|\b[a-z]\b/i.exec(unbulleted.slice(0, unbulleted.length - raw.length))?.[0];
  return { raw, listed, number, marked: /^\*\*[^*]{1,60}\*\*:?$/.test(raw) };
}

// A Markdown row with no space after its bars, which "|x| = 3" is not.
const TIGHT_ROW = /^\|[*\p{L}]{3}/u;

// A web page is titled with its series and its own name.
const PAGE_TITLE = /^[^|\t:]{12,50} \| [^|\t:]{8,50}$(?<!activit\w+|do|does)/i;

const cellsOf = (text: string) =>
  text
    .replace(/^\s*\|/, '')
    .split(TIGHT_ROW.test(text) ? /\|/ : /\t|(?<=\s)\|(?=\s|$)/)
    .map(oneLine);

/** Whether `next` only carries on a line that a PDF or an editor wrapped. */
function isWrapped(previous: string, next: string, wrapWidth: number): boolean {
  if (BULLET.test(next) || NUMBER.test(next) || /^#/.test(previous) || /^#/.test(next)) return false;
  if (/[.!?:]["'”’)*]*$/.test(previous) || /^[\p{L} ]{1,20}:/u.test(next)) return false;
  const looksFull = previous.length >= Math.max(42, wrapWidth * 0.8);
  return (UNFINISHED.test(previous) && previous.length > 30) || (looksFull && /^[\p{Ll}(]/u.test(next));
}

/** The width that the text was wrapped at, judged by several lines reaching it; Infinity when it was not wrapped. */
function wrapWidthOf(physical: string[]): number {
  const lengths = physical.map((line) => line.length).sort((a, b) => b - a);
  const [longest = 0, , third = 0] = lengths;
  const text = physical.join('\n');
  const hasSentences = (text.match(/\w[.!?]\s*(?:$|\p{Lu})/gmu)?.length ?? 0) > text.length / LONGEST_USUAL_SENTENCE;
  // A lower-case start after a short line is a new note, so the others probably are too.
  const isNewNote = (line: string, index: number) =>
    /^\p{Ll}/u.test(line) && (physical[index - 1] ?? '').length < third * 0.6;
  const isJotted = physical.filter(isNewNote).length >= Math.max(1, physical.length / 12);
  if (hasSentences && !isJotted && longest <= 140 && third > longest * 0.85) return third;
  // A link or a table may run past the width that the prose was wrapped at.
  const broken = physical
    .filter((line, index) => /^.{60,110}\p{Ll}$/u.test(line) && /^ *\p{Ll}/u.test(physical[index + 1] ?? ''))
    .map((line) => line.length)
    .sort((a, b) => b - a);
  return hasSentences && broken[FEWEST_BROKEN - 1]! > broken[0]! * 0.9 ? broken[0]! : Infinity;
}

export function toLines(text: string): Line[] {
  const physical = text
    .replace(FRONT_MATTER, (block) => /^title:.*\n/im.exec(block)?.[0] ?? '')
    .split(/\r\n|[\r\n\f\v\u2028\u2029]/);
  const wrapWidth = wrapWidthOf(physical);
  const isCounted = /^1 \p{L}.*\s+2 \p{L}.*\s+3 \p{L}/mu.test(physical.map((line) => line.slice(0, 3)).join('\n'));
  const lines: Line[] = [];
  let columns: string[] = [];
  let previous = '';
  let inAside = false;
  for (const each of physical) {
    const folded = oneLine(each);
    // Code blocks and the panels of lesson-site Markdown sit beside the lesson, not in it.
    const isFence = /^(?:```|\{panel\b|\{%)|%\}$/.test(folded);
    if (isFence) inAside = folded.startsWith('`') ? !inAside : !/\bend\b|%\}$/.test(folded);
    if (previous && /^(?:={3,}|-{3,})$/.test(folded) && previous.length <= 80) lines[lines.length - 1]!.marked = true;
    if (isFence || inAside || NOT_PROSE.test(folded.replace(/\p{L}/gu, (letter) => (letter > 'z' ? 'a' : letter)))) {
      previous = '';
      continue;
    }
    const isWhole = BULLET.test(folded) || NUMBER.test(folded) || (lines.length === 0 && PAGE_TITLE.test(each));
    const cells = isWhole ? [folded] : cellsOf(each.replace(/^ +/, ''));
    const filled = cells.filter(Boolean);
    if (filled.length > 1) {
      if (filled.filter((cell) => COLUMN_HEAD.test(withoutMarkup(cell))).length > filled.length * 0.7)
        columns = cells.map(withoutMarkup);
      else {
        const cellLines = cells.map((cell, i) => ({ ...toLine(cell), column: columns[i] ?? '', leadsRow: i === 0 }));
        lines.push(...cellLines.filter((cell) => cell.raw));
      }
      previous = '';
    } else {
      if (previous && isWrapped(previous, folded, wrapWidth)) lines[lines.length - 1]!.raw += ` ${folded}`;
      else lines.push({ ...toLine(filled[0] ?? folded, isCounted), indent: each.search(/\S/) });
      previous = folded;
    }
  }
  return lines;
}
