import { expect, test } from 'vitest';
import { isAffirming } from '../../safety/affirming';
import everyday from '../../sorters/everyday-skill.json';
import { ALL_SKILLS, SKILLS } from '.';
import { FAMILIES } from './families';

test('every skill has its own id, and 4 to 10 short, affirming steps', () => {
  const steps = ALL_SKILLS.flatMap((skill) => skill.steps);
  const lines = [...steps.map(([text]) => text), ...FAMILIES.flatMap(({ before, after }) => [...before, ...after])];
  expect(new Set(ALL_SKILLS.map(({ id }) => id)).size).toBe(ALL_SKILLS.length);
  expect(ALL_SKILLS.filter((skill) => skill.steps.length < 4 || skill.steps.length > 10)).toEqual([]);
  expect(lines.filter((line) => line.split(' ').length > 20)).toEqual([]);
  expect(steps.filter(([, label]) => label.split(' ').length > 4)).toEqual([]);
  expect([...lines, ...ALL_SKILLS.map(({ adapt }) => adapt)].filter((line) => !isAffirming(line))).toEqual([]);
});

test('every skill that the sorter knows is in the library', () => {
  expect(ALL_SKILLS.map(({ id }) => id)).toEqual(expect.arrayContaining(everyday.labels.map(({ label }) => label)));
});

test.each(['glucose', 'care-plan-medicine', 'emergency-call', 'fire-steel', 'bunsen', 'pillar-drill', 'pool-entry'])(
  'the skill “%s” is never given to a pupil to follow alone',
  (id) => {
    expect(ALL_SKILLS.map((skill) => skill.id)).toContain(id);
    expect(SKILLS.map((skill) => skill.id)).not.toContain(id);
  },
);
