import { expect, test } from 'vitest';
import tasks from '../../sorters/pupil-tasks.json';
import remarks from '../../sorters/task-remarks.json';
import worries from '../../sorters/task-worries.json';
import { WORRIES } from '../nudges/worries';
import { PUPIL_TASKS, taskById } from '.';
import { DECLINED } from './declined';
import { HOLD_UPS } from './hold-ups';
import { SENSES } from './remarks';
import { isBorneOutBy, SIGNS } from './signs';

test.each([
  ['pupil-tasks', tasks, PUPIL_TASKS.map(({ id }) => id.replace('task-', ''))],
  ['task-remarks', remarks, [...SENSES, ...Object.keys({ ...HOLD_UPS, ...DECLINED })]],
  ['task-worries', worries, Object.keys(WORRIES)],
])('the labels of %s are the library’s ids', (_name, { labels }, ids) => {
  expect(labels.map(({ label }) => label)).toEqual([...ids].sort());
});

test('a task with particulars of its own needs words that bear it out', () => {
  expect(Object.keys(SIGNS).filter((id) => isBorneOutBy(taskById(`task-${id}`), 'my history thing'))).toEqual([]);
  expect(isBorneOutBy(taskById('task-appointment'), 'getting my braces tightened')).toBe(true);
});
