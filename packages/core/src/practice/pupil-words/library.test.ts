import { describe, expect, test } from 'vitest';
import { isAffirming } from '../../safety/affirming';
import { isEasyToRead, readingGrade } from '../../safety/reading';
import { DAY_ACTIVITIES } from '../energy/activities';
import { NEEDS } from '../nudges/needs';
import { NUDGES } from '../nudges/nudges';
import { SNAGS } from '../nudges/snags';
import { WORRIES } from '../nudges/worries';
import { SITUATIONS } from '../pupil-situations';
import { FAMILIES } from '../pupil-situations/families';
import { PUPIL_TASKS } from '../pupil-tasks';
import { HOLD_UPS } from '../pupil-tasks/hold-ups';
import { SAYINGS } from '../sayings';
import { TASK_WORDS } from '../sayings/task-words';
import { clausesOf } from './clauses';
import { withParticulars } from './slots';
import { createSpeller } from './spelling';
import { tidy } from './tidy';

// Some of this wording is shown without the per-item checks, so it is checked here.
describe.each(
  Object.entries({
    tasks: PUPIL_TASKS.flatMap(({ start, smaller, chunks, inOneGo, canWait, done }) => [
      start.text,
      smaller?.text ?? '',
      inOneGo,
      ...chunks.map(({ text }) => text),
      canWait,
      done,
    ]),
    'hold-ups': Object.values(HOLD_UPS).map(({ step, tip }) => step?.text ?? tip),
    nudges: [...NUDGES, ...NEEDS, ...Object.values({ ...WORRIES, ...SNAGS })].flatMap(({ tiny, smaller }) => [
      tiny?.text ?? '',
      smaller.text,
    ]),
    situations: [...SITUATIONS, ...FAMILIES].flatMap(({ why, options, silent, words, who }) => [
      why,
      ...options,
      silent,
      words,
      who,
    ]),
    sayings: SAYINGS.flatMap(({ meaning, action, ask }) => [meaning, action, ask]),
    'task words': TASK_WORDS.flatMap(({ meaning, action }) => [meaning, action]),
    energy: DAY_ACTIVITIES.flatMap(({ lighter, recharge, without = '' }) => [lighter, recharge, without]),
  }),
)('%s', (_name, wordings) => {
  const texts = wordings.map((wording) => withParticulars(wording, {}));
  test('are affirming, in short sentences, at grade 5 or below', () => {
    expect(texts.filter((text) => !isAffirming(text) || !isEasyToRead(text))).toEqual([]);
    expect(readingGrade(texts.join('\n'))).toBeLessThanOrEqual(5);
  });
});

test('the speller mends slips towards its own words, and leaves real words alone', () => {
  const respell = createSpeller(['my friend', 'science homework']);
  expect(respell('My freind sed sience homwork isn’t a fiend')).toBe('my friend said science homework isnt a fiend');
});

test('text that is shown back has sure slips mended, and names and odd words left alone', () => {
  expect(tidy('i dont no wich speling mr okoro wants becos its to hard')).toMatch(
    /^I don’t know \w+ spelling Mr Okoro wants because it’s too hard$/,
  );
  expect(tidy('priya likes warhammer')).toMatch(/^priya likes warhammer$/i);
  expect(tidy('the leeder')).not.toMatch(/dd|tt/);
  expect(tidy('my reeder')).toBe('my reader');
});

test('a clause ends at a new subject, unless that subject is being reported', () => {
  const wordsIn = (text) => clausesOf(tidy(text)).map(({ words }) => words);
  expect(wordsIn('we had a row she said i cheated but i didnt')).toEqual([
    'we had a row',
    'she said I cheated',
    'I didn’t',
  ]);
});

test('a slot takes the pupil’s word or its stand-in, and an optional part goes with its slot', () => {
  const wording = '{Who|They} may play[ at {game}].';
  expect(withParticulars(wording, { who: 'your friend', game: '{who}' })).toBe('Your friend may play at {who}.');
  expect(withParticulars(wording, {})).toBe('They may play.');
});
