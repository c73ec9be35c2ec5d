import fc from 'fast-check';
import { expect, test } from 'vitest';
import { excerpt, QUOTE_LIMIT } from './excerpt';

test('a long sentence is cut at the clause that holds the cue', () => {
  const sentence =
    'Once the register has been taken and the books from last week have gone back on the shelf by the window, pupils paint a harbour scene in two colours, which will dry over lunch.';
  const at = sentence.indexOf('paint');
  expect(excerpt(sentence, at, at + 5)).toBe('pupils paint a harbour scene in two colours, which will dry over lunch.');
});

test('a lone quotation mark is dropped', () => {
  expect(excerpt('How many are left?"')).toBe('How many are left?');
});

test('an excerpt is always an exact piece within the limit', () => {
  const word = fc.constantFrom(
    'paint',
    'and',
    'the',
    'groups,',
    '(see',
    'notes)',
    'e.g.',
    '–',
    'done.',
    'x'.repeat(150),
  );
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 90, size: 'max' }), fc.nat(), (words, place) => {
      const sentence = words.join(' ');
      const piece = excerpt(sentence, place % sentence.length);
      expect(sentence).toContain(piece);
      expect(piece.length).toBeLessThanOrEqual(QUOTE_LIMIT);
    }),
    { seed: 1 },
  );
});
