import { Refusal } from '../../domain/Refusal.js';
import { queuePush } from '../core/outbox.js';

export const VISIT_SCOPE = { collection: 'appointments', idField: 'appointmentId' };

const listPartyIds = visit => [visit.patientId, visit.therapistId];

export const getOtherPartyId = (visit, user) => listPartyIds(visit).find(id => id !== user.id);

/** The guard admits the whole care team, but a visit belongs to its two parties. */
export const assertActorIsParty = (context, visit) => {
  if (!listPartyIds(visit).includes(context.actor.id)) throw new Refusal('accessDenied');
};

/** Queues one push of `kind` for each party of `visits` other than the actor. */
export const notifyParties = (context, visits, kind) => {
  const visitIdByUserId = new Map(
    visits.flatMap(visit => listPartyIds(visit).map(userId => [userId, visit.id])),
  );
  visitIdByUserId.delete(context.actor?.id);
  return Promise.all(
    [...visitIdByUserId].map(([userId, targetId]) =>
      queuePush(context, { userId, kind, targetId }),
    ),
  );
};
