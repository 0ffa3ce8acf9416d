import { addDoc, collection, doc, onSnapshot, query, where } from 'firebase/firestore';
import { DAY_MS } from '../../../functions/domain/time';
import { getBackend } from '../../config/runtime';
import { createClientId } from '../../utils/clientId';
import { callAction } from '../client';
import { useActionMutation, useActionQuery } from '../hooks';

// A token refresh that fails offline arrives as 'unauthenticated'.
const RETRYABLE_REASONS = ['unreachable', 'unauthenticated', 'busy'];
const SKIP_INVALIDATION = { meta: { skipInvalidation: true } };

export const useCallDetails = appointmentId =>
  useActionQuery('calls.getCallDetails', { appointmentId });

export const useReportPosition = () => useActionMutation('calls.reportPosition', SKIP_INVALIDATION);

export const useReportRegion = () => useActionMutation('calls.reportRegion', SKIP_INVALIDATION);

export const useConfirmLicensure = () => useActionMutation('calls.confirmLicensure');

export const useDeclineLicensure = () => useActionMutation('visits.cancelVisit');

export const useEndVisit = () => useActionMutation('calls.endVisit');

/** The server API of one appointment's call, in the shape that the call machine takes. */
export const createRoomClient = ({ appointmentId, userId }) => {
  const { db } = getBackend();
  const getSignalCollection = roomId => collection(db, 'rooms', roomId, 'signals');

  return {
    createSessionId: createClientId,

    isRetryable: error => RETRYABLE_REASONS.includes(error.reason),

    join: input => callAction('calls.joinRoom', { appointmentId, ...input }),

    reportConnection: input => callAction('calls.reportConnection', { appointmentId, ...input }),

    leave: input => callAction('calls.leaveRoom', { appointmentId, ...input }),

    watchVisit: (onVisit, onError) =>
      onSnapshot(
        doc(db, 'appointments', appointmentId),
        // Offline, the first snapshot reports an uncached document as missing.
        snapshot => snapshot.exists() && onVisit(snapshot.data()),
        onError,
      ),

    watchSignals: ({ roomId, sessionId }, onSignals, onError) =>
      onSnapshot(
        query(getSignalCollection(roomId), where('targetSessionId', '==', sessionId)),
        snapshot => onSignals(snapshot.docs.map(signal => signal.data())),
        onError,
      ),

    sendSignal: (roomId, signal) =>
      addDoc(getSignalCollection(roomId), {
        ...signal,
        senderId: userId,
        deleteAt: new Date(Date.now() + DAY_MS),
      }),
  };
};
