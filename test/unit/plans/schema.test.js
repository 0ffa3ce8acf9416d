import { assertImageSize } from '../../../functions/domain/images/schema.js';
import { LIMITS } from '../../../functions/domain/limits.js';
import { planFormSchema, planItemSchema } from '../../../functions/domain/plans/schema.js';

const ITEM = { exerciseId: 'bridge', sets: 2, reps: 10, timesPerWeek: 7 };

const getFailureReason = (schema, value) =>
  schema.validate(value).then(
    () => null,
    error => error.errors[0].reason,
  );

const createItems = itemCount =>
  Array.from({ length: itemCount }, (_, index) => ({ ...ITEM, exerciseId: `exercise-${index}` }));

describe('planItemSchema', () => {
  test('parses typed numbers', () => {
    expect(planItemSchema.cast({ ...ITEM, sets: ' 3 ', reps: '012' })).toMatchObject({
      sets: 3,
      reps: 12,
    });
  });

  test.each(['', ' ', '0', 0, undefined])('reads a holdSec of %j as null', holdSec => {
    expect(planItemSchema.validateSync({ ...ITEM, holdSec }).holdSec).toBeNull();
  });

  test.each([
    [{ reps: null }, 'repsOrHoldRequired'],
    [{ reps: '8-12' }, 'notANumber'],
    [{ sets: '' }, 'required'],
    [{ sets: 1.5 }, 'notAnInteger'],
    [{ timesPerWeek: 0 }, 'outOfRange'],
    [{ timesPerWeek: 15 }, 'outOfRange'],
    [{ side: 'up' }, 'invalidChoice'],
  ])('refuses %j as %s', async (fields, expectedReason) => {
    expect(await getFailureReason(planItemSchema, { ...ITEM, ...fields })).toBe(expectedReason);
  });
});

describe('planFormSchema', () => {
  test('accepts 30 items', () => {
    expect(planFormSchema.isValidSync({ items: createItems(30) })).toBe(true);
  });

  test('reads a blank end date as null', () => {
    expect(planFormSchema.validateSync({ items: [ITEM], endDate: '' }).endDate).toBeNull();
  });

  test.each([
    ['planEmpty', { items: [] }],
    ['planTooLong', { items: createItems(31) }],
    ['exerciseRepeated', { items: [ITEM, ITEM] }],
    ['planEndBeforeStart', { items: [ITEM], startDate: '10/1/2027', endDate: '9/30/2027' }],
    ['invalidDate', { items: [ITEM], endDate: '2/30/2027' }],
  ])('refuses with %s', async (expectedReason, plan) => {
    expect(await getFailureReason(planFormSchema, plan)).toBe(expectedReason);
  });
});

describe('assertImageSize', () => {
  test('accepts exactly 10 MB', () => {
    expect(() => assertImageSize(LIMITS.imageBytes)).not.toThrow();
  });

  test('refuses one byte more', () => {
    expect(() => assertImageSize(LIMITS.imageBytes + 1)).toThrow('imageTooLarge');
  });
});
