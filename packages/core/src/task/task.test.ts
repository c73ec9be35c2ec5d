import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ageNamedIn } from './age';
import { readGoal } from './goal';
import { shareOut, sum } from './minutes';
import { shortName, workNamedIn } from './naming';
import { partsIn } from './parts';
import { topicOf } from './topic';

it('shares out whole numbers that add up, each within one of its proportion', () => {
  fc.assert(
    fc.property(fc.nat(600), fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1 }), (total, weights) => {
      const shares = shareOut(total, weights);
      return (
        sum(shares) === total && shares.every((share, i) => Math.abs(share - (total * weights[i]) / sum(weights)) <= 1)
      );
    }),
    { seed: 1 },
  );
});

it.each([
  ['Make a leaflet about tides using two sources.', 'tides'],
  ['Write an essay on crime and punishment.', 'crime and punishment'],
  ['Do the questions on page 12.', undefined],
  ['Write your answer on the whiteboard.', undefined],
])('finds the topic of %s', (task, topic) => {
  expect(topicOf(task)).toBe(topic);
});

it.each([
  ['Y3 maths: LO: to measure in centimetres', 'measure in centimetres', 'measuring in centimetres'],
  ['Pupils will understand why tides happen.', 'understand why tides happen', 'why tides happen'],
  ['Castles for Year 2', 'Castles', '“Castles”'],
])('reads the goal in %s', (text, words, topic) => {
  expect(readGoal(text)).toMatchObject({ words, topic });
});

it('reads an age from a class name', () => {
  expect(['Year 2', '6th grade', 'GCSE', 'tides'].map(ageNamedIn)).toEqual(['5-7', '11-14', '14-18', undefined]);
});

it.each(['place value', 'line symmetry', 'supply and demand'])('reads “%s” as a topic, not an action', (topic) => {
  expect(readGoal(topic).isAction).toBe(false);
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
