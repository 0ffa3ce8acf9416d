import { Refusal } from '../../domain/Refusal.js';
import { recordAuditEvent } from '../core/audit.js';
import { updateUser } from '../core/users.js';
import { releaseVisitTime, reserveVisitTime } from '../visits/bookingDays.js';
import { addToCareTeam, removeFromCareTeam } from '../visits/careTeam.js';
import { buildVisitsQuery } from '../visits/queries.js';
import { assertSlotBookable } from '../visits/slotChecks.js';

const listOpenVisits = (context, patient, therapist) =>
  context.store.query(
    buildVisitsQuery(context, { patientId: patient.id, therapistId: therapist.id }),
  );

// Each change is attributed to the agent who deactivated the therapist, also in the sweep.
const createAgentContext = (context, { requestedBy }) => ({
  ...context,
  login: { uid: requestedBy },
  actor: { id: requestedBy, role: 'support' },
});

const recordCareTeamEvent = (context, handover, patient, verb) => {
  const audit = {
    action: 'admin.handOverPatient',
    verb,
    recordType: 'careTeam',
    recordId: patient.id,
    patientIds: [patient.id],
  };
  recordAuditEvent({ ...createAgentContext(context, handover), audit }, 'allowed');
};

const canMoveVisit = async (context, visit, successor) => {
  // A visit that has started or has a draft note is part of its therapist's record.
  if (visit.status !== 'booked' || visit.isNoteDue) return false;
  try {
    await assertSlotBookable(context, { ...visit, therapistId: successor.id });
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
};

const moveVisit = (context, visit, successor) => {
  context.store.update('appointments', visit.id, { therapistId: successor.id });
  releaseVisitTime(context, visit);
  reserveVisitTime(context, { ...visit, therapistId: successor.id });
};

/** Null when no successor was named, or when their account or the patient's has been closed. */
const findSuccessor = async ({ store }, patient, { successorId }) => {
  if (!successorId || patient.status !== 'active') return null;
  const successor = await store.get('users', successorId);
  return successor.status === 'active' ? successor : null;
};

const assignSuccessor = async (context, patient, therapist) => {
  const { handover } = therapist;
  const successor = await findSuccessor(context, patient, handover);
  if (!successor) return;

  let { movedVisitCount } = handover;
  for (const visit of await listOpenVisits(context, patient, therapist)) {
    if (await canMoveVisit(context, visit, successor)) {
      moveVisit(context, visit, successor);
      movedVisitCount += 1;
    }
  }
  // With no actor this sends no push; the patient gets one from the removal that follows.
  await addToCareTeam({ ...context, actor: null }, patient, successor.id);
  updateUser(context, therapist, { handover: { ...handover, movedVisitCount } });
  recordCareTeamEvent(context, handover, patient, 'update');
};

const removeTherapist = async (context, patient, therapist) => {
  const { handover } = therapist;
  const [closedVisits] = await Promise.all([
    listOpenVisits(context, patient, therapist),
    removeFromCareTeam(createAgentContext(context, handover), patient, therapist.id),
  ]);
  updateUser(context, therapist, {
    handover: {
      ...handover,
      patientCount: handover.patientCount + 1,
      closedVisitCount: handover.closedVisitCount + closedVisits.length,
    },
  });
  recordCareTeamEvent(context, handover, patient, 'delete');
};

/**
 * Idempotent. Each step is its own transaction, because the removal cancels every visit that it
 * reads, and a read does not see the moves buffered in its transaction.
 */
export const handOverPatient = async (context, patientId, therapistId) => {
  for (const runStep of [assignSuccessor, removeTherapist]) {
    await context.runTransaction(async transaction => {
      const userIds = [patientId, therapistId];
      const [patient, therapist] = await transaction.store.getMany('users', userIds);
      if (therapist.handover.isPending && patient.therapistIds.includes(therapistId)) {
        await runStep(transaction, patient, therapist);
      }
    });
  }
};
