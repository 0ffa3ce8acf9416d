import { Refusal } from '../../domain/Refusal.js';
import { canDeleteLog } from '../../domain/logs/rules.js';
import { removeLog } from '../../domain/monitoring/history.js';
import { deleteLogSchema } from '../../domain/monitoring/schema.js';
import { checkPainAfterDeletion } from './painAlerts.js';
import { loadSummaries, saveHistory } from './summary.js';
import { getTombstoneId } from './tombstones.js';

export const deleteLog = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'delete', recordType: 'log' },
  schema: deleteLogSchema,
  run: async (context, { clientId }) => {
    const { store, patient, now } = context;
    context.audit.recordId = clientId;
    const [log, { summary, history }] = await Promise.all([
      store.get('logs', clientId),
      loadSummaries(context, patient.id),
    ]);
    // The tombstone also stops an upload that is still on its way.
    store.set('logTombstones', getTombstoneId(patient.id, clientId), {
      patientId: patient.id,
      deletedAt: now,
    });
    if (log?.patientId !== patient.id) return { clientId };
    if (!canDeleteLog(log, now)) throw new Refusal('logTooOldToDelete');

    store.delete('logs', clientId);
    await Promise.all([
      saveHistory(context, summary, removeLog(history, log)),
      checkPainAfterDeletion(context, history, log),
    ]);
    return { clientId };
  },
};
