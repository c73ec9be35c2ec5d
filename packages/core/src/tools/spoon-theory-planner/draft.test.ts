import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resultOf } from '../../practice/pupil-words/test/result';
import { smallestChanges } from './budget';
import { spoonTheoryPlanner } from './form';

const row = (name, cost, must = false) => ({ name, cost, must });
const plan = (spoons, activities) => resultOf(spoonTheoryPlanner, { spoons, activities });
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

const NEEDS = ['Lunch', 'Take my meds', 'Toilet', 'Rest', 'Drink', 'Brekfast', 'Washroom', 'Inhaler'];
const cost = fc.integer({ min: 0, max: 7 });

test('flags 10 spoons against 8 as 2 over, and says where they run out', async () => {
  const { doc, texts } = await plan(8, [row('Maths', 4), row('PE', 3), row('Chess club', 3)]);
  expect(doc.sections[0].meter).toEqual({ used: 10, total: 8 });
  expect(texts[0]).toMatch(/2 spoons over[^]*run out at “Chess club”/);
});

test('every number shown adds up, and no need or must-do is cut', async () => {
  const name = fc.constantFrom(...NEEDS, 'Maths', 'Bus', 'Party', 'Zorbing');
  const day = fc.array(fc.record({ name, cost, must: fc.boolean() }), { minLength: 1, maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 20 }), day, async (spoons, rows) => {
      const { items, texts } = await plan(spoons, rows);
      const needed = sum(rows.map((each) => each.cost));
      expect(items[1]).toHaveLength(rows.length);
      expect(Number(/(\d+) spoons? over/.exec(texts[0])?.[1] ?? 0)).toBe(Math.max(0, needed - spoons));

      const cuts = items[2].filter((item) => /That saves/.test(item.text));
      const cuttable = rows.filter((each) => !each.must && !NEEDS.includes(each.name)).map((each) => each.name);
      for (const cut of cuts) expect(cuttable).toContain(cut.label);
      const after = needed - sum(cuts.map((cut) => Number(/saves (\d+)/.exec(cut.text)[1])));
      if (cuts.length > 0) expect(texts[2]).toContain(`needs ${after} spoon`);
      if (after > spoons)
        expect(items[2].at(-1).text).toMatch(new RegExp(`adult.*I am ${after - spoons} spoons? over`));
    }),
    { seed: 1, numRuns: 80 },
  );
});

test('changes cover the overage whenever that is possible, and none could be left out', () => {
  const give = fc.constantFrom('never', 'shrink', 'move');
  const day = fc.array(fc.record({ name: fc.constant('x'), cost, must: fc.boolean(), give }), { maxLength: 9 });
  fc.assert(
    fc.property(day, fc.integer({ min: 1, max: 25 }), (rows, over) => {
      const changes = smallestChanges(rows, over);
      const saved = sum(changes.map((change) => change.saves));
      const flexible = rows.filter((each) => !each.must && each.give !== 'never');
      const byShrinking = sum(flexible.map((each) => Math.floor(each.cost / 2)));
      const most = sum(flexible.map((each) => (each.give === 'move' ? each.cost : Math.floor(each.cost / 2))));
      expect(saved).toBeGreaterThanOrEqual(Math.min(over, most));
      for (const change of changes) expect(saved - change.saves).toBeLessThan(over);
      if (byShrinking >= over) expect([saved, changes.some((change) => change.moved)]).toEqual([over, false]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('says so when what must stay is already too much', async () => {
  const { texts } = await plan(3, [row('Exam', 4, true), row('Dinner', 1)]);
  expect(texts[2]).toMatch(/alone take 5 spoons[^]*adult/);
});

test.each(['Keeping still', 'Not stimming', 'Eye contact'])('%s never has to stay, even as a must-do', async (name) => {
  const { texts } = await plan(3, [row(name, 4, true), row('Lunch', 1)]);
  expect(texts[1]).toMatch(/^Costs 4 spoons. Now 1 over. You do not have to do this/);
  expect(texts[2]).toMatch(/do not have to hide[^]*needs 1 spoon/);
});

test('an unknown activity may be a need, so it stays and gets help', async () => {
  const { items } = await plan(2, [row('Zorbing', 6), row('Lunch', 1)]);
  const advice = items[2].filter(({ label }) => label === 'Zorbing').map(({ text }) => text);
  expect(advice).toEqual([expect.stringMatching(/^Tell an adult which part is hardest.*Aim for 3 spoons, not 6/)]);
});

test('a timetabled lesson is swapped for rest, since it cannot be put off', async () => {
  const { items } = await plan(1, [row('Drama', 4), row('Lunch', 1)]);
  expect(items[2][0].text).toMatch(/rest somewhere quiet instead/);
});

test.each(['Not fidgeting during assembly', 'Hiding my stims at school', 'Earn my break'])(
  '“%s” is never kept as a basic need',
  async (name) => {
    expect((await plan(2, [row(name, 3, true)])).texts[1]).toMatch(/You do not have to do this/);
  },
);

test('a meal stays even when it comes with masking', async () => {
  expect((await plan(2, [row('Acting normal at lunch', 3)])).texts[1]).toMatch(/This always stays/);
});

test('something at a set time is missed, and not put off', async () => {
  expect((await plan(1, [row('Lunch', 1), row('Choir', 3)])).texts[2]).toMatch(/miss it this time/);
});
