import { getExerciseTitles } from './exerciseText.js';
import { pickDose } from './ownExercise.js';

const findItem = (plan, { exerciseId }) => plan.items.find(item => item.exerciseId === exerciseId);

// Serializes to an array because Firestore does not preserve the key order of a map.
const serializeExercise = ({ text: { en }, drawingId, imageId }) =>
  JSON.stringify([en.title, en.steps, en.stopWhen, en.words, drawingId, imageId]);

const listItemChanges = (previousItem, item) => {
  const title = getExerciseTitles(item.exercise);
  const to = pickDose(item);
  if (!previousItem) return [{ kind: 'added', title, to }];
  const from = pickDose(previousItem);
  const hasNewAmount = ['sets', 'reps', 'holdSec'].some(field => from[field] !== to[field]);
  const hasNewText = serializeExercise(previousItem.exercise) !== serializeExercise(item.exercise);
  return [
    hasNewAmount && { kind: 'amount', title, from, to },
    from.timesPerWeek !== to.timesPerWeek && { kind: 'frequency', title, from, to },
    previousItem.side !== item.side && { kind: 'side', title, to: item.side },
    previousItem.note !== item.note && { kind: 'note', title, to: item.note },
    hasNewText && { kind: 'instructions', title },
  ].filter(Boolean);
};

const hasNewOrder = (previousPlan, plan) => {
  const previousItems = previousPlan.items.filter(item => findItem(plan, item));
  const items = plan.items.filter(item => findItem(previousPlan, item));
  return items.some((item, index) => item.exerciseId !== previousItems[index].exerciseId);
};

/** The differences between two versions, each as `{ kind, title?, from?, to? }`. */
export const listPlanChanges = (previousPlan, plan) =>
  [
    ...plan.items.flatMap(item => listItemChanges(findItem(previousPlan, item), item)),
    ...previousPlan.items
      .filter(item => !findItem(plan, item))
      .map(item => ({ kind: 'removed', title: getExerciseTitles(item.exercise) })),
    hasNewOrder(previousPlan, plan) && { kind: 'order' },
    ...['precautions', 'startDate', 'endDate']
      .filter(field => previousPlan[field] !== plan[field])
      .map(field => ({ kind: field, to: plan[field] })),
  ].filter(Boolean);
