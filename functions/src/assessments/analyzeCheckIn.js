import { buildModelRequest } from '../../domain/checkIns/modelRequest.js';
import { checkInIdSchema } from '../../domain/checkIns/schema.js';
import {
  canStartAttempt,
  completeCheckIn,
  failCheckIn,
  isCurrentAttempt,
  startAttempt,
} from '../../domain/checkIns/status.js';
import { getDateInZone, HOUR_MS } from '../../domain/time.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { raiseAlerts } from '../monitoring/alerts.js';
import { getModelMetrics } from '../monitoring/metrics.js';
import { assertCanSelfReport } from './eligibility.js';
import { saveCheckIn } from './latestCheckIn.js';
import { callModel } from './modelCall.js';
import { getOutcomeSeries } from './outcomeSeries.js';

const ATTEMPTS_PER_HOUR = 20;

const storeResult = async (context, patient, attempt, { reply, failureReason }) => {
  const checkIn = await context.store.get('checkIns', attempt.id);
  if (!isCurrentAttempt(checkIn, attempt.attemptCount, context.now)) return checkIn;

  const finishedCheckIn = reply
    ? completeCheckIn(checkIn, reply)
    : failCheckIn(checkIn, failureReason);
  await saveCheckIn(context, finishedCheckIn);
  if (reply?.risk === 'high') {
    const evidence = { at: context.now, checkInId: checkIn.id };
    await raiseAlerts(context, patient, [{ kind: 'aiRisk', evidence }]);
  }
  return finishedCheckIn;
};

/** Runs one attempt of the model. The app calls it after submitting, and again for Retry. */
export const analyzeCheckIn = {
  roles: ['patient', 'therapist'],
  scope: { collection: 'checkIns', idField: 'checkInId' },
  audit: { verb: 'update', recordType: 'checkIn' },
  schema: checkInIdSchema,
  run: async context => {
    const { patient, record, now } = context;
    if (!canStartAttempt(record, now)) return { checkIn: record, request: null };

    assertCanSelfReport(patient);
    await consumeRateLimit(context, {
      key: `modelAttempts:${patient.id}`,
      limit: ATTEMPTS_PER_HOUR,
      windowMs: HOUR_MS,
    });
    const checkIn = startAttempt(record, now);
    const [metrics, outcomeSeries] = await Promise.all([
      getModelMetrics(context, patient),
      getOutcomeSeries(context, patient.id),
      saveCheckIn(context, checkIn),
    ]);
    const today = getDateInZone(now, patient.timezone);
    return {
      checkIn,
      request: buildModelRequest({ patient, checkIn, metrics, outcomeSeries, today }),
    };
  },
  afterCommit: async (context, { checkIn, request }) => {
    if (!request) return checkIn;
    const result = await callModel(context.gateways.model, request);
    return context.runTransaction(transaction =>
      storeResult(transaction, context.patient, checkIn, result),
    );
  },
};
