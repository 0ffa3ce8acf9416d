import { loadOnPlatform } from './loadOnPlatform';

jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: jest.fn(async key => items.get(key)),
    setItem: async (key, value) => items.set(key, value),
    removeItem: jest.fn(async key => {
      if (!items.delete(key)) throw Object.assign(new Error('Not found'), { code: '-25300' });
    }),
    clear: async () => items.clear(),
  };
});

const loadStorage = () =>
  loadOnPlatform('ios', () => ({
    ...require('../../../src/device/secureStorage'),
    keychain: require('react-native-encrypted-storage'),
    asyncStorage: require('@react-native-async-storage/async-storage').default,
  }));

afterEach(() => jest.useRealTimers());

test('reads back a stored value', async () => {
  const { secureStorage } = loadStorage();
  await secureStorage.setItem('session', 'value');
  expect(await secureStorage.getItem('session')).toBe('value');
});

test('discards keychain items from a previous install', async () => {
  const { secureStorage, keychain } = loadStorage();
  await keychain.setItem('session', 'previous');
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('keeps keychain items across a relaunch', async () => {
  const { secureStorage, keychain, asyncStorage } = loadStorage();
  await asyncStorage.setItem('installMarker', '1');
  await keychain.setItem('session', 'current');
  expect(await secureStorage.getItem('session')).toBe('current');
});

test('does not take a failed marker read for a new install', async () => {
  const { secureStorage, keychain, asyncStorage } = loadStorage();
  await asyncStorage.setItem('installMarker', '1');
  await keychain.setItem('encryptionKey', 'key');
  jest.spyOn(asyncStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await expect(secureStorage.getItem('encryptionKey')).rejects.toThrow('I/O error');
  expect(await secureStorage.getItem('encryptionKey')).toBe('key');
});

test('resolves when removing a missing key', async () => {
  await expect(loadStorage().secureStorage.removeItem('missing')).resolves.toBeUndefined();
});

test('rejects on any other removal error', async () => {
  const { secureStorage, keychain } = loadStorage();
  keychain.removeItem.mockRejectedValue({ code: '-25308' });
  await expect(secureStorage.removeItem('session')).rejects.toEqual({ code: '-25308' });
});

test('rejects a read that never settles', async () => {
  jest.useFakeTimers();
  const { secureStorage, keychain } = loadStorage();
  keychain.getItem.mockReturnValue(new Promise(() => {}));
  const read = secureStorage.getItem('encryptionKey');
  jest.advanceTimersByTime(10_000);
  await expect(read).rejects.toThrow('timed out');
});
