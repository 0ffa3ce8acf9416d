import { openRoomSession } from './roomSession';

export const CONNECT_TIMEOUT_MS = 20_000;
export const DISCONNECT_TIMEOUT_MS = 4000;
const RETRY_DELAYS_MS = [0, 1000, 2000, 5000, 10_000];

/**
 * Keeps the caller in the room. Every kind of failure has the same recovery: join again under a
 * new session id, which renews the relay credentials and makes all earlier signals obsolete.
 * `onEvent` receives the room session's events and { type: 'refused', error }.
 */
export const createCallConnection = ({ role, room, webrtc, getLocalStream, onEvent }) => {
  let sessionId = null;
  let roomSession = null;
  let rejoinTimer = null;
  let failureCount = 0;
  let isPeerUnresponsive = false;
  let isJoining = false;
  let isClosed = false;

  const clearRejoinTimer = () => clearTimeout(rejoinTimer);

  const setRejoinTimer = (callback, delayMs) => {
    clearRejoinTimer();
    rejoinTimer = setTimeout(callback, delayMs);
  };

  const closeRoomSession = () => {
    clearRejoinTimer();
    roomSession?.close();
    roomSession = null;
  };

  const scheduleRetry = callback => {
    closeRoomSession();
    onEvent({ type: 'disconnected' });
    setRejoinTimer(callback, RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)]);
    failureCount += 1;
  };

  const scheduleRejoin = () => scheduleRetry(joinRoom);

  const handleConnectTimeout = () => {
    isPeerUnresponsive = true;
    scheduleRejoin();
  };

  const recoveryHandlers = {
    peerPresent: () => setRejoinTimer(handleConnectTimeout, CONNECT_TIMEOUT_MS),
    peerAbsent: clearRejoinTimer,
    connected: () => {
      failureCount = 0;
      clearRejoinTimer();
      // Both parties report, and the server needs only one of the two requests.
      room.reportConnection({ sessionId }).catch(() => {});
    },
    // ICE often recovers from a short outage by itself.
    disconnected: () => setRejoinTimer(scheduleRejoin, DISCONNECT_TIMEOUT_MS),
    failed: scheduleRejoin,
    released: () => joinRoom(),
  };

  const handleEvent = event => {
    onEvent(event);
    recoveryHandlers[event.type]?.();
  };

  // If this request is lost, the other party sees "Reconnecting" instead of "Waiting".
  const announceDeparture = () => room.leave({ sessionId }).catch(() => {});

  const requestAdmission = async () => {
    isJoining = true;
    try {
      const hasVideo = getLocalStream().getVideoTracks().length > 0;
      const admission = await room.join({ sessionId, hasVideo, isPeerUnresponsive });
      isPeerUnresponsive = false;
      if (isClosed) return;
      const localStream = getLocalStream();
      roomSession = openRoomSession({
        role,
        sessionId,
        admission,
        localStream,
        room,
        webrtc,
        onEvent: handleEvent,
      });
    } catch (error) {
      if (isClosed) return;
      // A retry keeps its sessionId, so a delayed first request cannot replace the retry's session.
      if (room.isRetryable(error)) scheduleRetry(requestAdmission);
      else onEvent({ type: 'refused', error });
    } finally {
      isJoining = false;
      if (isClosed) announceDeparture();
    }
  };

  const joinRoom = () => {
    if (isJoining) return;
    closeRoomSession();
    sessionId = room.createSessionId();
    requestAdmission();
  };

  return {
    joinRoom,

    sendMessage: text => roomSession?.sendMessage(text),

    close: () => {
      isClosed = true;
      closeRoomSession();
      // A join that is in flight announces the departure when it settles.
      if (sessionId && !isJoining) announceDeparture();
    },
  };
};
