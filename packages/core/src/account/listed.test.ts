import fc from 'fast-check';
import { expect, test } from 'vitest';
import { oneLine } from '../text/words';
import { clausesOf } from './clauses';
import { typedList } from './listed';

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
      expect(typedList(`Snack: ${layout(items)}`)).toEqual({ lead: 'Snack', items });
    }),
    { seed: 1 },
  );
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
