// A measure is a row of the instrument table, or one that a therapist defined.
import { toSearchText } from '../text.js';
import { findInstrument } from './instruments.js';

/** The `instrument` of an outcome whose measure is defined by its `customMeasure`. */
export const CUSTOM_INSTRUMENT = 'custom';

const buildCustomMeasure = ({ name, unit, betterDirection }) => ({
  id: `${CUSTOM_INSTRUMENT}:${toSearchText(name)}:${toSearchText(unit)}`,
  name: { en: name, es: name },
  unit: { en: unit, es: unit },
  min: null,
  max: null,
  betterDirection,
  meaningfulChange: null,
});

export const getMeasure = ({ instrument, customMeasure }) =>
  instrument === CUSTOM_INSTRUMENT ? buildCustomMeasure(customMeasure) : findInstrument(instrument);

/** Three decimals hold a KOOS JR interval score, and drop floating-point error. */
export const roundScore = score => Math.round(score * 1000) / 1000;

export const formatScore = (measure, score, language) =>
  measure.unit ? `${score} ${measure.unit[language]}` : String(score);

/** The PSFS score: the mean of the activity scores, to one decimal. */
export const averageActivityScores = activities => {
  const total = activities.reduce((sum, activity) => sum + activity.score, 0);
  return Math.round((total / activities.length) * 10) / 10;
};
