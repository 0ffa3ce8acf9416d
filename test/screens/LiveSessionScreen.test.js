import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Refusal } from '../../functions/domain/Refusal';
import { EMPTY_SECTIONS } from '../../functions/domain/notes/sections';
import LiveSessionScreen from '../../src/screens/LiveSession/LiveSessionScreen';
import { isInCall } from '../../src/store/callStore';
import { unlockApp } from '../../src/store/lockStore';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';
import { createWebrtcDouble } from '../support/jest/webrtcDouble';

const createPermissions = deniedName => ({
  request: async name => (name === deniedName ? 'denied' : 'granted'),
  getStatus: async () => 'granted',
  openSettings: jest.fn(),
});

const renderSession = ({ user = PATIENT, deniedName, responses, ...options } = {}) =>
  renderScreen(LiveSessionScreen, {
    user,
    ...options,
    params: { appointmentId: 'visit-1' },
    device: { webrtc: createWebrtcDouble(), permissions: createPermissions(deniedName) },
    responses: {
      'calls.getCallDetails': { peerName: 'Dana Ruiz' },
      'calls.reportRegion': ({ region }) => ({ location: { region, source: 'selfReported' } }),
      'calls.joinRoom': ({ sessionId }) => ({
        presence: { sessionIds: { patient: sessionId }, revision: 1 },
        token: { roomId: 'room-1', iceServers: [] },
      }),
      'calls.leaveRoom': {},
      ...responses,
    },
  });

const findButton = name => screen.findByRole('button', { name });

const joinAsPatient = async () => {
  fireEvent.press(await findButton('Outside the US'));
  fireEvent.press(await screen.findByRole('button', { name: 'Join now', disabled: false }));
};

test('with no location fix, the patient must choose a state before joining', async () => {
  renderSession();
  await screen.findByText('Which state are you in right now?');
  expect(await findButton('Join now')).toBeDisabled();
});

test('the location is not read behind the app lock', async () => {
  const { device } = renderSession({ isLocked: true });
  await screen.findByText('Dana Ruiz', { includeHiddenElements: true });
  expect(device.location.getPosition).not.toHaveBeenCalled();
});

test('the join sheet opens after unlocking', async () => {
  renderSession({ isLocked: true });
  act(unlockApp);
  expect(await screen.findByText('Which state are you in right now?')).toBeOnTheScreen();
});

test('a denied microphone blocks joining and links to Settings', async () => {
  const { device } = renderSession({ user: THERAPIST, deniedName: 'microphone' });
  fireEvent.press(await findButton('Open Settings'));
  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(await findButton('Join now')).toBeDisabled();
});

test('a camera allowed in Settings is noticed on return', async () => {
  AppState.addEventListener.mockClear();
  renderSession({ user: THERAPIST, deniedName: 'camera' });
  await findButton('Join with audio only');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(await findButton('Join now')).toBeEnabled();
});

test('joining is disabled offline', async () => {
  renderSession({ user: THERAPIST, isOnline: false });
  await waitFor(() => expect(screen.getAllByText('Allowed')).toHaveLength(2));
  expect(await findButton('Join now')).toBeDisabled();
});

test('the screen is kept awake from joining until leaving', async () => {
  const { device } = renderSession();
  await joinAsPatient();
  await screen.findByText('Waiting for Dana Ruiz');
  fireEvent.press(await findButton('Leave'));
  await screen.findByText('You left the call');
  expect(device.screen.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('a call stops and blocks reading aloud', async () => {
  const { device } = renderSession();
  await joinAsPatient();
  await screen.findByText('Waiting for Dana Ruiz');
  expect(device.speech.stop).toHaveBeenCalled();
  expect(isInCall()).toBe(true);
});

test('a refused join shows the reason', async () => {
  renderSession({ responses: { 'calls.joinRoom': new Refusal('joinTooEarly', { minutes: 10 }) } });
  await joinAsPatient();
  expect(await screen.findByText('You can join 10 minutes before the start.')).toBeOnTheScreen();
});

test('a waiting patient is told that the visit was cancelled', async () => {
  renderSession({ documents: { 'appointments/visit-1': { status: 'cancelled' } } });
  await joinAsPatient();
  expect(await screen.findByText('The visit was canceled')).toBeOnTheScreen();
});

test('the therapist opens the draft note during the call', async () => {
  const note = { appointmentId: 'visit-1', sections: { ...EMPTY_SECTIONS, plan: 'Ice.' } };
  const joinRoom = ({ sessionId }) => ({
    presence: { sessionIds: { therapist: sessionId }, revision: 1 },
    token: { roomId: 'room-1', iceServers: [] },
  });
  renderSession({
    user: THERAPIST,
    responses: { 'notes.getNote': note, 'calls.joinRoom': joinRoom },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Join now', disabled: false }));
  fireEvent.press(await findButton('Notes'));
  expect(await screen.findByLabelText('Plan')).toHaveDisplayValue('Ice.');
});
