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

/** A therapist who left the care team cannot sign, so these visits stop counting. Drafts stay. */
export const dismissUnsignedNotes = async (context, { patientId, therapistId }) => {
  const visits = await getUnsignedVisits(context, { patientId, therapistId });
  visits.forEach(visit => context.store.update('appointments', visit.id, { isNoteDue: false }));
};
