import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { v5 as createNameBasedId } from 'uuid';
import { getBackend, getPushGateway } from '../config/runtime';
import { awaitFirestore } from './client';

const UNREGISTER_TIMEOUT_MS = 2000;

let tokenReference = null;

/** Saves this phone's device token. `isAllowed` is false if the user denied notifications. */
export const registerPush = async userId => {
  const registration = await getPushGateway().register(userId);
  if (!registration) return { isAllowed: false };
  const { token, platform } = registration;
  // Derived from the token, so that every launch writes the same document.
  const tokenId = createNameBasedId(`${userId}/${token}`, createNameBasedId.URL);
  tokenReference = doc(getBackend().db, 'deviceTokens', tokenId);
  await awaitFirestore(setDoc(tokenReference, { userId, token, platform }));
  return { isAllowed: true };
};

const deleteDeviceToken = async () => {
  const reference = tokenReference;
  tokenReference = null;
  try {
    if (reference) await deleteDoc(reference);
  } catch (error) {
    // Expected when the server ended the session or has already deleted the token.
    if (error.code !== 'permission-denied') throw error;
  }
};

/** Offline, neither step may settle, so sign-out waits at most UNREGISTER_TIMEOUT_MS. */
export const unregisterPush = async () => {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, UNREGISTER_TIMEOUT_MS);
  });
  const removal = Promise.all([deleteDeviceToken(), getPushGateway()?.unregister()]);
  await Promise.race([removal, timeout]).finally(() => clearTimeout(timer));
};
