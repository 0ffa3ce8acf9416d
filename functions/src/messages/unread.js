/** The user's unread messages across all threads, in one document read. */
export const getUnreadCount = async ({ store }, userId) => {
  const inbox = await store.get('inboxes', userId);
  return Object.values(inbox?.unreadCounts ?? {}).reduce((sum, count) => sum + count, 0);
};
