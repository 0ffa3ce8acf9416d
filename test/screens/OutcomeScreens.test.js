import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSeries, describeSeries } from '../../functions/domain/outcomes/series';
import { Refusal } from '../../functions/domain/Refusal';
import SelfReportScreen from '../../src/screens/patient/SelfReportScreen';
import RecordOutcomeScreen from '../../src/screens/therapist/RecordOutcomeScreen';
import { fillField, pressButton } from '../support/jest/interactions';
import { renderScreen } from '../support/jest/renderScreen';
import { PATIENT, THERAPIST } from '../support/jest/users';

const OUTCOME = {
  id: 'outcome-1',
  patientId: PATIENT.id,
  instrument: 'nprs',
  score: 7,
  date: '2027-01-05',
  recordedBy: PATIENT.id,
  isBaseline: true,
  isError: false,
};

describe('RecordOutcomeScreen', () => {
  const renderForm = async measureName => {
    const recordOutcome = jest.fn(() => OUTCOME);
    renderScreen(RecordOutcomeScreen, {
      user: THERAPIST,
      params: { patientId: PATIENT.id },
      responses: {
        'assessments.getOutcomeMeasures': {
          patientName: PATIENT.name,
          today: '2027-02-09',
          seriesList: [describeSeries(buildSeries([OUTCOME]))],
        },
        'assessments.recordOutcome': recordOutcome,
      },
    });
    fireEvent.press(await screen.findByText(measureName));
    return recordOutcome;
  };

  test('previews the change from the baseline', async () => {
    await renderForm('Pain rating (NPRS)');

    await fillField('Score', '4');

    expect(screen.getByText('3 better than baseline')).toBeOnTheScreen();
  });

  test('names the range when a score is outside it', async () => {
    await renderForm('Berg Balance');
    await fillField('Score', '57');

    await pressButton('Save');

    expect(await screen.findByText('Enter a number from 0 to 56.')).toBeOnTheScreen();
  });

  test('saves under a new clientId after the server reports an earlier entry', async () => {
    const recordOutcome = await renderForm('Berg Balance');
    recordOutcome.mockRejectedValueOnce(new Refusal('outcomeExists'));
    await fillField('Score', '41');
    await pressButton('Save');
    await screen.findByText(/earlier entry was saved/);

    await pressButton('Save');

    const [[firstInput], [secondInput]] = recordOutcome.mock.calls;
    expect(secondInput.clientId).not.toBe(firstInput.clientId);
  });

  test('saves a custom measure', async () => {
    const recordOutcome = await renderForm('A measure of your own');
    await fillField('Measure name', ' Grip strength ');
    await fillField('Unit', 'kg');
    await fillField('Score', '21,5');

    await pressButton('Save');

    expect(recordOutcome.mock.calls[0][0]).toMatchObject({
      customMeasure: { name: 'Grip strength', unit: 'kg', betterDirection: 'higher' },
      score: 21.5,
      date: '2027-02-09',
    });
  });
});

describe('SelfReportScreen', () => {
  const renderScores = () => {
    const sendMutation = jest.fn(() => OUTCOME);
    renderScreen(SelfReportScreen, {
      responses: {
        'assessments.listOutcomes': {
          items: [OUTCOME],
          nextCursor: null,
          activityNames: ['Stairs'],
        },
        'assessments.selfReportOutcome': sendMutation,
        'assessments.markOutcomeError': sendMutation,
      },
    });
    return sendMutation;
  };

  test.each([
    ['Rate your pain', { instrument: 'nprs', score: 4 }],
    ['Rate your activities', { instrument: 'psfs', activities: [{ name: 'Stairs', score: 4 }] }],
  ])('"%s" saves %j', async (title, expectedInput) => {
    const sendMutation = renderScores();
    fireEvent.press(await screen.findByText(title));
    fireEvent.press(await screen.findByLabelText('4'));

    await pressButton('Save');

    expect(sendMutation.mock.calls[0][0]).toMatchObject(expectedInput);
  });

  test('marks a score as an error after a confirmation', async () => {
    const sendMutation = renderScores();
    await pressButton('Mark as error: Pain rating (NPRS), 7');

    fireEvent.press(await screen.findByLabelText('Mark as error'));

    await waitFor(() => expect(sendMutation).toHaveBeenCalledWith({ outcomeId: OUTCOME.id }));
  });
});
