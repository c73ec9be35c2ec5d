import { expect, test } from 'vitest';
import { withSmallWordsBack } from './small-words';

const reworded = (note, answer, isOwn = true) => withSmallWordsBack({ ask: async () => [answer] }, note, isOwn);

test.each([
  ['2 talks in library', 'There will be two talks in the library.'],
  ['coats off at door', 'I take off my coat at the door.'],
])('“%s” may gain small words', async (note, answer) => {
  expect(await reworded(note, answer)).toBe(answer);
});

test.each([
  ['adds a fact', 'wet grass', 'The wet grass is soft.'],
  ['drops a “not”', 'not far', 'It is far.'],
  ['adds a “not”', 'far', 'It is not far.'],
  ['drops a doubt', 'maybe a film', 'There will be a film.'],
  ['swaps who does what', 'parents watching pupils', 'The pupils will be watching the parents.'],
  ['foretells what is over', 'tank burst', 'There will be a tank burst.'],
  ['makes the pupil the subject', 'a dragon', 'I will be a dragon.'],
  ['is still a note', 'snack after', 'Snack after.'],
])('an answer that %s is refused', async (_, note, answer) => {
  expect(await reworded(note, answer)).toBeUndefined();
});

test('a note about someone else is never given to the pupil', async () => {
  expect(await reworded('working abroad', 'I will be working abroad.', false)).toBeUndefined();
});
