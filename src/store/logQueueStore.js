import { callAction } from '../api/client';
import { updateCachedRecentLogs } from '../api/homeCache';
import { invalidateAllQueries } from '../api/queryClient';
import { describeError } from '../utils/describeError';
import {
  listEncryptedKeys,
  readEncrypted,
  removeEncrypted,
  writeEncrypted,
} from './encryptedStorage';
import { createLogQueue } from './logQueue';
import { showToast } from './noticeStore';

export const useLogQueueStore = createLogQueue({
  storage: {
    listKeys: listEncryptedKeys,
    read: readEncrypted,
    write: writeEncrypted,
    remove: removeEncrypted,
  },
  callAction,
  onSynced: changes => {
    updateCachedRecentLogs(changes);
    invalidateAllQueries();
  },
  onDeletionRefused: error => showToast(describeError(error)),
});

export const useQueuedLogCount = () =>
  useLogQueueStore(state => state.entries.filter(entry => entry.status === 'queued').length);
