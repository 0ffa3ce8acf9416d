import { EXERCISE_AREAS, STARTER_EXERCISES } from '../library/index.js';
import { matchesSearch } from '../text.js';
import { getExerciseTitles } from './exerciseText.js';

/** `source` is 'all', 'own' or 'archived'; a null `discipline` or `area` matches any. */
export const EMPTY_FILTERS = { searchText: '', source: 'all', discipline: null, area: null };

export const listAreas = discipline =>
  Object.keys(EXERCISE_AREAS).filter(
    area =>
      !discipline ||
      STARTER_EXERCISES.some(
        exercise => exercise.area === area && exercise.discipline === discipline,
      ),
  );

const matchesSource = ({ isOwn = false, isArchived = false }, source) => {
  if (source === 'archived') return isArchived;
  return !isArchived && (source === 'all' || isOwn);
};

const getSearchableText = exercise =>
  [
    ...Object.values(getExerciseTitles(exercise)),
    ...Object.values(EXERCISE_AREAS[exercise.area] ?? {}),
  ].join(' ');

/** `searchText` matches the title and the area, in either language. */
export const filterExercises = (exercises, { searchText, source, discipline, area }) =>
  exercises.filter(
    exercise =>
      matchesSource(exercise, source) &&
      (!discipline || exercise.discipline === discipline) &&
      (!area || exercise.area === area) &&
      matchesSearch(getSearchableText(exercise), searchText),
  );
