import fc from 'fast-check';
import { DAY_MS, MINUTE_MS, toZonedMoment } from '../../../functions/domain/time.js';
import {
  getWindowErrorReason,
  parseAvailability,
} from '../../../functions/domain/visits/availability.js';
import { doIntervalsOverlap } from '../../../functions/domain/visits/intervals.js';
import {
  assertSlotOffered,
  getEndAt,
  groupStartsByDate,
  groupStartsByPeriod,
  listFreeIntervals,
  listSlotStarts,
} from '../../../functions/domain/visits/slots.js';

const NEW_YORK = 'America/New_York';
const SUNDAY = 0;
const MONDAY = 1;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const createSchedule = (nowText, windows, blockedDates = []) => ({
  availability: {
    windows: windows.map(([weekday, start, end]) => ({ weekday, start, end })),
    blockedDates,
  },
  timeZone: NEW_YORK,
  now: Date.parse(nowText),
});

const listStarts = (schedule, { durationMin = 30, busyIntervals = [] } = {}) =>
  listSlotStarts(listFreeIntervals({ ...schedule, busyIntervals }), { ...schedule, durationMin });

const formatStarts = (starts, timeZone, pattern = 'HH:mm') =>
  starts.map(startAt => toZonedMoment(startAt, timeZone).format(pattern));

const listFirstDayTimes = (schedule, options) =>
  formatStarts(groupStartsByDate(listStarts(schedule, options), NEW_YORK)[0].starts, NEW_YORK);

const getRefusalReason = (schedule, startAt, durationMin = 30) => {
  try {
    assertSlotOffered({ startAt, durationMin }, schedule);
    return null;
  } catch (error) {
    return error.reason;
  }
};

describe('offered starts', () => {
  const schedule = createSchedule('2027-04-01T12:00Z', [[MONDAY, '09:00', '10:00']]);

  test.each([
    [30, ['09:00', '09:15', '09:30']],
    [45, ['09:00', '09:15']],
    [60, ['09:00']],
  ])('are every 15 minutes where %d minutes fit', (durationMin, expected) => {
    expect(listFirstDayTimes(schedule, { durationMin })).toEqual(expected);
  });

  test('need no minimum notice', () => {
    const now = Date.parse('2027-04-05T13:14Z');
    expect(listFirstDayTimes({ ...schedule, now })).toEqual(['09:15', '09:30']);
  });

  test('may touch another visit', () => {
    const longWindow = createSchedule('2027-04-01T12:00Z', [[MONDAY, '09:00', '10:30']]);
    const busyIntervals = [
      { startAt: Date.parse('2027-04-05T13:30Z'), endAt: Date.parse('2027-04-05T14:00Z') },
    ];
    expect(listFirstDayTimes(longWindow, { busyIntervals })).toEqual(['09:00', '10:00']);
  });

  test('span windows that touch at midnight', () => {
    const overnight = createSchedule('2027-04-01T12:00Z', [
      [SUNDAY, '23:30', '24:00'],
      [MONDAY, '00:00', '00:30'],
    ]);
    expect(listFirstDayTimes(overnight, { durationMin: 60 })).toEqual(['23:30']);
  });

  test('skip a blocked date', () => {
    const blocked = createSchedule(
      '2027-04-01T12:00Z',
      [[MONDAY, '09:00', '10:00']],
      ['2027-04-05'],
    );
    expect(listStarts(blocked)[0]).toBe(Date.parse('2027-04-12T13:00Z'));
  });

  test.each([
    ['2027-03-29T13:00Z', 'slotInPast'],
    ['2027-04-05T12:45Z', 'slotNotOffered'],
    ['2027-04-05T13:45Z', 'slotNotOffered'],
    ['2027-04-05T13:05Z', 'slotNotOffered'],
    ['2027-08-02T13:00Z', 'slotTooFarAhead'],
  ])('exclude %s as %s', (startText, expected) => {
    expect(getRefusalReason(schedule, Date.parse(startText))).toBe(expected);
  });
});

describe('clock changes', () => {
  const mondays = createSchedule('2027-10-30T12:00Z', [[MONDAY, '09:00', '09:30']]);

  test('Monday 09:00 in New York moves from 13:00Z to 14:00Z', () => {
    expect(formatStarts(listStarts(mondays).slice(0, 2), 'UTC', 'MM-DD HH:mm')).toEqual([
      '11-01 13:00',
      '11-08 14:00',
    ]);
  });

  test('the previous UTC time is refused after the change', () => {
    expect(getRefusalReason(mondays, Date.parse('2027-11-08T13:00Z'))).toBe('slotNotOffered');
  });

  test('a Phoenix patient sees 06:00 and then 07:00', () => {
    const starts = listStarts(mondays).slice(0, 2);
    expect(formatStarts(starts, 'America/Phoenix')).toEqual(['06:00', '07:00']);
  });

  test.each([
    ['01:30', '03:30', ['01:30', '01:45', '03:00']],
    ['02:30', '03:45', ['03:00', '03:15']],
    ['01:15', '02:30', ['01:15', '01:30']],
  ])('skipped times are not offered in %s to %s', (start, end, expected) => {
    const schedule = createSchedule('2027-03-13T12:00Z', [[SUNDAY, start, end]]);
    expect(listFirstDayTimes(schedule)).toEqual(expected);
  });

  test('repeated times are offered once', () => {
    const schedule = createSchedule('2027-11-06T12:00Z', [[SUNDAY, '01:00', '02:30']]);
    expect(listFirstDayTimes(schedule)).toEqual(['01:00', '01:15', '01:30', '01:45', '02:00']);
  });
});

test('the picker offers exactly the starts that booking accepts', () => {
  const formatQuarter = index =>
    [Math.floor(index / 4), (index % 4) * 15].map(part => `${part}`.padStart(2, '0')).join(':');
  const windowArbitrary = fc
    .tuple(fc.constantFrom(6, SUNDAY), fc.nat(95), fc.integer({ min: 1, max: 24 }))
    .map(([weekday, startIndex, length]) => [
      weekday,
      formatQuarter(startIndex),
      formatQuarter(Math.min(96, startIndex + length)),
    ]);
  const property = fc.property(
    fc.record({
      nowText: fc.constantFrom('2027-03-13T18:00Z', '2027-11-06T18:00Z'),
      timeZone: fc.constantFrom(NEW_YORK, 'America/Phoenix', 'America/St_Johns', 'Pacific/Guam'),
      windows: fc.array(windowArbitrary, { minLength: 1, maxLength: 5 }),
      durationMin: fc.constantFrom(30, 45, 60),
      busyIndexes: fc.array(fc.nat(95), { maxLength: 5 }),
    }),
    ({ nowText, timeZone, windows, durationMin, busyIndexes }) => {
      const schedule = { ...createSchedule(nowText, windows), timeZone };
      const grid = Array.from({ length: 96 }, (_, index) => schedule.now + index * QUARTER_HOUR_MS);
      const toInterval = startAt => ({ startAt, endAt: getEndAt({ startAt, durationMin }) });
      const busyIntervals = busyIndexes.map(index => toInterval(grid[index]));
      const accepted = grid.filter(
        startAt =>
          getRefusalReason(schedule, startAt, durationMin) === null &&
          !busyIntervals.some(busy => doIntervalsOverlap(busy, toInterval(startAt))),
      );
      const offered = listStarts(schedule, { durationMin, busyIntervals });
      expect(offered.filter(startAt => startAt < schedule.now + DAY_MS)).toEqual(accepted);
    },
  );
  fc.assert(property, { seed: 20270314, numRuns: 60 });
});

describe('grouping', () => {
  test('Monday 02:30 in New York is on Sunday in Los Angeles', () => {
    const startAt = Date.parse('2027-01-11T07:30Z');
    expect(groupStartsByDate([startAt], 'America/Los_Angeles')).toEqual([
      { date: '2027-01-10', starts: [startAt] },
    ]);
  });

  test.each([
    ['11:45', 'morning'],
    ['12:00', 'afternoon'],
    ['17:00', 'evening'],
  ])('%s is in the %s', (time, period) => {
    const starts = [toZonedMoment(`2027-04-05 ${time}`, NEW_YORK).valueOf()];
    expect(groupStartsByPeriod(starts, NEW_YORK)).toEqual([{ period, starts }]);
  });
});

describe('windows', () => {
  test.each([
    ['12:00', '13:00', null],
    ['20:00', '24:00', null],
    ['13:07', '14:00', 'windowNotQuarterHour'],
    ['14:00', '13:00', 'windowEndBeforeStart'],
    ['11:45', '13:00', 'windowsOverlap'],
  ])('%s to %s beside 09:00 to 12:00 gives %s', (start, end, expected) => {
    expect(getWindowErrorReason({ start, end }, [{ start: '09:00', end: '12:00' }])).toBe(expected);
  });

  test('malformed stored windows are dropped', () => {
    const validWindow = { weekday: MONDAY, start: '09:00', end: '10:00' };
    const windows = [null, 7, { weekday: MONDAY, start: ['09:00'], end: '10:00' }, validWindow];
    expect(parseAvailability({ windows }).windows).toEqual([validWindow]);
  });

  test('a missing document has no windows', () => {
    expect(parseAvailability(null)).toEqual({ windows: [], blockedDates: [] });
  });
});
