import { browserSessionPersistence } from 'firebase/auth';
import { createBackend } from '../src/api/createBackend';
import { renderConsole } from './renderConsole';

renderConsole({
  backend: createBackend({
    config: {
      projectId: import.meta.env.FIREBASE_PROJECT_ID,
      apiKey: import.meta.env.FIREBASE_API_KEY,
    },
    // Closing the tab signs out, since a clinic's computers are often shared.
    persistence: browserSessionPersistence,
  }),
});
