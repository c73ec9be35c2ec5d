import { expect, test } from 'vitest';
import tasks from '../../sorters/pupil-tasks.json';
import remarks from '../../sorters/task-remarks.json';
import worries from '../../sorters/task-worries.json';
import { WORRIES } from '../nudges/worries';
import { PUPIL_TASKS } from '.';
import { DECLINED } from './declined';
import { HOLD_UPS } from './hold-ups';
import { SENSES } from './remarks';

test.each([
  ['pupil-tasks', tasks, PUPIL_TASKS.map(({ id }) => id.replace('task-', ''))],
  ['task-remarks', remarks, [...SENSES, ...Object.keys({ ...HOLD_UPS, ...DECLINED })]],
  ['task-worries', worries, Object.keys(WORRIES)],
])('the labels of %s are the library’s ids', (_name, { labels }, ids) => {
  expect(labels.map(({ label }) => label)).toEqual([...ids].sort());
});
