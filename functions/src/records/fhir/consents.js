import { CONSENT_VERSION, CONSENTS } from '../../../domain/accounts/consents.js';
import {
  createConcept,
  createHl7Concept,
  createReference,
  createResource,
  LOINC_SYSTEM,
  toIsoString,
} from './elements.js';

const PATIENT_CONSENT_CODE = '59284-0';
const SCOPE_CODES = { telehealth: 'treatment', data: 'patient-privacy' };

// The source holds the wording of the current version only.
const describePolicy = ({ kind, version }, { t, language }) => {
  const paragraphs = version === CONSENT_VERSION ? CONSENTS[kind].paragraphs[language] : [];
  return [t(`document.record.consents.${kind}`, { version }), ...paragraphs].join('\n');
};

const buildConsent = (event, withdrawal, format) => {
  const patient = createReference('Patient', event.patientId);
  return createResource('Consent', event.id, {
    status: withdrawal ? 'inactive' : 'active',
    scope: createHl7Concept('consentscope', SCOPE_CODES[event.kind]),
    category: [createConcept(LOINC_SYSTEM, PATIENT_CONSENT_CODE)],
    patient,
    dateTime: toIsoString(event.at),
    performer: [event.guardianName ? { display: event.guardianName } : patient],
    policyRule: { text: describePolicy(event, format) },
    provision: {
      period: { start: toIsoString(event.at), end: withdrawal && toIsoString(withdrawal.at) },
    },
  });
};

/** One Consent each time that it was given; a withdrawal ends its period. `events` is oldest first. */
export const buildConsents = (events, format) =>
  events.flatMap((event, index) => {
    if (!event.isGiven) return [];
    const withdrawal = events
      .slice(index)
      .find(later => later.kind === event.kind && !later.isGiven);
    return [buildConsent(event, withdrawal, format)];
  });
