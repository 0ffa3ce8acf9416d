import { LIMITS } from '../../domain/limits.js';
import { Refusal } from '../../domain/Refusal.js';
import { bookingSchema } from '../../domain/visits/schema.js';
import { addToCareTeam } from './careTeam.js';
import { createVisit } from './createVisit.js';
import { assertActorIsParty, notifyParties } from './parties.js';
import { buildVisitsQuery } from './queries.js';
import { assertPatientBookable, assertSlotBookable } from './slotChecks.js';

// Counted outside the transaction: a query inside it would lock out other patients' bookings.
const assertVisitLimit = async (context, patientId) => {
  const snapshot = await buildVisitsQuery(context, { patientId }).count().get();
  if (snapshot.data().count >= LIMITS.futureVisitCount) {
    throw new Refusal('tooManyVisits', { max: LIMITS.futureVisitCount });
  }
};

export const bookVisit = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'create', recordType: 'appointment' },
  schema: bookingSchema,
  contentionReason: 'slotTaken',
  run: async (context, { clientId, ...booking }) => {
    const { patientId, therapistId } = booking;
    assertActorIsParty(context, booking);
    context.audit.recordId = clientId;

    const existingVisit = await context.store.get('appointments', clientId);
    if (existingVisit) {
      const isRetry =
        existingVisit.patientId === patientId && existingVisit.therapistId === therapistId;
      if (!isRetry) throw new Refusal('accessDenied');
      return existingVisit;
    }

    assertPatientBookable(context.patient);
    const request = { id: clientId, ...booking };
    // Started together to share a round trip. A refusal discards the buffered push.
    await Promise.all([
      assertVisitLimit(context, patientId),
      assertSlotBookable(context, request),
      notifyParties(context, [request], 'visitBooked'),
    ]);

    const visit = createVisit(context, clientId, booking);
    await addToCareTeam(context, context.patient, therapistId, { isProvisional: true });
    return visit;
  },
};
