// Reads do not see buffered writes, so both changes return the updated patient for the next call.
import { getThreadId } from '../../domain/messages/thread.js';
import { queuePush } from '../core/outbox.js';
import { updateUser } from '../core/users.js';
import { revokeThreadAccess } from '../messages/threadAccess.js';
import { dismissUnsignedNote, getUnsignedVisits, restoreUnsignedNotes } from '../notes/unsigned.js';
import { cancelFutureVisits } from './cancellation.js';

const saveCareTeam = async (context, patient, careTeam) => {
  const { therapistIds } = careTeam;
  const primaryTherapistId = therapistIds.includes(patient.primaryTherapistId)
    ? patient.primaryTherapistId
    : (therapistIds[0] ?? null);
  const changes = { ...careTeam, primaryTherapistId };
  updateUser(context, patient, changes);
  if (context.actor && context.actor.id !== patient.id) {
    await queuePush(context, { userId: patient.id, kind: 'careTeam', targetId: patient.id });
  }
  return { ...patient, ...changes };
};

/** Therapists who were assigned by a booking, and whom canceling that booking can unassign. */
export const getProvisionalTherapistIds = patient => patient.provisionalTherapistIds ?? [];

/** Therapists who were ever removed. A first assignment skips the query for dismissed notes. */
const getFormerTherapistIds = patient => patient.formerTherapistIds ?? [];

const confirmAssignment = (context, patient, therapistId) => {
  const changes = {
    provisionalTherapistIds: getProvisionalTherapistIds(patient).filter(id => id !== therapistId),
  };
  updateUser(context, patient, changes);
  return { ...patient, ...changes };
};

export const addToCareTeam = async (context, patient, therapistId, { isProvisional } = {}) => {
  if (patient.therapistIds.includes(therapistId)) {
    return isProvisional ? patient : confirmAssignment(context, patient, therapistId);
  }
  if (getFormerTherapistIds(patient).includes(therapistId)) {
    await restoreUnsignedNotes(context, { patientId: patient.id, therapistId });
  }
  const provisionalIds = getProvisionalTherapistIds(patient);
  return saveCareTeam(context, patient, {
    therapistIds: [...patient.therapistIds, therapistId],
    provisionalTherapistIds: isProvisional ? [...provisionalIds, therapistId] : provisionalIds,
  });
};

/** Ends access to the chart and the message thread. The caller closes the pair's open visits. */
export const unassignTherapist = async (context, patient, therapistId) => {
  const parties = { patientId: patient.id, therapistId };
  const [thread, unsignedVisits] = await Promise.all([
    context.store.get('threads', getThreadId(parties)),
    getUnsignedVisits(context, parties),
  ]);
  if (thread) revokeThreadAccess(context, thread);
  unsignedVisits.forEach(visit => dismissUnsignedNote(context, visit));
  const isRetained = id => id !== therapistId;
  return saveCareTeam(context, patient, {
    therapistIds: patient.therapistIds.filter(isRetained),
    provisionalTherapistIds: getProvisionalTherapistIds(patient).filter(isRetained),
    formerTherapistIds: [...new Set([...getFormerTherapistIds(patient), therapistId])],
  });
};

export const removeFromCareTeam = async (context, patient, therapistId) => {
  if (!patient.therapistIds.includes(therapistId)) return patient;
  const closedVisits = await cancelFutureVisits(context, { patientId: patient.id, therapistId });
  // The query in `unassignTherapist` cannot see a note that became due in this transaction.
  closedVisits
    .filter(visit => visit.isNoteDue)
    .forEach(visit => dismissUnsignedNote(context, visit));
  return unassignTherapist(context, patient, therapistId);
};
