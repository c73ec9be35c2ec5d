import { expect, test } from 'vitest';
import { createKit } from '../../compose/kit';
import { standInModels } from '../../generation/stand-in';
import { kindOfOrder } from './kinds';

test.each([
  ['Write a letter about dance', 'letter'],
  ['Make a football poster', 'poster'],
  ['Create a dance routine', 'movement'],
  ['Watch the presentation', undefined],
  ['Read the essay', undefined],
  ['Write a eulogy', 'any-writing'],
])('an instruction sets only the work that it makes: %s', async (order, id) => {
  expect((await kindOfOrder(createKit(standInModels), order))?.id).toBe(id);
});
