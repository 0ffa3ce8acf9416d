import { Refusal } from '../../domain/Refusal.js';
import { CODE_LIFETIME_MINUTES, isEmailAddress } from '../../domain/accounts/codes.js';
import { logFailure } from '../core/errors.js';

const TEMPLATES = {
  en: {
    subject: 'Your Mendstep code',
    formatBody: code =>
      `${code} is your Mendstep code. It works for ${CODE_LIFETIME_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this message.`,
  },
  es: {
    subject: 'Su código de Mendstep',
    formatBody: code =>
      `${code} es su código de Mendstep. Sirve por ${CODE_LIFETIME_MINUTES} minutos. No lo comparta. Si no lo pidió, ignore este mensaje.`,
  },
};

export const assertCanDeliver = ({ gateways }, address) => {
  if (isEmailAddress(address)) {
    if (!gateways.mail) throw new Refusal('mailUnavailable');
  } else if (!gateways.sms) {
    throw new Refusal('smsUnavailable');
  }
};

export const deliverCode = async ({ gateways }, { address, code, language }) => {
  const { subject, formatBody } = TEMPLATES[language];
  try {
    if (isEmailAddress(address)) await gateways.mail.send(address, subject, formatBody(code));
    else await gateways.sms.send(address, formatBody(code));
  } catch (error) {
    logFailure('deliverCode', error);
    throw new Refusal('codeNotSent');
  }
};
