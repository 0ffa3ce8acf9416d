import { LANGUAGES } from '../people.js';

/** A therapist's own text is stored under `en` only, whatever language it is written in. */
export const getExerciseText = (exercise, language) => exercise.text[language] ?? exercise.text.en;

/** Returns `{ en, es }`. */
export const getExerciseTitles = exercise =>
  Object.fromEntries(
    LANGUAGES.map(language => [language, getExerciseText(exercise, language).title]),
  );
