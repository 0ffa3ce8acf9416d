import { CONSENT_KINDS, CONSENT_VERSION } from '../../functions/domain/accounts/consents.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { recordConsentEvent } from '../../functions/src/accounts/consents.js';

const CHART_REVIEW_DAYS_AGO = [8, 4, 1];

// Sample patients skip sign-up, which would have recorded these events.
const seedConsents = (clinic, patients) =>
  clinic.runTransaction(context => {
    for (const patient of Object.values(patients)) {
      for (const kind of CONSENT_KINDS) {
        const change = { kind, isGiven: true, version: CONSENT_VERSION };
        recordConsentEvent({ ...context, now: patient.createdAt }, patient, change);
      }
    }
  });

export const seedAccounts = async (clinic, { patients, therapists, now }) => {
  await seedConsents(clinic, patients);
  for (const dayCount of CHART_REVIEW_DAYS_AGO) {
    clinic.setNow(now - dayCount * DAY_MS);
    await clinic.call(therapists.pt, 'monitoring.getPatientDetail', {
      patientId: patients.ruth.id,
    });
    await clinic.call(therapists.pt, 'monitoring.listLogs', { patientId: patients.ruth.id });
  }
};
