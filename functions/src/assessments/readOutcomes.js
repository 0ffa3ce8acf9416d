import { object } from 'yup';
import { cursorField, idField } from '../../domain/fields.js';
import { assessOutcome, findSeries } from '../../domain/outcomes/series.js';
import { getDateInZone } from '../../domain/time.js';
import { queryPage } from '../core/paging.js';
import { getOutcomeSeries, readStoredSeries } from './outcomeSeries.js';

/** `activityNames` are those of the patient's last PSFS report, which prefill the next one. */
export const listOutcomes = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'outcome' },
  schema: object({ patientId: idField.required(), cursor: cursorField }),
  run: async (context, { patientId, cursor }) => {
    const query = context.db.collection('outcomes').where('patientId', '==', patientId);
    const [page, seriesList] = await Promise.all([
      queryPage(context, query, { orderBy: 'recordedAt', direction: 'desc', cursor }),
      readStoredSeries(context, patientId),
    ]);
    const items = page.items.map(outcome => {
      const series = findSeries(seriesList, outcome.measureId);
      return {
        ...outcome,
        change: series && !outcome.isError ? assessOutcome(series, outcome) : null,
      };
    });
    return { ...page, items, activityNames: findSeries(seriesList, 'psfs')?.activityNames ?? [] };
  },
};

/** What Record Outcome needs: the measures in use, and the patient's date today. */
export const getOutcomeMeasures = {
  roles: ['therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'outcome' },
  schema: object({ patientId: idField.required() }),
  run: async (context, { patientId }) => ({
    patientName: context.patient.name,
    today: getDateInZone(context.now, context.patient.timezone),
    seriesList: await getOutcomeSeries(context, patientId),
  }),
};
