import { useEffect } from 'react';
import {
  getAutosave,
  listUnsentNoteIds,
  pauseNoteUploads,
} from '../api/services/NoteDraft.Service';

/** Uploads the note text that an earlier session left on this phone, and stops retries at sign-out. */
export const useNoteUploads = userId => {
  useEffect(() => {
    let isSignedIn = true;
    listUnsentNoteIds(userId).then(appointmentIds => {
      if (isSignedIn) appointmentIds.forEach(id => getAutosave(userId, id).open());
    });
    return () => {
      isSignedIn = false;
      pauseNoteUploads();
    };
  }, [userId]);
};
