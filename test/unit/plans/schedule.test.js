import fc from 'fast-check';
import {
  countDueOnDate,
  isPlanActive,
  isPlanInForce,
} from '../../../functions/domain/plans/schedule.js';
import { addDays } from '../../../functions/domain/time.js';

const FIRST_DATE = '2027-02-03';

const listDueCounts = (timesPerWeek, firstOffset = 0) =>
  Array.from({ length: 7 }, (_, index) =>
    countDueOnDate(
      { timesPerWeek, firstPrescribedDate: FIRST_DATE },
      addDays(FIRST_DATE, firstOffset + index),
    ),
  );

describe('countDueOnDate', () => {
  test.each([
    [1, [1, 0, 0, 0, 0, 0, 0]],
    [2, [1, 0, 0, 1, 0, 0, 0]],
    [3, [1, 0, 1, 0, 1, 0, 0]],
    [4, [1, 1, 0, 1, 0, 1, 0]],
    [5, [1, 1, 1, 0, 1, 1, 0]],
    [6, [1, 1, 1, 1, 1, 1, 0]],
    [7, [1, 1, 1, 1, 1, 1, 1]],
    [9, [2, 1, 1, 2, 1, 1, 1]],
    [14, [2, 2, 2, 2, 2, 2, 2]],
  ])('distributes %i a week as %j', (timesPerWeek, expectedCounts) => {
    expect(listDueCounts(timesPerWeek)).toEqual(expectedCounts);
  });

  test('sums to timesPerWeek over any seven consecutive days', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 14 }), fc.nat(800), (timesPerWeek, firstOffset) => {
        const total = listDueCounts(timesPerWeek, firstOffset).reduce((sum, count) => sum + count);
        expect(total).toBe(timesPerWeek);
      }),
      { seed: 4 },
    );
  });

  test('is 0 before the first prescribed date', () => {
    expect(listDueCounts(14, -7)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });
});

describe('isPlanInForce', () => {
  test.each([
    ['2027-01-31', false],
    ['2027-02-01', true],
    ['2027-02-14', true],
    ['2027-02-15', false],
  ])('for February 1 to 14, on %s is %s', (date, expected) => {
    expect(isPlanInForce({ effectiveFrom: '2027-02-01', effectiveTo: '2027-02-14' }, date)).toBe(
      expected,
    );
  });

  test('treats a null effectiveTo as open-ended', () => {
    expect(isPlanInForce({ effectiveFrom: '2027-02-01', effectiveTo: null }, '2030-01-01')).toBe(
      true,
    );
  });
});

describe('isPlanActive on 2027-02-14', () => {
  test.each([
    ['active', null, true],
    ['active', '2027-02-14', true],
    ['active', '2027-02-13', false],
    ['superseded', null, false],
  ])('status %s with endDate %s is %s', (status, endDate, expected) => {
    expect(isPlanActive({ status, endDate }, '2027-02-14')).toBe(expected);
  });
});
