import { STARTER_EXERCISES } from '../../../functions/domain/library/index';
import { planFormSchema } from '../../../functions/domain/plans/schema';
import { buildPlanContent } from '../../../functions/domain/plans/versions';
import { PATIENT, THERAPIST } from './users';

export const PLAN_DATE = '2027-02-01';

/** A plan as the list actions return it. `activePlan` is the version that it follows. */
export const createPlan = ({
  exerciseIds = ['heel-slides', 'ankle-pumps'],
  activePlan = null,
  ...fields
} = {}) => {
  const version = (activePlan?.version ?? 0) + 1;
  const id = `plan-${version}`;
  const exercises = exerciseIds.map(exerciseId =>
    STARTER_EXERCISES.find(exercise => exercise.id === exerciseId),
  );
  const items = exercises.map(exercise => ({ exerciseId: exercise.id, ...exercise.dose }));
  const input = planFormSchema.cast({ clientId: id, items });
  return {
    ...buildPlanContent({ input, exercises, activePlan, today: PLAN_DATE }),
    id,
    version,
    patientId: PATIENT.id,
    therapistId: THERAPIST.id,
    therapistName: THERAPIST.name,
    discipline: 'PT',
    status: 'active',
    createdAt: Date.parse(`${PLAN_DATE}T15:00:00Z`),
    ...fields,
  };
};
