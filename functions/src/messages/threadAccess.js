import { getThreadId } from '../../domain/messages/thread.js';
import { Refusal } from '../../domain/Refusal.js';
import { assertActorIsParty, getOtherPartyId } from '../visits/parties.js';
import { setUnreadCount } from './unread.js';

/**
 * Loads the actor's thread, which is null until it is first opened or written to. A patient keeps
 * access to an existing thread after its therapist has left the care team.
 */
export const loadThread = async (context, parties) => {
  const { store, actor, patient } = context;
  const threadId = getThreadId(parties);
  context.audit.recordId = threadId;
  assertActorIsParty(context, parties);
  const [thread, otherParty] = await store.getAll([
    ['threads', threadId],
    ['users', getOtherPartyId(parties, actor)],
  ]);
  if (!thread && !patient.therapistIds.includes(parties.therapistId)) {
    throw new Refusal('accessDenied');
  }
  return { threadId, thread, otherParty };
};

/** For a therapist who leaves the care team. The write fails every listener on the thread. */
export const revokeThreadAccess = (context, thread) => {
  context.store.update('threads', thread.id, { openUntil: {} });
  setUnreadCount(context, thread.therapistId, thread.id, 0);
};
