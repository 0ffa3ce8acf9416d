import { summarizePeriodOutcomes } from '../../domain/records/outcomes.js';
import { listPlanEvents } from '../../domain/records/planEvents.js';
import { isInPeriod, reportSchema, resolveReportPeriod } from '../../domain/records/report.js';
import { isVisitOpen } from '../../domain/visits/states.js';
import { getOutcomeSeries } from '../assessments/outcomeSeries.js';
import { getUsersById } from '../core/users.js';
import { getPeriodSummary } from '../monitoring/metrics.js';
import { listPatientRecords } from './chart.js';
import { createDocumentFormat } from './documentFormat.js';
import { buildReportDocument } from './pdf/report.js';
import { createPdfFile } from './pdfFile.js';

const loadReport = async (context, input, { toDate }) => {
  const { patient, now } = context;
  const [visits, plans, outcomeSeries] = await Promise.all([
    listPatientRecords(context, 'appointments', 'startAt'),
    listPatientRecords(context, 'plans', 'createdAt'),
    getOutcomeSeries(context, patient.id),
  ]);
  // A therapist can enter a score from before the account existed.
  const [firstDate] = [
    patient.createdAt,
    ...visits.map(visit => visit.startAt),
    ...plans.map(plan => plan.createdAt),
    ...outcomeSeries.map(series => series.points[0].date),
  ]
    .map(toDate)
    .sort();
  const period = resolveReportPeriod(input, { firstDate, today: toDate(now) });
  const therapistIds = [...visits, ...plans].map(record => record.therapistId);
  const [summary, therapists] = await Promise.all([
    getPeriodSummary(context, patient, period),
    getUsersById(context, [...patient.therapistIds, ...therapistIds]),
  ]);
  return {
    patient,
    now,
    period,
    summary,
    therapists,
    outcomes: summarizePeriodOutcomes(outcomeSeries, period),
    visits: visits.filter(
      visit => !isVisitOpen(visit) && isInPeriod(toDate(visit.startAt), period),
    ),
    planEvents: listPlanEvents(plans, patient.timezone).filter(event =>
      isInPeriod(event.date, period),
    ),
  };
};

export const exportReport = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'export', recordType: 'progress' },
  schema: reportSchema,
  run: async (context, input) => {
    const format = createDocumentFormat(context.patient, input.language);
    const report = await loadReport(context, input, format);
    return createPdfFile(context, buildReportDocument(report, format), format);
  },
};
