import { randomBytes } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '../../domain/time.js';
import { recordSystemEvent } from '../core/audit.js';
import { updateUser } from '../core/users.js';

export const ignoreMissingLogin = error => {
  if (error.code !== 'auth/user-not-found') throw error;
  return null;
};

export const findLoginByEmail = ({ auth }, email) =>
  auth.getUserByEmail(email).catch(ignoreMissingLogin);

export const findUserByVerifiedPhone = async ({ db, store }, phone) => {
  const users = await store.query(
    db.collection('users').where('verifiedPhone', '==', phone).limit(1),
  );
  return users[0] ?? null;
};

const revokeAccess = async (context, userId) => {
  const { db, store, now } = context;
  // A token's auth_time is in whole seconds.
  const sessionsValidFrom = now - (now % SECOND_MS);
  const user = await store.get('users', userId);
  recordSystemEvent(context, {
    action: 'accounts.reclaimLogin',
    verb: 'update',
    recordType: 'account',
    recordId: userId,
    patientIds: user?.role === 'patient' ? [userId] : [],
  });
  if (!user) {
    store.set('revokedLogins', userId, { sessionsValidFrom, deleteAt: new Date(now + DAY_MS) });
    return;
  }
  updateUser(context, user, { sessionsValidFrom, verifiedPhone: null });
  const tokens = await store.query(db.collection('deviceTokens').where('userId', '==', userId));
  tokens.forEach(token => store.delete('deviceTokens', token.id));
};

/**
 * Someone else may have registered a never-verified address, so proving it ends every other way
 * in. The address is marked verified last: after a failure, the next code repeats all steps.
 */
export const reclaimLogin = async (context, userId) => {
  // Setting a password also revokes refresh tokens. The suffix satisfies any password policy.
  await context.auth.updateUser(userId, { password: `${randomBytes(32).toString('hex')}aA1!` });
  await context.runTransaction(transaction => revokeAccess(transaction, userId));
  await context.auth.updateUser(userId, { emailVerified: true });
};
