import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readAsks } from './asks';
import { readGoal } from './goal';
import { shortName, workNamedIn } from './naming';
import { partsIn } from './parts';

const read = (text) => readAsks(text).map(({ role, text }) => (role === 'order' ? text : `${role}: ${text}`));

it.each([
  [
    'Cut out the cards, put them in order and stick them in.',
    ['Cut out the cards', 'Put them in order', 'Stick them in'],
  ],
  [
    'Fetch apron, paint pots, mat, mix the colours, rinse brush',
    ['Fetch apron, paint pots, mat', 'Mix the colours', 'Rinse brush'],
  ],
  ['So on Fridays the children have to label their map and then they colour it', ['Label your map', 'Colour it']],
  ['Packing a bag and walking to the gate', ['Pack a bag', 'Walk to the gate']],
  [
    'Write a compare and contrast essay about salt and sand',
    ['Write a compare and contrast essay about salt and sand'],
  ],
  ['Make 8 flashcards and a timeline', ['Make 8 flashcards', 'Make a timeline']],
  ['As you watch, list the animals', ['List the animals as you watch']],
])('splits at each new thing to do, and nowhere else: %s', (text, asks) => {
  expect(read(text)).toEqual(asks);
});

it.each([
  ['p72 q3-9', ['Answer questions 3-9 on page 72']],
  ['15 mins reading + reading log', ['Read for 15 minutes', 'Complete the reading log']],
  ['Film review: plot, cast, verdict', ['Write a film review', 'part: plot', 'part: cast', 'part: verdict']],
])('gives a verb to work that is only named: %s', (text, asks) => {
  expect(read(text)).toEqual(asks);
});

it.each([
  ['Bag on hook, gloves off, wash hands', ['Put bag on hook', 'Take gloves off', 'Wash hands']],
  ['Seneca 15 min, spellings, finish the map', ['Do 15 minutes of Seneca', 'Practise the spellings', 'Finish the map']],
  ['Read the poem, story and letter', ['Read the poem, story and letter']],
  [
    'Make a leaflet. Slogan, opening times, 2 prices',
    ['Make a leaflet', 'part: slogan', 'part: opening times', 'part: 2 prices'],
  ],
  ['Slide 1: habitat. Slide 2: diet.', ['part: slide 1: habitat', 'part: slide 2: diet']],
  ['- Choose a bird\n- nest sizes\n- Draw it', ['Choose a bird', 'Do this part: nest sizes', 'Draw it']],
])('tells a list of jobs from a list of things: %s', (text, asks) => {
  expect(read(text)).toEqual(asks);
});

it('tells rules, extras and dates from steps', () => {
  expect(read('Draw a leaf. Use 3 shades. Extension: label it. First draft due 2 May.')).toEqual([
    'Draw a leaf',
    'rule: Use 3 shades',
    'extra: Label it',
    'due: First draft due 2 May',
  ]);
});

it('keeps a choice as one step, and a name out of the steps', () => {
  expect(read('Pick one:\n- Paint a fox\n- Write a riddle')).toEqual(['Pick one: paint a fox or write a riddle']);
  expect(read('Plant a seed: fill the pot, press the seed in')).toEqual([
    'name: Plant a seed',
    'Fill the pot',
    'Press the seed in',
  ]);
});

it('loses no number, and never throws, whatever is typed', () => {
  const words = fc.constantFrom(
    ...'Write read the , and then . with : \n - 57 about it {x} “ ? include ( ) due +'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(words, { minLength: 1, maxLength: 25 }), (parts) => {
      const text = `Draw 31 shells. ${parts.join(' ')}`;
      readGoal(text);
      return read(text).join(' ').includes('31 shells');
    }),
    { seed: 2, numRuns: 400 },
  );
});

it('finds the parts of a piece of work, but not its company or a list inside one part', () => {
  expect(partsIn('Make a kite with a tail, 2 ribbons and a name')).toEqual(['a tail', '2 ribbons', 'a name']);
  expect(partsIn('Make a kite with a partner')).toEqual([]);
  expect(partsIn('Include labels showing roots, stem and leaves')).toHaveLength(1);
});

it('names a step or a piece of work in whole phrases', () => {
  expect(shortName('Write a short paragraph explaining why the moon seems to change its shape.')).toBe(
    'Write a short paragraph',
  );
  expect(workNamedIn('Build the longest chain you can')).toBe('longest chain');
  expect(workNamedIn('Make a kite out of bin bags')).toBe('kite');
});

it.each(['report', 'essay', 'poster', 'presentation'])('takes a %s as set when only its rules name it', (piece) => {
  const asks = readAsks(`Build a kite. Your ${piece} must have Plan, Test and Review sections.`);
  const orders = asks.filter(({ role }) => role === 'order').map(({ text }) => text);
  expect(orders).toEqual(['Build a kite', expect.stringContaining(piece)]);
});
