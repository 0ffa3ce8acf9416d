import { Refusal } from '../../domain/Refusal.js';

/** Check-ins and self-reports need data consent, and a therapist to read them. */
export const assertCanSelfReport = patient => {
  if (!patient.consentData) throw new Refusal('selfReportNeedsConsent');
  if (patient.therapistIds.length === 0) throw new Refusal('selfReportNeedsTherapist');
};
