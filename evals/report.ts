import { mkdir, writeFile } from 'node:fs/promises';
import type { Doc } from '@inclusive/core/shapes/doc';

/** A result as a reader rates it: every visible word, and nothing else. */
export function readable({ title, notes, sections }: Doc): string {
  const lines = sections.flatMap(({ heading, columns, items }) => [
    `${heading}${columns ? ` (${columns.join(' | ')})` : ''}`,
    ...items.map(({ label, text, cells = [], picture, quote }, index) =>
      [
        `  ${index + 1}.`,
        label && `[${label}]`,
        [text, ...cells].join(' | '),
        picture && `(picture: ${picture})`,
        quote && `\n     from: ${quote}`,
      ]
        .filter(Boolean)
        .join(' '),
    ),
  ]);
  return [`Title: ${title}`, ...notes.map((note) => `Note: ${note}`), ...lines].join('\n');
}

export const median = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;

export async function saveReport(name: string, text: string): Promise<void> {
  const folder = new URL('./out/', import.meta.url);
  await mkdir(folder, { recursive: true });
  await writeFile(new URL(name, folder), text);
  console.log(`Results to read: evals/out/${name}`);
}
