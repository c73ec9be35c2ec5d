import { onSameLine, STARTS_ITEM, type Page, type Run } from './pdf-runs';
import { rowLines } from './tidy';

/** `y` is its first line's, and `bottom` its last's. */
type Paragraph = Run & { bottom: number };

const LINE_SPACING = 1.9;
const LONG_LINE = 45;
const TALLEST_ROW = 0.35;
const MOST_PARAGRAPHS_IN_ROW = 40;
const CLOSED = /[.!?:。！？]["'”’)]?$/;
const LEAD_IN = /^\p{Lu}[\p{L} ]{1,25}:/u;
const CJK_END = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}，、]$/u;

function isDirectlyBelow(above: Run, below: Run): boolean {
  const drop = (below.y - above.y) / above.size;
  const sameSize = Math.abs(above.size - below.size) < 0.12 * above.size;
  return drop > 0.6 && drop < LINE_SPACING && sameSize && below.left < above.right && above.left < below.right;
}

/** Lines that follow each other down one column. */
function stacksOf(runs: readonly Run[]): Run[][] {
  const stacks: Run[][] = [];
  for (const run of runs) {
    const stack = stacks.at(-1);
    if (stack && isDirectlyBelow(stack.at(-1)!, run)) stack.push(run);
    else stacks.push([run]);
  }
  return stacks;
}

/** A line was only wrapped when the next one's first word would not have fitted on it, or plainly carries on. */
function wasWrapped(line: Run, next: Run, edge: number): boolean {
  if (STARTS_ITEM.test(next.text) || LEAD_IN.test(next.text)) return false;
  const letterWidth = (next.right - next.left) / next.text.length;
  const firstWord = CJK_END.test(line.text) ? 1 : next.text.split(' ', 1)[0]!.length;
  const isFull = line.right + (firstWord + 2) * letterWidth > edge;
  const isLong = line.text.length >= (CJK_END.test(line.text) ? LONG_LINE / 3 : LONG_LINE);
  if (CLOSED.test(line.text)) return isFull && isLong && next.left <= line.left + 1 && !line.text.endsWith(':');
  if (/^[\p{Ll}(]/u.test(next.text)) return isLong || (isFull && /[ -]/.test(line.text));
  return isFull && isLong;
}

/** A hyphen at a line's end stays when the document has both halves as words, but never as one word. */
function joinLines(first: string, second: string, words: ReadonlyMap<string, number>): string {
  const head = /(\p{L}+)[-\u00ad]$/u.exec(first.slice(-40))?.[1]?.toLowerCase();
  const tail = /^\p{Ll}+/u.exec(second)?.[0];
  if (!head) return first + (CJK_END.test(first.slice(-2)) ? '' : ' ') + second;
  const isCompound = !tail || (!words.has(head + tail) && (words.get(head) ?? 0) > 1 && head.length > 3);
  return (isCompound ? first : first.slice(0, -1)) + second;
}

type Join = (first: string, second: string) => string;

function paragraphsOf(stack: readonly Run[], join: Join): Paragraph[] {
  const edge = stack.reduce((right, line) => Math.max(right, line.right), 0);
  const paragraphs: Paragraph[] = [];
  for (const [index, line] of stack.entries()) {
    const open = paragraphs.at(-1);
    if (open && wasWrapped(stack[index - 1]!, line, edge)) {
      Object.assign(open, {
        text: join(open.text, line.text),
        right: Math.max(open.right, line.right),
        bottom: line.y,
      });
    } else paragraphs.push({ ...line, bottom: line.y });
  }
  return paragraphs;
}

/** A PDF has no tables, only text side by side. Cells are drawn one after another, so a row is a jump back up and right. */
function linesOf(paragraphs: readonly Paragraph[], pageHeight: number): string[] {
  const rows: Paragraph[][][] = [];
  for (const paragraph of paragraphs) {
    const row = rows.at(-1);
    const previous = row?.at(-1)?.at(-1);
    const isBeside =
      previous && paragraph.left > previous.right && (paragraph.y < previous.bottom || onSameLine(previous, paragraph));
    if (!isBeside || previous.bottom - paragraph.y > TALLEST_ROW * pageHeight) {
      const inLastCell = row && row.length > 1 && paragraph.left > row.at(-2)![0]!.right && paragraph.y > previous!.y;
      if (inLastCell) row.at(-1)!.push(paragraph);
      else rows.push([[paragraph]]);
      continue;
    }
    // The first cell's earlier paragraphs were taken for rows of their own.
    for (let taken = 0; row!.length === 1 && taken < MOST_PARAGRAPHS_IN_ROW; taken++) {
      const above = rows.at(-2);
      const first = above?.length === 1 ? above[0]![0]! : undefined;
      if (!first || first.right > paragraph.left || first.y < paragraph.y - first.size / 2) break;
      row![0]!.unshift(...rows.splice(-2, 1).flat(2));
    }
    row!.push([paragraph]);
  }
  return rows.flatMap((row) => rowLines(row.map((cell) => cell.map((paragraph) => paragraph.text))));
}

function countWords(pages: readonly Page[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const run of pages.flatMap((page) => page.runs)) {
    for (const word of run.text.toLowerCase().match(/\p{L}+/gu) ?? []) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

/** One line for each paragraph, heading, list item and table row, with sentences rejoined across columns and pages. */
export function layOut(pages: readonly Page[]): string[] {
  const words = countWords(pages);
  const join: Join = (first, second) => joinLines(first, second, words);
  const lines: string[] = [];
  for (const page of pages) {
    const paragraphs = stacksOf(page.runs).flatMap((stack) => paragraphsOf(stack, join));
    for (const line of linesOf(paragraphs, page.height)) {
      const last = lines.at(-1) ?? '';
      const isCutOff = last.length >= LONG_LINE && /[\p{L},-]$/u.test(last.slice(-2)) && !line.includes(' | ');
      if (isCutOff && /^\p{Ll}/u.test(line) && !STARTS_ITEM.test(line)) lines[lines.length - 1] = join(last, line);
      else lines.push(line);
    }
  }
  return lines;
}
