import { joinCall } from '../../../dev/clinic/calls.js';
import { bookVisitNow } from '../../../dev/clinic/visits.js';
import { createTestClinic } from '../../support/testClinic.js';

const ALBANY = { latitude: 42.6526, longitude: -73.7562, accuracy: 20 };
const CINCINNATI = { latitude: 39.0975, longitude: -84.5125, accuracy: 20 };
const COLUMBUS = { latitude: 39.9612, longitude: -82.9988, accuracy: 20 };
const SESSION = { sessionId: 'session-1', hasVideo: true };
const START_AT = Date.parse('2027-04-05T13:00:00Z');

let clinic, patient, therapist, visit;

const callOnVisit = (user, action, input) =>
  clinic.call(user, action, { appointmentId: visit.id, ...input });

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow(START_AT);
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  visit = await bookVisitNow(clinic, therapist, patient);
});

describe('location', () => {
  test('a patient cannot join before their state is known', async () => {
    await expect(callOnVisit(patient, 'calls.joinRoom', SESSION)).rejects.toThrow(
      'locationRequired',
    );
  });

  test('joining stores the state in the profile', async () => {
    await callOnVisit(patient, 'calls.reportPosition', ALBANY);
    await callOnVisit(patient, 'calls.joinRoom', SESSION);
    expect((await clinic.getRecord('users', patient.id)).lastLocationRegion).toBe('NY');
  });

  test('the call record holds the state and no coordinates', async () => {
    await callOnVisit(patient, 'calls.reportPosition', ALBANY);
    expect(await clinic.getRecord('calls', visit.id)).toEqual({
      id: visit.id,
      patientId: patient.id,
      deviceLocation: { region: 'NY', source: 'device' },
      reportedLocation: { region: 'NY', source: 'device' },
    });
  });

  test('a fix near a border discards the earlier state', async () => {
    await callOnVisit(patient, 'calls.reportPosition', ALBANY);
    await callOnVisit(patient, 'calls.reportPosition', CINCINNATI);
    await expect(callOnVisit(patient, 'calls.joinRoom', SESSION)).rejects.toThrow(
      'locationRequired',
    );
  });

  test('the therapist sees that a state is self-reported', async () => {
    await joinCall(clinic, patient, visit, { region: 'NY' });
    const { location } = await callOnVisit(therapist, 'calls.getCallDetails');
    expect(location).toEqual({ region: 'NY', source: 'selfReported' });
  });

  test('the patient’s call details hold only the therapist’s name', async () => {
    expect(await callOnVisit(patient, 'calls.getCallDetails')).toEqual({
      peerName: therapist.name,
    });
  });
});

describe('license mismatch', () => {
  const joinFrom = region => joinCall(clinic, patient, visit, { region });
  const confirmRegion = region => callOnVisit(therapist, 'calls.confirmLicensure', { region });

  test.each(['OH', 'outsideUS'])('withholds the token and the admission for %s', async region => {
    expect((await joinFrom(region)).token).toBeNull();
    expect((await clinic.getRecord('rooms', visit.roomId)).admittedIds).toEqual([]);
  });

  test('a held patient counts as having come', async () => {
    await joinFrom('OH');
    expect((await clinic.getRecord('appointments', visit.id)).patientJoinedAt).toBe(START_AT);
  });

  test('leaving and rejoining does not bypass the hold', async () => {
    await joinFrom('OH');
    await callOnVisit(patient, 'calls.leaveRoom', SESSION);
    expect((await joinFrom('OH')).token).toBeNull();
  });

  test('the confirmation releases the token', async () => {
    await joinFrom('OH');
    await confirmRegion('OH');
    expect((await joinFrom('OH')).token.roomId).toBe(visit.roomId);
  });

  test('the confirmation is audited', async () => {
    await joinFrom('OH');
    await confirmRegion('OH');
    expect(await clinic.listRecords('auditEvents', { recordType: 'licensure' })).toMatchObject([
      { actorId: therapist.id, recordId: visit.id, outcome: 'allowed' },
    ]);
  });

  test('a repeated confirmation is stored once', async () => {
    await joinFrom('OH');
    await confirmRegion('OH');
    await confirmRegion('OH');
    expect((await clinic.getRecord('calls', visit.id)).confirmations).toHaveLength(1);
  });

  test('a confirmation does not cover a rejoin from a third state', async () => {
    await joinFrom('OH');
    await confirmRegion('OH');
    expect((await joinFrom('KY')).token).toBeNull();
  });

  test('a confirmation of a state that the patient has left is refused', async () => {
    await joinFrom('OH');
    await joinFrom('KY');
    await expect(confirmRegion('OH')).rejects.toThrow('regionChanged');
  });
});

describe('a self-report after a device fix', () => {
  test('cannot clear a mismatch', async () => {
    await callOnVisit(patient, 'calls.reportPosition', COLUMBUS);
    expect((await joinCall(clinic, patient, visit, { region: 'NY' })).token).toBeNull();
  });

  test('can raise a mismatch', async () => {
    await callOnVisit(patient, 'calls.reportPosition', ALBANY);
    expect((await joinCall(clinic, patient, visit, { region: 'OH' })).token).toBeNull();
  });
});
