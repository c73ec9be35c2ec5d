import { secureStore } from './secure-store';

// Only the native module is replaced, so expo-secure-store's own checks of keys and values still run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
}));
const native = jest.requireMock('expo-secure-store/build/ExpoSecureStore');

beforeEach(() => {
  const keychain = new Map();
  native.getValueWithKeyAsync = jest.fn(async (key) => keychain.get(key) ?? null);
  native.setValueWithKeyAsync = jest.fn(async (value, key) => void keychain.set(key, value));
});

test('a value is read back, and stays out of backups', async () => {
  expect(await secureStore.read('install-id')).toBeNull();
  await secureStore.write('install-id', 'abc');
  expect(await secureStore.read('install-id')).toBe('abc');
  expect(native.setValueWithKeyAsync).toHaveBeenCalledWith('abc', 'install-id', {
    keychainAccessible: 'this device only',
  });
});

test('a keychain that refuses is not taken for an empty one', async () => {
  native.getValueWithKeyAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(secureStore.read('install-id')).rejects.toThrow('not allowed');
});
