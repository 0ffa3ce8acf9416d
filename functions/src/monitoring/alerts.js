import { addEvidence } from '../../domain/monitoring/alerts.js';
import { queuePush } from '../core/outbox.js';

/** One record per patient and kind, so that at most one can be open. */
export const getAlertId = (patientId, kind) => `${patientId}_${kind}`;

/**
 * Opens or reopens the alert of each `{ kind, evidence }` and pushes to the care team. Evidence
 * is identified by its `id`, or else its `checkInId`. Call at most once per transaction.
 */
export const raiseAlerts = async (context, patient, findings) => {
  const { store, now } = context;
  const kinds = [...new Set(findings.map(finding => finding.kind))];
  const alertIds = kinds.map(kind => getAlertId(patient.id, kind));
  const alerts = await store.getMany('alerts', alertIds);
  let hasNewEvidence = false;
  for (const [index, kind] of kinds.entries()) {
    const entries = findings
      .filter(finding => finding.kind === kind)
      .map(({ evidence }) => ({ ...evidence, id: evidence.id ?? evidence.checkInId }));
    const fields = addEvidence(alerts[index], entries, now);
    if (!fields) continue;
    hasNewEvidence = true;
    store.merge('alerts', alertIds[index], { patientId: patient.id, kind, ...fields });
    store.merge('summaries', patient.id, { alertReviewers: { [kind]: [] } });
  }
  if (!hasNewEvidence) return;
  await Promise.all(
    patient.therapistIds.map(userId =>
      queuePush(context, { userId, kind: 'alert', targetId: patient.id }),
    ),
  );
};
