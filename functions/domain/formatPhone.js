import { parsePhoneNumberWithError } from 'libphonenumber-js';

/** Formats a stored E.164 number: "(202) 555-0143", or with its country code outside +1. */
export const formatPhone = phone => {
  const number = parsePhoneNumberWithError(phone);
  return number.countryCallingCode === '1' ? number.formatNational() : number.formatInternational();
};
