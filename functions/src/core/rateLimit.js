import { createHash } from 'node:crypto';
import { Refusal } from '../../domain/Refusal.js';

// Hashed because a key can contain an email address or a phone number.
const getRecordId = key => createHash('sha256').update(key).digest('hex');

/** Refuses once `key` has `limit` uses in the past `windowMs`. Returns the instants of its uses. */
export const checkRateLimit = async (
  { store, now },
  { key, limit, windowMs, reason = 'rateLimited' },
) => {
  const record = await store.get('rateLimits', getRecordId(key));
  const usedAt = (record?.usedAt ?? []).filter(instant => instant > now - windowMs);
  if (usedAt.length >= limit) throw new Refusal(reason, { limit });
  return usedAt;
};

/** Checks `rateLimit` and buffers one more use of it. Call it in a transaction. */
export const consumeRateLimit = async (context, rateLimit) => {
  const { store, now } = context;
  const usedAt = await checkRateLimit(context, rateLimit);
  store.set('rateLimits', getRecordId(rateLimit.key), {
    usedAt: [...usedAt, now],
    deleteAt: new Date(now + rateLimit.windowMs),
  });
};
