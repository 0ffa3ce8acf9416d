import {
  calculateAdherence,
  getLogTotals,
  getNewPlanDay,
  getPeriodsInForce,
  isResponsibleForPlan,
  selectOwnPlans,
  selectPlans,
} from './adherence.js';
import { findDropoutSign, getExerciseRows, getTrends } from './foresight.js';
import { getPainSeries, getPlanChanges, getWeeklySeries } from './series.js';

const selectPlansInForce = (history, today) =>
  selectPlans(history, getPeriodsInForce(history, today));

/** The past seven days and the chart series, for all plans in `history`. */
export const getProgressFigures = (history, rollingWindow) => {
  const { today, dates } = rollingWindow;
  const historyInForce = selectPlansInForce(history, today);
  return {
    today,
    adherence: calculateAdherence(historyInForce, dates),
    newPlanDay: getNewPlanDay(historyInForce, rollingWindow),
    days: dates.map(date => ({ date, logCount: getLogTotals(history, [date]).logCount })),
    weeks: getWeeklySeries(history, today),
    painPoints: getPainSeries(history),
  };
};

// A therapist without a plan in force sees their past plans, or else their colleagues' plans.
const selectTherapistScope = (history, viewer, today) => {
  const ownPeriods = history.periods.filter(period => isResponsibleForPlan(viewer, period));
  if (ownPeriods.length === 0) return history;
  const historyInForce = selectOwnPlans(history, viewer, today);
  return historyInForce.periods.length > 0 ? historyInForce : selectPlans(history, ownPeriods);
};

/** The progress figures for a therapist's own plans, with plan changes and foresight. */
export const getTherapistOverview = (fullHistory, viewer, rollingWindow) => {
  const { today } = rollingWindow;
  const history = selectTherapistScope(fullHistory, viewer, today);
  const historyInForce = selectPlansInForce(history, today);
  return {
    ...getProgressFigures(history, rollingWindow),
    isColleaguePlan: getPeriodsInForce(history, today).some(
      period => !isResponsibleForPlan(viewer, period),
    ),
    planChanges: getPlanChanges(history, today),
    trends: getTrends(historyInForce, rollingWindow),
    dropoutSign: findDropoutSign(historyInForce, rollingWindow),
    exercises: getExerciseRows(history, rollingWindow),
  };
};
