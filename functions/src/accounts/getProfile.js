import { object } from 'yup';
import { setRoleClaim } from './createUser.js';

export const getProfile = {
  roles: ['patient', 'therapist', 'support', 'roleless'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'profile' },
  schema: object(),
  run: ({ actor }) => ({ user: actor }),
  // A sign-up can be interrupted between its commit and its claim.
  afterCommit: async (context, result) => {
    const { actor, login } = context;
    if (actor && login.role !== actor.role) await setRoleClaim(context, actor);
    return result;
  },
};
