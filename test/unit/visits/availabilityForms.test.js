import {
  createBlockedRangeSchema,
  createWindowSchema,
} from '../../../functions/domain/visits/availabilityForms.js';

const listErrors = (schema, values) =>
  schema.validate(values, { abortEarly: false }).then(
    () => [],
    error => error.inner.map(({ path, message }) => `${path}: ${message.reason}`),
  );

describe('createWindowSchema', () => {
  const mondayWindows = ['09', '10', '11', '12', '13', '14'].map(hour => ({
    weekday: 1,
    start: `${hour}:00`,
    end: `${hour}:30`,
  }));

  test.each([
    [[2, 3], '09:00', '17:00', []],
    [[], '09:00', '17:00', ['weekdays: tooFew']],
    [[2, 1], '08:00', '09:15', ['end: windowsOverlap']],
    [[1], '16:00', '17:00', ['weekdays: tooManyWindows']],
  ])('weekdays %j from %s to %s give %j', async (weekdays, start, end, expected) => {
    const schema = createWindowSchema(mondayWindows);
    expect(await listErrors(schema, { weekdays, start, end })).toEqual(expected);
  });
});

describe('createBlockedRangeSchema', () => {
  const schema = createBlockedRangeSchema({ today: '2027-04-01', blockedCount: 2 });

  test.each([
    ['4/1/2027', '', []],
    ['April 5, 2027', '04/09/2027', []],
    ['', '', ['fromDate: required']],
    ['4/5/2027', 'Friday', ['toDate: invalidDate']],
    ['3/31/2027', '', ['fromDate: blockedDateInPast']],
    ['4/5/2027', '4/4/2027', ['toDate: blockedEndBeforeStart']],
    ['4/5/2027', '4/5/2072', ['toDate: tooManyBlockedDates']],
  ])('"%s" to "%s" gives %j', async (fromDate, toDate, expected) => {
    expect(await listErrors(schema, { fromDate, toDate })).toEqual(expected);
  });
});
