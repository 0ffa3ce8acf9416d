import { isHighPain } from '../../domain/logs/rules.js';
import { findNewPainPairs, getPairId } from '../../domain/monitoring/alerts.js';
import { getAlertId, raiseAlerts } from './alerts.js';
import { loadNeighbors, removeDuplicates } from './neighbors.js';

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
