import { CONSENT_KINDS, CONSENT_VERSION } from '../../functions/domain/accounts/consents.js';
import { recordConsentEvent } from '../../functions/src/accounts/consents.js';

/** Sample patients skip sign-up, so this adds the consent events that it would have recorded. */
export const seed = (clinic, { patients }) =>
  clinic.transact(context => {
    for (const patient of Object.values(patients)) {
      for (const kind of CONSENT_KINDS) {
        const change = { kind, isGiven: true, version: CONSENT_VERSION };
        recordConsentEvent({ ...context, now: patient.createdAt }, patient, change);
      }
    }
  });
