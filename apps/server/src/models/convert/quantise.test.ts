import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dequantise } from '../../../test/mock-hub';
import { quantise } from './quantise';

it('keeps every value to within a step of its block, at any scale', () => {
  const block = fc.array(fc.integer({ min: -1000, max: 1000 }), { minLength: 32, maxLength: 32 });
  fc.assert(
    fc.property(block, fc.integer({ min: -30, max: 4 }), (numbers, power) => {
      const values = Float32Array.from(numbers, (number) => number * 2 ** power);
      const smallestScale = 2 ** -24;
      const tolerance = Math.max(...values.map(Math.abs)) / 200 + 64 * smallestScale;
      dequantise(quantise(values)).forEach((value, i) =>
        expect(Math.abs(value - values[i])).toBeLessThanOrEqual(tolerance),
      );
    }),
    { seed: 1 },
  );
});

it('keeps a block of zeros', () => {
  expect(quantise(new Float32Array(32))).toEqual(new Uint8Array(34));
});
