import { stepCards } from '@inclusive/core/tools/step-cards/form';
import * as fc from 'fast-check';
import { BackupError } from './backup-file';
import { LockedError } from './lock';
import { markdown, openTestStore, saveResult, titles, toolFor } from './test/test-store';

const fileOf = async (store) => Buffer.from((await store.backup.write()).json);
const words = fc.string({ unit: 'grapheme' });

test('a round trip is exact, and a second restore adds nothing', async () => {
  const item = fc.record({
    title: words,
    text: words,
    name: words,
    ticks: fc.array(words),
    tool: fc.constantFrom(stepCards, toolFor('student')),
  });
  const property = fc.asyncProperty(fc.array(item, { maxLength: 4 }), async (items) => {
    const [from, to] = [await openTestStore(), await openTestStore()];
    for (const { title, text, name, ticks, tool } of items) {
      const form = { tool, inputs: { lesson: text, childName: name, lenses: ticks }, fileName: name };
      await from.store.generations.setTicks((await from.store.generations.add(form, markdown(title, text))).id, ticks);
    }
    const file = await fileOf(from.store);
    expect(await to.store.backup.restore(file)).toEqual({ added: items.length, updated: 0, kept: 0, names: 0 });
    expect(await to.store.backup.restore(file)).toEqual({ added: 0, updated: 0, kept: items.length, names: 0 });
    for (const table of ['generations', 'step_card_sets', 'search_texts']) {
      const all = `SELECT * FROM ${table} ORDER BY 1`;
      expect(await to.sql.query(all)).toEqual(await from.sql.query(all));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
}, 30_000);

test('a merge keeps what is here, and the later of two versions', async () => {
  const [{ store: from }, { store: to }] = [await openTestStore(), await openTestStore()];
  const { id } = await saveResult(from, 'Old');
  await saveResult(to, 'Mine');
  const old = await fileOf(from);
  await from.generations.rename(id, 'New');
  for (const file of [old, await fileOf(from), old]) await to.backup.restore(file);
  expect((await titles(to)).sort()).toEqual(['Mine', 'New']);
});

test('a damaged or newer file is refused with its cause and changes nothing, and the PIN guards both ways', async () => {
  const [{ store: from }, { store }] = [await openTestStore(), await openTestStore()];
  await saveResult(from, 'Volcano');
  const file = await fileOf(from);
  const restore = (text) => store.backup.restore(Buffer.from(text));
  await expect(restore(file.subarray(0, -9))).rejects.toThrow('cut short');
  await expect(restore(String(file).replace('Volcano', 'Volcana'))).rejects.toThrow('damaged');
  await expect(restore(String(file).replace('"version":1', '"version":2'))).rejects.toThrow('newer version');
  await fc.assert(
    fc.asyncProperty(fc.json(), (json) => expect(restore(json)).rejects.toThrow(BackupError)),
    { seed: 1 },
  );
  expect(await titles(store)).toEqual([]);

  await store.lock.setPin('2468');
  store.lock.lock();
  await expect(restore(file)).rejects.toThrow(LockedError);
  await expect(store.backup.write()).rejects.toThrow(LockedError);
});
