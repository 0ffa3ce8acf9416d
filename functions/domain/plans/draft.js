// The editor's unsaved plan. A draft item is a `planItemSchema` value plus its `exercise`.
import { pickDose } from './ownExercise.js';

export const createDraftItem = (exercise, dose = exercise.dose) => ({
  exerciseId: exercise.id,
  exercise,
  ...pickDose(dose),
  side: null,
  note: '',
});

export const hasExercise = (items, exerciseId) =>
  items.some(item => item.exerciseId === exerciseId);

export const removeExercise = (items, exerciseId) =>
  items.filter(item => item.exerciseId !== exerciseId);

/** An exercise that is toggled back on regains its dose, side and note from `initialItems`. */
export const toggleExercise = (items, exercise, initialItems) => {
  if (hasExercise(items, exercise.id)) return removeExercise(items, exercise.id);
  const initialItem = initialItems.find(item => item.exerciseId === exercise.id);
  return [...items, initialItem ?? createDraftItem(exercise)];
};

export const moveItem = (items, fromIndex, toIndex) => {
  const otherItems = items.filter((_item, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
};

/** Drops each item's side and note, which are specific to one patient. */
export const toTemplateItems = items =>
  items.map(item => ({ exerciseId: item.exerciseId, ...pickDose(item) }));

/** Converts a template's items to draft items. `missingCount` counts those not in `exercises`. */
export const resolveTemplate = (template, exercises) => {
  const items = template.items.flatMap(item => {
    const exercise = exercises.find(({ id }) => id === item.exerciseId);
    return exercise ? [createDraftItem(exercise, item)] : [];
  });
  return { ...template, items, missingCount: template.items.length - items.length };
};

/** Adds a resolved template to `draft` without overwriting anything in it. */
export const applyTemplate = (draft, template) => ({
  items: [
    ...draft.items,
    ...template.items.filter(item => !hasExercise(draft.items, item.exerciseId)),
  ],
  precautions: draft.precautions.includes(template.precautions)
    ? draft.precautions
    : `${draft.precautions}\n${template.precautions}`.trim(),
});
