import { useEffect, useMemo } from 'react';
import { MINUTE_MS, getDateInZone } from '../../../functions/domain/time';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../store/connectivityStore';
import { useLogQueueStore } from '../../store/logQueueStore';
import { HOME_QUERY, mergeRecentLogs } from '../homeCache';
import { useActionQuery } from '../hooks';
import { pruneOfflinePhotos } from '../offlineCache';
import { prefetchPlanPhotos } from './Image.Service';

const applyQueue = (home, entries) => ({
  ...home,
  recentLogs: mergeRecentLogs(home, {
    savedEntries: entries.filter(({ status }) => status === 'queued'),
    deletedIds: entries
      .filter(({ status }) => status === 'deleting')
      .map(({ log }) => log.clientId),
  }),
});

/** Home and the plans, from the offline cache if need be, with queued logs counted. Adds `today`. */
export const useHome = () => {
  const query = useActionQuery(...HOME_QUERY.queryKey, { meta: HOME_QUERY.meta });
  const entries = useLogQueueStore(state => state.entries);
  const today = getDateInZone(useNow(MINUTE_MS), useCurrentUser().timezone);
  const data = useMemo(() => query.data && applyQueue(query.data, entries), [query.data, entries]);
  return { ...query, data, today };
};

/** Keeps exactly the photos of `plans` on the phone. */
export const useOfflinePlanPhotos = plans => {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!plans || !isOnline) return;
    pruneOfflinePhotos(plans.flatMap(plan => plan.imageIds));
    prefetchPlanPhotos(plans);
  }, [plans, isOnline]);
};
