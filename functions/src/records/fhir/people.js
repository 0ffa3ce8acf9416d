import { listLicenseStates } from '../../../domain/calls/licensure.js';
import { formatDiagnosis } from '../../../domain/diagnoses/index.js';
import { getRegionName } from '../../../domain/regions.js';
import { createConcept, createHl7Concept, createReference, createResource } from './elements.js';

export const buildPatient = (patient, { t }) =>
  createResource('Patient', patient.id, {
    name: [{ text: patient.name }],
    telecom: [
      { system: 'email', value: patient.email },
      { system: 'phone', value: patient.phone },
    ].filter(contactPoint => contactPoint.value),
    birthDate: patient.dob,
    contact: patient.guardianName && [
      {
        relationship: [{ text: t('document.record.guardian') }],
        name: { text: patient.guardianName },
      },
    ],
    communication: [
      { language: createConcept('urn:ietf:bcp:47', patient.language), preferred: true },
    ],
    generalPractitioner: patient.therapistIds.map(id => createReference('Practitioner', id)),
  });

/** Omits the therapist's email address and phone number, which patients never see. */
export const buildPractitioner = (therapist, { t, language }) => {
  const describeLicense = state =>
    t('document.record.license', { state: getRegionName(state, language) });
  const qualifications = [
    ...therapist.disciplines.map(discipline => t(`disciplines.${discipline}`)),
    ...listLicenseStates(therapist).map(describeLicense),
  ];
  return createResource('Practitioner', therapist.id, {
    name: [{ text: therapist.name }],
    qualification: qualifications.map(text => ({ code: { text } })),
  });
};

export const buildConditions = (patient, { language }) =>
  patient.diagnosisCodes.map(code =>
    createResource('Condition', `${patient.id}/${code}`, {
      clinicalStatus: createHl7Concept('condition-clinical', 'active'),
      category: [createHl7Concept('condition-category', 'problem-list-item')],
      code: createConcept(
        'http://hl7.org/fhir/sid/icd-10-cm',
        code,
        formatDiagnosis(code, language),
      ),
      subject: createReference('Patient', patient.id),
    }),
  );
