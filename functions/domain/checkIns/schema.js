import { array, object, string } from 'yup';
import { createIntegerField, createTextField, idField } from '../fields.js';
import { DISCIPLINES } from '../people.js';
import { QUESTIONS, SCALE_MAX } from './questions.js';
import { WARNING_SIGNS } from './warningSigns.js';

const MAX_NOTE_LENGTH = 2000;

const createOptionField = options => string().oneOf(options.map(option => option.id));

const createOptionListField = options =>
  array(createOptionField(options).required()).transform(value =>
    Array.isArray(value) ? [...new Set(value)] : value,
  );

const createAnswerField = question => {
  if (question.type === 'scale') return createIntegerField(0, SCALE_MAX);
  if (question.type === 'multiple') return createOptionListField(question.options);
  return createOptionField(question.options);
};

// Only the questions that every patient gets are required.
const answersSchema = object(
  Object.fromEntries(
    QUESTIONS.map(question => {
      const field = createAnswerField(question);
      const isRequired = question.disciplines.length === DISCIPLINES.length;
      return [question.id, isRequired ? field.required() : field];
    }),
  ),
);

export const checkInSchema = object({
  clientId: idField.required(),
  answers: answersSchema,
  note: createTextField(MAX_NOTE_LENGTH).default(''),
});

export const warningSignReportSchema = object({
  clientId: idField.required(),
  signIds: createOptionListField(WARNING_SIGNS).min(1).required(),
});

export const checkInIdSchema = object({ checkInId: idField.required() });
