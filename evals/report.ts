import { mkdir, writeFile } from 'node:fs/promises';
import type { Doc } from '@inclusive/core/shapes/doc';
import type { FieldValue, Inputs, ToolDef } from '@inclusive/core/tools/tool';

/** A result as a reader rates it: every visible word, and nothing else. */
export function readable({ title, notes, sections }: Doc): string {
  const lines = sections.flatMap(({ heading, columns, meter, items }) => [
    `${heading}${columns ? ` (${columns.join(' | ')})` : ''}${meter ? ` (meter: ${meter.used} of ${meter.total})` : ''}`,
    ...items.map(({ label, text, cells = [], minutes, picture, quote }, index) =>
      [
        `  ${index + 1}.`,
        label && `[${label}]`,
        [text, ...cells].join(' | '),
        minutes && `(${minutes} min)`,
        picture && `(picture: ${picture})`,
        quote && `\n     from: ${quote}`,
      ]
        .filter(Boolean)
        .join(' '),
    ),
  ]);
  return [`Title: ${title}`, ...notes.map((note) => `Note: ${note}`), ...lines].join('\n');
}

function readableValue(value: FieldValue = ''): string {
  if (typeof value !== 'object') return String(value);
  return value
    .map((row) => (typeof row === 'string' ? row : `${row.name} (${row.cost}${row.must ? ', must do' : ''})`))
    .join('; ');
}

/** The fields that were filled in, under the form's own labels. */
export const readableInputs = (tool: ToolDef, inputs: Inputs): string =>
  tool.fields
    .flatMap(({ key, label }) => (readableValue(inputs[key]) ? [`${label}: ${readableValue(inputs[key])}`] : []))
    .join('\n');

export const median = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;

export async function saveReport(name: string, text: string): Promise<void> {
  const file = new URL(`./out/${name}`, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, text);
  console.log(`Results to read: evals/out/${name}`);
}

/** Ends a failed command with its cause and no stack. */
export const runCommand = (command: () => Promise<void>): Promise<void> =>
  command().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });

export function numberOption(option: string, typed: string): number {
  if (Number(typed) >= 0) return Number(typed);
  throw new Error(`--${option} must be a number, 0 or more.`);
}
