import { expect, test } from 'vitest';
import { buildRequest } from '../../generation/request';
import { createStandIn } from '../../generation/stand-in';
import { optionsOf, resultOf } from '../../practice/pupil-words/test/result';
import { readingGrade } from '../../safety/reading';
import { pathway } from './form';

const places = ['', ...optionsOf(pathway, 'place')];

test.each(optionsOf(pathway, 'feeling'))(
  '%s has three kinds of step and ends with an adult, for any goal and place',
  async (feeling) => {
    for (const goal of optionsOf(pathway, 'goal')) {
      for (const place of places) {
        const { items, all } = await resultOf(pathway, { feeling, goal, place });
        expect(items[1].map((step) => step.label).sort()).toEqual(['Move', 'People', 'Senses']);
        expect(items[1].every((step) => step.picture)).toBe(true);
        expect(items[2].at(-1).text).toMatch(/adult/);
        expect(all).not.toMatch(/calm down/i);
        expect(readingGrade(all)).toBeLessThanOrEqual(5);
        if (place === 'bus or car')
          expect(items[1].find((step) => step.label === 'Move').text).not.toMatch(/walk|jump|wall/i);
      }
    }
  },
);

test('asking for help, or being hungry, puts a person first', async () => {
  expect((await resultOf(pathway, { feeling: 'sad', goal: 'help' })).items[1][0].label).toBe('People');
  expect((await resultOf(pathway, { feeling: 'hungry', goal: 'alone' })).all).toMatch(/hungry or thirsty/);
});

test.each(['pain', 'not safe'])('%s brings the help card', async (feeling) => {
  const reply = await createStandIn().generate(buildRequest(pathway, { feeling, goal: 'calmer', place: '' }));
  expect(reply).toMatchObject({ status: 'refused', reason: 'help' });
});
