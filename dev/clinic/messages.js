import { randomUUID } from 'node:crypto';
import { getParties, getThreadId } from '../../functions/domain/messages/thread.js';
import { HOUR_MS } from '../../functions/domain/time.js';

const BATCH_SIZE = 500;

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

/**
 * Fills an empty thread with `count` read messages, "Message 1" onward, an hour apart. Thousands of
 * sends would take minutes, so all but the last are written directly.
 */
export const fillThread = async (clinic, therapist, patient, count) => {
  const parties = getParties(patient, therapist.id);
  const threadReference = clinic.db.collection('threads').doc(getThreadId(parties));
  const lastSequence = count - 1;
  for (let firstSequence = 1; firstSequence <= lastSequence; firstSequence += BATCH_SIZE) {
    const batch = clinic.db.batch();
    for (
      let sequence = firstSequence;
      sequence < Math.min(firstSequence + BATCH_SIZE, count);
      sequence += 1
    ) {
      batch.create(threadReference.collection('messages').doc(String(sequence)), {
        clientId: randomUUID(),
        senderId: sequence % 2 === 0 ? patient.id : therapist.id,
        sequence,
        text: `Message ${sequence}`,
        image: null,
        createdAt: clinic.getNow() - (count - sequence) * HOUR_MS,
      });
    }
    await batch.commit();
  }
  const readSequences = { [patient.id]: lastSequence, [therapist.id]: lastSequence };
  await threadReference.set({ ...parties, lastSequence, readSequences });
  await markRead(
    clinic,
    therapist,
    await sendMessage(clinic, patient, therapist, { text: `Message ${count}` }),
  );
};
