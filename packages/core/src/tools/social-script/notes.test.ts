import { expect, test } from 'vitest';
import { asSentence, notesIn } from './notes';

test.each([
  [
    'tues 10am. takes 25 mins. can bring a toy',
    ['It is on Tuesday at 10am', 'It takes 25 minutes', 'I can bring a toy'],
  ],
  ['Guide wears a badge; back by 2', ['The guide wears a badge', 'I will be back by 2']],
  ['We pack pens, books and a ruler', ['We pack pens, books and a ruler']],
  ['Class teacher is Mr Ode. Akela is in charge', ['The class teacher is Mr Ode', 'Akela is in charge']],
  ['Mon, Tues. snacks provided', ['It is on Monday and Tuesday', 'Snacks are provided']],
  ['Games: tag, rounders, relay', ['The games are tag, rounders and relay']],
  ['bring towel. wait at main gate', ['I bring a towel', 'I wait at the main gate']],
])('%s', (typed, sentences) => {
  expect(notesIn(typed).map(asSentence)).toEqual(sentences);
});

test('a note that no rule understands is not forced into a sentence', () => {
  expect(asSentence('tall')).toBeUndefined();
});
