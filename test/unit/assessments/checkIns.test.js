import { LOW_RISK_ANSWERS } from '../../../dev/clinic/assessments';
import { parseModelReply } from '../../../functions/domain/checkIns/modelReply';
import { buildModelRequest } from '../../../functions/domain/checkIns/modelRequest';
import {
  listAnswerLabels,
  listQuestions,
  QUESTIONS,
} from '../../../functions/domain/checkIns/questions';
import { assessMinimumRisk, hasReportableRisk } from '../../../functions/domain/checkIns/risk';
import { checkInSchema } from '../../../functions/domain/checkIns/schema';
import {
  canStartAttempt,
  completeCheckIn,
  isCurrentAttempt,
  PENDING_TIMEOUT_MS,
  startAttempt,
} from '../../../functions/domain/checkIns/status';
import { getWarningSignLabel, listAdvice } from '../../../functions/domain/checkIns/warningSigns';

const REPLY = { summary: 'A steady week.', risk: 'low', focusAreas: ['strength'] };

describe('questions', () => {
  const listQuestionIds = disciplines => listQuestions(disciplines).map(question => question.id);

  test('start with the warning signs', () => {
    expect(listQuestionIds(['OT']).slice(0, 3)).toEqual([
      'emergencySigns',
      'urgentSigns',
      'selfHarm',
    ]);
  });

  test.each([
    [['SLP'], true],
    [['PT', 'OT'], false],
  ])('for %j include the speech rating: %s', (disciplines, expected) => {
    expect(listQuestionIds(disciplines).includes('speechRating')).toBe(expected);
  });

  test.each([
    ['pain', 0, ['0 / 10']],
    ['selfHarm', 'yes', ['Sí']],
    ['symptoms', [], ['Nada de esto']],
    ['symptoms', ['swelling', 'stiffness'], ['Rigidez', 'Hinchazón']],
  ])('label the %s answer %j in Spanish', (questionId, answer, expectedLabels) => {
    const question = QUESTIONS.find(({ id }) => id === questionId);

    expect(listAnswerLabels(question, answer, 'es')).toEqual(expectedLabels);
  });
});

test.each([
  [{}, true],
  [{ pain: 11 }, false],
  [{ selfHarm: undefined }, false],
  [{ symptoms: ['free text'] }, false],
  [{ mobility: 'free text' }, false],
])('checkInSchema validity of the answers %j is %s', (answers, expected) => {
  const input = { clientId: 'check-in-1', answers: { ...LOW_RISK_ANSWERS, ...answers } };

  expect(checkInSchema.isValidSync(input)).toBe(expected);
});

describe('warning signs', () => {
  test.each([
    ['chest', 'call911'],
    ['weakness', 'call911'],
    ['suddenChange', 'call911'],
    ['choking', 'call911'],
    ['headInjury', 'call911'],
    ['saddleNumbness', 'emergencyDepartment'],
    ['selfHarm', 'crisisLine'],
    ['calf', 'callDoctor'],
    ['infection', 'callDoctor'],
    ['fall', 'tellTherapist'],
    ['mealCough', 'tellTherapist'],
  ])('%s has the advice %s', (signId, adviceId) => {
    expect(listAdvice([signId])).toEqual([{ adviceId, signIds: [signId] }]);
  });

  test('the most urgent advice comes first', () => {
    const adviceIds = listAdvice(['fall', 'selfHarm', 'chest']).map(advice => advice.adviceId);

    expect(adviceIds).toEqual(['call911', 'crisisLine', 'tellTherapist']);
  });

  test('a label follows the language', () => {
    expect(getWarningSignLabel('fall', 'es')).toBe('Una caída');
  });
});

describe('risk', () => {
  test.each([
    [{ pain: 6 }, false, 'low'],
    [{ pain: 7 }, false, 'medium'],
    [{}, true, 'medium'],
    [{ functionChange: 'worse' }, false, 'medium'],
    [{ urgentSigns: ['fall'], pain: 9 }, false, 'high'],
    [{ selfHarm: 'yes' }, false, 'high'],
  ])(
    'the minimum for %j with hasOpenPainAlert %s is %s',
    (answers, hasOpenPainAlert, expectedRisk) => {
      const { minimumRisk } = assessMinimumRisk(
        { ...LOW_RISK_ANSWERS, ...answers },
        { hasOpenPainAlert },
      );

      expect(minimumRisk).toBe(expectedRisk);
    },
  );

  test.each([
    ['medium', 'low', 'medium'],
    ['medium', 'high', 'high'],
  ])('a %s minimum and a %s reply give %s', (minimumRisk, risk, expectedRisk) => {
    expect(completeCheckIn({ minimumRisk }, { ...REPLY, risk }).risk).toBe(expectedRisk);
  });

  test('a failed check-in is not presented as low risk', () => {
    expect(hasReportableRisk({ status: 'failed', risk: 'low' })).toBe(false);
  });
});

describe('attempts', () => {
  const runningCheckIn = startAttempt({ attemptCount: 1 }, 0);

  test.each([
    [PENDING_TIMEOUT_MS - 1, false],
    [PENDING_TIMEOUT_MS, true],
  ])('another can start %i ms into an attempt: %s', (now, expected) => {
    expect(canStartAttempt(runningCheckIn, now)).toBe(expected);
  });

  test.each([
    [2, 0, true],
    [1, 0, false],
    [2, PENDING_TIMEOUT_MS, false],
  ])('attempt %i of 2 is current at %i ms: %s', (attemptCount, now, expected) => {
    expect(isCurrentAttempt(runningCheckIn, attemptCount, now)).toBe(expected);
  });
});

describe('parseModelReply', () => {
  test('drops unknown keys and repeated focus areas', () => {
    expect(
      parseModelReply({ ...REPLY, focusAreas: ['strength', 'strength'], newPlan: [] }),
    ).toEqual(REPLY);
  });

  test.each([
    ['null', null],
    ['undefined', undefined],
    ['plain text', 'All is well'],
    ['a blank summary', { ...REPLY, summary: ' ' }],
    ['a numeric summary', { ...REPLY, summary: 5 }],
    ['an overlong summary', { ...REPLY, summary: 'a'.repeat(1001) }],
    ['an unknown risk', { ...REPLY, risk: 'severe' }],
    ['an unknown focus area', { ...REPLY, focusAreas: ['double the dose'] }],
  ])('returns null for %s', (description, reply) => {
    expect(parseModelReply(reply)).toBeNull();
  });
});

describe('buildModelRequest', () => {
  const scores = {
    betterDirection: 'higher',
    baseline: { score: 30 },
    latest: { date: '2027-02-06', score: 41 },
  };
  const request = buildModelRequest({
    patient: { disciplines: ['PT'] },
    checkIn: { language: 'es', answers: LOW_RISK_ANSWERS, minimumRisk: 'low' },
    metrics: {},
    outcomeSeries: [
      { instrument: 'lefs', ...scores },
      { instrument: 'custom', ...scores },
    ],
    today: '2027-02-09',
  });

  test('asks for the summary in the language of the check-in', () => {
    expect(request.instructions).toContain('Spanish');
  });

  test('sends standard instruments only, with day offsets for dates', () => {
    expect(request.input.outcomes).toEqual([
      {
        instrument: 'lefs',
        betterDirection: 'higher',
        baselineScore: 30,
        latestScore: 41,
        dayOffset: -3,
      },
    ]);
  });
});
