import { roundScore } from './measures.js';

const getDirection = (measure, difference) => {
  if (difference === 0) return 'same';
  const movement = difference > 0 ? 'higher' : 'lower';
  return movement === measure.betterDirection ? 'better' : 'worse';
};

/** `isMeaningful` is null when `measure` has no published threshold. */
export const assessChange = (measure, baselineScore, score) => {
  const difference = roundScore(score - baselineScore);
  return {
    difference,
    direction: getDirection(measure, difference),
    isMeaningful:
      measure.meaningfulChange === null ? null : Math.abs(difference) >= measure.meaningfulChange,
  };
};
