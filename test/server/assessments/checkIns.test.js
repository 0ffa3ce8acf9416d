import {
  analyzeCheckIn,
  submitAndAnalyzeCheckIn,
  submitCheckIn,
} from '../../../dev/clinic/assessments.js';
import { logExercises } from '../../../dev/clinic/logs.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { getLatestCheckIn } from '../../../functions/src/assessments/latestCheckIn.js';
import { NOW, setUpCareTeam } from './setup.js';

let clinic, patient, therapist;

beforeEach(async () => {
  ({ clinic, patient, therapist } = await setUpCareTeam());
});

const getCheckIn = (user, { id }) => clinic.call(user, 'assessments.getCheckIn', { checkInId: id });
const reviewCheckIn = ({ id }) =>
  clinic.call(therapist, 'assessments.reviewCheckIn', { checkInId: id });
const readLatestCheckIn = () =>
  clinic.runTransaction(context => getLatestCheckIn(context, patient.id));
const reportSigns = (clientId, signIds) =>
  clinic.call(patient, 'assessments.reportWarningSigns', { clientId, signIds });
const listAlertedSignIds = async () => {
  const [alert] = await clinic.listRecords('alerts', { kind: 'warningSign' });
  return alert.evidence.flatMap(entry => entry.signIds).sort();
};

describe('submitCheckIn', () => {
  test('stores one check-in for a repeated clientId', async () => {
    await submitCheckIn(clinic, patient, { clientId: 'check-in-1' });
    await submitCheckIn(clinic, patient, { clientId: 'check-in-1' });

    expect(await clinic.listRecords('checkIns')).toHaveLength(1);
  });

  test("refuses the clientId of another patient's check-in", async () => {
    const otherPatient = await clinic.addPatient();
    await clinic.assign(therapist, otherPatient);
    const { id } = await submitCheckIn(clinic, patient);

    await expect(submitCheckIn(clinic, otherPatient, { clientId: id })).rejects.toThrow(
      'accessDenied',
    );
  });

  test('refuses a patient without a therapist', async () => {
    await expect(submitCheckIn(clinic, await clinic.addPatient())).rejects.toThrow(
      'selfReportNeedsTherapist',
    );
  });

  test('refuses a patient without data consent', async () => {
    const unconsentedPatient = await clinic.addPatient({ consentData: null });

    await expect(submitCheckIn(clinic, unconsentedPatient)).rejects.toThrow(
      'selfReportNeedsConsent',
    );
  });

  test('refuses the eleventh check-in in a day', async () => {
    for (let count = 0; count < 10; count += 1) await submitCheckIn(clinic, patient);

    await expect(submitCheckIn(clinic, patient)).rejects.toMatchObject({
      reason: 'tooManyCheckIns',
      details: { limit: 10 },
    });
  });

  test('gives medium risk while a pain alert is open', async () => {
    const plan = await prescribePlan(clinic, therapist, patient, {
      templateId: 'knee-replacement',
    });
    await logExercises(clinic, patient, plan, [{ pain: 8 }, { pain: 8 }]);

    expect(await submitCheckIn(clinic, patient)).toMatchObject({
      risk: 'medium',
      riskRuleIds: ['painAlert'],
    });
  });
});

describe('warning signs', () => {
  test('raise the alert before the model is called', async () => {
    await submitCheckIn(clinic, patient, { answers: { urgentSigns: ['calf'] } });

    expect(await listAlertedSignIds()).toEqual(['calf']);
  });

  test('raise the alert for a check-in that is never finished', async () => {
    await reportSigns('check-in-1', ['chest']);

    expect(await listAlertedSignIds()).toEqual(['chest']);
  });

  test('are each reported once per check-in', async () => {
    await reportSigns('check-in-1', ['fall']);
    await reportSigns('check-in-1', ['fall', 'selfHarm']);
    await submitCheckIn(clinic, patient, {
      clientId: 'check-in-1',
      answers: { urgentSigns: ['fall'], selfHarm: 'yes' },
    });

    expect(await listAlertedSignIds()).toEqual(['fall', 'selfHarm']);
  });

  test('are reported again in a later check-in', async () => {
    await reportSigns('check-in-1', ['fall']);
    await reportSigns('check-in-2', ['fall']);

    expect(await listAlertedSignIds()).toEqual(['fall', 'fall']);
  });
});

describe('reading', () => {
  test('gives the therapist the same result as the patient', async () => {
    const checkIn = await submitAndAnalyzeCheckIn(clinic, patient, { note: 'Stairs are easier' });

    expect(await getCheckIn(therapist, checkIn)).toEqual(await getCheckIn(patient, checkIn));
  });

  test('lists the newest check-in first', async () => {
    await submitCheckIn(clinic, patient, { clientId: 'older' });
    clinic.setNow(NOW + HOUR_MS);
    await submitCheckIn(clinic, patient, { clientId: 'newer' });

    const { items } = await clinic.call(therapist, 'assessments.listCheckIns', {
      patientId: patient.id,
    });

    expect(items.map(item => item.id)).toEqual(['newer', 'older']);
  });

  test('has no latest check-in before the first', async () => {
    expect(await readLatestCheckIn()).toBeNull();
  });

  test('keeps the latest check-in when an older one is reviewed', async () => {
    const olderCheckIn = await submitAndAnalyzeCheckIn(clinic, patient);
    clinic.setNow(NOW + HOUR_MS);
    const newerCheckIn = await submitAndAnalyzeCheckIn(clinic, patient);

    await reviewCheckIn(olderCheckIn);

    expect(await readLatestCheckIn()).toEqual(newerCheckIn);
  });
});

describe('reviewCheckIn', () => {
  test('shows the patient who reviewed it, and when', async () => {
    const checkIn = await submitAndAnalyzeCheckIn(clinic, patient);
    clinic.setNow(NOW + HOUR_MS);

    await reviewCheckIn(checkIn);

    expect(await getCheckIn(patient, checkIn)).toMatchObject({
      reviewedAt: NOW + HOUR_MS,
      reviewerName: therapist.name,
    });
  });

  test('keeps the time of the first review', async () => {
    const checkIn = await submitAndAnalyzeCheckIn(clinic, patient);
    await reviewCheckIn(checkIn);
    clinic.setNow(NOW + MINUTE_MS);

    expect(await reviewCheckIn(checkIn)).toMatchObject({ reviewedAt: NOW });
  });

  test('is cleared by a summary that arrives afterward', async () => {
    const checkIn = await submitCheckIn(clinic, patient);
    await reviewCheckIn(checkIn);

    expect(await analyzeCheckIn(clinic, patient, checkIn)).toMatchObject({ reviewedAt: null });
  });
});

test('changed answers under a used clientId are refused', async () => {
  await submitCheckIn(clinic, patient, { clientId: 'check-in-1', answers: { pain: 3 } });
  const request = submitCheckIn(clinic, patient, { clientId: 'check-in-1', answers: { pain: 9 } });
  await expect(request).rejects.toThrow('checkInExists');
});
