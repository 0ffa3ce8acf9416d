import { listLogsSchema } from '../../domain/monitoring/schema.js';
import { queryPage } from '../core/paging.js';

export const listLogs = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'log' },
  schema: listLogsSchema,
  run: (context, { patientId, cursor }) => {
    const query = context.db.collection('logs').where('patientId', '==', patientId);
    return queryPage(context, query, { orderBy: 'loggedAt', direction: 'desc', cursor });
  },
};
