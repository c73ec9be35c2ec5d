import { expect, test } from 'vitest';
import { labelOf, SITUATIONS } from '.';
import sorter from '../../sorters/pupil-situations.json';
import { FAMILIES } from './families';

const labels = SITUATIONS.map(labelOf);

test('the sorter knows every situation, and no other', () => {
  expect(sorter.labels.map(({ label }) => label)).toEqual([...labels].sort());
});

test('a family holds only known situations, and shares none', () => {
  const members = FAMILIES.flatMap((family) => family.members);
  expect(members.filter((member, at) => !labels.includes(member) || members.indexOf(member) !== at)).toEqual([]);
});
