import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import { STARTER_EXERCISES } from '../../functions/domain/library';
import ExerciseScreen from '../../src/screens/patient/ExerciseScreen';
import ExercisesScreen from '../../src/screens/patient/ExercisesScreen';
import LogExerciseScreen from '../../src/screens/patient/LogExerciseScreen';
import LogHistoryScreen from '../../src/screens/patient/LogHistoryScreen';
import PatientHomeScreen from '../../src/screens/patient/PatientHomeScreen';
import WorkoutScreen from '../../src/screens/patient/WorkoutScreen';
import { useConnectivityStore } from '../../src/store/connectivityStore';
import { useLogQueueStore } from '../../src/store/logQueueStore';
import { pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT } from '../support/jest/users';

const { text } = STARTER_EXERCISES.find(({ id }) => id === 'heel-slides');
const PLAN = {
  id: 'plan',
  discipline: 'PT',
  therapistId: 'therapist-1',
  effectiveFrom: '2020-01-01',
  effectiveTo: null,
  precautions: 'Use your walker.',
  imageIds: [],
  items: [
    {
      id: 'item',
      exerciseId: 'heel-slides',
      exercise: { text, drawingId: null, imageId: null },
      sets: 2,
      reps: 10,
      holdSec: null,
      timesPerWeek: 7,
      side: null,
      note: '',
      firstPrescribedDate: '2020-01-01',
    },
  ],
};
const HOME = {
  timezone: PATIENT.timezone,
  plans: [PLAN],
  recentLogs: [],
  nextVisit: null,
  latestCheckIn: null,
  unreadCount: 0,
};
const QUEUE_ENTRY = {
  log: { clientId: 'log', loggedAt: Date.now(), setsDone: 2, pain: 3, difficulty: 2 },
  exerciseId: 'heel-slides',
  discipline: 'PT',
  title: { en: 'Heel slides' },
  status: 'queued',
};

const renderWithHome = (Screen, { home = HOME, ...options } = {}) =>
  renderScreen(Screen, {
    params: { discipline: 'PT', exerciseId: 'heel-slides' },
    responses: { 'home.getHome': home },
    ...options,
  });

const submitLog = async pain => {
  fireEvent.press(await screen.findByRole('radio', { name: pain }));
  fireEvent.press(screen.getAllByRole('radio', { name: '2' })[1]);
  await pressButton('Save');
};

beforeEach(() => useLogQueueStore.setState({ userId: PATIENT.id, entries: [] }));

test('Home counts a log that is still queued', async () => {
  useLogQueueStore.setState({ entries: [QUEUE_ENTRY] });
  renderWithHome(PatientHomeScreen);
  expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
});

describe('Home with seven exercises due', () => {
  const otherItems = STARTER_EXERCISES.slice(-6).map(exercise => ({
    ...PLAN.items[0],
    id: exercise.id,
    exerciseId: exercise.id,
    exercise: { text: exercise.text, drawingId: null, imageId: null },
  }));
  const home = { ...HOME, plans: [{ ...PLAN, items: [...PLAN.items, ...otherItems] }] };

  test('lists the remaining exercises in place of a finished one', async () => {
    useLogQueueStore.setState({ entries: [QUEUE_ENTRY] });
    renderWithHome(PatientHomeScreen, { home });
    expect(await screen.findAllByRole('button', { name: /^Log / })).toHaveLength(6);
    expect(screen.queryByText('Heel slides')).toBeNull();
  });

  test('leads to the full list', async () => {
    const { getCurrentRoute } = renderWithHome(PatientHomeScreen, { home, routes: ['Exercises'] });
    await pressButton('See all 7 exercises');
    expect(getCurrentRoute().name).toBe('Exercises');
  });
});

test('Home shows a log that the server refused', async () => {
  useLogQueueStore.setState({
    entries: [{ ...QUEUE_ENTRY, status: 'refused', reason: 'logInvalid' }],
  });
  renderWithHome(PatientHomeScreen);
  await screen.findByText('0 of 1 done');
  expect(screen.getByText(/was not accepted/)).toBeOnTheScreen();
});

test('Home offers Retry when the server is unreachable', async () => {
  renderWithHome(PatientHomeScreen, { home: new Refusal('unreachable') });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Exercises lists a later day’s exercises on a tap', async () => {
  renderWithHome(ExercisesScreen);
  await pressButton(/Tomorrow/);
  expect(screen.getAllByText('Heel slides')).toHaveLength(2);
});

test('the exercise screen reads its steps aloud', async () => {
  const { device } = renderWithHome(ExerciseScreen);
  await pressButton('Read aloud');
  await screen.findByRole('button', { name: 'Read aloud' });
  expect(device.speech.speak.mock.calls[0][0]).toContain(text.en.steps[0]);
});

test('the exercise screen reads the dose and side aloud', async () => {
  const home = { ...HOME, plans: [{ ...PLAN, items: [{ ...PLAN.items[0], side: 'right' }] }] };
  const { device } = renderWithHome(ExerciseScreen, { home });
  await pressButton('Read aloud');
  await screen.findByRole('button', { name: 'Read aloud' });
  expect(device.speech.speak.mock.calls[0][0]).toContain('10 reps. Right side.');
});

test('the log form preselects no pain or difficulty', async () => {
  renderWithHome(LogExerciseScreen);
  await pressButton('Save');
  expect(await screen.findAllByText('Choose a number.')).toHaveLength(2);
});

test('a log with pain 7 leads to messaging the therapist', async () => {
  renderWithHome(LogExerciseScreen);
  await submitLog('7');
  expect(await screen.findByRole('button', { name: 'Message your therapist' })).toBeOnTheScreen();
});

test('a failed write to the phone is shown and keeps the form', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  renderWithHome(LogExerciseScreen);
  await submitLog('6');
  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('radio', { name: '6' })).toBeChecked();
});

test('the log form is withheld without data consent', async () => {
  renderWithHome(LogExerciseScreen, { user: { ...PATIENT, consentData: null } });
  expect(await screen.findByText('Logging is off')).toBeOnTheScreen();
});

test('the history marks a log that is not uploaded', async () => {
  useLogQueueStore.setState({ entries: [QUEUE_ENTRY] });
  renderWithHome(LogHistoryScreen, { isOnline: false });
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('the workout pauses when the app goes to the background', async () => {
  renderWithHome(WorkoutScreen);
  await pressButton('I’m ready');
  act(() => useConnectivityStore.setState({ isForeground: false }));
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
