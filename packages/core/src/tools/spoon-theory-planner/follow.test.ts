import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editing } from '../../edit/test/editing';
import { run } from '../../task/test/run';
import { spoonTheoryPlanner } from './form';
import { HEADINGS } from './sums';

const { spoons, day, change, rest } = HEADINGS;
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

test('a removed activity leaves the meter, the sums and the advice', async () => {
  const result = await editing(spoonTheoryPlanner);
  result.remove(day, 3);
  expect(result.stored().sections[0].meter).toEqual({ used: 7, total: 8 });
  expect(result.texts(spoons)).toEqual(['You have 8 spoons. Your day needs 7. It fits, with 1 spoon to spare.']);
  expect(result.texts(change)[0]).toMatch(/^Nothing has to change/);
  expect(result.all()).not.toMatch(/Homework|With th|\bover\b/);
  result.remove(day, 0);
  expect(result.all()).not.toContain('Maths test');
  expect(result.items(rest)).toHaveLength(3);
});

test('every number adds up after any edits', async () => {
  const cost = fc.integer({ min: 0, max: 7 });
  const name = fc.constantFrom('Lunch', 'Maths', 'Party', 'Homework', 'Zorbing');
  const rows = fc.array(fc.record({ name, cost, must: fc.boolean() }), { minLength: 5, maxLength: 7 });
  const kinds = fc.constantFrom('remove', 'move', 'cost', 'add');
  const edits = fc.array(fc.tuple(kinds, fc.nat(), cost), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 20 }), rows, edits, async (total, first, edits) => {
      const result = await editing(spoonTheoryPlanner, { spoons: total, activities: first });
      const activities = [...first];
      for (const [kind, place, cost] of edits) {
        const at = place % (activities.length - 1);
        if (kind === 'remove') {
          result.remove(day, at);
          activities.splice(at, 1);
        } else if (kind === 'move') {
          result.move(day, at, 1);
          activities.splice(at, 2, activities[at + 1], activities[at]);
        } else if (kind === 'cost') {
          result.type(day, at, result.texts(day)[at].replace(/\d+/, cost));
          activities[at] = { ...activities[at], cost };
        } else {
          result.add(day, String(cost), 'Chess');
          activities.push({ name: 'Chess', cost, must: false });
        }
      }
      const fresh = await run(spoonTheoryPlanner, { spoons: total, activities });
      expect(result.stored().sections[0].meter).toEqual(fresh.section(spoons).meter);
      expect([spoons, day].map(result.texts)).toEqual([spoons, day].map(fresh.texts));

      const cuts = result.items(change).filter(({ text }) => text.includes('That saves'));
      const cuttable = activities.filter((each) => !each.must && each.name !== 'Lunch').map((each) => each.name);
      for (const { label } of cuts) expect(cuttable.splice(cuttable.indexOf(label), 1)).toEqual([label]);
      const needed = sum(activities.map((each) => each.cost));
      const after = needed - sum(cuts.map(({ text }) => Number(/saves (\d+)/.exec(text)[1])));
      const said = result.texts(change).join(' ');
      expect(said.includes('Nothing has to change')).toBe(needed <= total);
      expect(/your day needs (\d+)/.exec(said)?.[1]).toBe(needed > total && cuts.length ? String(after) : undefined);
      expect(Number(/I am (\d+)/.exec(said)?.[1] ?? 0)).toBe(Math.max(0, after - total));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a half-typed cost loses no advice', async () => {
  const result = await editing(spoonTheoryPlanner);
  result.type(day, 3, 'Costs 12 spoons.');
  expect(result.texts(change)[1]).toMatch(/Aim for 11 spoons, not 12\. That saves 1\.$/);
  expect(result.texts(change).at(-1)).toMatch(/adult you trust.*I am 9 spoons over/);
});

test('advice to cut an activity does not pass to the one typed over it', async () => {
  const result = await editing(spoonTheoryPlanner);
  result.set(day, 3, { label: 'Medicine' });
  expect(result.items(change).flatMap(({ label }) => label ?? [])).toEqual(['Group work']);
  expect(result.texts(spoons)[1]).toContain('“Medicine”');
});

test('the sums follow a refused change and a new number of spoons, and keep the pupil’s words', async () => {
  const result = await editing(spoonTheoryPlanner);
  result.type(spoons, 1, 'Homework is one too many.');
  result.add(change, 'Ask Gran.');
  result.remove(change, 0);
  expect(result.texts(change).slice(1, 3)).toEqual([
    'With this change, your day needs 9 spoons. That is still 1 over.',
    'Ask Gran.',
  ]);
  result.type(spoons, 0, 'I have 9 spoons');
  expect(result.stored().sections[0].meter).toEqual({ used: 10, total: 9 });
  expect(result.texts(spoons)).toEqual([
    'You have 9 spoons. Your day needs 10. That is 1 spoon over.',
    'Homework is one too many.',
  ]);
  expect(result.texts(day)[3]).toBe('Costs 3 spoons. Now 1 over.');
});
