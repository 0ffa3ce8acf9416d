import { isPlanInForce } from '../plans/schedule.js';
import { addDays, getWeekStart } from '../time.js';
import { calculateAdherence, getLogTotals } from './adherence.js';
import { DAYS_PER_WEEK, listDates } from './dates.js';
import { calculateMean } from './statistics.js';

const listEffectivePeriods = activity =>
  activity.periods.filter(period => isPlanInForce(period, period.effectiveFrom));

/** Calendar weeks from the first plan to the week of `today`. */
export const getWeeklySeries = (activity, today) => {
  const [firstPeriod] = listEffectivePeriods(activity);
  if (!firstPeriod || firstPeriod.effectiveFrom > today) return [];

  const currentWeekStart = getWeekStart(today);
  const allDates = listDates(
    getWeekStart(firstPeriod.effectiveFrom),
    addDays(currentWeekStart, DAYS_PER_WEEK - 1),
  );
  return Array.from({ length: allDates.length / DAYS_PER_WEEK }, (_, weekIndex) => {
    const dates = allDates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK);
    const { planDayCount, ...adherence } = calculateAdherence(activity, dates);
    const isPartlyCovered = planDayCount > 0 && planDayCount < DAYS_PER_WEEK;
    return {
      weekStart: dates[0],
      ...adherence,
      meanPain: getLogTotals(activity, dates).meanPain,
      isPartial: isPartlyCovered || dates[0] === currentWeekStart,
    };
  });
};

/** Mean percent of the full weeks that had a plan, or null when there is none. */
export const getMeanAdherence = weeks => {
  const percents = weeks
    .filter(week => week.percent !== null && !week.isPartial)
    .map(week => week.percent);
  return percents.length === 0 ? null : Math.round(calculateMean(percents));
};

/** Mean pain of each day that has logs, as `{ date, value }`, oldest first. */
export const getPainSeries = activity =>
  Object.keys(activity.days)
    .sort()
    .map(date => ({ date, value: getLogTotals(activity, [date]).meanPain }))
    .filter(point => point.value !== null);

/** The plan versions that have taken effect, oldest first. */
export const getPlanChanges = (activity, today) =>
  listEffectivePeriods(activity)
    .filter(period => period.effectiveFrom <= today)
    .map(({ effectiveFrom, discipline, version, weeklyCount }) => ({
      date: effectiveFrom,
      discipline,
      version,
      weeklyCount,
    }));
