import { array, number, object, string } from 'yup';
import { cursorField, dateField, disciplineField, idField, instantField } from '../fields.js';
import { MAX_BLOCKED_DATES } from './availability.js';
import { VISIT_DURATIONS } from './slots.js';

const slotFields = {
  startAt: instantField.required(),
  durationMin: number().oneOf(VISIT_DURATIONS).required(),
};

export const visitIdSchema = object({ appointmentId: idField.required() });

export const bookingSchema = object({
  clientId: idField.required(),
  patientId: idField.required(),
  therapistId: idField.required(),
  discipline: disciplineField.required(),
  ...slotFields,
});

export const rescheduleSchema = visitIdSchema.shape(slotFields);

export const bookingOptionsSchema = object({
  patientId: idField.required(),
  therapistId: idField.nullable(),
  discipline: disciplineField.nullable(),
});

export const therapistListSchema = object({
  discipline: disciplineField.required(),
  cursor: cursorField,
});

export const visitListSchema = object({
  period: string().oneOf(['upcoming', 'past']).required(),
  cursor: cursorField,
});

export const visitDatesSchema = object({
  dates: array(dateField.required()).max(MAX_BLOCKED_DATES).required(),
});
