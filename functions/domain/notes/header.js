import { getPresence } from '../calls/presence.js';
import { getDateInZone, MINUTE_MS } from '../time.js';
import { isVisitOpen } from '../visits/states.js';

/** Each measure's last score up to `visitDate`. `baselineScore` is null unless it is earlier. */
export const summarizeOutcomes = (outcomeSeries, visitDate) =>
  outcomeSeries.flatMap(({ name, unit, points, baseline }) => {
    const latest = points.filter(point => point.date <= visitDate).pop();
    if (!latest) return [];
    const baselineScore = baseline.date < latest.date ? baseline.score : null;
    return [{ name, unit, score: latest.score, date: latest.date, baselineScore }];
  });

/** The time from when media first connected until it was last lost or the visit ended. */
const getTiming = (visit, call) => {
  const { startedAt } = getPresence(visit);
  const lastInstant = call.interruptedAt ?? visit.endedAt;
  if (!startedAt || !lastInstant || isVisitOpen(visit)) {
    return { startedAt, endedAt: null, minutes: null };
  }
  const endedAt = Math.max(startedAt, lastInstant);
  return { startedAt, endedAt, minutes: Math.round((endedAt - startedAt) / MINUTE_MS) };
};

const getModality = ({ hasSentVideo }) =>
  hasSentVideo.patient && hasSentVideo.therapist ? 'video' : 'audioOnly';

const getApplicableLicenseState = (therapist, location) =>
  therapist.otherLicenseStates.find(state => state === location?.region) ?? therapist.licenseState;

/** The facts that the app records beside the SOAP sections. Signing stores this value. */
export const buildNoteHeader = ({ visit, call, patient, therapist, outcomeSeries }) => {
  const timing = getTiming(visit, call);
  return {
    patientName: patient.name,
    patientDob: patient.dob,
    timeZone: patient.timezone,
    scheduledAt: visit.startAt,
    visitStatus: visit.status,
    ...timing,
    modality: timing.startedAt && getModality(call),
    location: call.location,
    confirmations: call.confirmations,
    consentAt: call.consentAt ?? patient.consentTelehealth,
    diagnosisCodes: patient.diagnosisCodes,
    outcomes: summarizeOutcomes(outcomeSeries, getDateInZone(visit.startAt, patient.timezone)),
    signer: {
      name: therapist.name,
      discipline: visit.discipline,
      licenseState: getApplicableLicenseState(therapist, call.location),
    },
  };
};
