import { describe, expect, test } from 'vitest';
import { isAffirming } from '../../safety/affirming';
import { isEasyToRead, readingGrade } from '../../safety/reading';
import { DAY_ACTIVITIES } from '../energy/activities';
import { NEEDS } from '../nudges/needs';
import { NUDGES } from '../nudges/nudges';
import { SITUATIONS } from '../pupil-situations';
import { PUPIL_TASKS } from '../pupil-tasks';
import { SAYINGS } from '../sayings';
import { createSpeller } from './spelling';

// Some of this wording is shown without the per-item checks, so it is checked here.
describe.each(
  Object.entries({
    tasks: PUPIL_TASKS.flatMap(({ start, chunks, canWait, done }) => [
      start.text,
      ...chunks.map(({ text }) => text),
      canWait,
      done,
    ]),
    nudges: [...NUDGES, ...NEEDS].flatMap(({ tiny, smaller }) => [tiny?.text ?? '', smaller.text]),
    situations: SITUATIONS.flatMap(({ why, options, silent, words, who }) => [why, ...options, silent, words, who]),
    sayings: SAYINGS.flatMap(({ meaning, action, ask }) => [meaning, action, ask]),
    energy: DAY_ACTIVITIES.flatMap(({ lighter, recharge }) => [lighter, recharge]),
  }),
)('%s', (_name, texts) => {
  test('are affirming, in short sentences, at grade 5 or below', () => {
    expect(texts.filter((text) => !isAffirming(text) || !isEasyToRead(text))).toEqual([]);
    expect(readingGrade(texts.join('\n'))).toBeLessThanOrEqual(5);
  });
});

test('the speller mends slips towards its own words, and leaves real words alone', () => {
  const respell = createSpeller(['my friend', 'science homework']);
  expect(respell('My freind sed sience homwork isn’t a fiend')).toBe('my friend said science homework isnt a fiend');
});
