import { getPresence } from '../../domain/calls/presence.js';
import { roomSessionSchema } from '../../domain/calls/schema.js';
import { isVisitOpen } from '../../domain/visits/states.js';
import { assertActorIsParty, VISIT_SCOPE } from '../visits/parties.js';
import { recordInterruption } from './connection.js';
import { updatePresence } from './room.js';

/** Leaving does not end the visit. A request for a session that was replaced changes nothing. */
export const leaveRoom = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'room' },
  schema: roomSessionSchema,
  run: async (context, { sessionId }) => {
    assertActorIsParty(context, context.record);
    const { record: visit, actor } = context;
    const presence = getPresence(visit);
    if (!isVisitOpen(visit)) return {};

    if (actor.role === 'patient' && presence.isPatientHeld) {
      updatePresence(context, visit, { isPatientHeld: false });
    } else if (presence.sessionIds[actor.role] === sessionId) {
      await recordInterruption(context);
      updatePresence(context, visit, { sessionIds: { [actor.role]: null } });
    }
    return {};
  },
};
