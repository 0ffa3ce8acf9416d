import '../environment.js';
import which from 'which';
import { PORTS } from '../../../dev/stack/environment.js';
import { HOST } from '../../../dev/stack/ports.js';

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-quic',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    '--deny-permission-prompts',
    '--autoplay-policy=no-user-gesture-required',
    // Calls use a synthetic camera and stay on loopback.
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--disable-features=WebRtcHideLocalIpsWithMdns',
    '--webrtc-ip-handling-policy=default_public_interface_only',
  ],
};

export const CONTEXT_OPTIONS = {
  baseURL: `http://${HOST}:${PORTS.web}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};
