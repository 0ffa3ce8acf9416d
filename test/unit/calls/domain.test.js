import {
  applyCounterCommand,
  deserializeCounters,
  formatClock,
  formatStopwatch,
  getElapsedMs,
  INITIAL_COUNTERS,
  serializeCounters,
} from '../../../functions/domain/calls/counters';
import { getLicensureStatus } from '../../../functions/domain/calls/licensure';
import { getAdmittedIds } from '../../../functions/domain/calls/presence';
import { formatPhone } from '../../../functions/domain/formatPhone';
import { searchRegions } from '../../../functions/domain/regions';

/** `steps` is a list of [command, instant]. */
const runCommands = steps =>
  steps.reduce(
    (counters, [command, now]) => applyCounterCommand(counters, command, now),
    INITIAL_COUNTERS,
  );

describe('counters', () => {
  test('the stopwatch does not count while it is stopped', () => {
    const counters = runCommands([
      ['toggleStopwatch', 0],
      ['toggleStopwatch', 3000],
      ['toggleStopwatch', 10_000],
    ]);
    expect(getElapsedMs(counters, 12_000)).toBe(5000);
  });

  test('a device with a different clock shows the same elapsed time', () => {
    const message = serializeCounters(runCommands([['toggleStopwatch', 1000]]), 4000);
    expect(getElapsedMs(deserializeCounters(message, 900_000), 901_000)).toBe(4000);
  });

  test('the rep count does not go below zero', () => {
    expect(runCommands([['addRep'], ['removeRep'], ['removeRep']]).repCount).toBe(0);
  });

  test('reset keeps the counters visible', () => {
    expect(runCommands([['show'], ['addRep'], ['reset']])).toEqual({
      ...INITIAL_COUNTERS,
      isVisible: true,
    });
  });

  test('hiding keeps the count', () => {
    expect(runCommands([['show'], ['addRep'], ['hide']])).toMatchObject({
      isVisible: false,
      repCount: 1,
    });
  });

  test.each([
    [59_999, '0:59'],
    [605_000, '10:05'],
    [3_661_000, '1:01:01'],
  ])('formats %d ms as %s', (durationMs, expectedText) => {
    expect(formatClock(durationMs)).toBe(expectedText);
  });

  test('the stopwatch shows tenths', () => {
    expect(formatStopwatch(12_480)).toBe('0:12.4');
  });
});

test.each([
  ['NY', 'licensed'],
  ['NJ', 'licensed'],
  ['OH', 'confirmed'],
  ['KY', 'unconfirmed'],
  ['outsideUS', 'unconfirmed'],
])('the licensure status for %s is %s', (region, expectedStatus) => {
  const therapist = { licenseState: 'NY', otherLicenseStates: ['NJ'] };
  expect(getLicensureStatus({ therapist, region, confirmations: [{ region: 'OH' }] })).toBe(
    expectedStatus,
  );
});

test('only a party with a session is admitted', () => {
  const presence = { sessionIds: { patient: null, therapist: 'session' } };
  expect(getAdmittedIds({ patientId: 'p', therapistId: 't' }, presence)).toEqual(['t']);
});

test.each([
  ['new york', ['NY']],
  ['nuevo mexico', ['NM']],
  ['D.C.', ['DC']],
  ['ontario', []],
])('searching regions for %s finds %j', (query, expectedRegions) => {
  expect(searchRegions(query, 'en')).toEqual(expectedRegions);
});

test.each([
  ['+12025550143', '(202) 555-0143'],
  ['+442079460000', '+44 20 7946 0000'],
])('formats the phone number %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});
