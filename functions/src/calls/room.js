import { changePresence, getAdmittedIds, getPresence } from '../../domain/calls/presence.js';

/** Writes the presence that clients listen to and the admission list that the rules check. */
export const updatePresence = ({ store }, visit, changes) => {
  const presence = changePresence(getPresence(visit), changes);
  store.update('appointments', visit.id, { presence });
  store.set('rooms', visit.roomId, {
    patientId: visit.patientId,
    therapistId: visit.therapistId,
    admittedIds: getAdmittedIds(visit, presence),
  });
  return presence;
};

export const deleteSignals = ({ db }, roomId) =>
  db.recursiveDelete(db.collection('rooms').doc(roomId).collection('signals'));

/** Covers visits that closed without `endVisit`. Closing a visit deletes only its room document. */
export const deleteOrphanedSignals = {
  schedule: 'every 15 minutes',
  run: async context => {
    // listDocuments() includes deleted documents that still have a subcollection.
    for (const room of await context.db.collection('rooms').listDocuments()) {
      const { exists } = await room.get();
      if (!exists) await deleteSignals(context, room.id);
    }
  },
};
