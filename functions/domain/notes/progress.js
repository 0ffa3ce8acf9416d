import { calculateAdherence, getLogTotals, selectPlans } from '../monitoring/adherence.js';
import { DAYS_PER_WEEK, listDates } from '../monitoring/dates.js';
import { addDays } from '../time.js';

/**
 * From `previousVisitDate` through `visitDate`, or seven days if there was no visit. The previous
 * note could not include its own day's later pain, but it did count that day's adherence target.
 */
export const getSummaryPeriod = ({ visitDate, previousVisitDate }) => {
  const nextDate = addDays(previousVisitDate ?? addDays(visitDate, -DAYS_PER_WEEK), 1);
  const adherenceFromDate = nextDate < visitDate ? nextDate : visitDate;
  return { fromDate: previousVisitDate ?? nextDate, adherenceFromDate, toDate: visitDate };
};

/** Adherence and pain in one discipline. The weekly target is prorated to the days with a plan. */
export const summarizeProgress = (history, { discipline, fromDate, adherenceFromDate, toDate }) => {
  const activity = selectPlans(history, [{ discipline }]);
  const dates = listDates(fromDate, toDate);
  const {
    doneCount,
    dueCount: weeklyCount,
    planDayCount,
  } = calculateAdherence(activity, listDates(adherenceFromDate, toDate));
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
