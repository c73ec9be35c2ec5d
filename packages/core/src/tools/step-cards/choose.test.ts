import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chooseSteps, stepsLeftOut } from './choose';

const stepsWorth = (worths) =>
  worths.map((worth, place) => ({ text: `Verb${place} thing${place}`, moment: {}, first: 0, last: 4, worth }));

it('gives as many cards as were asked for or as there are steps, in order', () => {
  const worths = fc.array(fc.double({ min: 0.2, max: 1, noNaN: true }), { maxLength: 30 });
  fc.assert(
    fc.property(worths, fc.integer({ min: 3, max: 10 }), (all, count) => {
      const steps = stepsWorth(all);
      const places = chooseSteps(steps, count).map((card) => steps.findIndex(({ text }) => text === card.text));
      expect(places).toHaveLength(Math.min(count, all.length));
      expect(places).toEqual([...new Set(places)].sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});

it('reports a sure step that was left out from between two cards, and no other', () => {
  const steps = stepsWorth([0.6, 0.95, 0.6, 0.3, 0.95, 0.95]);
  expect(stepsLeftOut(steps, chooseSteps(steps, 3))).toEqual([steps[2]]);
});
