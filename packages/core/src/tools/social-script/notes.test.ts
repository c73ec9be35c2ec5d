import { expect, test } from 'vitest';
import { notesIn } from './notes';
import { asSentence } from './sentences';

test.each([
  [
    'tues 10am. takes 25 mins. can bring a toy',
    ['It is on Tuesday at 10am', 'It takes 25 minutes', 'I can bring a toy'],
  ],
  ['Guide wears a badge; back by 2', ['The guide wears a badge', 'I will be back by 2']],
  ['We pack pens, books and a ruler', ['We pack pens, books and a ruler']],
  ['Class teacher is Mr Ode, he has a beard', ['The class teacher is Mr Ode', 'He has a beard']],
  ['Mon, Tues', ['It is on Monday and Tuesday']],
  ['bring towel. wait at main gate', ['I bring a towel', 'I wait at the main gate']],
])('%s', (typed, sentences) => {
  expect(notesIn(typed).map((note) => asSentence(note))).toEqual(
    sentences.map((words) => ({ words, isComplete: true })),
  );
});

test.each(['tall', 'missing art lessons', 'may turn the lights on'])('“%s” is not forced into a sentence', (note) => {
  expect(asSentence(note)).toBeUndefined();
});

test('a verb after a comma stays with what it is said of', () => {
  expect(notesIn('Big tent, has windows')).toEqual(['Big tent, has windows']);
});
