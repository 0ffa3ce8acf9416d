import { randomUUID } from 'node:crypto';
import {
  LOW_RISK_ANSWERS,
  selfReportOutcome,
  submitCheckIn,
} from '../../../dev/clinic/assessments.js';
import { getDateInZone } from '../../../functions/domain/time.js';

const buildPatientInput = ({ patient }) => ({ patientId: patient.id });

const buildDiagnosisInput = ({ patient }) => ({ patientId: patient.id, code: 'M54.50' });

const buildCheckInInput = async ({ clinic, patient }) => {
  const checkIn = await submitCheckIn(clinic, patient);
  return { checkInId: checkIn.id };
};

export default {
  reportWarningSigns: () => ({ clientId: randomUUID(), signIds: ['fall'] }),
  submitCheckIn: () => ({ clientId: randomUUID(), answers: LOW_RISK_ANSWERS, note: 'A good week' }),
  analyzeCheckIn: buildCheckInInput,
  getCheckIn: buildCheckInInput,
  listCheckIns: buildPatientInput,
  reviewCheckIn: buildCheckInInput,
  recordOutcome: ({ clinic, patient }) => ({
    clientId: randomUUID(),
    patientId: patient.id,
    instrument: 'lefs',
    score: 40,
    date: getDateInZone(clinic.getNow(), patient.timezone),
  }),
  selfReportOutcome: () => ({
    clientId: randomUUID(),
    instrument: 'psfs',
    activities: [{ name: 'Stairs', score: 4 }],
  }),
  markOutcomeError: async ({ clinic, patient }) => {
    const outcome = await selfReportOutcome(clinic, patient, { instrument: 'nprs', score: 4 });
    return { outcomeId: outcome.id };
  },
  listOutcomes: buildPatientInput,
  getOutcomeMeasures: buildPatientInput,
  getDiagnoses: buildPatientInput,
  addDiagnosis: buildDiagnosisInput,
  removeDiagnosis: buildDiagnosisInput,
};
