import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getAutosave } from '../api/services/NoteDraft.Service';
import { useCurrentUser } from './useCurrentUser';

export const useNoteAutosave = appointmentId => {
  const autosave = getAutosave(useCurrentUser().id, appointmentId);
  const { draft, status } = useStore(autosave.store);

  useEffect(() => {
    autosave.open();
    return () => {
      autosave.flushEdits();
    };
  }, [autosave]);

  return { ...autosave, ...draft, status };
};
