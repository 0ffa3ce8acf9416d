import { getSections } from '../../domain/notes/sections.js';
import { getAddendaPath } from './noteRecord.js';

const loadAddenda = ({ db, store }, note) =>
  note.addendumCount === 0
    ? []
    : store.query(db.collection(getAddendaPath(note.id)).orderBy('index'));

export const describeSignedNote = async (context, note) => ({
  appointmentId: note.id,
  patientId: note.patientId,
  therapistId: note.therapistId,
  status: 'signed',
  signedAt: note.signedAt,
  header: note.header,
  sections: getSections(note),
  addenda: await loadAddenda(context, note),
});

/** A signed note with its header and addenda, or null if unsigned. The caller checks access. */
export const loadSignedNote = async (context, appointmentId) => {
  const note = await context.store.get('notes', appointmentId);
  return note?.status === 'signed' ? describeSignedNote(context, note) : null;
};
