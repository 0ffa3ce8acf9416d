import { useActionMutation, useActionPages, useActionQuery } from '../hooks';

export const useOutcomes = patientId => useActionPages('assessments.listOutcomes', { patientId });

export const useOutcomeMeasures = patientId =>
  useActionQuery('assessments.getOutcomeMeasures', { patientId });

export const useRecordOutcome = () => useActionMutation('assessments.recordOutcome');

export const useSelfReportOutcome = () => useActionMutation('assessments.selfReportOutcome');

export const useMarkOutcomeError = () => useActionMutation('assessments.markOutcomeError');
