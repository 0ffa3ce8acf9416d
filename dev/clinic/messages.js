import { randomUUID } from 'node:crypto';
import { getParties } from '../../functions/domain/messages/thread.js';

/** `fields` holds `text`, `imageBase64` or both, and may override `clientId`. */
export const buildMessageInput = (sender, recipient, fields = { text: 'Hello' }) => ({
  ...getParties(sender, recipient.id),
  clientId: randomUUID(),
  ...fields,
});

export const sendMessage = (clinic, sender, recipient, fields) =>
  clinic.call(sender, 'messages.sendMessage', buildMessageInput(sender, recipient, fields));

export const markRead = (clinic, reader, { senderId, sequence }) =>
  clinic.call(reader, 'messages.markRead', { ...getParties(reader, senderId), sequence });

/** Writes an open ticket, as the app does under the rules. */
export const fileTicket = async (clinic, user, { id = randomUUID(), category, text }) => {
  const createdAt = clinic.getNow();
  const ticket = { userId: user.id, category, text, status: 'open', reply: null, createdAt };
  await clinic.db.doc(`tickets/${id}`).create(ticket);
  return { ...ticket, id };
};
