// Each sweep reads a visit again inside its transaction, so a concurrent join or sweep wins.
import { getDueReminderKind, getNextReminderAt } from '../../domain/visits/reminders.js';
import { getVisitDeadline, isVisitOverdue, OPEN_STATUSES } from '../../domain/visits/states.js';
import { recordSystemEvent } from '../core/audit.js';
import { forEachRecord } from '../core/paging.js';
import { notifyParties } from './parties.js';
import { applyVisitEvent } from './transitions.js';

const closeVisitIfOverdue = async (context, visitId) => {
  const visit = await context.store.get('appointments', visitId);
  if (!isVisitOverdue(visit, context.now)) return;
  const { status } = applyVisitEvent(context, visit, getVisitDeadline(visit).event);
  recordSystemEvent(context, {
    action: 'visits.closeOverdueVisits',
    verb: 'update',
    recordType: 'appointment',
    recordId: visitId,
    patientIds: [visit.patientId],
  });
  if (status === 'cancelled') await notifyParties(context, [visit], 'visitCancelled');
};

const sendReminderIfDue = async (context, visitId) => {
  const { store, now } = context;
  const visit = await store.get('appointments', visitId);
  if (visit.nextReminderAt === null || visit.nextReminderAt > now) return;
  store.update('appointments', visitId, { nextReminderAt: getNextReminderAt(visit.startAt, now) });
  const kind = getDueReminderKind(visit.startAt, now);
  if (kind) await notifyParties(context, [visit], kind);
};

export const closeOverdueVisits = {
  schedule: 'every 1 minutes',
  run: context => {
    const query = context.db
      .collection('appointments')
      .where('status', 'in', OPEN_STATUSES)
      .where('startAt', '<', context.now);
    return forEachRecord(context, query, { orderBy: 'startAt' }, async visit => {
      if (!isVisitOverdue(visit, context.now)) return;
      await context.runTransaction(transaction => closeVisitIfOverdue(transaction, visit.id));
    });
  },
};

export const sendVisitReminders = {
  schedule: 'every 1 minutes',
  run: context => {
    const query = context.db.collection('appointments').where('nextReminderAt', '<=', context.now);
    return forEachRecord(context, query, { orderBy: 'nextReminderAt' }, visit =>
      context.runTransaction(transaction => sendReminderIfDue(transaction, visit.id)),
    );
  },
};
