import { getThreadId } from '../../domain/messages/thread.js';
import { listUnreviewedKinds } from '../../domain/monitoring/alerts.js';
import { OPEN_STATUSES } from '../../domain/visits/states.js';
import { getProvisionalTherapistIds, unassignTherapist } from './careTeam.js';
import { buildVisitsQuery } from './queries.js';

const UNCANCELLED_STATUSES = [...OPEN_STATUSES, 'completed', 'no_show'];

const isCancelledBeforeJoining = visit =>
  visit.status === 'cancelled' && !visit.patientJoinedAt && !visit.therapistJoinedAt;

/** `cancelledCount` is the pair's buffered cancellations, which the visit query still counts. */
const hasCareStarted = async (context, parties, cancelledCount) => {
  const { db, store } = context;
  const { patientId, therapistId } = parties;
  const visitsQuery = buildVisitsQuery(context, parties, UNCANCELLED_STATUSES);
  const plansQuery = db
    .collection('plans')
    .where('patientId', '==', patientId)
    .where('therapistId', '==', therapistId);
  const [visitCount, planCount, thread, summary] = await Promise.all([
    store.count(visitsQuery.limit(cancelledCount + 1)),
    store.count(plansQuery.limit(1)),
    store.get('threads', getThreadId(parties)),
    store.get('summaries', patientId),
  ]);
  return (
    visitCount > cancelledCount ||
    planCount > 0 ||
    Boolean(thread?.lastMessageAt) ||
    listUnreviewedKinds(summary, therapistId).length > 0
  );
};

/**
 * Unassigns each therapist of `closedVisits` whom a booking assigned to `context.patient`, unless
 * the pair has another visit, a plan, a message or an unreviewed alert.
 */
export const undoProvisionalAssignments = async (context, closedVisits) => {
  const cancelledVisits = closedVisits.filter(isCancelledBeforeJoining);
  let { patient } = context;
  for (const therapistId of getProvisionalTherapistIds(context.patient)) {
    const parties = { patientId: patient.id, therapistId };
    const cancelledCount = cancelledVisits.filter(
      visit => visit.therapistId === therapistId,
    ).length;
    if (cancelledCount > 0 && !(await hasCareStarted(context, parties, cancelledCount))) {
      patient = await unassignTherapist(context, patient, therapistId);
    }
  }
};
