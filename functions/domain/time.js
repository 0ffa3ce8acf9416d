// The only importer of moment. Instants are epoch milliseconds; dates are YYYY-MM-DD strings.
import moment from 'moment-timezone';
import 'moment/locale/es-us.js';

// Loading a locale file makes it the global default.
moment.locale('en');

const DATE_FORMAT = 'YYYY-MM-DD';
const MOMENT_LOCALES = { en: 'en', es: 'es-us' };
const TYPED_DATE_FORMATS = [
  'YYYY M D',
  'M D YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YYYY',
  'D MMMM YYYY',
];

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const parseDate = date => moment.utc(date, DATE_FORMAT, true);

export const isValidDate = date => parseDate(date).isValid();

export const isValidTimeZone = timeZone => moment.tz.names().includes(timeZone);

/** `value` is an instant, or a wall-clock string ("2027-03-14 09:00") read in `timeZone`. */
export const toZonedMoment = (value, timeZone) => moment.tz(value, timeZone);

export const getDateInZone = (instant, timeZone) =>
  toZonedMoment(instant, timeZone).format(DATE_FORMAT);

export const getStartOfDate = (date, timeZone) => {
  const utcMidnight = Date.parse(date);
  return utcMidnight + moment.tz.zone(timeZone).parse(utcMidnight) * MINUTE_MS;
};

/** 0 is Sunday. */
export const getWeekday = date => new Date(date).getUTCDay();

export const addDays = (date, dayCount) =>
  parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);

export const countDaysBetween = (fromDate, toDate) =>
  parseDate(toDate).diff(parseDate(fromDate), 'days');

export const countYearsBetween = (fromDate, toDate) =>
  parseDate(toDate).diff(parseDate(fromDate), 'years');

/** The Monday on or before `date`. */
export const getWeekStart = date => parseDate(date).startOf('isoWeek').format(DATE_FORMAT);

export const formatInstant = (instant, pattern, { timeZone, language }) =>
  toZonedMoment(instant, timeZone).locale(MOMENT_LOCALES[language]).format(pattern);

export const formatCalendarDate = (date, pattern, language) =>
  parseDate(date).locale(MOMENT_LOCALES[language]).format(pattern);

/**
 * Reads a typed date in US order ("3/15/1960", "03151960") or with an English or Spanish month
 * name. Returns null for anything else, including a two-digit year.
 */
export const parseTypedDate = text => {
  const words = text
    .trim()
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1 $2 $3')
    .replace(/(\d)(st|nd|rd|th)\b/gi, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/\b(of|del?)\b/gi, ' ')
    .replace(/\b0(\d)\b/g, '$1')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const match = Object.values(MOMENT_LOCALES)
    .map(locale => moment.utc(words, TYPED_DATE_FORMATS, locale, true))
    .find(candidate => candidate.isValid());
  return match ? match.format(DATE_FORMAT) : null;
};
