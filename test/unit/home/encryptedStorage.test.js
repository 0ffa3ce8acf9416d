// Imported here so that Babel transforms the cipher before any test timeout runs.
import '../../../src/store/encryptedStorage';

const KEY_HEX = '07'.repeat(32);

const loadStorage = secureStorage => {
  jest.resetModules();
  require('../../../src/config/runtime').configureRuntime({ device: { secureStorage } });
  return {
    ...require('../../../src/store/encryptedStorage'),
    asyncStorage: require('@react-native-async-storage/async-storage').default,
  };
};

test('a value in storage format 1 is readable', async () => {
  const { asyncStorage, readEncrypted } = loadStorage({ getItem: async () => KEY_HEX });
  await asyncStorage.setItem(
    'entry',
    '1:xrJSTLXK2Of8t4qtN4gQz0lQ43w0NaZUS9NJ3x1So1EdMmMdJc2qHaJ+3IKF8ehbNcEkRpneO4Mj',
  );
  expect(await readEncrypted('entry')).toEqual({ note: 'Dolió' });
});

test('a failed key read does not replace the key', async () => {
  const secureStorage = {
    getItem: jest.fn().mockRejectedValue(new Error('locked')),
    setItem: jest.fn(),
  };
  await expect(loadStorage(secureStorage).writeEncrypted('entry', 1)).rejects.toThrow('locked');
  expect(secureStorage.setItem).not.toHaveBeenCalled();
});

test('the key is read again after a failed read', async () => {
  const getItem = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue(KEY_HEX);
  const { writeEncrypted, readEncrypted } = loadStorage({ getItem });
  await writeEncrypted('entry', 1).catch(() => writeEncrypted('entry', 2));
  expect(await readEncrypted('entry')).toBe(2);
});

test('concurrent first writes create one key', async () => {
  const secureStorage = { getItem: async () => null, setItem: jest.fn() };
  const { writeEncrypted } = loadStorage(secureStorage);
  await Promise.all([writeEncrypted('first', 1), writeEncrypted('second', 2)]);
  expect(secureStorage.setItem).toHaveBeenCalledTimes(1);
});
