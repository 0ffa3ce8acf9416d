import { STARTER_EXERCISES } from '../../domain/library/index.js';
import { toLibraryExercise } from '../../domain/plans/ownExercise.js';
import { ownExerciseSchema } from '../../domain/plans/schema.js';
import { Refusal } from '../../domain/Refusal.js';

const findStarterExercise = exerciseId => STARTER_EXERCISES.find(({ id }) => id === exerciseId);

// Clients write `exercises` documents directly, so they are validated like any other input.
const getOwnExercises = async ({ store, actor }, exerciseIds) => {
  const records = await store.getMany('exercises', exerciseIds);
  return records
    .filter(record => record?.ownerTherapistId === actor.id)
    .filter(record => ownExerciseSchema.isValidSync(record))
    .map(record => toLibraryExercise(ownExerciseSchema.cast(record)));
};

/**
 * Returns the exercise of each item. A colleague's exercise is available only as the copy that
 * `activePlan` already holds.
 */
export const resolveExercises = async (context, items, activePlan) => {
  const exerciseIds = items.map(item => item.exerciseId);
  const ownExercises = await getOwnExercises(
    context,
    exerciseIds.filter(exerciseId => !findStarterExercise(exerciseId)),
  );
  return exerciseIds.map((exerciseId, index) => {
    const exercise =
      findStarterExercise(exerciseId) ??
      ownExercises.find(({ id }) => id === exerciseId) ??
      activePlan?.items.find(item => item.exerciseId === exerciseId)?.exercise;
    if (!exercise) throw new Refusal('exerciseNotFound', { position: index + 1 });
    return exercise;
  });
};
