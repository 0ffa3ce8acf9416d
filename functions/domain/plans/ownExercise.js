// Converts between an `exercises` document and the library format of the starter exercises.
import { getExerciseText } from './exerciseText.js';

// "1.", "2)", "Step 3:" or a bullet. The lookahead keeps "1.5 miles" and "2:30" whole.
const LIST_MARKER = /^((step |paso )?\d{1,2}[.):](?!\d)|[-*]\s|•)\s*/i;

const splitLines = text =>
  text
    .split('\n')
    .map(line => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);

export const pickDose = ({ sets, reps, holdSec, timesPerWeek }) => ({
  sets,
  reps,
  holdSec,
  timesPerWeek,
});

export const toLibraryExercise = record => ({
  id: record.id,
  isOwn: true,
  isArchived: record.isArchived,
  discipline: record.discipline,
  area: record.area,
  drawingId: record.drawingId,
  imageId: record.imageId,
  dose: pickDose(record),
  text: {
    en: {
      title: record.title,
      steps: splitLines(record.instructions),
      stopWhen: record.stopWhen,
      words: splitLines(record.words),
    },
  },
});

export const toOwnExerciseFields = (exercise, language) => {
  const { title, steps, stopWhen, words } = getExerciseText(exercise, language);
  return {
    title,
    instructions: steps.join('\n'),
    discipline: exercise.discipline,
    area: exercise.area,
    stopWhen,
    words: words.join('\n'),
    drawingId: exercise.drawingId,
    imageId: exercise.imageId ?? null,
    ...exercise.dose,
  };
};
