import {
  countDaysBetween,
  formatCalendarDate,
  formatInstant,
  getDateInZone,
} from '../../functions/domain/time';
import i18n from '../config/i18n';

const DATE_PATTERNS = {
  en: { short: 'MMM D', medium: 'MMM D, YYYY', weekday: 'ddd, MMM D', long: 'dddd, MMMM D' },
  es: { short: 'D MMM', medium: 'D MMM YYYY', weekday: 'ddd D MMM', long: 'dddd, D [de] MMMM' },
};
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** In each formatter, `value` is an instant or YYYY-MM-DD, and `style` a key of DATE_PATTERNS.en. */
export const createTimeFormat = ({ timeZone, language }) => {
  const toDate = value => (typeof value === 'string' ? value : getDateInZone(value, timeZone));

  const formatDate = (value, style = 'medium') =>
    formatCalendarDate(toDate(value), DATE_PATTERNS[language][style], language);

  const formatTime = instant => formatInstant(instant, 'LT', { timeZone, language });

  const formatDateTime = (instant, style = 'weekday') =>
    `${formatDate(instant, style)} · ${formatTime(instant)}`;

  /** "Today", "Yesterday", "Tomorrow", or the date, with its year if that is not the year of `now`. */
  const formatRelativeDay = (value, now = Date.now()) => {
    const [date, today] = [toDate(value), toDate(now)];
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    if (relativeKey) return i18n.t(relativeKey, { lng: language });
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'medium');
  };

  return { timeZone, language, formatDate, formatTime, formatDateTime, formatRelativeDay };
};
