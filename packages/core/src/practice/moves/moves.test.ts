import { expect, test } from 'vitest';
import { faultsOf } from '../../compose/check';
import weights from '../../sorters/lesson-moments.json';
import { BY_PUPILS, HAPPENS } from '../../tools/lesson-companion/evidence';
import { LENSES } from '../tags';
import { MOVES_BY_SUBJECT } from './by-subject';
import { MOVE_LIMIT } from './kind';
import { FAMILIES, KINDS } from '.';
import { ANY_TASK } from './any-task';
import { WHOLE_LESSON_MOVES } from './whole-lesson';

const ids = KINDS.map(({ id }) => id);
const texts = [...KINDS, ...FAMILIES, ANY_TASK].flatMap(({ moves }) => moves.map(({ text }) => text));

test('the library holds at least 150 different moves', () => {
  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.length).toBeGreaterThanOrEqual(150);
});

test('every move passes the checks and fits its space', () => {
  const all = [
    ...texts,
    ...Object.values(MOVES_BY_SUBJECT).flatMap((moves) => Object.values(moves).map((text) => `Whole lesson: ${text}`)),
    ...WHOLE_LESSON_MOVES.map(([, text]) => `Whole lesson: ${text}`),
  ];
  const isFaulty = (text) =>
    faultsOf({ text: text.replace(/\{\w+\}/, 'rulers') }, { mode: 'teacher', shape: 'moves', source: '' }).length > 0;
  expect(all.filter((text) => isFaulty(text) || text.length > MOVE_LIMIT)).toEqual([]);
});

test('the sorter’s labels are the kinds that have no cue', () => {
  const sorted = KINDS.filter(({ cue }) => !cue).map(({ id }) => id);
  expect(weights.labels.map(({ label }) => label)).toEqual([...sorted, HAPPENS, BY_PUPILS].sort());
});

test('a kind without a cue has hints, and overrules only kinds that exist', () => {
  expect(KINDS.filter(({ cue, hints }) => !cue && !hints)).toEqual([]);
  expect(KINDS.flatMap(({ overrules = [] }) => overrules).filter((id) => !ids.includes(id))).toEqual([]);
});

test('an unknown task has a move for every lens', () => {
  expect(new Set(ANY_TASK.moves.map(({ lens }) => lens))).toEqual(new Set(LENSES));
});
