import { Refusal } from '../../domain/Refusal.js';
import { visitIdSchema } from '../../domain/visits/schema.js';
import { loadSignedNote } from '../notes/signedNote.js';
import { VISIT_SCOPE } from '../visits/parties.js';
import { createDocumentFormat } from './documentFormat.js';
import { buildNoteDocument } from './pdf/note.js';
import { createPdfFile } from './pdfFile.js';

export const exportNote = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'export', recordType: 'note' },
  schema: visitIdSchema,
  run: async (context, { appointmentId }) => {
    const note = await loadSignedNote(context, appointmentId);
    if (!note) throw new Refusal('noteNotSigned');
    const format = createDocumentFormat(context.patient, context.actor.language);
    return createPdfFile(context, buildNoteDocument(note, format), format);
  },
};
