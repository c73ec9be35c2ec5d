import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editing } from '../../edit/test/editing';
import { readDoc } from '../../shapes/read';
import { run } from '../../task/test/run';
import { followChain } from './follow';
import { skillChaining } from './form';
import { HEADINGS } from './lines';

const { chain, stages, fading, movingOn, record } = HEADINGS;
const stepsFrom = (first, count) => Array.from({ length: count }, (_, at) => `Paint stripe ${first + at}.`);
const painting = (steps, direction) => ({ skill: `Painting stripes\n${steps.join('\n')}`, direction });

test('an edited chain reads as if it had been drafted from the edited steps', async () => {
  const edits = fc.array(fc.tuple(fc.constantFrom('remove', 'move', 'type', 'add'), fc.nat()), { maxLength: 5 });
  const directions = fc.constantFrom('forward', 'backward');
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 9, max: 12 }), directions, edits, async (count, direction, edits) => {
      const result = await editing(skillChaining, painting(stepsFrom(1, count), direction));
      edits.forEach(([kind, place], turn) => {
        const [at, [words]] = [place % result.items(chain).length, stepsFrom(50 + turn, 1)];
        if (kind === 'add') result.add(chain, words);
        else result[kind](chain, at, kind === 'move' ? 1 : words);
      });
      expect(result.all()).toBe((await run(skillChaining, painting(result.texts(chain), direction))).all);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the starting point follows its step, and stops naming one that has gone', async () => {
  const result = await editing(skillChaining);
  result.remove(chain, 1);
  expect(result.texts(fading)[0]).toContain('That looks like step 4.');
  result.remove(chain, 3);
  expect(result.texts(fading)[0]).toMatch(/started”\. Check with one try/);
});

test('a teacher’s words, marks, added rows and removals outlive a change to another step', async () => {
  const result = await editing(skillChaining);
  result.set(record, 4, { text: '5. Zip up', cells: ['I', 'P', '', '', ''] });
  result.set(stages, 1, { cells: ['Hold it', 'Steps 4–5 with a prompt', 'Steps 1–3'] });
  result.remove(stages, 0);
  result.remove(record, 0);
  result.add(record, 'Mood');
  result.type(fading, 2, result.texts(fading)[2].replace('Ask before', 'Always ask before'));
  result.remove(chain, 1);

  const steps = result.texts(chain);
  expect(result.texts(record)).toEqual([`2. ${steps[1]}`, `3. ${steps[2]}`, '4. Zip up', 'Mood']);
  expect(result.items(record)[2].cells).toEqual(['I', 'P', '', '', '']);
  expect(result.texts(stages)).toEqual(['Stage 2', 'Stage 3', 'Stage 4']);
  expect(result.items(stages)[0].cells).toEqual(['3. Hold it', 'Steps 3–4 with a prompt', 'Steps 1–2']);

  result.type(chain, 3, 'Pull it up.');
  expect(result.texts(record)[2]).toBe('4. Pull it up.');
  expect(result.texts(fading)[2]).toContain('“Pull it up”. Always ask before');
});

test('a chain can be emptied and written afresh', async () => {
  const result = await editing(skillChaining);
  while (result.items(chain).length > 0) result.remove(chain, 0);
  result.add(chain, 'Pull the tab.');
  expect(result.items(stages).map(({ cells }) => cells)).toEqual([['1. Pull the tab.', 'Step 1', 'Stays nearby']]);
  expect(result.texts(movingOn)[0]).toMatch(/^Move on once the step is done/);
});

test('another backend’s prose is left alone', () => {
  const plan = (steps) => readDoc(`## Teaching stages\n\nStart at the end.\n\n## The chain\n\n${steps}`);
  const after = plan('1. Wet');
  expect(followChain(plan('1. Wet\n2. Dry'), after, { direction: 'backward' })).toEqual(after);
});
