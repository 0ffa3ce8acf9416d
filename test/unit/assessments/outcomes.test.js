import { assessChange } from '../../../functions/domain/outcomes/change';
import { findInstrument } from '../../../functions/domain/outcomes/instruments';
import {
  averageActivityScores,
  formatScore,
  getMeasure,
} from '../../../functions/domain/outcomes/measures';
import { canMarkAsError } from '../../../functions/domain/outcomes/permissions';
import {
  outcomeSchema,
  parseValidScore,
  selfReportSchema,
} from '../../../functions/domain/outcomes/schema';
import {
  addToSeries,
  assessOutcome,
  buildSeries,
  describeSeries,
  findSeries,
  MAX_POINT_COUNT,
} from '../../../functions/domain/outcomes/series';
import { addDays } from '../../../functions/domain/time';

const GRIP = { name: 'Grip', unit: 'kg', betterDirection: 'higher' };

const buildOutcome = (date, score) => ({ id: date, instrument: 'lefs', date, score, createdAt: 0 });

const validateScore = (instrument, score) =>
  outcomeSchema.validate({
    clientId: 'outcome-1',
    patientId: 'patient-1',
    date: '2027-02-09',
    customMeasure: GRIP,
    instrument,
    score,
  });

test.each([
  ['lefs', 30, 39, { difference: 9, direction: 'better', isMeaningful: true }],
  ['lefs', 30, 22, { difference: -8, direction: 'worse', isMeaningful: false }],
  ['odi', 44, 30, { difference: -14, direction: 'better', isMeaningful: true }],
  ['psfs', 2.1, 4.1, { difference: 2, direction: 'better', isMeaningful: true }],
  ['nprs', 4, 4, { difference: 0, direction: 'same', isMeaningful: false }],
  ['timedUpAndGo', 14.2, 18, { difference: 3.8, direction: 'worse', isMeaningful: null }],
])('assessChange of %s from %d to %d', (instrument, baselineScore, score, expectedChange) => {
  expect(assessChange(findInstrument(instrument), baselineScore, score)).toEqual(expectedChange);
});

describe('typed scores', () => {
  test.each([
    ['lefs', ' 42 ', 42],
    ['lefs', '0', 0],
    ['odi', '40%', 40],
    ['timedUpAndGo', '12,5', 12.5],
    ['koosJr', '52.465', 52.465],
    ['custom', '−5°', -5],
    ['custom', '1,200', 1200],
    ['custom', '.8', 0.8],
  ])('%s reads %j as %d', async (instrument, text, expectedScore) => {
    expect((await validateScore(instrument, text)).score).toBe(expectedScore);
  });

  test.each([
    ['lefs', '81', 'outOfRange'],
    ['fois', '0', 'outOfRange'],
    ['timedUpAndGo', '-1', 'outOfRange'],
    ['lefs', '40.5', 'notAnInteger'],
    ['lefs', '4 2', 'notANumber'],
    ['lefs', '0x10', 'notANumber'],
    ['lefs', '', 'required'],
  ])('%s refuses %j as %s', async (instrument, text, reason) => {
    await expect(validateScore(instrument, text)).rejects.toMatchObject({ errors: [{ reason }] });
  });

  test.each([
    ['41', 41],
    ['410', null],
    ['', null],
  ])('parseValidScore reads the LEFS text %j as %j', (text, expectedScore) => {
    expect(parseValidScore('lefs', text)).toBe(expectedScore);
  });
});

test.each([
  [{ instrument: 'nprs', score: 0 }, true],
  [{ instrument: 'nprs', score: null }, false],
  [{ instrument: 'psfs', activities: [{ name: 'Stairs', score: 3 }] }, true],
  [{ instrument: 'psfs', activities: [] }, false],
])('selfReportSchema validity of %j is %s', (input, expected) => {
  expect(selfReportSchema.isValidSync({ clientId: 'outcome-1', ...input })).toBe(expected);
});

describe('measures', () => {
  test('a different unit makes a different custom measure', () => {
    const getId = customMeasure => getMeasure({ instrument: 'custom', customMeasure }).id;

    expect(getId(GRIP)).not.toBe(getId({ ...GRIP, unit: 'lb' }));
  });

  test('formatScore adds the translated unit', () => {
    expect(formatScore(findInstrument('timedUpAndGo'), 12.5, 'es')).toBe('12.5 segundos');
  });

  test('averageActivityScores rounds to one decimal', () => {
    expect(averageActivityScores([{ score: 3 }, { score: 4 }, { score: 4 }])).toBe(3.7);
  });
});

describe('series', () => {
  const series = buildSeries([buildOutcome('2027-02-01', 41), buildOutcome('2027-01-01', 30)]);

  test('compares the latest score with the earliest by default', () => {
    expect(describeSeries(series).change.difference).toBe(11);
  });

  test('inserts a backdated score without changing the latest', () => {
    expect(addToSeries(series, buildOutcome('2027-01-15', 35))).toMatchObject({
      points: [{ score: 30 }, { score: 35 }, { score: 41 }],
      latest: { score: 41 },
    });
  });

  test('gives no change for a score from before the baseline', () => {
    expect(assessOutcome(series, buildOutcome('2026-12-01', 20))).toBeNull();
  });

  test('keeps the baseline when its point is dropped at the point limit', () => {
    const outcomes = Array.from({ length: MAX_POINT_COUNT + 1 }, (_, index) =>
      buildOutcome(addDays('2025-01-01', index), 40),
    );

    const { points, baseline } = buildSeries(outcomes);

    expect([baseline.date, points[0].date]).toEqual(['2025-01-01', '2025-01-02']);
  });

  test('is found by its measure id', () => {
    expect(findSeries([series], 'lefs')).toBe(series);
  });
});

test.each([
  ['patient-1', true],
  ['therapist-1', false],
])('a patient can mark a score recorded by %s: %s', (recordedBy, expected) => {
  expect(canMarkAsError({ id: 'patient-1', role: 'patient' }, { recordedBy })).toBe(expected);
});
