import { credentialsChangeSchema, searchSchema, STAFF_ROLES } from '../../domain/admin/schema.js';
import { updateUser } from '../core/users.js';
import { loadStaffMember, pickCredentials, searchUsers, toPersonView } from './people.js';

export const listStaff = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'read', recordType: 'account' },
  schema: searchSchema,
  run: async (context, input) => {
    const page = await searchUsers(context, { ...input, roles: STAFF_ROLES });
    const items = page.items.map(user => ({
      ...toPersonView(user),
      isHandoverPending: Boolean(user.handover?.isPending),
    }));
    return { ...page, items };
  },
};

export const updateCredentials = {
  roles: ['support'],
  scope: 'none',
  audit: { verb: 'update', recordType: 'account' },
  schema: credentialsChangeSchema,
  run: async (context, { userId, credentials }) => {
    const therapist = await loadStaffMember(context, userId, ['therapist']);
    updateUser(context, therapist, pickCredentials(credentials));
    return {};
  },
};
