import { expect, it } from 'vitest';
import { recentlyUsed } from './recently-used';

it('keeps a slot for each key, and hands over the one unused for longest', () => {
  let made = 0;
  const slotFor = recentlyUsed(2, () => ++made);
  expect([...'abacab'].map(slotFor)).toEqual([1, 2, 1, 2, 1, 2]);
  expect([...'bba'].map(slotFor)).toEqual([2, 2, 1]);
});
