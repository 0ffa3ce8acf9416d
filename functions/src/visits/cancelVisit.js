import { getThreadId } from '../../domain/messages/thread.js';
import { Refusal } from '../../domain/Refusal.js';
import { getCancelRefusalReason } from '../../domain/visits/changePolicy.js';
import { visitIdSchema } from '../../domain/visits/schema.js';
import { OPEN_STATUSES } from '../../domain/visits/states.js';
import { getProvisionalTherapistIds, removeFromCareTeam } from './careTeam.js';
import { assertActorIsParty, notifyParties, VISIT_SCOPE } from './parties.js';
import { buildVisitsQuery } from './queries.js';
import { applyVisitEvent } from './transitions.js';

const UNCANCELLED_STATUSES = [...OPEN_STATUSES, 'completed', 'no_show'];

/** True when a booking assigned the therapist and the pair has no other visit, plan or message. */
const shouldUndoAssignment = async (context, { patientId, therapistId }) => {
  if (!getProvisionalTherapistIds(context.patient).includes(therapistId)) return false;
  const { db, store } = context;
  const visitsQuery = buildVisitsQuery(context, { patientId, therapistId }, UNCANCELLED_STATUSES);
  const plansQuery = db
    .collection('plans')
    .where('patientId', '==', patientId)
    .where('therapistId', '==', therapistId);
  const [visitCount, planCount, thread] = await Promise.all([
    store.count(visitsQuery.limit(2)),
    store.count(plansQuery.limit(1)),
    store.get('threads', getThreadId({ patientId, therapistId })),
  ]);
  return visitCount === 1 && planCount === 0 && !thread?.lastMessageAt;
};

export const cancelVisit = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'appointment' },
  schema: visitIdSchema,
  run: async context => {
    const visit = context.record;
    assertActorIsParty(context, visit);
    if (visit.status === 'cancelled') return;
    const reason = getCancelRefusalReason(visit, context.actor.role, context.now);
    if (reason) throw new Refusal(reason);

    if (visit.status === 'booked' && (await shouldUndoAssignment(context, visit))) {
      // Removal cancels the pair's open visits, and `visit` is the only one.
      await removeFromCareTeam(context, context.patient, visit.therapistId);
      return;
    }
    applyVisitEvent(context, visit, 'cancelled');
    await notifyParties(context, [visit], 'visitCancelled');
  },
};
