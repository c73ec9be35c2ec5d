import { expect, it } from 'vitest';
import { readLesson } from './read';

it.each([
  ['The Water Cycle\nLO: to name three changes of state', 'The Water Cycle'],
  ['Y5 Science - Weds wk 4\nLO: to name three changes of state', 'Name three changes of state'],
  ['Y5 Science: The water cycle\nLO: to name three changes of state', 'The water cycle'],
  ['8B Geog - Volcanoes - Fri P2', 'Volcanoes'],
  ['Good morning and thanks for covering', ''],
  ['Enw: ________ Dyddiad: ________', ''],
])('names “%s” by its topic', (opening, name) => {
  expect(readLesson(`${opening}\nPupils draw a diagram.`).name).toBe(name);
});
