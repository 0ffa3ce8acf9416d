import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { onSnapshot } from 'firebase/firestore';
import { THREAD_OPEN_MS } from '../../functions/domain/messages/thread';
import { Refusal } from '../../functions/domain/Refusal';
import ThreadScreen from '../../src/screens/Thread/ThreadScreen';
import { useConnectivityStore } from '../../src/store/connectivityStore';
import { useLockStore } from '../../src/store/lockStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const PARTIES = { patientId: PATIENT.id, therapistId: THERAPIST.id };
const MESSAGE = {
  id: 'first',
  senderId: THERAPIST.id,
  sequence: 1,
  text: 'How is the knee?',
  image: null,
  createdAt: Date.UTC(2027, 0, 4, 15),
};
const OPENED_THREAD = {
  otherParty: THERAPIST,
  readOnlyReason: null,
  readSequences: {},
  messages: [MESSAGE],
};

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderThread = async ({ responses: overrides, ...options } = {}) => {
  const responses = { 'messages.openThread': OPENED_THREAD, 'messages.markRead': {}, ...overrides };
  const { callAction } = renderScreen(ThreadScreen, {
    params: PARTIES,
    documents: { [`threads/${PATIENT.id}_${THERAPIST.id}`]: PARTIES },
    responses,
    ...options,
  });
  await screen.findByText(MESSAGE.text);
  const listInputs = action =>
    callAction.mock.calls
      .filter(([name]) => name === `messages.${action}`)
      .map(([, input]) => input);
  return { responses, listInputs };
};

const typeMessage = text => fireEvent.changeText(screen.getByLabelText('Message'), text);

beforeEach(() => {
  jest.useFakeTimers();
  onSnapshot.mockClear();
  // A change of user clears drafts and pending messages.
  useSessionStore.setState({ user: null });
  useConnectivityStore.setState({ isForeground: true });
  useLockStore.setState({ isLocked: false });
});

describe('receipts', () => {
  test('a message on screen is marked read', async () => {
    const { listInputs } = await renderThread();

    await waitFor(() => expect(listInputs('markRead')).toEqual([{ ...PARTIES, sequence: 1 }]));
  });

  test.each([
    ['in the background', isHidden => useConnectivityStore.setState({ isForeground: !isHidden })],
    ['locked', isHidden => useLockStore.setState({ isLocked: isHidden })],
  ])('a message stays unread only while the app is %s', async (_state, setHidden) => {
    const { listInputs } = await renderThread();
    act(() => setHidden(true));
    await advanceTime(1000);
    expect(listInputs('markRead')).toHaveLength(0);

    act(() => setHidden(false));

    await waitFor(() => expect(listInputs('markRead')).toHaveLength(1));
  });
});

describe('sending', () => {
  test('a message shows before the server replies', async () => {
    await renderThread({ responses: { 'messages.sendMessage': () => new Promise(() => {}) } });
    typeMessage('Better');
    await pressButton('Send');

    expect(await screen.findByText('Better')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  test('Retry repeats the client id', async () => {
    const { listInputs } = await renderThread({
      responses: { 'messages.sendMessage': new Refusal('unreachable') },
    });
    typeMessage('Better');
    await pressButton('Send');
    await pressButton('Retry');
    await advanceTime(1);

    const [firstInput, retryInput] = listInputs('sendMessage');
    expect(retryInput).toEqual(firstInput);
  });

  test('a failure after leaving the thread is announced', async () => {
    let rejectSend;
    const pendingSend = new Promise((_resolve, reject) => (rejectSend = reject));
    await renderThread({ responses: { 'messages.sendMessage': () => pendingSend } });
    typeMessage('Better');
    await pressButton('Send');
    await pressButton('Back');

    await act(async () => rejectSend(new Refusal('unreachable')));

    expect(await screen.findByText(/A message was not sent/)).toBeOnTheScreen();
  });

  test('Edit returns a failed message to the composer', async () => {
    await renderThread({ responses: { 'messages.sendMessage': new Refusal('unreachable') } });
    typeMessage('Better');
    await pressButton('Send');
    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Better');
  });

  test('a text over the limit cannot be sent, and the limit is named', async () => {
    await renderThread();
    typeMessage('x'.repeat(4001));

    expect(screen.getByText('Use 4000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('an image over 10 MB is refused on the phone', async () => {
    const pickImage = async () => ({ base64: '', byteCount: 10 * 1024 * 1024 + 1 });
    await renderThread({ device: { imagePicker: { pickImage } } });
    await pressButton('Add a photo');
    await pressButton('Take photo');

    expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  });

  test('the draft returns after the offline explanation', async () => {
    await renderThread();
    typeMessage('Better');
    act(() => useConnectivityStore.setState({ isOnline: false }));
    expect(screen.getByText(/when you are back online/)).toBeOnTheScreen();

    act(() => useConnectivityStore.setState({ isOnline: true }));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Better');
  });
});

describe('access', () => {
  test('a former therapist’s thread has no composer', async () => {
    await renderThread({
      responses: {
        'messages.openThread': { ...OPENED_THREAD, readOnlyReason: 'recipientLeftTeam' },
      },
    });

    expect(screen.getByText(/no longer on your care team/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('a failed listener drops the messages before the server replies', async () => {
    const { responses } = await renderThread();
    responses['messages.openThread'] = () => new Promise(() => {});
    const handleError = onSnapshot.mock.lastCall.at(-1);

    act(() => handleError({ code: 'permission-denied' }));

    await waitFor(() => expect(screen.queryByText(MESSAGE.text)).toBeNull());
  });

  test('the open is renewed before it expires, without restarting the listeners', async () => {
    const { listInputs } = await renderThread({
      responses: {
        'messages.openThread': {
          ...OPENED_THREAD,
          messages: [{ ...MESSAGE, senderId: PATIENT.id }],
        },
      },
    });
    onSnapshot.mockClear();

    await advanceTime(THREAD_OPEN_MS / 2);

    expect(listInputs('openThread')).toHaveLength(2);
    expect(onSnapshot).not.toHaveBeenCalled();
  });
});
