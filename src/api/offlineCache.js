// Keeps every query that has `meta: { persist: true }` in encrypted storage, one key per query.
import { hydrate } from '@tanstack/react-query';
import { getDevice } from '../config/runtime';
import {
  listEncryptedKeys,
  readEncrypted,
  removeEncrypted,
  writeEncrypted,
} from '../store/encryptedStorage';
import { HOME_QUERY } from './homeCache';
import { queryClient } from './queryClient';

const KEY_PREFIX = 'cache/';

let stopPersisting = () => {};

// The server has everything in this cache, so a storage failure costs only a refetch.
const reportFailure = error => getDevice().crashReporter.report(error);

const isHomeKey = key => key.includes(HOME_QUERY.queryKey[0]);

const restoreQueries = async keys => {
  for (const key of keys) {
    const query = await readEncrypted(key).catch(reportFailure);
    if (query) hydrate(queryClient, { queries: [query] });
  }
};

const persistQueries = prefix =>
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !query.meta?.persist) return;
    const { queryKey, queryHash, meta } = query;
    const state = { ...query.state, isInvalidated: true };
    writeEncrypted(prefix + queryHash, { queryKey, queryHash, meta, state }).catch(reportFailure);
  });

/** Resolves once Home is restored. Photos, which are large, follow in the background. */
export const restoreOfflineCache = async userId => {
  const prefix = `${KEY_PREFIX}${userId}/`;
  const keys = await listEncryptedKeys(prefix);
  stopPersisting();
  stopPersisting = persistQueries(prefix);
  await restoreQueries(keys.filter(isHomeKey));
  restoreQueries(keys.filter(key => !isHomeKey(key)));
};

/** Removes the stored photos that are not in `imageIds`. */
export const pruneOfflinePhotos = async imageIds => {
  const keys = await listEncryptedKeys(KEY_PREFIX);
  const isUnused = key => !isHomeKey(key) && !imageIds.some(imageId => key.includes(imageId));
  await Promise.all(keys.filter(isUnused).map(removeEncrypted));
};

export const clearOfflineCache = async () => {
  stopPersisting();
  await Promise.all((await listEncryptedKeys(KEY_PREFIX)).map(removeEncrypted));
};
