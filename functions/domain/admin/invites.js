import { DAY_MS } from '../time.js';

// Crockford's base 32, which omits the letters that resemble digits. 16 characters hold 80 bits.
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 16;
export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;

const REFUSAL_REASON_BY_STATUS = {
  redeemed: 'inviteUsed',
  revoked: 'inviteRevoked',
  expired: 'inviteExpired',
};
const REFUSAL_REASON_BY_ROLE = { therapist: 'inviteForApp', support: 'inviteForConsole' };

/** Ignores case and separators, and reads O as 0 and I or L as 1. */
export const normalizeInviteCode = text =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const formatInviteCode = code => code.match(/.{4}/g).join('-');

/** The stored status, or "expired" for a pending invite past `expiresAt`. */
export const getInviteStatus = (invite, now) =>
  invite.status === 'pending' && now >= invite.expiresAt ? 'expired' : invite.status;

/** Null when `email` can redeem `invite` as `role`. Another address learns nothing about it. */
export const getInviteRefusalReason = (invite, { email, role }, now) => {
  if (!invite || invite.email !== email) return 'inviteUnknown';
  const status = getInviteStatus(invite, now);
  if (status !== 'pending') return REFUSAL_REASON_BY_STATUS[status];
  return invite.role === role ? null : REFUSAL_REASON_BY_ROLE[invite.role];
};
