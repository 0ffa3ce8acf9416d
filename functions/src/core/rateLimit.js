import { createHash } from 'node:crypto';
import { Refusal } from '../../domain/Refusal.js';

/** Allows `limit` uses of `key` in any `windowMs`. Call it in a transaction. */
export const consumeRateLimit = async (
  { store, now },
  { key, limit, windowMs, reason = 'rateLimited' },
) => {
  // Hashed because a key can contain an email address or a phone number.
  const id = createHash('sha256').update(key).digest('hex');
  const record = await store.get('rateLimits', id);
  const usedAt = (record?.usedAt ?? []).filter(instant => instant > now - windowMs);
  if (usedAt.length >= limit) throw new Refusal(reason, { limit });
  store.set('rateLimits', id, { usedAt: [...usedAt, now], deleteAt: new Date(now + windowMs) });
};
