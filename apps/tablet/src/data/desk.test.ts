import { stepCards } from '@inclusive/core/tools/step-cards/form';
import { RECENT_LESSONS } from './desk';
import { LockedError, RESET_WAIT_MS } from './lock';
import { markdown, openTestStore, toolFor } from './test/test-store';

async function resultFrom(store, lesson, more = {}) {
  const { id } = await store.generations.create({ tool: stepCards, inputs: { lesson, ...more } });
  return store.generations.finish(id, markdown('Cards', 'Words'));
}

async function fullDesk() {
  const opened = await openTestStore();
  await opened.store.drafts.put(stepCards, { inputs: { lesson: 'Quokka, half typed' }, fileName: 'a.pdf' });
  await opened.store.classList.set(['Quokka', 'Bo']);
  await resultFrom(opened.store, 'Quokka first');
  const latest = await resultFrom(opened.store, 'Quokka second\nMore');
  return { ...opened, latest };
}

const deskOf = async (store) => ({
  draft: await store.drafts.get(stepCards.id),
  names: await store.classList.get(),
  lessons: (await store.lessons.recent()).map(({ title }) => title),
  unsaved: await store.generations.latestUnsaved(stepCards.id),
});

test('a teacher’s draft, names, lessons and latest unsaved result survive a restart', async () => {
  const { bytes, latest } = await fullDesk();
  const { store, sql } = await openTestStore(bytes());
  expect(await deskOf(store)).toEqual({
    draft: { inputs: { lesson: 'Quokka, half typed' }, fileName: 'a.pdf' },
    names: ['Quokka', 'Bo'],
    lessons: ['Quokka second', 'Quokka first'],
    unsaved: latest,
  });
  expect(await sql.query('SELECT id FROM generations')).toEqual([{ id: latest.id }]);
  await store.drafts.clear(stepCards.id);
  expect(await store.drafts.get(stepCards.id)).toBeUndefined();
});

test('the PIN hides all of it, and resetting a forgotten PIN erases it', async () => {
  const { store, device, bytes } = await fullDesk();
  await store.lock.setPin('2468');
  store.lock.lock();
  expect(await deskOf(store)).toEqual({ names: [], lessons: [] });
  await expect(store.classList.set([])).rejects.toThrow(LockedError);
  await expect(store.drafts.clear(stepCards.id)).rejects.toThrow(LockedError);

  await store.lock.askForReset();
  device.time += RESET_WAIT_MS;
  await store.lock.reset();
  expect(bytes().toString('latin1')).not.toMatch(/quokka/i);
});

test('a pupil’s form is never kept', async () => {
  const { store } = await openTestStore();
  await store.drafts.put(toolFor('student'), { inputs: { task: 'Private' } });
  expect(await store.drafts.get(toolFor('student').id)).toBeUndefined();
});

test('recent lessons are few, hold no child’s name, and move up when used again', async () => {
  const { store } = await openTestStore();
  for (let count = 0; count <= RECENT_LESSONS; count++) await resultFrom(store, `Lesson ${count}`);
  await resultFrom(store, 'Lesson 3');
  await resultFrom(store, 'Zoë wraps ice', { childName: 'Zoë' });
  const texts = (await store.lessons.recent()).map(({ text }) => text);
  expect(texts).toHaveLength(RECENT_LESSONS);
  expect(texts.slice(0, 3)).toEqual(['{pupil} wraps ice', 'Lesson 3', `Lesson ${RECENT_LESSONS}`]);
  expect(new Set(texts).size).toBe(RECENT_LESSONS);
});
