import { expect, test } from 'vitest';
import { createKit } from '../../compose/kit';
import { standInModels } from '../../generation/stand-in';
import { isAffirming } from '../../safety/affirming';
import weights from '../../sorters/lesson-kind.json';
import { fill } from '../../text/template';
import { INTERESTS } from '../interests';
import { TOPICS } from '.';
import { kindOf, subjectsLabelled } from './kind-of';
import { KINDS } from './kinds';
import { worded } from './lesson';
import { LESSONS } from './lessons';
import { REQUESTS } from './requests';
import { withoutLabels } from './statement';
import { SUBJECTS } from './subjects';
import { THIRD_WAYS } from './third-ways';

const place = (typed) =>
  kindOf(createKit(standInModels), [withoutLabels(typed)], subjectsLabelled(withoutLabels(typed), typed));

test('the sorter’s labels are the library’s kinds, subjects and requests', () => {
  const subjects = Object.keys(SUBJECTS);
  const ids = KINDS.map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(subjects));
  expect(weights.labels.map(({ label }) => label)).toEqual(
    [
      ...ids.filter((id) => id !== 'any'),
      ...subjects.map((each) => `in-${each}`),
      ...Object.keys(REQUESTS),
      'admin',
      'class-note',
      'lesson-detail',
    ].sort(),
  );
});

test('every design has a task that asks for analysis, judgement or creation', () => {
  const higherOrder = /\b(?:judge|create|design|redesign|analyse|justify|prove)\b/;
  expect(
    [...TOPICS, ...LESSONS, ...KINDS].filter(({ stretch }) => !higherOrder.test(stretch)).map(({ id }) => id),
  ).toEqual([]);
});

test('every interest fills every way in', () => {
  const templates = [...[...TOPICS, ...LESSONS].flatMap(({ ways }) => ways), ...Object.values(THIRD_WAYS)].map(
    (template) => template.replace(/\{\w/g, (opening) => opening.toLowerCase()),
  );
  const shared = { topic: 'it', name: 'it', interest: 'it', keyWords: 'it' };
  const texts = INTERESTS.flatMap(({ world }) =>
    templates.map((template) => fill(fill(template, { ...world, ...shared }), shared)),
  );
  expect(texts.filter((text) => text.includes('{') || !isAffirming(text))).toEqual([]);
});

test('every kind has three ways in that need only an interest’s name', () => {
  const isOpen = (way) => way.includes('{interest}') && !/[{[]/.test(worded(way, { interest: 'moss' }));
  expect(KINDS.filter(({ ways }) => ways.filter(isOpen).length !== 3).map(({ id }) => id)).toEqual([]);
});

test.each([
  ['Chemistry: balancing equations', 'with-formulae'],
  ['Maths: solving equations', 'with-symbols'],
  ['French: ordering in a café', 'ordering'],
  ['Ordering decimals', 'with-fractions'],
  ['PE: gymnastic balances', 'gymnastics'],
  ['Causes of the Cold War', 'causes'],
  ['A newspaper article about volcanoes', 'newspaper'],
])('“%s” is placed by its subject as well as its words', async (typed, id) => {
  expect((await place(typed)).kind.id).toBe(id);
});

test('a subject is found among other words', async () => {
  expect((await place("We're doing subtraction")).subject).toBe('maths');
});

test.each([
  ['Year 4 maths: fractions', 'fractions'],
  ['PE year 5 - throwing', 'throwing'],
  ['Photosynthesis (grade 9 bio)', 'Photosynthesis'],
  ['4th class history: the Normans', 'the Normans'],
  ['Sonnets, Y8 bottom set', 'Sonnets'],
  ['3D shapes', '3D shapes'],
  ['Reading scales', 'Reading scales'],
])('“%s” loses only its labels', (typed, rest) => {
  expect(withoutLabels(typed)).toBe(rest);
});
