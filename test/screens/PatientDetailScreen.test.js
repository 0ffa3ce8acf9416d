import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import { getTherapistOverview } from '../../functions/domain/monitoring/overview';
import PatientDetailScreen from '../../src/screens/therapist/PatientDetailScreen';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';
import {
  createDailyLogs,
  createHistory,
  createViewer,
  ROLLING_WINDOW,
} from '../unit/monitoring/builders';

const LOGS = createDailyLogs(1, 0, { pain: 8, note: 'Sharp pain' });
const DETAIL = {
  patient: PATIENT,
  alerts: [
    {
      id: 'alert-1',
      kind: 'pain',
      revision: 3,
      deletedLogIds: [],
      evidence: [{ id: 'pair-1', logs: LOGS }],
    },
  ],
  adherenceAlerts: [],
  overview: {
    ...getTherapistOverview(createHistory(LOGS), createViewer(THERAPIST.id), ROLLING_WINDOW),
    outcomes: [],
  },
};

const renderDetail = responses =>
  renderScreen(PatientDetailScreen, {
    user: THERAPIST,
    params: { patientId: PATIENT.id },
    routes: ['PlanEditor', 'Thread', 'RecordOutcome', 'Booking', 'PlanHistory'],
    responses: {
      'monitoring.getPatientDetail': DETAIL,
      'monitoring.reviewAlert': { hasNewEvidence: false },
      ...responses,
    },
  });

test.each([
  ['Edit plan', 'PlanEditor'],
  ['Message', 'Thread'],
  ['Record outcome', 'RecordOutcome'],
  ['Book visit', 'Booking'],
  ['Plan history', 'PlanHistory'],
])('%s opens %s for the patient', async (label, name) => {
  const { getCurrentRoute } = renderDetail();
  fireEvent.press(await screen.findByLabelText(label));
  expect(getCurrentRoute()).toMatchObject({ name, params: { patientId: PATIENT.id } });
});

test('one tap reviews the revision of the alert that is on screen', async () => {
  const { callAction } = renderDetail();
  fireEvent.press(await screen.findByText('Mark reviewed'));
  await screen.findByText('Alert marked as reviewed');
  expect(callAction).toHaveBeenCalledWith(
    'monitoring.reviewAlert',
    { alertId: 'alert-1', revision: 3 },
    expect.anything(),
  );
});

test('a failed review says so and keeps the evidence', async () => {
  renderDetail({ 'monitoring.reviewAlert': new Refusal('unreachable') });
  fireEvent.press(await screen.findByText('Mark reviewed'));
  expect(await screen.findByText(/could not reach/)).toBeOnTheScreen();
  expect(screen.getByText('Pain 8 and 8')).toBeOnTheScreen();
});

test('a suggestion shows its figures and leads to the editor', async () => {
  const { getCurrentRoute } = renderDetail();
  fireEvent.press(await screen.findByText('Heel slides: pain 8, difficulty 3'));
  expect(getCurrentRoute().name).toBe('PlanEditor');
});

test('the Logs section lists the logs with their notes', async () => {
  renderDetail({ 'monitoring.listLogs': { items: LOGS, nextCursor: null } });
  fireEvent.press(await screen.findByLabelText('Logs'));
  expect(await screen.findAllByText('Sharp pain')).toHaveLength(2);
});

test('shows a withdrawn consent', async () => {
  renderDetail({
    'monitoring.getPatientDetail': { ...DETAIL, patient: { ...PATIENT, consentData: null } },
  });
  expect(await screen.findByText('Data consent withdrawn')).toBeOnTheScreen();
});

test('hides a cached chart once access is denied', async () => {
  const getDetail = jest
    .fn()
    .mockResolvedValueOnce(DETAIL)
    .mockRejectedValue(new Refusal('accessDenied'));
  renderDetail({ 'monitoring.getPatientDetail': getDetail });
  fireEvent.press(await screen.findByText('Mark reviewed'));
  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  expect(screen.queryByText(PATIENT.name)).toBeNull();
});
