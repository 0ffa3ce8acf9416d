// Calendar arithmetic for per-patient and per-day loops, where moment's parsing would dominate.
// Inputs are validated YYYY-MM-DD strings, read as UTC so that no time zone can shift them.
import { DAY_MS } from '../time.js';

export const DAYS_PER_WEEK = 7;

/** Days since 1970-01-01. */
export const toEpochDay = date => Date.parse(`${date}T00:00:00Z`) / DAY_MS;

const toCalendarDate = epochDay => new Date(epochDay * DAY_MS).toISOString().slice(0, 10);

/** Both bounds are inclusive. Empty when `toDate` is before `fromDate`. */
export const listDates = (fromDate, toDate) => {
  const firstDay = toEpochDay(fromDate);
  const length = Math.max(0, toEpochDay(toDate) - firstDay + 1);
  return Array.from({ length }, (_, index) => toCalendarDate(firstDay + index));
};

/** `dates` is today and the six days before; `previousDates` is the seven days before those. */
export const createRollingWindow = today => {
  const firstDate = toCalendarDate(toEpochDay(today) - 2 * DAYS_PER_WEEK + 1);
  const allDates = listDates(firstDate, today);
  return {
    today,
    firstDate,
    dates: allDates.slice(DAYS_PER_WEEK),
    previousDates: allDates.slice(0, DAYS_PER_WEEK),
  };
};
