import { LockedError, RESET_WAIT_MS } from './lock';
import { openTestStore } from './test/test-store';

async function withNames(...names) {
  const opened = await openTestStore();
  await opened.store.pupilNames.set(names);
  return opened;
}

const sent = async (store, text) => (await store.pupilNames.guard()).swapFor(text).out(text);

test('the list survives a restart, in order and without repeats', async () => {
  const { bytes } = await withNames('Quokka', 'Bo', 'Quokka');
  expect(await (await openTestStore(bytes())).store.pupilNames.get()).toEqual(['Quokka', 'Bo']);
});

test('the PIN hides the list and refuses changes, and the list still guards what is sent', async () => {
  const { store } = await withNames('Quokka Jones');
  await store.classList.set(['Wombat']);
  await store.lock.setPin('2468');
  store.lock.lock();
  expect(await store.pupilNames.get()).toEqual([]);
  await expect(store.pupilNames.set([])).rejects.toThrow(LockedError);
  expect(await sent(store, 'Quokka and Wombat left me out')).toBe('Zavrin and Kelvok left me out');
});

test.each([
  ['Taking a name off the list', ({ store }) => store.pupilNames.set(['Bo'])],
  ['Delete all data', ({ store }) => store.deleteAllData()],
  [
    'Resetting a forgotten PIN',
    async ({ store: { lock }, device }) => {
      await lock.setPin('2468').then(lock.lock).then(lock.askForReset);
      device.time += RESET_WAIT_MS;
      await lock.reset();
    },
  ],
])('%s leaves no trace of it', async (_, erase) => {
  const opened = await withNames('Quokka', 'Bo');
  await erase(opened);
  expect(await sent(opened.store, 'Quokka')).toBe('Quokka');
  expect(opened.bytes().toString('latin1')).not.toMatch(/quokka/i);
});

test('a backup adds its names to another tablet’s, unless they were edited', async () => {
  const [{ store: from }, { store: to }] = [await withNames('Quokka', 'Bo'), await withNames('Bo', 'Wombat')];
  const { json } = await from.backup.write();
  await expect(to.backup.restore(Buffer.from(json.replace('Quokka', 'Quakka')))).rejects.toThrow('damaged');
  expect(await to.backup.restore(Buffer.from(json))).toMatchObject({ names: 1 });
  expect(await to.pupilNames.get()).toEqual(['Bo', 'Wombat', 'Quokka']);
});
