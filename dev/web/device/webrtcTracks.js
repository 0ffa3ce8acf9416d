// Generated tracks, so that two tabs can hold a call on a computer with no camera or microphone.
const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 640;
const FRAME_INTERVAL_MS = 100;

const drawFrame = context => {
  context.fillStyle = '#0B7285';
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  context.fillStyle = '#FFFFFF';
  context.textAlign = 'center';
  context.font = '28px sans-serif';
  context.fillText('No camera on this computer', FRAME_WIDTH / 2, FRAME_HEIGHT / 2 - 40);
  context.font = 'bold 56px sans-serif';
  context.fillText(new Date().toLocaleTimeString(), FRAME_WIDTH / 2, FRAME_HEIGHT / 2 + 40);
};

export const createClockVideoTrack = () => {
  const canvas = document.createElement('canvas');
  canvas.width = FRAME_WIDTH;
  canvas.height = FRAME_HEIGHT;
  const context = canvas.getContext('2d');
  const [track] = canvas.captureStream().getVideoTracks();
  // requestAnimationFrame does not run in a hidden tab; an interval does.
  const timer = setInterval(() => drawFrame(context), FRAME_INTERVAL_MS);
  track.addEventListener('ended', () => clearInterval(timer), { once: true });
  return track;
};

export const createSilentAudioTrack = () => {
  const context = new AudioContext();
  const [track] = context.createMediaStreamDestination().stream.getAudioTracks();
  track.addEventListener('ended', () => context.close(), { once: true });
  return track;
};
