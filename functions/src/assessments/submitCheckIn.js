import { assessMinimumRisk } from '../../domain/checkIns/risk.js';
import { checkInSchema } from '../../domain/checkIns/schema.js';
import { PENDING_TIMEOUT_MS } from '../../domain/checkIns/status.js';
import { listWarningSignIds } from '../../domain/checkIns/warningSigns.js';
import { LIMITS } from '../../domain/limits.js';
import { DAY_MS } from '../../domain/time.js';
import { consumeRateLimit } from '../core/rateLimit.js';
import { getModelMetrics } from '../monitoring/metrics.js';
import { assertCanSelfReport } from './eligibility.js';
import { saveCheckIn } from './latestCheckIn.js';
import { findCreatedRecord, hashInput } from './repeatedRequest.js';
import { raiseWarningSignAlert } from './warningSignReports.js';

const consumeDailyLimit = context =>
  consumeRateLimit(context, {
    key: `checkIns:${context.patient.id}`,
    limit: LIMITS.checkInsPerDay,
    windowMs: DAY_MS,
    reason: 'tooManyCheckIns',
  });

/** Stores the answers and applies the fixed rules. `analyzeCheckIn` calls the model afterward. */
export const submitCheckIn = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'create', recordType: 'checkIn' },
  schema: checkInSchema,
  run: async (context, input) => {
    const { clientId, answers, note } = input;
    const { patient, now } = context;
    context.audit.recordId = clientId;
    assertCanSelfReport(patient);
    const [existingCheckIn, metrics] = await Promise.all([
      findCreatedRecord(context, {
        collection: 'checkIns',
        input,
        conflictReason: 'checkInExists',
      }),
      getModelMetrics(context, patient),
    ]);
    if (existingCheckIn) return existingCheckIn;

    const { minimumRisk, riskRuleIds } = assessMinimumRisk(answers, metrics);
    const checkIn = {
      id: clientId,
      patientId: patient.id,
      answers,
      note,
      language: patient.language,
      minimumRisk,
      riskRuleIds,
      risk: minimumRisk,
      summary: '',
      focusAreas: [],
      status: 'pending',
      failureReason: null,
      attemptCount: 0,
      deadlineAt: now + PENDING_TIMEOUT_MS,
      reviewedAt: null,
      reviewedBy: null,
      createdAt: now,
      inputHash: hashInput(input),
    };
    await Promise.all([consumeDailyLimit(context), saveCheckIn(context, checkIn)]);
    const signIds = listWarningSignIds(answers);
    if (signIds.length > 0) await raiseWarningSignAlert(context, { clientId, signIds });
    return checkIn;
  },
};
