import { ticketIdSchema, ticketListSchema, ticketReplySchema } from '../../domain/admin/schema.js';
import { Refusal } from '../../domain/Refusal.js';
import { queuePush } from '../core/outbox.js';
import { queryPage } from '../core/paging.js';
import { getUsersById } from '../core/users.js';
import { listPatientIds, toPersonView } from './people.js';

// Not loaded through `scope`: a ticket that its author deleted is missing, not denied.
const loadTicket = async (context, ticketId) => {
  context.audit.recordId = ticketId;
  const ticket = await context.store.get('tickets', ticketId);
  if (!ticket) throw new Refusal('ticketDeleted');
  context.audit.patientIds = listPatientIds([await context.store.get('users', ticket.userId)]);
  return ticket;
};

export const listTickets = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'ticket' },
  schema: ticketListSchema,
  run: async (context, { status, category, cursor }) => {
    let query = context.db.collection('tickets').where('status', '==', status);
    if (category) query = query.where('category', '==', category);
    const direction = status === 'open' ? 'asc' : 'desc';
    const page = await queryPage(context, query, { orderBy: 'createdAt', direction, cursor });
    const authorIds = page.items.map(ticket => ticket.userId);
    const authors = await getUsersById(context, authorIds);
    context.audit.patientIds = listPatientIds(Object.values(authors));
    const items = page.items.map(ticket => {
      const author = authors[ticket.userId];
      return { ...ticket, author: toPersonView(author), language: author.language };
    });
    return { ...page, items };
  },
};

export const replyToTicket = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'update', recordType: 'ticket' },
  schema: ticketReplySchema,
  run: async (context, { ticketId, reply, previousReply }) => {
    const ticket = await loadTicket(context, ticketId);
    if (ticket.reply === reply) return {};
    if (ticket.reply !== previousReply) throw new Refusal('ticketAlreadyAnswered');
    context.store.update('tickets', ticketId, {
      status: 'answered',
      reply,
      repliedAt: context.now,
    });
    await queuePush(context, { userId: ticket.userId, kind: 'ticketReply', targetId: ticketId });
    return {};
  },
};

export const closeTicket = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'update', recordType: 'ticket' },
  schema: ticketIdSchema,
  run: async (context, { ticketId }) => {
    await loadTicket(context, ticketId);
    context.store.update('tickets', ticketId, { status: 'closed' });
    return {};
  },
};
