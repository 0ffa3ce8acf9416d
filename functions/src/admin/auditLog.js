import { AUDIT_OUTCOMES, auditFilterSchema } from '../../domain/admin/schema.js';
import { Refusal } from '../../domain/Refusal.js';
import { getStartOfDate, toZonedMoment } from '../../domain/time.js';
import { queryPage } from '../core/paging.js';
import { getUsersById } from '../core/users.js';
import { formatAuditCsv } from './auditCsv.js';

const LIST_PAGE_SIZE = 50;
const EXPORT_PAGE_SIZE = 1000;
const MAX_EXPORT_EVENT_COUNT = 100_000;

// Every query filters on `outcome`, so the combinations of filters need four indexes, not seven.
const buildEventsQuery = ({ db, actor }, { actorId, patientId, outcome, fromDate, toDate }) => {
  const outcomes = outcome ? [outcome] : AUDIT_OUTCOMES;
  let query = db.collection('auditEvents').where('outcome', 'in', outcomes);
  if (actorId) query = query.where('actorId', '==', actorId);
  if (patientId) query = query.where('patientIds', 'array-contains', patientId);
  if (fromDate) query = query.where('at', '>=', getStartOfDate(fromDate, actor.timezone));
  if (toDate) {
    query = query.where('at', '<=', toZonedMoment(toDate, actor.timezone).endOf('day').valueOf());
  }
  return query;
};

const getSolePatientId = ({ patientIds }) => (patientIds.length === 1 ? patientIds[0] : null);

// An alert's id and the action that raised it name its kind, which is chart data.
const redactAlertKind = event =>
  event.recordType === 'alert' ? { ...event, action: `${event.verb}Alert`, recordId: null } : event;

const readEventsPage = async (context, { cursor, ...filters }, pageSize) => {
  const { patientId } = filters;
  if (patientId) context.audit.patientIds = [patientId];
  const query = buildEventsQuery(context, filters);
  const page = await queryPage(context, query, {
    orderBy: 'at',
    direction: 'desc',
    cursor,
    pageSize,
  });
  // One patient's report must not identify the other patients of a caseload event.
  const events = page.items.map(event =>
    patientId ? { ...event, patientIds: [patientId] } : event,
  );
  const userIds = events.flatMap(event => [event.actorId, getSolePatientId(event)]);
  const users = await getUsersById(context, userIds.filter(Boolean));
  const getNamedUser = id => (Object.hasOwn(users, id) ? { id, name: users[id].name } : null);
  const items = events.map(event => ({
    ...redactAlertKind(event),
    actor: getNamedUser(event.actorId),
    patient: getNamedUser(getSolePatientId(event)),
  }));
  return { ...page, items };
};

const assertExportSize = async (context, filters) => {
  const query = buildEventsQuery(context, filters).orderBy('at', 'desc');
  const eventCount = await context.store.count(query.limit(MAX_EXPORT_EVENT_COUNT + 1));
  if (eventCount > MAX_EXPORT_EVENT_COUNT) {
    throw new Refusal('auditExportTooLarge', { max: MAX_EXPORT_EVENT_COUNT });
  }
};

export const listAuditEvents = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'auditEvent' },
  schema: auditFilterSchema,
  run: (context, input) => readEventsPage(context, input, LIST_PAGE_SIZE),
};

/** Returns one page of the file. The console joins the pages. */
export const exportAuditEvents = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'export', recordType: 'auditEvent' },
  schema: auditFilterSchema,
  run: async (context, input) => {
    const isFirstPage = !input.cursor;
    if (isFirstPage) await assertExportSize(context, input);
    const { items, nextCursor } = await readEventsPage(context, input, EXPORT_PAGE_SIZE);
    return { csv: formatAuditCsv(items, { isFirstPage }), nextCursor };
  },
};
