import { object } from 'yup';
import { getProgressFigures } from '../../domain/monitoring/overview.js';
import { getOutcomeSeries } from '../assessments/outcomeSeries.js';
import { getHistory, getRollingWindow } from './summary.js';

export const getProgress = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'progress' },
  schema: object(),
  run: async context => {
    const { patient } = context;
    const [history, outcomes] = await Promise.all([
      getHistory(context, patient.id),
      getOutcomeSeries(context, patient.id),
    ]);
    return { ...getProgressFigures(history, getRollingWindow(context, patient)), outcomes };
  },
};
