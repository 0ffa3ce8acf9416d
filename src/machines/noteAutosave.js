import { createStore } from 'zustand/vanilla';
import { appendParagraph, isSectionTooLong } from '../../functions/domain/notes/sections';

export const SAVE_DELAY_MS = 2000;
export const RETRY_DELAY_MS = 10_000;

const FINAL_REASONS = ['accessDenied', 'notFound', 'noteSigned', 'visitNotStarted'];

/** The stored form. All but `isRefused` map a section to its text. */
const EMPTY_DRAFT = {
  unsavedSections: {},
  // The server's text that each unsaved section was edited from.
  baseSections: {},
  // The last upload, which the server may have applied without its reply arriving.
  sentSections: {},
  // Text that is not uploaded, because another device has changed its section.
  conflictingSections: {},
  isRefused: false,
};

const filterSections = (sections, isKept) =>
  Object.fromEntries(Object.entries(sections).filter(([section, text]) => isKept(text, section)));

const isEmpty = sections => Object.keys(sections).length === 0;

const hasText = draft => !isEmpty(draft.unsavedSections) || !isEmpty(draft.conflictingSections);

export const isAwaitingUpload = draft => !draft.isRefused && !isEmpty(draft.unsavedSections);

/**
 * Saves one draft. Each edit goes to `storage` at once and to `uploadSections` shortly after, and
 * leaves `storage` only when the server has it. A delayed upload is first checked against
 * `fetchSections`. `status` is 'restoring', 'idle', 'saving', 'saved', 'onDevice' (the upload
 * failed) or 'failed' (the storage write failed too).
 */
export const createNoteAutosave = ({ storage, fetchSections, uploadSections }) => {
  const store = createStore(() => ({ draft: EMPTY_DRAFT, status: 'restoring' }));
  const { getState, setState } = store;
  let uploadTimer = null;
  let pendingUpload = Promise.resolve();
  let pendingWrite = Promise.resolve(true);
  let hasReadStorage = false;
  let isUploadDelayed = false;

  const getDraft = () => getState().draft;

  const writeToStorage = async () => {
    // After a failed read, a write could replace a stored draft.
    if (!hasReadStorage) return false;
    try {
      await (hasText(getDraft()) ? storage.write(getDraft()) : storage.remove());
      return true;
    } catch {
      return false;
    }
  };

  const updateDraft = (changes, status = getState().status) => {
    setState({ draft: { ...getDraft(), ...changes }, status });
    pendingWrite = pendingWrite.then(writeToStorage);
  };

  const restoreDraft = async () => {
    if (hasReadStorage || hasText(getDraft())) return;
    setState({ status: 'restoring' });
    try {
      const draft = (await storage.read()) ?? EMPTY_DRAFT;
      hasReadStorage = true;
      isUploadDelayed = !isEmpty(draft.unsavedSections);
      setState({ draft, status: isUploadDelayed ? 'saving' : 'idle' });
    } catch {
      setState({ status: 'idle' });
    }
  };

  const cancelUploadTimer = () => {
    clearTimeout(uploadTimer);
    uploadTimer = null;
  };

  // A running timer is not restarted, so continuous typing is still uploaded.
  const scheduleUpload = delayMs => {
    uploadTimer ??= setTimeout(flushEdits, delayMs);
  };

  const separateConflicts = async () => {
    const serverSections = await fetchSections();
    const { unsavedSections, baseSections, sentSections, conflictingSections } = getDraft();
    const isSafeToUpload = (text, section) =>
      [text, baseSections[section], sentSections[section]].includes(serverSections[section]);
    const newConflicts = Object.entries(unsavedSections)
      .filter(([section, text]) => text && !isSafeToUpload(text, section))
      .map(([section, text]) => [
        section,
        appendParagraph(conflictingSections[section] ?? '', text),
      ]);
    const safeSections = filterSections(unsavedSections, isSafeToUpload);
    updateDraft({
      unsavedSections: safeSections,
      baseSections: filterSections(serverSections, (_text, section) => section in safeSections),
      conflictingSections: { ...conflictingSections, ...Object.fromEntries(newConflicts) },
    });
  };

  const sendSections = async () => {
    const sentSections = filterSections(
      getDraft().unsavedSections,
      text => !isSectionTooLong(text),
    );
    updateDraft({ sentSections });
    if (!isEmpty(sentSections)) await uploadSections(sentSections);
    const unsavedSections = filterSections(
      getDraft().unsavedSections,
      (text, section) => text !== sentSections[section],
    );
    const baseSections = filterSections(
      { ...getDraft().baseSections, ...sentSections },
      (_text, section) => section in unsavedSections,
    );
    const remainingStatus = uploadTimer ? 'saving' : 'onDevice';
    updateDraft(
      { unsavedSections, baseSections, sentSections: {}, isRefused: false },
      isEmpty(unsavedSections) ? 'saved' : remainingStatus,
    );
  };

  const uploadEdits = async () => {
    if (isEmpty(getDraft().unsavedSections)) return;
    try {
      if (isUploadDelayed) await separateConflicts();
      await sendSections();
      isUploadDelayed = false;
    } catch (error) {
      const isRefused = FINAL_REASONS.includes(error.reason);
      isUploadDelayed = true;
      updateDraft({ isRefused });
      setState({ status: (await pendingWrite) ? 'onDevice' : 'failed' });
      if (!isRefused) scheduleUpload(RETRY_DELAY_MS);
    }
  };

  // Uploads run one at a time, so older text cannot overwrite newer text.
  const flushEdits = () => {
    cancelUploadTimer();
    pendingUpload = pendingUpload.then(uploadEdits);
    return pendingUpload;
  };

  return {
    store,
    flushEdits,

    /** Restores text that an earlier run of the app left in `storage`, and uploads it. */
    open: () => {
      pendingUpload = pendingUpload.then(restoreDraft);
      return flushEdits();
    },

    /** `savedText` is the server's text of `section`, as last loaded. */
    editSection: (section, text, savedText) => {
      const { draft, status } = getState();
      updateDraft(
        {
          unsavedSections: { ...draft.unsavedSections, [section]: text },
          baseSections: { [section]: savedText, ...draft.baseSections },
        },
        ['onDevice', 'failed'].includes(status) ? status : 'saving',
      );
      scheduleUpload(SAVE_DELAY_MS);
    },

    /** Resolves when no upload is in flight, so that none can follow a signature or deletion. */
    pauseUploads: async () => {
      cancelUploadTimer();
      await pendingUpload;
      cancelUploadTimer();
    },

    resumeUploads: () => scheduleUpload(SAVE_DELAY_MS),

    discardEdits: () =>
      updateDraft({ ...EMPTY_DRAFT, conflictingSections: getDraft().conflictingSections }, 'idle'),

    discardConflicts: sections =>
      updateDraft({
        conflictingSections: filterSections(
          getDraft().conflictingSections,
          (_text, section) => !sections.includes(section),
        ),
      }),
  };
};
