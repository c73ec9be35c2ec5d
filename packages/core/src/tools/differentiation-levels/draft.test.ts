import { expect, it } from 'vitest';
import { COMMON_CRITERIA } from '../../practice/rubrics/common-criteria';
import { CRITERIA_BY_FIELD } from '../../practice/rubrics/criteria-by-field';
import { NAMED_CRITERIA } from '../../practice/rubrics/named';
import { PLAIN_CRITERIA } from '../../practice/rubrics/plain-criteria';
import { RUBRICS, SKILL_RUBRICS } from '../../practice/rubrics/rubrics';
import { TASK_KINDS } from '../../practice/task-kinds/kinds';
import { run } from '../../task/test/run';
import { overlap } from '../../text/words';
import { differentiationLevels, HEADINGS } from './form';

const rubric = (task, more = {}) => run(differentiationLevels, { task, ...more });

it('has one rubric for every kind of task', () => {
  expect(RUBRICS.flatMap(({ kinds }) => kinds).sort()).toEqual(TASK_KINDS.map(({ id }) => id).sort());
});

it('writes levels that differ by more than a word, the first saying what is there', () => {
  for (const { levels } of [
    ...[...RUBRICS, ...SKILL_RUBRICS].flatMap(({ criteria }) => criteria),
    ...COMMON_CRITERIA,
    ...CRITERIA_BY_FIELD,
    ...PLAIN_CRITERIA,
    ...NAMED_CRITERIA,
  ]) {
    expect(levels[0]).not.toMatch(/\b(?:cannot|unable|limited|lacks?|fails?|struggles?|little|poor)\b/i);
    for (const [index, level] of levels.slice(1).entries())
      expect(overlap(level, levels[index]), level).toBeLessThan(0.6);
  }
});

it.each(TASK_KINDS.map(({ phrases }, index) => [phrases[0], 2 + (index % 3)]))(
  'fills every cell for %s at %i levels',
  async (task, levels) => {
    const { doc, section } = await rubric(task, { levels });
    const { columns, items } = section(HEADINGS.rubric);
    expect(doc.page).toBe('landscape');
    expect(columns).toHaveLength(levels + 1);
    expect([3, 4]).toContain(items.length);
    for (const { cells } of items) expect(new Set(cells.filter(Boolean)).size).toBe(levels);
  },
);

it('puts the teacher’s criteria first, and says which have only general levels', async () => {
  const { texts, notes } = await rubric('Write a story about a fox', { criteria: 'spelling, comic twists' });
  expect(texts(HEADINGS.rubric)).toEqual(['Spelling', 'Comic twists', 'Plot']);
  expect(notes).toMatch(/“Comic twists” are general/);
});

it('names the criteria that it has no room for', async () => {
  expect((await rubric('Write a story', { criteria: 'plot, setting, spelling, grammar, dialogue' })).notes).toContain(
    'leaves out: Dialogue',
  );
});

it('never grades masking', async () => {
  const { body, notes } = await rubric('Give a talk about owls', { criteria: 'eye contact, sitting still, content' });
  expect(body).not.toMatch(/eye contact|sitting still/i);
  expect(notes).toMatch(/left out/);
});

it('adds a row for the parts that the task asks for', async () => {
  expect((await rubric('Make a poster about bees with a map and 4 facts')).body).toContain(
    'Includes a map and 4 facts',
  );
});

it.each(['Food chain poster: title, arrows, key', 'Make a food chain poster. Title, arrows, key'])(
  'knows a piece of work and its parts where they have no verb: %s',
  async (task) => {
    const { body, texts } = await rubric(task);
    expect(texts(HEADINGS.rubric)).toContain('Layout');
    expect(body).toContain('Includes title, arrows and key');
  },
);

it('tells a single skill from a piece of work about it', async () => {
  expect((await rubric('Tell the time to the hour')).texts(HEADINGS.rubric)).toContain('Reading a clock');
  expect((await rubric('Make a poster about clocks')).texts(HEADINGS.rubric)).toContain('Layout');
});

it('never grades posture or gaze, however it is worded', async () => {
  const { body, notes } = await rubric('Give a talk', { criteria: 'stands still, looks at the audience, facts' });
  expect(body).not.toMatch(/stands still|looks at/i);
  expect(notes).toContain('left out');
});

it('does not grade conduct', async () => {
  const { body } = await rubric('Behaviour expectations in assembly', { criteria: 'not talking' });
  expect(body).toContain('Knowing what helps');
  expect(body).not.toMatch(/not talking/i);
});

it('reads a criterion in the sense of its task', async () => {
  const { section } = await rubric('Make a bar chart of pets', { criteria: 'Scale' });
  expect(section(HEADINGS.rubric).items[0].cells.join(' ')).not.toMatch(/shapes/);
});

it('gives one word different levels in different fields', async () => {
  const row = async (task) =>
    (await rubric(task, { criteria: 'accuracy' })).section(HEADINGS.rubric).items[0].cells.join(' ');
  expect(await row('Pass a hockey ball')).toContain('target');
  expect(await row('Solve equations')).toContain('questions');
});

it('puts the task’s own words in the cells, and leaves no slot or bracket behind', async () => {
  expect((await rubric('Write a diary entry as Matilda')).body).toContain('Matilda’s thoughts');
  for (const { phrases } of TASK_KINDS) expect((await rubric(phrases[0], { levels: 4 })).body).not.toMatch(/[[\]{}]/);
});

it('keeps what is said about the class out of the goal', async () => {
  const { texts } = await rubric('Write a limerick. Some of them barely write.');
  expect(texts(HEADINGS.goal)[0]).toContain('“write a limerick”');
});

it('does not take a word in another subject’s sense', async () => {
  expect((await rubric('Use a map of the local area')).body).not.toMatch(/perimeter|squared/);
  expect((await rubric('Find the area of a rectangle')).body).toMatch(/squared/);
});

it('gives a row to what the task says to use', async () => {
  expect((await rubric('Compose a tune using a drone')).texts(HEADINGS.rubric)).toContain('Drone');
});

it('builds rows from the goal’s own actions when the library has none', async () => {
  const { texts, notes } = await rubric('Pump up the tyres and fix a puncture');
  expect(texts(HEADINGS.rubric).slice(0, 2)).toEqual(['Pump up the tyres', 'Fix a puncture']);
  expect(notes).toContain('general ones');
});

it('keeps a standard’s code and a request for levels out of the goal', async () => {
  const { texts } = await rubric('4.NF.1 Find equivalent fractions. Mild, spicy, hot please');
  expect(texts(HEADINGS.goal)[0]).toContain('“find equivalent fractions”');
});

it('does not use a rubric whose field never does what the goal’s verb does', async () => {
  const { texts } = await rubric('Saw a plank at an angle and suggest a use for it');
  expect(texts(HEADINGS.rubric).slice(0, 2)).toEqual(['Saw a plank at an angle', 'Suggest a use for it']);
});

it('keeps the verb of a criterion that says what a pupil does', async () => {
  const { section } = await rubric('Paint a seascape', { criteria: 'shares the materials' });
  expect(section(HEADINGS.rubric).items[0].cells[1]).toMatch(/^Shares the materials, /);
});

it('knows a criterion by its whole name, in the sense of the task’s field', async () => {
  const row = async (task) => (await rubric(task, { criteria: 'good transitions' })).section(HEADINGS.rubric).items[0];
  expect((await row('Write an essay about dams')).cells[1]).toContain('Links sentences');
  expect((await row('Create a dance')).cells[1]).toContain('each move');
});

it('gives a row to a further demand that the task’s rubric does not judge', async () => {
  expect((await rubric('Make a poster about otters, with a bibliography')).texts(HEADINGS.rubric)).toContain(
    'Bibliography',
  );
});

it('does not grade the use of equipment', async () => {
  expect((await rubric('Partition numbers using straws')).texts(HEADINGS.rubric)).not.toContain('Straws');
});
