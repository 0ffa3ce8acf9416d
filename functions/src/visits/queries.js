import { OPEN_STATUSES } from '../../domain/visits/states.js';

/** The `parties` filter that selects the visits of a patient or therapist. */
export const getPartyFilter = user => ({ [`${user.role}Id`]: user.id });

export const buildVisitsQuery = (context, { patientId, therapistId }, statuses = OPEN_STATUSES) => {
  if (!patientId && !therapistId) throw new Error('patientId or therapistId is required');
  let query = context.db.collection('appointments');
  if (patientId) query = query.where('patientId', '==', patientId);
  if (therapistId) query = query.where('therapistId', '==', therapistId);
  return query.where('status', 'in', statuses);
};
