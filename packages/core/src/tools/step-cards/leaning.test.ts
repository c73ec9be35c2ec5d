import { expect, it } from 'vitest';
import { leansBack, pointsAway, saysNothing } from './leaning';

it.each([
  ['Sort them by size', true],
  ['Shine the lamp on it', true],
  ['Glue along the edge', true],
  ['Stir for 1 more minute', true],
  ['Keep folding until the strip is short', true],
  ['Write a caption for each', true],
  ['Fold the paper and cut it', false],
  ['Draw and label a flower', false],
  ['Fill in the table', false],
  ['Talk about the poem', false],
  ['Read "Take it away"', false],
])('“%s” leans on the card before: %s', (card, leans) => {
  expect(leansBack(card)).toBe(leans);
});

it('knows a person whom the card does not name', () => {
  expect(['Work out her total', 'Tell Lindi how she could save'].map(pointsAway)).toEqual([true, false]);
});

it('knows a card that fits any lesson', () => {
  const cards = ['Complete the task', 'Use a dictionary', 'Use a ruler to draw a square'];
  expect(cards.map(saysNothing)).toEqual([true, true, false]);
});
