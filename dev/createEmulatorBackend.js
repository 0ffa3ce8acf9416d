import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createBackend } from '../src/api/createBackend';
import { PROJECT_ID, getFunctionsOrigin } from './stack/ports';

export const createEmulatorBackend = ({ host, ports, persistence, firestoreSettings }) => {
  const backend = createBackend({
    config: { projectId: PROJECT_ID, apiKey: 'emulator' },
    functionsOrigin: getFunctionsOrigin(host, ports),
    persistence,
    firestoreSettings,
  });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.db, host, ports.firestore);
  return backend;
};
