import { Refusal } from '../../domain/Refusal.js';
import { draftSchema } from '../../domain/notes/schema.js';
import { visitIdSchema } from '../../domain/visits/schema.js';
import { VISIT_SCOPE } from '../visits/parties.js';
import { createEmptyDraft, getOwnDraft } from './noteRecord.js';

export const saveDraft = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'note' },
  schema: draftSchema,
  run: async (context, { sections }) => {
    const { record: visit, store } = context;
    const draft = await getOwnDraft(context);
    if (visit.status === 'booked') throw new Refusal('visitNotStarted');
    if (draft) {
      store.merge('notes', visit.id, sections);
    } else {
      store.create('notes', visit.id, { ...createEmptyDraft(visit), ...sections });
      store.update('appointments', visit.id, { isNoteDue: true, hasDraftNote: true });
    }
    return {};
  },
};

export const deleteDraft = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'delete', recordType: 'note' },
  schema: visitIdSchema,
  run: async context => {
    const { record: visit, store } = context;
    if (await getOwnDraft(context)) {
      store.delete('notes', visit.id);
      store.update('appointments', visit.id, {
        isNoteDue: visit.status === 'completed',
        hasDraftNote: false,
      });
    }
    return {};
  },
};
