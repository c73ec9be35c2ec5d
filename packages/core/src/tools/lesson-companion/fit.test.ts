import { expect, test } from 'vitest';
import { isAlreadyDone } from './fit';

const moment = (text) => ({ text, quote: text, role: 'pupil', directives: [] });

test('advice is dropped only where the lesson already follows it', () => {
  const moments = ['Put on gloves.', 'Mix the clay.', 'Wash up.', 'Spread the glue.'].map((line) => moment(line));
  expect(isAlreadyDone('Put out gloves.', moments, 1)).toBe(true);
  expect(isAlreadyDone('Put out gloves.', moments, 3)).toBe(false);
});
