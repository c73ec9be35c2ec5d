import { stepCards } from '@inclusive/core/tools/step-cards/form';
import { queued } from './database';
import { migrate, MIGRATIONS, NewerDatabaseError } from './migrations';
import { openStore } from './store';
import { openFile, openTestStore, saveResult, testDevice, titles, toolFor } from './test/test-store';

const text = (bytes) => bytes.toString('latin1');

async function markedResult(store) {
  const inputs = { lesson: 'Quokka lesson. '.repeat(800), childName: 'Quokkas' };
  const { id } = await store.generations.create({ tool: stepCards, inputs, fileName: 'quokka.pdf' });
  await store.generations.finish(id, '# Quokka\n\n## Step 1\nFeed the quokka');
  return id;
}

test('settings, saved items and the install id survive a restart', async () => {
  const { store, bytes, device } = await openTestStore();
  const settings = {
    textSize: 'large',
    reduceMotion: true,
    lastMode: 'student',
    ageBand: '7-11',
    trustedAdult: 'Mr Ng',
  };
  await store.settings.update(settings);
  await saveResult(store, 'Kept');
  const restarted = (await openTestStore(bytes(), device)).store;
  expect(restarted.settings.state.get()).toMatchObject({ ...settings, serverUrl: '' });
  expect(await titles(restarted)).toEqual(['Kept']);
  expect(restarted.installId.get()).toBe(store.installId.get());
});

test('a pupil’s unsaved result and an unanswered request are gone from the file after a restart', async () => {
  const { store, bytes } = await openTestStore();
  const { id } = await store.generations.create({ tool: toolFor('student'), inputs: { task: 'Quokka' } });
  await store.generations.finish(id, '# Quokka');
  await store.generations.create({ tool: stepCards, inputs: { lesson: 'Quokka' } });
  const left = bytes();
  expect(text(left)).toMatch(/quokka/i);
  expect(text((await openTestStore(left)).bytes())).not.toMatch(/quokka/i);
});

test('discarding and deleting leave no trace in the file', async () => {
  const { store, bytes } = await openTestStore();
  await store.generations.discard(await markedResult(store));
  const saved = await store.generations.save(await markedResult(store));
  await store.generations.remove(saved.id);
  expect(text(bytes())).not.toMatch(/quokka/i);
});

test('Delete all data leaves a new install, with no trace in the file or the caches', async () => {
  const { store, bytes, device } = await openTestStore();
  const [newSettings, oldId] = [store.settings.state.get(), store.installId.get()];
  for (let count = 0; count < 30; count++) await store.generations.save(await markedResult(store));
  await store.settings.update({ trustedAdult: 'Ms Quokka', textSize: 'large' });
  await store.drafts.put(stepCards, { inputs: { lesson: 'Quokka' } });
  await store.classList.set(['Quokka']);
  await store.lock.setPin('2468');
  device.cached.push('Print/quokka.pdf');

  await store.deleteAllData();

  expect(store.settings.state.get()).toEqual(newSettings);
  expect(store.lock.state.get().hasPin).toBe(false);
  expect(store.installId.get()).not.toBe(oldId);
  expect(device.cached).toEqual([]);
  const left = bytes();
  expect(text(left)).not.toMatch(/quokka|pbkdf2/i);
  expect(left.length).toBe((await openTestStore()).bytes().length);
});

test('a database from a newer release is refused and left as it was', async () => {
  const { store, sql, bytes } = await openTestStore();
  await markedResult(store);
  await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = bytes();
  const file = await openFile(before);
  await expect(openStore(file.sql, testDevice())).rejects.toThrow(NewerDatabaseError);
  expect(file.bytes().equals(before)).toBe(true);
});

test('a damaged database is refused and left as it was', async () => {
  const damaged = (await openTestStore()).bytes().fill('damage', 4096);
  const file = await openFile(damaged);
  await expect(openStore(file.sql, testDevice())).rejects.toThrow('malformed');
  expect(file.bytes().equals(damaged)).toBe(true);
});

test('migrations run once and in order, and a failure undoes them all', async () => {
  const { store, sql } = await openTestStore();
  await saveResult(store, 'Kept');
  const later = [...MIGRATIONS, 'CREATE TABLE extra (n)', 'INSERT INTO extra VALUES (1)'];

  await expect(migrate(queued(sql), [...later, 'NOT SQL'])).rejects.toThrow('syntax');
  expect(await sql.query('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);

  await migrate(queued(sql), later);
  await migrate(queued(sql), later);
  expect(await sql.query('SELECT n FROM extra')).toEqual([{ n: 1 }]);
  expect(await titles(store)).toEqual(['Kept']);
});
