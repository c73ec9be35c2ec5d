import { expect, test } from 'vitest';
import { ALL_SKILLS } from '../practice/skills';
import { isForAnotherOfItsKind } from './kinds';

test.each([
  ['clarinet', 'Assembling an oboe and wetting its reed', true],
  ['violin', 'Putting rosin on a cello bow', true],
  ['violin', 'Setting up a viola', false],
  ['instrument-away', 'Packing a tuba away', false],
])('whether the skill “%s” is the wrong one for “%s”', (id, request, isWrong) => {
  const skill = ALL_SKILLS.find((each) => each.id === id);
  expect(isForAnotherOfItsKind(skill, request)).toBe(isWrong);
});
