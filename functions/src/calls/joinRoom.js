import { Refusal } from '../../domain/Refusal.js';
import { getLicensureStatus } from '../../domain/calls/licensure.js';
import { getOtherRole, getPartyId, getPresence, isRoomEmpty } from '../../domain/calls/presence.js';
import { joinRoomSchema } from '../../domain/calls/schema.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { queuePush } from '../core/outbox.js';
import { updateUser } from '../core/users.js';
import { VISIT_SCOPE } from '../visits/parties.js';
import { applyVisitEvent } from '../visits/transitions.js';
import { assertCanJoin, getCallRecord, updateCallRecord } from './callRecord.js';
import { recordInterruption } from './connection.js';
import { updatePresence } from './room.js';

const TOKEN_LIFETIME_MS = 2 * HOUR_MS;
const PEER_NOTICE_INTERVAL_MS = 10 * MINUTE_MS;

/** Records where the patient joins from, and returns the licensure status for that region. */
const recordPatientLocation = async context => {
  const { record: visit, patient, store } = context;
  const [call, therapist] = await Promise.all([
    getCallRecord(context, visit),
    store.get('users', visit.therapistId),
  ]);
  const location = call.reportedLocation;
  if (!location) throw new Refusal('locationRequired');
  updateCallRecord(context, visit, { location, consentAt: patient.consentTelehealth });
  updateUser(context, patient, { lastLocationRegion: location.region });
  return getLicensureStatus({
    therapist,
    region: location.region,
    confirmations: call.confirmations,
  });
};

const notifyOtherParty = context => {
  const { record: visit, actor } = context;
  const userId = getPartyId(visit, getOtherRole(actor.role));
  return queuePush(context, { userId, kind: 'visitWaiting', targetId: visit.id });
};

/** An app that was suspended or killed still has a session, so only the caller can notice. */
const notifyUnresponsivePeer = async context => {
  const { record: visit, now } = context;
  const { peerNotifiedAt } = await getCallRecord(context, visit);
  if (now - peerNotifiedAt < PEER_NOTICE_INTERVAL_MS) return;
  updateCallRecord(context, visit, { peerNotifiedAt: now });
  await notifyOtherParty(context);
};

const createRoomToken = ({ record: visit, gateways, now }, sessionId) => {
  const expiresAt = now + TOKEN_LIFETIME_MS;
  const iceServers = gateways.relay?.createIceServers({ sessionId, expiresAt }) ?? [];
  return { roomId: visit.roomId, iceServers, expiresAt };
};

/** Admits the caller under `sessionId`. `token` is null while a patient is held for licensure. */
export const joinRoom = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'room' },
  schema: joinRoomSchema,
  run: async (context, { sessionId, hasVideo, isPeerUnresponsive }) => {
    assertCanJoin(context);
    const { record: visit, actor } = context;
    const isPatient = actor.role === 'patient';
    const isHeld = isPatient && (await recordPatientLocation(context)) === 'unconfirmed';

    if (isRoomEmpty(getPresence(visit))) await notifyOtherParty(context);
    else if (isPeerUnresponsive) await notifyUnresponsivePeer(context);

    await recordInterruption(context);
    applyVisitEvent(context, visit, isPatient ? 'patientJoined' : 'therapistJoined');
    const presence = updatePresence(context, visit, {
      sessionIds: { [actor.role]: isHeld ? null : sessionId },
      ...(isPatient && { isPatientHeld: isHeld }),
    });
    if (isHeld) return { presence, token: null };

    if (hasVideo) updateCallRecord(context, visit, { hasSentVideo: { [actor.role]: true } });
    return { presence, token: createRoomToken(context, sessionId) };
  },
};
