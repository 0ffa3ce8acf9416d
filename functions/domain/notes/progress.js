import { calculateAdherence, getLogTotals, selectPlans } from '../monitoring/adherence.js';
import { DAYS_PER_WEEK, listDates } from '../monitoring/dates.js';
import { addDays } from '../time.js';

/** From the day after `previousVisitDate` through `visitDate`; seven days if there was no visit. */
export const getSummaryPeriod = ({ visitDate, previousVisitDate }) => {
  const fromDate = addDays(previousVisitDate ?? addDays(visitDate, -DAYS_PER_WEEK), 1);
  return { fromDate: fromDate < visitDate ? fromDate : visitDate, toDate: visitDate };
};

/** Adherence and pain in one discipline. The weekly target is prorated to the days with a plan. */
export const summarizeProgress = (history, { discipline, fromDate, toDate }) => {
  const activity = selectPlans(history, [{ discipline }]);
  const dates = listDates(fromDate, toDate);
  const { doneCount, dueCount: weeklyCount, planDayCount } = calculateAdherence(activity, dates);
  const dueCount = Math.max(1, Math.round((weeklyCount * planDayCount) / DAYS_PER_WEEK));
  const percent = Math.min(100, Math.round((100 * doneCount) / dueCount));
  const dailyPain = dates
    .map(date => getLogTotals(activity, [date]).meanPain)
    .filter(pain => pain !== null);
  const pain = {
    mean: getLogTotals(activity, dates).meanPain,
    worstDay: Math.max(...dailyPain),
    latestDay: dailyPain[dailyPain.length - 1],
  };
  return {
    adherence: planDayCount > 0 ? { percent, doneCount, dueCount } : null,
    pain: dailyPain.length > 0 ? pain : null,
  };
};
