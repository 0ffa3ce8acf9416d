import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Refusal } from '../../functions/domain/Refusal';
import { invalidateAllQueries } from '../../src/api/queryClient';
import PlanEditorScreen from '../../src/screens/therapist/PlanEditorScreen';
import { pressButton } from '../support/jest/interactions';
import { createPlan, PLAN_DATE } from '../support/jest/plans';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const FIRST_PLAN = createPlan();
const NEWER_PLAN = createPlan({ activePlan: FIRST_PLAN, exerciseIds: ['mini-squats'] });

const typePrecautions = text => fireEvent.changeText(screen.getByLabelText('Precautions'), text);

/** Returns the server's state, which a test may change while the editor is open. */
const renderEditor = async ({ plans = [FIRST_PLAN], patient = PATIENT, user = THERAPIST } = {}) => {
  const server = { plans, savePlan: jest.fn(() => NEWER_PLAN), endPlan: jest.fn() };
  renderScreen(PlanEditorScreen, {
    user,
    params: { patientId: patient.id },
    responses: {
      'plans.listActivePlans': () => ({ patient, today: PLAN_DATE, plans: server.plans }),
      'plans.savePlan': server.savePlan,
      'plans.endPlan': server.endPlan,
    },
  });
  await screen.findByText('Save plan');
  return server;
};

const submitStaleEdit = async () => {
  const server = await renderEditor();
  typePrecautions('No kneeling.');
  server.plans = [NEWER_PLAN];
  server.savePlan.mockRejectedValueOnce(new Refusal('planOutdated'));
  await pressButton('Save plan');
  return server;
};

test('an empty plan is refused with its reason', async () => {
  await renderEditor({ plans: [] });
  await pressButton('Save plan');

  expect(await screen.findByText('Add at least one exercise.')).toBeOnTheScreen();
});

test('a template fills in precautions in the patient’s language', async () => {
  await renderEditor({ plans: [], patient: { ...PATIENT, language: 'es' } });
  await pressButton(/Knee replacement/);

  expect(screen.getByDisplayValue(/Use el andador/)).toBeOnTheScreen();
});

test('Move down changes the saved order', async () => {
  const { savePlan } = await renderEditor();
  await pressButton('Move Heel slides down');
  await pressButton('Save plan');

  const [{ items }] = savePlan.mock.lastCall;
  expect(items.map(item => item.exerciseId)).toEqual(['ankle-pumps', 'heel-slides']);
});

test('going back with edits asks first', async () => {
  await renderEditor();
  typePrecautions('No kneeling.');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('switching discipline with edits asks first', async () => {
  await renderEditor({ user: { ...THERAPIST, disciplines: ['OT', 'PT'] } });
  await pressButton('Move Heel slides down');
  fireEvent.press(screen.getByRole('radio', { name: 'Occupational therapy' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a colleague’s plan is replaced after a confirmation', async () => {
  const { savePlan } = await renderEditor({ plans: [createPlan({ therapistId: 'colleague' })] });
  await pressButton('Save plan');
  await pressButton('Replace plan');

  expect(savePlan.mock.calls).toMatchObject([[{ isReplacementConfirmed: true }]]);
});

test('a plan is ended after a confirmation', async () => {
  const { endPlan } = await renderEditor();
  await pressButton('End plan');
  fireEvent.press(
    within(screen.getByLabelText('End this plan?')).getByRole('button', { name: 'End plan' }),
  );

  await waitFor(() => expect(endPlan.mock.calls).toMatchObject([[{ planId: FIRST_PLAN.id }]]));
});

describe('a newer version on the server', () => {
  test('replaces a form that has no edits', async () => {
    const server = await renderEditor();
    server.plans = [NEWER_PLAN];
    await act(invalidateAllQueries);

    expect(await screen.findByText('Mini squats')).toBeOnTheScreen();
  });

  test('is described after a stale save', async () => {
    await submitStaleEdit();

    expect(await screen.findByText('Added Mini squats')).toBeOnTheScreen();
  });

  test('can be followed by the kept edits', async () => {
    const { savePlan } = await submitStaleEdit();
    await pressButton('Save my version instead');

    expect(savePlan.mock.lastCall).toMatchObject([{ baseVersion: 2, precautions: 'No kneeling.' }]);
  });

  test('is loaded when the edits are discarded', async () => {
    await submitStaleEdit();
    await pressButton('Discard my edits');

    expect(await screen.findByText('Mini squats')).toBeOnTheScreen();
  });
});

describe('after a lost reply', () => {
  const submitWithLostReply = async () => {
    const { savePlan } = await renderEditor();
    savePlan.mockRejectedValueOnce(new Refusal('unreachable'));
    await pressButton('Save plan');
    await screen.findByText(/could not reach/);
    return savePlan;
  };
  const countClientIds = savePlan =>
    new Set(savePlan.mock.calls.map(([input]) => input.clientId)).size;

  test('a retry reuses the clientId', async () => {
    const savePlan = await submitWithLostReply();
    await pressButton('Save plan');

    expect(savePlan).toHaveBeenCalledTimes(2);
    expect(countClientIds(savePlan)).toBe(1);
  });

  test('a further edit gets a new clientId', async () => {
    const savePlan = await submitWithLostReply();
    typePrecautions('No kneeling.');
    await pressButton('Save plan');

    expect(countClientIds(savePlan)).toBe(2);
  });
});
