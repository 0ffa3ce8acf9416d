import { useActionMutation, useActionQuery } from '../hooks';

export const useDiagnoses = patientId => useActionQuery('assessments.getDiagnoses', { patientId });

export const useAddDiagnosis = () => useActionMutation('assessments.addDiagnosis');

export const useRemoveDiagnosis = () => useActionMutation('assessments.removeDiagnosis');
