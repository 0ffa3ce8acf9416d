import { Refusal } from '../../domain/Refusal.js';
import { getPartyId } from '../../domain/calls/presence.js';
import { getJoinState, JOIN_LEAD_MINUTES } from '../../domain/visits/joinWindow.js';

export const VISIT_SCOPE = { collection: 'appointments', idField: 'appointmentId' };

/** The guard admits the whole care team; a call and its draft belong to the visit's two parties. */
export const assertParty = ({ actor, record: visit }) => {
  if (getPartyId(visit, actor.role) !== actor.id) throw new Refusal('accessDenied');
};

export const assertCanJoin = context => {
  assertParty(context);
  const joinState = getJoinState(context.record, context.now);
  if (joinState === 'early') throw new Refusal('joinTooEarly', { minutes: JOIN_LEAD_MINUTES });
  if (joinState === 'closed') throw new Refusal('visitClosed');
  if (!context.patient.consentTelehealth) throw new Refusal('joinNeedsConsent');
};

/** The facts of a call that its note records. Clients cannot read them, unlike the appointment. */
export const getCallRecord = async ({ store }, visit) => ({
  reportedLocation: null,
  location: null,
  confirmations: [],
  hasSentVideo: {},
  consentAt: null,
  interruptedAt: null,
  peerNotifiedAt: 0,
  ...(await store.get('calls', visit.id)),
});

export const updateCallRecord = ({ store }, visit, changes) =>
  store.merge('calls', visit.id, { patientId: visit.patientId, ...changes });
