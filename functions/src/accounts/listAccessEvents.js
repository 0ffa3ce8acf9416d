import { pageSchema } from '../../domain/accounts/schema.js';
import { queryPage } from '../core/paging.js';
import { getUsersById } from '../core/users.js';

// Larger than other pages because the app folds a person's day into one row.
const PAGE_SIZE = 50;

export const listAccessEvents = {
  roles: ['patient'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'auditEvent' },
  schema: pageSchema,
  run: async (context, { cursor }) => {
    const query = context.db
      .collection('auditEvents')
      .where('patientIds', 'array-contains', context.patient.id)
      .where('actorRole', 'in', ['therapist', 'support'])
      .where('outcome', 'in', ['allowed', 'denied'])
      // Omits `patientIds`, which names other patients in a caseload event.
      .select('actorId', 'actorRole', 'verb', 'recordType', 'outcome', 'at');
    const { items, nextCursor } = await queryPage(context, query, {
      orderBy: 'at',
      direction: 'desc',
      cursor,
      pageSize: PAGE_SIZE,
    });
    const actorIds = items.map(event => event.actorId);
    const actors = await getUsersById(context, actorIds);
    return {
      items: items.map(event => ({ ...event, actorName: actors[event.actorId].name })),
      nextCursor,
    };
  },
};
