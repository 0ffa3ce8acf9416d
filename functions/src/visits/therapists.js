import { listLicenseStates } from '../../domain/calls/licensure.js';
import { therapistListSchema } from '../../domain/visits/schema.js';
import { queryPage } from '../core/paging.js';

const PAGE_SIZE = 20;

export const isBookableTherapist = (user, discipline) =>
  user?.role === 'therapist' &&
  user.status === 'active' &&
  user.boardCertified &&
  user.disciplines.includes(discipline);

/** The query form of isBookableTherapist. */
export const buildBookableTherapistsQuery = (context, discipline) =>
  context.db
    .collection('users')
    .where('role', '==', 'therapist')
    .where('status', '==', 'active')
    .where('boardCertified', '==', true)
    .where('disciplines', 'array-contains', discipline);

/** What any patient may know about a therapist. */
export const toTherapistView = (therapist, patient) => ({
  id: therapist.id,
  name: therapist.name,
  timezone: therapist.timezone,
  licenseStates: listLicenseStates(therapist),
  isOnCareTeam: patient.therapistIds.includes(therapist.id),
});

export const listTherapists = {
  roles: ['patient'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'availability' },
  schema: therapistListSchema,
  run: async (context, { discipline, cursor }) => {
    const page = await queryPage(context, buildBookableTherapistsQuery(context, discipline), {
      orderBy: 'searchName',
      direction: 'asc',
      cursor,
      pageSize: PAGE_SIZE,
    });
    return { ...page, items: page.items.map(user => toTherapistView(user, context.actor)) };
  },
};
