import { expect, test } from 'vitest';
import { createKit } from '../../compose/kit';
import { standInModels } from '../../generation/stand-in';
import { isAffirming } from '../../safety/affirming';
import { fill } from '../../text/template';
import { INTERESTS } from '../interests';
import { TOPICS } from '.';
import { ANY_SKILL, ANY_TOPIC, GRAVE_WAYS, OPEN_WAYS } from './any-topic';
import { LESSONS } from './lessons';
import { placeTopic } from './place';
import { withoutLabels } from './statement';
import { SUBJECTS } from './subjects';

const place = (typed) => placeTopic(createKit(standInModels), withoutLabels(typed), typed);

test('every topic has a task that asks for analysis, judgement or creation', () => {
  const higherOrder = /\b(?:judge|create|design|redesign|analyse|justify|prove)\b/;
  expect([...TOPICS, ...LESSONS].filter(({ stretch }) => !higherOrder.test(stretch)).map(({ id }) => id)).toEqual([]);
});

test('every interest fills every way in', () => {
  const templates = [
    ...[...TOPICS, ...LESSONS, ANY_TOPIC, ANY_SKILL].flatMap(({ ways }) => ways),
    ...Object.values(SUBJECTS).flatMap(({ way }) => way ?? []),
    ...GRAVE_WAYS,
    ...OPEN_WAYS,
  ].map((template) => template.replace(/\{\w/g, (opening) => opening.toLowerCase()));
  const shared = { topic: 'it', name: 'it', interest: 'it', keyWords: 'it' };
  const texts = INTERESTS.flatMap(({ world }) =>
    templates.map((template) => fill(fill(template, { ...world, ...shared }), shared)),
  );
  expect(texts.filter((text) => text.includes('{') || !isAffirming(text))).toEqual([]);
});

test.each([
  ['Chemistry: balancing equations', 'balancing'],
  ['Maths: solving equations', 'equations'],
  ['French: ordering in a café', 'ordering'],
  ["We're doing subtraction", 'add-subtract'],
  ['Ordering decimals', 'decimals'],
  ['PE: gymnastic balances', 'dance'],
  ['Causes of the Cold War', 'causes'],
  ['A newspaper report about volcanoes', 'newspaper'],
])('“%s” is placed by its subject as well as its words', async (typed, id) => {
  expect((await place(typed)).topic.id).toBe(id);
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
