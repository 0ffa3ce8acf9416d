import { array, boolean, mixed, number, object, string } from 'yup';
import { createIntegerField, createMessage, dateField, idField, nameField } from '../fields.js';
import { findInstrument, INSTRUMENTS } from './instruments.js';
import { CUSTOM_INSTRUMENT } from './measures.js';

export const MAX_ACTIVITY_COUNT = 5;

const MAX_UNIT_LENGTH = 20;
const MAX_OPEN_SCORE = 1000;
// Negative scores are real: a knee that lacks 5 degrees of extension is recorded as -5.
const CUSTOM_RANGE = { min: -100000, max: 100000, isInteger: false };

/** Reads "12.5", "12,5", "1,200", "−5" and "40%". Empty text is undefined, and other text NaN. */
const parseTypedScore = text => {
  const numeral = text
    .trim()
    .replace(/\s*[%°]$/, '')
    .replace(/^[−–]/, '-')
    .replace(/^(-?[1-9]\d{0,2}),(\d{3})$/, '$1$2')
    .replace(',', '.');
  if (numeral === '') return undefined;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(numeral) ? Number(numeral) : NaN;
};

const createScoreField = instrumentId => {
  const range = findInstrument(instrumentId) ?? CUSTOM_RANGE;
  const max = range.max ?? MAX_OPEN_SCORE;
  const message = createMessage('outOfRange', { min: range.min, max });
  const field = number()
    .transform((value, original) =>
      typeof original === 'string' ? parseTypedScore(original) : value,
    )
    .min(range.min, message)
    .max(max, message)
    .required();
  return range.isInteger ? field.integer() : field;
};

/** Null while `text` is not a score in the instrument's range. */
export const parseValidScore = (instrumentId, text) =>
  createScoreField(instrumentId).isValidSync(text) ? parseTypedScore(text) : null;

const ignoredField = mixed().nullable().strip();

const customMeasureSchema = object({
  name: nameField.required(),
  unit: nameField.max(MAX_UNIT_LENGTH).required(),
  betterDirection: string().oneOf(['higher', 'lower']).required(),
});

export const outcomeSchema = object({
  clientId: idField.required(),
  patientId: idField.required(),
  instrument: string()
    .oneOf([...INSTRUMENTS.map(({ id }) => id), CUSTOM_INSTRUMENT])
    .required(),
  customMeasure: mixed().when('instrument', ([instrument]) =>
    instrument === CUSTOM_INSTRUMENT ? customMeasureSchema : ignoredField,
  ),
  score: mixed().when('instrument', ([instrument]) => createScoreField(instrument)),
  date: dateField.required(),
  isBaseline: boolean().default(false),
});

const ratingField = createIntegerField(0, 10).required(createMessage('ratingRequired'));

const activitiesField = array(object({ name: nameField.required(), score: ratingField }))
  .min(1)
  .max(MAX_ACTIVITY_COUNT)
  .required();

/** A pain rating has `score`; a PSFS report has `activities`. */
export const selfReportSchema = object({
  clientId: idField.required(),
  instrument: string()
    .oneOf(INSTRUMENTS.filter(instrument => instrument.isSelfReportable).map(({ id }) => id))
    .required(),
  score: mixed().when('instrument', ([instrument]) =>
    instrument === 'psfs' ? ignoredField : ratingField,
  ),
  activities: mixed().when('instrument', ([instrument]) =>
    instrument === 'psfs' ? activitiesField : ignoredField,
  ),
});
