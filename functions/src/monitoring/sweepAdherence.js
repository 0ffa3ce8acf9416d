import { recordSystemEvent } from '../core/audit.js';
import { forEachRecord } from '../core/paging.js';
import { listAdherenceChanges, syncAdherenceAlerts } from './adherenceAlerts.js';
import { getRollingWindow, parseSummary } from './summary.js';

const syncPatient = async (context, patientId) => {
  const summary = parseSummary(await context.store.get('summaries', patientId));
  recordSystemEvent(context, {
    action: 'monitoring.sweepAdherence',
    verb: 'update',
    recordType: 'alert',
    recordId: patientId,
    patientIds: [patientId],
  });
  await syncAdherenceAlerts(context, summary, getRollingWindow(context, summary));
};

/** Updates the alerts of patients who have stopped logging, since no upload does. */
export const sweepAdherence = {
  // UTC: morning in the continental US, when a push can be acted on.
  schedule: 'every day 15:00',
  run: context =>
    forEachRecord(context, context.db.collection('summaries'), {}, async record => {
      const summary = parseSummary(record);
      if (listAdherenceChanges(summary, getRollingWindow(context, summary)).length === 0) return;
      await context.runTransaction(transactionContext =>
        syncPatient(transactionContext, summary.id),
      );
    }),
};
