import { getExerciseText } from '../../functions/domain/plans/exerciseText';
import { formatAmount, formatSide } from './formatDose';

/** The exercise as one text to read aloud. A period after each part makes the voice pause. */
export const formatSpokenTask = ({ item }, language) => {
  const { title, steps, words, stopWhen } = getExerciseText(item.exercise, language);
  return [
    title,
    formatAmount(item),
    item.side && formatSide(item.side),
    item.note,
    ...steps,
    ...words,
    stopWhen,
  ]
    .filter(Boolean)
    .map(part => (/[.!?]$/.test(part) ? part : `${part}.`))
    .join(' ');
};
