import { browserSessionPersistence } from 'firebase/auth';
import { createBackend } from '../src/api/createBackend';
import { renderConsole } from './renderConsole';

const projectId = import.meta.env.FIREBASE_PROJECT_ID;

renderConsole({
  backend: createBackend({
    config: { projectId, apiKey: import.meta.env.FIREBASE_API_KEY },
    functionsOrigin: `https://us-central1-${projectId}.cloudfunctions.net`,
    // Closing the tab signs out, since a clinic's computers are often shared.
    persistence: browserSessionPersistence,
  }),
});
