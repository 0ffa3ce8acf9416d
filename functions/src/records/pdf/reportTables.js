import { formatDose, formatFrequency } from '../../../domain/format/dose.js';
import { describePlanChange } from '../../../domain/format/planChange.js';
import { formatScore } from '../../../domain/outcomes/measures.js';
import { getExerciseText } from '../../../domain/plans/exerciseText.js';
import { createMutedText, createTable } from './layout.js';

const createHeaders = (columns, { t }) =>
  columns.map(column => ({ text: t(`document.report.columns.${column}`) }));

const createCell = (text, caption) => ({
  stack: [{ text, bold: true }, ...(caption ? [createMutedText(caption)] : [])],
});

const buildChangeCell = ({ change, meaningfulChange }, { t }) => {
  if (!change) return createMutedText(t('document.report.noFollowUp'));
  const thresholdKey = change.isMeaningful
    ? 'document.report.meetsThreshold'
    : 'document.report.underThreshold';
  return createCell(
    t(`outcome.change.${change.direction}`, { amount: Math.abs(change.difference) }),
    meaningfulChange !== null &&
      change.direction !== 'same' &&
      t(thresholdKey, { amount: meaningfulChange }),
  );
};

export const buildOutcomeTable = (outcomes, format) => {
  const { t, language, formatDate } = format;
  const buildRow = outcome => {
    const range = outcome.unit ? '' : `${outcome.min}–${outcome.max} · `;
    const buildScoreCell = ({ score, date }) =>
      createCell(formatScore(outcome, score, language), formatDate(date));
    return [
      createCell(outcome.name[language], range + t(`outcome.direction.${outcome.betterDirection}`)),
      buildScoreCell(outcome.baseline),
      buildScoreCell(outcome.latest),
      buildChangeCell(outcome, format),
    ];
  };
  return createTable({
    widths: [170, 85, 85, 180],
    headers: createHeaders(['measure', 'baseline', 'latest', 'change'], format),
    rows: outcomes.map(buildRow),
  });
};

export const buildVisitTable = ({ visits, therapists }, format) =>
  createTable({
    widths: [90, 190, 150, 90],
    headers: createHeaders(['date', 'therapist', 'therapy', 'status'], format),
    rows: visits.map(visit => [
      { text: format.formatDate(visit.startAt) },
      { text: therapists[visit.therapistId].name },
      { text: format.t(`disciplines.${visit.discipline}`) },
      { text: format.t(`visits.status.${visit.status}`) },
    ]),
  });

const describeItem = (item, format) => {
  const { title } = getExerciseText(item.exercise, format.language);
  return `${title}: ${formatDose(item, format)} · ${formatFrequency(item.timesPerWeek, format)}`;
};

const listChangeLines = (plan, format) => {
  if (plan.changes.length === 0) return [format.t('planHistory.unchanged')];
  return plan.changes.flatMap(change => {
    const { title, details } = describePlanChange(change, format);
    if (change.kind === 'created')
      return [title, ...plan.items.map(item => describeItem(item, format))];
    return details.length > 0 ? `${title}: ${details.join('; ')}` : title;
  });
};

export const buildPlanChangeTable = ({ planEvents, therapists }, format) => {
  const { t } = format;
  const buildRow = ({ kind, plan, date }) => {
    const lines =
      kind === 'ended' ? [t('document.report.planEnded')] : listChangeLines(plan, format);
    const discipline = t(`disciplines.${plan.discipline}`);
    const version = t('document.planVersion', { discipline, version: plan.version });
    return [
      { text: format.formatDate(date) },
      {
        stack: [
          { text: `${version} · ${therapists[plan.therapistId].name}`, bold: true },
          { ul: lines.map(text => ({ text })) },
        ],
      },
    ];
  };
  return createTable({
    widths: [90, 430],
    headers: createHeaders(['date', 'change'], format),
    rows: planEvents.map(buildRow),
  });
};
