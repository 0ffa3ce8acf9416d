import { Refusal } from '../../domain/Refusal.js';
import { getCancelRefusalReason } from '../../domain/visits/changePolicy.js';
import { visitIdSchema } from '../../domain/visits/schema.js';
import { assertActorIsParty, notifyParties, VISIT_SCOPE } from './parties.js';
import { undoProvisionalAssignments } from './provisionalAssignments.js';
import { applyVisitEvent } from './transitions.js';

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

    const cancelledVisit = applyVisitEvent(context, visit, 'cancelled');
    await notifyParties(context, [cancelledVisit], 'visitCancelled');
    await undoProvisionalAssignments(context, [cancelledVisit]);
  },
};
