import { useEffect } from 'react';
import { useStore } from 'zustand';
import { uploadDraftSections } from '../api/services/Note.Service';
import { createNoteAutosave } from '../machines/noteAutosave';
import { readEncrypted, removeEncrypted, writeEncrypted } from '../store/encryptedStorage';
import { useCurrentUser } from './useCurrentUser';

// The call's drawer and the note screen share one instance, so their uploads stay in order.
const autosavesByKey = new Map();

const getAutosave = (userId, appointmentId) => {
  const key = `noteDraft:${userId}:${appointmentId}`;
  if (!autosavesByKey.has(key)) {
    const storage = {
      read: () => readEncrypted(key),
      write: sections => writeEncrypted(key, sections),
      remove: () => removeEncrypted(key),
    };
    const uploadSections = sections => uploadDraftSections(appointmentId, sections);
    autosavesByKey.set(key, createNoteAutosave({ storage, uploadSections }));
  }
  return autosavesByKey.get(key);
};

export const useNoteAutosave = appointmentId => {
  const autosave = getAutosave(useCurrentUser().id, appointmentId);

  useEffect(() => {
    autosave.open();
    return () => {
      autosave.close();
    };
  }, [autosave]);

  return { ...autosave, ...useStore(autosave.store) };
};
