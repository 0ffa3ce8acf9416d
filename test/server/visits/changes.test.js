import { applyVisitEvents } from '../../../dev/clinic/visits.js';
import { createVisitFixture, MONDAY_NINE } from './fixture.js';

const INSIDE_NOTICE_PERIOD = '2027-04-04T13:01Z';

let clinic, patient, therapist, requestVisit, getStoredVisit, listPushRecipients, visit;

beforeEach(async () => {
  ({ clinic, patient, therapist, requestVisit, getStoredVisit, listPushRecipients } =
    await createVisitFixture());
  visit = await requestVisit(MONDAY_NINE);
});

const cancelVisit = caller =>
  clinic.call(caller, 'visits.cancelVisit', { appointmentId: visit.id });

const moveVisit = (caller, startText) =>
  clinic.call(caller, 'visits.rescheduleVisit', {
    appointmentId: visit.id,
    startAt: Date.parse(startText),
    durationMin: 45,
  });

const bookOtherPatient = async startText =>
  requestVisit(startText, { forPatient: await clinic.addPatient() });

describe('cancelVisit', () => {
  test('records who cancelled', async () => {
    await cancelVisit(patient);
    const expected = { status: 'cancelled', cancelledBy: patient.id };
    expect(await getStoredVisit(visit)).toMatchObject(expected);
  });

  test('frees the time', async () => {
    await cancelVisit(patient);
    expect((await bookOtherPatient(MONDAY_NINE)).status).toBe('booked');
  });

  test('a retry sends no second push', async () => {
    await cancelVisit(patient);
    await cancelVisit(patient);
    expect(await listPushRecipients('visitCancelled')).toEqual([therapist.id]);
  });

  test('refuses a patient inside 24 hours', async () => {
    clinic.setNow(INSIDE_NOTICE_PERIOD);
    await expect(cancelVisit(patient)).rejects.toThrow('visitTooSoonToChange');
  });

  test('allows the therapist after both asked to join', async () => {
    clinic.setNow(MONDAY_NINE);
    await applyVisitEvents(clinic, [visit], ['patientJoined', 'therapistJoined']);
    await cancelVisit(therapist);
    expect((await getStoredVisit(visit)).cancelledBy).toBe(therapist.id);
  });

  test('denies a colleague on the same care team', async () => {
    const colleague = await clinic.addTherapist();
    await clinic.assign(colleague, patient);
    await expect(cancelVisit(colleague)).rejects.toThrow('accessDenied');
  });
});

describe('rescheduleVisit', () => {
  test('frees the old time', async () => {
    await moveVisit(patient, '2027-04-05T15:00Z');
    expect((await bookOtherPatient(MONDAY_NINE)).status).toBe('booked');
  });

  test('reserves the new time', async () => {
    await moveVisit(patient, '2027-04-05T15:00Z');
    await expect(bookOtherPatient('2027-04-05T15:00Z')).rejects.toThrow('slotTaken');
  });

  test('accepts a time that overlaps the old one', async () => {
    await moveVisit(patient, '2027-04-05T13:15Z');
    expect((await getStoredVisit(visit)).endAt).toBe(Date.parse('2027-04-05T14:00Z'));
  });

  test('a refused move keeps the old time', async () => {
    await bookOtherPatient('2027-04-05T15:00Z');
    await expect(moveVisit(patient, '2027-04-05T15:00Z')).rejects.toThrow('slotTaken');
    expect(await getStoredVisit(visit)).toEqual(visit);
    await expect(bookOtherPatient(MONDAY_NINE)).rejects.toThrow('slotTaken');
  });

  test('a retry of a move into the notice period succeeds with no second push', async () => {
    await moveVisit(patient, '2027-04-01T15:00Z');
    await moveVisit(patient, '2027-04-01T15:00Z');
    expect(await listPushRecipients('visitMoved')).toEqual([therapist.id]);
  });

  test('refuses a patient inside 24 hours', async () => {
    clinic.setNow(INSIDE_NOTICE_PERIOD);
    await expect(moveVisit(patient, '2027-04-09T13:00Z')).rejects.toThrow('visitTooSoonToChange');
  });

  test('allows the therapist inside 24 hours', async () => {
    clinic.setNow(INSIDE_NOTICE_PERIOD);
    expect((await moveVisit(therapist, '2027-04-09T13:00Z')).rescheduleCount).toBe(1);
  });
});
