import { fireEvent, screen } from '@testing-library/react-native';
import { setDoc } from 'firebase/firestore';
import SupportScreen from '../../src/screens/menu/SupportScreen';
import { renderScreen } from '../support/jest/renderScreen';

const SERVER_TIME = Date.UTC(2031, 4, 1);

const pressSubmit = () => fireEvent.press(screen.getByRole('button', { name: 'Send to Support' }));

const submitText = text => {
  fireEvent.changeText(screen.getByLabelText('How can we help?'), text);
  pressSubmit();
};

beforeEach(async () => {
  setDoc.mockClear();
  const getIdTokenResult = async () => ({ claims: { iat: SERVER_TIME / 1000 } });
  renderScreen(SupportScreen, { auth: { currentUser: { getIdTokenResult } } });
  await screen.findByText('No requests yet');
});

test('a short text is refused with the limit', async () => {
  submitText('Help');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
});

test('a ticket carries the server’s time, not the phone’s', async () => {
  submitText('The video freezes.');
  await screen.findByText(/^Sent\./);

  expect(setDoc.mock.lastCall[1].createdAt).toBe(SERVER_TIME);
});

test('a retry of a write that did arrive succeeds without a second ticket', async () => {
  setDoc
    .mockRejectedValueOnce({ code: 'unavailable' })
    .mockRejectedValueOnce({ code: 'permission-denied' });
  submitText('The video freezes.');
  await screen.findByText(/could not reach/);
  pressSubmit();
  await screen.findByText(/^Sent\./);

  const [[firstReference], [retryReference]] = setDoc.mock.calls;
  expect(retryReference).toEqual(firstReference);
});
