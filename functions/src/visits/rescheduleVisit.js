import { Refusal } from '../../domain/Refusal.js';
import { getRescheduleRefusalReason } from '../../domain/visits/changePolicy.js';
import { rescheduleSchema } from '../../domain/visits/schema.js';
import { releaseVisitTime, reserveVisitTime } from './bookingDays.js';
import { getTimingFields } from './createVisit.js';
import { assertActorIsParty, notifyParties, VISIT_SCOPE } from './parties.js';
import { assertSlotBookable } from './slotChecks.js';
import { applyVisitEvent } from './transitions.js';

export const assertActorCanReschedule = (context, visit) => {
  const reason = getRescheduleRefusalReason(visit, context.actor.role, context.now);
  if (reason) throw new Refusal(reason);
};

export const rescheduleVisit = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'appointment' },
  schema: rescheduleSchema,
  contentionReason: 'slotTaken',
  run: async (context, slot) => {
    const visit = context.record;
    assertActorIsParty(context, visit);
    const timing = getTimingFields(slot, context.now);
    const isRetry =
      visit.status === 'booked' && visit.startAt === timing.startAt && visit.endAt === timing.endAt;
    if (isRetry) return visit;

    assertActorCanReschedule(context, visit);
    await assertSlotBookable(context, { ...visit, ...timing });

    const movedVisit = { ...applyVisitEvent(context, visit, 'rescheduled'), ...timing };
    context.store.update('appointments', visit.id, timing);
    releaseVisitTime(context, visit);
    reserveVisitTime(context, movedVisit);
    await notifyParties(context, [movedVisit], 'visitMoved');
    return movedVisit;
  },
};
