import { expect } from '@playwright/test';

export const POSITIONS = {
  albany: { latitude: 42.6526, longitude: -73.7562, accuracy: 20 },
  cincinnati: { latitude: 39.0975, longitude: -84.5125, accuracy: 20 },
};

const CALL_OPTIONS = {
  permissions: ['camera', 'microphone', 'geolocation'],
  geolocation: POSITIONS.albany,
};

const getCallPath = visit => `/live-session?appointmentId=${visit.id}`;

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Records every peer connection and captured track that the page creates from now on. */
export const observeMedia = page =>
  page.evaluate(() => {
    window.observedMedia = { connections: [], tracks: [] };
    window.RTCPeerConnection = class extends window.RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.observedMedia.connections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      window.observedMedia.tracks.push(...stream.getTracks());
      return stream;
    };
  });

export const openJoinSheet = async (openApp, user, visit, options) => {
  const page = await openApp(user, { ...CALL_OPTIONS, path: getCallPath(visit), ...options });
  await observeMedia(page);
  return page;
};

export const countConnections = page =>
  page.evaluate(() => window.observedMedia.connections.length);

export const countLiveTracks = page =>
  page.evaluate(
    () => window.observedMedia.tracks.filter(track => track.readyState === 'live').length,
  );

/** What the page's newest peer connection has received. */
export const getReceivedMedia = page =>
  page.evaluate(async () => {
    const connection = window.observedMedia.connections.at(-1);
    const reports =
      connection?.connectionState === 'connected'
        ? [...(await connection.getStats()).values()]
        : [];
    const inbound = reports.filter(report => report.type === 'inbound-rtp');
    return {
      hasVideo: inbound.some(report => report.framesDecoded > 0),
      hasAudio: inbound.some(report => report.totalAudioEnergy > 0),
    };
  });

export const expectMediaBothWays = async (...pages) => {
  for (const page of pages) {
    await expect.poll(() => getReceivedMedia(page)).toEqual({ hasVideo: true, hasAudio: true });
    await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  }
};

export const endVisit = async page => {
  await getButton(page, 'End visit').click();
  await getButton(page.getByRole('alertdialog'), 'End visit').click();
};
