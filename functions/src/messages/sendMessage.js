import { LIMITS } from '../../domain/limits.js';
import { messageSchema } from '../../domain/messages/schema.js';
import {
  getMessagesPath,
  getReadOnlyReason,
  getThreadId,
  toMessage,
} from '../../domain/messages/thread.js';
import { Refusal } from '../../domain/Refusal.js';
import { collapseWhitespace } from '../../domain/text.js';
import { MINUTE_MS } from '../../domain/time.js';
import { queuePush } from '../core/outbox.js';
import { checkRateLimit, consumeRateLimit } from '../core/rateLimit.js';
import { storeImage } from '../images/storeImage.js';
import { loadThread } from './threadAccess.js';
import { incrementUnreadCount } from './unread.js';

const PREVIEW_LENGTH = 160;

const getRateLimit = ({ actor }) => ({
  key: `messages:${actor.id}`,
  limit: LIMITS.messagesPerMinute,
  windowMs: MINUTE_MS,
  reason: 'messageRateLimited',
});

const createPreview = ({ senderId, text }) => ({
  senderId,
  // Sliced by code point, because Firestore rejects half of a surrogate pair.
  text: [...collapseWhitespace(text)].slice(0, PREVIEW_LENGTH).join(''),
});

const storeAttachment = async (context, { patientId, therapistId, clientId, imageBase64 }) => {
  if (imageBase64 === undefined) return null;
  await checkRateLimit(context, getRateLimit(context));
  const viewerIds = [patientId, therapistId];
  return storeImage(context, { id: clientId, base64: imageBase64, patientId, viewerIds });
};

const getOwnMessage = async ({ store, actor }, parties, sequence) => {
  const record = await store.get(getMessagesPath(parties), String(sequence));
  if (record.senderId !== actor.id) throw new Refusal('accessDenied');
  return toMessage(record);
};

export const sendMessage = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'create', recordType: 'message' },
  schema: messageSchema,
  run: async (context, input) => {
    const { store, actor, patient, now } = context;
    const { patientId, therapistId, clientId, text } = input;
    // Encoding is slow, so it precedes the read that locks the thread. A refusal discards it.
    const image = await storeAttachment(context, input);
    const clientIdsPath = `threads/${getThreadId(input)}/clientIds`;
    const [{ threadId, thread, otherParty }, earlierSend] = await Promise.all([
      loadThread(context, input),
      store.get(clientIdsPath, clientId),
    ]);
    if (earlierSend) return getOwnMessage(context, input, earlierSend.sequence);
    const readOnlyReason = getReadOnlyReason(patient, otherParty);
    if (readOnlyReason) throw new Refusal(readOnlyReason);

    await Promise.all([
      consumeRateLimit(context, getRateLimit(context)),
      queuePush(context, { userId: otherParty.id, kind: 'message', targetId: actor.id }),
    ]);
    const sequence = (thread?.lastSequence ?? 0) + 1;
    const record = { clientId, senderId: actor.id, sequence, text, image, createdAt: now };
    store.create(getMessagesPath(input), String(sequence), record);
    store.create(clientIdsPath, clientId, { sequence });
    store.merge('threads', threadId, {
      patientId,
      therapistId,
      lastSequence: sequence,
      lastMessageAt: now,
      preview: createPreview(record),
    });
    incrementUnreadCount(context, otherParty.id, threadId);
    return toMessage(record);
  },
};
