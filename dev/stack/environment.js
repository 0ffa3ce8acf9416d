// Import this before any Firebase module: it points Google's libraries at this machine.
import { HOST, PROJECT_ID, getPorts } from './ports.js';

export const PORT_OFFSET = Number(process.env.MENDSTEP_PORT_OFFSET ?? 0);

export const PORTS = getPorts(PORT_OFFSET);

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  // Without both of these, the libraries look for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${PORTS.metadata}`,
});
