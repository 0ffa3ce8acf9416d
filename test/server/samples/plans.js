import { buildPlanInput, prescribePlan } from '../../../dev/clinic/plans.js';

const KNEE_PLAN = { templateId: 'knee-replacement' };

const createListInput = async ({ clinic, therapist, patient }) => {
  await prescribePlan(clinic, therapist, patient, KNEE_PLAN);
  return { patientId: patient.id };
};

export default {
  savePlan: async ({ therapist, patient }) => buildPlanInput(therapist, patient, KNEE_PLAN),
  endPlan: async ({ clinic, therapist, patient }) => {
    const plan = await prescribePlan(clinic, therapist, patient, KNEE_PLAN);
    return { planId: plan.id };
  },
  listActivePlans: createListInput,
  listPlanVersions: createListInput,
};
