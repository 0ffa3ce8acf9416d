import { randomUUID } from 'node:crypto';
import { createUser, setRoleClaim } from '../../functions/src/accounts/createUser.js';

export const SAMPLE_PASSWORD = 'steady-steps-72';

const getProfileDefaults = (role, now) =>
  ({
    patient: {
      name: 'Pat Lee',
      dob: '1954-06-12',
      phone: '+12025550143',
      disciplines: ['PT'],
      consentTelehealth: now,
      consentData: now,
    },
    therapist: {
      name: 'Terry Okafor',
      disciplines: ['PT'],
      licenseState: 'NY',
      boardCertified: true,
    },
    support: { name: 'Sam Rivera' },
  })[role];

/** Creates a verified login and its user record, without the sign-up or invite steps. */
export const addUser = async (context, role, { id = randomUUID(), ...overrides } = {}) => {
  const profile = {
    role,
    email: `${role}-${id}@example.com`,
    timezone: 'America/New_York',
    language: 'en',
    ...getProfileDefaults(role, context.now),
    ...overrides,
  };
  const { email } = profile;
  await context.auth.createUser({ uid: id, email, password: SAMPLE_PASSWORD, emailVerified: true });
  const user = await context.runTransaction(async transaction =>
    createUser(transaction, id, profile),
  );
  await setRoleClaim(context, user);
  return { ...user, password: SAMPLE_PASSWORD };
};
