import { waitFor } from '@testing-library/react-native';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { Refusal } from '../../../functions/domain/Refusal';
import * as client from '../../../src/api/client';
import { queryClient } from '../../../src/api/queryClient';
import { endSession, refreshSession, watchSession } from '../../../src/api/session';
import { configureRuntime } from '../../../src/config/runtime';
import { setOverlay, useOverlayStore } from '../../../src/store/overlayStore';
import { useSessionStore } from '../../../src/store/sessionStore';
import { createDeviceDouble } from '../../support/jest/deviceDouble';
import { PATIENT } from '../../support/jest/users';

let auth, device, pushGateway, stopWatching;

const waitForState = expected =>
  waitFor(() => expect(useSessionStore.getState()).toMatchObject(expected));

beforeEach(async () => {
  auth = {
    authStateReady: async () => {},
    currentUser: {
      uid: PATIENT.id,
      emailVerified: true,
      providerData: [],
      getIdTokenResult: async () => ({ claims: {} }),
      getIdToken: jest.fn(async () => 'token'),
    },
  };
  signOut.mockImplementation(async () => Object.assign(auth, { currentUser: null }));
  device = createDeviceDouble();
  pushGateway = { unregister: jest.fn(async () => {}) };
  configureRuntime({ device, backend: { auth }, pushGateway });
  const session = { login: { uid: PATIENT.id }, user: PATIENT };
  await device.secureStorage.setItem('session', JSON.stringify(session));
  useSessionStore.setState(useSessionStore.getInitialState());
  stopWatching = watchSession();
  await waitForState({ isRestored: true });
});

afterEach(() => stopWatching());

test('starts from the stored session before Firebase reports', () => {
  expect(useSessionStore.getState().user).toEqual(PATIENT);
});

test('ends the stored session when Firebase reports no user', async () => {
  const [, notifyAuthState] = onAuthStateChanged.mock.lastCall;
  await notifyAuthState(null);
  await waitForState({ user: null, endReason: 'sessionEnded' });
});

test.each(['accountInactive', 'sessionEnded'])('signs out on the refusal %s', async reason => {
  const queryFn = () => Promise.reject(new Refusal(reason));
  await queryClient.prefetchQuery({ queryKey: ['refused'], queryFn });
  await waitForState({ user: null, endReason: reason });
});

test.each([
  ['role', { email_verified: true }],
  ['email_verified', { role: 'patient' }],
])('refreshes a token that lacks the %s claim', async (_claimName, claims) => {
  auth.currentUser.getIdTokenResult = async () => ({ claims });
  jest.spyOn(client, 'callAction').mockResolvedValue({ user: PATIENT });
  await refreshSession();
  expect(auth.currentUser.getIdToken).toHaveBeenCalledWith(true);
});

test('ignores a profile that arrives after sign-out', async () => {
  jest.spyOn(client, 'callAction').mockImplementation(async () => {
    await endSession();
    return { user: PATIENT };
  });
  await refreshSession();
  expect(useSessionStore.getState().user).toBeNull();
});

describe('endSession', () => {
  test('removes open overlays', async () => {
    setOverlay('sheet', null);
    await endSession();
    expect(useOverlayStore.getState()).toEqual({});
  });

  test('removes the stored session', async () => {
    await endSession();
    expect(await device.secureStorage.getItem('session')).toBeNull();
  });

  test('empties the query cache', async () => {
    queryClient.setQueryData(['plan'], { title: 'Knee' });
    await endSession();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('completes when the push gateway fails', async () => {
    pushGateway.unregister.mockRejectedValue(new Error('Network request failed'));
    await endSession();
    expect(auth.currentUser).toBeNull();
  });
});
