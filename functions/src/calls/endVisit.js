import { visitIdSchema } from '../../domain/visits/schema.js';
import { isVisitOpen, isVisitOverdue } from '../../domain/visits/states.js';
import { closeVisit } from '../visits/cancellation.js';
import { assertActorIsParty, VISIT_SCOPE } from '../visits/parties.js';
import { applyVisitEvent } from '../visits/transitions.js';
import { deleteSignals } from './room.js';

export const endVisit = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'room' },
  schema: visitIdSchema,
  run: context => {
    assertActorIsParty(context, context.record);
    const visit = context.record;
    if (isVisitOverdue(visit, context.now)) closeVisit(context, visit);
    else if (isVisitOpen(visit)) applyVisitEvent(context, visit, 'ended');
    return { roomId: visit.roomId };
  },
  afterCommit: async (context, { roomId }) => {
    await deleteSignals(context, roomId);
    return {};
  },
};
