import { createHmac } from 'node:crypto';
import { joinCall, reportConnection } from '../../../dev/clinic/calls.js';
import { bookVisit, bookVisitNow } from '../../../dev/clinic/visits.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { createRelayGateway } from '../../../functions/src/gateways/RelayGateway.js';
import { createTestClinic } from '../../support/testClinic.js';

const RELAY = { urls: ['turn:127.0.0.1:3478'], secret: 'relay-secret' };
const START_AT = Date.parse('2027-04-05T13:00:00Z');

let clinic, patient, therapist, visit;

const callOnVisit = (user, action, input) =>
  clinic.call(user, action, { appointmentId: visit.id, ...input });

const getVisit = () => clinic.getRecord('appointments', visit.id);
const getRoom = () => clinic.getRecord('rooms', visit.roomId);
const getSignalsPath = () => `rooms/${visit.roomId}/signals`;
const addSignal = () => clinic.db.collection(getSignalsPath()).add({ type: 'offer' });
const listWaitingPushes = () => clinic.listRecords('outbox', { kind: 'visitWaiting' });

beforeEach(async () => {
  clinic = createTestClinic({ gateways: { relay: createRelayGateway(RELAY) } });
  clinic.setNow(START_AT);
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  visit = await bookVisitNow(clinic, therapist, patient);
});

describe('joinRoom', () => {
  test('the first join starts the visit and admits only the caller', async () => {
    await joinCall(clinic, patient, visit);
    expect(await getVisit()).toMatchObject({ status: 'in_progress', patientJoinedAt: START_AT });
    expect((await getRoom()).admittedIds).toEqual([patient.id]);
  });

  test('the token holds relay credentials that expire in two hours', async () => {
    const { token } = await joinCall(clinic, therapist, visit, { sessionId: 'session-1' });
    const username = `${(START_AT + 2 * HOUR_MS) / 1000}:session-1`;
    const credential = createHmac('sha1', RELAY.secret).update(username).digest('base64');
    expect(token.iceServers).toEqual([{ urls: RELAY.urls, username, credential }]);
  });

  test('both parties are admitted when they join at the same instant', async () => {
    await callOnVisit(patient, 'calls.reportRegion', { region: 'NY' });
    await Promise.all(
      [patient, therapist].map(user =>
        callOnVisit(user, 'calls.joinRoom', { sessionId: user.role, hasVideo: true }),
      ),
    );
    expect((await getRoom()).admittedIds).toEqual([patient.id, therapist.id]);
  });

  test('opens exactly 10 minutes before the start', async () => {
    const laterVisit = await bookVisit(clinic, therapist, patient, { startAt: START_AT + HOUR_MS });
    clinic.setNow(START_AT + 50 * MINUTE_MS - 1);
    await expect(joinCall(clinic, therapist, laterVisit)).rejects.toThrow('joinTooEarly');
    clinic.setNow(START_AT + 50 * MINUTE_MS);
    expect((await joinCall(clinic, therapist, laterVisit)).token.roomId).toBe(laterVisit.roomId);
  });

  test('refuses a visit that has ended', async () => {
    await joinCall(clinic, therapist, visit);
    await callOnVisit(therapist, 'calls.endVisit');
    await expect(joinCall(clinic, therapist, visit)).rejects.toThrow('visitClosed');
  });

  test('refuses without telehealth consent', async () => {
    await clinic.db.doc(`users/${patient.id}`).update({ consentTelehealth: null });
    await expect(joinCall(clinic, therapist, visit)).rejects.toThrow('joinNeedsConsent');
  });

  test('denies and audits another therapist on the care team', async () => {
    const colleague = await clinic.addTherapist();
    await clinic.assign(colleague, patient);
    await expect(joinCall(clinic, colleague, visit)).rejects.toThrow('accessDenied');
    expect(await clinic.listRecords('auditEvents', { actorId: colleague.id })).toMatchObject([
      { outcome: 'denied', patientIds: [patient.id] },
    ]);
  });

  test('notifies the absent party once, however often the caller reconnects', async () => {
    await joinCall(clinic, patient, visit);
    await joinCall(clinic, patient, visit);
    expect(await listWaitingPushes()).toMatchObject([{ userId: therapist.id, targetId: visit.id }]);
  });

  test('does not notify a party who is already in the room', async () => {
    await joinCall(clinic, therapist, visit);
    await joinCall(clinic, patient, visit);
    expect(await listWaitingPushes()).toMatchObject([{ userId: patient.id }]);
  });

  test('notifies an unresponsive party once across repeated attempts', async () => {
    await joinCall(clinic, patient, visit);
    await joinCall(clinic, therapist, visit, { isPeerUnresponsive: true });
    await joinCall(clinic, therapist, visit, { isPeerUnresponsive: true });
    const pushes = await listWaitingPushes();
    expect(pushes.filter(push => push.userId === patient.id)).toHaveLength(1);
  });

  test('a rejoin 20 minutes in replaces the session and keeps the visit in progress', async () => {
    await joinCall(clinic, patient, visit, { sessionId: 'dropped' });
    await joinCall(clinic, therapist, visit);
    await reportConnection(clinic, therapist, visit);
    clinic.setNow(START_AT + 20 * MINUTE_MS);
    await joinCall(clinic, patient, visit, { sessionId: 'rejoined' });
    expect(await getVisit()).toMatchObject({
      status: 'in_progress',
      presence: { sessionIds: { patient: 'rejoined' }, startedAt: START_AT },
    });
  });
});

describe('leaveRoom', () => {
  test('withdraws the admission without ending the visit', async () => {
    await joinCall(clinic, therapist, visit, { sessionId: 'first' });
    await callOnVisit(therapist, 'calls.leaveRoom', { sessionId: 'first' });
    expect((await getRoom()).admittedIds).toEqual([]);
    expect((await getVisit()).status).toBe('in_progress');
  });

  test('ignores a session that was replaced', async () => {
    await joinCall(clinic, therapist, visit, { sessionId: 'second' });
    await callOnVisit(therapist, 'calls.leaveRoom', { sessionId: 'first' });
    expect((await getRoom()).admittedIds).toEqual([therapist.id]);
  });

  test('does not recreate the room of an ended visit', async () => {
    await joinCall(clinic, therapist, visit, { sessionId: 'first' });
    await callOnVisit(therapist, 'calls.endVisit');
    await callOnVisit(therapist, 'calls.leaveRoom', { sessionId: 'first' });
    expect(await getRoom()).toBeNull();
  });
});

describe('endVisit', () => {
  beforeEach(() => joinCall(clinic, therapist, visit));

  test('completes the visit, and a retry keeps the first end time', async () => {
    await callOnVisit(therapist, 'calls.endVisit');
    clinic.setNow(START_AT + MINUTE_MS);
    await callOnVisit(therapist, 'calls.endVisit');
    expect(await getVisit()).toMatchObject({ status: 'completed', endedAt: START_AT });
  });

  test('deletes the signals', async () => {
    await addSignal();
    await callOnVisit(therapist, 'calls.endVisit');
    expect(await clinic.listRecords(getSignalsPath())).toEqual([]);
  });
});

describe('deleteOrphanedSignals', () => {
  beforeEach(async () => {
    await joinCall(clinic, therapist, visit);
    await addSignal();
  });

  test('keeps the signals of an open visit', async () => {
    await clinic.runSweep('deleteOrphanedSignals');
    expect(await clinic.listRecords(getSignalsPath())).toHaveLength(1);
  });

  test('deletes the signals of a cancelled visit', async () => {
    await callOnVisit(therapist, 'visits.cancelVisit');
    await clinic.runSweep('deleteOrphanedSignals');
    expect(await clinic.listRecords(getSignalsPath())).toEqual([]);
  });
});

test('ending after the no-show deadline records a no-show before the sweep does', async () => {
  await joinCall(clinic, therapist, visit);
  clinic.setNow(START_AT + 15 * MINUTE_MS);
  await callOnVisit(therapist, 'calls.endVisit');
  expect((await getVisit()).status).toBe('no_show');
});

test('a visit whose media connected cannot be cancelled', async () => {
  await joinCall(clinic, patient, visit);
  await joinCall(clinic, therapist, visit);
  await reportConnection(clinic, therapist, visit);
  await expect(callOnVisit(therapist, 'visits.cancelVisit')).rejects.toThrow('visitStarted');
});
