import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

const INSTALL_MARKER_KEY = 'installMarker';
const TIMEOUT_MS = 10_000;
const IOS_ITEM_NOT_FOUND = '-25300';

let installCheck = null;

// Keychain items outlive an uninstall and AsyncStorage does not, so no marker means a new install.
const clearPreviousInstall = async () => {
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) !== null) return;
  await EncryptedStorage.clear();
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, '1');
};

const runOperation = operation => {
  installCheck ??= clearPreviousInstall().catch(error => {
    installCheck = null;
    throw error;
  });
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Secure storage timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    installCheck
      .then(operation)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
};

export const secureStorage = {
  /** Resolves to null only when `key` is absent; a failed read rejects. */
  getItem: async key => (await runOperation(() => EncryptedStorage.getItem(key))) ?? null,

  setItem: (key, value) => runOperation(() => EncryptedStorage.setItem(key, value)),

  removeItem: key =>
    runOperation(() => EncryptedStorage.removeItem(key)).catch(error => {
      if (error.code !== IOS_ITEM_NOT_FOUND) throw error;
    }),
};
