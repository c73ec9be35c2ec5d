import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PENALTY_NOTE } from '../penalties';
import { readTask } from './read';

const read = (text) => readTask(text).items.map(({ role, text }) => (role === 'job' ? text : `${role}: ${text}`));

it.each([
  ['Lid off, caulk the seam, rinse brush', ['thing: Lid off', 'caulk the seam', 'rinse brush']],
  ['Weigh oats, sugar and salt, then stir', ['Weigh oats, sugar and salt', 'stir']],
  ['Cut, fold and stick the net', ['Cut, fold and stick the net']],
  ['Tear a long, thin strip', ['Tear a long, thin strip']],
  ['When the timer rings, swap seats', ['When the timer rings, swap seats']],
  ['Packing a bag and walking to the gate', ['pack a bag', 'walk to the gate']],
  ['Wash hands, no rings, watches or bracelets', ['Wash hands', 'rule: no rings, watches or bracelets']],
  ['Draw a leaf. She tends to rush.', ['Draw a leaf', 'aside: She tends to rush']],
])('splits at each new thing, and adds no word: %s', (text, items) => {
  expect(read(text)).toEqual(items);
});

it('loses no word of a list, whatever is in it', () => {
  const entry = fc.constantFrom('zorb the kite', '4 quillets', 'read it', 'hat off', 'no gum', 'with care', 'graph');
  const joint = fc.constantFrom(', ', ' and ', ' then ', ' + ', '; ');
  fc.assert(
    fc.property(fc.array(fc.tuple(entry, joint), { minLength: 1, maxLength: 8 }), (entries) => {
      const kept = read(`${entries.flat().join('')}sit down`).join(' ');
      return entries.every(([words]) => kept.includes(words));
    }),
    { seed: 4, numRuns: 300 },
  );
});

it('reads a table by its column of steps, and keeps a precaution from another', () => {
  expect(read('No\tTask\tNotes\n1\tFold the card\truler\n2\tMelt the wax\tadult only')).toEqual([
    'Fold the card',
    'Melt the wax (adult only)',
  ]);
});

it('tells the teacher’s orders from the pupils’', () => {
  expect(read('Kites\nStarter: Model the knot.\nRemind them about space. Pupils tie the tail.')).toEqual([
    'name: Kites',
    'shown: model the knot',
    'aside: Remind them about space',
    'tie the tail',
  ]);
});

it.each([
  'Draw a leaf. No tablet games until it is done.',
  'Draw a leaf, or you miss football.',
  'Draw a leaf. He owes me a minute for every reminder.',
])('leaves out a penalty, and says so: %s', (text) => {
  expect(read(text)).toEqual(['Draw a leaf']);
  expect(readTask(text).notes).not.toEqual([]);
});

it.each(['No cutting until I have checked it.', 'Explain why plants get no light until spring.'])(
  'takes no rule or subject for a penalty: %s',
  (text) => {
    expect(readTask(text).notes).not.toContain(PENALTY_NOTE);
  },
);
