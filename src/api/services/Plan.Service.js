import { useActionMutation, useActionPages, useActionQuery } from '../hooks';
import { invalidateAllQueries } from '../queryClient';

// The mutation stays pending until the newer version has loaded.
const refetchIfOutdated = error => error.reason === 'planOutdated' && invalidateAllQueries();

export const useActivePlans = patientId =>
  useActionQuery('plans.listActivePlans', { patientId }, { staleTime: 0 });

export const usePlanVersions = patientId => useActionPages('plans.listPlanVersions', { patientId });

export const useSavePlan = () =>
  useActionMutation('plans.savePlan', { onError: refetchIfOutdated });

export const useEndPlan = () => useActionMutation('plans.endPlan', { onError: refetchIfOutdated });
