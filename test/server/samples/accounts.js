import { randomUUID } from 'node:crypto';
import { readLatestCode, requestSignInCode, SIGN_UP_INPUT } from '../../../dev/clinic/accounts.js';
import { CONSENT_VERSION } from '../../../functions/domain/accounts/consents.js';

let phoneCount = 0;

const createEmail = () => `${randomUUID()}@example.com`;

const assignUniquePhone = async ({ clinic, caller }) => {
  phoneCount += 1;
  const phone = `+1202555${1000 + phoneCount}`;
  await clinic.call(caller, 'accounts.updateProfile', { phone });
  return phone;
};

export default {
  completeSignUp: async () => SIGN_UP_INPUT,
  deleteAccount: async () => ({}),
  endEarlierSessions: async () => ({}),
  getCareTeam: async () => ({}),
  getProfile: async () => ({}),
  listAccessEvents: async () => ({}),
  listConsentEvents: async () => ({}),
  requestPhoneCode: async fixture => {
    await assignUniquePhone(fixture);
    return {};
  },
  requestSignInCode: async () => ({ address: createEmail(), language: 'en' }),
  setConsent: async () => ({ kind: 'data', isGiven: false, version: CONSENT_VERSION }),
  signInWithCode: async ({ clinic }) => {
    const address = createEmail();
    return { address, code: await requestSignInCode(clinic, address) };
  },
  updateProfile: async () => ({ name: 'Robin Hale', timezone: 'America/Chicago' }),
  verifyPhone: async ({ clinic, caller }) => {
    const phone = await assignUniquePhone({ clinic, caller });
    await clinic.call(caller, 'accounts.requestPhoneCode');
    return { code: await readLatestCode(clinic, phone) };
  },
};
