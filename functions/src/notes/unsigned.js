/** Visits that are completed or have a draft, and whose note is not signed. */
export const buildUnsignedQuery = (db, therapistId) =>
  db
    .collection('appointments')
    .where('therapistId', '==', therapistId)
    .where('isNoteDue', '==', true);

export const countUnsignedNotes = ({ db, store }, therapistId) =>
  store.count(buildUnsignedQuery(db, therapistId));

export const getUnsignedVisits = ({ db, store }, { patientId, therapistId }) =>
  store.query(buildUnsignedQuery(db, therapistId).where('patientId', '==', patientId));

/** A therapist who left the care team cannot sign, so `visit` stops counting. Its draft stays. */
export const dismissUnsignedNote = ({ store }, visit) =>
  store.update('appointments', visit.id, { isNoteDue: false, isNoteDismissed: true });

export const restoreUnsignedNotes = async ({ db, store }, { patientId, therapistId }) => {
  const visits = await store.query(
    db
      .collection('appointments')
      .where('patientId', '==', patientId)
      .where('therapistId', '==', therapistId)
      .where('isNoteDismissed', '==', true),
  );
  visits.forEach(visit =>
    store.update('appointments', visit.id, { isNoteDue: true, isNoteDismissed: false }),
  );
};
