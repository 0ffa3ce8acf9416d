import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import CaseloadScreen from '../../src/screens/therapist/CaseloadScreen';
import { renderScreen } from '../support/jest/renderScreen';
import { THERAPIST } from '../support/jest/users';

const createRow = (name, overrides) => ({
  id: name,
  name,
  status: 'active',
  hasDataConsent: true,
  adherencePercent: 80,
  newPlanDay: null,
  lastLogDate: '2027-02-25',
  daysSinceLastLog: 3,
  alertKinds: [],
  hasDropoutSign: false,
  ...overrides,
});

const PATIENTS = [
  createRow('José Rivera', { adherencePercent: 25, alertKinds: ['adherence'] }),
  createRow('Ann Bell'),
];

const createCaseload = (patients = PATIENTS) => ({
  patients,
  nextVisit: null,
  unsignedNoteCount: 2,
  unreadCount: 0,
});

const renderCaseload = (response = createCaseload(), options) =>
  renderScreen(CaseloadScreen, {
    user: THERAPIST,
    responses: { 'monitoring.getCaseload': response },
    routes: ['PatientDetail', 'UnsignedNotes'],
    ...options,
  });

test('a card reads out its alerts, adherence and last log, and opens the patient', async () => {
  const { getCurrentRoute } = renderCaseload();
  fireEvent.press(
    await screen.findByLabelText(
      'José Rivera. Low adherence. Adherence 25%. Last log Feb 25, 3 days ago',
    ),
  );
  expect(getCurrentRoute()).toMatchObject({
    name: 'PatientDetail',
    params: { patientId: PATIENTS[0].id },
  });
});

test('a search ignores accents', async () => {
  renderCaseload();
  fireEvent.changeText(await screen.findByLabelText('Search patients'), 'jose');
  expect(screen.getByText('José Rivera')).toBeOnTheScreen();
  expect(screen.queryByText('Ann Bell')).toBeNull();
});

test('the alert count filters the list', async () => {
  renderCaseload();
  fireEvent.press(await screen.findByLabelText('1 alert'));
  expect(screen.getByText('José Rivera')).toBeOnTheScreen();
  expect(screen.queryByText('Ann Bell')).toBeNull();
});

test('the unsigned count opens those notes', async () => {
  const { getCurrentRoute } = renderCaseload();
  fireEvent.press(await screen.findByLabelText('2 unsigned notes'));
  expect(getCurrentRoute().name).toBe('UnsignedNotes');
});

test('mounts only part of a caseload of 200', async () => {
  renderCaseload(
    createCaseload(Array.from({ length: 200 }, (_, index) => createRow(`Patient ${index}`))),
  );
  expect((await screen.findAllByText(/^Patient \d+$/)).length).toBeLessThanOrEqual(60);
});

test('says when no patient is assigned', async () => {
  renderCaseload(createCaseload([]));
  expect(await screen.findByText('No patients assigned yet')).toBeOnTheScreen();
});

test('offers Retry after a failure', async () => {
  renderCaseload(new Refusal('unknown'));
  expect(await screen.findByText('Retry')).toBeOnTheScreen();
});

test('says when it cannot load offline', async () => {
  renderCaseload(createCaseload(), { isOnline: false });
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
