import fc from 'fast-check';
import { expect, test } from 'vitest';
import { oneLine } from '../text/words';
import { clausesOf } from './clauses';
import { typedLists } from './listed';

const step = fc.constantFrom('get a cup', 'pour the milk', 'stir', 'sit down', 'add 2 spoons');
const layouts = [
  (steps) => steps.join(', '),
  (steps) => steps.join(' -> '),
  (steps) => `\n${steps.map((each) => `- ${each}`).join('\n')}`,
  (steps) => steps.map((each, index) => `${index + 1}. ${each}`).join(' '),
];

test('a list reads the same however it is laid out', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 3, maxLength: 12 }), fc.constantFrom(...layouts), (items, layout) => {
      expect(typedLists(`Snack: ${layout(items)}`)[0]).toEqual({ lead: 'Snack', items, isMarked: true });
    }),
    { seed: 1 },
  );
});

test.each([
  ['Art: apron on, paint, wash the brush and palette', ['apron on', 'paint', 'wash the brush and palette']],
  ['Art: apron on, paint, dry it and put it away', ['apron on', 'paint', 'dry it', 'put it away']],
  ['Kit - hat (red, not blue), coat, boots - he forgets', ['hat (red, not blue)', 'coat', 'boots']],
  ['Bus at 9.15, museum. Then lunch. She has never been.', ['Bus at 9.15', 'museum', 'lunch']],
])('items are whole, and what surrounds them is left out: %s', (text, items) => {
  expect(typedLists(text)[0].items).toEqual(items);
});

test('every clause is an exact piece of the account', () => {
  const word = fc.constantFrom('and', 'he', 'I', 'so', 'ran.', 'left,', 'but', 'because', '\n', '-', 'Then', '"no"');
  fc.assert(
    fc.property(fc.array(word), (words) => {
      for (const clause of clausesOf(words.join(' '))) expect(oneLine(words.join(' '))).toContain(clause);
    }),
    { seed: 1 },
  );
});
