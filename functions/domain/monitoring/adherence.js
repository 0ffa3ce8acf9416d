// `activity` is any value with a history's `days` and `periods`.
import { DISCIPLINES } from '../people.js';
import { isPlanInForce } from '../plans/schedule.js';
import { DAYS_PER_WEEK } from './dates.js';
import { roundToTenth } from './statistics.js';

export const LOW_ADHERENCE_PERCENT = 50;

export const isLowAdherence = percent => percent !== null && percent < LOW_ADHERENCE_PERCENT;

export const getPeriodsInForce = (activity, date) =>
  activity.periods.filter(period => isPlanInForce(period, date));

const listDisciplines = periods =>
  DISCIPLINES.filter(discipline => periods.some(period => period.discipline === discipline));

/** Narrows `activity` to the disciplines of `periods`, with all versions of their plans. */
export const selectPlans = (activity, periods) => {
  const disciplines = listDisciplines(periods);
  return {
    ...activity,
    periods: activity.periods.filter(period => disciplines.includes(period.discipline)),
  };
};

/** A plan is its author's. Once they leave the care team, it passes to those of its discipline. */
export const isResponsibleForPlan = ({ therapist, careTeamIds }, plan) =>
  careTeamIds.includes(plan.therapistId)
    ? plan.therapistId === therapist.id
    : therapist.disciplines.includes(plan.discipline);

/** Narrows `activity` to the plans on `date` of `viewer`: `{ therapist, careTeamIds }`. */
export const selectOwnPlans = (activity, viewer, date) =>
  selectPlans(
    activity,
    getPeriodsInForce(activity, date).filter(period => isResponsibleForPlan(viewer, period)),
  );

/** Totals over `dates`, for the disciplines that `activity.periods` cover. */
export const getLogTotals = (activity, dates) => {
  let logCount = 0;
  let painSum = 0;
  for (const discipline of listDisciplines(activity.periods)) {
    for (const date of dates) {
      const totals = activity.days[date]?.[discipline];
      logCount += totals?.count ?? 0;
      painSum += totals?.painSum ?? 0;
    }
  }
  return { logCount, meanPain: logCount === 0 ? null : roundToTenth(painSum / logCount) };
};

const toPercent = (doneCount, dueCount) => {
  const exactPercent = (100 * doneCount) / dueCount;
  // 49.6 raises an alert, so it must not round up to 50.
  const maxPercent = isLowAdherence(exactPercent) ? LOW_ADHERENCE_PERCENT - 1 : 100;
  return Math.min(maxPercent, Math.round(exactPercent));
};

/** `weeklyCount` is the sum of `timesPerWeek`, averaged over the `dates` that had a plan. */
const getAdherenceCounts = (activity, dates) => {
  const periodsInWindow = new Set();
  let planDayCount = 0;
  let weeklyCountSum = 0;
  for (const date of dates) {
    const periods = getPeriodsInForce(activity, date);
    if (periods.length > 0) planDayCount += 1;
    for (const period of periods) {
      periodsInWindow.add(period);
      weeklyCountSum += period.weeklyCount;
    }
  }
  if (planDayCount === 0) return null;

  const { logCount } = getLogTotals({ days: activity.days, periods: [...periodsInWindow] }, dates);
  return { doneCount: logCount, weeklyCount: weeklyCountSum / planDayCount, planDayCount };
};

/** Logs over the seven `dates` against the weekly target. `percent` is null without a plan. */
export const calculateAdherence = (activity, dates) => {
  const counts = getAdherenceCounts(activity, dates);
  if (!counts) return { percent: null, doneCount: 0, dueCount: 0, planDayCount: 0 };
  const { doneCount, weeklyCount, planDayCount } = counts;
  const percent = toPercent(doneCount, weeklyCount);
  return { percent, doneCount, dueCount: Math.round(weeklyCount), planDayCount };
};

/** For any number of `dates`: the target is prorated to those with a plan. Null if none has one. */
export const calculateProratedAdherence = (activity, dates) => {
  const counts = getAdherenceCounts(activity, dates);
  if (!counts) return null;
  const { doneCount, weeklyCount, planDayCount } = counts;
  const dueCount = (weeklyCount * planDayCount) / DAYS_PER_WEEK;
  return { percent: toPercent(doneCount, dueCount), doneCount, dueCount: roundToTenth(dueCount) };
};

/** 1 to 7 during the first week of unbroken plan coverage, otherwise null. */
export const getNewPlanDay = (activity, { dates, previousDates }) => {
  const newestFirst = [previousDates[DAYS_PER_WEEK - 1], ...dates].reverse();
  const coveredDayCount = newestFirst.findIndex(
    date => getPeriodsInForce(activity, date).length === 0,
  );
  return coveredDayCount > 0 ? coveredDayCount : null;
};
