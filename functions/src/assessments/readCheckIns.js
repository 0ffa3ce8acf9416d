import { object } from 'yup';
import { checkInIdSchema } from '../../domain/checkIns/schema.js';
import { applyDeadline } from '../../domain/checkIns/status.js';
import { cursorField, idField } from '../../domain/fields.js';
import { queryPage } from '../core/paging.js';

const PAGE_SIZE = 10;

export const getCheckIn = {
  roles: ['patient', 'therapist'],
  scope: { collection: 'checkIns', idField: 'checkInId' },
  audit: { verb: 'read', recordType: 'checkIn' },
  schema: checkInIdSchema,
  run: async ({ store, patient, record, now }) => {
    const reviewer = record.reviewedBy ? await store.get('users', record.reviewedBy) : null;
    return {
      ...applyDeadline(record, now),
      patientName: patient.name,
      reviewerName: reviewer?.name ?? null,
    };
  },
};

export const listCheckIns = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'checkIn' },
  schema: object({ patientId: idField.required(), cursor: cursorField }),
  run: async (context, { patientId, cursor }) => {
    const query = context.db.collection('checkIns').where('patientId', '==', patientId);
    const page = await queryPage(context, query, {
      orderBy: 'createdAt',
      direction: 'desc',
      cursor,
      pageSize: PAGE_SIZE,
    });
    return { ...page, items: page.items.map(checkIn => applyDeadline(checkIn, context.now)) };
  },
};
