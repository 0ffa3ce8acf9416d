import { createStore } from 'zustand/vanilla';
import { isSectionTooLong } from '../../functions/domain/notes/sections';

export const SAVE_DELAY_MS = 2000;
export const RETRY_DELAY_MS = 10_000;

const filterSections = (sections, isKept) =>
  Object.fromEntries(Object.entries(sections).filter(([section, text]) => isKept(text, section)));

const isEmpty = sections => Object.keys(sections).length === 0;

/**
 * Saves one draft. Each edit goes to `storage` at once and to `uploadSections` shortly after, and
 * leaves `storage` only when the server has it. `status` is 'restoring', 'idle', 'saving', 'saved',
 * 'onDevice' (the upload failed) or 'failed' (the storage write failed too).
 */
export const createNoteAutosave = ({ storage, uploadSections }) => {
  const store = createStore(() => ({ unsavedSections: {}, status: 'restoring' }));
  const { getState, setState } = store;
  let uploadTimer = null;
  let pendingUpload = Promise.resolve();
  let pendingWrite = Promise.resolve(true);

  const writeToStorage = async () => {
    const { unsavedSections } = getState();
    try {
      await (isEmpty(unsavedSections) ? storage.remove() : storage.write(unsavedSections));
      return true;
    } catch {
      return false;
    }
  };

  const setUnsavedSections = (unsavedSections, status) => {
    setState({ unsavedSections, status });
    pendingWrite = pendingWrite.then(writeToStorage);
  };

  const cancelUploadTimer = () => {
    clearTimeout(uploadTimer);
    uploadTimer = null;
  };

  // A running timer is not restarted, so continuous typing is still uploaded.
  const scheduleUpload = delayMs => {
    uploadTimer ??= setTimeout(flushEdits, delayMs);
  };

  const uploadEdits = async () => {
    const sections = filterSections(getState().unsavedSections, text => !isSectionTooLong(text));
    try {
      if (!isEmpty(sections)) await uploadSections(sections);
    } catch (error) {
      setState({ status: (await pendingWrite) ? 'onDevice' : 'failed' });
      if (error.reason === 'unreachable') scheduleUpload(RETRY_DELAY_MS);
      return;
    }
    const remainingSections = filterSections(
      getState().unsavedSections,
      (text, section) => text !== sections[section],
    );
    const remainingStatus = uploadTimer ? 'saving' : 'onDevice';
    setUnsavedSections(remainingSections, isEmpty(remainingSections) ? 'saved' : remainingStatus);
  };

  // Uploads run one at a time, so older text cannot overwrite newer text.
  const flushEdits = () => {
    cancelUploadTimer();
    pendingUpload = pendingUpload.then(() => isEmpty(getState().unsavedSections) || uploadEdits());
    return pendingUpload;
  };

  return {
    store,

    /** Restores text that an earlier run of the app left in `storage`, and uploads it. */
    open: async () => {
      if (getState().status === 'restoring') {
        const sections = await storage.read().catch(() => null);
        setState({ unsavedSections: sections ?? {}, status: sections ? 'saving' : 'idle' });
      }
      await flushEdits();
    },

    editSection: (section, text) => {
      const { unsavedSections, status } = getState();
      const isFailing = ['onDevice', 'failed'].includes(status);
      setUnsavedSections({ ...unsavedSections, [section]: text }, isFailing ? status : 'saving');
      scheduleUpload(SAVE_DELAY_MS);
    },

    /** Resolves when no upload is in flight, so that none can follow a signature or deletion. */
    pauseUploads: async () => {
      cancelUploadTimer();
      await pendingUpload;
      cancelUploadTimer();
    },

    resumeUploads: () => scheduleUpload(SAVE_DELAY_MS),

    discardEdits: () => setUnsavedSections({}, 'idle'),

    /** Tries one last upload. Text that is still unsaved stays in `storage` for the next editor. */
    close: () => flushEdits().then(cancelUploadTimer),
  };
};
