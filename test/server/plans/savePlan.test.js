import { addOwnExercise, buildPlanInput, prescribePlan } from '../../../dev/clinic/plans.js';
import { STARTER_TEMPLATES } from '../../../functions/domain/library/index.js';
import { createTestClinic } from '../../support/testClinic.js';

const KNEE_PLAN = { templateId: 'knee-replacement' };
const DOSE = { sets: 1, reps: 4, timesPerWeek: 7 };

let clinic, therapist, patient;

const addAssignedTherapist = async profile => {
  const user = await clinic.addTherapist(profile);
  await clinic.assign(user, patient);
  return user;
};

const listPushKinds = async user =>
  (await clinic.listRecords('outbox', { userId: user.id })).map(entry => entry.kind);

const prescribeExercise = (author, exercise, options) =>
  prescribePlan(clinic, author, patient, {
    items: [{ exerciseId: exercise.id, ...DOSE }],
    ...options,
  });

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow('2027-02-08T15:00:00Z');
  patient = await clinic.addPatient();
  therapist = await addAssignedTherapist({ disciplines: ['PT', 'OT', 'SLP'] });
});

describe('versions', () => {
  test('an edit supersedes the previous version as of yesterday', async () => {
    const firstPlan = await prescribePlan(clinic, therapist, patient, KNEE_PLAN);
    clinic.setNow('2027-02-11T15:00:00Z');
    const secondPlan = await prescribePlan(clinic, therapist, patient, { templateId: 'balance' });

    expect(secondPlan).toMatchObject({ version: 2, status: 'active', effectiveFrom: '2027-02-11' });
    expect(await clinic.getRecord('plans', firstPlan.id)).toEqual({
      ...firstPlan,
      status: 'superseded',
      effectiveTo: '2027-02-10',
    });
  });

  test('saving every starter template leaves one active plan per discipline', async () => {
    for (const { id } of STARTER_TEMPLATES)
      await prescribePlan(clinic, therapist, patient, { templateId: id });

    const { plans } = await clinic.call(patient, 'plans.listActivePlans', {
      patientId: patient.id,
    });
    expect(plans.map(plan => plan.discipline)).toEqual(['PT', 'OT', 'SLP']);
  });

  test('a retry stores one version and sends one push', async () => {
    const input = buildPlanInput(therapist, patient, KNEE_PLAN);
    await clinic.call(therapist, 'plans.savePlan', input);
    await clinic.call(therapist, 'plans.savePlan', input);

    expect(await clinic.listRecords('plans')).toHaveLength(1);
    expect(await listPushKinds(patient)).toEqual(['plan']);
  });

  test('a stale baseVersion is refused with the current version', async () => {
    await prescribePlan(clinic, therapist, patient, KNEE_PLAN);
    await prescribePlan(clinic, therapist, patient, KNEE_PLAN);

    await expect(
      prescribePlan(clinic, therapist, patient, { ...KNEE_PLAN, baseVersion: 1 }),
    ).rejects.toMatchObject({ reason: 'planOutdated', details: { version: 2 } });
  });

  test('of two concurrent saves, one is stored and one is refused', async () => {
    const saveFirstVersion = () =>
      clinic.call(therapist, 'plans.savePlan', buildPlanInput(therapist, patient, KNEE_PLAN));
    const results = await Promise.allSettled([saveFirstVersion(), saveFirstVersion()]);

    expect(results.map(result => result.reason?.reason ?? 'saved').sort()).toEqual([
      'planOutdated',
      'saved',
    ]);
  });
});

describe('colleagues', () => {
  let colleague, plan;

  beforeEach(async () => {
    colleague = await addAssignedTherapist({ disciplines: ['PT'] });
    plan = await prescribePlan(clinic, therapist, patient, KNEE_PLAN);
  });

  test('replacing a plan requires a confirmation', async () => {
    await expect(prescribePlan(clinic, colleague, patient, KNEE_PLAN)).rejects.toThrow(
      'planReplacementUnconfirmed',
    );
  });

  test('a confirmed replacement notifies the author', async () => {
    await prescribePlan(clinic, colleague, patient, { ...KNEE_PLAN, isReplacementConfirmed: true });
    expect(await listPushKinds(therapist)).toEqual(['planReplaced']);
  });

  test('a plan outside the caller’s disciplines is refused', async () => {
    await expect(
      prescribePlan(clinic, colleague, patient, { templateId: 'voice' }),
    ).rejects.toThrow('planOutsideDiscipline');
  });

  test('the clientId of another author’s plan is denied', async () => {
    await expect(
      prescribePlan(clinic, colleague, patient, { ...KNEE_PLAN, clientId: plan.id }),
    ).rejects.toThrow('accessDenied');
  });

  test('another therapist’s exercise cannot be added', async () => {
    await expect(
      prescribeExercise(therapist, await addOwnExercise(clinic, colleague)),
    ).rejects.toThrow('exerciseNotFound');
  });

  test('another therapist’s exercise can stay in a replaced plan', async () => {
    const exercise = await addOwnExercise(clinic, therapist);
    await prescribeExercise(therapist, exercise);

    const { items } = await prescribeExercise(colleague, exercise, {
      isReplacementConfirmed: true,
    });
    expect(items[0].exercise.text.en.title).toBe(exercise.title);
  });
});

describe('own exercises', () => {
  test('a library edit reaches only the next version', async () => {
    const exercise = await addOwnExercise(clinic, therapist, { title: 'Old title' });
    await prescribeExercise(therapist, exercise);
    await clinic.db.collection('exercises').doc(exercise.id).update({ title: 'New title' });
    clinic.setNow('2027-02-09T15:00:00Z');
    await prescribeExercise(therapist, exercise);

    const versions = await clinic.call(therapist, 'plans.listPlanVersions', {
      patientId: patient.id,
    });
    expect(versions.items.map(plan => plan.items[0].exercise.text.en.title)).toEqual([
      'New title',
      'Old title',
    ]);
  });

  test('a malformed document is refused', async () => {
    const exercise = await addOwnExercise(clinic, therapist, { imageId: '../users/1' });
    await expect(prescribeExercise(therapist, exercise)).rejects.toThrow('exerciseNotFound');
  });
});
