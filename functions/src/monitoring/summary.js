// Summaries are stored as JSON text: Firestore would index every nested value of a map, up to a
// limit of 40,000 per document, and decodes a large map far more slowly than a string.
import { createRollingWindow } from '../../domain/monitoring/dates.js';
import { EMPTY_HISTORY, getRecentActivity } from '../../domain/monitoring/history.js';
import { getDateInZone } from '../../domain/time.js';
import { syncAdherenceAlerts } from './adherenceAlerts.js';

const EMPTY_ACTIVITY = { days: {}, periods: [], lastLogDate: null, prescribedDisciplines: [] };

const parseHistory = record => (record ? JSON.parse(record.historyJson) : EMPTY_HISTORY);

export const parseSummary = ({ activityJson, ...fields }) => ({
  ...fields,
  activity: activityJson ? JSON.parse(activityJson) : EMPTY_ACTIVITY,
});

export const getRollingWindow = ({ now }, { timezone }) =>
  createRollingWindow(getDateInZone(now, timezone));

export const getHistory = async ({ store }, patientId) =>
  parseHistory(await store.get('histories', patientId));

/** Reads both of a patient's summary documents in one round trip. */
export const loadSummaries = async ({ store }, patientId) => {
  const [summary, history] = await store.getAll([
    ['summaries', patientId],
    ['histories', patientId],
  ]);
  return { summary: parseSummary(summary), history: parseHistory(history) };
};

/** Buffers the changed `history` and everything derived from it. */
export const saveHistory = async (context, summary, history) => {
  const rollingWindow = getRollingWindow(context, summary);
  const activity = getRecentActivity(history, rollingWindow);
  context.store.set('histories', summary.id, {
    patientId: summary.id,
    historyJson: JSON.stringify(history),
  });
  context.store.merge('summaries', summary.id, { activityJson: JSON.stringify(activity) });
  await syncAdherenceAlerts(context, { ...summary, activity }, rollingWindow);
};
