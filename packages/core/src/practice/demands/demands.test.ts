import { expect, it } from 'vitest';
import { faultsOf } from '../../compose/check';
import stallWeights from '../../sorters/task-stall.json';
import stepWeights from '../../sorters/task-step.json';
import { FOR_A_BARRIER } from '../skills/barriers';
import { MEANINGS } from './demand';
import { METHODS } from './methods';
import { REACTIONS } from './in-the-moment';
import { SNAGS } from './snags';
import { STALLS } from './stalls';
import { STEP_KINDS } from './steps';

const KINDS = [...STEP_KINDS.values()];
const labelsOf = ({ labels }) => labels.map(({ label }) => label);

it('has an entry for every kind of step that the sorter knows, and names no other', () => {
  const notSteps = ['fragment', 'masking', 'note', 'rule', 'threat'];
  expect(labelsOf(stepWeights)).toEqual([...STEP_KINDS.keys(), ...notSteps].sort());
  const staged = [...KINDS, ...METHODS].flatMap(({ stages = [] }) => stages.map(([kind]) => kind));
  expect([...staged, ...STALLS.flatMap(({ at }) => at)].filter((kind) => !STEP_KINDS.has(kind))).toEqual([]);
});

it('has an entry for every stall that the sorter knows', () => {
  const asides = ['background', 'blame', 'goes-well', 'knock-on', 'wants-masking', 'wants-sanction'];
  expect(labelsOf(stallWeights)).toEqual([...[...STALLS, ...REACTIONS].map(({ id }) => id), ...asides].sort());
  expect(labelsOf(stallWeights)).toEqual(expect.arrayContaining(Object.keys(FOR_A_BARRIER)));
});

it('has only wording that passes the checks on an item', () => {
  const lines = [
    ...[...SNAGS, ...STALLS, ...KINDS, ...REACTIONS].flatMap(({ hidden, meaning, support }) => [
      hidden,
      meaning,
      support,
    ]),
    ...Object.values({ ...MEANINGS, ...FOR_A_BARRIER }),
  ].filter(Boolean);
  const context = { mode: 'teacher', shape: 'list', source: '' };
  expect(lines.filter((text) => faultsOf({ text }, context).length > 0)).toEqual([]);
});
