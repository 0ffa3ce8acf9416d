import { threadListSchema } from '../../domain/messages/schema.js';
import { getThreadId } from '../../domain/messages/thread.js';
import { queryPage } from '../core/paging.js';
import { getUsersById } from '../core/users.js';
import { getOtherPartyId } from '../visits/parties.js';
import { getUnreadCounts } from './unread.js';

// Each row costs two reads, and a phone shows about eight.
const PAGE_SIZE = 12;

const compareByRecency = (first, second) =>
  (second.lastMessageAt ?? 0) - (first.lastMessageAt ?? 0);

/** After a therapist leaves the care team, only the patient still sees their thread. */
const buildRows = async (context, threads) => {
  const { actor } = context;
  const isPatient = actor.role === 'patient';
  const usersById = await getUsersById(
    context,
    threads.map(thread => getOtherPartyId(thread, actor)),
  );
  const rows = threads.map(thread => {
    const { patientId, therapistId, lastMessageAt = null, preview = null } = thread;
    const otherParty = usersById[getOtherPartyId(thread, actor)];
    const patient = isPatient ? actor : otherParty;
    return {
      id: getThreadId(thread),
      patientId,
      therapistId,
      name: otherParty.name,
      disciplines: otherParty.disciplines,
      isAssigned: patient.therapistIds.includes(therapistId),
      lastMessageAt,
      preview,
    };
  });
  return rows.filter(row => row.isAssigned || (isPatient && row.preview)).sort(compareByRecency);
};

/** One page: a patient has few therapists. Those without a thread get a row too. */
const listPatientThreads = async context => {
  const { db, store, actor } = context;
  const threads = await store.query(db.collection('threads').where('patientId', '==', actor.id));
  const unstartedThreads = actor.therapistIds
    .filter(therapistId => !threads.some(thread => thread.therapistId === therapistId))
    .map(therapistId => ({ patientId: actor.id, therapistId }));
  return { items: await buildRows(context, [...threads, ...unstartedThreads]), nextCursor: null };
};

const listTherapistThreads = async (context, cursor) => {
  const query = context.db.collection('threads').where('therapistId', '==', context.actor.id);
  // The sort omits threads without a message, since they have no `lastMessageAt`.
  const page = await queryPage(context, query, {
    orderBy: 'lastMessageAt',
    direction: 'desc',
    pageSize: PAGE_SIZE,
    cursor,
  });
  const items = await buildRows(context, page.items);
  // A page of only former patients would look like the end of the list.
  if (items.length === 0 && page.nextCursor) return listTherapistThreads(context, page.nextCursor);
  return { items, nextCursor: page.nextCursor };
};

const listUnreadThreads = async context => {
  const threadIds = Object.keys(await getUnreadCounts(context, context.actor.id));
  const threads = await context.store.getMany('threads', threadIds);
  return { items: await buildRows(context, threads), nextCursor: null };
};

const listPage = (context, { filter, cursor }) => {
  if (filter === 'unread') return listUnreadThreads(context);
  if (context.actor.role === 'patient') return listPatientThreads(context);
  return listTherapistThreads(context, cursor);
};

export const listThreads = {
  roles: ['patient', 'therapist'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'message' },
  schema: threadListSchema,
  run: async (context, input) => {
    const { actor } = context;
    const [{ items, nextCursor }, unreadCounts] = await Promise.all([
      listPage(context, input),
      getUnreadCounts(context, actor.id),
    ]);
    if (actor.role === 'therapist') context.audit.patientIds = items.map(row => row.patientId);
    return {
      items: items.map(row => ({ ...row, unreadCount: unreadCounts[row.id] ?? 0 })),
      nextCursor,
    };
  },
};
