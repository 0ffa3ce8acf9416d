import { AppState } from 'react-native';
import { configureRuntime, getDevice } from '../../../src/config/runtime';
import { hasPin, savePin } from '../../../src/store/lockPin';
import { useLockStore } from '../../../src/store/lockStore';
import { watchLockTimeout } from '../../../src/store/lockTimeout';
import { useSessionStore } from '../../../src/store/sessionStore';
import { createDeviceDouble } from '../../support/jest/deviceDouble';
import { PATIENT } from '../../support/jest/users';

let stopWatching;

const launchApp = async () => {
  stopWatching?.();
  stopWatching = watchLockTimeout();
  await jest.advanceTimersByTimeAsync(0);
};

const setAppState = appState => AppState.addEventListener.mock.lastCall[1](appState);

const advanceClock = seconds => jest.setSystemTime(Date.now() + seconds * 1000);

const leaveAndReturn = (seconds, appState = 'background') => {
  setAppState(appState);
  advanceClock(seconds);
  setAppState('active');
};

const isLocked = () => useLockStore.getState().isLocked;

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  configureRuntime({ device: createDeviceDouble() });
  useSessionStore.setState({ user: null });
  await launchApp();
  useSessionStore.setState({ user: PATIENT });
});

test('is open after 4:59 in the background', () => {
  leaveAndReturn(299);
  expect(isLocked()).toBe(false);
});

test('is locked after 5:00 in the background', () => {
  leaveAndReturn(300);
  expect(isLocked()).toBe(true);
});

test('does not add up separate absences', () => {
  leaveAndReturn(200);
  leaveAndReturn(200);
  expect(isLocked()).toBe(false);
});

test('counts from the first of two background events', () => {
  setAppState('background');
  advanceClock(300);
  leaveAndReturn(0);
  expect(isLocked()).toBe(true);
});

test('ignores time under a system prompt', () => {
  leaveAndReturn(600, 'inactive');
  expect(isLocked()).toBe(false);
});

test('locks when the clock was set back', () => {
  leaveAndReturn(-3600);
  expect(isLocked()).toBe(true);
});

test('stays locked after a short absence', () => {
  leaveAndReturn(300);
  leaveAndReturn(1);
  expect(isLocked()).toBe(true);
});

test('does not lock the sign-in screen', () => {
  useSessionStore.setState({ user: null });
  leaveAndReturn(600);
  expect(isLocked()).toBe(false);
});

test.each([
  [299, false],
  [300, true],
])('a relaunch %i s after leaving is locked: %s', async (seconds, expected) => {
  setAppState('background');
  advanceClock(seconds);
  await launchApp();
  expect(isLocked()).toBe(expected);
});

test('a relaunch from the lock screen is locked', async () => {
  leaveAndReturn(300);
  setAppState('background');
  await launchApp();
  expect(isLocked()).toBe(true);
});

test('a relaunch after a foreground crash is locked', async () => {
  leaveAndReturn(1);
  await launchApp();
  expect(isLocked()).toBe(true);
});

test('a relaunch is locked when the timestamp cannot be read', async () => {
  setAppState('background');
  getDevice().secureStorage.getItem.mockRejectedValue(new Error('Keychain unavailable'));
  await launchApp();
  expect(isLocked()).toBe(true);
});

test('signing out clears the lock', () => {
  leaveAndReturn(300);
  useSessionStore.setState({ user: null });
  expect(isLocked()).toBe(false);
});

test('signing out removes the PIN', async () => {
  await savePin(PATIENT.id, '2580');
  useSessionStore.setState({ user: null });
  expect(await hasPin(PATIENT.id)).toBe(false);
});

test('counts an absence that began during launch', async () => {
  setAppState('background');
  AppState.currentState = 'background';
  await launchApp();
  advanceClock(300);
  setAppState('active');
  expect(isLocked()).toBe(true);
});
