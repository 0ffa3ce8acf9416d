import { createFormat } from '../../functions/domain/format/dates';
import { countDaysBetween } from '../../functions/domain/time';
import i18n from '../config/i18n';

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** The domain's `format`, with the formatters that only screens use. */
export const createTimeFormat = ({ timeZone, language }) => {
  const format = createFormat({ t: i18n.getFixedT(language), timeZone, language });
  const { t, toDate, formatDate, formatTime } = format;

  const formatDateTime = (instant, style = 'weekday') =>
    `${formatDate(instant, style)} · ${formatTime(instant)}`;

  /** "Today", "Yesterday", "Tomorrow", or the date, with its year if that is not the year of `now`. */
  const formatRelativeDay = (value, now = Date.now()) => {
    const [date, today] = [toDate(value), toDate(now)];
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    if (relativeKey) return t(relativeKey);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'medium');
  };

  return { ...format, formatDateTime, formatRelativeDay };
};
