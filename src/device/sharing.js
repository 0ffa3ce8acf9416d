import { Platform } from 'react-native';
import Share from 'react-native-share';
import { MINUTE_MS } from '../../functions/domain/time';
import { CACHE_DIRECTORY, deleteTemporaryPath, writeBase64File } from './files';

const SHARE_DIRECTORY = `${CACHE_DIRECTORY}/shared`;
// On Android, Share.open resolves when a target is chosen, before that app has read the file.
const ANDROID_RETENTION_MS = 5 * MINUTE_MS;

/** Also deletes the files that an earlier process left behind. */
export const createSharing = () => {
  const initialCleanup = deleteTemporaryPath(SHARE_DIRECTORY);
  return {
    /** Resolves on cancel too. */
    shareFile: async ({ fileName, mimeType, base64 }) => {
      await initialCleanup;
      const directory = `${SHARE_DIRECTORY}/${Date.now()}`;
      const path = `${directory}/${fileName.replace(/[^\w.-]+/g, '-')}`;
      try {
        await writeBase64File(path, base64);
        await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
      } finally {
        const retentionMs = Platform.OS === 'android' ? ANDROID_RETENTION_MS : 0;
        setTimeout(() => deleteTemporaryPath(directory), retentionMs);
      }
    },
  };
};
