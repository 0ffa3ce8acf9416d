import { useEffect } from 'react';
import { SECOND_MS } from '../../functions/domain/time';
import { useConnectivityStore } from '../store/connectivityStore';
import { useLogQueueStore } from '../store/logQueueStore';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Opens the user's log queue and uploads it at start, on reconnect, on foreground and on a timer. */
export const useLogUploads = userId => {
  const canUpload = useConnectivityStore(state => state.isOnline && state.isForeground);

  useEffect(() => {
    const { open, close } = useLogQueueStore.getState();
    open(userId);
    return close;
  }, [userId]);

  useEffect(() => {
    if (!canUpload) return undefined;
    const { flush } = useLogQueueStore.getState();
    flush();
    const timer = setInterval(flush, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canUpload, userId]);
};
