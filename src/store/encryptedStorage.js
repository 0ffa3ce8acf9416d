// JSON values in AsyncStorage, encrypted under one key that is kept in the phone's secure storage.
// Stored form: "1:" + base64(nonce, ciphertext, tag), XChaCha20-Poly1305.
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';
import { getDevice } from '../config/runtime';

const FORMAT_PREFIX = '1:';
const ENCRYPTION_KEY_NAME = 'encryptionKey';
const ENCRYPTION_KEY_BYTES = 32;

let encryptionKeyPromise = null;

// A failed read rejects. It is never taken for "no key": a new key would destroy the queued logs.
const loadEncryptionKey = async () => {
  const { secureStorage } = getDevice();
  const storedKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (storedKey) return hexToBytes(storedKey);
  const newKey = randomBytes(ENCRYPTION_KEY_BYTES);
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, bytesToHex(newKey));
  return newKey;
};

const createCipher = async () => {
  encryptionKeyPromise ??= loadEncryptionKey().catch(error => {
    encryptionKeyPromise = null;
    throw error;
  });
  return managedNonce(xchacha20poly1305)(await encryptionKeyPromise);
};

export const writeEncrypted = async (key, value) => {
  const cipher = await createCipher();
  const ciphertext = cipher.encrypt(utf8ToBytes(JSON.stringify(value)));
  await AsyncStorage.setItem(key, FORMAT_PREFIX + fromByteArray(ciphertext));
};

/** Resolves to null when `key` is absent. */
export const readEncrypted = async key => {
  const storedText = await AsyncStorage.getItem(key);
  if (storedText === null) return null;
  const cipher = await createCipher();
  const plaintext = cipher.decrypt(toByteArray(storedText.slice(FORMAT_PREFIX.length)));
  return JSON.parse(bytesToUtf8(plaintext));
};

export const removeEncrypted = key => AsyncStorage.removeItem(key);

export const listEncryptedKeys = async prefix =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
