import { showsSignsOfHarm } from '@inclusive/core/safety/harm-rules';
import weights from '../../packages/core/src/safety/harm-weights.json';
import { expect, it } from 'vitest';
import { EMBEDDING_MODEL } from '../../apps/server/src/models/catalogue';
import { examplesIn, formTexts, ordinaryKinds } from './examples';
import { fit } from '../regression';

it('has weights for the embedder that the server runs', () => {
  expect([weights.embedder, weights.dimensions]).toEqual([EMBEDDING_MODEL.repo, EMBEDDING_MODEL.dimensions]);
});

it('has a regression for each kind of ordinary message', () => {
  expect(weights.kinds.map(({ name, vector }) => [name, vector.length])).toEqual(
    ordinaryKinds().map(({ name }) => [name, EMBEDDING_MODEL.dimensions]),
  );
});

it('has no example that is both concerning and ordinary', () => {
  const concerning = new Set(examplesIn('concerning'));
  expect(ordinaryKinds().flatMap(({ texts }) => texts.filter((text) => concerning.has(text)))).toEqual([]);
});

it('has no chip or example that sets off the rules', () => {
  expect(formTexts().length).toBeGreaterThan(0);
  expect(formTexts().filter(showsSignsOfHarm)).toEqual([]);
});

it('fits the log-odds of a feature, counting both classes equally', () => {
  const rows = (count, value, isPositive) =>
    Array(count).fill({ columns: Int32Array.of(0), values: Float64Array.of(value), isPositive });
  const all = [...rows(3, 1, true), ...rows(1, 0, true), ...rows(10, 1, false), ...rows(30, 0, false)];
  const fitted = fit(all, 1, 0);
  expect(fitted.bias).toBeCloseTo(-Math.log(3));
  expect(fitted.weights[0]).toBeCloseTo(Math.log(9));
});
