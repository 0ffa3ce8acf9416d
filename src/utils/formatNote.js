import { formatDiagnosis } from '../../functions/domain/diagnoses';
import { formatOutcome } from '../../functions/domain/format/note';
import i18n from '../config/i18n';

const translateSummary = (key, values) => i18n.t(`note.summary.${key}`, { ...values });

const formatCode = code => formatDiagnosis(code, i18n.language);

/** The text that "Insert adherence and pain" adds to the Objective section. */
export const formatProgressSummary = (summary, timeFormat) => {
  const { adherence, pain, diagnosisCodes, outcomes } = summary;
  const lines = [
    translateSummary(summary.hasPreviousVisit ? 'sinceVisit' : 'pastWeek', {
      from: timeFormat.formatDate(summary.fromDate, 'short'),
      to: timeFormat.formatDate(summary.toDate, 'short'),
    }),
    translateSummary(adherence ? 'adherence' : 'noPlan', adherence),
    translateSummary(pain ? 'pain' : 'noPain', pain),
    ...(summary.hasDataConsent ? [] : [translateSummary('noDataConsent')]),
    ...outcomes.map(outcome => `${formatOutcome(outcome, timeFormat)}.`),
  ];
  if (diagnosisCodes.length > 0) {
    lines.push(`${i18n.t('note.header.diagnoses')}: ${diagnosisCodes.map(formatCode).join('; ')}.`);
  }
  return lines.join('\n');
};
