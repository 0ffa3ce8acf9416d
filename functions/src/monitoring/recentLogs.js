import { getHistory, getRollingWindow } from './summary.js';

/** The patient's logs of today and the six days before, oldest first, in one document read. */
export const getRecentLogs = async (context, patient) => {
  const { recentLogs } = await getHistory(context, patient.id);
  const { dates } = getRollingWindow(context, patient);
  return recentLogs
    .filter(log => dates.includes(log.date))
    .map(({ id, exerciseId, discipline, date }) => ({ id, exerciseId, discipline, date }));
};
