import { expect, test } from 'vitest';
import { isAffirming } from '../../safety/affirming';
import detailSorter from '../../sorters/visual-details.json';
import purposeSorter from '../../sorters/visual-purposes.json';
import { ADJUSTMENTS } from './adjustments';
import { SUPPORT_EVIDENCE } from './evidence';
import { FORMATS } from './formats';
import { SUPPORTS } from './supports';

const idsOf = (entries) => entries.map(({ id }) => id).sort();
const labelsOf = ({ labels }, other) => labels.map(({ label }) => label).filter((label) => !other.test(label));

test('the sorters’ labels and the library’s ids agree', () => {
  expect(labelsOf(purposeSorter, /^need-/)).toEqual(idsOf(SUPPORTS));
  expect(labelsOf(detailSorter, /^(?:list|safety-rule)$/)).toEqual(idsOf(ADJUSTMENTS));
});

test('no wording would be dropped by the check on affirming language', () => {
  const texts = [...SUPPORTS, ...ADJUSTMENTS, ...Object.values(FORMATS)].flatMap((entry) =>
    Object.values(entry).flat(2),
  );
  expect(texts.filter((text) => typeof text === 'string' && !isAffirming(text))).toEqual([]);
});

test('every label has four words or fewer', () => {
  expect(SUPPORTS.flatMap(({ cards }) => cards).filter(([label]) => label.split(' ').length > 4)).toEqual([]);
});

test('evidence is asked only of boards that exist', () => {
  expect(idsOf(SUPPORTS)).toEqual(expect.arrayContaining(Object.keys(SUPPORT_EVIDENCE)));
});
