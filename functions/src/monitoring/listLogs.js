import { listLogsSchema } from '../../domain/monitoring/schema.js';
import { countAllLogs } from '../../domain/monitoring/history.js';
import { DEFAULT_PAGE_SIZE, encodeCursor, queryPage } from '../core/paging.js';
import { getHistory } from './summary.js';

/** Reads the newest logs by the ids in the history. Null if it lists none. */
const getNewestPage = async (context, patientId) => {
  const history = await getHistory(context, patientId);
  const entries = history.recentLogs.slice(-DEFAULT_PAGE_SIZE);
  if (entries.length === 0) return null;
  const logs = await context.store.getMany('logs', entries.map(({ id }) => id).reverse());
  const hasMore = countAllLogs(history) > entries.length;
  return {
    // A log can be deleted between the two reads.
    items: logs.filter(Boolean),
    nextCursor: hasMore ? encodeCursor(entries[0].loggedAt, entries[0].id) : null,
  };
};

export const listLogs = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'log' },
  schema: listLogsSchema,
  run: async (context, { patientId, cursor }) => {
    const newestPage = cursor ? null : await getNewestPage(context, patientId);
    if (newestPage) return newestPage;
    const query = context.db.collection('logs').where('patientId', '==', patientId);
    return queryPage(context, query, { orderBy: 'loggedAt', direction: 'desc', cursor });
  },
};
