import { isReminderDue } from '../../domain/notifications/settings.js';
import { getAgenda } from '../../domain/program/agenda.js';
import { getDateInZone } from '../../domain/time.js';
import { recordSystemEvent } from '../core/audit.js';
import { queuePush } from '../core/outbox.js';
import { forEachRecord } from '../core/paging.js';
import { getRecentLogs } from '../monitoring/recentLogs.js';
import { getActivePlans } from '../plans/activePlans.js';

// Without data consent the patient cannot log, so the day could never be done.
const canLogExercises = user =>
  user?.role === 'patient' && user.status === 'active' && Boolean(user.consentData);

const remindIfExercisesRemain = async (context, patient, date) => {
  const [reminder, plans, recentLogs] = await Promise.all([
    context.store.get('exerciseReminders', patient.id),
    getActivePlans(context, patient.id),
    getRecentLogs(context, patient),
  ]);
  recordSystemEvent(context, {
    action: 'messages.sendExerciseReminders',
    verb: 'read',
    recordType: 'plan',
    recordId: patient.id,
    patientIds: [patient.id],
  });
  const { remainingTasks } = getAgenda({ plans, recentLogs }, date);
  if (reminder?.lastSentDate === date || remainingTasks.length === 0) return;
  context.store.set('exerciseReminders', patient.id, { lastSentDate: date });
  await queuePush(context, { userId: patient.id, kind: 'exerciseReminder' });
};

export const sendExerciseReminders = {
  // On the half hour too, for zones with such an offset and to cover a failed run.
  schedule: '0,30 * * * *',
  run: context => {
    const { db, store, now } = context;
    const query = db.collection('settings').where('reminderHour', '>=', 0);
    return forEachRecord(context, query, { orderBy: 'reminderHour' }, async settings => {
      const user = await store.get('users', settings.id);
      if (!canLogExercises(user) || !isReminderDue(settings.reminderHour, user.timezone, now))
        return;
      const date = getDateInZone(now, user.timezone);
      await context.runTransaction(transaction => remindIfExercisesRemain(transaction, user, date));
    });
  },
};
