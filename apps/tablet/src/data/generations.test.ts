import { stepCards } from '@inclusive/core/tools/step-cards/form';
import { markdown, openTestStore, saveResult, titles } from './test/test-store';

const CARDS = `# Ice\n\n## Step 1\nGet a cube, {pupil}\n\n<!-- {"items":[{"id":"a","picture":"ice"}]} -->\n\n## Step 2\nWrap it\n\n## Step 3\nWait\n`;
const form = { tool: stepCards, inputs: { lesson: 'Zoë wraps ice.', stepCount: 3, childName: 'Zoë' } };

test('a result goes from pending to done to saved, and only then is in the Library', async () => {
  const { store } = await openTestStore();
  const pending = await store.generations.create({ ...form, activity: 2, lessonSource: 'file', fileName: 'ice.pdf' });
  expect(pending).toMatchObject({ status: 'pending', inputs: form.inputs, activity: 2, fileName: 'ice.pdf' });
  await expect(store.generations.save(pending.id)).rejects.toThrow('no longer here');

  expect(await store.generations.finish(pending.id, CARDS)).toMatchObject({ status: 'done', title: 'Ice' });
  expect(await titles(store)).toEqual([]);

  await store.generations.save(pending.id);
  expect(await titles(store)).toEqual(['Ice']);
  expect(await store.generations.get(pending.id)).toMatchObject({ status: 'saved', outputMarkdown: CARDS });
});

test('the step card set is read from the Markdown and holds the name', async () => {
  const { store } = await openTestStore();
  const { id } = await store.generations.create(form);
  await store.generations.finish(id, CARDS);
  expect(await store.generations.getStepCardSet(id)).toEqual({
    generationId: id,
    childName: 'Zoë',
    stepCount: 3,
    steps: [
      { order: 1, text: 'Get a cube, {pupil}', icon: 'ice' },
      { order: 2, text: 'Wrap it', icon: '' },
      { order: 3, text: 'Wait', icon: '' },
    ],
  });
});

test('if the step card set cannot be written, neither is the result', async () => {
  const { store, sql } = await openTestStore();
  const { id } = await store.generations.create(form);
  await sql.exec(`CREATE TRIGGER full BEFORE INSERT ON step_card_sets BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  await expect(store.generations.finish(id, CARDS)).rejects.toThrow('disk full');
  expect(await store.generations.get(id)).toMatchObject({ status: 'pending', outputMarkdown: '' });
});

test('a failure keeps the inputs, and a late answer or failure overwrites nothing', async () => {
  const { store } = await openTestStore();
  const { id } = await store.generations.create(form);
  await store.generations.fail(id, 'timeout');
  expect(await store.generations.finish(id, CARDS)).toBeUndefined();
  expect(await store.generations.get(id)).toMatchObject({
    status: 'failed',
    errorCode: 'timeout',
    inputs: form.inputs,
  });

  const saved = await saveResult(store, 'Kept');
  await store.generations.finish(saved.id, markdown('Late', 'Late'));
  await store.generations.fail(saved.id, 'late');
  await store.generations.discard(saved.id);
  expect(await store.generations.get(saved.id)).toEqual(saved);
});

test('a title is one line of at most 80 characters, and never empty', async () => {
  const { store } = await openTestStore();
  const { id } = await saveResult(store, 'Old');
  expect((await store.generations.rename(id, ` Week\n3'; DROP TABLE x `)).title).toBe(`Week 3'; DROP TABLE x`);
  expect((await store.generations.rename(id, '🦕'.repeat(81))).title).toBe('🦕'.repeat(80));
  await expect(store.generations.rename(id, '  ')).rejects.toThrow('Type a title');
});

test('overlapping writes all commit, even when one of them fails', async () => {
  const { store } = await openTestStore();
  await Promise.allSettled([saveResult(store, 'A'), store.generations.save('missing'), saveResult(store, 'B')]);
  expect((await titles(store)).sort()).toEqual(['A', 'B']);
});

test('an edit changes the record, its cards and its search text together, or none of them', async () => {
  const { store, sql } = await openTestStore();
  const { id } = await store.generations.add(form, CARDS);
  await store.generations.setTicks(id, ['a', 'a']);
  await store.generations.replaceMarkdown(id, '# Other\n\n## Step 1\nMelt it');
  const state = async () => [
    await store.generations.get(id),
    (await store.generations.getStepCardSet(id)).steps,
    await titles(store, { search: 'melt' }),
    await titles(store, { search: 'wrap' }),
  ];
  const edited = await state();
  expect(edited).toMatchObject([{ status: 'saved', ticks: ['a'] }, [{ text: 'Melt it' }], ['Ice'], []]);

  await sql.exec(`CREATE TRIGGER full BEFORE INSERT ON search_texts BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  await expect(store.generations.replaceMarkdown(id, CARDS)).rejects.toThrow('disk full');
  expect(await state()).toEqual(edited);
});

test('a duplicate is its own item, with no ticks', async () => {
  const { store } = await openTestStore();
  const { id } = await store.generations.add(form, CARDS);
  await store.generations.setTicks(id, ['a']);
  const copy = await store.generations.duplicate(id);
  await store.generations.remove(id);
  expect(await store.generations.get(copy.id)).toMatchObject({ title: 'Ice (copy)', ticks: [], outputMarkdown: CARDS });
  expect((await store.generations.getStepCardSet(copy.id)).childName).toBe('Zoë');
});
