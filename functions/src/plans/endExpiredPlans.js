import { isPlanActive } from '../../domain/plans/schedule.js';
import { getDateInZone } from '../../domain/time.js';
import { recordSystemEvent } from '../core/audit.js';
import { forEachRecord } from '../core/paging.js';
import { recordPlanChange } from '../monitoring/planChanges.js';
import { updatePlan } from './updatePlan.js';

const endPlanIfExpired = async (context, { id, patientId }) => {
  const [plan, patient] = await context.store.getAll([
    ['plans', id],
    ['users', patientId],
  ]);
  const today = getDateInZone(context.now, patient.timezone);
  if (plan.status !== 'active' || isPlanActive(plan, today)) return;
  recordSystemEvent(context, {
    action: 'plans.endExpiredPlans',
    verb: 'update',
    recordType: 'plan',
    recordId: id,
    patientIds: [patientId],
  });
  await recordPlanChange(context, patient, [updatePlan(context, plan, { status: 'ended' })]);
};

export const endExpiredPlans = {
  schedule: 'every 60 minutes',
  run: context => {
    // No time zone is a full day ahead of UTC, so this matches every plan that can have expired.
    const candidates = context.db
      .collection('plans')
      .where('status', '==', 'active')
      .where('endDate', '<=', getDateInZone(context.now, 'UTC'));
    return forEachRecord(context, candidates, { orderBy: 'endDate' }, plan =>
      context.runTransaction(transactionContext => endPlanIfExpired(transactionContext, plan)),
    );
  },
};
