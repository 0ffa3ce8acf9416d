import { formatCalendarDate, formatInstant, getDateInZone } from '../time.js';

const DATE_PATTERNS = {
  en: { short: 'MMM D', medium: 'MMM D, YYYY', weekday: 'ddd, MMM D', long: 'dddd, MMMM D' },
  es: { short: 'D MMM', medium: 'D MMM YYYY', weekday: 'ddd D MMM', long: 'dddd, D [de] MMMM' },
};

/**
 * Builds the `format` parameter of this directory's functions; `t` is an i18next translator.
 * `formatDate` takes an instant or YYYY-MM-DD, and a key of DATE_PATTERNS.en.
 */
export const createFormat = ({ t, timeZone, language }) => {
  const toDate = value => (typeof value === 'string' ? value : getDateInZone(value, timeZone));
  const formatDate = (value, style = 'medium') =>
    formatCalendarDate(toDate(value), DATE_PATTERNS[language][style], language);
  const formatTime = instant => formatInstant(instant, 'LT', { timeZone, language });
  return { t, timeZone, language, toDate, formatDate, formatTime };
};

export const formatZonedTime = (instant, format) => formatInstant(instant, 'LT z', format);

export const formatTimestamp = (instant, format) =>
  `${format.formatDate(instant)}, ${formatZonedTime(instant, format)}`;
