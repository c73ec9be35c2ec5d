import { stepCards } from '@inclusive/core/tools/step-cards/form';
import * as fc from 'fast-check';
import { PAGE_SIZE } from './library';
import { openTestStore, saveResult, titles, toolFor } from './test/test-store';

test('newest first, filtered by mode and by tool', async () => {
  const { store } = await openTestStore();
  await saveResult(store, 'Plan');
  await saveResult(store, 'Mine', { tool: toolFor('student') });
  await saveResult(store, 'Cards', { tool: stepCards });
  expect(await titles(store)).toEqual(['Cards', 'Mine', 'Plan']);
  expect(await titles(store, { mode: 'teacher' })).toEqual(['Cards', 'Plan']);
  expect(await titles(store, { toolId: stepCards.id })).toEqual(['Cards']);
  expect(await titles(store, { toolId: stepCards.id, mode: 'student' })).toEqual([]);
});

test.each([
  ['ÉLAN', ['Élan’s café']],
  ["elan's cafe", ['Élan’s café']],
  ['creme elan', ['Élan’s café']],
  ['ΛΟΓΟΣ', ['Shares']],
  ['ΛΟΓ', ['Shares']],
  ['%', ['Shares']],
  ['_', []],
  ['creme 50%', []],
  ['shape', []],
  ['first', []],
  ["' OR 1=1 --", []],
  ['  ', ['Shares', 'Élan’s café']],
])('searching %j finds %j', async (search, found) => {
  const { store } = await openTestStore();
  await saveResult(store, 'Élan’s café', { text: 'Make Crème brûlée' });
  await saveResult(store, 'Shares', { text: '50% of λόγος' });
  expect(await titles(store, { search })).toEqual(found);
});

test('a renamed item is found by its new title and not its old one', async () => {
  const { store } = await openTestStore();
  const { id } = await saveResult(store, 'Decimals');
  await store.generations.rename(id, 'Fractions week 3');
  expect(await titles(store, { search: 'fractions' })).toEqual(['Fractions week 3']);
  expect(await titles(store, { search: 'decimals' })).toEqual([]);
});

test('the child’s name finds their cards, and its placeholder does not', async () => {
  const { store } = await openTestStore();
  const { id } = await store.generations.create({ tool: stepCards, inputs: { childName: 'Zoë' } });
  await store.generations.finish(id, '# Ice\n\n## Step 1\nSit down, {pupil}');
  await store.generations.save(id);
  expect(await titles(store, { search: 'zoe' })).toEqual(['Ice']);
  expect(await titles(store, { search: 'pupil' })).toEqual([]);
});

test('any title finds its own item', async () => {
  const { store } = await openTestStore();
  const { id } = await saveResult(store, 'Any');
  const anyTitle = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }).filter((title) => title.trim() !== '');
  await fc.assert(
    fc.asyncProperty(anyTitle, async (typed) => {
      const { title } = await store.generations.rename(id, typed);
      expect(await titles(store, { search: title })).toEqual([title]);
    }),
    { seed: 1 },
  );
});

test('pages join up without gaps or repeats', async () => {
  const { store } = await openTestStore();
  const all = Array.from({ length: PAGE_SIZE + 5 }, (_, index) => `Item ${index}`);
  for (const title of all) await saveResult(store, title);
  const rows = [...(await store.library.list()), ...(await store.library.list({}, PAGE_SIZE))];
  expect(rows.map((row) => row.title)).toEqual(all.reverse());
});

test('a search walks the index in order, and never sorts or opens the large rows', async () => {
  const { store, sql } = await openTestStore();
  const query = jest.spyOn(sql, 'query');
  await store.library.list({ search: 'two words', mode: 'teacher', toolId: stepCards.id });
  const [statement, values] = query.mock.calls[0];
  const plan = JSON.stringify(await sql.query(`EXPLAIN QUERY PLAN ${statement}`, values));
  expect(plan).toContain('COVERING INDEX generations_by_date');
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});

test('on a locked, shared tablet one pupil’s saved items are hidden from the next', async () => {
  const { store } = await openTestStore();
  await store.lock.setPin('2468');
  store.lock.lock();
  const { id } = await saveResult(store, 'Mine', { tool: toolFor('student') });
  expect(await titles(store)).toEqual(['Mine']);

  store.lock.endTurn();
  expect(await titles(store, { search: 'mine' })).toEqual([]);
  expect(await store.library.toolIds()).toEqual([]);
  expect(await store.generations.get(id)).toBeUndefined();
  await expect(store.generations.duplicate(id)).rejects.toThrow('no longer here');

  await store.lock.unlock('2468');
  await store.settings.update({ personalDevice: true });
  store.lock.lock();
  expect(await titles(store)).toEqual(['Mine']);
});

test('a search that is overtaken while it waits its turn is not run', async () => {
  const { store } = await openTestStore();
  await saveResult(store, 'Decimals');
  const typing = new AbortController();
  const overtaken = store.library.list({ search: 'd' }, 0, typing.signal);
  typing.abort();
  expect(await overtaken).toEqual([]);
  expect(await titles(store, { search: 'de' })).toEqual(['Decimals']);
});
