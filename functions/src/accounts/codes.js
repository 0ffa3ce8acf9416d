import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { Refusal } from '../../domain/Refusal.js';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  MAX_CODE_ATTEMPTS,
  MAX_CODES_PER_HOUR,
} from '../../domain/accounts/codes.js';
import { HOUR_MS } from '../../domain/time.js';
import { consumeRateLimit } from '../core/rateLimit.js';

const HASH_BYTES = 32;
const SALT_BYTES = 16;

// A fast hash of six digits could be reversed well within the code's lifetime.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, HASH_BYTES);

const getCodeId = ({ purpose, address }) =>
  createHash('sha256').update(`${purpose}:${address}`).digest('hex');

export const consumeSendLimit = (context, key) =>
  consumeRateLimit(context, {
    key: `code:${key}`,
    limit: MAX_CODES_PER_HOUR,
    windowMs: HOUR_MS,
    reason: 'tooManyCodes',
  });

/** Returns a new code for `target` (`{ purpose, address }`), which replaces any earlier one. */
export const issueCode = async (context, target) => {
  await consumeSendLimit(context, target.address);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const expiresAt = context.now + CODE_LIFETIME_MS;
  context.store.set('codes', getCodeId(target), {
    salt,
    hash: (await hashCode(code, salt)).toString('hex'),
    attemptCount: 0,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });
  return code;
};

// In its own transaction: the refusal of a wrong code rolls back the action's transaction.
const countAttempt = (context, codeId) =>
  context.runTransaction(async ({ store, now }) => {
    const record = await store.get('codes', codeId);
    if (!record || now >= record.expiresAt) throw new Refusal('codeExpired');
    if (record.attemptCount >= MAX_CODE_ATTEMPTS) throw new Refusal('tooManyCodeAttempts');
    const attemptCount = record.attemptCount + 1;
    store.update('codes', codeId, { attemptCount });
    return { ...record, attemptCount };
  });

/** Throws a Refusal unless `code` is the current one for `target`, and buffers its deletion. */
export const redeemCode = async (context, target, code) => {
  const codeId = getCodeId(target);
  const { salt, hash, attemptCount } = await countAttempt(context, codeId);
  if (!timingSafeEqual(await hashCode(code, salt), Buffer.from(hash, 'hex'))) {
    const count = MAX_CODE_ATTEMPTS - attemptCount;
    throw count > 0 ? new Refusal('codeWrong', { count }) : new Refusal('tooManyCodeAttempts');
  }
  // A concurrent request may have redeemed or replaced the code since the attempt was counted.
  const current = await context.store.get('codes', codeId);
  if (current?.salt !== salt) throw new Refusal('codeExpired');
  context.store.delete('codes', codeId);
};
