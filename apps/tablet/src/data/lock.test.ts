import { IDLE_MS, LOCKOUT_MS, LockedError, RESET_WAIT_MS } from './lock';
import { markdown, openTestStore, saveResult, titles, toolFor } from './test/test-store';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function lockedDevice() {
  const opened = await openTestStore();
  const { store } = opened;
  const secret = await saveResult(store, 'Staff notes', { text: 'Quokka' });
  await saveResult(store, 'My plan', { tool: toolFor('student') });
  await store.lock.setPin('2468');
  await store.settings.update({ lastMode: 'student' });
  return { ...opened, secret };
}

const guessWrongly = (store, times) => Promise.all(Array.from({ length: times }, () => store.lock.unlock('1111')));

test('a locked device gives no teacher row, count, search hit or item', async () => {
  const { store, secret } = await lockedDevice();
  expect(await titles(store)).toEqual(['My plan']);
  expect(await titles(store, { mode: 'teacher' })).toEqual([]);
  expect(await titles(store, { toolId: secret.toolId })).toEqual([]);
  expect(await titles(store, { search: 'quokka' })).toEqual([]);
  expect(await store.library.toolIds()).toEqual([toolFor('student').id]);
  expect(await store.generations.get(secret.id)).toBeUndefined();

  expect(await store.lock.unlock('2468')).toBe(true);
  expect(await titles(store, { search: 'quokka' })).toEqual(['Staff notes']);
});

test('a locked device changes nothing of the teacher’s', async () => {
  const { store, secret } = await lockedDevice();
  const refused = [
    () => store.generations.create({ tool: toolFor('teacher'), inputs: {} }),
    () => store.generations.rename(secret.id, 'Mine'),
    () => store.generations.remove(secret.id),
    () => store.lock.setPin('0000'),
    () => store.lock.clearPin(),
    () => store.lock.reset(),
    () => store.settings.update({ serverUrl: 'https://elsewhere.example' }),
    () => store.settings.update({ textSize: 'large', trustedAdult: 'Nobody' }),
    () => store.deleteAllData(),
  ];
  for (const attempt of refused) await expect(attempt()).rejects.toThrow(/PIN|no longer here/);

  await store.settings.update({ textSize: 'large', reduceMotion: true });
  expect(store.settings.state.get()).toMatchObject({ textSize: 'large', serverUrl: '', trustedAdult: '' });
  await store.lock.unlock('2468');
  expect(await store.generations.get(secret.id)).toEqual(secret);
});

test('an answer that arrives after the lock shuts is kept but not handed over', async () => {
  const { store } = await openTestStore();
  await store.lock.setPin('2468');
  const { id } = await store.generations.create({ tool: toolFor('teacher'), inputs: {} });
  store.lock.lock();
  expect(await store.generations.finish(id, markdown('Late', 'Words'))).toBeUndefined();
  await store.lock.unlock('2468');
  expect(await store.generations.get(id)).toMatchObject({ status: 'done' });
});

test('the PIN is four digits, stored as a hash with a new salt each time', async () => {
  const { store, sql } = await openTestStore();
  for (const bad of ['123', '12345', 'abcd', '123\n']) await expect(store.lock.setPin(bad)).rejects.toThrow('4 digits');
  const digest = async () => {
    await store.lock.setPin('0007');
    const [{ pinHash }] = await sql.query('SELECT pinHash FROM settings');
    return pinHash.split('$').pop();
  };
  const [first, second] = [await digest(), await digest()];
  expect(first).toMatch(/^[\da-f]{64}$/);
  expect(second).not.toBe(first);
});

test('five wrong entries lock out even the right PIN for 60 seconds, whatever the clock says', async () => {
  const { store, device } = await lockedDevice();
  await guessWrongly(store, 4);
  expect(store.lock.state.get().triesLeft).toBe(1);
  await guessWrongly(store, 3);
  expect(store.lock.state.get().triesLeft).toBe(0);

  device.time += 365 * 86_400_000;
  await jest.advanceTimersByTimeAsync(LOCKOUT_MS - 1);
  expect(await store.lock.unlock('2468')).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(await store.lock.unlock('2468')).toBe(true);
});

test('wrong entries and the lockout survive a restart', async () => {
  const first = await lockedDevice();
  await guessWrongly(first.store, 3);
  const second = await openTestStore(first.bytes());
  await guessWrongly(second.store, 2);
  const { store } = await openTestStore(second.bytes());
  expect(await store.lock.unlock('2468')).toBe(false);
  await jest.advanceTimersByTimeAsync(LOCKOUT_MS);
  expect(await store.lock.unlock('2468')).toBe(true);
});

test('it locks again on a restart and when idle, but not while in use', async () => {
  const { store, device, bytes } = await lockedDevice();
  await store.lock.unlock('2468');
  for (let turn = 0; turn < 3; turn++) {
    device.time += IDLE_MS - 1000;
    store.lock.noteActivity();
  }
  expect(store.lock.state.get().locked).toBe(false);
  device.time += IDLE_MS;
  store.lock.noteActivity();
  expect(store.lock.state.get().locked).toBe(true);

  await store.lock.unlock('2468');
  expect((await openTestStore(bytes())).store.lock.state.get().locked).toBe(true);
});

test('a forgotten PIN resets after a wait, and takes what it hid with it', async () => {
  const { store, device, bytes } = await lockedDevice();
  await store.lock.askForReset();
  await expect(store.lock.reset()).rejects.toThrow(LockedError);
  device.time += RESET_WAIT_MS;
  await store.lock.reset();
  expect(store.lock.state.get()).toMatchObject({ hasPin: false, locked: false });
  expect(await titles(store)).toEqual(['My plan']);
  expect(bytes().toString('latin1')).not.toMatch(/quokka|staff notes/i);
});

test('the right PIN cancels a reset', async () => {
  const { store, device } = await lockedDevice();
  await store.lock.askForReset();
  await store.lock.unlock('2468');
  store.lock.lock();
  device.time += RESET_WAIT_MS;
  await expect(store.lock.reset()).rejects.toThrow(LockedError);
});
