import { createHash, randomInt } from 'node:crypto';
import {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
} from '../../domain/admin/invites.js';
import { Refusal } from '../../domain/Refusal.js';
import { pickCredentials } from './people.js';

// The code has 80 random bits, so a fast hash without a salt cannot be reversed.
const hashInviteCode = code => createHash('sha256').update(code).digest('hex');

const generateInviteCode = () =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');

export const findInviteByCode = async ({ db, store }, code) => {
  const query = db.collection('invites').where('codeHash', '==', hashInviteCode(code));
  const [invite = null] = await store.query(query);
  return invite;
};

/** Revokes the usable invites whose `field` equals `value`. */
export const revokePendingInvites = async ({ db, store, now }, field, value) => {
  const query = db.collection('invites').where(field, '==', value).where('status', '==', 'pending');
  const invites = await store.query(query);
  invites
    .filter(invite => invite.expiresAt > now)
    .forEach(invite => store.update('invites', invite.id, { status: 'revoked' }));
};

const assertNoAccount = async ({ db, store }, email) => {
  const users = await store.query(db.collection('users').where('email', '==', email));
  if (users.some(user => user.status !== 'deleted')) throw new Refusal('inviteeHasAccount');
};

/**
 * Buffers an invite that replaces any other for its address, and returns the only copy of its
 * code. A retry with the same `clientId` therefore gives the same invite a new code.
 */
export const createInvite = async (context, { clientId, email, role, credentials }) => {
  const { store, now, actor } = context;
  const [earlierAttempt] = await Promise.all([
    store.get('invites', clientId),
    assertNoAccount(context, email),
    revokePendingInvites(context, 'email', email),
  ]);
  const createdBy = actor?.id ?? null;
  if (earlierAttempt && earlierAttempt.createdBy !== createdBy) throw new Refusal('accessDenied');
  if (earlierAttempt?.status === 'redeemed') throw new Refusal('inviteAlreadyAccepted');

  const code = generateInviteCode();
  const expiresAt = now + INVITE_LIFETIME_MS;
  store.set('invites', clientId, {
    codeHash: hashInviteCode(code),
    email,
    role,
    credentials: credentials ? pickCredentials(credentials) : null,
    status: 'pending',
    createdBy,
    createdAt: now,
    expiresAt,
    redeemedBy: null,
  });
  return { id: clientId, email, role, code: formatInviteCode(code), expiresAt };
};
