import { fireEvent, screen } from '@testing-library/react-native';
import { listPlanChanges } from '../../functions/domain/plans/changes';
import PlanHistoryScreen from '../../src/screens/therapist/PlanHistoryScreen';
import { createPlan } from '../support/jest/plans';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const PLAN = createPlan({ exerciseIds: ['heel-slides'], endDate: '2027-02-14' });

const renderHistory = items =>
  renderScreen(PlanHistoryScreen, {
    user: { ...THERAPIST, timezone: 'America/Los_Angeles' },
    params: { patientId: PATIENT.id },
    responses: { 'plans.listPlanVersions': { items, nextCursor: null } },
  });

const editItem = fields => ({ items: [{ ...PLAN.items[0], ...fields }] });

test('explains an empty history', async () => {
  renderHistory([]);

  expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
});

test('shows plan dates unshifted in Los Angeles', async () => {
  renderHistory([PLAN]);
  fireEvent.press(await screen.findByRole('button', { name: 'View 1 exercise' }));

  expect(await screen.findByText('Feb 1, 2027 to Feb 14, 2027')).toBeOnTheScreen();
});

test.each([
  ['2 sets × 15 reps, hold 5 seconds (was 2 sets × 10 reps)', editItem({ reps: 15, holdSec: 5 })],
  ['Once a week (was twice a day)', editItem({ timesPerWeek: 1 })],
  ['Left side', editItem({ side: 'left' })],
  ['Note: Slowly.', editItem({ note: 'Slowly.' })],
  ['Removed Heel slides', { items: [] }],
  ['No kneeling.', { precautions: 'No kneeling.' }],
  ['Mar 1, 2027', { endDate: '2027-03-01' }],
])('describes a change as "%s"', async (expectedText, fields) => {
  renderHistory([{ ...PLAN, changes: listPlanChanges(PLAN, { ...PLAN, ...fields }) }]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
