import { getExerciseText } from '../../functions/domain/plans/exerciseText';

/** The exercise as one text to read aloud. A period after each part makes the voice pause. */
export const formatSpokenTask = ({ item }, language) => {
  const { title, steps, words, stopWhen } = getExerciseText(item.exercise, language);
  return [title, item.note, ...steps, ...words, stopWhen]
    .filter(Boolean)
    .map(part => (/[.!?]$/.test(part) ? part : `${part}.`))
    .join(' ');
};
