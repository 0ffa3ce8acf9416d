import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { Refusal } from '../../functions/domain/Refusal';
import { EMPTY_SECTIONS } from '../../functions/domain/notes/sections';
import { queryClient } from '../../src/api/queryClient';
import { navigateTo, navigationRef } from '../../src/config/navigationRef';
import { configureRuntime } from '../../src/config/runtime';
import { createLinking } from '../../src/navigation/linking';
import { setIsInCall } from '../../src/store/callStore';
import { writeEncrypted } from '../../src/store/encryptedStorage';
import { requestConfirmation } from '../../src/store/noticeStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { createDeviceDouble } from '../support/jest/deviceDouble';
import { pressButton } from '../support/jest/interactions';
import { mockActions } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const USERS = { patient: PATIENT, therapist: THERAPIST };

/** Launches unlocked from a stored session. An action with no entry in `responses` fails. */
const launchApp = async (user, responses = {}) => {
  const device = createDeviceDouble();
  // The system prompt stays open.
  device.permissions.request.mockReturnValue(new Promise(() => {}));
  const login = { uid: user.id, email: user.email, isEmailVerified: true, hasPassword: true };
  await device.secureStorage.setItem('session', JSON.stringify({ login, user }));
  await device.secureStorage.setItem('lock.backgroundedAt', String(Date.now()));
  mockActions(responses);
  queryClient.clear();
  useSessionStore.setState(useSessionStore.getInitialState());

  const auth = { currentUser: null, authStateReady: async () => {} };
  render(<App device={device} backend={{ auth, db: {}, functions: {} }} />);
  await waitFor(() => expect(device.splash.hide).toHaveBeenCalled());
};

const openLink = path => {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  return act(async () => handleUrl({ url: `mendstep://${path}` }));
};

const listLinksWithoutParams = role =>
  Object.entries(createLinking(role).config.screens)
    .filter(([name, path]) => name !== 'Tabs' && !path.includes(':'))
    .map(([name, path]) => ({ role, name, path }));

beforeEach(() => {
  setIsInCall(false);
  return AsyncStorage.clear();
});

test.each(Object.keys(USERS).flatMap(listLinksWithoutParams))(
  'the link $path opens for a $role without params',
  async ({ role, name, path }) => {
    await launchApp(USERS[role]);
    await openLink(path);
    expect(navigationRef.getCurrentRoute().name).toBe(name);
  },
);

test('a link is ignored during a call', async () => {
  await launchApp(PATIENT);
  act(() => setIsInCall(true));
  await openLink('profile');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

test('opening another screen cancels a confirmation', async () => {
  await launchApp(PATIENT);
  let confirmation;
  act(() => {
    confirmation = requestConfirmation({ title: 'Discard?', confirmLabel: 'Discard' });
  });
  await act(async () => navigateTo('Profile'));
  expect(await confirmation).toBe(false);
});

describe('with note text left on the phone', () => {
  beforeEach(() => {
    configureRuntime({ device: createDeviceDouble() });
  });

  const storeDraft = appointmentId =>
    writeEncrypted(`noteDraft:${THERAPIST.id}:${appointmentId}`, {
      unsavedSections: { plan: 'Walk.' },
      baseSections: { plan: '' },
      sentSections: {},
      conflictingSections: {},
      isRefused: false,
    });

  test('a launch uploads it', async () => {
    const saveDraft = jest.fn();
    await storeDraft('visit-1');
    await launchApp(THERAPIST, {
      'notes.getNote': { sections: EMPTY_SECTIONS },
      'notes.saveDraft': saveDraft,
    });
    await waitFor(() =>
      expect(saveDraft).toHaveBeenCalledWith({
        appointmentId: 'visit-1',
        sections: { plan: 'Walk.' },
      }),
    );
  });

  test('signing out asks first', async () => {
    await storeDraft('visit-2');
    await launchApp(THERAPIST, { 'notes.getNote': new Refusal('unreachable') });
    await openLink('menu');
    await pressButton('Sign out');
    expect(await screen.findByText('Some note text has not been sent')).toBeOnTheScreen();
  });
});
