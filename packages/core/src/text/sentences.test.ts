import { expect, test } from 'vitest';
import { splitSentences } from './sentences';

test('a short month ends a sentence only when no day follows it', () => {
  expect(splitSentences('It is on Nov. 12 in the hall. We go in Dec. Bring a coat.')).toEqual([
    'It is on Nov. 12 in the hall.',
    'We go in Dec.',
    'Bring a coat.',
  ]);
});
