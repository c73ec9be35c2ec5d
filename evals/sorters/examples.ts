import { readdirSync, readFileSync } from 'node:fs';

export interface Example {
  labels: string[];
  text: string;
  beside?: string;
}

const FOLDER = new URL('examples/', import.meta.url);
const NO_LABEL = '-';

export const sorterNames = (): string[] => readdirSync(FOLDER).sort();

/**
 * A line "# label label" labels the lines under it, and "# -" gives them no label. A line may have labels of its own
 * before a tab. Words after " @@ " stood beside the text.
 */
export function readExamples(file: string): Example[] {
  let heading: string | undefined;
  return file.split(/\r?\n/).flatMap((line) => {
    if (line.startsWith('# ')) heading = line.slice(2);
    if (line.startsWith('# ') || line.trim() === '') return [];
    const tab = line.indexOf('\t');
    const named = tab < 0 ? heading : line.slice(0, tab);
    if (!named) throw new Error(`This example has no label: ${line}`);
    const [text = '', beside] = line.slice(tab + 1).split(' @@ ');
    const labels = named.split(' ').filter((label) => label !== '' && label !== NO_LABEL);
    return [{ labels, text: text.trim(), beside }];
  });
}

/** One sorter's model-written, model-labelled examples. */
export function examplesFor(name: string, filesLeftOut: readonly string[] = []): Example[] {
  const folder = new URL(`${name}/`, FOLDER);
  return readdirSync(folder)
    .filter((file) => !filesLeftOut.includes(file))
    .sort()
    .flatMap((file) => readExamples(readFileSync(new URL(file, folder), 'utf8')));
}
