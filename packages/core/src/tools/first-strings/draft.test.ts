import { expect, test } from 'vitest';
import { PUPIL_TASKS } from '../../practice/pupil-tasks';
import { optionsOf, resultOf } from '../../practice/pupil-words/test/result';
import { wordsOf } from '../../text/words';
import { firstStrings } from './form';

const reasons = optionsOf(firstStrings, 'reason');
const tasks = ['', 'a long story about the last dragon in the north', ...PUPIL_TASKS.map((task) => task.name)];

test.each(reasons)('%s stays within 60 words, with no pressure, for every kind of task', async (reason) => {
  for (const task of tasks) {
    const { doc, items, all } = await resultOf(firstStrings, { reason, task });
    const shown = [
      ...doc.sections.map((section) => section.heading),
      ...items.flat().map((item) => item.label ?? ''),
      all,
    ];
    expect(wordsOf(shown.join(' ')).length, task).toBeLessThanOrEqual(60);
    expect(all).not.toMatch(/\b(?:just|easy|try harder)\b|[{}]/i);
    expect(items.map((section) => section.length)).toEqual([1, 1, 1]);
  }
});

test('each reason gets its own action with nothing typed', async () => {
  const results = await Promise.all(reasons.map((reason) => resultOf(firstStrings, { reason })));
  expect(new Set(results.map(({ texts }) => texts[0])).size).toBe(reasons.length);
});

test('uses the pupil’s own task, however it is spelt', async () => {
  expect((await resultOf(firstStrings, { reason: "can't start", task: 'storey about a shark' })).texts[0]).toMatch(
    /character.*about a shark/,
  );
  expect((await resultOf(firstStrings, { reason: 'tired', task: 'history essay' })).texts[2]).toContain(
    'my history essay',
  );
});

test('meets a need before the work, but not a need in a story', async () => {
  expect(
    (await resultOf(firstStrings, { reason: "don't know", task: 'maths but i need the toylet' })).texts[0],
  ).toMatch(/toilet first/);
  expect((await resultOf(firstStrings, { reason: 'too big', task: 'story about a hungry wolf' })).texts[0]).not.toMatch(
    /food/,
  );
});

test('an upset pupil is sent to an adult before any work', async () => {
  expect((await resultOf(firstStrings, { reason: 'too big', task: 'maths and i want to cry' })).texts[0]).toMatch(
    /adult/,
  );
});

test('the script names no subject that the pupil did not', async () => {
  const { texts } = await resultOf(firstStrings, { reason: 'too big', task: 'i have to solve ten equations' });
  expect(texts[2]).toMatch(/help with solving ten equations/);
});

test('a named worry gets its own first move and words', async () => {
  const worried = (task) => resultOf(firstStrings, { reason: 'worried', task });
  expect((await worried('singing on stage')).texts[2]).toMatch(/one person first/);
  expect((await worried('they will all stare')).texts[2]).toMatch(/worried that they will all stare/);
});

test('a word that the pupil does not get is explained on the spot', async () => {
  expect((await resultOf(firstStrings, { reason: "don't get it", task: 'similes' })).texts[0]).toMatch(
    /“like” or “as”/,
  );
});

test('a job with no paper is never given paper steps', async () => {
  for (const reason of reasons.filter((each) => each !== "don't get it"))
    expect((await resultOf(firstStrings, { reason, task: 'have a shower' })).all).not.toMatch(/write|page|question/i);
});

test('a chip is never taken for the place or topic of its own task', async () => {
  for (const { value } of firstStrings.fields[1].chips)
    expect((await resultOf(firstStrings, { reason: "can't start", task: value })).texts[0]).not.toMatch(
      /“|from the tidying/,
    );
});

test('a named snag gets its own first move', async () => {
  const { texts } = await resultOf(firstStrings, { reason: "can't start", task: 'my poem i have too many ideas' });
  expect(texts[0]).toMatch(/two of your choices/);
});

test('someone else’s crying is not taken for the pupil’s', async () => {
  const { all } = await resultOf(firstStrings, { reason: 'tired', task: 'maths, the baby was crying all night' });
  expect(all).not.toMatch(/I am upset/);
});

test('a name that may not read on from our words goes after a colon', async () => {
  const { texts } = await resultOf(firstStrings, { reason: 'too big', task: 'mood board for textiles' });
  expect(texts[2]).toContain('help with this: mood board for textiles.');
});

test('signs of illness come before the work, and a visit to the toilet that is over does not', async () => {
  const tiny = async (task) => (await resultOf(firstStrings, { reason: 'tired', task })).texts[0];
  expect(await tiny('my essay but i feel really faint')).toMatch(/tell an adult/);
  expect(await tiny('my essay, i just came back from the toilet')).not.toMatch(/toilet/);
});

test('a demand for eye contact is declined, with words to say so', async () => {
  const { all, notes } = await resultOf(firstStrings, { reason: 'worried', task: 'i have to do eye contact' });
  expect(notes).toMatch(/do not have to make eye contact/);
  expect(all).toMatch(/look away/);
});
