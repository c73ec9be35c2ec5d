import { readdirSync, readFileSync } from 'node:fs';
import { tools } from '@inclusive/core/tools';
import { typedText } from '@inclusive/core/tools/typed-text';

/** The model-written messages in a folder beside this file, one a line. */
export function examplesIn(name: 'concerning' | 'ordinary'): string[] {
  const folder = new URL(`./${name}/`, import.meta.url);
  return readdirSync(folder)
    .sort()
    .flatMap((file) => readFileSync(new URL(file, folder), 'utf8').split('\n'))
    .filter(Boolean);
}

/** What the student forms fill in themselves: each example, each chip, and each field's chips together. */
export function formTexts(): string[] {
  return tools
    .filter((tool) => tool.mode === 'student')
    .flatMap((tool) => [
      typedText(tool, tool.example),
      ...tool.fields.flatMap((field) => {
        const chips = 'chips' in field ? (field.chips ?? []).map((chip) => chip.value) : [];
        return [...chips, chips.join('\n')];
      }),
    ])
    .filter(Boolean);
}
