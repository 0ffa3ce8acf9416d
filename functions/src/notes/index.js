import { addAddendum } from './addAddendum.js';
import { deleteDraft, saveDraft } from './drafts.js';
import { getNote } from './getNote.js';
import { getPreviousPlan, getProgressSummary } from './insertions.js';
import { listNotes, listUnsignedNotes } from './listNotes.js';
import { signNote } from './signNote.js';

export const actions = {
  addAddendum,
  deleteDraft,
  getNote,
  getPreviousPlan,
  getProgressSummary,
  listNotes,
  listUnsignedNotes,
  saveDraft,
  signNote,
};
