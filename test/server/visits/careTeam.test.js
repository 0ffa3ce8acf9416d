import { setConsent } from '../../../dev/clinic/accounts.js';
import { submitCheckIn } from '../../../dev/clinic/assessments.js';
import { applyVisitEvents, bookVisitNow } from '../../../dev/clinic/visits.js';
import { cancelFutureVisits } from '../../../functions/src/visits/cancellation.js';
import { removeFromCareTeam } from '../../../functions/src/visits/careTeam.js';
import { createVisitFixture, MONDAY_NINE } from './fixture.js';

const TUESDAY_NINE = '2027-04-06T13:00Z';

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

const getPatient = () => clinic.getRecord('users', patient.id);

const getThreadReference = () => clinic.db.doc(`threads/${patient.id}_${therapist.id}`);

test('booking assigns each therapist, and the first is primary', async () => {
  const colleague = await addAvailableTherapist();
  await requestVisit(MONDAY_NINE);
  await requestVisit(TUESDAY_NINE, { withTherapist: colleague });
  expect(await getPatient()).toMatchObject({
    therapistIds: [therapist.id, colleague.id],
    primaryTherapistId: therapist.id,
  });
});

describe('cancelling a first visit', () => {
  const bookAndCancel = async () => {
    const visit = await requestVisit(MONDAY_NINE);
    await clinic.call(patient, 'visits.cancelVisit', { appointmentId: visit.id });
  };

  test('undoes the assignment', async () => {
    await bookAndCancel();
    expect(await getPatient()).toMatchObject({ therapistIds: [], primaryTherapistId: null });
  });

  test.each([
    ['another visit', () => requestVisit(TUESDAY_NINE)],
    ['a message', () => getThreadReference().set({ lastMessageAt: clinic.getNow() })],
    [
      'a plan',
      () => clinic.db.doc('plans/plan').set({ patientId: patient.id, therapistId: therapist.id }),
    ],
    ['an assignment by support', () => clinic.assign(therapist, patient)],
  ])('keeps the assignment after %s', async (label, arrange) => {
    await arrange();
    await bookAndCancel();
    expect((await getPatient()).therapistIds).toEqual([therapist.id]);
  });

  test('keeps the assignment while a warning sign is unreviewed', async () => {
    const visit = await requestVisit(MONDAY_NINE);
    await submitCheckIn(clinic, patient, { answers: { selfHarm: 'yes' } });
    await clinic.call(patient, 'visits.cancelVisit', { appointmentId: visit.id });
    expect((await getPatient()).therapistIds).toEqual([therapist.id]);
  });

  test("hides the visit from the therapist's schedule", async () => {
    await bookAndCancel();
    const { items } = await clinic.call(therapist, 'visits.listVisits', { period: 'past' });
    expect(items).toEqual([]);
  });
});

test.each([
  ['withdrawing telehealth consent', () => setConsent(clinic, patient, 'telehealth', false)],
  ['deleting the account', () => clinic.call(patient, 'accounts.deleteAccount')],
])('%s unassigns every therapist whom the patient only booked', async (_label, cancelVisits) => {
  await requestVisit(MONDAY_NINE);
  await requestVisit(TUESDAY_NINE);
  await requestVisit('2027-04-07T13:00Z', { withTherapist: await addAvailableTherapist() });
  await cancelVisits();
  expect((await getPatient()).therapistIds).toEqual([]);
});

describe('removeFromCareTeam', () => {
  let visit, colleagueVisit;

  const removeTherapist = () =>
    clinic.runTransaction(async context => {
      const storedPatient = await context.store.get('users', patient.id);
      const supportContext = { ...context, actor: { id: 'support' } };
      return removeFromCareTeam(supportContext, storedPatient, therapist.id);
    });

  beforeEach(async () => {
    const withTherapist = await addAvailableTherapist();
    visit = await requestVisit(MONDAY_NINE);
    colleagueVisit = await requestVisit(TUESDAY_NINE, { withTherapist });
  });

  test("cancels only that therapist's visits", async () => {
    await removeTherapist();
    expect((await getStoredVisit(visit)).status).toBe('cancelled');
    expect((await getStoredVisit(colleagueVisit)).status).toBe('booked');
  });

  test('makes the next therapist primary', async () => {
    await removeTherapist();
    expect((await getPatient()).primaryTherapistId).toBe(colleagueVisit.therapistId);
  });

  test('notifies the patient', async () => {
    await removeTherapist();
    expect(await listPushRecipients('careTeam')).toEqual([patient.id]);
  });

  test('revokes access to the open thread', async () => {
    await getThreadReference().set({
      patientId: patient.id,
      therapistId: therapist.id,
      openUntil: { [therapist.id]: visit.startAt },
    });
    await removeTherapist();
    expect((await getThreadReference().get()).get('openUntil')).toEqual({});
  });

  test('ends a visit in progress and deletes its room', async () => {
    clinic.setNow(MONDAY_NINE);
    await applyVisitEvents(clinic, [visit], ['patientJoined', 'therapistJoined']);
    await clinic.db.doc(`rooms/${visit.roomId}`).set({ admittedIds: [therapist.id] });
    await removeTherapist();
    expect((await getStoredVisit(visit)).status).toBe('completed');
    expect(await clinic.getRecord('rooms', visit.roomId)).toBeNull();
  });
});

describe('cancelFutureVisits', () => {
  test('sends each party one push for several visits', async () => {
    await requestVisit(MONDAY_NINE);
    await requestVisit(TUESDAY_NINE);
    await clinic.runTransaction(context =>
      cancelFutureVisits(context, { therapistId: therapist.id }),
    );
    expect(await listPushRecipients('visitCancelled')).toEqual([patient.id, therapist.id].sort());
  });

  test('throws without a party', async () => {
    const request = clinic.runTransaction(context => cancelFutureVisits(context, {}));
    await expect(request).rejects.toThrow('patientId or therapistId is required');
  });
});

test('a repeated bookVisitNow leaves one open visit', async () => {
  await bookVisitNow(clinic, therapist, patient);
  const visit = await bookVisitNow(clinic, therapist, patient);
  expect(await clinic.listRecords('appointments', { status: 'booked' })).toEqual([visit]);
});
