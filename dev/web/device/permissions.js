import { deviceLog } from './deviceLog';
import { location } from './location';

const BROWSER_PERMISSION_NAMES = {
  camera: 'camera',
  microphone: 'microphone',
  location: 'geolocation',
};
const MEDIA_CONSTRAINTS = { camera: { video: true }, microphone: { audio: true } };

// A phone remembers the answer to a prompt; a browser may go on reporting 'prompt'.
const promptResults = {};

const getStatus = async name => {
  const { state } = await navigator.permissions.query({ name: BROWSER_PERMISSION_NAMES[name] });
  return state === 'prompt' ? (promptResults[name] ?? 'undetermined') : state;
};

const requestMedia = async name => {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(MEDIA_CONSTRAINTS[name]);
    stream.getTracks().forEach(track => track.stop());
    return true;
  } catch (error) {
    // Missing hardware is not a denial: webrtc.js then sends a generated track.
    return error.name === 'NotFoundError';
  }
};

const requestLocation = async () =>
  (await location.getPosition()) !== null || (await getStatus('location')) === 'granted';

export const permissions = {
  getStatus,

  request: async name => {
    const isGranted = await (name === 'location' ? requestLocation() : requestMedia(name));
    promptResults[name] = isGranted ? 'granted' : 'denied';
    return promptResults[name];
  },

  // A page cannot open the browser's settings.
  openSettings: async () => {
    deviceLog.settingsOpenCount += 1;
  },
};
