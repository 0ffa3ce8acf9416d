import { updateUser } from '../core/users.js';
import { getSignInTime } from './sessions.js';

const ROLE_DEFAULTS = {
  patient: {
    diagnosisCodes: [],
    therapistIds: [],
    primaryTherapistId: null,
    guardianName: null,
    lastLocationRegion: null,
  },
  therapist: { otherLicenseStates: [] },
  support: {},
};

/** Buffers a new `users/{id}` document and returns it. Follow the commit with `setRoleClaim`. */
export const createUser = (context, id, profile) => {
  const fields = {
    phone: null,
    verifiedPhone: null,
    dob: null,
    ...ROLE_DEFAULTS[profile.role],
    ...profile,
    status: 'active',
    // An earlier session may belong to someone else who registered the same address.
    sessionsValidFrom: context.login?.uid === id ? getSignInTime(context.login) : 0,
    createdAt: context.now,
  };
  const user = { id, ...fields };
  updateUser(context, user, fields);
  return user;
};

/** The security rules read this claim. The client sees it after `getIdToken(true)`. */
export const setRoleClaim = ({ auth }, user) =>
  auth.setCustomUserClaims(user.id, { role: user.role });
