import { summarizeOutcomes } from '../../domain/notes/header.js';
import { getSummaryPeriod, summarizeProgress } from '../../domain/notes/progress.js';
import { getDateInZone } from '../../domain/time.js';
import { visitIdSchema } from '../../domain/visits/schema.js';
import { getOutcomeSeries } from '../assessments/outcomeSeries.js';
import { getHistory } from '../monitoring/summary.js';
import { VISIT_SCOPE } from '../visits/parties.js';

/** The latest earlier visit in the same discipline whose `field` equals `value`. */
const findPreviousVisit = async ({ db, store, record: visit }, field, value) => {
  const [previousVisit] = await store.query(
    db
      .collection('appointments')
      .where('patientId', '==', visit.patientId)
      .where('discipline', '==', visit.discipline)
      .where(field, '==', value)
      .where('startAt', '<', visit.startAt)
      .orderBy('startAt', 'desc')
      .limit(1),
  );
  return previousVisit ?? null;
};

export const getProgressSummary = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'read', recordType: 'progress' },
  schema: visitIdSchema,
  run: async context => {
    const { record: visit, patient } = context;
    const [previousVisit, history, outcomeSeries] = await Promise.all([
      findPreviousVisit(context, 'status', 'completed'),
      getHistory(context, patient.id),
      getOutcomeSeries(context, patient.id),
    ]);
    const period = getSummaryPeriod({
      visitDate: getDateInZone(visit.startAt, patient.timezone),
      previousVisitDate: previousVisit && getDateInZone(previousVisit.startAt, patient.timezone),
    });
    return {
      ...period,
      ...summarizeProgress(history, { ...period, discipline: visit.discipline }),
      hasPreviousVisit: previousVisit !== null,
      hasDataConsent: Boolean(patient.consentData),
      diagnosisCodes: patient.diagnosisCodes,
      outcomes: summarizeOutcomes(outcomeSeries, period.toDate),
    };
  },
};

export const getPreviousPlan = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'read', recordType: 'note' },
  schema: visitIdSchema,
  run: async context => {
    const previousVisit = await findPreviousVisit(context, 'hasSignedNote', true);
    if (!previousVisit) return { plan: '' };
    context.audit.recordId = previousVisit.id;
    const { plan } = await context.store.get('notes', previousVisit.id);
    return { plan };
  },
};
