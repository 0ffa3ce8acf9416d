import { buildNoteHeader, summarizeOutcomes } from '../../../functions/domain/notes/header';
import { getSummaryPeriod, summarizeProgress } from '../../../functions/domain/notes/progress';
import { signatureSchema } from '../../../functions/domain/notes/schema';
import { appendParagraph, EMPTY_SECTIONS } from '../../../functions/domain/notes/sections';
import { MINUTE_MS } from '../../../functions/domain/time';
import { PATIENT, THERAPIST } from '../../support/jest/users';

const START_AT = Date.parse('2027-04-05T13:00:00Z');

const buildHeader = ({ visit, call, therapist } = {}) =>
  buildNoteHeader({
    visit: {
      startAt: START_AT,
      status: 'completed',
      endedAt: START_AT + 40 * MINUTE_MS,
      presence: { startedAt: START_AT },
      ...visit,
    },
    call: { hasSentVideo: { patient: true, therapist: true }, location: null, ...call },
    patient: PATIENT,
    therapist: { ...THERAPIST, ...therapist },
    outcomeSeries: [],
  });

describe('header', () => {
  test('a call is audio-only unless both parties sent video', () => {
    expect(buildHeader({ call: { hasSentVideo: { therapist: true } } }).modality).toBe('audioOnly');
  });

  test('a visit where the parties never met has no minutes or modality', () => {
    expect(buildHeader({ visit: { presence: undefined } })).toMatchObject({
      minutes: null,
      modality: null,
    });
  });

  test('names the license that covers the patient’s state', () => {
    const header = buildHeader({
      call: { location: { region: 'NJ' } },
      therapist: { otherLicenseStates: ['NJ'] },
    });
    expect(header.signer.licenseState).toBe('NJ');
  });
});

describe('outcomes', () => {
  const points = [
    { date: '2027-02-01', score: 40 },
    { date: '2027-03-01', score: 55 },
    { date: '2027-04-01', score: 70 },
  ];
  const outcomeSeries = [{ baseline: points[0], points }];

  test.each([
    ['2027-01-31', []],
    ['2027-02-01', [{ score: 40, baselineScore: null }]],
    ['2027-03-15', [{ score: 55, baselineScore: 40 }]],
  ])('a visit on %s gets no later score', (visitDate, expectedOutcomes) => {
    expect(summarizeOutcomes(outcomeSeries, visitDate)).toMatchObject(expectedOutcomes);
  });
});

describe('progress summary', () => {
  const period = {
    discipline: 'PT',
    fromDate: '2027-02-01',
    adherenceFromDate: '2027-02-02',
    toDate: '2027-02-05',
  };
  const createPlanPeriod = discipline => ({
    discipline,
    weeklyCount: 14,
    effectiveFrom: '2027-02-01',
    effectiveTo: null,
  });

  test.each([
    ['2027-02-01', '2027-02-01', '2027-02-02'],
    ['2027-02-10', '2027-02-10', '2027-02-10'],
    [null, '2027-02-04', '2027-02-04'],
  ])(
    'after a visit on %s pain starts on %s and adherence on %s',
    (previousVisitDate, fromDate, adherenceFromDate) => {
      expect(getSummaryPeriod({ visitDate: '2027-02-10', previousVisitDate })).toEqual({
        fromDate,
        adherenceFromDate,
        toDate: '2027-02-10',
      });
    },
  );

  test('counts only the visit’s discipline, against a prorated target', () => {
    const history = {
      periods: [createPlanPeriod('PT'), createPlanPeriod('SLP')],
      days: { '2027-02-03': { PT: { count: 2, painSum: 8 }, SLP: { count: 5, painSum: 0 } } },
    };
    expect(summarizeProgress(history, period).adherence).toEqual({
      percent: 25,
      doneCount: 2,
      dueCount: 8,
    });
  });

  test('does not round the prorated target before dividing', () => {
    const history = {
      periods: [{ ...createPlanPeriod('PT'), weeklyCount: 4, effectiveFrom: '2027-02-04' }],
      days: { '2027-02-04': { PT: { count: 1, painSum: 0 } } },
    };
    expect(summarizeProgress(history, period).adherence).toEqual({
      percent: 88,
      doneCount: 1,
      dueCount: 1.1,
    });
  });

  test('has no figures without a plan', () => {
    expect(summarizeProgress({ periods: [], days: {} }, period)).toEqual({
      adherence: null,
      pain: null,
    });
  });
});

test.each([
  ['', 'Walk'],
  ['Ice. \n', 'Ice.\n\nWalk'],
  ['Ice.\n\nWalk', 'Ice.\n\nWalk'],
])('appending a paragraph to %j gives %j', (text, expectedText) => {
  expect(appendParagraph(text, 'Walk')).toBe(expectedText);
});

test.each([
  [' \n', false],
  ['Walk', true],
])('a note whose only text is %j can be signed: %s', (plan, isValid) => {
  expect(
    signatureSchema.isValidSync({ appointmentId: 'visit', sections: { ...EMPTY_SECTIONS, plan } }),
  ).toBe(isValid);
});
