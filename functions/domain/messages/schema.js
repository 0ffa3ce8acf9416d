import { number, object, string } from 'yup';
import { createMessage, createTextField, cursorField, idField } from '../fields.js';
import { LIMITS } from '../limits.js';

export const THREAD_FILTERS = ['all', 'unread'];

const sequenceField = number().integer().min(1).max(Number.MAX_SAFE_INTEGER).required();

const textField = createTextField(LIMITS.messageLength).default('');

/** The validation error of a draft's `text`, or null. */
export const getMessageTextError = text => {
  try {
    textField.validateSync(text);
    return null;
  } catch (error) {
    return error;
  }
};

export const threadListSchema = object({
  filter: string().oneOf(THREAD_FILTERS).default('all'),
  cursor: cursorField,
});

export const partiesSchema = object({
  patientId: idField.required(),
  therapistId: idField.required(),
});

export const olderMessagesSchema = partiesSchema.shape({ beforeSequence: sequenceField });

export const receiptSchema = partiesSchema.shape({ sequence: sequenceField });

// The size and content of `imageBase64` are checked when it is decoded, each with its own reason.
export const messageSchema = partiesSchema
  .shape({
    clientId: idField.required(),
    text: textField,
    imageBase64: string(),
  })
  .test(
    'content',
    createMessage('messageEmpty'),
    ({ text, imageBase64 }) => text !== '' || imageBase64 !== undefined,
  );
