import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../functions/domain/Refusal';
import {
  applyCounterCommand,
  deserializeCounters,
  INITIAL_COUNTERS,
  serializeCounters,
} from '../../functions/domain/calls/counters';
import { parsePeerStatus } from '../../functions/domain/calls/peerStatus';
import { createCallConnection } from './callConnection';
import { getNextPhase, isFinalPhase } from './callPhases';

const INITIAL_STATE = {
  phase: 'joining',
  error: null,
  visitStatus: null,
  presence: null,
  localStream: null,
  remoteStream: null,
  facingMode: 'user',
  localStatus: { isMuted: false, isCameraOn: false, isPaused: false },
  remoteStatus: { isMuted: false, isCameraOn: true, isPaused: false },
  counters: INITIAL_COUNTERS,
};

/**
 * One party's side of a call, free of React and Firebase. `webrtc` is the device adapter, and
 * `room` is the server API of one appointment.
 */
export const createCallMachine = ({ role, room, webrtc }) => {
  const store = createStore(() => INITIAL_STATE);
  const { getState, setState } = store;

  const isFinished = () => isFinalPhase(getState().phase);

  const applyEvent = (event, changes) =>
    setState(({ phase }) => ({ phase: getNextPhase(phase, event), ...changes }));

  const sendStatus = () => {
    const { localStatus, counters } = getState();
    connection.sendMessage(
      JSON.stringify({ ...localStatus, counters: serializeCounters(counters, Date.now()) }),
    );
  };

  const receiveStatus = text => {
    const status = parsePeerStatus(text);
    if (!status) return;
    const { counters, ...remoteStatus } = status;
    setState({ remoteStatus });
    if (role === 'patient') setState({ counters: deserializeCounters(counters, Date.now()) });
  };

  const updateLocalStatus = changes => {
    const { localStream } = getState();
    const localStatus = { ...getState().localStatus, ...changes };
    // Android takes the camera from a background app, and only a change of `enabled` reopens it.
    const isCapturing = localStatus.isCameraOn && !localStatus.isPaused;
    localStream?.getTracks().forEach(track => {
      track.enabled = track.kind === 'audio' ? !localStatus.isMuted : isCapturing;
    });
    setState({ localStatus });
    sendStatus();
  };

  /** The only way to a final phase, so that the camera and microphone are always released. */
  const finishCall = (event, outcome) => {
    if (isFinished()) return;
    const { localStream } = getState();
    applyEvent(event, { ...outcome, localStream: null, remoteStream: null });
    connection.close();
    if (localStream) {
      webrtc.releaseStream(localStream);
      webrtc.stopCallAudio();
    }
  };

  const eventHandlers = {
    presence: ({ presence }) => setState({ presence }),
    held: () => applyEvent('held'),
    peerAbsent: () => applyEvent('peerAbsent', { remoteStream: null }),
    peerPresent: () =>
      applyEvent('peerPresent', { remoteStream: null, remoteStatus: INITIAL_STATE.remoteStatus }),
    stream: ({ stream }) => setState({ remoteStream: stream }),
    connected: () => applyEvent('peerConnected'),
    disconnected: () => applyEvent('connectionLost'),
    channelOpen: sendStatus,
    message: ({ text }) => receiveStatus(text),
    sessionReplaced: () => finishCall('sessionReplaced'),
    visitClosed: ({ visitStatus }) => finishCall('visitClosed', { visitStatus }),
    refused: ({ error }) =>
      error.reason === 'visitClosed' ? finishCall('visitClosed') : finishCall('failed', { error }),
  };

  const connection = createCallConnection({
    role,
    room,
    webrtc,
    getLocalStream: () => getState().localStream,
    onEvent: event => eventHandlers[event.type]?.(event),
  });

  /** Resolves to null if capture fails, has no `requiredKind` track, or outlasts the call. */
  const captureStream = async ({ hasVideo, requiredKind }) => {
    const stream = await webrtc.openStream({ hasVideo }).catch(() => null);
    if (!stream) return null;
    if (!isFinished() && stream.getTracks().some(track => track.kind === requiredKind))
      return stream;
    webrtc.releaseStream(stream);
    return null;
  };

  const joinWithStream = localStream => {
    setState({ localStream });
    connection.joinRoom();
    updateLocalStatus({ isCameraOn: localStream.getVideoTracks().length > 0 });
  };

  const getVideoTrack = () => getState().localStream?.getVideoTracks()[0];

  /** Turns an audio-only call into a video call. */
  const addCamera = async () => {
    const stream = await captureStream({ hasVideo: true, requiredKind: 'video' });
    if (!stream) throw new Refusal('videoUnavailable');
    const previousStream = getState().localStream;
    applyEvent('connectionLost');
    joinWithStream(stream);
    webrtc.releaseStream(previousStream);
  };

  return {
    store,

    start: async ({ hasVideo }) => {
      const stream = await captureStream({ hasVideo, requiredKind: 'audio' });
      if (!stream) {
        finishCall('failed', { error: new Refusal('mediaUnavailable') });
        return;
      }
      webrtc.startCallAudio();
      joinWithStream(stream);
    },

    leave: () => finishCall('left'),

    toggleMute: () => updateLocalStatus({ isMuted: !getState().localStatus.isMuted }),

    toggleCamera: async () => {
      if (getVideoTrack()) updateLocalStatus({ isCameraOn: !getState().localStatus.isCameraOn });
      else await addCamera();
    },

    flipCamera: async () => {
      const facingMode = getState().facingMode === 'user' ? 'environment' : 'user';
      await webrtc.setFacingMode(getVideoTrack(), facingMode);
      setState({ facingMode });
    },

    setPaused: isPaused => updateLocalStatus({ isPaused }),

    runCounterCommand: command => {
      setState({ counters: applyCounterCommand(getState().counters, command, Date.now()) });
      sendStatus();
    },
  };
};
