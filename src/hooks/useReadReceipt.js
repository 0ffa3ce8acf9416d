import { useEffect } from 'react';
import { useMarkRead } from '../api/services/Message.Service';
import { useIsOnline } from '../store/connectivityStore';
import { useOverlayStore } from '../store/overlayStore';
import { useIsScreenVisible } from './useIsScreenVisible';

const RETRY_INTERVAL_MS = 15_000;

const useIsListVisible = () => {
  const isScreenVisible = useIsScreenVisible();
  const hasOverlay = useOverlayStore(overlays => Object.keys(overlays).length > 0);
  return isScreenVisible && !hasOverlay;
};

/**
 * Reports `viewableSequence`, the newest received message inside the list's viewport, but only
 * while the user can see the list. It repeats until the server's `readSequence` has caught up.
 */
export const useReadReceipt = ({ patientId, therapistId }, { viewableSequence, readSequence }) => {
  const { mutate: markRead } = useMarkRead();
  const isListVisible = useIsListVisible();
  const isOnline = useIsOnline();
  const isReceiptDue = viewableSequence > readSequence && isListVisible && isOnline;

  useEffect(() => {
    if (!isReceiptDue) return undefined;
    const sendReceipt = () => markRead({ patientId, therapistId, sequence: viewableSequence });
    sendReceipt();
    const timer = setInterval(sendReceipt, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isReceiptDue, markRead, patientId, therapistId, viewableSequence]);
};
