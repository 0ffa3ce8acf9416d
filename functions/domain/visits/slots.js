import { LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';
import {
  addDays,
  getDateInZone,
  getStartOfDate,
  HOUR_MS,
  MINUTE_MS,
  toZonedMoment,
} from '../time.js';
import { listWorkingIntervals } from './availability.js';
import { containsInterval, subtractIntervals } from './intervals.js';

export const VISIT_DURATIONS = [30, 45, 60];

export const SLOT_STEP_MINUTES = 15;

const SLOT_STEP_MS = SLOT_STEP_MINUTES * MINUTE_MS;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

export const getEndAt = ({ startAt, durationMin }) => startAt + durationMin * MINUTE_MS;

const getLastBookableDate = (now, timeZone) =>
  addDays(getDateInZone(now, timeZone), LIMITS.bookingDaysAhead);

const getUtcOffset = (instant, timeZone) => toZonedMoment(instant, timeZone).utcOffset();

/** True for the second occurrence of a wall-clock time on the day that clocks go back. */
const isRepeatedTime = (instant, timeZone) => {
  const wallClockTime = toZonedMoment(instant, timeZone).format('YYYY-MM-DD HH:mm');
  return toZonedMoment(wallClockTime, timeZone).valueOf() < instant;
};

/** The therapist's working time, up to the booking limit, that is outside `busyIntervals`. */
export const listFreeIntervals = ({ availability, timeZone, busyIntervals, now }) => {
  const workingIntervals = listWorkingIntervals(availability, {
    fromDate: getDateInZone(now, timeZone),
    toDate: getLastBookableDate(now, timeZone),
    timeZone,
  });
  return subtractIntervals(workingIntervals, [{ startAt: 0, endAt: now }, ...busyIntervals]);
};

/** The starts, from `now` on, at which `durationMin` fits. `timeZone` is the therapist's. */
export const listSlotStarts = (freeIntervals, { durationMin, timeZone, now }) =>
  freeIntervals.flatMap(interval => {
    const starts = [];
    let startAt = Math.ceil(Math.max(interval.startAt, now) / SLOT_STEP_MS) * SLOT_STEP_MS;
    while (getEndAt({ startAt, durationMin }) <= interval.endAt) {
      starts.push(startAt);
      startAt += SLOT_STEP_MS;
    }
    const doClocksGoBack =
      getUtcOffset(interval.startAt - HOUR_MS, timeZone) > getUtcOffset(interval.endAt, timeZone);
    return doClocksGoBack ? starts.filter(start => !isRepeatedTime(start, timeZone)) : starts;
  });

/** Throws a Refusal unless `availability` offers `slot`. Does not check for other visits. */
export const assertSlotOffered = (slot, { availability, timeZone, now }) => {
  const { startAt } = slot;
  if (startAt < now) throw new Refusal('slotInPast');
  const date = getDateInZone(startAt, timeZone);
  if (date > getLastBookableDate(now, timeZone)) {
    throw new Refusal('slotTooFarAhead', { max: LIMITS.bookingDaysAhead });
  }
  const endAt = getEndAt(slot);
  const workingIntervals = listWorkingIntervals(availability, {
    fromDate: date,
    toDate: getDateInZone(endAt, timeZone),
    timeZone,
  });
  const isOffered =
    startAt % SLOT_STEP_MS === 0 &&
    !isRepeatedTime(startAt, timeZone) &&
    workingIntervals.some(interval => containsInterval(interval, { startAt, endAt }));
  if (!isOffered) throw new Refusal('slotNotOffered');
};

/** Groups sorted `starts` by their date in the viewer's `timeZone`: `[{ date, starts }]`. */
export const groupStartsByDate = (starts, timeZone) => {
  const days = [];
  let nextDayStartAt = 0;
  for (const startAt of starts) {
    if (startAt >= nextDayStartAt) {
      const date = getDateInZone(startAt, timeZone);
      nextDayStartAt = getStartOfDate(addDays(date, 1), timeZone);
      days.push({ date, starts: [] });
    }
    days[days.length - 1].starts.push(startAt);
  }
  return days;
};

const getDayPeriod = (instant, timeZone) => {
  const hour = toZonedMoment(instant, timeZone).hour();
  if (hour < AFTERNOON_START_HOUR) return 'morning';
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
};

/** Groups one day's `starts` as `[{ period, starts }]`, leaving out empty periods. */
export const groupStartsByPeriod = (starts, timeZone) =>
  ['morning', 'afternoon', 'evening']
    .map(period => ({
      period,
      starts: starts.filter(startAt => getDayPeriod(startAt, timeZone) === period),
    }))
    .filter(group => group.starts.length > 0);
