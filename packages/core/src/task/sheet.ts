// A pasted worksheet or letter home has much on it that asks nothing of the pupil.
import { oneLine } from '../text/words';

const LONGEST_QUOTATION = 30;
const LONGEST_HEADINGS = 4;
const BLANK_TO_FILL =
  /\b(?:(?:student |full )?name|date|class|period|form|teacher|score|group|block) ?:? ?(?:_{2,}|\.{4,})/gi;
const ASKS_NOTHING =
  /^(?:(?:(?:name|date|class|period): ?)+|total\b.{0,20}\d\D{0,8}|page \d+ of \d+|(?:method|procedure|analysis|questions|instructions|directions|steps|what to do|(?:your|the) tasks?|overview|(?:part|section) \w)[:.]?|(?:(?:kind|best) (?:regards|wishes)|many thanks|thanks?(?: you)?|(?:Mrs?|Ms|Miss)\.? \w+)[,.!]?|\w[\w ]{1,20} = [a-z]{3}.*|[\W_]*)$/i;
const PLEASANTRY =
  /^(?:dear|hi|hello) [^,.]{2,30}(?:,|$) ?|(?<=^|[.!] )(?:have fun|good luck|enjoy|be creative|well done|thank you)[.!]+/gi;
const CURRICULUM_CODES = /^(?:outcomes?|standards?|curriculum(?: \w+)?|TEKS|CCSS|NGSS|Es (?:and|&) Os): .{0,20}\d/i;
const TWO_CELLS = /^([a-z][^\t:.)]{2,24}):?\t([^\t]+)$/i;
const EMPTY_CELLS = /\t\t$|^\t[^\t]+\t/;
const MARKS = /(?<=[a-z)])(\.|(\?))? [([](\d{1,2})(?: marks?| pts?| points?)?[)\]]$/i;
const ENDS_A_QUESTION = /(?:[.?]|_) ?[([]\d{1,2}[)\]]$|\d (?:marks?|pts?|points?)[)\]]$|\[\d{1,2}\]$/i;

/** Lines that are wholly a quotation are there to be studied, however much they read like orders. */
function withoutQuotations(lines: readonly string[]): string[] {
  const kept: string[] = [];
  for (let at = 0; at < lines.length; at++) {
    const isOpen = /^["“][^"”]*$/.test(lines[at]!);
    const end = isOpen ? lines.slice(at + 1, at + LONGEST_QUOTATION).findIndex((line) => /["”]/.test(line)) : -1;
    if (end === -1) kept.push(lines[at]!);
    else at += end + 1;
  }
  return kept;
}

function plainLine(line: string): string {
  const plain = oneLine(line.replace(BLANK_TO_FILL, '').replace(/_{2,}/g, '').replace(PLEASANTRY, ''));
  return ENDS_A_QUESTION.test(line)
    ? plain.replace(
        MARKS,
        (_, __, question = '', count) => `${question} (${count} ${count === '1' ? 'mark' : 'marks'})`,
      )
    : plain;
}

/** Without name lines, headings, greetings, glosses, blank tables and quoted passages. */
export function withoutFurniture(text: string): string {
  const rows = text.split('\n').filter((line) => !EMPTY_CELLS.test(line) || line.split(' ').length > LONGEST_HEADINGS);
  const lines = withoutQuotations(rows.map((line) => oneLine(line.replace(TWO_CELLS, '$1: $2')))).map(plainLine);
  return lines.filter((line) => !ASKS_NOTHING.test(line) && !CURRICULUM_CODES.test(line)).join('\n') || text;
}
