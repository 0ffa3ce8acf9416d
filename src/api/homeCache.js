import { getDateInZone } from '../../functions/domain/time';
import { queryClient } from './queryClient';
import { createQueryOptions } from './queryOptions';

export const HOME_QUERY = { ...createQueryOptions('home.getHome'), meta: { persist: true } };

/** Returns `home.recentLogs` with the queue's `savedEntries` added and `deletedIds` removed. */
export const mergeRecentLogs = (home, { savedEntries = [], deletedIds = [] }) => {
  const logsById = new Map(home.recentLogs.map(log => [log.id, log]));
  for (const { log, exerciseId, discipline } of savedEntries) {
    const date = getDateInZone(log.loggedAt, home.timezone);
    logsById.set(log.clientId, { id: log.clientId, exerciseId, discipline, date });
  }
  for (const id of deletedIds) logsById.delete(id);
  return [...logsById.values()];
};

/** Keeps the done count steady between a log leaving the queue and Home's next fetch. */
export const updateCachedRecentLogs = changes =>
  queryClient.setQueryData(
    HOME_QUERY.queryKey,
    home => home && { ...home, recentLogs: mergeRecentLogs(home, changes) },
  );
