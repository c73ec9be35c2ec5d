import { expect, test } from 'vitest';
import { PATTERNS } from '../practice/patterns';
import { FOLLOW_UPS } from '../practice/patterns/pupil-words';
import { SETTINGS } from '../practice/patterns/settings';
import { TO_BUILD_ON, TO_LET_GO } from '../practice/patterns/tried';
import { RESPONSES } from '../practice/reflection/responses';
import { SITUATIONS } from '../practice/situations';
import { SAFETY_SITUATIONS } from '../practice/situations/safety';
import { SKILLS } from '../practice/skills';
import { SUPPORTS } from '../practice/visuals/supports';
import { isAffirming } from '../safety/affirming';
import { isEasyToRead, readingGrade } from '../safety/reading';

const situations = [...SITUATIONS, ...SAFETY_SITUATIONS];
const collections = { PATTERNS, SETTINGS, RESPONSES, situations, SKILLS, SUPPORTS };
const wording = ({ phrases, id, ...rest }) =>
  Object.values(rest)
    .flat(2)
    .filter((each) => typeof each === 'string');
const scriptOf = ({ happens, why, feel, can, adult }) => [
  ...[...happens, ...can].map(([text]) => text),
  why,
  feel,
  adult,
];

test.each(Object.entries(collections))('%s: ids differ and each entry has three phrases', (_, entries) => {
  expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
  expect(entries.filter(({ phrases }) => phrases.length < 3)).toEqual([]);
});

test('no wording would be dropped by the check on affirming language', () => {
  const texts = [...Object.values(collections).flat(), ...TO_LET_GO, ...TO_BUILD_ON].flatMap(wording);
  expect(texts.filter((text) => !isAffirming(text))).toEqual([]);
});

test('words for pupils are short, give no orders and promise no "always"', () => {
  const lines = [...situations.flatMap(scriptOf), ...[...PATTERNS, ...SETTINGS].flatMap(({ script }) => script)];
  expect(lines.filter((line) => !isEasyToRead(line) || /\b(?:must|should|(?<!not )always)\b/.test(line))).toEqual([]);
  expect(readingGrade(lines.join('\n'))).toBeLessThan(5);
});

test('every label has four words or fewer, and every skill 4 to 10 steps', () => {
  const steps = [...SKILLS.flatMap((skill) => skill.steps), ...situations.flatMap(({ happens }) => happens)];
  const labels = [
    ...steps.map(([, label]) => label),
    ...SUPPORTS.flatMap(({ cards }) => cards.map(([label]) => label)),
  ];
  expect(labels.filter((label) => label.split(' ').length > 4)).toEqual([]);
  expect(SKILLS.filter((skill) => skill.steps.length < 4 || skill.steps.length > 10)).toEqual([]);
});

test('every pattern that another entry names exists', () => {
  const ids = PATTERNS.map(({ id }) => id);
  const named = [...PATTERNS, ...SETTINGS, ...RESPONSES, ...FOLLOW_UPS].flatMap(
    ({ within, implies, suggests }) => within ?? implies ?? suggests ?? [],
  );
  expect(named.filter((id) => !ids.includes(id))).toEqual([]);
});
