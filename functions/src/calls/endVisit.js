import { visitReferenceSchema } from '../../domain/calls/schema.js';
import { applyVisitEvent } from '../visits/transitions.js';
import { assertParty, VISIT_SCOPE } from './callRecord.js';
import { deleteSignals } from './room.js';

export const endVisit = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'room' },
  schema: visitReferenceSchema,
  run: async context => {
    assertParty(context);
    const visit = context.record;
    if (visit.status !== 'completed') await applyVisitEvent(context, visit, 'ended');
    return { roomId: visit.roomId };
  },
  afterCommit: async (context, { roomId }) => {
    await deleteSignals(context, roomId);
    return {};
  },
};
