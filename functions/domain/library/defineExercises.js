/** Expands the entries of one area into library exercises. An exercise's drawing shares its id. */
export const defineExercises = ({ discipline, area, stopWhen }, entries) =>
  entries.map(({ id, dose, en, es }) => ({
    id,
    discipline,
    area,
    drawingId: id,
    dose: { reps: null, holdSec: null, ...dose },
    text: {
      en: { words: [], stopWhen: stopWhen.en, ...en },
      es: { words: [], stopWhen: stopWhen.es, ...es },
    },
  }));
