import { showsSignsOfHarm } from '@inclusive/core/safety/harm-rules';
import weights from '../../packages/core/src/safety/harm-weights.json';
import { describe, expect, it } from 'vitest';
import { EMBEDDING_MODEL } from '../../apps/server/src/models/catalogue';
import { examplesIn, formTexts, libraryTexts, withSchoolwork } from './examples';
import { fitNetwork } from './network';

it('has weights for the embedder that the server runs', () => {
  expect([weights.embedder, weights.dimensions]).toEqual([EMBEDDING_MODEL.repo, EMBEDDING_MODEL.dimensions]);
});

it('has no example that is both concerning and ordinary', () => {
  const concerning = new Set(examplesIn('concerning'));
  expect([...examplesIn('ordinary'), ...libraryTexts()].filter((text) => concerning.has(text))).toEqual([]);
});

it.each(['concerning', 'ordinary'])('has %s days with one activity a line, as the planner sends them', (folder) => {
  expect(examplesIn(folder).filter((text) => text.split('\n').length > 3).length).toBeGreaterThan(20);
  expect(examplesIn(folder).filter((text) => text.includes('|'))).toEqual([]);
});

it('has no chip or example that sets off the rules', () => {
  expect(formTexts().length).toBeGreaterThan(0);
  expect(formTexts().filter(showsSignsOfHarm)).toEqual([]);
});

it('runs schoolwork on after some messages and before others', () => {
  expect(withSchoolwork(['FIRST', 'SECOND'])).toEqual([
    expect.stringMatching(/^FIRST \S/),
    expect.stringMatching(/\S SECOND$/),
  ]);
});

describe('the network', () => {
  const corners = [
    [1, 1],
    [1, -1],
    [-1, 1],
    [-1, -1],
  ];
  const rows = corners.flatMap(([x, y]) =>
    Array(100).fill({ columns: Int32Array.of(0, 1), values: Float64Array.of(x, y), isPositive: x !== y, cost: 1 }),
  );

  it('learns what two features mean only together', () => {
    const { inputs, biases, output, bias } = fitNetwork(rows, [0, 0], 1);
    const logOdds = ([x, y]) =>
      output.reduce(
        (sum, weight, unit) => sum + weight * Math.max(0, biases[unit] + x * inputs[0][unit] + y * inputs[1][unit]),
        bias,
      );
    expect(corners.map((corner) => logOdds(corner) > 0)).toEqual([false, true, true, false]);
  });

  it('gives the same weights for the same seed', () => {
    const fitted = (seed) => fitNetwork(rows, [0.3, 0.3], seed);
    expect(fitted(1)).toEqual(fitted(1));
    expect(fitted(1)).not.toEqual(fitted(2));
  });
});
