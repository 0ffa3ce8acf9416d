import { olderMessagesSchema, partiesSchema } from '../../domain/messages/schema.js';
import {
  getMessagesPath,
  getReadOnlyReason,
  THREAD_OPEN_MS,
} from '../../domain/messages/thread.js';
import { loadThread } from './threadAccess.js';

const PAGE_SIZE = 30;

const buildPageQuery = ({ db }, parties) =>
  db.collection(getMessagesPath(parties)).orderBy('sequence', 'desc').limit(PAGE_SIZE);

/** Returns the newest page, and lets the caller's listeners pass the rules for THREAD_OPEN_MS. */
export const openThread = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'message' },
  schema: partiesSchema,
  run: async (context, parties) => {
    const { store, actor, patient, now } = context;
    const [{ threadId, thread, otherParty }, messages] = await Promise.all([
      loadThread(context, parties),
      store.query(buildPageQuery(context, parties)),
    ]);
    // A read runs without a transaction, so this must write no field that a send changes.
    store.merge('threads', threadId, {
      ...parties,
      openUntil: { [actor.id]: now + THREAD_OPEN_MS },
    });
    return {
      otherParty: { id: otherParty.id, name: otherParty.name, disciplines: otherParty.disciplines },
      readOnlyReason: getReadOnlyReason(patient, otherParty),
      readSequences: thread?.readSequences ?? {},
      messages: messages.reverse(),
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
    const pageQuery = buildPageQuery(context, parties).startAfter(beforeSequence);
    return { messages: (await context.store.query(pageQuery)).reverse() };
  },
};
