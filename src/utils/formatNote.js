import { formatDiagnosis } from '../../functions/domain/diagnoses';
import { formatScore } from '../../functions/domain/outcomes/measures';
import { getRegionName } from '../../functions/domain/regions';
import { formatInstant } from '../../functions/domain/time';
import i18n from '../config/i18n';
import { formatLocation } from './formatLocation';

const translateHeader = (key, values) => i18n.t(`note.header.${key}`, values);

const translateSummary = (key, values) => i18n.t(`note.summary.${key}`, { ...values });

const formatZonedTime = (instant, timeFormat) => formatInstant(instant, 'LT z', timeFormat);

export const formatTimestamp = (instant, timeFormat) =>
  `${timeFormat.formatDate(instant)}, ${formatZonedTime(instant, timeFormat)}`;

const formatCode = code => formatDiagnosis(code, i18n.language);

const formatOutcome = (outcome, { formatDate, language }) =>
  translateHeader(outcome.baselineScore === null ? 'outcome' : 'outcomeWithBaseline', {
    name: outcome.name[language],
    score: formatScore(outcome, outcome.score, language),
    date: formatDate(outcome.date),
    baseline: outcome.baselineScore,
  });

const formatCallTimes = ({ startedAt, endedAt }, timeFormat) => {
  if (!startedAt) return null;
  if (!endedAt) return formatZonedTime(startedAt, timeFormat);
  return `${timeFormat.formatTime(startedAt)} – ${formatZonedTime(endedAt, timeFormat)}`;
};

const formatConfirmation = ({ region, confirmedAt }, timeFormat) =>
  translateHeader('confirmation', {
    region: getRegionName(region, i18n.language),
    time: formatZonedTime(confirmedAt, timeFormat),
  });

export const formatSigner = ({ name, discipline, licenseState }) =>
  translateHeader('signer', {
    name,
    discipline,
    state: getRegionName(licenseState, i18n.language),
  });

/** "Video · 42 min". The minutes are unknown until the visit has ended. */
export const formatVisitSummary = ({ modality, minutes }) => {
  const modalityText = translateHeader(modality ?? 'noCall');
  return minutes === null
    ? modalityText
    : `${modalityText} · ${translateHeader('minutes', { minutes })}`;
};

/** The header as { label, value } rows, without the rows that do not apply to the visit. */
export const formatNoteHeader = (header, timeFormat) => {
  const { formatDate } = timeFormat;
  const formatLines = (items, formatItem) =>
    items.map(item => formatItem(item, timeFormat)).join('\n');
  const values = {
    patient: translateHeader('patientValue', {
      name: header.patientName,
      dob: formatDate(header.patientDob),
    }),
    date: formatDate(header.startedAt ?? header.scheduledAt),
    time: formatCallTimes(header, timeFormat),
    location: header.location && formatLocation(header.location),
    licensure: formatLines(header.confirmations, formatConfirmation),
    consent: header.consentAt
      ? translateHeader('consentSince', { date: formatDate(header.consentAt) })
      : translateHeader('noConsent'),
    diagnoses: formatLines(header.diagnosisCodes, formatCode) || translateHeader('noneRecorded'),
    outcomes: formatLines(header.outcomes, formatOutcome),
    therapist: formatSigner(header.signer),
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([key, value]) => ({ label: translateHeader(key), value }));
};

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
    lines.push(`${translateHeader('diagnoses')}: ${diagnosisCodes.map(formatCode).join('; ')}.`);
  }
  return lines.join('\n');
};
