import { randomUUID } from 'node:crypto';
import { warningSignReportSchema } from '../../domain/checkIns/schema.js';
import { HOUR_MS } from '../../domain/time.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { raiseAlerts } from '../monitoring/alerts.js';
import { assertCanSelfReport } from './eligibility.js';

// Separate from the check-in limit, so that reaching that limit cannot block a warning sign.
const REPORTS_PER_HOUR = 30;

/** Alerts the care team to those of `signIds` not yet reported for the check-in `clientId`. */
export const raiseWarningSignAlert = async (context, { clientId, signIds }) => {
  const { store, patient, now } = context;
  const lastReport = await store.get('warningSignReports', patient.id);
  const reportedIds = lastReport?.clientId === clientId ? lastReport.signIds : [];
  const newSignIds = signIds.filter(signId => !reportedIds.includes(signId));
  if (newSignIds.length === 0) return;

  store.set('warningSignReports', patient.id, {
    patientId: patient.id,
    clientId,
    signIds: [...reportedIds, ...newSignIds],
  });
  const evidence = { id: randomUUID(), at: now, signIds: newSignIds };
  await raiseAlerts(context, patient, [{ kind: 'warningSign', evidence }]);
};

/** Called as soon as a sign is chosen: a patient who calls 911 never finishes the check-in. */
export const reportWarningSigns = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'create', recordType: 'alert' },
  schema: warningSignReportSchema,
  run: async (context, input) => {
    assertCanSelfReport(context.patient);
    await consumeRateLimit(context, {
      key: `warningSigns:${context.patient.id}`,
      limit: REPORTS_PER_HOUR,
      windowMs: HOUR_MS,
    });
    await raiseWarningSignAlert(context, input);
    return { signIds: input.signIds };
  },
};
