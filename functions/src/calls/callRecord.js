import { Refusal } from '../../domain/Refusal.js';
import { getJoinState, JOIN_LEAD_MINUTES } from '../../domain/visits/joinWindow.js';
import { assertActorIsParty } from '../visits/parties.js';

export const assertCanJoin = context => {
  assertActorIsParty(context, context.record);
  const joinState = getJoinState(context.record, context.now);
  if (joinState === 'early') throw new Refusal('joinTooEarly', { minutes: JOIN_LEAD_MINUTES });
  if (joinState === 'closed') throw new Refusal('visitClosed');
  if (!context.patient.consentTelehealth) throw new Refusal('joinNeedsConsent');
};

/** The facts of a call that its note records. Clients cannot read them, unlike the appointment. */
export const getCallRecord = async ({ store }, visit) => ({
  deviceLocation: null,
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
