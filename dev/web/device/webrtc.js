import { useEffect, useRef } from 'react';
import { createClockVideoTrack, createSilentAudioTrack } from './webrtcTracks';

// The device is absent, or another program holds it.
const UNAVAILABLE_DEVICE_ERRORS = ['NotFoundError', 'NotReadableError'];

const captureTrack = async (constraints, createSubstituteTrack) => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    return stream.getTracks()[0];
  } catch (error) {
    if (UNAVAILABLE_DEVICE_ERRORS.includes(error.name)) return createSubstituteTrack();
    // react-native-webrtc also omits a denied track instead of rejecting.
    if (error.name === 'NotAllowedError') return null;
    throw error;
  }
};

// Phones play remote audio without a view, so here it is independent of VideoView too.
const speaker = new Audio();
speaker.autoplay = true;

const VideoView = ({ stream, isMirrored, isOverlay }) => {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = new MediaStream(stream.getVideoTracks());
  }, [stream]);
  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: isOverlay ? 'cover' : 'contain',
    transform: isMirrored ? 'scaleX(-1)' : 'none',
  };
  return <video ref={videoRef} style={style} autoPlay muted playsInline aria-hidden />;
};

export const webrtc = {
  VideoView,

  createPeerConnection: configuration => {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
    });
    return connection;
  },

  openStream: async ({ hasVideo }) => {
    const tracks = await Promise.all([
      captureTrack({ audio: true }, createSilentAudioTrack),
      hasVideo && captureTrack({ video: { facingMode: 'user' } }, createClockVideoTrack),
    ]);
    return new MediaStream(tracks.filter(Boolean));
  },

  releaseStream: stream =>
    stream.getTracks().forEach(track => {
      track.stop();
      // stop() fires no event, and the generated tracks clean up on 'ended'.
      track.dispatchEvent(new Event('ended'));
    }),

  setFacingMode: (track, facingMode) => track.applyConstraints({ facingMode }),

  startCallAudio: () => {
    speaker.muted = false;
  },

  stopCallAudio: () => {
    speaker.muted = true;
  },
};
