import { randomUUID } from 'node:crypto';
import { PUSH_KINDS } from '../../domain/push.js';
import { DAY_MS } from '../../domain/time.js';

const OUTBOX_TTL_MS = 7 * DAY_MS;

/** Buffers a generic push, unless the addressee muted its group. `targetId` is a document id. */
export const queuePush = async ({ store, now }, { userId, kind, targetId = null }) => {
  const [user, settings] = await store.getAll([
    ['users', userId],
    ['settings', userId],
  ]);
  const pushKind = PUSH_KINDS[kind];
  if (user?.status !== 'active' || settings?.mutedGroups.includes(pushKind.group)) return;
  store.create('outbox', randomUUID(), {
    userId,
    kind,
    targetId,
    text: pushKind[user.language],
    createdAt: now,
    deleteAt: new Date(now + OUTBOX_TTL_MS),
  });
};
