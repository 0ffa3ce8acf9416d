import { MUTABLE_GROUPS } from '../../functions/domain/notifications/settings.js';
import { HOUR_MS } from '../../functions/domain/time.js';
import { CLIENT_DOCUMENTS } from './documents.js';
import { THREAD_PATH, createRulesFixture, isAllowed } from './fixture.js';

const DOCUMENT_NAMES = Object.keys(CLIENT_DOCUMENTS);
const WRITABLE_NAMES = DOCUMENT_NAMES.filter(name => CLIENT_DOCUMENTS[name].allowed.create);

let fixture;
beforeEach(async () => (fixture = await createRulesFixture()));
afterEach(() => fixture.close());

const canOwnerCreate = (name, changes) => {
  const { path, data, allowed } = CLIENT_DOCUMENTS[name];
  return isAllowed(fixture.clients[allowed.create[0]].doc(path).set({ ...data, ...changes }));
};

const canGet = async (uid, name) => {
  const { path, data } = CLIENT_DOCUMENTS[name];
  await fixture.db.doc(path).set(data);
  return isAllowed(fixture.clients[uid].doc(path).get());
};

test.each(WRITABLE_NAMES)('%s rejects an added role or paid feature', async name => {
  expect(await canOwnerCreate(name, { role: 'support' })).toBe(false);
  expect(await canOwnerCreate(name, { isPremium: true })).toBe(false);
});

test.each([
  ['tickets', 'a 9-character text', { text: 'x'.repeat(9) }],
  ['tickets', 'a 2001-character text', { text: 'x'.repeat(2001) }],
  ['tickets', 'the answered status', { status: 'answered' }],
  ['tickets', 'a reply', { reply: 'Fixed' }],
  ['tickets', 'a creation time an hour ago', { createdAt: Date.now() - HOUR_MS }],
  ['tickets', 'a creation time in an hour', { createdAt: Date.now() + HOUR_MS }],
  ['exercises', 'a 121-character title', { title: 'x'.repeat(121) }],
  ['exercises', '4001 characters of instructions', { instructions: 'x'.repeat(4001) }],
  ['templates', '31 items', { items: Array(31).fill({}) }],
  ['settings', 'the hour 24', { reminderHour: 24 }],
  ['signals', 'the other party as sender', { senderId: 'therapist' }],
])('%s rejects %s', async (name, _description, changes) => {
  expect(await canOwnerCreate(name, changes)).toBe(false);
});

test('a ticket of 2000 accented characters is accepted', async () => {
  expect(await canOwnerCreate('tickets', { text: 'é'.repeat(2000) })).toBe(true);
});

test.each(Object.entries(MUTABLE_GROUPS))(
  'every %s notification group can be muted',
  async (_role, mutedGroups) => {
    expect(await canOwnerCreate('settings', { mutedGroups })).toBe(true);
  },
);

test('a ticket id that the console could not address is rejected', async () => {
  const request = fixture.clients.patient
    .doc('tickets/with space')
    .set(CLIENT_DOCUMENTS.tickets.data);
  expect(await isAllowed(request)).toBe(false);
});

test('a user cannot change their own role', async () => {
  const request = fixture.clients.patient.doc('users/patient').update({ role: 'support' });
  expect(await isAllowed(request)).toBe(false);
});

test.each(['exercises', 'templates'])('a colleague cannot take ownership of %s', async name => {
  const { path, data } = CLIENT_DOCUMENTS[name];
  await fixture.db.doc(path).set(data);
  const request = fixture.clients.otherTherapist
    .doc(path)
    .update({ ownerTherapistId: 'otherTherapist' });
  expect(await isAllowed(request)).toBe(false);
});

test.each(DOCUMENT_NAMES)('a deactivated user with a valid token cannot read %s', async name => {
  const [uid] = CLIENT_DOCUMENTS[name].allowed.get;
  await fixture.db.doc(`users/${uid}`).update({ status: 'deactivated' });
  expect(await canGet(uid, name)).toBe(false);
});

test('a token issued before sessionsValidFrom is denied', async () => {
  await fixture.db.doc('users/patient').update({ sessionsValidFrom: Date.now() });
  expect(await canGet('patient', 'settings')).toBe(false);
});

test.each(['appointments', 'signals', 'threads', 'messages'])(
  'a therapist removed from the care team cannot read %s',
  async name => {
    await fixture.db.doc('users/patient').update({ therapistIds: [] });
    expect(await canGet('therapist', name)).toBe(false);
  },
);

test('messages are denied once the audited open has expired', async () => {
  await fixture.db.doc(THREAD_PATH).update({ 'openUntil.patient': Date.now() - 1 });
  expect(await canGet('patient', 'messages')).toBe(false);
});

test('a party who is not admitted to the room cannot signal', async () => {
  await fixture.db.doc('rooms/room').update({ admittedIds: ['therapist'] });
  expect(await canOwnerCreate('signals')).toBe(false);
});

test.each([
  ['therapist', ['booked', 'in_progress'], true],
  ['therapist', ['completed'], false],
  ['otherTherapist', ['booked', 'in_progress'], false],
])('%s listing the therapist’s %j visits: allowed is %s', async (uid, statuses, expected) => {
  const query = fixture.clients[uid]
    .collection('appointments')
    .where('therapistId', '==', 'therapist')
    .where('status', 'in', statuses);
  expect(await isAllowed(query.get())).toBe(expected);
});
