import { noteListSchema, unsignedListSchema } from '../../domain/notes/schema.js';
import { collapseWhitespace } from '../../domain/text.js';
import { queryPage } from '../core/paging.js';
import { getUsersById } from '../core/users.js';
import { buildUnsignedQuery, getUnsignedVisits } from './unsigned.js';

const EXCERPT_LENGTH = 200;
const NOTE_PAGE_SIZE = 10;

const getExcerpt = note => {
  const text = collapseWhitespace(
    note.assessment || note.subjective || note.objective || note.plan,
  );
  return [...text].slice(0, EXCERPT_LENGTH).join('');
};

const toSignedItem = note => ({
  id: note.id,
  status: 'signed',
  startAt: note.visitStartAt,
  discipline: note.header.signer.discipline,
  personName: note.header.signer.name,
  excerpt: getExcerpt(note),
  addendumCount: note.addendumCount,
});

const toUnsignedItem = (visit, person) => ({
  id: visit.id,
  status: visit.hasDraftNote ? 'draft' : 'notStarted',
  startAt: visit.startAt,
  discipline: visit.discipline,
  personName: person.name,
  excerpt: '',
  addendumCount: 0,
});

/** A patient's signed notes, newest first. A therapist's own unsigned visits precede them. */
export const listNotes = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'note' },
  schema: noteListSchema,
  run: async (context, { patientId, cursor }) => {
    const { db, actor } = context;
    const signedQuery = db
      .collection('notes')
      .where('patientId', '==', patientId)
      .where('status', '==', 'signed');
    const includesUnsigned = actor.role === 'therapist' && !cursor;
    const [page, unsignedVisits] = await Promise.all([
      queryPage(context, signedQuery, {
        orderBy: 'visitStartAt',
        direction: 'desc',
        cursor,
        pageSize: NOTE_PAGE_SIZE,
      }),
      includesUnsigned ? getUnsignedVisits(context, { patientId, therapistId: actor.id }) : [],
    ]);
    const unsignedItems = unsignedVisits
      .sort((first, second) => second.startAt - first.startAt)
      .map(visit => toUnsignedItem(visit, actor));
    return { ...page, items: [...unsignedItems, ...page.items.map(toSignedItem)] };
  },
};

/** The caller's visits that need a signature, oldest first. */
export const listUnsignedNotes = {
  roles: ['therapist'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'note' },
  schema: unsignedListSchema,
  run: async (context, { cursor }) => {
    const { db, actor } = context;
    const query = buildUnsignedQuery(db, actor.id);
    const page = await queryPage(context, query, { orderBy: 'startAt', cursor });
    const patients = await getUsersById(
      context,
      page.items.map(visit => visit.patientId),
    );
    const visits = page.items.filter(visit =>
      patients[visit.patientId].therapistIds.includes(actor.id),
    );
    context.audit.patientIds = [...new Set(visits.map(visit => visit.patientId))];
    return {
      ...page,
      items: visits.map(visit => toUnsignedItem(visit, patients[visit.patientId])),
    };
  },
};
