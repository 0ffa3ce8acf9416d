import { olderMessagesSchema, partiesSchema } from '../../domain/messages/schema.js';
import {
  getMessagesPath,
  getReadOnlyReason,
  THREAD_OPEN_MS,
  toMessage,
} from '../../domain/messages/thread.js';
import { loadThread } from './threadAccess.js';

const PAGE_SIZE = 30;

/** The page that ends at `lastSequence`, oldest first. Sequence numbers have no gaps. */
const getMessagePage = async ({ store }, parties, lastSequence) => {
  const length = Math.min(PAGE_SIZE, lastSequence);
  const ids = Array.from({ length }, (_, index) => String(lastSequence - index)).reverse();
  return (await store.getMany(getMessagesPath(parties), ids)).filter(Boolean).map(toMessage);
};

/** Returns the newest page, and lets the caller's listeners pass the rules for THREAD_OPEN_MS. */
export const openThread = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'message' },
  schema: partiesSchema,
  run: async (context, parties) => {
    const { store, actor, patient, now } = context;
    const { threadId, thread, otherParty } = await loadThread(context, parties);
    // A read runs without a transaction, so this must write no field that a send changes.
    store.merge('threads', threadId, {
      ...parties,
      openUntil: { [actor.id]: now + THREAD_OPEN_MS },
    });
    return {
      otherParty: { id: otherParty.id, name: otherParty.name, disciplines: otherParty.disciplines },
      readOnlyReason: getReadOnlyReason(patient, otherParty),
      readSequences: thread?.readSequences ?? {},
      messages: await getMessagePage(context, parties, thread?.lastSequence ?? 0),
    };
  },
};

export const listOlderMessages = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'message' },
  schema: olderMessagesSchema,
  run: async (context, { beforeSequence, ...parties }) => {
    await loadThread(context, parties);
    return { messages: await getMessagePage(context, parties, beforeSequence - 1) };
  },
};
