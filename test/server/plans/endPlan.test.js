import { prescribePlan } from '../../../dev/clinic/plans.js';
import { createTestClinic } from '../../support/testClinic.js';

const FEBRUARY_PLAN = {
  templateId: 'knee-replacement',
  startDate: '2027-02-01',
  endDate: '2027-02-14',
};
// 23:59 on February 14 and 00:00 on February 15 in Los Angeles.
const LAST_MINUTE = '2027-02-15T07:59:00Z';
const EXPIRY = '2027-02-15T08:00:00Z';

let clinic, therapist, patient, plan;

const listActivePlans = async () =>
  (await clinic.call(patient, 'plans.listActivePlans', { patientId: patient.id })).plans;
const getStoredStatus = async () => (await clinic.getRecord('plans', plan.id)).status;
const endPlan = (user = therapist) => clinic.call(user, 'plans.endPlan', { planId: plan.id });

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow('2027-02-01T02:00:00Z');
  therapist = await clinic.addTherapist();
  patient = await clinic.addPatient({ timezone: 'America/Los_Angeles' });
  await clinic.assign(therapist, patient);
  plan = await prescribePlan(clinic, therapist, patient, FEBRUARY_PLAN);
  clinic.setNow('2027-02-10T20:00:00Z');
});

describe('a plan for February 1 to 14 in Los Angeles', () => {
  test('keeps its calendar dates', async () => {
    expect(await listActivePlans()).toMatchObject([
      { startDate: '2027-02-01', effectiveFrom: '2027-02-01', effectiveTo: '2027-02-14' },
    ]);
  });

  test('is active through the last minute of the 14th', async () => {
    clinic.setNow(LAST_MINUTE);
    await clinic.runSweep('endExpiredPlans');
    expect(await listActivePlans()).toHaveLength(1);
  });

  test('is not listed on the 15th, even before the sweep', async () => {
    clinic.setNow(EXPIRY);
    expect(await listActivePlans()).toEqual([]);
  });

  test('is marked ended by the sweep on the 15th', async () => {
    clinic.setNow(EXPIRY);
    await clinic.runSweep('endExpiredPlans');
    expect(await getStoredStatus()).toBe('ended');
  });

  test('is marked ended, not superseded, by a new plan on the 15th', async () => {
    clinic.setNow(EXPIRY);
    await prescribePlan(clinic, therapist, patient, { templateId: 'balance' });
    expect(await getStoredStatus()).toBe('ended');
  });
});

describe('endPlan', () => {
  test('takes the plan out of force from today', async () => {
    await endPlan();
    expect(await clinic.getRecord('plans', plan.id)).toMatchObject({
      status: 'ended',
      effectiveTo: '2027-02-09',
    });
  });

  test('a retry on a later day changes nothing', async () => {
    const endedPlan = await endPlan();
    clinic.setNow('2027-02-12T20:00:00Z');
    expect(await endPlan()).toEqual(endedPlan);
  });

  test('refuses a superseded version', async () => {
    await prescribePlan(clinic, therapist, patient, { templateId: 'balance' });
    await expect(endPlan()).rejects.toThrow('planOutdated');
  });

  test('requires a confirmation from a colleague', async () => {
    const colleague = await clinic.addTherapist();
    await clinic.assign(colleague, patient);
    await expect(endPlan(colleague)).rejects.toThrow('planReplacementUnconfirmed');
  });

  test('makes an edit of the ended version stale', async () => {
    await endPlan();
    await expect(
      prescribePlan(clinic, therapist, patient, { ...FEBRUARY_PLAN, baseVersion: 1 }),
    ).rejects.toThrow('planOutdated');
  });

  test('the next plan continues the version numbers', async () => {
    await endPlan();
    expect(
      (await prescribePlan(clinic, therapist, patient, { templateId: 'balance' })).version,
    ).toBe(2);
  });
});
