import { createNoteAutosave, isAwaitingUpload } from '../../machines/noteAutosave';
import {
  listEncryptedKeys,
  readEncrypted,
  removeEncrypted,
  writeEncrypted,
} from '../../store/encryptedStorage';
import { fetchNoteSections, uploadDraftSections } from './Note.Service';

// Every user of a draft shares one instance, so that its uploads stay in order.
const autosavesByKey = new Map();

const getKeyPrefix = userId => `noteDraft:${userId}:`;

export const getAutosave = (userId, appointmentId) => {
  const key = getKeyPrefix(userId) + appointmentId;
  if (!autosavesByKey.has(key)) {
    const autosave = createNoteAutosave({
      storage: {
        read: () => readEncrypted(key),
        write: draft => writeEncrypted(key, draft),
        remove: () => removeEncrypted(key),
      },
      fetchSections: () => fetchNoteSections(appointmentId),
      uploadSections: sections => uploadDraftSections(appointmentId, sections),
    });
    autosavesByKey.set(key, autosave);
  }
  return autosavesByKey.get(key);
};

export const pauseNoteUploads = () => autosavesByKey.forEach(autosave => autosave.pauseUploads());

/** The appointment ids of the stored drafts that await upload. Unreadable ones are left out. */
export const listUnsentNoteIds = async userId => {
  const prefix = getKeyPrefix(userId);
  const keys = await listEncryptedKeys(prefix).catch(() => []);
  const drafts = await Promise.all(keys.map(key => readEncrypted(key).catch(() => null)));
  return keys
    .filter((_key, index) => drafts[index] && isAwaitingUpload(drafts[index]))
    .map(key => key.slice(prefix.length));
};
