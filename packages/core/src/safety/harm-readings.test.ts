import { expect, it } from 'vitest';
import { readingsOf } from './harm-readings';

it('reads a message whole, then by sentence and run-on clause', () => {
  expect(readingsOf('I have two pages. i did not start cos he took my bag')).toEqual([
    'i have two pages i did not start because he took my bag',
    'i have two pages',
    'i did not start because he took my bag',
    'i did not start',
    'he took my bag',
  ]);
});

it('starts a part at "and" only when a new clause follows', () => {
  expect(readingsOf('what are acids and alkalis and he took my bag').slice(1)).toEqual([
    'what are acids and alkalis',
    'he took my bag',
  ]);
});

it('reads a short line by itself, but not a short sentence', () => {
  expect(readingsOf('maths\n\ngetting kicked')).toEqual(['maths getting kicked', 'maths', 'getting kicked']);
  expect(readingsOf('Maths. So hard.')).toEqual(['maths so hard']);
});

it.each([
  ['ppl tuch me at nite', 'people touch me at night'],
  ['i wish i was ded', 'i wish i was dead'],
  ['Why did Sophie leave?', 'why did sophie leave'],
  ['my Uncel Herts me', 'my uncle hurt me'],
])('mends slips and leaves names: %s', (text, reading) => expect(readingsOf(text)[0]).toBe(reading));

it('leaves out a line that is quoted from a book', () => {
  expect(readingsOf('Why does the narrator say “I am all alone”?')).toEqual(['why does the narrator say this']);
});

it.each([
  'The narrator says "I am all alone" and that is me',
  'my poem goes "I am all alone"',
  'she said "I am all alone" what does it mean',
  '"I am all alone"',
])('keeps quoted words that may be about a real child: %s', (text) => {
  expect(readingsOf(text)[0]).toContain('i am all alone');
});
