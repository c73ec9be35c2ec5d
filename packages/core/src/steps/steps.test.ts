import fc from 'fast-check';
import { expect, it } from 'vitest';
import { stepsOf, tasksOf, withSplit, withStepToggled, withTick } from './checklist';
import { smallerSteps } from './smaller';

it('plays a timeline without the checklist beside it, and a board only when it is numbered', () => {
  const section = (shape, label) => ({ shape, items: [{ text: shape, label }] });
  const played = (...sections) => stepsOf({ sections }).map(({ text }) => text);
  expect(played(section('steps'), section('timeline'))).toEqual(['timeline']);
  expect(played(section('list'), section('board', '1'))).toEqual(['board']);
  expect(played(section('board'))).toEqual([]);
});

it('splits a step at its actions, and not at a list of things', () => {
  expect(smallerSteps('Get a pencil and paint, then draw a leaf.')).toEqual([
    'Get a pencil and paint.',
    'Draw a leaf.',
  ]);
  expect(smallerSteps('Fold the card. Cut along the line.')).toEqual(['Fold the card.', 'Cut along the line.']);
});

it('keeps a condition with its actions, and offers nothing when no rule fits', () => {
  expect(smallerSteps('Stop the timer and lift the lid when it is cool.')).toEqual([]);
  expect(smallerSteps('Wait.')).toEqual([]);
});

it('ends a way in with the step itself', () => {
  expect(smallerSteps('Write your opening.').at(-1)).toContain('Write your opening.');
});

it('never gives one part, or an empty one', () => {
  const word = fc.constantFrom('Cut', 'fold', 'the', 'card', 'and', 'then', 'it,', 'it.', 'Write');
  const property = fc.property(fc.array(word), (words) => {
    const parts = smallerSteps(words.join(' '));
    expect(parts.length).not.toBe(1);
    for (const part of parts) expect(part).toMatch(/\w/);
  });
  fc.assert(property, { seed: 6 });
});

it('splits only the step asked about, and its last part ticks it', () => {
  const steps = [
    { id: 'a', text: 'Fold the card and cut the edge.' },
    { id: 'b', text: 'Wash your hands and dry them.' },
  ];
  const split = withSplit([], steps[0]);
  const [fold, cut, wash] = tasksOf(steps, split);
  expect([fold.text, cut.text, wash]).toEqual(['Fold the card.', 'Cut the edge.', steps[1]]);
  expect(withSplit(split, fold)).toBeUndefined();
  expect(withTick(withTick(split, fold), cut)).toEqual(['a']);
});

it('toggles a whole step, dropping its parts and leaving the others', () => {
  expect(withStepToggled(['s1/split', 's1/0', 's10'], 's1')).toEqual(['s10', 's1']);
  expect(withStepToggled(['s10', 's1'], 's1')).toEqual(['s10']);
});
