import { recordOutcome, selfReportOutcome } from '../../../dev/clinic/assessments.js';
import { MAX_SERIES_COUNT } from '../../../functions/domain/outcomes/series.js';
import { getOutcomeSeries } from '../../../functions/src/assessments/outcomeSeries.js';
import { setUpCareTeam } from './setup.js';

let clinic, patient, therapist;

beforeEach(async () => {
  ({ clinic, patient, therapist } = await setUpCareTeam());
});

const recordLefs = (date, score, input) =>
  recordOutcome(clinic, therapist, patient, { instrument: 'lefs', date, score, ...input });
const recordCustom = (name, unit) =>
  recordOutcome(clinic, therapist, patient, {
    instrument: 'custom',
    customMeasure: { name, unit, betterDirection: 'higher' },
    score: 20,
  });
const markError = (user, { id }) =>
  clinic.call(user, 'assessments.markOutcomeError', { outcomeId: id });
const readSeries = () => clinic.runTransaction(context => getOutcomeSeries(context, patient.id));
const listOutcomes = () =>
  clinic.call(therapist, 'assessments.listOutcomes', { patientId: patient.id });
const listBaselineScores = async () => {
  const outcomes = await clinic.listRecords('outcomes', { isBaseline: true });
  return outcomes.map(outcome => outcome.score);
};

describe('recordOutcome', () => {
  test('makes the first score the baseline', async () => {
    await recordLefs('2027-01-05', 30);
    await recordLefs('2027-02-05', 41);

    expect(await listBaselineScores()).toEqual([30]);
  });

  test('moves the baseline when asked', async () => {
    await recordLefs('2027-01-05', 30);
    await recordLefs('2027-02-05', 41, { isBaseline: true });

    expect(await listBaselineScores()).toEqual([41]);
  });

  test('adds one point for a repeated clientId', async () => {
    await recordLefs('2027-02-05', 41, { clientId: 'outcome-1' });
    await recordLefs('2027-02-05', 41, { clientId: 'outcome-1' });

    expect(await readSeries()).toMatchObject([{ points: [{ date: '2027-02-05', score: 41 }] }]);
  });

  test.each([
    ['2027-02-10', 'outcomeInFuture'],
    ['1927-02-09', 'outcomeBeforeBirth'],
  ])('refuses the date %s as %s', async (date, expectedReason) => {
    await expect(recordLefs(date, 40)).rejects.toThrow(expectedReason);
  });

  test('joins custom measures that differ only in case and spacing', async () => {
    await recordCustom('Grip strength', 'kg');
    await recordCustom(' grip  STRENGTH', 'KG');

    expect(await readSeries()).toHaveLength(1);
  });

  test('refuses a measure beyond the limit', async () => {
    for (let index = 0; index < MAX_SERIES_COUNT; index += 1)
      await recordCustom(`Measure ${index}`, 'kg');

    await expect(recordLefs('2027-02-05', 41)).rejects.toThrow('tooManyMeasures');
  });
});

describe('selfReportOutcome', () => {
  const ACTIVITY_REPORT = {
    instrument: 'psfs',
    activities: [
      { name: 'Stairs', score: 3 },
      { name: 'Gardening', score: 6 },
    ],
  };

  test('scores activities by their mean', async () => {
    expect(await selfReportOutcome(clinic, patient, ACTIVITY_REPORT)).toMatchObject({ score: 4.5 });
  });

  test('keeps the activity names for the next report', async () => {
    await selfReportOutcome(clinic, patient, ACTIVITY_REPORT);

    expect((await listOutcomes()).activityNames).toEqual(['Stairs', 'Gardening']);
  });

  test("dates an evening report in the patient's time zone", async () => {
    clinic.setNow('2027-02-10T03:00:00Z');

    const outcome = await selfReportOutcome(clinic, patient, { instrument: 'nprs', score: 0 });

    expect(outcome.date).toBe('2027-02-09');
  });

  test('refuses an instrument that a therapist must score', async () => {
    await expect(
      selfReportOutcome(clinic, patient, { instrument: 'berg', score: 5 }),
    ).rejects.toThrow('invalidChoice');
  });
});

describe('markOutcomeError', () => {
  test('keeps the outcome in the list', async () => {
    await markError(therapist, await recordLefs('2027-01-05', 30));

    expect((await listOutcomes()).items).toMatchObject([
      { score: 30, isError: true, errorMarkedBy: therapist.id },
    ]);
  });

  test('removes a measure that has no other score', async () => {
    await markError(therapist, await recordLefs('2027-01-05', 30));

    expect(await readSeries()).toEqual([]);
  });

  test('removes the score from its series', async () => {
    await recordLefs('2027-01-05', 30);
    await markError(therapist, await recordLefs('2027-02-05', 4));

    expect(await readSeries()).toMatchObject([{ points: [{ score: 30 }], change: null }]);
  });

  test('passes the baseline to the earliest remaining score', async () => {
    const baseline = await recordLefs('2027-01-05', 3);
    await recordLefs('2027-02-05', 41);
    await recordLefs('2027-01-20', 35);

    await markError(therapist, baseline);

    expect(await listBaselineScores()).toEqual([35]);
  });

  test("refuses a patient who marks a therapist's score", async () => {
    await expect(markError(patient, await recordLefs('2027-01-05', 30))).rejects.toThrow(
      'accessDenied',
    );
  });
});

test('listOutcomes gives each later score its change from the baseline', async () => {
  await recordLefs('2027-01-05', 30);
  await recordLefs('2027-02-05', 41);

  const { items } = await listOutcomes();

  expect(items.map(item => item.change)).toEqual([
    { difference: 11, direction: 'better', isMeaningful: true },
    null,
  ]);
});

test('getOutcomeMeasures lists the measures in use', async () => {
  await recordLefs('2027-01-05', 30);

  const result = await clinic.call(therapist, 'assessments.getOutcomeMeasures', {
    patientId: patient.id,
  });

  expect(result).toMatchObject({
    today: '2027-02-09',
    seriesList: [{ id: 'lefs', latest: { score: 30 } }],
  });
});

test('a changed score under a used clientId is refused', async () => {
  await recordLefs('2027-01-05', 14, { clientId: 'outcome-1' });
  await expect(recordLefs('2027-01-05', 41, { clientId: 'outcome-1' })).rejects.toThrow(
    'outcomeExists',
  );
});
