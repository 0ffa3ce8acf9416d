import { getOtherRole, getPresence } from '../../functions/domain/calls/presence';
import { isVisitOpen } from '../../functions/domain/visits/states';
import { createPeerSession } from './peerSession';

/**
 * One admission to the room. It follows the presence on the appointment and keeps one peer session
 * open to the other party's current session id. `onEvent` receives that peer session's events and
 * { type: 'held' | 'released' | 'peerPresent' | 'peerAbsent' | 'sessionReplaced' },
 * { type: 'presence', presence } and { type: 'visitClosed', visitStatus }.
 */
export const openRoomSession = ({
  role,
  sessionId,
  admission,
  localStream,
  room,
  webrtc,
  onEvent,
}) => {
  const { token } = admission;
  let revision = 0;
  let signals = [];
  let peerSessionId = null;
  let peerSession = null;

  const reportFailure = () => onEvent({ type: 'failed' });

  // A signal can arrive before the presence that names its sender, so all signals are kept.
  const deliverSignals = () =>
    peerSession?.receiveSignals(signals.filter(signal => signal.sessionId === peerSessionId));

  const connectToPeer = targetSessionId => {
    peerSession = createPeerSession({
      connection: webrtc.createPeerConnection({
        iceServers: token.iceServers,
        bundlePolicy: 'max-bundle',
      }),
      localStream,
      // A fixed offerer rules out colliding offers when both parties join at once.
      isOfferer: role === 'therapist',
      sendSignal: signal =>
        room.sendSignal(token.roomId, { ...signal, sessionId, targetSessionId }),
      onEvent,
    });
    deliverSignals();
  };

  const followPeer = nextSessionId => {
    if (nextSessionId && nextSessionId === peerSessionId) return;
    peerSession?.close();
    peerSession = null;
    peerSessionId = nextSessionId;
    onEvent({ type: nextSessionId ? 'peerPresent' : 'peerAbsent' });
    if (nextSessionId) connectToPeer(nextSessionId);
  };

  const applyPresence = presence => {
    if (presence.revision <= revision) return;
    revision = presence.revision;
    onEvent({ type: 'presence', presence });
    if (!token) onEvent({ type: presence.isPatientHeld ? 'held' : 'released' });
    else if (presence.sessionIds[role] !== sessionId) onEvent({ type: 'sessionReplaced' });
    else followPeer(presence.sessionIds[getOtherRole(role)]);
  };

  const applyVisit = visit =>
    isVisitOpen(visit)
      ? applyPresence(getPresence(visit))
      : onEvent({ type: 'visitClosed', visitStatus: visit.status });

  const applySignals = nextSignals => {
    signals = nextSignals;
    deliverSignals();
  };

  applyPresence(admission.presence);
  const unsubscribeVisit = room.watchVisit(applyVisit, reportFailure);
  const unsubscribeSignals =
    token && room.watchSignals({ roomId: token.roomId, sessionId }, applySignals, reportFailure);

  return {
    sendMessage: text => peerSession?.sendMessage(text),

    close: () => {
      unsubscribeVisit();
      unsubscribeSignals?.();
      peerSession?.close();
    },
  };
};
