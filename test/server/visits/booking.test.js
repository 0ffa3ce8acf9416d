import { bookVisit, createWindows, setAvailability } from '../../../dev/clinic/visits.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import { createVisitFixture, MONDAY_NINE } from './fixture.js';

let clinic,
  patient,
  therapist,
  addAvailableTherapist,
  requestVisit,
  getStoredVisit,
  listPushRecipients;

beforeEach(async () => {
  ({
    clinic,
    patient,
    therapist,
    addAvailableTherapist,
    requestVisit,
    getStoredVisit,
    listPushRecipients,
  } = await createVisitFixture());
});

test('stores a booked visit', async () => {
  expect(await getStoredVisit(await requestVisit(MONDAY_NINE))).toMatchObject({
    patientId: patient.id,
    therapistId: therapist.id,
    status: 'booked',
    startAt: Date.parse(MONDAY_NINE),
    endAt: Date.parse('2027-04-05T13:45Z'),
  });
});

test('notifies only the other party', async () => {
  await requestVisit(MONDAY_NINE);
  expect(await listPushRecipients('visitBooked')).toEqual([therapist.id]);
});

describe('client id', () => {
  test('a retry returns the same visit', async () => {
    const visit = await requestVisit(MONDAY_NINE);
    expect(await requestVisit(MONDAY_NINE, { clientId: visit.id })).toEqual(visit);
  });

  test("another patient's id is denied", async () => {
    const visit = await requestVisit(MONDAY_NINE);
    const options = { clientId: visit.id, forPatient: await clinic.addPatient() };
    await expect(requestVisit('2027-04-05T15:00Z', options)).rejects.toThrow('accessDenied');
  });
});

describe('overlap', () => {
  test('two simultaneous requests for one slot give one booking', async () => {
    const otherPatient = await clinic.addPatient();
    const results = await Promise.allSettled(
      [patient, otherPatient].map(forPatient => requestVisit(MONDAY_NINE, { forPatient })),
    );
    const outcomes = results.map(result => result.value?.status ?? result.reason.reason);
    expect(outcomes.sort()).toEqual(['booked', 'slotTaken']);
  });

  test('a start inside another visit is taken', async () => {
    await requestVisit(MONDAY_NINE, { durationMin: 60, forPatient: await clinic.addPatient() });
    await expect(requestVisit('2027-04-05T13:30Z')).rejects.toThrow('slotTaken');
  });

  test('a start at the end of another visit is accepted', async () => {
    await requestVisit(MONDAY_NINE, { durationMin: 60 });
    expect((await requestVisit('2027-04-05T14:00Z')).status).toBe('booked');
  });

  test("the patient's visit with another therapist conflicts", async () => {
    await requestVisit(MONDAY_NINE, { withTherapist: await addAvailableTherapist() });
    await expect(requestVisit('2027-04-05T13:30Z')).rejects.toThrow('slotOverlapsPatientVisit');
  });

  test('a visit that crosses UTC midnight conflicts on the next UTC date', async () => {
    await setAvailability(clinic, therapist, createWindows('19:00', '22:00'));
    await requestVisit('2027-04-05T23:30Z', { durationMin: 60 });
    await expect(requestVisit('2027-04-06T00:15Z')).rejects.toThrow('slotTaken');
  });
});

describe('availability', () => {
  test('a visit that ends after the window is refused', async () => {
    await expect(requestVisit('2027-04-05T20:30Z')).rejects.toThrow('slotNotOffered');
  });

  test('a blocked date is refused', async () => {
    await setAvailability(clinic, therapist, createWindows('09:00', '17:00'), ['2027-04-05']);
    await expect(requestVisit(MONDAY_NINE)).rejects.toThrow('slotNotOffered');
  });

  test('13:00Z is no longer 09:00 after the November clock change', async () => {
    clinic.setNow('2027-10-30T12:00Z');
    await expect(requestVisit('2027-11-08T13:00Z')).rejects.toThrow('slotNotOffered');
  });
});

describe('eligibility', () => {
  test.each([{ boardCertified: false }, { disciplines: ['OT'] }, { status: 'deactivated' }])(
    'a therapist with %o is refused',
    async changes => {
      await clinic.db.doc(`users/${therapist.id}`).update(changes);
      await expect(requestVisit(MONDAY_NINE)).rejects.toThrow('therapistNotBookable');
    },
  );

  test('a patient without telehealth consent is refused', async () => {
    const forPatient = await clinic.addPatient({ consentTelehealth: null });
    await expect(requestVisit(MONDAY_NINE, { forPatient })).rejects.toThrow('bookingNeedsConsent');
  });

  test('a visit beyond the limit of future visits is refused', async () => {
    await clinic.assign(therapist, patient);
    for (let index = 0; index < LIMITS.futureVisitCount; index += 1) {
      const startAt = Date.parse(MONDAY_NINE) + (index + 1) * DAY_MS;
      await bookVisit(clinic, therapist, patient, { startAt });
    }
    await expect(requestVisit(MONDAY_NINE)).rejects.toThrow('tooManyVisits');
  });
});

describe('by a therapist', () => {
  beforeEach(() => clinic.assign(therapist, patient));

  test('notifies the patient', async () => {
    await requestVisit(MONDAY_NINE, { caller: therapist });
    expect(await listPushRecipients('visitBooked')).toEqual([patient.id]);
  });

  test("is denied for a colleague's calendar", async () => {
    const options = { caller: therapist, withTherapist: await addAvailableTherapist() };
    await expect(requestVisit(MONDAY_NINE, options)).rejects.toThrow('accessDenied');
  });

  test('is refused for a deleted account', async () => {
    await clinic.db.doc(`users/${patient.id}`).update({ status: 'deleted' });
    const request = requestVisit(MONDAY_NINE, { caller: therapist });
    await expect(request).rejects.toThrow('patientNotBookable');
  });
});
