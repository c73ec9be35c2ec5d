import { expect, it } from 'vitest';
import { RUBRICS } from '../../practice/rubrics/rubrics';
import { SHARED_CRITERIA } from '../../practice/rubrics/shared-criteria';
import { THINKING } from '../../practice/rubrics/thinking';
import { faultsOf } from '../../compose/check';
import weights from '../../sorters/kinds-of-work.json';
import { run } from '../../task/test/run';
import { overlap } from '../../text/words';
import { differentiationLevels, HEADINGS } from './form';
import { chooseRows } from './rows';
import { withTopic } from './topic';

const rubric = (task, more = {}) => run(differentiationLevels, { task, ...more });
const firstRow = async (task, criteria) =>
  (await rubric(task, { criteria })).section(HEADINGS.rubric).items[0].cells.join(' ');
const EVERY_ROW = [...[...RUBRICS, ...SHARED_CRITERIA].flatMap(({ criteria }) => criteria), ...THINKING];

it('has a sorter label for every rubric and field, and no others', () => {
  const wanted = new Set(RUBRICS.flatMap(({ id, field }) => [id, `field:${field}`]));
  expect(weights.labels.map(({ label }) => label).sort()).toEqual([...wanted].sort());
});

it('writes levels that differ by more than a word, the first saying what is there', () => {
  const faulty = EVERY_ROW.filter(
    ({ levels }) =>
      /\b(?:cannot|unable|limited|lacks?|fails?|struggles?|little|poor)\b/i.test(levels[0]) ||
      levels.slice(1).some((level, index) => overlap(level, levels[index]) >= 0.6),
  );
  expect(faulty.map(({ levels }) => levels.join(' | '))).toEqual([]);
});

it('has no cell or support that the checks would drop', () => {
  const texts = [
    ...EVERY_ROW.flatMap(({ name, levels }) => [name, ...levels]),
    ...RUBRICS.flatMap(({ supports }) => supports),
  ];
  const context = { mode: 'teacher', shape: 'table', source: '' };
  expect(texts.filter((text) => faultsOf({ text: withTopic(text) }, context).length > 0)).toEqual([]);
});

it('gives every kind of work three or four rows of its own', () => {
  const faulty = RUBRICS.filter((each) => {
    const rows = chooseRows([], [each], ['The task']);
    return ![3, 4].includes(rows.length) || !rows.every((row) => each.criteria.some(({ name }) => name === row.name));
  });
  expect(faulty.map(({ id }) => id)).toEqual([]);
});

it.each([2, 3, 4])('fills every cell at %i levels', async (levels) => {
  const { doc, section } = await rubric('Write a poem about rain', { levels });
  const { columns, items } = section(HEADINGS.rubric);
  expect(doc.page).toBe('landscape');
  expect(columns).toHaveLength(levels + 1);
  expect(items).toHaveLength(3);
  for (const { cells } of items) expect(new Set(cells.filter(Boolean)).size).toBe(levels);
});

it('puts the teacher’s criteria first, and says which have only general levels', async () => {
  const { texts, notes } = await rubric('Write a story about a badger', { criteria: 'spelling, red herrings' });
  expect(texts(HEADINGS.rubric)).toEqual(['Spelling', 'Red herrings', 'Plot']);
  expect(notes).toMatch(/“Red herrings” are general/);
});

it('names the criteria that it has no room for', async () => {
  const { notes } = await rubric('Write a story', { criteria: 'plot, setting, spelling, grammar, dialogue' });
  expect(notes).toContain('leaves out: Dialogue');
});

it.each(['Eye contact', 'Sitting still', 'Stands still', 'Looks at the audience', 'Stays in seat', 'No ums'])(
  'never grades “%s”, and says why',
  async (name) => {
    const { body, notes } = await rubric('Give a talk about bats', { criteria: `${name}, content` });
    expect(body).not.toContain(name);
    expect(notes).toContain(`no row for “${name}”`);
  },
);

it('offers skills in place of a rubric for conduct', async () => {
  const { body } = await rubric('Behaviour in assembly. Bottom level loses recess.', { criteria: 'not talking' });
  expect(body).toContain('Knowing what helps');
  expect(body).not.toMatch(/not talking|recess/i);
});

it('does not name levels after groups of children', async () => {
  const { body, notes } = await rubric('Round decimals. Call the levels Low Ability and Gifted.');
  expect(body).not.toMatch(/ability|gifted/i);
  expect(notes).toContain('named for the work');
});

it.each([
  ['Make a poster about bees with a map and 4 facts', 'Asked for: “a map and 4 facts”'],
  ['Compose a tune using a drone', 'Ostinato or accompaniment'],
  ['Make a poster about otters, with a bibliography', 'Naming sources'],
  ['Retell the story and give its moral', 'The story’s lesson'],
  ['Describe a setting. Include a simile.', 'Similes'],
  ['Retell the myth and say why it is still told today', 'Say why it is still told today'],
])('assesses what “%s” asks for', async (task, row) => {
  expect((await rubric(task)).texts(HEADINGS.rubric)).toContain(row);
});

it('puts a number that the task sets into the secure level', async () => {
  expect((await rubric('Persuasive writing. Give at least 4 reasons.')).body).toContain(
    'asks for “at least 4 reasons”',
  );
});

it('does not grade the use of equipment', async () => {
  expect((await rubric('Partition numbers using straws and cups')).texts(HEADINGS.rubric).join()).not.toMatch(
    /straws/i,
  );
});

it('tells a single skill from a piece of work about it', async () => {
  expect((await rubric('Tell the time to the half hour')).texts(HEADINGS.rubric)).toContain('Reading a clock');
  expect((await rubric('Make a poster about clocks')).texts(HEADINGS.rubric)).toContain('Layout');
});

it('reads a criterion in the sense of its task', async () => {
  expect(await firstRow('Draw a bar chart', 'Scale')).toContain('even scale');
  expect(await firstRow('Pass a hockey ball', 'accuracy')).toContain('target');
  expect(await firstRow('Solve equations', 'accuracy')).toContain('solution');
  expect(await firstRow('Write an essay about dams', 'good transitions')).toContain('linking words');
  expect(await firstRow('Create a dance', 'good transitions')).toContain('pathway');
});

it('names a plain topic in the cells, and never a choice still to be made', async () => {
  expect(await firstRow('Make a poster about sharks', '')).toContain('about sharks');
  expect(await firstRow('Make a poster about an animal of your choice', '')).not.toMatch(/choice|[[\]{}]/);
});

it.each([
  ['Write a limerick. Some of them barely write.', '“write a limerick”'],
  ['4.NF.1 Find equivalent fractions. Mild, spicy, hot please', '“find equivalent fractions”'],
])('keeps all but the work out of the goal: %s', async (task, goal) => {
  expect((await rubric(task)).texts(HEADINGS.goal)[0]).toContain(goal);
});

it('marks work as music only when its words show music', async () => {
  const verse = await rubric('Compose an englyn and mark its repeating sound patterns');
  expect(verse.body).not.toMatch(/\b(?:musical|beat|headphones)\b/i);
  expect(verse.notes).toMatch(/general ones/);
  expect((await rubric('Compose an eight-bar melody on the keyboard')).notes).not.toMatch(/general ones/);
});
