import { setConsent, verifyPhone } from '../../../dev/clinic/accounts.js';
import { buildLog } from '../../../dev/clinic/logs.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { bookVisit } from '../../../dev/clinic/visits.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/domain/time.js';
import { createTestClinic } from '../../support/testClinic.js';

const NOW = Date.parse('2027-02-09T16:00Z');

let clinic, patient, therapist;

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow(NOW);
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  await clinic.assign(therapist, patient);
});

const bookTomorrow = () => bookVisit(clinic, therapist, patient, { startAt: NOW + DAY_MS });

const getVisitStatus = async visit => (await clinic.getRecord('appointments', visit.id)).status;

describe('consents', () => {
  const listEvents = async user => (await clinic.call(user, 'accounts.listConsentEvents')).items;

  test.each([
    ['telehealth', 'cancelled'],
    ['data', 'booked'],
  ])('withdrawing %s consent leaves a future visit %s', async (kind, expectedStatus) => {
    const visit = await bookTomorrow();
    await setConsent(clinic, patient, kind, false);
    expect(await getVisitStatus(visit)).toBe(expectedStatus);
  });

  test('withdrawing data consent stops logs', async () => {
    const plan = await prescribePlan(clinic, therapist, patient, {
      templateId: 'knee-replacement',
    });
    await setConsent(clinic, patient, 'data', false);
    const logs = [buildLog(plan, { loggedAt: NOW })];
    const { results } = await clinic.call(patient, 'monitoring.uploadLogs', { logs });
    expect(results).toMatchObject([{ status: 'refused', reason: 'logConsentWithdrawn' }]);
  });

  test('keeps every change, newest first', async () => {
    await setConsent(clinic, patient, 'data', false);
    clinic.setNow(NOW + DAY_MS);
    await setConsent(clinic, patient, 'data', true);
    expect(await listEvents(patient)).toMatchObject([
      { isGiven: true, at: NOW + DAY_MS },
      { isGiven: false, at: NOW },
    ]);
  });

  test('records a repeated request once', async () => {
    await setConsent(clinic, patient, 'data', false);
    await setConsent(clinic, patient, 'data', false);
    expect(await listEvents(patient)).toHaveLength(1);
  });

  test("are the patient's own from age 18", async () => {
    const youngAdult = await clinic.addPatient({ dob: '2009-02-09', guardianName: 'Jo Lee' });
    await setConsent(clinic, youngAdult, 'data', false);
    expect(await listEvents(youngAdult)).toMatchObject([{ guardianName: null }]);
  });
});

describe('listAccessEvents', () => {
  const readLogs = (user, patientId = patient.id) =>
    clinic.call(user, 'monitoring.listLogs', { patientId });
  const listEvents = async () => (await clinic.call(patient, 'accounts.listAccessEvents')).items;

  test('names the reader and no patient', async () => {
    await readLogs(therapist);
    expect(await listEvents()).toEqual([
      {
        id: expect.any(String),
        actorId: therapist.id,
        actorName: therapist.name,
        actorRole: 'therapist',
        verb: 'read',
        recordType: 'log',
        outcome: 'allowed',
        at: NOW,
      },
    ]);
  });

  test('includes a denied request', async () => {
    await readLogs(await clinic.addTherapist()).catch(() => {});
    expect(await listEvents()).toMatchObject([{ outcome: 'denied' }]);
  });

  test("omits the patient's own reads", async () => {
    await readLogs(patient);
    expect(await listEvents()).toEqual([]);
  });

  test("omits reads of another patient's record", async () => {
    const otherPatient = await clinic.addPatient();
    await clinic.assign(therapist, otherPatient);
    await readLogs(therapist, otherPatient.id);
    expect(await listEvents()).toEqual([]);
  });
});

describe('deleteAccount', () => {
  const deleteAccount = user => clinic.call(user, 'accounts.deleteAccount');

  test('needs a sign-in within five minutes', async () => {
    const login = { auth_time: (NOW - 6 * MINUTE_MS) / SECOND_MS };
    await expect(deleteAccount({ ...patient, login })).rejects.toMatchObject({
      reason: 'recentSignInRequired',
    });
  });

  test('removes the login', async () => {
    await deleteAccount(patient);
    await expect(clinic.auth.getUser(patient.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('refuses the still-valid token at once', async () => {
    await deleteAccount(patient);
    await expect(clinic.call(patient, 'accounts.getProfile')).rejects.toMatchObject({
      reason: 'accountInactive',
    });
  });

  test.each(['tickets', 'deviceTokens'])("removes only the user's %s", async collection => {
    await clinic.db.collection(collection).add({ userId: patient.id });
    await clinic.db.collection(collection).add({ userId: therapist.id });
    await deleteAccount(patient);
    expect(await clinic.listRecords(collection)).toMatchObject([{ userId: therapist.id }]);
  });

  test('cancels future visits', async () => {
    const visit = await bookTomorrow();
    await deleteAccount(patient);
    expect(await getVisitStatus(visit)).toBe('cancelled');
  });

  test('keeps the chart', async () => {
    await prescribePlan(clinic, therapist, patient, { templateId: 'knee-replacement' });
    await deleteAccount(patient);
    expect(await clinic.listRecords('plans', { patientId: patient.id })).toHaveLength(1);
  });

  test('frees the verified number', async () => {
    await verifyPhone(clinic, patient);
    await deleteAccount(patient);
    expect(await clinic.listRecords('users', { verifiedPhone: patient.phone })).toEqual([]);
  });

  test('takes a therapist off every care team', async () => {
    await deleteAccount(therapist);
    const expected = { therapistIds: [], primaryTherapistId: null };
    expect(await clinic.getRecord('users', patient.id)).toMatchObject(expected);
  });

  test('is finished by the sweep after a failure', async () => {
    vi.spyOn(clinic.auth, 'deleteUser').mockRejectedValueOnce(new Error('HTTP 503'));
    await deleteAccount(patient);
    await clinic.runSweep('purgeDeletedAccounts');
    await expect(clinic.auth.getUser(patient.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});

test("a therapist's deletion is audited with the patients whose visits it cancelled", async () => {
  await bookTomorrow();
  await clinic.call(therapist, 'accounts.deleteAccount');
  const events = await clinic.listRecords('auditEvents', { action: 'accounts.deleteAccount' });
  expect(events).toMatchObject([{ recordId: therapist.id, patientIds: [patient.id] }]);
});
