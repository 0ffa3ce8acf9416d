import { object } from 'yup';
import { updateUser } from '../core/users.js';
import { setRoleClaim } from './createUser.js';

// The app stores the profile with its session, so chart data is left out.
const CHART_FIELDS = ['diagnosisCodes', 'lastLocationRegion'];

const toProfile = user =>
  Object.fromEntries(Object.entries(user).filter(([field]) => !CHART_FIELDS.includes(field)));

// Firebase changes the address when its link is opened. The token may be stale, so Auth decides.
const syncEmail = async (context, user) => {
  const { email } = await context.auth.getUser(user.id);
  if (email === user.email) return user;
  // The new address may belong to someone other than the phone's owner.
  const changes = { email, verifiedPhone: null };
  await context.runTransaction(async transaction => updateUser(transaction, user, changes));
  return { ...user, ...changes };
};

export const getProfile = {
  roles: ['patient', 'therapist', 'support', 'roleless'],
  scope: 'self',
  audit: { verb: 'read', recordType: 'profile' },
  schema: object(),
  run: ({ actor }) => actor && toProfile(actor),
  afterCommit: async (context, user) => {
    if (!user) return { user: null };
    const { login } = context;
    // A sign-up can be interrupted between its commit and its claim.
    if (login.role !== user.role) await setRoleClaim(context, user);
    return { user: login.email === user.email ? user : await syncEmail(context, user) };
  },
};
