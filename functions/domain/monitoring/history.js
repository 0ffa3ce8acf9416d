// A patient's history is the summary that every write keeps current:
//   days:       { [date]: { [discipline]: { count, painSum } } }
//   periods:    one entry per plan version, oldest first
//   recentLogs: the logs of the rolling window, oldest first
import { compareLogs } from '../logs/rules.js';
import { getExerciseTitles } from '../plans/exerciseText.js';
import { calculateSum } from './statistics.js';

// Keeps the stored history under Firestore's 1 MiB document limit.
const MAX_RECENT_LOG_COUNT = 1200;

export const EMPTY_HISTORY = { days: {}, periods: [], recentLogs: [] };

const getDoseKey = ({ sets, reps, holdSec }) => [sets, reps, holdSec].join('/');

const omitKey = (source, omittedKey) =>
  Object.fromEntries(Object.entries(source).filter(([key]) => key !== omittedKey));

/** `sign` is 1 to add the log to its day's totals and -1 to remove it. */
const applyLogToDay = (day = {}, log, sign) => {
  const { count, painSum } = day[log.discipline] ?? { count: 0, painSum: 0 };
  if (count + sign === 0) return omitKey(day, log.discipline);
  return { ...day, [log.discipline]: { count: count + sign, painSum: painSum + sign * log.pain } };
};

const toRecentLog = log => ({
  id: log.id,
  exerciseId: log.exerciseId,
  discipline: log.discipline,
  date: log.date,
  loggedAt: log.loggedAt,
  pain: log.pain,
  difficulty: log.difficulty,
  doseKey: getDoseKey(log.dose),
});

export const addLogs = (history, logs, rollingWindow) => {
  const days = { ...history.days };
  for (const log of logs) days[log.date] = applyLogToDay(days[log.date], log, 1);

  const sortedLogs = [...history.recentLogs, ...logs.map(toRecentLog)].sort(compareLogs);
  // Cut at one index, not filtered by date: a change of time zone must leave no gap in the tail.
  const startIndex = sortedLogs.findIndex(log => log.date >= rollingWindow.firstDate);
  const recentLogs = startIndex === -1 ? [] : sortedLogs.slice(startIndex);
  return { ...history, days, recentLogs: recentLogs.slice(-MAX_RECENT_LOG_COUNT) };
};

export const countAllLogs = ({ days }) =>
  calculateSum(Object.values(days).flatMap(day => Object.values(day).map(({ count }) => count)));

export const removeLog = (history, log) => {
  const day = applyLogToDay(history.days[log.date], log, -1);
  const isDayEmpty = Object.keys(day).length === 0;
  return {
    ...history,
    days: isDayEmpty ? omitKey(history.days, log.date) : { ...history.days, [log.date]: day },
    recentLogs: history.recentLogs.filter(recentLog => recentLog.id !== log.id),
  };
};

const toPeriod = plan => ({
  planId: plan.id,
  discipline: plan.discipline,
  therapistId: plan.therapistId,
  version: plan.version,
  effectiveFrom: plan.effectiveFrom,
  effectiveTo: plan.effectiveTo,
  weeklyCount: calculateSum(plan.items.map(item => item.timesPerWeek)),
  maxTimesPerWeek: Math.max(...plan.items.map(item => item.timesPerWeek)),
  // Only a discipline's newest version is shown exercise by exercise.
  items: (plan.status === 'superseded' ? [] : plan.items).map(item => ({
    exerciseId: item.exerciseId,
    title: getExerciseTitles(item.exercise),
    timesPerWeek: item.timesPerWeek,
    doseKey: getDoseKey(item),
  })),
});

const comparePeriods = (first, second) => {
  if (first.effectiveFrom === second.effectiveFrom) return first.version - second.version;
  return first.effectiveFrom < second.effectiveFrom ? -1 : 1;
};

/** Inserts or replaces the period of each plan version in `plans`. */
export const applyPlans = (history, plans) => {
  const planIds = plans.map(plan => plan.id);
  const otherPeriods = history.periods.filter(period => !planIds.includes(period.planId));
  return { ...history, periods: [...otherPeriods, ...plans.map(toPeriod)].sort(comparePeriods) };
};

/** The fixed-size part of a history that Caseload and the daily sweep read. */
export const getRecentActivity = (history, { firstDate }) => {
  const dates = Object.keys(history.days).sort();
  return {
    lastLogDate: dates[dates.length - 1] ?? null,
    prescribedDisciplines: [...new Set(history.periods.map(period => period.discipline))],
    days: Object.fromEntries(
      dates.filter(date => date >= firstDate).map(date => [date, history.days[date]]),
    ),
    periods: history.periods
      .filter(({ effectiveTo }) => effectiveTo === null || effectiveTo >= firstDate)
      .map(period => omitKey(period, 'items')),
  };
};
