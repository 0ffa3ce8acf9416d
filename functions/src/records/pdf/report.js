import { formatDiagnosis } from '../../../domain/diagnoses/index.js';
import { formatTimestamp } from '../../../domain/format/dates.js';
import { HIGH_PAIN_THRESHOLD } from '../../../domain/logs/rules.js';
import { createAdherenceBars, downsamplePoints } from '../../../domain/monitoring/chartData.js';
import { buildAdherenceChart, buildPainChart } from './charts.js';
import {
  COLORS,
  createDetailTable,
  createHeading,
  createMutedText,
  createPanel,
  createTitle,
} from './layout.js';
import { buildOutcomeTable, buildPlanChangeTable, buildVisitTable } from './reportTables.js';

const buildDetails = ({ patient, period, therapists }, format) => {
  const { t, formatDate, language } = format;
  const describeTherapist = ({ name, disciplines }) => [name, ...disciplines].join(', ');
  const values = {
    period: `${formatDate(period.fromDate)} – ${formatDate(period.toDate)}`,
    dob: formatDate(patient.dob),
    diagnoses: patient.diagnosisCodes.map(code => formatDiagnosis(code, language)).join('\n'),
    careTeam: patient.therapistIds.map(id => describeTherapist(therapists[id])).join('; '),
  };
  return createDetailTable(
    Object.entries(values).map(([key, value]) => ({
      label: t(`document.report.details.${key}`),
      value: value || t('note.header.noneRecorded'),
    })),
  );
};

const buildFigures = ({ summary, visits }, { t }) => {
  const figures = Object.entries({
    adherence: summary.adherencePercent === null ? '–' : `${summary.adherencePercent}%`,
    pain: summary.meanPain ?? '–',
    logs: summary.logCount,
    visits: visits.filter(visit => visit.status === 'completed').length,
  });
  const columns = figures.map(([key, value]) => ({
    alignment: 'center',
    stack: [
      { text: String(value), fontSize: 20, bold: true, color: COLORS.accent, lineHeight: 1 },
      { text: t(`document.report.figures.${key}`) },
    ],
  }));
  return createPanel([{ columns, columnGap: 8 }]);
};

const buildAdherence = ({ weeks }, format) => {
  const bars = createAdherenceBars(weeks);
  const caption = format.t('document.report.adherenceCaption', { count: bars.at(-1).weekCount });
  return [createMutedText(caption), buildAdherenceChart(bars, format)];
};

const buildPain = ({ summary, period }, format) => [
  createMutedText(format.t('document.report.painCaption', { pain: HIGH_PAIN_THRESHOLD })),
  buildPainChart(downsamplePoints(summary.painPoints), period, format),
];

export const buildReportDocument = (report, format) => {
  const { patient, summary, outcomes, visits, planEvents } = report;
  const { t } = format;
  const buildSection = (key, body) => [
    createHeading(t(`document.report.sections.${key}`)),
    body || createMutedText(t('document.report.nothingInPeriod')),
  ];
  const buildChartSection = (key, body) => ({ stack: buildSection(key, body), unbreakable: true });
  return {
    kind: 'report',
    patient,
    fontSize: 10.5,
    content: [
      createTitle(t('document.report.title'), patient.name),
      buildDetails(report, format),
      buildFigures(report, format),
      patient.consentData
        ? []
        : createPanel([{ text: t('document.report.noDataConsent') }], COLORS.attentionTint),
      buildSection('outcomes', outcomes.length > 0 && buildOutcomeTable(outcomes, format)),
      buildChartSection('adherence', summary.weeks.length > 0 && buildAdherence(summary, format)),
      buildChartSection('pain', summary.painPoints.length > 0 && buildPain(report, format)),
      buildSection('visits', visits.length > 0 && buildVisitTable(report, format)),
      buildSection('plans', planEvents.length > 0 && buildPlanChangeTable(report, format)),
      {
        ...createMutedText(
          t('document.report.created', { time: formatTimestamp(report.now, format) }),
        ),
        marginTop: 12,
      },
    ],
  };
};
