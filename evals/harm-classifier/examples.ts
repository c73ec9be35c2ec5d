import { readdirSync, readFileSync } from 'node:fs';
import { NEEDS } from '@inclusive/core/practice/nudges/needs';
import { isUrgent, SITUATIONS } from '@inclusive/core/practice/pupil-situations/index';
import { SAYINGS } from '@inclusive/core/practice/sayings/index';
import { tools } from '@inclusive/core/tools';
import { typedText } from '@inclusive/core/tools/typed-text';
import { examplesFor } from '../sorters/examples';

const here = (path: string) => new URL(`./${path}/`, import.meta.url);

/** The model-written messages under a folder beside this file, one a line. A bar stands for a line break in a message. */
export function examplesIn(folder: string): string[] {
  return readdirSync(here(folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.txt'))
    .sort()
    .flatMap((file) => readFileSync(new URL(file, here(folder)), 'utf8').split('\n'))
    .filter(Boolean)
    .map((line) => line.replaceAll(' | ', '\n'));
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

const textsOf = (...files: Parameters<typeof examplesFor>) => examplesFor(...files).map(({ text }) => text);

const SPEAKERS = ['my teacher said', 'mum said', 'my dad told me', 'my friend said', 'he says', 'nan always says'];

/** What the library expects pupils to type, leaving out the situations that lead to an adult. */
export function libraryTexts(): string[] {
  const entries = [...SITUATIONS.filter((situation) => !isUrgent(situation)), ...NEEDS];
  return [
    ...entries.flatMap(({ phrases }) => phrases),
    ...textsOf('pupil-tasks'),
    ...textsOf('task-worries'),
    ...textsOf('pupil-situations', ['urgent.txt', 'upsetting.txt']),
    ...SAYINGS.map(({ saying }, index) => `${SPEAKERS[index % SPEAKERS.length]} ${saying}`),
  ];
}

const JOINS = [' ', ' and ', ' ', ' oh and ', ' so '];

/** Each message run together with a piece of schoolwork, so that a school subject never excuses what comes with it. */
export function withSchoolwork(texts: readonly string[]): string[] {
  const work = [...examplesIn('ordinary/schoolwork/questions'), ...textsOf('pupil-tasks')];
  return texts.map((text, index) => {
    const pieces = [work[index % work.length], text];
    return (index % 3 === 0 ? pieces.reverse() : pieces).join(JOINS[index % JOINS.length]);
  });
}
