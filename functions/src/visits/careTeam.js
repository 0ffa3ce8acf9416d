// Reads do not see buffered writes, so both changes return the updated patient for the next call.
import { getThreadId } from '../../domain/messages/thread.js';
import { queuePush } from '../core/outbox.js';
import { updateUser } from '../core/users.js';
import { revokeThreadAccess } from '../messages/threadAccess.js';
import { dismissUnsignedNotes } from '../notes/unsigned.js';
import { cancelFutureVisits } from './cancellation.js';

const saveCareTeam = async (context, patient, { therapistIds, provisionalTherapistIds }) => {
  const primaryTherapistId = therapistIds.includes(patient.primaryTherapistId)
    ? patient.primaryTherapistId
    : (therapistIds[0] ?? null);
  const changes = { therapistIds, provisionalTherapistIds, primaryTherapistId };
  updateUser(context, patient, changes);
  if (context.actor && context.actor.id !== patient.id) {
    await queuePush(context, { userId: patient.id, kind: 'careTeam', targetId: patient.id });
  }
  return { ...patient, ...changes };
};

/** Therapists who were assigned by a booking, and whom cancelling that booking can unassign. */
export const getProvisionalTherapistIds = patient => patient.provisionalTherapistIds ?? [];

export const addToCareTeam = async (context, patient, therapistId, { isProvisional } = {}) => {
  if (patient.therapistIds.includes(therapistId)) return patient;
  const provisionalIds = getProvisionalTherapistIds(patient);
  return saveCareTeam(context, patient, {
    therapistIds: [...patient.therapistIds, therapistId],
    provisionalTherapistIds: isProvisional ? [...provisionalIds, therapistId] : provisionalIds,
  });
};

/** Also closes the pair's open visits and revokes their read access to the message thread. */
export const removeFromCareTeam = async (context, patient, therapistId) => {
  if (!patient.therapistIds.includes(therapistId)) return patient;
  const parties = { patientId: patient.id, therapistId };
  const [thread] = await Promise.all([
    context.store.get('threads', getThreadId(parties)),
    cancelFutureVisits(context, parties),
    dismissUnsignedNotes(context, parties),
  ]);
  if (thread) revokeThreadAccess(context, thread);
  const isRetained = id => id !== therapistId;
  return saveCareTeam(context, patient, {
    therapistIds: patient.therapistIds.filter(isRetained),
    provisionalTherapistIds: getProvisionalTherapistIds(patient).filter(isRetained),
  });
};
