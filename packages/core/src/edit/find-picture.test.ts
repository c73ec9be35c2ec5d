import { expect, it } from 'vitest';
import { PICTURE_IDS } from '../pictures/catalogue';
import { ALL_PICTURES, findPicture, pictureName, searchPictures } from './find-picture';

it('chooses by the action, then by the thing, and not at all for a prohibition', () => {
  expect(findPicture('Then cut out the shapes')).toBe('scissors');
  expect(findPicture('Toilet')).toBe('toilet');
  expect(findPicture('Do not run')).toBeUndefined();
  expect(findPicture('Zorble the flange')).toBeUndefined();
});

it('finds pictures by meaning and by half a word', () => {
  expect(searchPictures('homework')).toContain('memo');
  expect(searchPictures('sciss')[0]).toBe('scissors');
  expect(searchPictures('qqq')).toEqual([]);
});

it('can reach every picture, by browsing and by its name', () => {
  expect([...ALL_PICTURES].sort()).toEqual([...PICTURE_IDS].sort());
  for (const id of PICTURE_IDS) expect(searchPictures(pictureName(id))).toContain(id);
});
