import { object } from 'yup';
import { SECOND_MS } from '../../domain/time.js';
import { updateUser } from '../core/users.js';

export const getSignInTime = login => login.auth_time * SECOND_MS;

/** After a password change, other devices' ID tokens would otherwise work for up to an hour. */
export const endEarlierSessions = {
  roles: ['patient', 'therapist'],
  scope: 'self',
  audit: { verb: 'update', recordType: 'account' },
  schema: object(),
  run: context => {
    updateUser(context, context.actor, { sessionsValidFrom: getSignInTime(context.login) });
    return {};
  },
};
