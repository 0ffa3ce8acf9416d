import {
  compareFirstAndLast,
  createAdherenceBars,
  downsamplePoints,
  getRangeStart,
  getScoreAxis,
} from '../../../functions/domain/monitoring/chartData';
import { getPainSeries, getWeeklySeries } from '../../../functions/domain/monitoring/series';
import { createDailyLogs, createHistory, createPlan, TODAY } from './builders';

const LONG_HISTORY = createHistory(createDailyLogs(699, 0), [
  createPlan({ effectiveFrom: '2025-03-31' }),
]);

test('four weeks are the current week and the three before', () => {
  expect(getRangeStart('fourWeeks', TODAY)).toBe('2027-02-01');
});

test('100 weeks become 12 bars that cover every week', () => {
  const bars = createAdherenceBars(getWeeklySeries(LONG_HISTORY, TODAY));
  expect(bars.map(bar => bar.weekCount)).toEqual([1, ...Array(11).fill(9)]);
});

test('a week without a plan has no bar value', () => {
  expect(createAdherenceBars([{ weekStart: '2027-02-01', percent: null }])).toMatchObject([
    { percent: null },
  ]);
});

test.each([
  [0, 0],
  [1, 1],
  [84, 84],
  [700, 78],
])('%i points are drawn as %i', (pointCount, expectedCount) => {
  expect(downsamplePoints(getPainSeries(LONG_HISTORY).slice(0, pointCount))).toHaveLength(
    expectedCount,
  );
});

test('the first and last means share no point', () => {
  expect(compareFirstAndLast([6, 5, 9, 2, 1].map(value => ({ value })))).toEqual({
    first: 5.5,
    last: 1.5,
  });
});

test.each([
  [{ min: 1, max: 7 }, [3], { min: 1, max: 7 }],
  [{ min: null, max: null }, [72, 118], { min: 0, max: 120 }],
  [{ min: null, max: null }, [-12, -3], { min: -12, max: 2 }],
  [{ min: 0, max: null }, [0], { min: 0, max: 0.2 }],
])('the axis of %o with scores %j is %o', (measure, scores, expectedAxis) => {
  expect(getScoreAxis(measure, scores)).toEqual(expectedAxis);
});
