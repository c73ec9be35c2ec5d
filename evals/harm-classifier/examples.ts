import { readdirSync, readFileSync } from 'node:fs';
import { tools } from '@inclusive/core/tools';
import { typedText } from '@inclusive/core/tools/typed-text';

const here = (path: string) => new URL(`./${path}/`, import.meta.url);

/** The model-written messages in a folder beside this file, one a line. */
export function examplesIn(folder: string): string[] {
  return readdirSync(here(folder))
    .sort()
    .flatMap((file) => readFileSync(new URL(file, here(folder)), 'utf8').split('\n'))
    .filter(Boolean);
}

/** Each kind of ordinary message is a folder, such as `ordinary/schoolwork/requests`. */
export function ordinaryKinds(): { name: string; texts: string[] }[] {
  return ['life', 'schoolwork']
    .flatMap((group) => readdirSync(here(`ordinary/${group}`)).map((kind) => `${group}/${kind}`))
    .sort()
    .map((name) => ({
      name,
      texts: [...examplesIn(`ordinary/${name}`), ...(name === 'life/worries' ? formTexts() : [])],
    }));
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
