import { doc, onSnapshot } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { sumUnreadCounts } from '../../../functions/domain/messages/thread';
import { getBackend } from '../../config/runtime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useActionPages } from '../hooks';
import { invalidateAllQueries, queryClient } from '../queryClient';

const LISTENER_RETRY_MS = 5000;
const INBOX_ACTIONS = ['messages.listThreads', 'home.getHome', 'monitoring.getCaseload'];

/** Messages are frequent, so they invalidate only the queries with an unread count or a preview. */
export const invalidateInboxQueries = () =>
  queryClient.invalidateQueries({ predicate: query => INBOX_ACTIONS.includes(query.queryKey[0]) });

export const useThreadPages = filter => useActionPages('messages.listThreads', { filter });

/** The tab bar mounts this once. It also keeps Home, Caseload and the inbox current without push. */
export const useLiveUnreadCount = () => {
  const userId = useCurrentUser().id;
  const [unreadCount, setUnreadCount] = useState(0);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isFirstSnapshot = true;
    const handleSnapshot = snapshot => {
      setUnreadCount(sumUnreadCounts(snapshot.data()));
      if (!isFirstSnapshot) invalidateInboxQueries();
      isFirstSnapshot = false;
    };
    let retryTimer;
    // Firestore does not restart a failed listener. The refetch reports a loss of access.
    const handleError = () => {
      invalidateAllQueries();
      retryTimer = setTimeout(() => setAttemptCount(attemptCount + 1), LISTENER_RETRY_MS);
    };
    const inboxReference = doc(getBackend().db, 'inboxes', userId);
    const unsubscribe = onSnapshot(inboxReference, handleSnapshot, handleError);
    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [userId, attemptCount]);

  return unreadCount;
};
