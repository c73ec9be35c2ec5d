// Compares the names of criteria by their stems, whatever the spelling or padding.
import type { Criterion } from '../../practice/rubrics/rubric';
import { contentStems } from '../../text/words';

const PADDING = new Set(
  contentStems(
    'use uses using used good correct correctly effective appropriate relevant strong includes shows accurate clear quality',
  ),
);

const inOneSpelling = (text: string) =>
  text
    .toLowerCase()
    .replace(/\bvocab\b/, 'vocabulary')
    .replace(/([iy])z(?=[eia])/g, '$1s')
    .replace(/(?<=\w{3})our/g, 'or')
    .replace(/ll(?=ed|ing)/g, 'l');

export function stemsOf(name: string): string[] {
  const stems = contentStems(inOneSpelling(name));
  const telling = stems.filter((each) => !PADDING.has(each));
  return telling.length > 0 ? telling : stems;
}

export const keyOf = (name: string): string => stemsOf(name).join(' ') || name.toLowerCase();

const split = (names?: string) => names?.split(', ') ?? [];

export const askingNames = ({ askedBy }: Criterion): string[] => split(askedBy);

export const namesOf = (row: Criterion): string[] => [row.name, ...split(row.called), ...askingNames(row)];

export const mentions = (text: string, name: string): boolean => ` ${keyOf(text)} `.includes(` ${keyOf(name)} `);

/** In a task every word counts, so "work out" does not ask for "show your working". */
export const asksFor = (task: string, row: Criterion): boolean => {
  const spelt = (text: string) => ` ${contentStems(inOneSpelling(text)).join(' ')} `;
  return askingNames(row).some((name) => spelt(task).includes(spelt(name)));
};

export const isCalled = (row: Criterion, name: string): boolean => namesOf(row).map(keyOf).includes(keyOf(name));

/** Whether two rows would judge the same thing. */
export const overlaps = (a: Criterion, b: Criterion): boolean =>
  isCalled(a, b.name) ||
  isCalled(b, a.name) ||
  mentions(a.name, b.name) ||
  mentions(b.name, a.name) ||
  new Set(
    namesOf(a)
      .filter((name) => isCalled(b, name))
      .map(keyOf),
  ).size >= 2;
