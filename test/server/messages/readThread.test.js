import { markRead, sendMessage } from '../../../dev/clinic/messages.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { createThreadFixture } from './fixture.js';

let clinic, patient, therapist, parties, addAssignedPatient, countUnread, removeTherapist;

beforeEach(async () => {
  ({ clinic, patient, therapist, parties, addAssignedPatient, countUnread, removeTherapist } =
    await createThreadFixture());
});

const sendAsPatient = () => sendMessage(clinic, patient, therapist);

const openThread = (user, input = parties) => clinic.call(user, 'messages.openThread', input);

const listThreads = (user, input) => clinic.call(user, 'messages.listThreads', input);

const addPatientsWithMessage = async count => {
  const patients = await Promise.all(Array.from({ length: count }, () => addAssignedPatient()));
  for (const sender of patients) await sendMessage(clinic, sender, therapist);
  return patients;
};

describe('openThread', () => {
  test('grants only the caller an hour of listening', async () => {
    clinic.setNow(Date.now());
    await openThread(patient);

    const [thread] = await clinic.listRecords('threads');
    expect(thread.openUntil).toEqual({ [patient.id]: clinic.getNow() + HOUR_MS });
  });

  test('denies a colleague on the same care team', async () => {
    const colleague = await clinic.addTherapist();
    await clinic.assign(colleague, patient);

    await expect(openThread(colleague)).rejects.toMatchObject({ reason: 'accessDenied' });
  });

  test('denies a thread with a therapist outside the care team', async () => {
    const { id: therapistId } = await clinic.addTherapist();

    await expect(openThread(patient, { ...parties, therapistId })).rejects.toMatchObject({
      reason: 'accessDenied',
    });
  });

  test('the older page continues where the newest ends', async () => {
    for (let count = 0; count < 32; count += 1) await sendAsPatient();
    const { messages } = await openThread(therapist);

    const olderPage = await clinic.call(therapist, 'messages.listOlderMessages', {
      ...parties,
      beforeSequence: messages[0].sequence,
    });

    expect(olderPage.messages.map(message => message.sequence)).toEqual([1, 2]);
  });
});

describe('receipts', () => {
  test('opening a thread marks nothing read', async () => {
    await sendAsPatient();
    await openThread(therapist);

    expect(await countUnread(therapist)).toBe(1);
  });

  test('Home shows none unread after a receipt', async () => {
    await markRead(clinic, patient, await sendMessage(clinic, therapist, patient));

    expect((await clinic.call(patient, 'home.getHome')).unreadCount).toBe(0);
  });

  test('only received messages after the receipt stay unread', async () => {
    const firstMessage = await sendAsPatient();
    await sendMessage(clinic, therapist, patient);
    await sendAsPatient();
    await markRead(clinic, therapist, firstMessage);

    expect(await countUnread(therapist)).toBe(1);
  });

  test('a delayed receipt does not undo a newer one', async () => {
    const firstMessage = await sendAsPatient();
    await markRead(clinic, therapist, await sendAsPatient());
    await markRead(clinic, therapist, firstMessage);

    expect(await countUnread(therapist)).toBe(0);
  });

  test('a receipt cannot cover future messages', async () => {
    await markRead(clinic, therapist, { ...(await sendAsPatient()), sequence: 99 });

    expect((await openThread(patient)).readSequences).toEqual({ [therapist.id]: 1 });
  });
});

describe('listThreads', () => {
  test('a patient sees their therapist before any message', async () => {
    expect((await listThreads(patient)).items).toMatchObject([
      { name: therapist.name, preview: null },
    ]);
  });

  test('a therapist does not see a thread without messages', async () => {
    await openThread(patient);

    expect((await listThreads(therapist)).items).toEqual([]);
  });

  test('the oldest of 13 threads is on the second page', async () => {
    await sendAsPatient();
    await addPatientsWithMessage(12);
    const { nextCursor } = await listThreads(therapist);

    expect(await listThreads(therapist, { cursor: nextCursor })).toMatchObject({
      items: [parties],
      nextCursor: null,
    });
  });

  test('a page of only former patients is skipped', async () => {
    await sendAsPatient();
    for (const { id } of await addPatientsWithMessage(12)) await removeTherapist(id);

    expect((await listThreads(therapist)).items).toMatchObject([parties]);
  });

  test('the unread filter omits read threads', async () => {
    await markRead(clinic, therapist, await sendAsPatient());
    const [otherPatient] = await addPatientsWithMessage(1);

    expect((await listThreads(therapist, { filter: 'unread' })).items).toMatchObject([
      { patientId: otherPatient.id, unreadCount: 1 },
    ]);
  });
});

describe('after the therapist leaves the care team', () => {
  beforeEach(async () => {
    await sendAsPatient();
    await removeTherapist();
  });

  test('the therapist cannot open the thread', async () => {
    await expect(openThread(therapist)).rejects.toMatchObject({ reason: 'accessDenied' });
  });

  test('the therapist’s unread count is cleared', async () => {
    expect(await countUnread(therapist)).toBe(0);
  });

  test('the patient keeps a read-only thread', async () => {
    expect(await openThread(patient)).toMatchObject({
      readOnlyReason: 'recipientLeftTeam',
      messages: [{ text: 'Hello' }],
    });
  });
});
