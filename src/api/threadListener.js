import { collection, doc, onSnapshot, query, where } from 'firebase/firestore';
import { toMessage } from '../../functions/domain/messages/thread';
import { getBackend } from '../config/runtime';

/**
 * Listens to a thread's document and to its messages after `afterSequence`. When either listener
 * fails, both stop and `onError({ wasConnected })` is called. Returns an unsubscribe function.
 */
export const listenToThread = (threadId, { afterSequence, onThread, onMessages, onError }) => {
  const threadReference = doc(getBackend().db, 'threads', threadId);
  const messagesQuery = query(
    collection(threadReference, 'messages'),
    where('sequence', '>', afterSequence),
  );
  let wasConnected = false;

  const handleThreadSnapshot = snapshot => {
    // A cached document can be older than the audited open's response.
    if (snapshot.metadata.fromCache) return;
    wasConnected = true;
    onThread(snapshot.data());
  };
  const handleMessagesSnapshot = snapshot => {
    if (!snapshot.empty) onMessages(snapshot.docs.map(message => toMessage(message.data())));
  };
  const handleError = () => {
    stopListening();
    onError({ wasConnected });
  };

  const unsubscribers = [
    onSnapshot(
      threadReference,
      { includeMetadataChanges: true },
      handleThreadSnapshot,
      handleError,
    ),
    onSnapshot(messagesQuery, handleMessagesSnapshot, handleError),
  ];
  const stopListening = () => unsubscribers.forEach(unsubscribe => unsubscribe());
  return stopListening;
};
