/** Where the server speaks to the person who runs it. Nothing from a request is ever passed in. */
export interface Reporter {
  say(line: string): void;
  progress(label: string, done: number, total: number): void;
}

const BAR_WIDTH = 20;

export const formatSize = (bytes: number): string =>
  bytes >= 1e9 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.ceil(bytes / 1e6)} MB`;

/** A terminal gets one bar that redraws. A log file gets a line at each tenth. */
export function createReporter(output: { write(text: string): unknown; isTTY?: boolean } = process.stdout): Reporter {
  const step = output.isTTY ? 1 : 10;
  const clearLine = output.isTTY ? '\r\x1b[K' : '';
  let shown = '';
  return {
    say: (line) => void output.write(`${clearLine}${line}\n`),
    progress(label, done, total) {
      const percent = Math.floor((100 * done) / total / step) * step;
      const bar = '#'.repeat(Math.floor((percent * BAR_WIDTH) / 100)).padEnd(BAR_WIDTH, '-');
      const line = `  ${label} [${bar}] ${percent}% of ${formatSize(total)}`;
      if (line !== shown) output.write(`${clearLine}${line}${output.isTTY && percent < 100 ? '' : '\n'}`);
      shown = line;
    },
  };
}
