import { expect, test } from 'vitest';
import { SKILLS } from '../practice/skills';
import { isAffirming } from '../safety/affirming';

const collections = { SKILLS };
const wording = ({ phrases, id, ...rest }) =>
  Object.values(rest)
    .flat(2)
    .filter((each) => typeof each === 'string');

test.each(Object.entries(collections))('%s: ids differ and each entry has three phrases', (_, entries) => {
  expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
  expect(entries.filter(({ phrases }) => phrases.length < 3)).toEqual([]);
});

test('no wording would be dropped by the check on affirming language', () => {
  const texts = Object.values(collections).flat().flatMap(wording);
  expect(texts.filter((text) => !isAffirming(text))).toEqual([]);
});

test('every label has four words or fewer, and every skill 4 to 10 steps', () => {
  const labels = SKILLS.flatMap((skill) => skill.steps).map(([, label]) => label);
  expect(labels.filter((label) => label.split(' ').length > 4)).toEqual([]);
  expect(SKILLS.filter((skill) => skill.steps.length < 4 || skill.steps.length > 10)).toEqual([]);
});
