import { expect, test } from 'vitest';
import { isAlreadyDone, isUnfounded } from './fit';

const moment = (text) => ({ text, quote: text, role: 'pupil', directives: [] });

test('advice is dropped only where the lesson already follows it', () => {
  const moments = ['Put on gloves.', 'Mix the clay.', 'Wash up.', 'Spread the glue.'].map((line) => moment(line));
  expect(isAlreadyDone('Put out gloves.', moments, 1)).toBe(true);
  expect(isAlreadyDone('Put out gloves.', moments, 3)).toBe(false);
});

test('advice on body data is kept for measuring, and not for balancing', () => {
  const move = 'Use a made-up set of figures.';
  expect(isUnfounded(move, moment('Keep your weight over your back foot.'))).toBe(true);
  expect(isUnfounded(move, moment('Record your weight in the table.'))).toBe(false);
});
