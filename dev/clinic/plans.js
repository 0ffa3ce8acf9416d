import { randomUUID } from 'node:crypto';
import { STARTER_EXERCISES, STARTER_TEMPLATES } from '../../functions/domain/library/index.js';

const getTemplateFields = (templateId, language) => {
  const { discipline, precautions, items } = STARTER_TEMPLATES.find(({ id }) => id === templateId);
  return { discipline, precautions: precautions[language], items };
};

export const addUsualDose = item => ({
  ...STARTER_EXERCISES.find(({ id }) => id === item.exerciseId)?.dose,
  ...item,
});

/**
 * Builds the input of `plans.savePlan` from a starter template, from `items`, or both. Any other
 * option overrides that field. A starter exercise defaults to its usual dose.
 */
export const buildPlanInput = (therapist, patient, { templateId, ...overrides }) => {
  const input = {
    clientId: randomUUID(),
    patientId: patient.id,
    discipline: therapist.disciplines[0],
    ...(templateId && getTemplateFields(templateId, patient.language)),
    ...overrides,
  };
  return { ...input, items: input.items.map(addUsualDose) };
};

/** Saves a first plan, or the next version of the active one. Takes `buildPlanInput`'s options. */
export const prescribePlan = async (clinic, therapist, patient, options) => {
  const input = buildPlanInput(therapist, patient, options);
  const { plans } = await clinic.call(therapist, 'plans.listActivePlans', {
    patientId: patient.id,
  });
  const baseVersion = plans.find(plan => plan.discipline === input.discipline)?.version ?? null;
  return clinic.call(therapist, 'plans.savePlan', { baseVersion, ...input });
};

/** Writes an exercise of the therapist's own, as the app does under the rules. */
export const addOwnExercise = async (clinic, therapist, overrides) => {
  const fields = {
    ownerTherapistId: therapist.id,
    title: 'Hallway walk',
    instructions: 'Stand tall inside your walker.\nWalk to the end of the hall and back.',
    discipline: therapist.disciplines[0],
    area: null,
    stopWhen: 'Stop if you feel dizzy.',
    words: '',
    drawingId: null,
    imageId: null,
    sets: 1,
    reps: 4,
    holdSec: null,
    timesPerWeek: 7,
    isArchived: false,
    updatedAt: Date.now(),
    ...overrides,
  };
  const id = randomUUID();
  await clinic.db.collection('exercises').doc(id).set(fields);
  return { id, ...fields };
};
