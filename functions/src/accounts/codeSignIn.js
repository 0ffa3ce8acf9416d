import { randomUUID } from 'node:crypto';
import { Refusal } from '../../domain/Refusal.js';
import { isEmailAddress } from '../../domain/accounts/codes.js';
import { codeRequestSchema, codeSignInSchema } from '../../domain/accounts/schema.js';
import { assertCanDeliver, deliverCode } from './codeDelivery.js';
import { issueCode, redeemCode } from './codes.js';
import { findLoginByEmail, findUserByVerifiedPhone, reclaimLogin } from './logins.js';

const PURPOSE = 'signIn';

/** `login` is the Auth record of `address` and `user` its profile. Either may be null. */
const findAccount = async (context, address) => {
  if (isEmailAddress(address)) {
    const login = await findLoginByEmail(context, address);
    const user = login && (await context.store.get('users', login.uid));
    return { login, user };
  }
  const user = await findUserByVerifiedPhone(context, address);
  const login = user && (await context.auth.getUser(user.id));
  // A change of email ends SMS sign-in even before `getProfile` has stored it.
  return user && login.email === user.email ? { login, user } : { login: null, user: null };
};

/** A code is stored for every address, so no reply shows whether the address has an account. */
export const requestSignInCode = {
  roles: ['anonymous'],
  scope: 'none',
  audit: { verb: 'create', recordType: 'account' },
  schema: codeRequestSchema,
  run: (context, { address }) => {
    assertCanDeliver(context, address);
    return issueCode(context, { purpose: PURPOSE, address });
  },
  afterCommit: async (context, code, { address, language }) => {
    const { user } = await context.runTransaction(transaction => findAccount(transaction, address));
    const message = { address, code, language: user?.language ?? language };
    if (isEmailAddress(address)) {
      await deliverCode(context, message);
    } else if (user) {
      // Only a verified number gets an SMS, so a failure is logged but must not reach the caller.
      await deliverCode(context, message).catch(() => {});
    }
    return {};
  },
};

export const signInWithCode = {
  roles: ['anonymous'],
  scope: 'none',
  audit: { verb: 'update', recordType: 'account' },
  schema: codeSignInSchema,
  run: async (context, { address, code }) => {
    await redeemCode(context, { purpose: PURPOSE, address }, code);
    const { login, user } = await findAccount(context, address);
    if (!login && !isEmailAddress(address)) throw new Refusal('codeExpired');

    const uid = login?.uid ?? randomUUID();
    Object.assign(context.audit, {
      actorId: uid,
      actorRole: user?.role ?? null,
      recordId: uid,
      patientIds: user?.role === 'patient' ? [uid] : [],
    });
    if (user && user.status !== 'active') throw new Refusal('accountInactive');
    return { uid, login };
  },
  afterCommit: async (context, { uid, login }, { address }) => {
    const { auth } = context;
    const { emailVerified } =
      login ?? (await auth.createUser({ uid, email: address, emailVerified: true }));
    const wasPasswordRemoved = isEmailAddress(address) && !emailVerified;
    if (wasPasswordRemoved) await reclaimLogin(context, uid);
    return { token: await auth.createCustomToken(uid), wasPasswordRemoved };
  },
};
