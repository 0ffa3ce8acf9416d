import { object } from 'yup';
import { Refusal } from '../../domain/Refusal.js';
import { idField } from '../../domain/fields.js';
import { canMarkAsError } from '../../domain/outcomes/permissions.js';
import { buildSeries, findSeries } from '../../domain/outcomes/series.js';
import { readStoredSeries, writeStoredSeries } from './outcomeSeries.js';

/** Recounts the measure of `outcome` without it. Undefined when no other score remains. */
const rebuildSeriesWithout = async ({ db, store }, outcome) => {
  const outcomes = await store.query(
    db
      .collection('outcomes')
      .where('patientId', '==', outcome.patientId)
      .where('measureId', '==', outcome.measureId)
      .where('isError', '==', false),
  );
  return buildSeries(outcomes.filter(other => other.id !== outcome.id));
};

export const markOutcomeError = {
  roles: ['patient', 'therapist'],
  scope: { collection: 'outcomes', idField: 'outcomeId' },
  audit: { verb: 'update', recordType: 'outcome' },
  schema: object({ outcomeId: idField.required() }),
  run: async context => {
    const { store, actor, patient, now, record: outcome } = context;
    if (!canMarkAsError(actor, outcome)) throw new Refusal('accessDenied');
    if (outcome.isError) return outcome;

    const [seriesList, rebuiltSeries] = await Promise.all([
      readStoredSeries(context, patient.id),
      rebuildSeriesWithout(context, outcome),
    ]);
    const changes = {
      isError: true,
      isBaseline: false,
      errorMarkedBy: actor.id,
      errorMarkedAt: now,
    };
    store.update('outcomes', outcome.id, changes);
    if (outcome.isBaseline && rebuiltSeries) {
      store.update('outcomes', rebuiltSeries.baseline.outcomeId, { isBaseline: true });
    }
    const previousSeries = findSeries(seriesList, outcome.measureId);
    const otherSeries = seriesList.filter(series => series !== previousSeries);
    writeStoredSeries(
      context,
      patient.id,
      rebuiltSeries ? [rebuiltSeries, ...otherSeries] : otherSeries,
    );
    return { ...outcome, ...changes };
  },
};
