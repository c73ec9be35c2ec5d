import { expect, it } from 'vitest';
import { fit } from './regression';

it('fits the log-odds of a feature, counting both classes equally', () => {
  const rows = (count, value, isPositive) =>
    Array(count).fill({ columns: Int32Array.of(0), values: Float64Array.of(value), isPositive });
  const all = [...rows(3, 1, true), ...rows(1, 0, true), ...rows(10, 1, false), ...rows(30, 0, false)];
  const fitted = fit(all, 1, 0);
  expect(fitted.bias).toBeCloseTo(-Math.log(3));
  expect(fitted.weights[0]).toBeCloseTo(Math.log(9));
});
