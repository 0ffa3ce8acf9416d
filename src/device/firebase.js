import { getReactNativePersistence } from 'firebase/auth';
import { createBackend } from '../api/createBackend';
import { secureStorage } from './secureStorage';

export const PHONE_BACKEND_OPTIONS = {
  persistence: getReactNativePersistence(secureStorage),
  // React Native's networking cannot hold Firestore's streaming connection open reliably.
  firestoreSettings: { experimentalForceLongPolling: true },
};

export const createPhoneBackend = ({ apiKey, projectId }) =>
  createBackend({
    config: { apiKey, projectId },
    ...PHONE_BACKEND_OPTIONS,
  });
