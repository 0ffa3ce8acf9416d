import { formatDose } from '../../../domain/format/dose.js';
import { getExerciseText } from '../../../domain/plans/exerciseText.js';
import { isPlanInForce } from '../../../domain/plans/schedule.js';
import { createNotes, createReference, createResource, toIsoString } from './elements.js';

const STATUSES = {
  active: { plan: 'active', activity: 'scheduled' },
  superseded: { plan: 'revoked', activity: 'stopped' },
  ended: { plan: 'completed', activity: 'completed' },
};

const buildActivity = (item, status, format) => {
  const { title, steps, words, stopWhen } = getExerciseText(item.exercise, format.language);
  const lines = [formatDose(item, format), ...steps, words.join(', '), stopWhen, item.note];
  return {
    detail: {
      code: { text: title },
      status,
      scheduledTiming: { repeat: { frequency: item.timesPerWeek, period: 1, periodUnit: 'wk' } },
      description: lines.filter(Boolean).join('\n'),
    },
  };
};

const isReplacedBy = (candidate, plan) =>
  candidate.status === 'superseded' &&
  candidate.discipline === plan.discipline &&
  candidate.version === plan.version - 1;

export const buildCarePlans = (plans, format) =>
  plans.map(plan =>
    createResource('CarePlan', plan.id, {
      replaces: plans
        .filter(candidate => isReplacedBy(candidate, plan))
        .map(replacedPlan => createReference('CarePlan', replacedPlan.id)),
      status: STATUSES[plan.status].plan,
      intent: 'plan',
      title: format.t('document.planVersion', {
        discipline: format.t(`disciplines.${plan.discipline}`),
        version: plan.version,
      }),
      subject: createReference('Patient', plan.patientId),
      // A version that was replaced on its first day has no period.
      period: isPlanInForce(plan, plan.effectiveFrom)
        ? { start: plan.effectiveFrom, end: plan.effectiveTo }
        : null,
      created: toIsoString(plan.createdAt),
      author: createReference('Practitioner', plan.therapistId),
      activity: plan.items.map(item => buildActivity(item, STATUSES[plan.status].activity, format)),
      note: createNotes(plan.precautions),
    }),
  );
