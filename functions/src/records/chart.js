import { getMessagesPath } from '../../domain/messages/thread.js';
import { getUsersById } from '../core/users.js';
import { describeSignedNote } from '../notes/signedNote.js';

/** Every record of the patient in `collection`, sorted by the numeric `sortField`. */
export const listPatientRecords = async ({ db, store, patient }, collection, sortField) => {
  const records = await store.query(db.collection(collection).where('patientId', '==', patient.id));
  return records.sort((first, second) => first[sortField] - second[sortField]);
};

const listSignedNotes = async context => {
  const notes = await listPatientRecords(context, 'notes', 'visitStartAt');
  const signedNotes = notes.filter(note => note.status === 'signed');
  return Promise.all(signedNotes.map(note => describeSignedNote(context, note)));
};

const listThreadMessages = async ({ db, store }, thread) => {
  const messages = await store.query(db.collection(getMessagesPath(thread)).orderBy('sequence'));
  return messages.map(message => ({
    ...message,
    patientId: thread.patientId,
    therapistId: thread.therapistId,
  }));
};

const listMessages = async context => {
  const threads = await listPatientRecords(context, 'threads', 'lastMessageAt');
  return (await Promise.all(threads.map(thread => listThreadMessages(context, thread)))).flat();
};

/** The patient's whole chart. `therapists` includes those who have left the care team. */
export const loadChart = async context => {
  const { patient } = context;
  const [visits, plans, logs, outcomes, checkIns, consentEvents, notes, messages] =
    await Promise.all([
      listPatientRecords(context, 'appointments', 'startAt'),
      listPatientRecords(context, 'plans', 'createdAt'),
      listPatientRecords(context, 'logs', 'loggedAt'),
      listPatientRecords(context, 'outcomes', 'recordedAt'),
      listPatientRecords(context, 'checkIns', 'createdAt'),
      listPatientRecords(context, 'consentEvents', 'at'),
      listSignedNotes(context),
      listMessages(context),
    ]);
  const therapistIds = [
    ...patient.therapistIds,
    ...[...visits, ...plans, ...messages].map(record => record.therapistId),
    ...outcomes.map(outcome => outcome.recordedBy).filter(userId => userId !== patient.id),
    ...notes.flatMap(note => note.addenda.map(addendum => addendum.authorId)),
  ];
  const therapists = Object.values(await getUsersById(context, therapistIds));
  return {
    patient,
    therapists,
    visits,
    plans,
    logs,
    outcomes,
    checkIns,
    consentEvents,
    notes,
    messages,
  };
};
