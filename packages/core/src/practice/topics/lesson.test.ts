import { expect, test } from 'vitest';
import { faultsOf } from '../../compose/check';
import { createKit } from '../../compose/kit';
import { standInModels } from '../../generation/stand-in';
import { readAsked } from './asked';
import { kindNamed, KINDS } from './kinds';
import { isBackedBy } from './kinds/particulars';
import { designLesson, worded } from './lesson';
import { LESSONS } from './lessons';

const kit = createKit(standInModels);
const design = async (typed) => designLesson(kit, await readAsked(kit, typed), typed);

test.each([
  ['Pythagoras', 'Pythagoras in 3D'],
  ['Area of a circle', 'Finding the radius from the area of a circle'],
  ['Phases of the Moon', 'Lunar eclipse'],
  ['Kinetic energy', 'Calculating kinetic energy'],
  ['Day and night', 'Day and night in the poems of Blake'],
  ['Adding fractions', 'Adding algebraic fractions'],
  ['Telling the time', 'German: telling the time'],
  ['The water cycle', 'Write a poem about the water cycle'],
])('the lesson on “%s” is not used for “%s”', async (plain, other) => {
  const [own, neighbour] = [await design(plain), await design(other)];
  expect(own.fit).toBeDefined();
  expect(neighbour.fit).toBeUndefined();
  for (const part of ['opener', 'model', 'check']) expect(neighbour[part]).not.toContain(own[part]);
});

test.each([
  ['Relative clauses, using Goodnight Mister Tom', 'relative-clauses'],
  ['Equivalent fractions with paper strips', 'equivalent-fractions'],
  ['Volcanoes in Iceland', 'volcanoes'],
])('a book, materials or a place do not change the lesson: %s', async (typed, id) => {
  expect(await design(typed)).toMatchObject({ id, fit: { isWhole: true } });
});

test.each([
  ['Why did the Maya cities decline?', 'causes'],
  ['Science: calculating magnification', 'calculating'],
  ['Science: interpreting our results on woodlice', 'weighing-data'],
  ['Maths: constructing a perpendicular bisector', 'constructing'],
  ['Residential schools: one survivor’s story', 'injustice'],
])('“%s” is planned as its kind of learning', async (typed, id) => {
  expect(await design(typed)).toMatchObject({ id, fit: undefined });
});

test.each([
  ['Work out 20% and 75% of a quantity', 'maths'],
  ['Answer problems involving timetables', 'maths'],
  ['Build and fly a kite', 'making'],
  ['What does light symbolise at Hanukkah?', 'belief'],
  ['How-to texts about pets', 'writing'],
])('“%s” is a lesson in %s', async (typed, subject) => {
  expect(await design(typed)).toMatchObject({ subject });
});

test('a goal with two objectives teaches and checks both', async () => {
  const [both, friction, drag] = await Promise.all(
    ['Friction and air resistance', 'Friction', 'Air resistance'].map(design),
  );
  for (const part of ['model', 'check']) for (const one of [friction, drag]) expect(both[part]).toContain(one[part]);
});

test('every line of every lesson passes the checks on wording', () => {
  const lines = [...LESSONS, ...KINDS].flatMap(({ snag, choice, show, opener, model, practice, stretch, check }) => [
    snag,
    choice,
    show,
    opener,
    model,
    practice,
    stretch,
    check,
  ]);
  expect(
    lines.filter(
      (text) => faultsOf({ text: worded(text, {}) }, { mode: 'teacher', shape: 'list', source: '' }).length > 0,
    ),
  ).toEqual([]);
});

test.each([
  ['Spanish: naming food and drinks', 'ordering'],
  ['Clapping in time', 'with-time'],
])('“%s” gets none of the particulars of “%s”', async (typed, id) => {
  expect(isBackedBy(kindNamed(id), typed)).toBe(false);
  expect((await design(typed)).id).not.toBe(id);
});

test('a goal that sounds like a remark on a pupil is kept whole', async () => {
  const typed = 'Science: explain why cork floats but steel doesn’t';
  expect((await readAsked(kit, typed)).statement).toContain('but steel doesn’t');
});
