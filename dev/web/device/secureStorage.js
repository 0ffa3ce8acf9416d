const KEY_PREFIX = 'mendstep.keychain.';

// Sign-in is per tab. The encryption key is shared, like the AsyncStorage values that it encrypts.
const selectStorage = key =>
  key === 'session' || key.startsWith('lock.') ? sessionStorage : localStorage;

/** Stand-in for the keychain. Values are not encrypted. */
export const secureStorage = {
  getItem: async key => selectStorage(key).getItem(KEY_PREFIX + key),
  setItem: async (key, value) => selectStorage(key).setItem(KEY_PREFIX + key, value),
  removeItem: async key => selectStorage(key).removeItem(KEY_PREFIX + key),
};
