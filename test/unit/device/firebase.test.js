import { getReactNativePersistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { createPhoneBackend } from '../../../src/device/firebase';
import { secureStorage } from '../../../src/device/secureStorage';

jest.mock('react-native-encrypted-storage', () => ({}));

// React Native installs this class as the global URL. Unlike the standard one, it accepts any string.
global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;

const backend = createPhoneBackend({ apiKey: 'key', projectId: 'demo-clinic' });

test("requests a callable at its full URL under React Native's URL class", async () => {
  const fetchMock = jest.spyOn(global, 'fetch').mockResolvedValue(Response.json({ result: {} }));
  await httpsCallable(backend.functions, 'home')({});
  expect(fetchMock.mock.lastCall[0]).toBe(
    'https://us-central1-demo-clinic.cloudfunctions.net/home',
  );
});

test('persists tokens in secure storage', () => {
  expect(getReactNativePersistence).toHaveBeenCalledWith(secureStorage);
});

test('forces long polling for Firestore', () => {
  expect(initializeFirestore.mock.lastCall[1]).toEqual({ experimentalForceLongPolling: true });
});
