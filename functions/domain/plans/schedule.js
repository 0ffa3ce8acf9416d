import { DAYS_PER_WEEK } from '../monitoring/dates.js';
import { countDaysBetween } from '../time.js';

// Day offsets from `firstPrescribedDate`, indexed by the sessions left after the daily ones.
const DAY_OFFSETS = [[], [0], [0, 3], [0, 2, 4], [0, 1, 3, 5], [0, 1, 2, 4, 5], [0, 1, 2, 3, 4, 5]];

/** How many times `item` is due on `date`: 0, 1 or 2. Does not check the plan's own dates. */
export const countDueOnDate = ({ timesPerWeek, firstPrescribedDate }, date) => {
  const elapsedDays = countDaysBetween(firstPrescribedDate, date);
  if (elapsedDays < 0) return 0;
  const dailyCount = Math.floor(timesPerWeek / DAYS_PER_WEEK);
  const offsets = DAY_OFFSETS[timesPerWeek % DAYS_PER_WEEK];
  return offsets.includes(elapsedDays % DAYS_PER_WEEK) ? dailyCount + 1 : dailyCount;
};

export const isPlanInForce = ({ effectiveFrom, effectiveTo }, date) =>
  effectiveFrom <= date && (effectiveTo === null || date <= effectiveTo);

/** True for a plan in force or yet to start. `status` alone lags until the expiry sweep runs. */
export const isPlanActive = ({ status, endDate }, date) =>
  status === 'active' && (endDate === null || date <= endDate);
