import { getLogTotals } from '../../domain/monitoring/adherence.js';
import { listUnreviewedKinds } from '../../domain/monitoring/alerts.js';
import { toEpochDay } from '../../domain/monitoring/dates.js';
import { findDropoutSign, getExerciseRows, getTrends } from '../../domain/monitoring/foresight.js';
import {
  getMeanAdherence,
  getPainSeries,
  getWeeklySeries,
} from '../../domain/monitoring/series.js';
import { getWeekStart } from '../../domain/time.js';
import { getHistory, getRollingWindow, loadSummaries } from './summary.js';

/** The model's view of the recent logs: numbers, booleans and day offsets only. */
export const getModelMetrics = async (context, patient) => {
  const { summary, history } = await loadSummaries(context, patient.id);
  const rollingWindow = getRollingWindow(context, patient);
  const getDayOffset = date => toEpochDay(date) - toEpochDay(rollingWindow.today);
  const { adherence, pain } = getTrends(history, rollingWindow);
  const { lastLogDate } = summary.activity;
  const exerciseRows = getExerciseRows(history, rollingWindow);
  return {
    hasOpenPainAlert: summary.therapistIds.some(therapistId =>
      listUnreviewedKinds(summary, therapistId).includes('pain'),
    ),
    adherencePercent: adherence.current,
    previousAdherencePercent: adherence.previous,
    meanPain: pain.current,
    previousMeanPain: pain.previous,
    daysSinceLastLog: lastLogDate && Math.abs(getDayOffset(lastLogDate)),
    hasDropoutSign: findDropoutSign(history, rollingWindow) !== null,
    easeCount: exerciseRows.filter(row => row.suggestion === 'ease').length,
    progressCount: exerciseRows.filter(row => row.suggestion === 'progress').length,
    exercises: exerciseRows.map(({ doneCount, dueCount, usualPain, usualDifficulty }) => ({
      doneCount,
      dueCount,
      usualPain,
      usualDifficulty,
    })),
    days: [...rollingWindow.previousDates, ...rollingWindow.dates].map(date => ({
      dayOffset: getDayOffset(date),
      ...getLogTotals(history, [date]),
    })),
  };
};

/** Figures for all of a patient's plans. `weeks` are the calendar weeks that touch the period. */
export const getPeriodSummary = async (context, patient, { fromDate, toDate }) => {
  const history = await getHistory(context, patient.id);
  const firstWeekStart = getWeekStart(fromDate);
  const weeks = getWeeklySeries(history, getRollingWindow(context, patient).today).filter(
    ({ weekStart }) => weekStart >= firstWeekStart && weekStart <= toDate,
  );
  const painPoints = getPainSeries(history).filter(
    ({ date }) => date >= fromDate && date <= toDate,
  );
  const loggedDates = painPoints.map(point => point.date);
  return {
    adherencePercent: getMeanAdherence(weeks),
    ...getLogTotals(history, loggedDates),
    weeks,
    painPoints,
  };
};
