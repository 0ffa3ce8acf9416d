import { findBestLanguageTag, getTimeZone } from 'react-native-localize';
import { LANGUAGES } from '../../functions/domain/people';
import { isValidTimeZone } from '../../functions/domain/time';

export const getDeviceLanguage = () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

/** Null when the device reports a zone that is not in the IANA database, such as "GMT+05:00". */
export const getDeviceTimeZone = () => {
  const timeZone = getTimeZone();
  return isValidTimeZone(timeZone) ? timeZone : null;
};
