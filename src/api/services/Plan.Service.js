import { useActionMutation, useActionPages, useActionQuery } from '../hooks';

export const useActivePlans = patientId => useActionQuery('plans.listActivePlans', { patientId });

export const usePlanVersions = patientId => useActionPages('plans.listPlanVersions', { patientId });

export const useSavePlan = () => useActionMutation('plans.savePlan');

export const useEndPlan = () => useActionMutation('plans.endPlan');
