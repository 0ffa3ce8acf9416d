// Fixed heuristics, not validated predictions. Each result carries the figures behind it.
import { HIGH_PAIN_THRESHOLD } from '../logs/rules.js';
import {
  calculateAdherence,
  getLogTotals,
  getPeriodsInForce,
  isLowAdherence,
} from './adherence.js';
import { DAYS_PER_WEEK, toEpochDay } from './dates.js';
import { calculateMedian, calculateSlope, roundToTenth } from './statistics.js';

const TREND = { minPainChange: 1, minAdherenceChange: 20 };
const DROPOUT = { minAdherenceDrop: 35, minOverdueDayCount: 1 };
const EASE = { minLogCount: 2, minPain: 6, minDifficulty: 4.5 };
const PROGRESS = { minLogCount: 4, maxPain: 2, maxDifficulty: 2, minDoneRatio: 0.7 };
const PROJECTION = { minPointCount: 3, minDayCount: 14, pointCount: 6, maxWeekCount: 26 };
const USUAL_LOG_COUNT = 6;

const createTrend = (previous, current, minChange) => {
  if (previous === null || current === null) return { previous, current, direction: null };
  if (roundToTenth(Math.abs(current - previous)) < minChange) {
    return { previous, current, direction: 'steady' };
  }
  return { previous, current, direction: current > previous ? 'rising' : 'falling' };
};

export const createPainTrend = (previous, current) =>
  createTrend(previous, current, TREND.minPainChange);

/** The past seven days against the seven before. `direction` is null if either has no figure. */
export const getTrends = (activity, { dates, previousDates }) => {
  const previousAdherence = calculateAdherence(activity, previousDates);
  return {
    pain: createPainTrend(
      getLogTotals(activity, previousDates).meanPain,
      getLogTotals(activity, dates).meanPain,
    ),
    adherence: createTrend(
      previousAdherence.planDayCount === DAYS_PER_WEEK ? previousAdherence.percent : null,
      calculateAdherence(activity, dates).percent,
      TREND.minAdherenceChange,
    ),
  };
};

/** Whole days with a plan and no log, counted back from yesterday. 0 once today has a log. */
const countInactiveDays = (activity, dates) => {
  const isInactive = date =>
    getPeriodsInForce(activity, date).length > 0 && getLogTotals(activity, [date]).logCount === 0;
  const activeIndex = [...dates].reverse().findIndex(date => !isInactive(date));
  return Math.max(0, activeIndex - 1);
};

/** An early sign of dropping out, or null. Low adherence is an alert instead. */
export const findDropoutSign = (activity, rollingWindow) => {
  const periods = getPeriodsInForce(activity, rollingWindow.today);
  const { previous, current } = getTrends(activity, rollingWindow).adherence;
  if (periods.length === 0 || isLowAdherence(current)) return null;

  const maxTimesPerWeek = Math.max(...periods.map(period => period.maxTimesPerWeek));
  const plannedIntervalDays = Math.ceil(DAYS_PER_WEEK / maxTimesPerWeek);
  const inactiveDayCount = countInactiveDays(activity, rollingWindow.dates);
  if (inactiveDayCount >= plannedIntervalDays + DROPOUT.minOverdueDayCount) {
    return { reason: 'inactive', inactiveDayCount };
  }
  // Today's exercises may be still to come, so a fall of one session day proves nothing.
  const sessionDayPercent = 100 / Math.min(DAYS_PER_WEEK, maxTimesPerWeek);
  const adherenceDrop = previous === null ? 0 : previous - current;
  if (adherenceDrop >= DROPOUT.minAdherenceDrop && adherenceDrop > sessionDayPercent) {
    return { reason: 'falling', previous, current };
  }
  return null;
};

const suggestDoseChange = ({ doneCount, dueCount, usualPain, usualDifficulty }, logs) => {
  const isTooHard = usualPain >= EASE.minPain || usualDifficulty >= EASE.minDifficulty;
  if (logs.length >= EASE.minLogCount && isTooHard) return 'ease';

  const isReady =
    logs.length >= PROGRESS.minLogCount &&
    doneCount >= dueCount * PROGRESS.minDoneRatio &&
    usualPain <= PROGRESS.maxPain &&
    usualDifficulty <= PROGRESS.maxDifficulty &&
    logs.every(log => log.pain < HIGH_PAIN_THRESHOLD);
  return isReady ? 'progress' : null;
};

const createExerciseRow = ({ exerciseId, title, timesPerWeek, doseKey }, planLogs, dates) => {
  const logs = planLogs.filter(log => log.exerciseId === exerciseId);
  // Logs of an earlier dose would repeat a suggestion that the therapist has acted on.
  const currentDoseLogs = logs.filter(log => log.doseKey === doseKey).slice(-USUAL_LOG_COUNT);
  const row = {
    exerciseId,
    title,
    doneCount: logs.filter(log => dates.includes(log.date)).length,
    dueCount: timesPerWeek,
    usualPain: calculateMedian(currentDoseLogs.map(log => log.pain)),
    usualDifficulty: calculateMedian(currentDoseLogs.map(log => log.difficulty)),
  };
  return { ...row, suggestion: suggestDoseChange(row, currentDoseLogs) };
};

/** One row per exercise in force today, with `suggestion` 'ease', 'progress' or null. */
export const getExerciseRows = (history, { today, firstDate, dates }) =>
  getPeriodsInForce(history, today).flatMap(({ discipline, items }) => {
    const planLogs = history.recentLogs.filter(
      log => log.discipline === discipline && log.date >= firstDate,
    );
    return items.map(item => ({ discipline, ...createExerciseRow(item, planLogs, dates) }));
  });

/**
 * Weeks after the latest score until an outcome reaches its meaningful change at its present
 * rate. Null without enough scores, without improvement, or once the change is reached.
 */
export const projectOutcome = ({ baseline, points, betterDirection, meaningfulChange }) => {
  if (meaningfulChange === null) return null;
  const sign = betterDirection === 'higher' ? 1 : -1;
  const gains = points
    .filter(point => point.date >= baseline.date)
    .slice(-PROJECTION.pointCount)
    .map(point => ({ x: toEpochDay(point.date), y: sign * (point.score - baseline.score) }));
  if (gains.length < PROJECTION.minPointCount) return null;

  const latestGain = gains[gains.length - 1];
  if (latestGain.x - gains[0].x < PROJECTION.minDayCount) return null;

  const remainingChange = meaningfulChange - latestGain.y;
  const changePerWeek = calculateSlope(gains) * DAYS_PER_WEEK;
  if (remainingChange <= 0 || changePerWeek <= 0) return null;

  const weekCount = Math.ceil(remainingChange / changePerWeek);
  if (weekCount > PROJECTION.maxWeekCount) return null;
  return {
    weekCount,
    remainingChange: roundToTenth(remainingChange),
    changePerWeek: roundToTenth(changePerWeek),
    pointCount: gains.length,
  };
};
