import { calculateAdherence, getNewPlanDay } from '../../../functions/domain/monitoring/adherence';
import { getTherapistOverview } from '../../../functions/domain/monitoring/overview';
import {
  getMeanAdherence,
  getPlanChanges,
  getWeeklySeries,
} from '../../../functions/domain/monitoring/series';
import {
  createDailyLogs,
  createHistory,
  createLog,
  createPlan,
  createViewer,
  ROLLING_WINDOW,
  TODAY,
} from './builders';

describe('calculateAdherence', () => {
  test.each([
    [1, 4, 25],
    [2, 3, 67],
    [9, 4, 100],
    [0, 4, 0],
    [62, 125, 49],
  ])('%i of %i is %i%%', (doneCount, timesPerWeek, expectedPercent) => {
    const logs = Array.from({ length: doneCount }, () => createLog());
    const history = createHistory(logs, [createPlan({ timesPerWeek })]);
    expect(calculateAdherence(history, ROLLING_WINDOW.dates).percent).toBe(expectedPercent);
  });

  test('no plan is not 0%', () => {
    expect(calculateAdherence(createHistory([], []), ROLLING_WINDOW.dates).percent).toBeNull();
  });
});

describe('getNewPlanDay', () => {
  test.each([
    ['2027-03-01', null],
    ['2027-02-28', 1],
    ['2027-02-22', 7],
    ['2027-02-21', null],
  ])('a plan from %s gives %s', (effectiveFrom, expectedDay) => {
    expect(getNewPlanDay(createHistory([], [createPlan({ effectiveFrom })]), ROLLING_WINDOW)).toBe(
      expectedDay,
    );
  });

  test('an edit does not make a plan new', () => {
    const plans = [
      createPlan({ effectiveTo: '2027-02-27' }),
      createPlan({ id: 'plan-2', version: 2, effectiveFrom: TODAY }),
    ];
    expect(getNewPlanDay(createHistory([], plans), ROLLING_WINDOW)).toBeNull();
  });
});

describe('weekly series', () => {
  test('marks the current week and partly covered weeks as partial', () => {
    const weeks = getWeeklySeries(
      createHistory([], [createPlan({ effectiveFrom: '2027-02-10' })]),
      TODAY,
    );
    expect(weeks.map(week => week.isPartial)).toEqual([true, false, true]);
  });

  test('has no figure for the weeks after a plan ended', () => {
    const history = createHistory(createDailyLogs(27, 21), [
      createPlan({ effectiveTo: '2027-02-14' }),
    ]);
    expect(getWeeklySeries(history, TODAY).map(week => week.percent)).toEqual([100, 0, null, null]);
  });

  test('is empty before the first plan starts', () => {
    expect(getWeeklySeries(createHistory(), '2027-01-31')).toEqual([]);
  });

  test('leaves partial weeks out of the mean', () => {
    expect(getMeanAdherence(getWeeklySeries(createHistory(createDailyLogs(27, 7)), TODAY))).toBe(
      100,
    );
  });
});

test('a version replaced on its first day is not a plan change', () => {
  const plans = [
    createPlan({ effectiveTo: '2027-01-31' }),
    createPlan({ id: 'plan-2', version: 2 }),
  ];
  expect(getPlanChanges(createHistory([], plans), TODAY)).toMatchObject([{ version: 2 }]);
});

describe('getTherapistOverview', () => {
  const history = createHistory(
    [createLog({ pain: 6 }), createLog({ discipline: 'SLP', pain: 0 })],
    [createPlan(), createPlan({ id: 'plan-2', discipline: 'SLP', therapistId: 'therapist-2' })],
  );

  test('covers only the therapist’s own plan', () => {
    expect(
      getTherapistOverview(history, createViewer('therapist-1'), ROLLING_WINDOW),
    ).toMatchObject({
      isColleaguePlan: false,
      adherence: { dueCount: 7 },
      painPoints: [{ value: 6 }],
    });
  });

  test('covers the colleagues’ plans for a therapist without one', () => {
    expect(
      getTherapistOverview(history, createViewer('therapist-3'), ROLLING_WINDOW),
    ).toMatchObject({
      isColleaguePlan: true,
      adherence: { dueCount: 14 },
    });
  });
});
