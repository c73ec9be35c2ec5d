import { expect, it } from 'vitest';
import { faultsOf } from '../../compose/check';
import { DEMANDS } from '../../practice/demands/demand';
import { SNAGS } from '../../practice/demands/snags';
import { TOLD_STALLS } from '../../practice/demands/told-stalls';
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
        expect(labels).toContainEqual(expect.stringMatching(`^Steps? [\\d, and]*\\b${row + 1}\\b.*${demand}$`));
      }
    }
  },
);

it('puts the sticking point where the teacher saw it, and calls it a prediction otherwise', async () => {
  const seen = await run(taskAnalysis, { task: TASK, stalls: 'Measuring is fine, but they cry over choosing a leaf' });
  expect(seen.texts(HEADINGS.stickingPoint)[0]).toMatch(/^Step 2: .*demand on starting/);
  expect((await run(taskAnalysis, { task: TASK })).texts(HEADINGS.stickingPoint)[0]).toMatch(/^Step 4: .*prediction/);
});

it('does not repeat a label put on the child', async () => {
  expect((await run(taskAnalysis, { task: TASK, stalls: 'He is lazy and will not start' })).body).not.toContain('lazy');
});

it('says when steps are the usual ones, general ones or more than a page holds', async () => {
  expect((await run(taskAnalysis, { task: 'Write a story about a fox' })).notes).toContain('usual ones for a story');
  expect((await run(taskAnalysis, { task: 'Zorbing safari induction' })).notes).toContain('general');
  expect((await run(taskAnalysis, { task: `${TASK} ${TASK} ${TASK}` })).notes).toContain('15 steps');
});

it('marks only a few demands as high', async () => {
  const { section } = await run(taskAnalysis, {
    task: 'Plan a tale. Research owls. Solve the sums. Present it. Debug the code.',
  });
  expect(
    section(HEADINGS.grid)
      .items.flatMap(({ cells }) => cells)
      .filter((cell) => cell === 'High'),
  ).toHaveLength(3);
});

it('answers two separate signs, each at its own step', async () => {
  const { texts } = await run(taskAnalysis, { task: TASK, stalls: 'can’t decide, uses the wrong end of the ruler' });
  expect(texts(HEADINGS.stickingPoint).join(' ')).toMatch(/^Step 2.*starting.*Step 3.*self-checking/);
});

it('names no demand for a sign that it does not know', async () => {
  const [point] = (await run(taskAnalysis, { task: TASK, stalls: 'purple everything' })).texts(HEADINGS.stickingPoint);
  expect(point).toContain('purple everything');
  expect(point).not.toContain('may point to');
});

it('names the words of the setting that add a demand', async () => {
  const { section } = await run(taskAnalysis, { task: TASK, setting: 'Year 4, straight after lunch' });
  expect(section(HEADINGS.supports).items.at(-1).label).toBe('Setting, “straight after lunch”: switching');
});

it('never offers a pause in an evacuation', async () => {
  const { texts } = await run(taskAnalysis, { task: 'Fire drill', stalls: 'cries and refuses to stop' });
  expect(texts(HEADINGS.supports)[0]).toContain('at once');
  expect(texts(HEADINGS.supports).join()).not.toMatch(/break signal|pause|give notice/i);
});

it('keeps the last step of a task that has more steps than rows', async () => {
  const rows = (await run(taskAnalysis, { task: `${TASK} ${TASK} ${TASK} Line up.` })).texts(HEADINGS.grid);
  expect(rows).toHaveLength(12);
  expect(rows.at(-1)).toMatch(/line up/i);
});

it('looks before a step that is never reached', async () => {
  const [point] = (await run(taskAnalysis, { task: TASK, stalls: 'never gets to the bar chart' })).texts(
    HEADINGS.stickingPoint,
  );
  expect(point).toMatch(/^Step [23]:/);
});

it('gives every item of a jotted routine a row, with or without a verb', async () => {
  const task = 'Fish tank: apron on, lid off, scoop out leaves, fresh water in, tick the chart';
  expect((await run(taskAnalysis, { task })).texts(HEADINGS.grid)).toHaveLength(5);
});

it('reads a requirement in the passive as a step', async () => {
  const { texts } = await run(taskAnalysis, { task: `${TASK} The chart must be saved as a picture.` });
  expect(texts(HEADINGS.grid).at(-1)).toBe('6. The chart must be saved as a picture.');
});

it('plans for an event in the teacher’s words, without blaming a step', async () => {
  const { texts } = await run(taskAnalysis, { task: TASK, stalls: 'freezes if the usual door is locked' });
  expect(texts(HEADINGS.stickingPoint)[0]).toMatch(/^This may not be tied to one step/);
  expect(texts(HEADINGS.supports)[0]).toContain('if “the usual door is locked”');
});

it('explains a step by the thing in it, but not by the same word in another sense', async () => {
  const hidden = async (task) => (await run(taskAnalysis, { task })).texts(HEADINGS.hidden).join(' ');
  expect(await hidden('Toy shop: pick a toy, hand over the money, count the change')).toContain('total');
  expect(await hidden('Warm the flask, watch the change, sit down')).not.toContain('total');
});

it('raises one particular slip only when the teacher has seen it', async () => {
  const task = 'Fractions: read the question, add them, check';
  expect((await run(taskAnalysis, { task })).body).not.toContain('fraction strips');
  const { texts } = await run(taskAnalysis, { task, stalls: 'adds the denominators' });
  expect(texts(HEADINGS.supports)[0]).toContain('fraction strips');
});

it('spells out a named method, and keeps the steps typed after it', async () => {
  const rows = (await run(taskAnalysis, { task: 'Short division, then colour the answer' })).texts(HEADINGS.grid);
  expect(rows.join(' ')).toContain('Carry what is left');
  expect(rows.at(-1)).toContain('Colour the answer');
});

it('keeps a safety rule whole and out of the steps', async () => {
  const { texts, notes } = await run(taskAnalysis, { task: `No scarves, ties or lanyards in the workshop. ${TASK}` });
  expect(notes).toContain('No scarves, ties or lanyards');
  expect(texts(HEADINGS.grid).join()).not.toContain('lanyards');
});

it('has only wording that passes the checks on an item', () => {
  const lines = [...SNAGS, ...TOLD_STALLS].flatMap(({ hidden, support }) => [hidden, support]);
  const context = { mode: 'teacher', shape: 'list', source: 'this' };
  expect(lines.filter((text) => faultsOf({ text: text.replace('{it}', 'this') }, context).length > 0)).toEqual([]);
});

it('answers a sign that it does not know from the step that the sign names', async () => {
  const { texts } = await run(taskAnalysis, { task: TASK, stalls: 'can’t decide at all and the bar chart is tiny' });
  expect(texts(HEADINGS.stickingPoint).join(' ')).toMatch(/^Step 2.*Step 4.*planning/);
});

it('raises no demand on a step that is said to go well', async () => {
  const { section } = await run(taskAnalysis, { task: TASK, stalls: 'The chart is excellent but she can’t decide' });
  expect(
    section(HEADINGS.supports)
      .items.map(({ label }) => label)
      .join(),
  ).not.toContain('Step 4');
});

it('does not rate a step high from a loose verb alone', async () => {
  const task = 'Read the barometer. Choose a symbol. Pin it up.';
  expect((await run(taskAnalysis, { task, stalls: 'can’t decide' })).body).not.toContain('audio');
});

it('answers a time limit as well as the room', async () => {
  const task = 'Collect a ruler. Choose a leaf. Measure its length.';
  const { body } = await run(taskAnalysis, { task, setting: 'noisy hall, after lunch, 6 minutes' });
  expect(body).toContain('silent timer');
});

it('quotes a phrase to its end', async () => {
  const { texts } = await run(taskAnalysis, { task: TASK, stalls: 'scared of the big dog that lives by the far gate' });
  expect(texts(HEADINGS.supports)[0]).toContain('“the big dog that lives by the far gate”');
});

it('says why it offers no consequence', async () => {
  const { notes } = await run(taskAnalysis, { task: TASK, stalls: 'Rushes. What consequence would work?' });
  expect(notes).toContain('No consequence is suggested');
});
