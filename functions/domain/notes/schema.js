import { object, string } from 'yup';
import { createMessage, createTextField, cursorField, idField } from '../fields.js';
import { LIMITS } from '../limits.js';
import { visitIdSchema } from '../visits/schema.js';
import { hasContent, NOTE_SECTIONS } from './sections.js';

const createSectionsSchema = field =>
  object(Object.fromEntries(NOTE_SECTIONS.map(section => [section, field]))).required();

/** `sections` holds only the changed sections, untrimmed because the author is still typing. */
export const draftSchema = visitIdSchema.shape({
  sections: createSectionsSchema(string().max(LIMITS.noteSectionLength)),
});

export const signatureSchema = visitIdSchema.shape({
  sections: createSectionsSchema(createTextField(LIMITS.noteSectionLength).defined()).test(
    'content',
    createMessage('noteEmpty'),
    sections => hasContent(sections ?? {}),
  ),
});

export const addendumFormSchema = object({
  text: createTextField(LIMITS.noteSectionLength).required(),
});

export const addendumSchema = visitIdSchema
  .concat(addendumFormSchema)
  .shape({ clientId: idField.required() });

export const unsignedListSchema = object({ cursor: cursorField });

export const noteListSchema = unsignedListSchema.shape({ patientId: idField.required() });
