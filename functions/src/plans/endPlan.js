import { boolean, object } from 'yup';
import { idField } from '../../domain/fields.js';
import { isPlanActive } from '../../domain/plans/schedule.js';
import { buildClosingFields } from '../../domain/plans/versions.js';
import { Refusal } from '../../domain/Refusal.js';
import { getDateInZone } from '../../domain/time.js';
import { queuePush } from '../core/outbox.js';
import { recordPlanChange } from '../monitoring/planChanges.js';
import { assertOwnDiscipline, confirmReplacement } from './ownership.js';
import { updatePlan } from './updatePlan.js';

export const endPlan = {
  roles: ['therapist'],
  scope: { collection: 'plans', idField: 'planId' },
  audit: { verb: 'update', recordType: 'plan' },
  schema: object({ planId: idField.required(), isReplacementConfirmed: boolean().default(false) }),
  run: async (context, { isReplacementConfirmed }) => {
    const { actor, patient, record: plan, now } = context;
    const today = getDateInZone(now, patient.timezone);
    assertOwnDiscipline(actor, plan.discipline);
    if (plan.status === 'superseded') throw new Refusal('planOutdated');
    if (!isPlanActive(plan, today)) return plan;

    await confirmReplacement(context, plan, isReplacementConfirmed);
    const endedPlan = updatePlan(context, plan, {
      ...buildClosingFields('ended', today),
      endedDate: today,
    });
    await Promise.all([
      recordPlanChange(context, patient, [endedPlan]),
      queuePush(context, { userId: patient.id, kind: 'plan', targetId: plan.id }),
    ]);
    return endedPlan;
  },
};
