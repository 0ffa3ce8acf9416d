// `inboxes/{userId}` holds the user's unread count per thread. A read thread has no entry.
import { FieldValue } from 'firebase-admin/firestore';
import { sumUnreadCounts } from '../../domain/messages/thread.js';

const writeUnreadCount = ({ store }, userId, threadId, value) =>
  store.merge('inboxes', userId, { unreadCounts: { [threadId]: value } });

export const getUnreadCounts = async ({ store }, userId) =>
  (await store.get('inboxes', userId))?.unreadCounts ?? {};

/** The user's unread messages across all threads, in one document read. */
export const getUnreadCount = async ({ store }, userId) =>
  sumUnreadCounts(await store.get('inboxes', userId));

export const incrementUnreadCount = (context, userId, threadId) =>
  writeUnreadCount(context, userId, threadId, FieldValue.increment(1));

export const setUnreadCount = (context, userId, threadId, count) =>
  writeUnreadCount(context, userId, threadId, count > 0 ? count : FieldValue.delete());
