import { expect, test } from 'vitest';
import { isAffirming } from '../../safety/affirming';
import { isEasyToRead, readingGrade } from '../../safety/reading';
import worrySorter from '../../sorters/script-worries.json';
import situationSorter from '../../sorters/situations.json';
import { SITUATIONS } from '.';
import { idForOccasion, isNamedIn } from './evidence';
import { OWN_WORDS } from './own-words';
import { SAFETY_SITUATIONS } from './safety';
import { WORRIES } from './worries';

const situations = [...SITUATIONS, ...SAFETY_SITUATIONS];
const idsOf = (entries) => entries.map(({ id }) => id).sort();
const lines = [
  ...situations.flatMap(({ happens, why, feel, can, adult }) => [
    ...[...happens, ...can].map(([text]) => text),
    why,
    feel,
    adult,
  ]),
  ...WORRIES.flatMap(({ feel, answer, can, inADrill }) => [feel, answer, can?.[0], inADrill]),
].filter(Boolean);

test('the sorters’ labels and the library’s ids agree', () => {
  const labels = situationSorter.labels.map(({ label }) => label.replace(/^any-/, ''));
  expect([...new Set(labels)].sort()).toEqual(idsOf(situations));
  // These two come from the kind of thing that was said, not from what it is about.
  expect([...worrySorter.labels.map(({ label }) => label), 'hope', 'masking'].sort()).toEqual(idsOf(WORRIES));
});

test('every situation that a worry names exists', () => {
  expect(WORRIES.flatMap(({ notFor = [] }) => notFor).filter((id) => !idsOf(situations).includes(id))).toEqual([]);
});

test('words for pupils are short and affirming, give no orders and promise no "always"', () => {
  const isFit = (line) => isEasyToRead(line) && isAffirming(line) && !/\b(?:must|should|(?<!not )always)\b/.test(line);
  expect(lines.filter((line) => !isFit(line))).toEqual([]);
  expect(readingGrade(lines.join('\n'))).toBeLessThan(5);
});

test('every label has four words or fewer', () => {
  expect(situations.flatMap(({ happens }) => happens).filter(([, label]) => label.split(' ').length > 4)).toEqual([]);
});

test('every situation needs words of its own', () => {
  expect(Object.keys(OWN_WORDS).sort()).toEqual(idsOf(situations));
});

test.each([
  ['new-class', 'She moves up to Year 5 soon', 'She is in Year 4 and her class plays chess'],
  ['dentist', 'A dental check', 'A student had an accident'],
  ['lost', 'She gets lost on school trips', 'She keeps getting lost in the college corridors'],
])('%s needs its event to be named', (id, named, unnamed) => {
  expect([isNamedIn(id, named), isNamedIn(id, unnamed)]).toEqual([true, false]);
});

test('a funeral is never explained as a welcome', () => {
  expect(idForOccasion('marae', 'a funeral on the marae')).toBe('tangihanga');
  expect(idForOccasion('marae', 'a visit to the marae')).toBe('marae');
});
