import { Refusal } from '../Refusal.js';
import { addDays } from '../time.js';
import { listPlanChanges } from './changes.js';
import { isPlanInForce } from './schedule.js';

const resolveDates = (input, planInForce, today) => {
  if (planInForce && input.startDate > today) throw new Refusal('planAlreadyStarted');
  const startDate = planInForce?.startDate ?? input.startDate ?? today;
  const effectiveFrom = startDate > today ? startDate : today;
  if (input.endDate && input.endDate < effectiveFrom) throw new Refusal('planEndInPast');
  return { startDate, endDate: input.endDate, effectiveFrom, effectiveTo: input.endDate };
};

const copyExercise = ({ text, drawingId, imageId }) => ({
  text,
  drawingId,
  imageId: imageId ?? null,
});

/**
 * Builds the dates, items and change list of the version that follows `activePlan` (null for a
 * first plan). `input` satisfies `planSchema`; `exercises[i]` belongs to `input.items[i]`.
 */
export const buildPlanContent = ({ input, exercises, activePlan, today }) => {
  const planInForce = activePlan && isPlanInForce(activePlan, today) ? activePlan : null;
  const dates = resolveDates(input, planInForce, today);
  const items = input.items.map((item, index) => {
    const previousItem = planInForce?.items.find(
      ({ exerciseId }) => exerciseId === item.exerciseId,
    );
    return {
      ...item,
      id: `${input.clientId}_${index}`,
      order: index,
      exercise: copyExercise(exercises[index]),
      firstPrescribedDate: previousItem?.firstPrescribedDate ?? dates.effectiveFrom,
    };
  });
  const content = { ...dates, precautions: input.precautions, items };
  return {
    ...content,
    imageIds: items.map(item => item.exercise.imageId).filter(Boolean),
    changes: activePlan ? listPlanChanges(activePlan, content) : [{ kind: 'created' }],
  };
};

/** The fields that take an active plan out of force from `today` on. */
export const buildClosingFields = (status, today) => ({ status, effectiveTo: addDays(today, -1) });
