const EMPTY_PRESENCE = {
  sessionIds: { patient: null, therapist: null },
  isPatientHeld: false,
  startedAt: null,
  revision: 0,
};

export const getOtherRole = role => (role === 'patient' ? 'therapist' : 'patient');

export const getPartyId = (visit, role) =>
  role === 'patient' ? visit.patientId : visit.therapistId;

/** Who is in the room. It is stored on the appointment, which both parties listen to. */
export const getPresence = visit => visit.presence ?? EMPTY_PRESENCE;

export const areBothPresent = ({ sessionIds }) =>
  Boolean(sessionIds.patient && sessionIds.therapist);

export const isRoomEmpty = ({ sessionIds, isPatientHeld }) =>
  !sessionIds.patient && !sessionIds.therapist && !isPatientHeld;

/** `revision` lets a client discard a snapshot that is older than its join reply. */
export const changePresence = (presence, changes) => ({
  ...presence,
  ...changes,
  sessionIds: { ...presence.sessionIds, ...changes.sessionIds },
  revision: presence.revision + 1,
});

export const getAdmittedIds = (visit, { sessionIds }) =>
  ['patient', 'therapist'].filter(role => sessionIds[role]).map(role => getPartyId(visit, role));
