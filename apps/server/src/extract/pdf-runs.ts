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

/** Joins a page's scraps of text, in the order they were drawn, up to the end of a line or a gap between cells. */
export function runsOf(pieces: readonly Run[]): Run[] {
  const runs: Run[] = [];
  let afterSpace = false;
  for (const piece of pieces) {
    if (/^ *$/.test(piece.text)) {
      afterSpace ||= piece.text !== '';
      continue;
    }
    const run = runs.at(-1);
    const gap = run ? Math.max(piece.left - run.right, run.left - piece.right) / Math.max(run.size, piece.size) : 0;
    if (run && onSameLine(run, piece) && (gap < CELL_GAP || ONLY_MARKER.test(run.text))) {
      if (piece.right - piece.left > run.right - run.left) Object.assign(run, { y: piece.y, size: piece.size });
      run.text += (afterSpace || gap > WORD_GAP ? ' ' : '') + piece.text;
      run.left = Math.min(run.left, piece.left);
      run.right = Math.max(run.right, piece.right);
    } else runs.push({ ...piece });
    afterSpace = false;
  }
  return runs;
}
