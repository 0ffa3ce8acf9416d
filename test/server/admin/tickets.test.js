import { fileTicket } from '../../../dev/clinic/messages.js';
import { createSupportFixture, expectRefusal } from './fixture.js';

let clinic, callAsSupport, patient;

const listTicketIds = async filters =>
  (await callAsSupport('listTickets', filters)).items.map(ticket => ticket.id);

const sendReply = (reply, overrides) =>
  callAsSupport('replyToTicket', { ticketId: 'older', reply, ...overrides });

beforeEach(async () => {
  ({ clinic, callAsSupport } = await createSupportFixture());
  patient = await clinic.addPatient();
  clinic.setNow('2027-02-01T12:00Z');
  await fileTicket(clinic, patient, { id: 'older', category: 'bug', text: 'The video froze.' });
  clinic.setNow('2027-02-02T12:00Z');
  await fileTicket(clinic, patient, { id: 'newer', category: 'question', text: 'How do I book?' });
});

test('open tickets are listed oldest first', async () => {
  expect(await listTicketIds({ status: 'open' })).toEqual(['older', 'newer']);
});

test('closed tickets are listed newest first', async () => {
  for (const ticketId of ['older', 'newer']) await callAsSupport('closeTicket', { ticketId });
  expect(await listTicketIds({ status: 'closed' })).toEqual(['newer', 'older']);
});

test('the queue is filtered by category', async () => {
  expect(await listTicketIds({ status: 'open', category: 'question' })).toEqual(['newer']);
});

test('a reply makes the ticket answered', async () => {
  await sendReply('Please update the app.');
  expect(await listTicketIds({ status: 'answered', category: 'bug' })).toEqual(['older']);
});

test('a repeated reply notifies the author once', async () => {
  await sendReply('Please update the app.');
  await sendReply('Please update the app.');
  expect(await clinic.listRecords('outbox')).toMatchObject([
    { userId: patient.id, kind: 'ticketReply' },
  ]);
});

test('a reply does not overwrite one that its sender has not seen', async () => {
  await sendReply('First');
  await expectRefusal(sendReply('Second'), 'ticketAlreadyAnswered');
});

test('a reply replaces the one that it names', async () => {
  await sendReply('First');
  await sendReply('Second', { previousReply: 'First' });
  expect(await clinic.getRecord('tickets', 'older')).toMatchObject({ reply: 'Second' });
});

test('a reply to a deleted ticket is refused', async () => {
  await clinic.db.doc('tickets/older').delete();
  await expectRefusal(sendReply('Hello'), 'ticketDeleted');
});
