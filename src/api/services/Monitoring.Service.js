import { useActionMutation, useActionPages, useActionQuery } from '../hooks';

export const useCaseload = () => useActionQuery('monitoring.getCaseload', {});

export const usePatientDetail = patientId =>
  useActionQuery('monitoring.getPatientDetail', { patientId });

export const usePatientLogs = patientId => useActionPages('monitoring.listLogs', { patientId });

export const useProgress = () => useActionQuery('monitoring.getProgress', {});

export const useReviewAlert = () => useActionMutation('monitoring.reviewAlert');
