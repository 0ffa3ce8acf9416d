import { buildCarePlans } from './carePlan.js';
import { buildQuestionnaireResponse, buildRiskAssessment } from './checkIns.js';
import { buildCommunication } from './communication.js';
import { buildConsents } from './consents.js';
import { toIsoString } from './elements.js';
import { buildLogObservations, buildOutcomeObservation } from './observations.js';
import { buildConditions, buildPatient, buildPractitioner } from './people.js';
import { buildAppointment, buildDocumentReference } from './visits.js';

// Relative references resolve against this base. Mendstep has no FHIR server, so it is reserved.
const BASE_URL = 'https://mendstep.invalid/fhir';

// FHIR's JSON allows no null, empty string or empty array.
const omitEmptyValue = (_key, value) => (value === null || value?.length === 0 ? undefined : value);

const buildResources = (chart, format) => [
  buildPatient(chart.patient, format),
  ...chart.therapists.map(therapist => buildPractitioner(therapist, format)),
  ...buildConditions(chart.patient, format),
  ...buildConsents(chart.consentEvents, format),
  ...chart.visits.map(visit => buildAppointment(visit, format)),
  ...chart.notes.map(note => buildDocumentReference(note, format)),
  ...buildCarePlans(chart.plans, format),
  ...chart.outcomes.map(outcome => buildOutcomeObservation(outcome, format)),
  ...buildLogObservations(chart.patient, chart.logs, format),
  ...chart.checkIns.map(checkIn => buildQuestionnaireResponse(checkIn, format)),
  ...chart.checkIns.map(checkIn => buildRiskAssessment(checkIn, format)),
  ...chart.messages.map(message => buildCommunication(message, chart.photos, format)),
];

/** Returns the UTF-8 bytes of an R4 Bundle. `chart` is `loadChart`'s result with `photos` and `now`. */
export const serializeBundle = (chart, format) => {
  const bundle = {
    resourceType: 'Bundle',
    language: format.language,
    type: 'collection',
    timestamp: toIsoString(chart.now),
    entry: buildResources(chart, format).map(resource => ({
      fullUrl: `${BASE_URL}/${resource.resourceType}/${resource.id}`,
      resource,
    })),
  };
  return Buffer.from(JSON.stringify(bundle, omitEmptyValue));
};
