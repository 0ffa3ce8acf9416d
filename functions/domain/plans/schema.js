import { array, boolean, object, string } from 'yup';
import {
  createIntegerField,
  createMessage,
  createTextField,
  dateField,
  disciplineField,
  idField,
  nameField,
} from '../fields.js';
import { LIMITS } from '../limits.js';

const MAX_NOTE_LENGTH = 500;
const MAX_PRECAUTIONS_LENGTH = 2000;
const MAX_WORDS_LENGTH = 2000;

export const SIDES = ['left', 'right', 'both'];

export const DOSE_MAXIMUMS = { sets: 20, reps: 200, holdSec: 3600, timesPerWeek: 14 };

const convertBlankToNull = (value, typedValue) =>
  typeof typedValue === 'string' && typedValue.trim() === '' ? null : value;

/** Blank and 0 both mean that the dose has no such part. */
const createOptionalCountField = max =>
  createIntegerField(1, max)
    .transform(convertBlankToNull)
    .transform(value => (value === 0 ? null : value))
    .nullable()
    .default(null);

const optionalDateField = dateField.transform(convertBlankToNull).nullable().default(null);

const precautionsField = createTextField(MAX_PRECAUTIONS_LENGTH).default('');

const doseFields = {
  sets: createIntegerField(1, DOSE_MAXIMUMS.sets).transform(convertBlankToNull).required(),
  reps: createOptionalCountField(DOSE_MAXIMUMS.reps).test(
    'repsOrHold',
    createMessage('repsOrHoldRequired'),
    (reps, { parent }) => reps !== null || parent.holdSec !== null,
  ),
  holdSec: createOptionalCountField(DOSE_MAXIMUMS.holdSec),
  timesPerWeek: createIntegerField(1, DOSE_MAXIMUMS.timesPerWeek).required(),
};

export const planItemSchema = object({
  exerciseId: idField.required(),
  ...doseFields,
  side: string().oneOf(SIDES).nullable().default(null),
  note: createTextField(MAX_NOTE_LENGTH).default(''),
});

const hasDistinctExercises = items =>
  !items || new Set(items.map(item => item?.exerciseId)).size === items.length;

const itemsField = array(planItemSchema)
  .required()
  .min(1, createMessage('planEmpty'))
  .max(LIMITS.planItemCount, createMessage('planTooLong'))
  .test('distinct', createMessage('exerciseRepeated'), hasDistinctExercises);

export const planFormSchema = object({
  startDate: optionalDateField,
  endDate: optionalDateField.test(
    'order',
    createMessage('planEndBeforeStart'),
    (endDate, { parent }) => !endDate || !parent.startDate || parent.startDate <= endDate,
  ),
  precautions: precautionsField,
  items: itemsField,
});

export const planSchema = planFormSchema.shape({
  clientId: idField.required(),
  patientId: idField.required(),
  discipline: disciplineField.required(),
  // The version of the active plan that was edited; null when the discipline had none.
  baseVersion: createIntegerField(1, Number.MAX_SAFE_INTEGER).nullable().default(null),
  isReplacementConfirmed: boolean().default(false),
});

export const templateSchema = object({
  title: nameField.required(),
  discipline: disciplineField.required(),
  precautions: precautionsField,
  items: itemsField,
});

export const ownExerciseSchema = object({
  title: nameField.required(),
  instructions: createTextField(LIMITS.instructionsLength).required(),
  discipline: disciplineField.required(),
  area: idField.nullable().default(null),
  stopWhen: createTextField(MAX_NOTE_LENGTH).default(''),
  words: createTextField(MAX_WORDS_LENGTH).default(''),
  drawingId: idField.nullable().default(null),
  imageId: idField.nullable().default(null),
  ...doseFields,
});
