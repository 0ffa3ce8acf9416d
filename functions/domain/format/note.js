import { formatDiagnosis } from '../diagnoses/index.js';
import { formatScore } from '../outcomes/measures.js';
import { getRegionName } from '../regions.js';
import { formatZonedTime } from './dates.js';

/** The patient's region and how it was found: "Ohio (self-reported)". */
export const formatLocation = ({ region, source }, { t, language }) =>
  t(`call.locationSource.${source}`, { region: getRegionName(region, language) });

export const formatOutcome = (outcome, { t, formatDate, language }) =>
  t(outcome.baselineScore === null ? 'note.header.outcome' : 'note.header.outcomeWithBaseline', {
    name: outcome.name[language],
    score: formatScore(outcome, outcome.score, language),
    date: formatDate(outcome.date),
    baseline: outcome.baselineScore,
  });

const formatCallTimes = ({ startedAt, endedAt }, format) => {
  if (!startedAt) return null;
  if (!endedAt) return formatZonedTime(startedAt, format);
  return `${format.formatTime(startedAt)} – ${formatZonedTime(endedAt, format)}`;
};

const formatConfirmation = ({ region, confirmedAt }, format) =>
  format.t('note.header.confirmation', {
    region: getRegionName(region, format.language),
    time: formatZonedTime(confirmedAt, format),
  });

export const formatSigner = ({ name, discipline, licenseState }, { t, language }) =>
  t('note.header.signer', { name, discipline, state: getRegionName(licenseState, language) });

/** "Video · 42 min". The minutes are unknown until the visit has ended. */
export const formatVisitSummary = ({ modality, minutes }, { t }) => {
  const modalityText = t(`note.header.${modality ?? 'noCall'}`);
  return minutes === null
    ? modalityText
    : `${modalityText} · ${t('note.header.minutes', { minutes })}`;
};

/** The header as { label, value } rows, without the rows that do not apply to the visit. */
export const formatNoteHeader = (header, format) => {
  const { t, formatDate, language } = format;
  const formatLines = (items, formatItem) => items.map(item => formatItem(item, format)).join('\n');
  const values = {
    patient: t('note.header.patientValue', {
      name: header.patientName,
      dob: formatDate(header.patientDob),
    }),
    date: formatDate(header.startedAt ?? header.scheduledAt),
    time: formatCallTimes(header, format),
    location: header.location && formatLocation(header.location, format),
    licensure: formatLines(header.confirmations, formatConfirmation),
    consent: header.consentAt
      ? t('note.header.consentSince', { date: formatDate(header.consentAt) })
      : t('note.header.noConsent'),
    diagnoses:
      formatLines(header.diagnosisCodes, code => formatDiagnosis(code, language)) ||
      t('note.header.noneRecorded'),
    outcomes: formatLines(header.outcomes, formatOutcome),
    therapist: formatSigner(header.signer, format),
  };
  return Object.entries(values)
    .filter(([, value]) => value)
    .map(([key, value]) => ({ label: t(`note.header.${key}`), value }));
};
