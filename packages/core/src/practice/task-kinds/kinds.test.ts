import { expect, test } from 'vitest';
import { createKit } from '../../compose/kit';
import { standInModels } from '../../generation/stand-in';
import { findTaskKind, kindOfOrder } from './kinds';
import { stepKindByVerb } from './step-kinds';

const kindOf = async (text) => (await findTaskKind(createKit(standInModels), text))?.id;

test.each([
  ['Instructions on how to bake scones', 'instructions'],
  ['Draw up a revision planner for May', 'timetable'],
  ['Make a football poster', 'poster'],
  ['Create a dance routine', 'movement'],
  ['Bake scones', 'cooking'],
  ['A guide to baking bread', undefined],
  ['Design a football shirt', undefined],
  ['Rules for playing netball', undefined],
])('what is made decides the kind, and its subject does not: %s', async (text, id) => {
  expect(await kindOf(text)).toBe(id);
});

test.each([
  ['Fold your jumper', 'tidy'],
  ['Fold the card', 'cut'],
  ['Stick with your plan', undefined],
  ['Roll two dice', 'count'],
  ['Check your tray', 'look-for'],
  ['Check your spelling', 'check'],
  ['Rotate the tyres', undefined],
  ['Record a drum loop', undefined],
  ['Read the gauge', 'measure'],
  ['Reflect the shape in the line', 'coordinates'],
  ['Learn the dance', 'rehearse'],
  ['Use a ruler to measure the line', 'measure'],
])('a verb is read in the sense that its object gives it: %s', (step, id) => {
  expect(stepKindByVerb(step)).toBe(id);
});

test.each([
  ['Write a letter about dance', 'letter'],
  ['Watch the presentation', undefined],
  ['Read the essay', undefined],
  ['Write a eulogy', 'any-writing'],
])('an instruction sets only the work that it makes: %s', async (order, id) => {
  expect((await kindOfOrder(createKit(standInModels), order, true))?.id).toBe(id);
});
