import { randomUUID } from 'node:crypto';
import { getDateInZone } from '../../functions/domain/time.js';

export const LOW_RISK_ANSWERS = {
  emergencySigns: [],
  urgentSigns: [],
  selfHarm: 'no',
  pain: 2,
  symptoms: [],
  functionChange: 'better',
  barriers: [],
};

/** Stores a pending check-in without calling the model. `answers` override LOW_RISK_ANSWERS. */
export const submitCheckIn = (clinic, patient, { answers, ...input } = {}) =>
  clinic.call(patient, 'assessments.submitCheckIn', {
    clientId: randomUUID(),
    answers: { ...LOW_RISK_ANSWERS, ...answers },
    ...input,
  });

export const analyzeCheckIn = (clinic, user, checkIn) =>
  clinic.call(user, 'assessments.analyzeCheckIn', { checkInId: checkIn.id });

export const submitAndAnalyzeCheckIn = async (clinic, patient, input) =>
  analyzeCheckIn(clinic, patient, await submitCheckIn(clinic, patient, input));

/** `input` needs `instrument` and `score`. The date defaults to the patient's today. */
export const recordOutcome = (clinic, therapist, patient, input) =>
  clinic.call(therapist, 'assessments.recordOutcome', {
    clientId: randomUUID(),
    patientId: patient.id,
    date: getDateInZone(clinic.getNow(), patient.timezone),
    ...input,
  });

export const selfReportOutcome = (clinic, patient, input) =>
  clinic.call(patient, 'assessments.selfReportOutcome', { clientId: randomUUID(), ...input });

export const addDiagnosis = (clinic, therapist, patient, code) =>
  clinic.call(therapist, 'assessments.addDiagnosis', { patientId: patient.id, code });
