import { readLatestCode, verifyPhone } from '../../../dev/clinic/accounts.js';
import { CONSENT_VERSION } from '../../../functions/domain/accounts/consents.js';
import { createTestClinic } from '../../support/testClinic.js';

let clinic, patient, therapist;

beforeEach(async () => {
  clinic = createTestClinic();
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
});

const updateProfile = (user, changes) => clinic.call(user, 'accounts.updateProfile', changes);

const getStoredUser = user => clinic.getRecord('users', user.id);

describe('getProfile', () => {
  test('returns null before sign-up is complete', async () => {
    expect(await clinic.call({ id: 'newcomer' }, 'accounts.getProfile')).toEqual({ user: null });
  });

  test('restores a missing role claim', async () => {
    await clinic.auth.setCustomUserClaims(patient.id, {});
    await clinic.call({ ...patient, login: { role: undefined } }, 'accounts.getProfile');
    expect((await clinic.auth.getUser(patient.id)).customClaims).toEqual({ role: 'patient' });
  });

  test('stores an address that was changed through Firebase', async () => {
    const email = 'new@example.com';
    await clinic.auth.updateUser(patient.id, { email });
    await clinic.call({ ...patient, email }, 'accounts.getProfile');
    expect(await getStoredUser(patient)).toMatchObject({ email });
  });

  test('ignores the address of a stale token', async () => {
    await clinic.call({ ...patient, email: 'old@example.com' }, 'accounts.getProfile');
    expect(await getStoredUser(patient)).toMatchObject({ email: patient.email });
  });
});

describe('updateProfile', () => {
  test('changes only the named fields', async () => {
    const storedUser = await getStoredUser(patient);
    await updateProfile(patient, { language: 'es', role: 'support', therapistIds: [therapist.id] });
    expect(await getStoredUser(patient)).toEqual({ ...storedUser, language: 'es' });
  });

  test("refuses a change to a therapist's disciplines", async () => {
    await expect(updateProfile(therapist, { disciplines: ['SLP'] })).rejects.toMatchObject({
      reason: 'accessDenied',
    });
  });

  test("refuses to clear a patient's phone", async () => {
    await expect(updateProfile(patient, { phone: '' })).rejects.toMatchObject({
      reason: 'required',
    });
  });

  test("clears a therapist's phone", async () => {
    await updateProfile(therapist, { phone: '202 555 0188' });
    await updateProfile(therapist, { phone: '' });
    expect(await getStoredUser(therapist)).toMatchObject({ phone: null });
  });

  test('refuses a birth date in the future', async () => {
    await expect(updateProfile(patient, { dob: '2190-01-01' })).rejects.toMatchObject({
      reason: 'birthDateInFuture',
    });
  });
});

describe('phone verification', () => {
  test('survives saving the same number in another format', async () => {
    await verifyPhone(clinic, patient);
    await updateProfile(patient, { phone: '(202) 555-0143' });
    expect(await getStoredUser(patient)).toMatchObject({ verifiedPhone: '+12025550143' });
  });

  test('ends when the number changes', async () => {
    await verifyPhone(clinic, patient);
    await updateProfile(patient, { phone: '(202) 555-0188' });
    expect(await getStoredUser(patient)).toMatchObject({ verifiedPhone: null });
  });

  test('refuses a code that was sent to the previous number', async () => {
    await clinic.call(patient, 'accounts.requestPhoneCode');
    const code = await readLatestCode(clinic, patient.phone);
    await updateProfile(patient, { phone: '(202) 555-0188' });
    await expect(clinic.call(patient, 'accounts.verifyPhone', { code })).rejects.toMatchObject({
      reason: 'codeExpired',
    });
  });

  test('refuses a number that another account has verified', async () => {
    await verifyPhone(clinic, patient);
    const spouse = await clinic.addPatient({ phone: patient.phone });
    await expect(verifyPhone(clinic, spouse)).rejects.toMatchObject({ reason: 'phoneInUse' });
  });

  test('limits the codes of one user across numbers', async () => {
    for (let index = 0; index < 5; index += 1) {
      await clinic.call(patient, 'accounts.requestPhoneCode');
      await updateProfile(patient, { phone: `+1202555015${index}` });
    }
    await expect(clinic.call(patient, 'accounts.requestPhoneCode')).rejects.toMatchObject({
      reason: 'tooManyCodes',
    });
  });

  test('needs a number', async () => {
    await expect(verifyPhone(clinic, therapist)).rejects.toMatchObject({ reason: 'phoneMissing' });
  });
});

test('getCareTeam returns credentials without contact details', async () => {
  await clinic.assign(therapist, patient);
  const { therapists } = await clinic.call(patient, 'accounts.getCareTeam');
  expect(therapists).toMatchObject([{ name: therapist.name, licenseStates: ['NY'] }]);
  expect(therapists[0]).not.toHaveProperty('email');
});

test("endEarlierSessions refuses another device's token", async () => {
  await clinic.call(patient, 'accounts.endEarlierSessions');
  const request = clinic.call({ ...patient, login: { auth_time: 1 } }, 'accounts.getProfile');
  await expect(request).rejects.toMatchObject({ reason: 'sessionEnded' });
});

describe('naming a guardian after sign-up', () => {
  const MINOR_DETAILS = { dob: '2020-01-01', guardianName: 'Jo Lee' };

  test('is refused without their consent', async () => {
    await expect(updateProfile(patient, MINOR_DETAILS)).rejects.toThrow('guardianConsentRequired');
  });

  test('records both consents as theirs', async () => {
    await updateProfile(patient, { ...MINOR_DETAILS, consentVersion: CONSENT_VERSION });
    const expected = { guardianName: 'Jo Lee', isGiven: true, version: CONSENT_VERSION };
    expect(await clinic.listRecords('consentEvents')).toMatchObject([expected, expected]);
  });
});
