import { expect, test } from 'vitest';
import { FAMILIES } from './families';

test('a situation belongs to one family at most', () => {
  const members = FAMILIES.flatMap(({ situations }) => situations);
  expect(members.filter((id, at) => members.indexOf(id) !== at)).toEqual([]);
});

test('every family is cued by one of its own phrases', () => {
  expect(FAMILIES.filter(({ cue, phrases }) => !phrases.some((each) => cue.test(each))).map(({ id }) => id)).toEqual(
    [],
  );
});
