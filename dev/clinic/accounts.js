import { isEmailAddress } from '../../functions/domain/accounts/codes.js';
import { CONSENT_VERSION } from '../../functions/domain/accounts/consents.js';

export const SIGN_UP_INPUT = {
  name: 'Pat Lee',
  dob: '1960-03-15',
  phone: '(202) 555-0143',
  disciplines: ['PT'],
  timezone: 'America/New_York',
  language: 'en',
  consents: { telehealth: true, data: true },
  consentVersion: CONSENT_VERSION,
};

/** The code in the latest stand-in mail or SMS to `address`. */
export const readLatestCode = async (clinic, address) => {
  const collection = isEmailAddress(address) ? 'devMail' : 'devSms';
  const messages = await clinic.listRecords(collection, { to: address });
  const [latest] = messages.sort((first, second) => second.at - first.at);
  return latest.body.match(/\d{6}/)[0];
};

export const requestSignInCode = async (clinic, address) => {
  await clinic.call(null, 'accounts.requestSignInCode', { address });
  return readLatestCode(clinic, address);
};

export const verifyPhone = async (clinic, user) => {
  await clinic.call(user, 'accounts.requestPhoneCode');
  await clinic.call(user, 'accounts.verifyPhone', {
    code: await readLatestCode(clinic, user.phone),
  });
};

export const setConsent = (clinic, patient, kind, isGiven) =>
  clinic.call(patient, 'accounts.setConsent', { kind, isGiven, version: CONSENT_VERSION });

export const createWrongCode = code => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
