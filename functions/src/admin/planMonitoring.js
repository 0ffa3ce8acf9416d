import { getDateInZone } from '../../domain/time.js';
import { loadSummaries, saveHistory } from '../monitoring/summary.js';

/**
 * Gives `successor` the adherence figure and alerts of the current plans of `therapist`. Only the
 * summaries change; each plan keeps its author.
 */
export const transferPlanMonitoring = async (context, patient, therapist, successor) => {
  const { summary, history } = await loadSummaries(context, patient.id);
  const today = getDateInZone(context.now, patient.timezone);
  const isTransferred = ({ therapistId, discipline, effectiveTo }) =>
    therapistId === therapist.id &&
    successor.disciplines.includes(discipline) &&
    (effectiveTo === null || effectiveTo >= today);
  if (!history.periods.some(isTransferred)) return;

  const periods = history.periods.map(period =>
    isTransferred(period) ? { ...period, therapistId: successor.id } : period,
  );
  await saveHistory(context, summary, { ...history, periods });
};
