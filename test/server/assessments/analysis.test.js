import {
  analyzeCheckIn,
  submitAndAnalyzeCheckIn,
  submitCheckIn,
} from '../../../dev/clinic/assessments.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { PENDING_TIMEOUT_MS } from '../../../functions/domain/checkIns/status.js';
import { callModel } from '../../../functions/src/assessments/modelCall.js';
import { MODEL_REPLY, NOW, setUpCareTeam } from './setup.js';

const HIGH_RISK_REPLY = { ...MODEL_REPLY, risk: 'high' };

let clinic, patient, therapist, generateReply;

beforeEach(async () => {
  ({ clinic, patient, therapist, generateReply } = await setUpCareTeam());
});

/** Starts an attempt whose model call stays open until `finishAttempt(reply)`. */
const startSlowAttempt = async () => {
  let resolveReply;
  const modelCallStart = new Promise(resolveStart => {
    generateReply.mockImplementationOnce(() => {
      resolveStart();
      return new Promise(resolve => {
        resolveReply = resolve;
      });
    });
  });
  const checkIn = await submitCheckIn(clinic, patient);
  const analysis = analyzeCheckIn(clinic, patient, checkIn);
  await modelCallStart;
  const finishAttempt = reply => {
    resolveReply(reply);
    return analysis;
  };
  return { checkIn, finishAttempt };
};

describe('a valid reply', () => {
  test('completes the check-in', async () => {
    expect(await submitAndAnalyzeCheckIn(clinic, patient)).toMatchObject({
      status: 'done',
      ...MODEL_REPLY,
    });
  });

  test('cannot lower the minimum risk', async () => {
    const checkIn = await submitAndAnalyzeCheckIn(clinic, patient, { answers: { pain: 7 } });

    expect(checkIn.risk).toBe('medium');
  });

  test.each([
    ['high', ['aiRisk']],
    ['medium', []],
  ])('with %s risk raises the alerts %j', async (risk, expectedKinds) => {
    generateReply.mockResolvedValue({ ...MODEL_REPLY, risk });

    await submitAndAnalyzeCheckIn(clinic, patient);

    const alerts = await clinic.listRecords('alerts');
    expect(alerts.map(alert => alert.kind)).toEqual(expectedKinds);
  });

  test('never changes the plan', async () => {
    await prescribePlan(clinic, therapist, patient, { templateId: 'knee-replacement' });
    const expectedPlans = await clinic.listRecords('plans');
    generateReply.mockResolvedValue(HIGH_RISK_REPLY);

    await submitAndAnalyzeCheckIn(clinic, patient);

    expect(await clinic.listRecords('plans')).toEqual(expectedPlans);
  });

  test('is not requested again', async () => {
    const checkIn = await submitAndAnalyzeCheckIn(clinic, patient);

    await analyzeCheckIn(clinic, patient, checkIn);

    expect(generateReply).toHaveBeenCalledTimes(1);
  });
});

describe('a failed attempt', () => {
  test('keeps the answers when the model rejects', async () => {
    generateReply.mockRejectedValue(new Error('Model refused the request'));

    const checkIn = await submitAndAnalyzeCheckIn(clinic, patient, { answers: { pain: 5 } });

    expect(checkIn).toMatchObject({
      status: 'failed',
      failureReason: 'modelError',
      answers: { pain: 5 },
    });
  });

  test('records a malformed reply', async () => {
    generateReply.mockResolvedValue({ ...MODEL_REPLY, risk: 'severe' });

    expect(await submitAndAnalyzeCheckIn(clinic, patient)).toMatchObject({
      status: 'failed',
      failureReason: 'malformedReply',
    });
  });

  test('records a missing gateway', async () => {
    clinic.gateways.model = null;

    expect(await submitAndAnalyzeCheckIn(clinic, patient)).toMatchObject({
      status: 'failed',
      failureReason: 'unavailable',
    });
  });

  test('times out on a gateway that ignores the abort signal', async () => {
    generateReply.mockReturnValue(new Promise(() => {}));

    expect(await callModel({ generateReply }, {}, 10)).toEqual({ failureReason: 'timeout' });
  });

  test('can be retried', async () => {
    generateReply.mockResolvedValueOnce(null);
    const checkIn = await submitAndAnalyzeCheckIn(clinic, patient);

    expect(await analyzeCheckIn(clinic, therapist, checkIn)).toMatchObject({
      status: 'done',
      attemptCount: 2,
    });
  });
});

describe('a slow attempt', () => {
  test('blocks a second attempt while it runs', async () => {
    const { checkIn, finishAttempt } = await startSlowAttempt();

    await analyzeCheckIn(clinic, patient, checkIn);
    await finishAttempt(MODEL_REPLY);

    expect(generateReply).toHaveBeenCalledTimes(1);
  });

  test('does not overwrite the result of a retry', async () => {
    const { checkIn, finishAttempt } = await startSlowAttempt();
    clinic.setNow(NOW + PENDING_TIMEOUT_MS);
    const retriedCheckIn = await analyzeCheckIn(clinic, patient, checkIn);

    await finishAttempt(HIGH_RISK_REPLY);

    expect(await clinic.getRecord('checkIns', checkIn.id)).toEqual(retriedCheckIn);
  });

  test('raises no alert after its deadline', async () => {
    const { finishAttempt } = await startSlowAttempt();
    clinic.setNow(NOW + PENDING_TIMEOUT_MS);

    await finishAttempt(HIGH_RISK_REPLY);

    expect(await clinic.listRecords('alerts')).toEqual([]);
  });
});

describe('a check-in that is never analyzed', () => {
  test.each([
    [PENDING_TIMEOUT_MS - 1, 'pending'],
    [PENDING_TIMEOUT_MS, 'failed'],
  ])('is stored by a sweep %i ms later as %s', async (elapsedMs, expectedStatus) => {
    const { id } = await submitCheckIn(clinic, patient);
    clinic.setNow(NOW + elapsedMs);

    await clinic.runSweep('failOverdueCheckIns');

    expect((await clinic.getRecord('checkIns', id)).status).toBe(expectedStatus);
  });

  test('reads as failed before the sweep runs', async () => {
    const { id } = await submitCheckIn(clinic, patient);
    clinic.setNow(NOW + PENDING_TIMEOUT_MS);

    const checkIn = await clinic.call(patient, 'assessments.getCheckIn', { checkInId: id });

    expect(checkIn.status).toBe('failed');
  });
});
