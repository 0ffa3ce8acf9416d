import { SIGN_UP_INPUT } from '../../../dev/clinic/accounts.js';
import { createTestClinic } from '../../support/testClinic.js';

let clinic, caller;

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow('2027-03-15T02:00Z');
  const { uid, email } = await clinic.auth.createUser({ email: 'pat@example.com' });
  caller = { id: uid, email };
});

const completeSignUp = overrides =>
  clinic.call(caller, 'accounts.completeSignUp', { ...SIGN_UP_INPUT, ...overrides });

test('stores a normalized patient profile', async () => {
  await completeSignUp({ name: '  Pat   Lee ', dob: 'March 15, 1960' });
  expect(await clinic.getRecord('users', caller.id)).toMatchObject({
    role: 'patient',
    name: 'Pat Lee',
    email: 'pat@example.com',
    dob: '1960-03-15',
    phone: '+12025550143',
    consentData: clinic.getNow(),
    consentTelehealth: clinic.getNow(),
  });
});

test('sets the role claim', async () => {
  await completeSignUp();
  expect((await clinic.auth.getUser(caller.id)).customClaims).toEqual({ role: 'patient' });
});

test('ignores fields that only the server may set', async () => {
  const { user } = await completeSignUp({ role: 'support', verifiedPhone: '+12025550143' });
  expect(user).toMatchObject({ role: 'patient', verifiedPhone: null });
});

test('changes nothing when retried', async () => {
  await completeSignUp();
  const { user } = await completeSignUp({ name: 'Someone Else' });
  expect(user.name).toBe('Pat Lee');
  expect(await clinic.listRecords('consentEvents')).toHaveLength(2);
});

test('refuses a missing consent', async () => {
  const request = completeSignUp({ consents: { telehealth: true, data: false } });
  await expect(request).rejects.toMatchObject({ reason: 'consentRequired' });
});

test("needs a guardian until the 18th birthday in the patient's zone", async () => {
  await expect(completeSignUp({ dob: '2009-03-15' })).rejects.toMatchObject({
    reason: 'guardianRequired',
  });
});

test("records a minor's consents as the guardian's", async () => {
  await completeSignUp({ dob: '2015-01-01', guardianName: 'Jo Lee' });
  const expected = { guardianName: 'Jo Lee', isGiven: true, version: SIGN_UP_INPUT.consentVersion };
  expect(await clinic.listRecords('consentEvents')).toMatchObject([expected, expected]);
});

test('drops the guardian of an adult', async () => {
  const { user } = await completeSignUp({ guardianName: 'Jo Lee' });
  expect(user.guardianName).toBeNull();
});

test('ends sessions that began before the one that signed up', async () => {
  await completeSignUp();
  const request = clinic.call({ ...caller, login: { auth_time: 1 } }, 'accounts.getProfile');
  await expect(request).rejects.toMatchObject({ reason: 'sessionEnded' });
});
