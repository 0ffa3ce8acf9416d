import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import AppLock from '../../src/components/lock/AppLock';
import { Text } from '../../src/components/ui';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { setIsInCall } from '../../src/store/callStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { renderScreen } from '../support/jest/renderScreen';

const CLINICAL_TEXT = 'Knee pain 8';

const ClinicalContent = () => {
  useAnnouncement(CLINICAL_TEXT);
  return <Text>{CLINICAL_TEXT}</Text>;
};

const LockedApp = () => (
  <AppLock>
    <ClinicalContent />
  </AppLock>
);

// A stored session without a background timestamp launches locked.
const launchLocked = async (biometrics, options) => {
  const result = renderScreen(LockedApp, {
    device: {
      biometrics: { isAvailable: async () => true, authenticate: async () => false, ...biometrics },
    },
    ...options,
  });
  await screen.findByText('Mendstep is locked');
  return result;
};

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

beforeEach(() => {
  setIsInCall(false);
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test('keeps the content mounted but hidden', async () => {
  await launchLocked();
  expect(screen.queryByText(CLINICAL_TEXT)).toBeNull();
  expect(screen.getByText(CLINICAL_TEXT, { includeHiddenElements: true })).not.toBeVisible();
});

test('announces nothing from behind the lock', async () => {
  await launchLocked();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('stops reading aloud', async () => {
  const { device } = await launchLocked();
  expect(device.speech.stop).toHaveBeenCalled();
});

test('Unlock prompts again after a cancel', async () => {
  await launchLocked({
    authenticate: jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true),
  });
  await pressButton('Unlock');
  expect(await screen.findByText(CLINICAL_TEXT)).toBeVisible();
});

test('explains a biometric lockout', async () => {
  await launchLocked({ authenticate: () => Promise.reject(new Error('Lockout')) });
  expect(await screen.findByText(/could not confirm it is you/)).toBeVisible();
});

test('never offers to set a PIN while locked', async () => {
  await launchLocked({ isAvailable: async () => false });
  await screen.findByText(/Sign in again to continue/);
  expect(screen.queryByText('Choose a PIN')).toBeNull();
});

test('says that a call is still running', async () => {
  await launchLocked();
  act(() => setIsInCall(true));
  expect(screen.getByText('Your visit is still going')).toBeVisible();
});

test('warns before signing out offline', async () => {
  await launchLocked({}, { isOnline: false });
  await pressButton('Sign in again');
  expect(screen.getByText(/cannot sign in until you are back online/)).toBeVisible();
});

test('signing in again works when the sensor check fails', async () => {
  await launchLocked({ isAvailable: () => Promise.reject(new Error('Sensor error')) });
  await pressButton('Sign in again');
  await pressButton('Sign out');
  await waitFor(() => expect(screen.queryByText('Mendstep is locked')).not.toBeOnTheScreen());
  expect(useSessionStore.getState().user).toBeNull();
});
