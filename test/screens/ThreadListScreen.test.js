import MessageTherapistButton from '../../src/components/message/MessageTherapistButton';
import ChooseRecipientScreen from '../../src/screens/therapist/ChooseRecipientScreen';
import ThreadListScreen from '../../src/screens/ThreadListScreen';
import { pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const PARTIES = { patientId: PATIENT.id, therapistId: THERAPIST.id };
const THREAD_ROUTE = { name: 'Thread', params: PARTIES };

test('a patient with no therapist is led to booking', async () => {
  const { getCurrentRoute } = renderScreen(ThreadListScreen, {
    responses: { 'messages.listThreads': { items: [], nextCursor: null } },
    routes: ['Booking'],
  });
  await pressButton('Book a visit');

  expect(getCurrentRoute().name).toBe('Booking');
});

test('an unread row opens its thread', async () => {
  const row = {
    ...PARTIES,
    id: 'thread',
    name: PATIENT.name,
    isAssigned: true,
    lastMessageAt: Date.UTC(2027, 0, 4, 15),
    preview: { senderId: PATIENT.id, text: 'Hello' },
    unreadCount: 2,
  };
  const { getCurrentRoute } = renderScreen(ThreadListScreen, {
    user: THERAPIST,
    responses: { 'messages.listThreads': { items: [row], nextCursor: null } },
    routes: ['Thread'],
  });
  await pressButton(/Pat Lee, 2 unread/);

  expect(getCurrentRoute()).toMatchObject(THREAD_ROUTE);
});

test('a therapist starts a thread with a patient of the caseload', async () => {
  const { getCurrentRoute } = renderScreen(ChooseRecipientScreen, {
    user: THERAPIST,
    responses: { 'monitoring.getCaseload': { patients: [PATIENT] } },
    routes: ['Thread'],
  });
  await pressButton(/Pat Lee/);

  expect(getCurrentRoute()).toMatchObject(THREAD_ROUTE);
});

test('"Message your therapist" opens the thread of the only therapist', async () => {
  const { getCurrentRoute } = renderScreen(() => <MessageTherapistButton />, {
    routes: ['Thread'],
  });
  await pressButton('Message your therapist');

  expect(getCurrentRoute()).toMatchObject(THREAD_ROUTE);
});
