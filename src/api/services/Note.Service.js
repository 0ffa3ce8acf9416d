import { EMPTY_SECTIONS } from '../../../functions/domain/notes/sections';
import { callAction } from '../client';
import { useActionMutation, useActionPages, useActionQuery } from '../hooks';
import { queryClient } from '../queryClient';
import { createQueryOptions } from '../queryOptions';

const READ_ON_DEMAND = { meta: { skipInvalidation: true } };

// A refetch that started before the write would otherwise restore the old text.
const updateCachedNote = async (appointmentId, updateNote) => {
  const { queryKey } = createQueryOptions('notes.getNote', { appointmentId });
  await queryClient.cancelQueries({ queryKey });
  // With nothing cached, the canceled request was a screen's first fetch, so it must run again.
  if (queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, updateNote);
  else queryClient.refetchQueries({ queryKey });
};

export const fetchNoteSections = async appointmentId => {
  const note = await callAction('notes.getNote', { appointmentId });
  await updateCachedNote(appointmentId, () => note);
  return note.sections;
};

export const uploadDraftSections = async (appointmentId, sections) => {
  await callAction('notes.saveDraft', { appointmentId, sections });
  await updateCachedNote(appointmentId, note => ({
    ...note,
    hasDraft: true,
    sections: { ...note.sections, ...sections },
  }));
  // Lists and counts show the draft the next time that they are on screen.
  queryClient.invalidateQueries({ refetchType: 'none' });
};

export const useNote = appointmentId => useActionQuery('notes.getNote', { appointmentId });

export const useNotePages = patientId => useActionPages('notes.listNotes', { patientId });

export const useUnsignedNotePages = () => useActionPages('notes.listUnsignedNotes');

export const useLoadProgressSummary = () =>
  useActionMutation('notes.getProgressSummary', READ_ON_DEMAND);

export const useLoadPreviousPlan = () => useActionMutation('notes.getPreviousPlan', READ_ON_DEMAND);

/** A request that ends the draft. `getNextNote(cachedNote, result)` updates the cache. */
const useFinalDraftRequest = (name, autosave, getNextNote) =>
  useActionMutation(name, {
    onMutate: autosave.pauseUploads,
    onError: autosave.resumeUploads,
    onSuccess: (result, { appointmentId }) => {
      autosave.discardEdits();
      return updateCachedNote(appointmentId, note => getNextNote(note, result));
    },
  });

export const useDeleteDraft = autosave =>
  useFinalDraftRequest('notes.deleteDraft', autosave, note => ({
    ...note,
    hasDraft: false,
    sections: EMPTY_SECTIONS,
  }));

export const useSignNote = autosave =>
  useFinalDraftRequest('notes.signNote', autosave, (_draft, signedNote) => signedNote);

export const useAddAddendum = () => useActionMutation('notes.addAddendum');
