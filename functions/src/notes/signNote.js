import { Refusal } from '../../domain/Refusal.js';
import { signatureSchema } from '../../domain/notes/schema.js';
import { NOTE_SECTIONS } from '../../domain/notes/sections.js';
import { isVisitOpen } from '../../domain/visits/states.js';
import { assertActorIsParty, VISIT_SCOPE } from '../visits/parties.js';
import { createEmptyDraft, loadCurrentHeader } from './noteRecord.js';
import { describeSignedNote } from './signedNote.js';

/** Signs `sections` as sent, not the stored draft, so the signature covers what was on screen. */
export const signNote = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'note' },
  schema: signatureSchema,
  run: async (context, { sections }) => {
    assertActorIsParty(context, context.record);
    const { record: visit, store, now } = context;
    if (isVisitOpen(visit)) throw new Refusal('noteVisitOpen');
    const [storedNote, header] = await Promise.all([
      store.get('notes', visit.id),
      loadCurrentHeader(context),
    ]);

    if (storedNote?.status === 'signed') {
      const isRetry = NOTE_SECTIONS.every(section => storedNote[section] === sections[section]);
      if (!isRetry) throw new Refusal('noteSigned');
      return describeSignedNote(context, storedNote);
    }

    const note = {
      ...createEmptyDraft(visit),
      ...sections,
      status: 'signed',
      signedAt: now,
      header,
    };
    store.set('notes', visit.id, note);
    store.update('appointments', visit.id, {
      isNoteDue: false,
      hasDraftNote: false,
      hasSignedNote: true,
    });
    return describeSignedNote(context, { ...note, id: visit.id });
  },
};
