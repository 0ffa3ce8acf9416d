import { getMeasure } from '../../../domain/outcomes/measures.js';
import {
  createConcept,
  createHl7Concept,
  createNotes,
  createReference,
  createResource,
  createUserReference,
  LOINC_SYSTEM,
  toIsoString,
} from './elements.js';

const PAIN_RATING_CODE = '72514-3';

const createPainConcept = text => createConcept(LOINC_SYSTEM, PAIN_RATING_CODE, text);

export const buildLogObservations = (patient, logs, { t, language }) => {
  // Built once, because a chart has thousands of logs.
  const subject = createReference('Patient', patient.id);
  const painCode = createPainConcept(t('document.record.pain'));
  const difficultyCode = { text: t('document.record.difficulty') };
  const setsCode = { text: t('document.record.setsDone') };
  return logs.map(log =>
    createResource('Observation', `logs/${log.id}`, {
      basedOn: [createReference('CarePlan', log.planId)],
      status: 'final',
      category: [createHl7Concept('observation-category', 'activity')],
      code: { text: log.title[language] },
      subject,
      effectiveDateTime: toIsoString(log.loggedAt),
      performer: [subject],
      note: createNotes(log.note),
      component: [
        { code: painCode, valueInteger: log.pain },
        { code: difficultyCode, valueInteger: log.difficulty },
        { code: setsCode, valueInteger: log.setsDone },
      ],
    }),
  );
};

export const buildOutcomeObservation = (outcome, { t, language }) => {
  const { name, unit } = getMeasure(outcome);
  const text = name[language];
  return createResource('Observation', `outcomes/${outcome.id}`, {
    status: outcome.isError ? 'entered-in-error' : 'final',
    category: [createHl7Concept('observation-category', 'therapy')],
    code: outcome.instrument === 'nprs' ? createPainConcept(text) : { text },
    subject: createReference('Patient', outcome.patientId),
    effectiveDateTime: outcome.date,
    issued: toIsoString(outcome.createdAt),
    performer: [createUserReference(outcome.recordedBy, outcome.patientId)],
    valueQuantity: { value: outcome.score, unit: unit?.[language] },
    note: createNotes(outcome.isBaseline && t('document.baseline')),
    component: outcome.activities?.map(activity => ({
      code: { text: activity.name },
      valueQuantity: { value: activity.score },
    })),
  });
};
