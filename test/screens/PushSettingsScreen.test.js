import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setDoc } from 'firebase/firestore';
import * as runtime from '../../src/config/runtime';
import PushSettingsScreen from '../../src/screens/menu/PushSettingsScreen';
import { renderScreen } from '../support/jest/renderScreen';

const renderWithGateway = (registration = { token: 'token', platform: 'ios' }) => {
  jest.spyOn(runtime, 'getPushGateway').mockReturnValue({ register: async () => registration });
  return renderScreen(PushSettingsScreen);
};

const setSwitch = async (name, value) =>
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);

test('a build without push says so', () => {
  jest.spyOn(runtime, 'getPushGateway').mockReturnValue(null);
  renderScreen(PushSettingsScreen);

  expect(screen.getByText('This app cannot send notifications')).toBeOnTheScreen();
});

test('denied permission leads to the phone’s Settings', async () => {
  const { device } = renderWithGateway(null);
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test.each([
  ['Messages', false, { mutedGroups: ['messages'], reminderHour: null }],
  ['Daily exercise reminder', true, { mutedGroups: [], reminderHour: 10 }],
])('setting "%s" to %s saves it', async (name, value, expected) => {
  renderWithGateway();
  await setSwitch(name, value);

  await waitFor(() => expect(setDoc).toHaveBeenCalledWith(expect.anything(), expected));
});

test('a failed save restores the switch', async () => {
  renderWithGateway(null);
  setDoc.mockRejectedValueOnce({ code: 'unavailable' });
  await setSwitch('Messages', false);
  await screen.findByText(/could not reach/);

  expect(screen.getByLabelText('Messages')).toBeChecked();
});
