// FHIR data types. docs/records.md names the source of each standard code.
import { v5 as createNameUuid } from 'uuid';

const ID_NAMESPACE = '5f0b6c1e-7a43-4d0a-9d52-3c8e1b7f24a6';

export const LOINC_SYSTEM = 'http://loinc.org';

export const toIsoString = instant => new Date(instant).toISOString();

/** Stable across exports. Firestore ids may be longer than FHIR allows, or contain "_". */
const getResourceId = (resourceType, recordId) =>
  createNameUuid(`${resourceType}/${recordId}`, ID_NAMESPACE);

export const createResource = (resourceType, recordId, elements) => ({
  resourceType,
  id: getResourceId(resourceType, recordId),
  ...elements,
});

export const createReference = (resourceType, recordId) => ({
  reference: `${resourceType}/${getResourceId(resourceType, recordId)}`,
});

export const createUserReference = (userId, patientId) =>
  createReference(userId === patientId ? 'Patient' : 'Practitioner', userId);

export const createConcept = (system, code, text) => ({ coding: [{ system, code }], text });

export const createHl7Concept = (systemName, code) =>
  createConcept(`http://terminology.hl7.org/CodeSystem/${systemName}`, code);

export const createNotes = text => (text ? [{ text }] : []);
