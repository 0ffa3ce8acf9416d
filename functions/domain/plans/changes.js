import { getExerciseTitles } from './exerciseText.js';
import { pickDose } from './ownExercise.js';

const findItem = (plan, { exerciseId }) => plan.items.find(item => item.exerciseId === exerciseId);

// Serializes to an array because Firestore does not preserve the key order of a map.
const serializeExercise = ({ text: { en }, drawingId, imageId }) =>
  JSON.stringify([en.title, en.steps, en.stopWhen, en.words, drawingId, imageId]);

const pickSettings = item => ({ ...pickDose(item), side: item.side, note: item.note });

const listItemChanges = (previousItem, item) => {
  const title = getExerciseTitles(item.exercise);
  const to = pickSettings(item);
  if (!previousItem) return [{ kind: 'added', title, to }];
  const from = pickSettings(previousItem);
  const hasChanged = field => from[field] !== to[field];
  const fields = [
    ['sets', 'reps', 'holdSec'].some(hasChanged) && 'amount',
    ...['timesPerWeek', 'side', 'note'].filter(hasChanged),
    serializeExercise(previousItem.exercise) !== serializeExercise(item.exercise) && 'exercise',
  ].filter(Boolean);
  return fields.length > 0 ? [{ kind: 'edited', title, fields, from, to }] : [];
};

const hasNewOrder = (previousPlan, plan) => {
  const previousItems = previousPlan.items.filter(item => findItem(plan, item));
  const items = plan.items.filter(item => findItem(previousPlan, item));
  return items.some((item, index) => item.exerciseId !== previousItems[index].exerciseId);
};

/** The differences between two versions, each as `{ kind, title?, fields?, from?, to? }`. */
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
