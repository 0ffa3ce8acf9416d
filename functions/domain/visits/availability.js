// Availability is wall-clock time in the therapist's zone:
// `{ windows: [{ weekday, start: 'HH:mm', end: 'HH:mm' }], blockedDates: ['YYYY-MM-DD'] }`.
import { listDates } from '../monitoring/dates.js';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toZonedMoment,
  getStartOfDate,
  getWeekday,
} from '../time.js';
import { mergeIntervals } from './intervals.js';

/** In display order; 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const MAX_WINDOWS_PER_DAY = 6;
export const MAX_BLOCKED_DATES = 366;
export const END_OF_DAY = '24:00';

const QUARTER_HOUR_PATTERN = /^(([01]\d|2[0-3]):(00|15|30|45)|24:00)$/;

const isQuarterHour = time => typeof time === 'string' && QUARTER_HOUR_PATTERN.test(time);

/** Returns the reason why `start` to `end` cannot join the same day's `otherWindows`, or null. */
export const getWindowErrorReason = ({ start, end }, otherWindows = []) => {
  if (!isQuarterHour(start) || !isQuarterHour(end)) return 'windowNotQuarterHour';
  if (end <= start) return 'windowEndBeforeStart';
  if (otherWindows.some(other => start < other.end && other.start < end)) return 'windowsOverlap';
  return null;
};

/** Reads a client-written availability document, or null, and drops its malformed windows. */
export const parseAvailability = stored => ({
  windows: (stored?.windows ?? []).filter(entry => entry && !getWindowErrorReason(entry)),
  blockedDates: stored?.blockedDates ?? [],
});

const toInstant = (time, { date, startAt, endAt }, timeZone) => {
  const [hour, minute] = time.split(':').map(Number);
  // A day without a clock change needs no zone lookup.
  if (endAt - startAt === DAY_MS) return startAt + hour * HOUR_MS + minute * MINUTE_MS;
  const zoned = toZonedMoment(`${date} ${time}`, timeZone);
  // moment reads a skipped 02:30 as 03:30, but the window's boundary is the clock change at 03:00.
  const isSkipped = zoned.hour() !== hour % 24;
  return (isSkipped ? zoned.startOf('hour') : zoned).valueOf();
};

/** `{ date, weekday, startAt, endAt }` of each date from `fromDate` to `toDate`. */
const listDays = ({ fromDate, toDate, timeZone }) => {
  const dates = listDates(fromDate, addDays(toDate, 1));
  const midnights = dates.map(date => getStartOfDate(date, timeZone));
  return dates.slice(0, -1).map((date, index) => ({
    date,
    weekday: getWeekday(date),
    startAt: midnights[index],
    endAt: midnights[index + 1],
  }));
};

/** The therapist's working intervals in `range`: `{ fromDate, toDate, timeZone }`. */
export const listWorkingIntervals = ({ windows, blockedDates }, range) => {
  const listIntervalsOnDay = day =>
    windows
      .filter(entry => entry.weekday === day.weekday)
      .map(({ start, end }) => ({
        startAt: toInstant(start, day, range.timeZone),
        endAt: toInstant(end, day, range.timeZone),
      }));
  const days = listDays(range).filter(({ date }) => !blockedDates.includes(date));
  return mergeIntervals(days.flatMap(listIntervalsOnDay));
};
