import { object } from 'yup';
import { cursorField, idField } from '../../domain/fields.js';
import { getDateInZone } from '../../domain/time.js';
import { queryPage } from '../core/paging.js';
import { getUsersById } from '../core/users.js';
import { getActivePlans } from './activePlans.js';

const VERSIONS_PER_PAGE = 10;

const addTherapistNames = async (context, plans) => {
  const therapists = await getUsersById(
    context,
    plans.map(plan => plan.therapistId),
  );
  return plans.map(plan => ({ ...plan, therapistName: therapists[plan.therapistId].name }));
};

export const listActivePlans = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'plan' },
  schema: object({ patientId: idField.required() }),
  run: async context => {
    const { patient, now } = context;
    return {
      patient: {
        id: patient.id,
        name: patient.name,
        language: patient.language,
        disciplines: patient.disciplines,
      },
      today: getDateInZone(now, patient.timezone),
      plans: await addTherapistNames(context, await getActivePlans(context, patient.id)),
    };
  },
};

export const listPlanVersions = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'plan' },
  schema: object({ patientId: idField.required(), cursor: cursorField }),
  run: async (context, { patientId, cursor }) => {
    const { items, nextCursor } = await queryPage(
      context,
      context.db.collection('plans').where('patientId', '==', patientId),
      { orderBy: 'createdAt', direction: 'desc', cursor, pageSize: VERSIONS_PER_PAGE },
    );
    return { items: await addTherapistNames(context, items), nextCursor };
  },
};
