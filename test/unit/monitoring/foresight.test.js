import {
  findDropoutSign,
  getExerciseRows,
  getTrends,
  projectOutcome,
} from '../../../functions/domain/monitoring/foresight';
import { countDueOnDate } from '../../../functions/domain/plans/schedule';
import { addDays } from '../../../functions/domain/time';
import { createDailyLogs, createHistory, createLog, createPlan, ROLLING_WINDOW } from './builders';

describe('getTrends', () => {
  test.each([
    [3, 4, 'rising'],
    [3, 3, 'steady'],
    [3, 1, 'falling'],
  ])('pain from %i to %i is %s', (previous, current, direction) => {
    const logs = [
      createLog({ daysAgo: 7, pain: previous }),
      createLog({ daysAgo: 6, pain: current }),
    ];
    expect(getTrends(createHistory(logs), ROLLING_WINDOW).pain).toEqual({
      previous,
      current,
      direction,
    });
  });

  test('adherence has no trend against a partly covered week', () => {
    const history = createHistory(createDailyLogs(8, 0), [
      createPlan({ effectiveFrom: '2027-02-20' }),
    ]);
    expect(getTrends(history, ROLLING_WINDOW).adherence.direction).toBeNull();
  });
});

describe('findDropoutSign', () => {
  const findSign = (logs, plans) => findDropoutSign(createHistory(logs, plans), ROLLING_WINDOW);

  test('reports two whole days without a log on a daily plan', () => {
    expect(findSign(createDailyLogs(13, 3))).toEqual({ reason: 'inactive', inactiveDayCount: 2 });
  });

  test('reports a steep fall that is not yet an alert', () => {
    expect(findSign([...createDailyLogs(13, 7), ...createDailyLogs(3, 0)])).toEqual({
      reason: 'falling',
      previous: 100,
      current: 57,
    });
  });

  test('leaves low adherence to the alert', () => {
    expect(findSign(createDailyLogs(13, 5))).toBeNull();
  });

  test.each([1, 2, 3, 4, 5, 6, 7])(
    'never flags a patient who did every session before today, at %i a week',
    timesPerWeek => {
      for (const firstPrescribedDate of ROLLING_WINDOW.dates.map(date => addDays(date, -21))) {
        const logs = createDailyLogs(13, 1).filter(log =>
          countDueOnDate({ timesPerWeek, firstPrescribedDate }, log.date),
        );
        expect(findSign(logs, [createPlan({ timesPerWeek })])).toBeNull();
      }
    },
  );
});

describe('getExerciseRows', () => {
  const EASY_RATINGS = { pain: 1, difficulty: 2 };
  const getRow = (logs, plans) => getExerciseRows(createHistory(logs, plans), ROLLING_WINDOW)[0];

  test('suggests progressing after a week of easy logs', () => {
    expect(getRow(createDailyLogs(6, 0, EASY_RATINGS))).toMatchObject({
      doneCount: 7,
      dueCount: 7,
      usualPain: 1,
      suggestion: 'progress',
    });
  });

  test('does not suggest progressing after one high pain score', () => {
    expect(
      getRow([...createDailyLogs(6, 1, EASY_RATINGS), createLog({ pain: 7 })]).suggestion,
    ).toBeNull();
  });

  test.each([[{ pain: 6 }], [{ difficulty: 5 }]])(
    'suggests easing after two logs with %o',
    ratings => {
      expect(getRow(createDailyLogs(1, 0, ratings)).suggestion).toBe('ease');
    },
  );

  test('drops a suggestion once the dose changes', () => {
    const plan = createPlan({ dose: { sets: 3, reps: 10, holdSec: null } });
    expect(getRow(createDailyLogs(6, 0, EASY_RATINGS), [plan])).toMatchObject({
      doneCount: 7,
      usualPain: null,
      suggestion: null,
    });
  });
});

describe('projectOutcome', () => {
  const createSeries = (scores, { intervalDays = 7, ...overrides } = {}) => {
    const points = scores.map((score, index) => ({
      date: addDays('2027-02-01', index * intervalDays),
      score,
    }));
    return {
      points,
      baseline: points[0],
      betterDirection: 'higher',
      meaningfulChange: 14,
      ...overrides,
    };
  };

  test('projects the weeks to a meaningful change', () => {
    expect(projectOutcome(createSeries([40, 43, 46]))).toEqual({
      weekCount: 3,
      remainingChange: 8,
      changePerWeek: 3,
      pointCount: 3,
    });
  });

  test('follows a measure on which lower is better', () => {
    expect(projectOutcome(createSeries([46, 43, 40], { betterDirection: 'lower' })).weekCount).toBe(
      3,
    );
  });

  test.each([
    ['two scores', createSeries([40, 46], { intervalDays: 30 })],
    ['under two weeks of scores', createSeries([40, 43, 46], { intervalDays: 2 })],
    ['worsening scores', createSeries([46, 43, 40])],
    ['a change already reached', createSeries([40, 50, 54])],
    ['a rate that needs over half a year', createSeries([40, 40.1, 40.2])],
    ['no published change', createSeries([40, 43, 46], { meaningfulChange: null })],
  ])('makes no projection from %s', (_, series) => {
    expect(projectOutcome(series)).toBeNull();
  });
});
