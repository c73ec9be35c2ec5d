// A table of steps has one column that says what to do. The others give times, tools and notes.
const FEWEST_CELLS = 3;
const HEADS_THE_WORK = [/pupil|student|child|learner|you do/i, /activit|task|instruction|what|method|action/i];
const A_PRECAUTION = /\b(?:teacher (?:present|only)|adult|supervis\w+|goggles|safety|careful|caution)\b/i;

const cellsOf = (line: string): string[] =>
  (line.trimStart().startsWith('|') ? line.trim().split('|').slice(1, -1) : line.split('\t')).map((cell) =>
    cell.trim(),
  );

function workColumn([head, ...rows]: readonly string[][]): number {
  const size = (column: number) => rows.reduce((total, row) => total + (row[column]?.length ?? 0), 0);
  const named = HEADS_THE_WORK.map((words) => head!.findIndex((cell) => cell.length < 25 && words.test(cell)));
  return named.find((column) => column !== -1) ?? [...head!.keys()].sort((a, b) => size(b) - size(a))[0]!;
}

/** Each row as an item of a list, with any precaution from its other cells. */
export function withTablesAsLists(text: string): string {
  const lines = text.split('\n').map((line) => ({ line, cells: cellsOf(line) }));
  const rows = lines.map(({ cells }) => cells).filter((cells) => cells.length >= FEWEST_CELLS);
  if (rows.length < 2) return text;
  const column = workColumn(rows);
  const isHeader = (cells: string[]) =>
    cells === rows[0] && cells.every((cell) => cell.length < 25 && !/^\d/.test(cell));
  return lines
    .flatMap(({ line, cells }) => {
      if (cells.length < FEWEST_CELLS) return [line];
      const work = cells[column];
      if (!work || isHeader(cells) || cells.filter(Boolean).length < 2) return [];
      const precautions = cells.filter((cell) => cell !== work && A_PRECAUTION.test(cell));
      return [`- ${work}${precautions.map((cell) => ` (${cell})`).join('')}`];
    })
    .join('\n');
}
