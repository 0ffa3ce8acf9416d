import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Platform } from 'react-native';
import { LOW_RISK_ANSWERS } from '../../dev/clinic/assessments';
import { Refusal } from '../../functions/domain/Refusal';
import CheckInResultScreen from '../../src/screens/CheckInResultScreen';
import CheckInQuestionsScreen from '../../src/screens/patient/CheckInQuestionsScreen';
import CheckInScreen from '../../src/screens/patient/CheckInScreen';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const NONE = 'None of these';

const CHECK_IN = {
  id: 'check-in-1',
  patientId: PATIENT.id,
  patientName: PATIENT.name,
  answers: LOW_RISK_ANSWERS,
  note: 'Stairs are easier.',
  language: 'en',
  status: 'done',
  attemptCount: 1,
  summary: 'A steady week.',
  risk: 'low',
  minimumRisk: 'low',
  riskRuleIds: [],
  focusAreas: ['strength'],
  reviewedAt: null,
  createdAt: Date.parse('2027-02-09T15:00:00Z'),
};

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

const answerQuestions = labels =>
  labels.forEach(label => {
    fireEvent.press(screen.getByLabelText(label));
    pressButton('Next');
  });

describe('CheckInScreen', () => {
  test('opens a past check-in', async () => {
    const { getCurrentRoute } = renderScreen(CheckInScreen, {
      routes: ['CheckInResult'],
      responses: { 'assessments.listCheckIns': { items: [CHECK_IN], nextCursor: null } },
    });

    fireEvent.press(await screen.findByText('A steady week.'));

    expect(getCurrentRoute().params).toEqual({ checkInId: CHECK_IN.id });
  });

  test.each([
    [{ therapistIds: [] }, 'Book a visit', 'Booking'],
    [{ consentData: null }, 'Review consents', 'Consents'],
  ])('for a patient with %j offers "%s"', (overrides, label, expectedRoute) => {
    const { getCurrentRoute } = renderScreen(CheckInScreen, {
      user: { ...PATIENT, ...overrides },
      routes: [expectedRoute],
    });

    pressButton(label);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });

  test('can be started offline', () => {
    renderScreen(CheckInScreen, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Start check-in' })).toBeEnabled();
  });
});

describe('CheckInQuestionsScreen', () => {
  const ALL_ANSWERS = [NONE, NONE, 'No', '2', NONE, 'Better', 'Not hard', NONE];

  test('does not let a warning-sign question be skipped', () => {
    renderScreen(CheckInQuestionsScreen);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('keeps an answer after going back', () => {
    renderScreen(CheckInQuestionsScreen);
    answerQuestions([NONE]);

    pressButton('Back');

    expect(screen.getByRole('checkbox', { name: NONE })).toBeChecked();
  });

  test("returns to the previous question on Android's back button", () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderScreen(CheckInQuestionsScreen);
    answerQuestions([NONE]);
    const [, handleBackPress] = addListener.mock.lastCall;
    platform.restore();

    act(() => {
      handleBackPress();
    });

    expect(screen.getByText('Question 1 of 9')).toBeOnTheScreen();
  });

  test('reads the question and its options aloud', async () => {
    const { device } = renderScreen(CheckInQuestionsScreen);
    answerQuestions([NONE, NONE]);

    pressButton('Read aloud');

    await waitFor(() =>
      expect(device.speech.speak).toHaveBeenCalledWith(
        'Have you had thoughts of suicide, or of hurting yourself? No. Yes.',
        { language: 'en' },
      ),
    );
  });

  test('dials 988 from the self-harm advice while offline', () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    renderScreen(CheckInQuestionsScreen, { isOnline: false });
    answerQuestions([NONE, NONE, 'Yes']);

    pressButton('Call 988');

    expect(openUrl).toHaveBeenCalledWith('tel:988');
  });

  test('says so when the alert could not be confirmed', async () => {
    renderScreen(CheckInQuestionsScreen, {
      responses: { 'assessments.reportWarningSigns': new Refusal('unreachable') },
    });

    answerQuestions(['Choking']);

    expect(await screen.findByText(/may not have been told/)).toBeOnTheScreen();
  });

  test('submits the answers with no typing', async () => {
    const submit = jest.fn(() => CHECK_IN);
    const { getCurrentRoute } = renderScreen(CheckInQuestionsScreen, {
      routes: ['CheckInResult'],
      responses: { 'assessments.submitCheckIn': submit },
    });
    answerQuestions(ALL_ANSWERS);

    pressButton('Send check-in');

    await waitFor(() => expect(getCurrentRoute().name).toBe('CheckInResult'));
    expect(submit.mock.calls[0][0].answers).toEqual({ ...LOW_RISK_ANSWERS, mobility: 'easy' });
  });

  test('keeps the note when sending fails', async () => {
    renderScreen(CheckInQuestionsScreen, {
      responses: { 'assessments.submitCheckIn': new Refusal('tooManyCheckIns', { limit: 10 }) },
    });
    answerQuestions(ALL_ANSWERS);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Stairs are easier.');

    pressButton('Send check-in');

    await screen.findByText(/10 check-ins a day/);
    expect(screen.getByDisplayValue('Stairs are easier.')).toBeOnTheScreen();
  });
});

describe('CheckInResultScreen', () => {
  /** `changes` maps an action name to the fields that it changes on the server. */
  const renderResult = (overrides, { user, changes = {} } = {}) => {
    const checkIn = { ...CHECK_IN, ...overrides };
    const mutationResponses = Object.entries(changes).map(([name, fields]) => [
      name,
      () => Object.assign(checkIn, fields),
    ]);
    return renderScreen(CheckInResultScreen, {
      user,
      params: { checkInId: checkIn.id },
      responses: {
        'assessments.getCheckIn': () => ({ ...checkIn }),
        ...Object.fromEntries(mutationResponses),
      },
    });
  };
  const successfulAnalysis = { 'assessments.analyzeCheckIn': { status: 'done', attemptCount: 1 } };

  test.each(['done', 'pending', 'failed'])(
    "says that a %s result is for the therapist's review",
    async status => {
      renderResult({ status, failureReason: 'timeout' });

      expect(await screen.findByText(/for your therapist’s review/)).toBeOnTheScreen();
    },
  );

  test('starts the analysis of a new check-in', async () => {
    renderResult({ status: 'pending', attemptCount: 0 }, { changes: successfulAnalysis });

    expect(await screen.findByText('Building strength')).toBeOnTheScreen();
  });

  test('retries a failed check-in', async () => {
    renderResult({ status: 'failed', failureReason: 'timeout' }, { changes: successfulAnalysis });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('A steady week.')).toBeOnTheScreen();
  });

  test('shows the therapist which advice a warning sign gave', async () => {
    renderResult(
      { answers: { ...LOW_RISK_ANSWERS, emergencySigns: ['chest'] } },
      { user: THERAPIST },
    );

    expect(await screen.findByText('The app advised: “Call 911 now”.')).toBeOnTheScreen();
  });

  test('lets the therapist mark it as reviewed', async () => {
    const review = { reviewedAt: CHECK_IN.createdAt, reviewerName: THERAPIST.name };
    renderResult({}, { user: THERAPIST, changes: { 'assessments.reviewCheckIn': review } });

    fireEvent.press(await screen.findByRole('button', { name: 'Mark reviewed' }));

    expect(await screen.findByText(/Reviewed by Dana Ruiz/)).toBeOnTheScreen();
  });
});
