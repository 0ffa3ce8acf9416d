import { getMessageTextError, messageSchema } from '../../../functions/domain/messages/schema';
import {
  getMessagesPath,
  getParties,
  getReadOnlyReason,
  getReadSequence,
  sumUnreadCounts,
} from '../../../functions/domain/messages/thread';
import { buildMessageRows, mergeMessages } from '../../../functions/domain/messages/timeline';
import { ticketSchema } from '../../../functions/domain/tickets/form';
import { PATIENT, THERAPIST } from '../../support/jest/users';

const PARTIES = { patientId: PATIENT.id, therapistId: THERAPIST.id };

const createMessage = (sequence, time = '2027-02-09T15:00Z') => ({
  id: `message-${sequence}`,
  sequence,
  senderId: PATIENT.id,
  createdAt: Date.parse(time),
});

const buildRows = options =>
  buildMessageRows({ pendingMessages: [], user: PATIENT, otherReadSequence: 0, ...options });

describe('messageSchema', () => {
  test.each([
    ['text', { text: 'Hello' }, true],
    ['only a photo', { imageBase64: 'AAAA' }, true],
    ['only whitespace', { text: ' \n ' }, false],
  ])('a message with %s', (_description, fields, expected) => {
    expect(messageSchema.isValidSync({ ...PARTIES, clientId: 'a', ...fields })).toBe(expected);
  });

  test('surrounding whitespace does not count toward the limit', () => {
    expect(getMessageTextError(`${'x'.repeat(4000)}\n`)).toBeNull();
  });

  test('the error of a long text names the limit', () => {
    expect(getMessageTextError('x'.repeat(4001)).message).toMatchObject({
      reason: 'tooLong',
      details: { max: 4000 },
    });
  });
});

describe('thread', () => {
  test('both parties get the same path', () => {
    expect(getMessagesPath(getParties(PATIENT, THERAPIST.id))).toBe(
      getMessagesPath(getParties(THERAPIST, PATIENT.id)),
    );
  });

  test.each([
    [THERAPIST, null],
    [PATIENT, null],
    [{ ...THERAPIST, id: 'former' }, 'recipientLeftTeam'],
    [{ ...PATIENT, status: 'deleted' }, 'recipientInactive'],
  ])('read-only reason %#', (recipient, expected) => {
    expect(getReadOnlyReason(PATIENT, recipient)).toBe(expected);
  });

  test.each([
    [null, 0],
    [{}, 0],
    [{ readSequences: { [PATIENT.id]: 3 } }, 3],
  ])('the read sequence of %j is %i', (thread, expected) => {
    expect(getReadSequence(thread, PATIENT.id)).toBe(expected);
  });

  test.each([
    [null, 0],
    [{ unreadCounts: { first: 2, second: 1 } }, 3],
  ])('the unread count of %j is %i', (inbox, expected) => {
    expect(sumUnreadCounts(inbox)).toBe(expected);
  });
});

describe('timeline', () => {
  test('overlapping pages merge in sequence order without duplicates', () => {
    const merged = mergeMessages(
      [createMessage(2), createMessage(3)],
      [createMessage(1), createMessage(2)],
    );
    expect(merged.map(message => message.sequence)).toEqual([1, 2, 3]);
  });

  test('a receipt covers the messages up to its sequence', () => {
    const rows = buildRows({
      messages: [createMessage(1), createMessage(2)],
      otherReadSequence: 1,
    });
    expect(rows.map(row => row.status)).toEqual(['read', 'sent']);
  });

  test('a stored message replaces its pending copy', () => {
    const message = createMessage(1);
    const rows = buildRows({
      messages: [message],
      pendingMessages: [{ ...message, status: 'failed' }],
    });
    expect(rows.map(row => row.status)).toEqual(['sent']);
  });

  test('days divide in the user’s time zone', () => {
    const messages = [
      createMessage(1, '2027-02-09T23:00Z'),
      createMessage(2, '2027-02-10T04:59Z'),
      createMessage(3, '2027-02-10T05:00Z'),
    ];
    expect(buildRows({ messages }).map(row => row.isFirstOfDay)).toEqual([true, false, true]);
  });
});

describe('ticketSchema', () => {
  test.each([
    ['9 characters and padding', ' 123456789 ', false],
    ['10 characters', '1234567890', true],
    ['5 emoji', '🙂'.repeat(5), false],
    ['2000 characters', 'x'.repeat(2000), true],
    ['2001 characters', 'x'.repeat(2001), false],
    ['no text', undefined, false],
  ])('%s', (_description, text, expected) => {
    expect(ticketSchema.isValidSync({ category: 'bug', text })).toBe(expected);
  });
});
