import fc from 'fast-check';
import { expect, it } from 'vitest';
import { UDL } from '../../practice/udl';
import { BARRIERS } from '../../practice/udl-options/barriers';
import { GENERAL_DESIGN } from '../../practice/udl-options/general';
import { STRANDS } from '../../practice/udl-options/strands';
import { sum } from '../../task/minutes';
import { run } from '../../task/test/run';
import { HEADINGS, udlLessonPlanner } from './form';
import { timeline } from './timeline';

const plan = (topic, more = {}) => run(udlLessonPlanner, { topic, ...more });

it('fills any lesson length exactly, with no empty part and no long stretch of listening', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 180 }), fc.boolean(), (length, isYoung) => {
      const minutes = timeline(GENERAL_DESIGN, length, isYoung).map((part) => part.minutes);
      return (
        sum(minutes) === length &&
        minutes.every((each) => Number.isInteger(each) && each > 0) &&
        minutes[1] <= (isYoung ? 7 : 12)
      );
    }),
    { seed: 5, numRuns: 400 },
  );
});

it.each(STRANDS)('gives $id two numbered options under each principle, and a higher-order task', async (strand) => {
  const { section, body, texts } = await plan(strand.phrases[0]);
  expect(texts(HEADINGS.barriers)).toEqual([expect.stringContaining(strand.barrier)]);
  for (const [heading, guidelines] of [
    [HEADINGS.engagement, '789'],
    [HEADINGS.representation, '123'],
    [HEADINGS.expression, '456'],
  ]) {
    const numbers = section(heading).items.map(({ label }) => /UDL (\d\.\d)/.exec(label)[1]);
    expect(numbers.filter((number) => number in UDL && guidelines.includes(number[0])).length).toBeGreaterThanOrEqual(
      2,
    );
  }
  expect(body).toMatch(/Think deeper .*\b(?:judge|create|design|analyse|justify|test|explain|prove)\b/);
  expect(body).not.toContain('{');
});

it.each(BARRIERS)('answers the barrier $id with an option', async ({ phrases, option }) => {
  expect((await plan('Magnets', { barriers: phrases[0] })).body).toContain(option.text);
});

it('restates a label put on pupils as a barrier in the design', async () => {
  const { body } = await plan('Magnets', { barriers: 'low ability readers' });
  expect(body).toContain('only in print');
  expect(body).not.toContain('low ability');
});

it('uses the resources there are, and not those there are not', async () => {
  const { body } = await plan('Magnets', { resources: 'no tablets, sticky notes' });
  expect(body).toContain('sticky notes');
  expect(body).not.toContain('tablets');
});

it('says when its design is a general one', async () => {
  expect((await plan('Zorbing safari induction')).notes).toContain('general');
});

it('brings in the topic’s own definition, misconception and question', async () => {
  const { body } = await plan('area of a triangle');
  expect(body).toMatch(/not a slanted side[^]*half its base times its height[^]*The base is 10 cm/);
});
