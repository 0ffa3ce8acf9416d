import { MINUTE_MS } from '../time.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_HOUR = 5;

/** An address is an email address or a phone number. Any letter or "@" means the former. */
export const isEmailAddress = address => /[@a-z]/i.test(address);

export const extractDigits = text => text.normalize('NFKC').replace(/\D/g, '');
