import { expect, test } from 'vitest';
import { withoutNames } from './unnamed';

const unnamed = (account) => withoutNames(account)(account);

test.each(['Harry', 'Tamatea', 'Oisín'])('an account of %s reads like any other', (name) => {
  expect(unnamed(`${name} hides. Then ${name} sleeps.`)).toBe('the student hides. Then the student sleeps.');
});

test.each(['Homework causes tears', 'Rips pages out', 'Noise makes him run', 'Mum says he cries', 'Lunch is hard'])(
  '“%s” names nobody',
  (account) => {
    expect(unnamed(account)).toBe(account);
  },
);
