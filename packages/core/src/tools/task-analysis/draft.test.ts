import { expect, it } from 'vitest';
import { DEMANDS } from '../../practice/demands/demand';
import { TASK_KINDS } from '../../practice/task-kinds/kinds';
import { run } from '../../task/test/run';
import { HEADINGS, taskAnalysis } from './form';

const TASK = 'Collect a ruler. Choose a leaf. Measure its length. Draw a bar chart in 10 minutes. Tidy your table.';

it('takes its steps from the task’s own words, in order', async () => {
  const { texts } = await run(taskAnalysis, { task: TASK });
  expect(texts(HEADINGS.grid)).toEqual(TASK.split(/(?<=\.) /).map((step, index) => `${index + 1}. ${step}`));
});

it.each([TASK, ...TASK_KINDS.map(({ phrases }) => phrases[0])])(
  'supports every high demand, in a grid that fits: %s',
  async (task) => {
    const { section } = await run(taskAnalysis, { task, stalls: 'gets upset' });
    const { columns, items } = section(HEADINGS.grid);
    expect(columns.length).toBeLessThanOrEqual(8);
    const labels = section(HEADINGS.supports).items.map(({ label }) => label);
    for (const [row, { cells }] of items.entries()) {
      expect(cells).toHaveLength(columns.length - 1);
      const high = cells
        .map((cell, at) => (cell === 'High' ? columns[at + 1] : cell))
        .join()
        .toLowerCase();
      for (const demand of DEMANDS.filter((each) => high.includes(each))) {
        expect(labels).toContainEqual(expect.stringMatching(`\\b${row + 1}\\b.*${demand}$`));
      }
    }
  },
);

it('puts the sticking point where the teacher saw it, and calls it a prediction otherwise', async () => {
  const seen = await run(taskAnalysis, { task: TASK, stalls: 'Measuring is fine, but they cry over choosing a leaf' });
  expect(seen.texts(HEADINGS.stickingPoint)[0]).toMatch(/^Step 2: .*managing emotion/);
  expect((await run(taskAnalysis, { task: TASK })).texts(HEADINGS.stickingPoint)[0]).toMatch(/^Step 4: .*prediction/);
});

it('does not repeat a label put on the child', async () => {
  expect((await run(taskAnalysis, { task: TASK, stalls: 'He is lazy and will not start' })).body).not.toContain('lazy');
});

it('says when steps are the usual ones, general ones or only the first ten', async () => {
  expect((await run(taskAnalysis, { task: 'Write a story about a fox' })).notes).toContain('usual ones for a story');
  expect((await run(taskAnalysis, { task: 'Zorbing safari induction' })).notes).toContain('general');
  expect((await run(taskAnalysis, { task: `${TASK} ${TASK} Read the poem.` })).notes).toContain('11 steps');
});
