import { buildSeries, describeSeries } from '../../../functions/domain/outcomes/series';
import { summarizePeriodOutcomes } from '../../../functions/domain/records/outcomes';
import { listPlanEvents } from '../../../functions/domain/records/planEvents';
import { reportSchema, resolveReportPeriod } from '../../../functions/domain/records/report';

describe('reportSchema', () => {
  const validateInput = fields =>
    reportSchema.validate({ patientId: 'p1', language: 'en', range: 'custom', ...fields });

  test('casts typed dates', async () => {
    await expect(
      validateInput({ fromDate: '2/1/2027', toDate: '5 de marzo de 2027' }),
    ).resolves.toMatchObject({
      fromDate: '2027-02-01',
      toDate: '2027-03-05',
    });
  });

  test('ignores half-typed dates once a preset range is chosen', async () => {
    await expect(validateInput({ range: 'all', fromDate: '2/', toDate: '' })).resolves.toEqual({
      patientId: 'p1',
      language: 'en',
      range: 'all',
    });
  });

  test.each([
    ['', '2027-03-05', 'required'],
    ['2/30/2027', '2027-03-05', 'invalidDate'],
    ['2027-03-06', '2027-03-05', 'reportDatesReversed'],
  ])('refuses "%s" to "%s" as %s', async (fromDate, toDate, reason) => {
    await expect(validateInput({ fromDate, toDate })).rejects.toMatchObject({
      errors: [{ reason }],
    });
  });
});

describe('resolveReportPeriod', () => {
  const resolvePeriod = input =>
    resolveReportPeriod(input, { firstDate: '2027-02-10', today: '2027-04-07' });

  test.each([
    ['fourWeeks', '2027-03-15'],
    ['twelveWeeks', '2027-02-10'],
    ['all', '2027-02-10'],
  ])('starts %s on %s', (range, fromDate) => {
    expect(resolvePeriod({ range })).toEqual({ fromDate, toDate: '2027-04-07' });
  });

  test('ends a custom period no later than today', () => {
    expect(
      resolvePeriod({ range: 'custom', fromDate: '2027-04-01', toDate: '2027-04-30' }),
    ).toEqual({
      fromDate: '2027-04-01',
      toDate: '2027-04-07',
    });
  });

  test.each([
    ['2027-04-08', '2027-04-30', 'reportInFuture'],
    ['2027-01-01', '2027-02-09', 'reportBeforeCare'],
  ])('refuses %s to %s as %s', (fromDate, toDate, reason) => {
    expect(() => resolvePeriod({ range: 'custom', fromDate, toDate })).toThrow(
      expect.objectContaining({ reason }),
    );
  });
});

describe('summarizePeriodOutcomes', () => {
  const scoresByDate = { '2027-01-10': 20, '2027-02-10': 25, '2027-03-10': 40 };
  const series = describeSeries(
    buildSeries(
      Object.entries(scoresByDate).map(([date, score]) => ({
        id: date,
        instrument: 'lefs',
        date,
        score,
      })),
    ),
  );
  const summarizeMonth = month =>
    summarizePeriodOutcomes([series], { fromDate: `2027-${month}-01`, toDate: `2027-${month}-28` });

  test('compares with a baseline from before the period', () => {
    expect(summarizeMonth('03')).toMatchObject([
      { change: { difference: 20, isMeaningful: true } },
    ]);
  });

  test('ignores scores after the period', () => {
    expect(summarizeMonth('02')).toMatchObject([
      { latest: { score: 25 }, change: { difference: 5 } },
    ]);
  });

  test('reports no change when the period has only the baseline', () => {
    expect(summarizeMonth('01')).toMatchObject([{ change: null }]);
  });

  test('omits a measure with no score in the period', () => {
    expect(summarizeMonth('04')).toEqual([]);
  });
});

describe('listPlanEvents', () => {
  const createdAt = Date.parse('2027-02-02T03:00:00Z');
  const listEventDates = plan =>
    listPlanEvents([{ createdAt, ...plan }], 'America/Los_Angeles').map(({ kind, date }) => [
      kind,
      date,
    ]);

  test('dates a save in the patient’s zone', () => {
    expect(listEventDates({ status: 'active', effectiveTo: null })).toEqual([
      ['saved', '2027-02-01'],
    ]);
  });

  test('never dates an end before its save', () => {
    expect(listEventDates({ status: 'ended', effectiveTo: '2027-01-31' })).toEqual([
      ['saved', '2027-02-01'],
      ['ended', '2027-02-01'],
    ]);
  });
});
