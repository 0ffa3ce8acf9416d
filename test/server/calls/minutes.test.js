import { joinCall, reportConnection } from '../../../dev/clinic/calls.js';
import { signNote } from '../../../dev/clinic/notes.js';
import { bookVisitNow } from '../../../dev/clinic/visits.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { createTestClinic } from '../../support/testClinic.js';

const START_AT = Date.parse('2027-04-05T13:00:00Z');

let clinic, patient, therapist, visit;

const setMinute = minute => clinic.setNow(START_AT + minute * MINUTE_MS);

const callOnVisit = (user, action, input) =>
  clinic.call(user, action, { appointmentId: visit.id, ...input });

const endVisitAndGetHeader = async () => {
  await callOnVisit(therapist, 'calls.endVisit');
  return (await signNote(clinic, therapist, visit)).header;
};

beforeEach(async () => {
  clinic = createTestClinic();
  setMinute(0);
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  visit = await bookVisitNow(clinic, therapist, patient);
  await joinCall(clinic, patient, visit);
  await joinCall(clinic, therapist, visit, { sessionId: 'first' });
});

test('two sessions whose media never connected record no minutes', async () => {
  setMinute(20);
  expect(await endVisitAndGetHeader()).toMatchObject({ minutes: null, modality: null });
});

describe('at minute 30 of a connected call', () => {
  beforeEach(async () => {
    await reportConnection(clinic, patient, visit);
    setMinute(30);
  });

  test('rejoining later without a connection adds no minutes', async () => {
    await callOnVisit(therapist, 'calls.leaveRoom', { sessionId: 'first' });
    setMinute(80);
    await joinCall(clinic, therapist, visit);
    expect((await endVisitAndGetHeader()).minutes).toBe(30);
  });

  test('a reconnection attempt that never succeeds adds no minutes', async () => {
    await joinCall(clinic, therapist, visit);
    setMinute(45);
    expect((await endVisitAndGetHeader()).minutes).toBe(30);
  });

  test('a successful reconnection resumes the minutes', async () => {
    await joinCall(clinic, therapist, visit);
    await reportConnection(clinic, therapist, visit);
    setMinute(45);
    expect((await endVisitAndGetHeader()).minutes).toBe(45);
  });

  test('a report that arrives after the other party left adds no minutes', async () => {
    await callOnVisit(therapist, 'calls.leaveRoom', { sessionId: 'first' });
    await reportConnection(clinic, patient, visit);
    setMinute(45);
    expect((await endVisitAndGetHeader()).minutes).toBe(30);
  });
});
