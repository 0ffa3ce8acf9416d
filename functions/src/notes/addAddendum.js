import { Refusal } from '../../domain/Refusal.js';
import { LIMITS } from '../../domain/limits.js';
import { addendumSchema } from '../../domain/notes/schema.js';
import { VISIT_SCOPE } from '../visits/parties.js';
import { getAddendaPath } from './noteRecord.js';

/** Each addendum is a document: 50 of the longest would exceed Firestore's 1 MiB in one array. */
export const addAddendum = {
  roles: ['therapist'],
  scope: VISIT_SCOPE,
  audit: { verb: 'update', recordType: 'note' },
  schema: addendumSchema,
  run: async ({ record: visit, actor, store, now }, { clientId, text }) => {
    const addendaPath = getAddendaPath(visit.id);
    const [note, storedAddendum] = await store.getAll([
      ['notes', visit.id],
      [addendaPath, clientId],
    ]);
    if (note?.status !== 'signed') throw new Refusal('noteNotSigned');
    if (storedAddendum) {
      const isRetry = storedAddendum.authorId === actor.id && storedAddendum.text === text;
      if (!isRetry) throw new Refusal('addendumExists');
      return {};
    }
    if (note.addendumCount >= LIMITS.addendumCount) {
      throw new Refusal('tooManyAddenda', { max: LIMITS.addendumCount });
    }

    store.create(addendaPath, clientId, {
      index: note.addendumCount,
      text,
      authorId: actor.id,
      authorName: actor.name,
      createdAt: now,
    });
    store.update('notes', visit.id, { addendumCount: note.addendumCount + 1 });
    return {};
  },
};
