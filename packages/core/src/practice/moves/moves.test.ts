import { expect, test } from 'vitest';
import { isAffirming } from '../../safety/affirming';
import { fill } from '../../text/template';
import { ASSUMPTIONS } from '../assumptions';
import { SITUATIONS } from '.';
import { BARRIERS } from './barriers';
import { MOVES_BY_SUBJECT } from './by-subject';
import { FAMILIES } from './families';
import { NOTE_NAMES } from './note-names';
import { MOVE_LIMIT } from './situation';
import { WARNINGS } from './warnings';
import { WHOLE_LESSON_MOVES } from './whole-lesson';

const texts = [...new Set([...SITUATIONS, ...BARRIERS.values(), ...WARNINGS])].flatMap(({ moves }) =>
  moves.map(([, , text]) => text),
);

test('the library holds at least 150 different moves', () => {
  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.length).toBeGreaterThanOrEqual(150);
});

test('every move is affirming and fits its space', () => {
  const all = [
    ...texts.map((text) => fill(text, { thing: 'fraction strips' })),
    ...FAMILIES.flatMap(({ moves }) => Object.values(moves)),
    ...Object.values(MOVES_BY_SUBJECT).flatMap((moves) => Object.values(moves).map((text) => `Whole lesson: ${text}`)),
    ...WHOLE_LESSON_MOVES.map(([, , text]) => `Whole lesson: ${text}`),
  ];
  expect(all.filter((text) => !isAffirming(text) || text.length > MOVE_LIMIT)).toEqual([]);
});

test('a situation that uses {thing} can find it, and each has three phrases', () => {
  const faulty = SITUATIONS.filter(
    ({ moves, thing, phrases }) =>
      phrases.length < 3 || (!thing && moves.some(([, , text]) => text.includes('{thing}'))),
  );
  expect(faulty.map(({ id }) => id)).toEqual([]);
});

test('families and notes name only situations that exist', () => {
  const ids = SITUATIONS.map(({ id }) => id);
  const named = Object.keys(NOTE_NAMES).filter((id) => !FAMILIES.some((family) => family.id === id));
  expect(
    [...FAMILIES, { situations: named }].flatMap(({ situations }) => situations).filter((id) => !ids.includes(id)),
  ).toEqual([]);
});

test('every barrier is found by an assumption that exists, and has moves', () => {
  const ids = ASSUMPTIONS.map(({ id }) => id);
  expect([...BARRIERS].filter(([id, barrier]) => !ids.includes(id) || !barrier?.moves.length)).toEqual([]);
});

test('every warning is cued by its own phrases', () => {
  expect(WARNINGS.flatMap(({ cue, phrases }) => phrases.filter((phrase) => !cue.test(phrase)))).toEqual([]);
});
