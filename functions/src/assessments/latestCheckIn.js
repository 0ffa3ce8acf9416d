import { applyDeadline } from '../../domain/checkIns/status.js';

/** Null before the patient's first check-in. Reads one document. */
export const getLatestCheckIn = async (context, patientId) => {
  const summary = await context.store.get('checkInSummaries', patientId);
  return summary ? applyDeadline(summary.latestCheckIn, context.now) : null;
};

/** Writes `checkIn`, and copies it to the patient's summary unless a newer one is there. */
export const saveCheckIn = async (context, checkIn) => {
  const { id, ...fields } = checkIn;
  const { patientId } = checkIn;
  const latestCheckIn = await getLatestCheckIn(context, patientId);
  context.store.set('checkIns', id, fields);
  if (!latestCheckIn || checkIn.createdAt >= latestCheckIn.createdAt) {
    context.store.set('checkInSummaries', patientId, { patientId, latestCheckIn: checkIn });
  }
};
