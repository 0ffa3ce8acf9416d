import { calculateProratedAdherence, getLogTotals, selectPlans } from '../monitoring/adherence.js';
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

/** Adherence and pain in one discipline. */
export const summarizeProgress = (history, { discipline, fromDate, adherenceFromDate, toDate }) => {
  const activity = selectPlans(history, [{ discipline }]);
  const dates = listDates(fromDate, toDate);
  const dailyPain = dates
    .map(date => getLogTotals(activity, [date]).meanPain)
    .filter(pain => pain !== null);
  const pain = {
    mean: getLogTotals(activity, dates).meanPain,
    worstDay: Math.max(...dailyPain),
    latestDay: dailyPain[dailyPain.length - 1],
  };
  return {
    adherence: calculateProratedAdherence(activity, listDates(adherenceFromDate, toDate)),
    pain: dailyPain.length > 0 ? pain : null,
  };
};
