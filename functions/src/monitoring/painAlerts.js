import { compareLogs, isHighPain } from '../../domain/logs/rules.js';
import { findNewPainPairs, getPairId } from '../../domain/monitoring/alerts.js';
import { getAlertId, raiseAlerts } from './alerts.js';

const removeDuplicates = logs => [...new Map(logs.map(log => [log.id, log])).values()];

// `recentLogs` is the tail of all logs, so one earlier log of the exercise implies the rest.
const hasNeighborsIn = (recentLogs, log) =>
  recentLogs.some(
    other =>
      other.id !== log.id && other.exerciseId === log.exerciseId && compareLogs(other, log) < 0,
  );

/** Stored logs, including those adjacent to each of `logs`, overall and within its exercise. */
const loadNeighbors = async ({ db, store, patient }, { recentLogs }, logs) => {
  const uncoveredLogs = logs.filter(log => !hasNeighborsIn(recentLogs, log));
  if (uncoveredLogs.length === 0) return recentLogs;

  const instants = uncoveredLogs.map(log => log.loggedAt);
  const [startAt, endAt] = [Math.min(...instants), Math.max(...instants)];
  const patientQuery = db.collection('logs').where('patientId', '==', patient.id);
  const exerciseQueries = [...new Set(uncoveredLogs.map(log => log.exerciseId))].map(exerciseId =>
    patientQuery.where('exerciseId', '==', exerciseId),
  );
  const queries = [
    patientQuery.where('loggedAt', '>=', startAt).where('loggedAt', '<=', endAt),
    ...[patientQuery, ...exerciseQueries].flatMap(query => [
      query.where('loggedAt', '<', startAt).orderBy('loggedAt', 'desc').limit(1),
      query.where('loggedAt', '>', endAt).orderBy('loggedAt').limit(1),
    ]),
  ];
  const results = await Promise.all(queries.map(query => store.query(query)));
  return removeDuplicates([...recentLogs, ...results.flat()]);
};

const raisePainAlert = async (context, pairs) => {
  // Entries of `recentLogs` have no title.
  const untitledLogs = removeDuplicates(pairs.flat()).filter(log => !log.title);
  const storedLogs = await context.store.getMany(
    'logs',
    untitledLogs.map(log => log.id),
  );
  const toEvidenceLog = ({ id, pain, date, title }) => ({
    id,
    pain,
    date,
    title: title ?? storedLogs.find(log => log.id === id).title,
  });
  const findings = pairs.map(pair => ({
    kind: 'pain',
    evidence: { id: getPairId(pair), at: pair[1].loggedAt, logs: pair.map(toEvidenceLog) },
  }));
  await raiseAlerts(context, context.patient, findings);
};

/** `history` is the one from before the upload. */
export const checkPainAfterUpload = async (context, history, newLogs) => {
  const highPainLogs = newLogs.filter(log => isHighPain(log.pain));
  if (highPainLogs.length === 0) return;
  const neighbors = await loadNeighbors(context, history, highPainLogs);
  await raisePainAlert(context, findNewPainPairs(neighbors, [...neighbors, ...newLogs]));
};

const markEvidenceDeleted = async ({ store, patient }, logId) => {
  const alert = await store.get('alerts', getAlertId(patient.id, 'pain'));
  const evidenceLogIds = alert?.evidence.flatMap(entry => entry.logs.map(log => log.id)) ?? [];
  if (!evidenceLogIds.includes(logId)) return;
  store.update('alerts', alert.id, { deletedLogIds: [...(alert.deletedLogIds ?? []), logId] });
};

/** A deletion never closes an alert, but it can make the logs on either side consecutive. */
export const checkPainAfterDeletion = async (context, history, deletedLog) => {
  if (isHighPain(deletedLog.pain)) {
    // Any high-pain log next to this one is already in the evidence.
    await markEvidenceDeleted(context, deletedLog.id);
    return;
  }
  const neighbors = await loadNeighbors(context, history, [deletedLog]);
  const remainingLogs = neighbors.filter(log => log.id !== deletedLog.id);
  await raisePainAlert(context, findNewPainPairs(neighbors, remainingLogs));
};
