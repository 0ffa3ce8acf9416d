import { Refusal } from '../../domain/Refusal.js';
import { EMPTY_SECTIONS, getSections } from '../../domain/notes/sections.js';
import { visitIdSchema } from '../../domain/visits/schema.js';
import { VISIT_SCOPE } from '../visits/parties.js';
import { loadCurrentHeader } from './noteRecord.js';
import { describeSignedNote } from './signedNote.js';

/** The patient and the care team read a signed note. Only its author reads a draft. */
export const getNote = {
  roles: ['patient', 'therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'read', recordType: 'note' },
  schema: visitIdSchema,
  run: async context => {
    const { record: visit, actor, store } = context;
    const note = await store.get('notes', visit.id);
    if (note?.status === 'signed') return describeSignedNote(context, note);
    if (actor.id !== visit.therapistId) throw new Refusal('noteNotSigned');
    return {
      appointmentId: visit.id,
      status: 'draft',
      hasDraft: note !== null,
      header: await loadCurrentHeader(context),
      sections: getSections(note ?? EMPTY_SECTIONS),
    };
  },
};
