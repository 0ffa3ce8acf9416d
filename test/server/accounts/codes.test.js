import {
  createWrongCode,
  requestSignInCode,
  SIGN_UP_INPUT,
  verifyPhone,
} from '../../../dev/clinic/accounts.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/domain/time.js';
import { createTestClinic } from '../../support/testClinic.js';

const NOW = Date.parse('2027-02-09T16:00Z');
const EMAIL = 'pat.lee+pt@example.com';
const UNKNOWN_EMAIL = 'nobody@example.com';
const UNKNOWN_PHONE = '+12025550199';
const EARLIER_LOGIN = { auth_time: (NOW - MINUTE_MS) / SECOND_MS };

let clinic, patient;

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow(NOW);
  patient = await clinic.addPatient({ email: EMAIL });
});

const requestCode = address => clinic.call(null, 'accounts.requestSignInCode', { address });

const submitCode = (code, address = EMAIL) =>
  clinic.call(null, 'accounts.signInWithCode', { address, code });

const signInByCode = async address => submitCode(await requestSignInCode(clinic, address), address);

const getTokenUid = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;

/** Resolves to 'ok' or the refusal reason. A request that lost every lock conflict is sent again. */
const sendUntilProcessed = sendRequest =>
  sendRequest().then(
    () => 'ok',
    error => (error.reason === 'busy' ? sendUntilProcessed(sendRequest) : error.reason),
  );

const runConcurrently = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, () => sendUntilProcessed(sendRequest)));

describe('requesting a code', () => {
  test('gives known and unknown addresses the same reply', async () => {
    await verifyPhone(clinic, patient);
    const addresses = [EMAIL, UNKNOWN_EMAIL, patient.phone, UNKNOWN_PHONE];
    expect(await Promise.all(addresses.map(requestCode))).toEqual([{}, {}, {}, {}]);
  });

  test('stores neither the code nor the address', async () => {
    const code = await requestSignInCode(clinic, EMAIL);
    const storedText = JSON.stringify(await clinic.listRecords('codes'));
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|example`));
  });

  test("writes in the account's language", async () => {
    const { email } = await clinic.addPatient({ language: 'es' });
    await requestCode(email);
    expect(await clinic.listRecords('devMail')).toMatchObject([
      { subject: 'Su código de Mendstep' },
    ]);
  });

  test('shares one limit among spellings of an address', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode(' Pat.Lee+pt@Example.COM ');
    await expect(requestCode(EMAIL)).rejects.toMatchObject({ reason: 'tooManyCodes' });
  });

  test('sends again after an hour', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode(EMAIL);
    clinic.setNow(NOW + HOUR_MS);
    await requestCode(EMAIL);
    expect(await clinic.listRecords('devMail')).toHaveLength(6);
  });

  test('gives the last send to one of several concurrent requests', async () => {
    for (let index = 0; index < 4; index += 1) await requestCode(EMAIL);
    await runConcurrently(4, () => requestCode(EMAIL));
    expect(await clinic.listRecords('devMail')).toHaveLength(5);
  });

  test('sends no SMS to a number that is not verified', async () => {
    await requestCode(patient.phone);
    expect(await clinic.listRecords('devSms')).toEqual([]);
  });

  test.each([
    [EMAIL, 'mailUnavailable'],
    [UNKNOWN_PHONE, 'smsUnavailable'],
  ])('refuses %s when there is no gateway', async (address, reason) => {
    clinic = createTestClinic({ gateways: { mail: undefined, sms: undefined } });
    await expect(requestCode(address)).rejects.toMatchObject({ reason });
  });

  test('reports a failed mail', async () => {
    vi.spyOn(clinic.gateways.mail, 'send').mockRejectedValue(new Error('HTTP 503'));
    await expect(requestCode(EMAIL)).rejects.toMatchObject({ reason: 'codeNotSent' });
  });

  test('does not reveal a verified number through a failed SMS', async () => {
    await verifyPhone(clinic, patient);
    vi.spyOn(clinic.gateways.sms, 'send').mockRejectedValue(new Error('HTTP 503'));
    expect(await requestCode(patient.phone)).toEqual({});
  });
});

describe('submitting a code', () => {
  test('signs in to the account of the address, however it is spelled', async () => {
    const code = await requestSignInCode(clinic, EMAIL);
    expect(getTokenUid(await submitCode(code, ' Pat.Lee+pt@Example.COM '))).toBe(patient.id);
  });

  test('creates a verified login for a new address', async () => {
    const login = await clinic.auth.getUser(getTokenUid(await signInByCode(UNKNOWN_EMAIL)));
    expect(login).toMatchObject({ email: UNKNOWN_EMAIL, emailVerified: true });
  });

  test('signs in by SMS to a verified number', async () => {
    await verifyPhone(clinic, patient);
    expect(getTokenUid(await signInByCode(patient.phone))).toBe(patient.id);
  });

  test.each([EMAIL, UNKNOWN_EMAIL])('counts a wrong code for %s', async address => {
    const code = createWrongCode(await requestSignInCode(clinic, address));
    const expected = { reason: 'codeWrong', details: { count: 4 } };
    await expect(submitCode(code, address)).rejects.toMatchObject(expected);
  });

  test('refuses the code of another address', async () => {
    const code = await requestSignInCode(clinic, UNKNOWN_EMAIL);
    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'codeExpired' });
  });

  test('accepts a code just under 10 minutes old', async () => {
    const code = await requestSignInCode(clinic, EMAIL);
    clinic.setNow(NOW + 10 * MINUTE_MS - 1);
    expect(getTokenUid(await submitCode(code))).toBe(patient.id);
  });

  test('refuses a code that is 10 minutes old', async () => {
    const code = await requestSignInCode(clinic, EMAIL);
    clinic.setNow(NOW + 10 * MINUTE_MS);
    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'codeExpired' });
  });

  test('accepts the right code on the fifth attempt', async () => {
    const code = await requestSignInCode(clinic, EMAIL);
    for (let index = 0; index < 4; index += 1)
      await submitCode(createWrongCode(code)).catch(() => {});
    expect(getTokenUid(await submitCode(code))).toBe(patient.id);
  });

  test('compares only five of many concurrent guesses', async () => {
    const code = await requestSignInCode(clinic, EMAIL);
    const outcomes = await runConcurrently(10, () => submitCode(createWrongCode(code)));
    expect(outcomes.filter(outcome => outcome === 'codeWrong')).toHaveLength(4);
    await expect(submitCode(code)).rejects.toMatchObject({ reason: 'tooManyCodeAttempts' });
  });

  test('accepts one of several concurrent uses', async () => {
    const code = await requestSignInCode(clinic, EMAIL);
    const outcomes = await runConcurrently(2, () => submitCode(code));
    expect(outcomes.sort()).toEqual(['codeExpired', 'ok']);
  });

  test('refuses a deactivated account', async () => {
    await clinic.db.doc(`users/${patient.id}`).update({ status: 'deactivated' });
    await expect(signInByCode(EMAIL)).rejects.toMatchObject({ reason: 'accountInactive' });
  });

  test('keeps the sessions of a verified address', async () => {
    await signInByCode(EMAIL);
    const { user } = await clinic.call({ ...patient, login: EARLIER_LOGIN }, 'accounts.getProfile');
    expect(user.id).toBe(patient.id);
  });
});

describe('proving a never-verified address', () => {
  beforeEach(() => clinic.auth.updateUser(patient.id, { emailVerified: false }));

  test('replaces the password', async () => {
    const { passwordHash } = await clinic.auth.getUser(patient.id);
    expect(await signInByCode(EMAIL)).toMatchObject({ wasPasswordRemoved: true });
    expect((await clinic.auth.getUser(patient.id)).passwordHash).not.toBe(passwordHash);
  });

  test('ends earlier sessions', async () => {
    await signInByCode(EMAIL);
    const request = clinic.call({ ...patient, login: EARLIER_LOGIN }, 'accounts.getProfile');
    await expect(request).rejects.toMatchObject({ reason: 'sessionEnded' });
  });

  test('ends SMS sign-in', async () => {
    await verifyPhone(clinic, patient);
    await signInByCode(EMAIL);
    expect(await clinic.getRecord('users', patient.id)).toMatchObject({ verifiedPhone: null });
  });

  test('stops an earlier session from completing sign-up', async () => {
    const { uid } = await clinic.auth.createUser({
      email: UNKNOWN_EMAIL,
      password: 'first-password',
    });
    await signInByCode(UNKNOWN_EMAIL);
    const caller = { id: uid, email: UNKNOWN_EMAIL, login: EARLIER_LOGIN };
    const request = clinic.call(caller, 'accounts.completeSignUp', SIGN_UP_INPUT);
    await expect(request).rejects.toMatchObject({ reason: 'sessionEnded' });
  });

  test('is not done by an SMS code', async () => {
    await verifyPhone(clinic, patient);
    await signInByCode(patient.phone);
    expect((await clinic.auth.getUser(patient.id)).emailVerified).toBe(false);
  });
});

test.each([
  ['an unverified email', { email_verified: false }],
  ['an earlier email', { email: UNKNOWN_EMAIL }],
])('a token with %s cannot verify a phone', async (_label, login) => {
  await expect(verifyPhone(clinic, { ...patient, login })).rejects.toThrow('emailUnverified');
});

describe('a change of email after the phone was verified', () => {
  let smsCode;

  beforeEach(async () => {
    await verifyPhone(clinic, patient);
    smsCode = await requestSignInCode(clinic, patient.phone);
    await clinic.auth.updateUser(patient.id, { email: UNKNOWN_EMAIL });
  });

  test('ends SMS sign-in before the profile is read', async () => {
    await expect(submitCode(smsCode, patient.phone)).rejects.toThrow('codeExpired');
  });

  test('clears verifiedPhone when the profile is read', async () => {
    await clinic.call({ ...patient, email: UNKNOWN_EMAIL }, 'accounts.getProfile');
    expect(await clinic.getRecord('users', patient.id)).toMatchObject({ verifiedPhone: null });
  });
});

describe('the audit trail of a code sign-in', () => {
  const listEvents = action => clinic.listRecords('auditEvents', { action });

  test('names the user', async () => {
    await signInByCode(EMAIL);
    expect(await listEvents('accounts.signInWithCode')).toMatchObject([
      { actorId: patient.id, recordId: patient.id, patientIds: [patient.id] },
    ]);
  });

  test('holds only a denial for a deactivated account', async () => {
    await clinic.db.doc(`users/${patient.id}`).update({ status: 'deactivated' });
    await expect(signInByCode(EMAIL)).rejects.toThrow('accountInactive');
    expect(await listEvents('accounts.signInWithCode')).toMatchObject([{ outcome: 'denied' }]);
  });

  test('includes the removal of a password', async () => {
    await clinic.auth.updateUser(patient.id, { emailVerified: false });
    await signInByCode(EMAIL);
    expect(await listEvents('accounts.reclaimLogin')).toMatchObject([{ recordId: patient.id }]);
  });
});
