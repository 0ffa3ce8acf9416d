// A killed app keeps its session id, so only a client can tell whether media is connected.
import { areBothPresent, getPresence } from '../../domain/calls/presence.js';
import { roomSessionSchema } from '../../domain/calls/schema.js';
import { isVisitOpen } from '../../domain/visits/states.js';
import { assertActorIsParty, VISIT_SCOPE } from '../visits/parties.js';
import { getCallRecord, updateCallRecord } from './callRecord.js';
import { updatePresence } from './room.js';

/** Sets `interruptedAt` to the first join or leave since media was last connected. */
export const recordInterruption = async context => {
  const { record: visit, now } = context;
  if (!getPresence(visit).startedAt) return;
  const { interruptedAt } = await getCallRecord(context, visit);
  if (!interruptedAt) updateCallRecord(context, visit, { interruptedAt: now });
};

/** Starts or resumes the time that the note records. */
export const reportConnection = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'room' },
  schema: roomSessionSchema,
  run: (context, { sessionId }) => {
    const { record: visit, actor, now } = context;
    assertActorIsParty(context, visit);
    const presence = getPresence(visit);
    const isCurrentSession = presence.sessionIds[actor.role] === sessionId;
    if (!isVisitOpen(visit) || !isCurrentSession || !areBothPresent(presence)) return {};

    if (presence.startedAt) updateCallRecord(context, visit, { interruptedAt: null });
    else updatePresence(context, visit, { startedAt: now });
    return {};
  },
};
