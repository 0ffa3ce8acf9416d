import { HOUR_MS } from '../time.js';

/** How long one audited open lets the caller's listeners read the thread. */
export const THREAD_OPEN_MS = HOUR_MS;

export const getThreadId = ({ patientId, therapistId }) => `${patientId}_${therapistId}`;

export const getMessagesPath = parties => `threads/${getThreadId(parties)}/messages`;

/** A message is stored under its sequence number. The app identifies it by its client id. */
export const toMessage = ({ clientId, ...fields }) => ({ ...fields, id: clientId });

/** The `{ patientId, therapistId }` of the thread between `user` and `otherPartyId`. */
export const getParties = (user, otherPartyId) =>
  user.role === 'patient'
    ? { patientId: user.id, therapistId: otherPartyId }
    : { patientId: otherPartyId, therapistId: user.id };

/** The sequence number of the newest message that `userId` has seen, or 0. */
export const getReadSequence = (thread, userId) => thread?.readSequences?.[userId] ?? 0;

/** The refusal reason that prevents writing to `recipient`, or null. */
export const getReadOnlyReason = (patient, recipient) => {
  if (recipient.role === 'therapist' && !patient.therapistIds.includes(recipient.id)) {
    return 'recipientLeftTeam';
  }
  return recipient.status === 'active' ? null : 'recipientInactive';
};

export const sumUnreadCounts = inbox =>
  Object.values(inbox?.unreadCounts ?? {}).reduce((sum, count) => sum + count, 0);
