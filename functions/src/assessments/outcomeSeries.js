import { describeSeries } from '../../domain/outcomes/series.js';

export const readStoredSeries = async (context, patientId) => {
  const summary = await context.store.get('outcomeSummaries', patientId);
  return summary?.seriesList ?? [];
};

export const writeStoredSeries = (context, patientId, seriesList) =>
  context.store.set('outcomeSummaries', patientId, { patientId, seriesList });

/** Every measure of the patient, most recently changed first. Reads one document. */
export const getOutcomeSeries = async (context, patientId) => {
  const seriesList = await readStoredSeries(context, patientId);
  return seriesList.map(describeSeries);
};
