import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { Refusal } from '../../functions/domain/Refusal';
import { getBackend } from '../config/runtime';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Calls `'area.action'`. Rejects only with a Refusal; `unreachable` means that no reply came. */
export const callAction = async (name, input = {}, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
  const [area, action] = name.split('.');
  const callArea = httpsCallable(getBackend().functions, area, { timeout: timeoutMs });
  try {
    // The SDK would send an undefined field as null; JSON omits it.
    const response = await callArea({ action, input: JSON.parse(JSON.stringify(input)) });
    return response.data;
  } catch (error) {
    throw new Refusal(error.details?.reason ?? 'unreachable', error.details?.details);
  }
};

// After a failure, Firestore rejects every server read until its own backoff (up to a minute) ends.
const resetFirestoreBackoff = async () => {
  const { db } = getBackend();
  await disableNetwork(db);
  await enableNetwork(db);
};

/**
 * Settles a direct Firestore read or write like `callAction`. Without the timeout, a write would
 * stay pending for as long as the server is away.
 */
export const awaitFirestore = request =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('unreachable')), DEFAULT_TIMEOUT_MS);
    request
      .then(resolve, error => {
        if (error.code === 'unavailable') resetFirestoreBackoff();
        reject(new Refusal(error.code === 'permission-denied' ? 'accessDenied' : 'unreachable'));
      })
      .finally(() => clearTimeout(timer));
  });
