import { getDateInZone } from '../time.js';

/** The union of both lists, oldest first. */
export const mergeMessages = (messages, addedMessages) => {
  const messagesById = new Map(
    [...messages, ...addedMessages].map(message => [message.id, message]),
  );
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
};

/**
 * The stored `messages`, then the `pendingMessages` that are not among them. Each row adds `isOwn`,
 * `status` (of an own message: sending, failed, sent or read) and `isFirstOfDay`.
 */
export const buildMessageRows = ({ messages, pendingMessages, user, otherReadSequence }) => {
  const storedIds = new Set(messages.map(message => message.id));
  const rows = [
    ...messages.map(message => ({
      ...message,
      status: message.sequence <= otherReadSequence ? 'read' : 'sent',
    })),
    ...pendingMessages.filter(message => !storedIds.has(message.id)),
  ];
  const dates = rows.map(row => getDateInZone(row.createdAt, user.timezone));
  return rows.map((row, index) => ({
    ...row,
    isOwn: row.senderId === user.id,
    isFirstOfDay: dates[index] !== dates[index - 1],
  }));
};
