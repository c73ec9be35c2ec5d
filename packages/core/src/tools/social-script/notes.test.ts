import { expect, test } from 'vitest';
import { noteWriter, piecesOf, typedSentences } from './notes';

function written(typed) {
  const write = noteWriter({ who: 'I', isAhead: true });
  return typedSentences(typed).flatMap((sentence) => write(piecesOf(sentence)));
}

test.each([
  ['tues 10am. takes 25 mins. can bring a toy', 'It is on Tuesday at 10am. It takes 25 minutes. I can bring a toy'],
  ['Guide wears a badge; back by 2', 'The guide wears a badge. I will be back by 2'],
  ['We pack pens, books and a ruler', 'We pack pens, books and a ruler'],
  ['Class teacher is Mr Ode, he has a beard', 'The class teacher is Mr Ode. He has a beard'],
  ['Mon, Tues', 'It is on Monday and Tuesday'],
  ['bring towel. wait at main gate', 'I bring a towel. I wait at the main gate'],
  ['Aprons provided, floor slippery', 'Aprons are provided. The floor is slippery'],
  ['Quiz, puppet show, snacks', 'There will be a quiz, a puppet show and snacks'],
  ['Coats off at door. Register 9.10', 'Coats come off at the door. The register is at 9.10'],
  ['same peg, same table', 'I will have the same peg and table'],
  ['Pony called Fudge, lives in the field', 'There will be a pony called Fudge. Fudge lives in the field'],
])('%s', (typed, sentences) => {
  const lines = written(typed);
  expect(lines.map(({ words }) => words).join('. ')).toBe(sentences);
  expect(lines.filter(({ isNote }) => isNote)).toEqual([]);
});

test.each(['tall', 'Oakwood', 'may turn the lights on'])('“%s” is not forced into a sentence', (note) => {
  expect(written(note)).toMatchObject([{ isNote: true }]);
});

test('a verb after a comma stays with what it is said of', () => {
  expect(written('Big tent, has windows').map(({ words }) => words)).toEqual([
    'There will be a big tent',
    'It has windows',
  ]);
});
