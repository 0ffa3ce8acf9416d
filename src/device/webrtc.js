import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';

const VIDEO_FORMAT = { width: 1280, height: 720, frameRate: 30 };

const VideoView = ({ stream, isMirrored, isOverlay }) => (
  <RTCView
    streamURL={stream.toURL()}
    mirror={isMirrored}
    objectFit={isOverlay ? 'cover' : 'contain'}
    zOrder={isOverlay ? 1 : 0}
    style={StyleSheet.absoluteFill}
  />
);

export const webrtc = {
  VideoView,

  createPeerConnection: configuration => new RTCPeerConnection(configuration),

  /** Resolves without a track whose permission is denied; the caller checks the tracks. */
  openStream: ({ hasVideo }) =>
    mediaDevices.getUserMedia({
      audio: true,
      video: hasVideo && { ...VIDEO_FORMAT, facingMode: 'user' },
    }),

  // track.stop() only disables a track; release() frees the camera and microphone.
  releaseStream: stream => stream.release(),

  setFacingMode: (track, facingMode) => track.applyConstraints({ ...VIDEO_FORMAT, facingMode }),

  // The 'video' profile selects the loudspeaker, unless a headset is connected.
  startCallAudio: () => InCallManager.start({ media: 'video' }),

  stopCallAudio: () => InCallManager.stop(),
};
