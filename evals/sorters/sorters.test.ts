import { chanceOf, sorterFrom } from '@inclusive/core/sorters/sorter';
import { expect, it } from 'vitest';
import { readExamples } from './examples';
import { fitSorter } from './fit';

const giving = (...numbers) => ({ embed: async () => Float32Array.from(numbers) });
const trained = (...examples) =>
  sorterFrom(
    fitSorter(
      examples.flatMap(([line, ...vector]) =>
        Array(8).fill({ ...readExamples(line)[0], vector: Float32Array.from(vector) }),
      ),
    ),
  );

it('reads labels from a heading or from the line', () => {
  expect(readExamples('# noise crowd\r\nthe dinner hall\n\n-\ta quiet room @@ Library\n')).toEqual([
    { labels: ['noise', 'crowd'], text: 'the dinner hall' },
    { labels: [], text: 'a quiet room', beside: 'Library' },
  ]);
  expect(() => readExamples('the dinner hall')).toThrow('no label');
});

const sort = trained(
  ['noise\tthe loud bell', 1, 0, 0],
  ['writing\tthe long essay', 0, 1, 0],
  ['-\tthe red coat', 0, 0, 1],
);

it('sorts unknown words by their meaning', async () => {
  const [best] = await sort(giving(1, 0, 0), 'deafening');
  expect(best.label).toBe('noise');
  expect(best.chance).toBeGreaterThan(0.8);
});

it('sorts by words alone when the vectors are not the kind it learnt from', async () => {
  expect(chanceOf(await sort(giving(1, 0), 'the long essay'), 'writing')).toBeGreaterThan(0.8);
});

it('finds no label likely for a text like those that had none', async () => {
  expect((await sort(giving(0, 0, 1), 'the red coat'))[0].chance).toBeLessThan(0.1);
});

it('tells the same words apart by what stands beside them', async () => {
  const whose = trained(['adult\tRead the poem @@ Teacher', 1], ['pupil\tRead the poem @@ Worksheet', 1]);
  expect((await whose(giving(1), 'Read the poem', 'Teacher'))[0].label).toBe('adult');
  expect((await whose(giving(1), 'Read the poem', 'Worksheet'))[0].label).toBe('pupil');
});
