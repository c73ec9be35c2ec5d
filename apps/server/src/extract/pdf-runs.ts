import { asPower } from './tidy';

/** Text on one baseline, in points from the top left of the page. */
export interface Run {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
}

export interface Page {
  height: number;
  runs: Run[];
}

// Distances are in ems of the text they are measured against.
const CELL_GAP = 1.4;
const WORD_GAP = 0.15;
const MARKER = String.raw`(?:[\p{Co}\x88•●○◦▪■□➢❖‣·*—–-]|\(?(?:\d{1,2}|\p{L})[.)])`;
const ONLY_MARKER = new RegExp(`^(?:${MARKER}|o)[ \u200b]*$`, 'u');
export const STARTS_ITEM = new RegExp(`^${MARKER}[ \u200b]|^[\\p{Co}•●]`, 'u');

export const onSameLine = (a: Run, b: Run): boolean => Math.abs(a.y - b.y) < 0.6 * Math.max(a.size, b.size);

const isBlank = ({ text }: Run) => /^ *$/.test(text);

const AFTER_A_CLAUSE = /\p{L}{2}[.,;:!?”’]+$/u;
const AFTER_A_WORD = /\p{L}{4}$/u;

const isRaisedNumber = (piece: Run, run: Run) =>
  onSameLine(run, piece) &&
  run.y - piece.y > 0.2 * run.size &&
  piece.size < 0.8 * run.size &&
  /^\d{1,3} ?$/.test(piece.text);

/** A power is raised too. It follows a number or a short unit, or has more of its sum on the same line. */
function isFootnoteMark(piece: Run, run: Run, next?: Run): boolean {
  const ending = run.text.slice(-8);
  const endsLine = !next || !onSameLine(run, next);
  return AFTER_A_CLAUSE.test(ending) || (endsLine && AFTER_A_WORD.test(ending) && !run.text.includes('='));
}

/** Joins a page's scraps of text, in the order they were drawn, up to the end of a line or a gap between cells. */
export function runsOf(pieces: readonly Run[]): Run[] {
  const runs: Run[] = [];
  let afterSpace = false;
  const inked = pieces.filter((piece) => !isBlank(piece));
  let seen = 0;
  for (const piece of pieces) {
    if (isBlank(piece)) {
      afterSpace ||= piece.text !== '';
      continue;
    }
    const run = runs.at(-1);
    const next = inked[++seen];
    const isRaised = run && isRaisedNumber(piece, run);
    if (isRaised && !afterSpace && isFootnoteMark(piece, run, next)) continue;
    const gap = run ? Math.max(piece.left - run.right, run.left - piece.right) / Math.max(run.size, piece.size) : 0;
    if (run && onSameLine(run, piece) && (gap < CELL_GAP || ONLY_MARKER.test(run.text))) {
      if (piece.right - piece.left > run.right - run.left) Object.assign(run, { y: piece.y, size: piece.size });
      run.text +=
        (afterSpace || gap > WORD_GAP ? ' ' : '') + (isRaised && !afterSpace ? asPower(piece.text) : piece.text);
      run.left = Math.min(run.left, piece.left);
      run.right = Math.max(run.right, piece.right);
    } else runs.push({ ...piece });
    afterSpace = false;
  }
  return runs;
}
