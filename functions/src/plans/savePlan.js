import { isPlanActive } from '../../domain/plans/schedule.js';
import { planSchema } from '../../domain/plans/schema.js';
import { buildClosingFields, buildPlanContent } from '../../domain/plans/versions.js';
import { Refusal } from '../../domain/Refusal.js';
import { getDateInZone } from '../../domain/time.js';
import { queuePush } from '../core/outbox.js';
import { recordPlanChange } from '../monitoring/planChanges.js';
import { getHistory } from '../monitoring/summary.js';
import { assertOwnDiscipline, confirmReplacement } from './ownership.js';
import { resolveExercises } from './resolveExercises.js';
import { updatePlan } from './updatePlan.js';

// Read by id: a query in the transaction would take a range lock on `plans`.
const getLatestVersion = async (context, discipline) => {
  const { periods } = await getHistory(context, context.patient.id);
  const [latestPeriod] = periods
    .filter(period => period.discipline === discipline)
    .sort((first, second) => second.version - first.version);
  return latestPeriod ? context.store.get('plans', latestPeriod.planId) : null;
};

const closeVersion = (context, plan, today) => {
  // A plan past its end date keeps the status "active" until the expiry sweep reaches it.
  const fields = isPlanActive(plan, today)
    ? buildClosingFields('superseded', today)
    : { status: 'ended' };
  return updatePlan(context, plan, fields);
};

const createVersion = async (context, input, latestPlan) => {
  const { store, actor, patient, now } = context;
  const today = getDateInZone(now, patient.timezone);
  const activePlan = latestPlan && isPlanActive(latestPlan, today) ? latestPlan : null;
  const activeVersion = activePlan?.version ?? null;
  if (input.baseVersion !== activeVersion)
    throw new Refusal('planOutdated', { version: activeVersion });
  if (activePlan) await confirmReplacement(context, activePlan, input.isReplacementConfirmed);

  const exercises = await resolveExercises(context, input.items, activePlan);
  const fields = {
    ...buildPlanContent({ input, exercises, activePlan, today }),
    patientId: patient.id,
    therapistId: actor.id,
    discipline: input.discipline,
    version: (latestPlan?.version ?? 0) + 1,
    status: 'active',
    createdAt: now,
  };
  store.create('plans', input.clientId, fields);

  const plan = { id: input.clientId, ...fields };
  const closedPlans =
    latestPlan?.status === 'active' ? [closeVersion(context, latestPlan, today)] : [];
  await Promise.all([
    recordPlanChange(context, patient, [...closedPlans, plan]),
    queuePush(context, { userId: patient.id, kind: 'plan', targetId: plan.id }),
  ]);
  return plan;
};

export const savePlan = {
  roles: ['therapist'],
  scope: 'input',
  audit: { verb: 'create', recordType: 'plan' },
  schema: planSchema,
  run: async (context, input) => {
    const { store, actor, patient } = context;
    context.audit.recordId = input.clientId;
    assertOwnDiscipline(actor, input.discipline);

    const [savedPlan, latestPlan] = await Promise.all([
      store.get('plans', input.clientId),
      getLatestVersion(context, input.discipline),
    ]);
    if (!savedPlan) return createVersion(context, input, latestPlan);
    if (savedPlan.therapistId !== actor.id || savedPlan.patientId !== patient.id) {
      throw new Refusal('accessDenied');
    }
    return savedPlan;
  },
};
