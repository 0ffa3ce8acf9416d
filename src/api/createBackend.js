import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/**
 * `functionsOrigin` must be a full URL. Given a region, the SDK misreads it through React Native's
 * URL class and requests a path with no host.
 */
export const createBackend = ({
  config,
  functionsOrigin = `https://us-central1-${config.projectId}.cloudfunctions.net`,
  persistence,
  firestoreSettings = {},
}) => {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, functionsOrigin),
  };
};
