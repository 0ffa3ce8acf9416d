import { receiptSchema } from '../../domain/messages/schema.js';
import { getMessagesPath, getReadSequence } from '../../domain/messages/thread.js';
import { loadThread } from './threadAccess.js';
import { setUnreadCount } from './unread.js';

const countMessagesAfter = ({ db, store }, thread, senderId, sequence) => {
  if (sequence === thread.lastSequence) return 0;
  return store.count(
    db
      .collection(getMessagesPath(thread))
      .where('senderId', '==', senderId)
      .where('sequence', '>', sequence),
  );
};

/** `sequence` is the newest message that was on screen, so one that arrives meanwhile stays unread. */
export const markRead = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'update', recordType: 'message' },
  schema: receiptSchema,
  run: async (context, { sequence, ...parties }) => {
    const { store, actor } = context;
    const { threadId, thread, otherParty } = await loadThread(context, parties);
    const readSequence = Math.min(sequence, thread?.lastSequence ?? 0);
    if (readSequence <= getReadSequence(thread, actor.id)) return {};

    const unreadCount = await countMessagesAfter(context, thread, otherParty.id, readSequence);
    store.merge('threads', threadId, { readSequences: { [actor.id]: readSequence } });
    setUnreadCount(context, actor.id, threadId, unreadCount);
    return {};
  },
};
