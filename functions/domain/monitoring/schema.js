import { array, mixed, number, object } from 'yup';
import { createMessage, cursorField, idField } from '../fields.js';
import { LIMITS } from '../limits.js';

const hasClientId = log => idField.required().isValidSync(log?.clientId, { strict: true });

// The handler validates each log by itself, so that one invalid log holds up no other.
export const uploadLogsSchema = object({
  logs: array(mixed().test('clientId', createMessage('invalidValue'), hasClientId))
    .min(1)
    .max(LIMITS.logsPerUpload)
    .required(),
});

export const deleteLogSchema = object({ clientId: idField.required() });

export const patientIdSchema = object({ patientId: idField.required() });

export const listLogsSchema = patientIdSchema.shape({ cursor: cursorField });

export const reviewAlertSchema = object({
  alertId: idField.required(),
  revision: number().integer().min(1).required(),
});
