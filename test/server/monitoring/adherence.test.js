import { prescribePlan } from '../../../dev/clinic/plans.js';
import { STARTER_EXERCISES } from '../../../functions/domain/library/index.js';
import { listDates } from '../../../functions/domain/monitoring/dates.js';
import { createFixture, createItems } from './fixture.js';

const SPEECH_EXERCISE_ID = STARTER_EXERCISES.find(({ discipline }) => discipline === 'SLP').id;

const saveVersion = ({ clinic, therapist, patient }, timesPerWeek) =>
  prescribePlan(clinic, therapist, patient, { items: createItems(timesPerWeek) });

describe('figures', () => {
  test('1 of 4 on a new plan is 25% with a badge and no push', async () => {
    const fixture = await createFixture({ items: createItems(4) });
    await fixture.addLogs([{}]);
    expect(await fixture.getCaseloadRow()).toMatchObject({
      adherencePercent: 25,
      alertKinds: ['adherence'],
      newPlanDay: 1,
    });
    expect(await fixture.listAlertPushes()).toEqual([]);
  });

  test('rolling week: four logs late last week are still 100% on Monday', async () => {
    const fixture = await createFixture({ items: createItems(4) });
    fixture.setDate('2027-02-08');
    await fixture.addLogsOnDates(listDates('2027-02-04', '2027-02-07'));
    expect((await fixture.getProgress()).weeks[0]).toMatchObject({
      percent: 100,
      isPartial: false,
    });
    expect(await fixture.getCaseloadRow()).toMatchObject({ adherencePercent: 100, alertKinds: [] });
  });

  test('history rescored: a harder version leaves last week at 100%', async () => {
    const fixture = await createFixture({ items: createItems(3) });
    fixture.setDate('2027-02-08');
    await fixture.addLogsOnDates(['2027-02-01', '2027-02-03', '2027-02-05']);
    await saveVersion(fixture, 7);
    expect((await fixture.getProgress()).weeks).toMatchObject([
      { weekStart: '2027-02-01', percent: 100, dueCount: 3 },
      { weekStart: '2027-02-08', percent: 0, dueCount: 7, isPartial: true },
    ]);
  });

  test('mid-week edit: 7 becomes 14 on Thursday, so 11 logs are 11 of 11', async () => {
    const fixture = await createFixture({ items: createItems(7) });
    fixture.setDate('2027-02-11');
    const secondPlan = await saveVersion(fixture, 14);
    fixture.setDate('2027-02-14');
    const laterDates = listDates('2027-02-11', '2027-02-14');
    await fixture.addLogsOnDates(listDates('2027-02-08', '2027-02-10'));
    await fixture.addLogsOnDates([...laterDates, ...laterDates], secondPlan);
    expect((await fixture.getProgress()).weeks[1]).toMatchObject({
      doneCount: 11,
      dueCount: 11,
      percent: 100,
    });
    expect(await fixture.clinic.listRecords('logs', { planId: fixture.plan.id })).toHaveLength(3);
    expect(await fixture.clinic.listRecords('logs', { planId: secondPlan.id })).toHaveLength(8);
  });

  test('each therapist gets the figure of their own plan, and the patient that of all', async () => {
    const fixture = await createFixture({ items: createItems(2) });
    const colleague = await fixture.addColleague('SLP');
    await prescribePlan(fixture.clinic, colleague, fixture.patient, {
      items: [{ exerciseId: SPEECH_EXERCISE_ID, timesPerWeek: 6 }],
    });
    await fixture.addLogs([{}, {}]);
    expect(await fixture.getCaseloadRow()).toMatchObject({ adherencePercent: 100, alertKinds: [] });
    expect(await fixture.getCaseloadRow(colleague)).toMatchObject({ adherencePercent: 0 });
    expect((await fixture.getProgress()).adherence.percent).toBe(25);
  });
});

test('a therapist who left the care team gets no push about their old plan', async () => {
  const fixture = await createFixture();
  await fixture.updatePatient({ therapistIds: [] });
  fixture.setDate('2027-02-08');
  await fixture.clinic.runSweep('sweepAdherence');
  expect(await fixture.listAlertPushes()).toEqual([]);
});

describe('a weekly exercise that was done last week and is due again today', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createFixture({ items: createItems(1) });
    await fixture.addLogs([{}]);
    fixture.setDate('2027-02-08');
    await fixture.clinic.runSweep('sweepAdherence');
  });

  test('shows the literal figure and badge', async () => {
    expect(await fixture.getCaseloadRow()).toMatchObject({
      adherencePercent: 0,
      alertKinds: ['adherence'],
    });
  });

  test('causes no push while it can still be done', async () => {
    expect(await fixture.listAlertPushes()).toEqual([]);
  });

  test('causes a push the day after it was missed', async () => {
    fixture.setDate('2027-02-09');
    await fixture.clinic.runSweep('sweepAdherence');
    expect(await fixture.listAlertPushes()).toHaveLength(1);
  });
});

describe('a patient who has logged nothing for a week', () => {
  let fixture;
  const runSweep = () => fixture.clinic.runSweep('sweepAdherence');
  const listAlerts = () => fixture.clinic.listRecords('alerts', { kind: 'adherence' });

  beforeEach(async () => {
    fixture = await createFixture({ items: createItems(4) });
    fixture.setDate('2027-02-08');
    await runSweep();
  });

  test('has an open alert with its evidence', async () => {
    expect(await listAlerts()).toMatchObject([
      { status: 'open', evidence: [{ percent: 0, dueCount: 4, newPlanDay: null }] },
    ]);
  });

  test('causes one generic push, however often the sweep runs', async () => {
    fixture.setDate('2027-02-09');
    await runSweep();
    expect(await fixture.listAlertPushes()).toMatchObject([{ text: 'You have a new alert' }]);
  });

  test('clears the alert by reaching 50%', async () => {
    await fixture.addLogs([{}, {}]);
    expect(await listAlerts()).toMatchObject([{ status: 'cleared' }]);
  });

  test('has no figure and no alert once the plan ends', async () => {
    await fixture.clinic.call(fixture.therapist, 'plans.endPlan', { planId: fixture.plan.id });
    expect(await listAlerts()).toMatchObject([{ status: 'cleared' }]);
    expect(await fixture.getCaseloadRow()).toMatchObject({
      adherencePercent: null,
      alertKinds: [],
    });
  });

  test('has no alert after withdrawing data consent', async () => {
    await fixture.updatePatient({ consentData: null });
    expect((await fixture.getDetail()).adherenceAlerts).toEqual([]);
    await runSweep();
    expect(await listAlerts()).toMatchObject([{ status: 'cleared' }]);
  });

  test('has an alert that a review cannot close', async () => {
    const [{ id: alertId }] = await listAlerts();
    const review = fixture.clinic.call(fixture.therapist, 'monitoring.reviewAlert', {
      alertId,
      revision: 1,
    });
    await expect(review).rejects.toMatchObject({ reason: 'invalidValue' });
  });
});

test('a patient who logs only another discipline needs a plan from a new therapist', async () => {
  const fixture = await createFixture();
  await fixture.addLogs([{}]);
  const speechTherapist = await fixture.addColleague('SLP');
  expect((await fixture.getCaseloadRow(speechTherapist)).need).toBe('noPlan');
});

describe('a plan whose author left the care team', () => {
  let fixture, successor;

  beforeEach(async () => {
    fixture = await createFixture();
    successor = await fixture.addColleague('PT');
    const speechTherapist = await fixture.addColleague('SLP');
    await fixture.updatePatient({ therapistIds: [successor.id, speechTherapist.id] });
    fixture.setDate('2027-02-20');
  });

  test('is on the caseload of a therapist of its discipline', async () => {
    expect(await fixture.getCaseloadRow(successor)).toMatchObject({
      adherencePercent: 0,
      need: 'adherence',
    });
  });

  test('shows its alert on their Patient Detail', async () => {
    expect((await fixture.getDetail(successor)).adherenceAlerts).toHaveLength(1);
  });

  test('pushes its alert only to therapists of its discipline', async () => {
    await fixture.clinic.runSweep('sweepAdherence');
    const pushes = await fixture.clinic.listRecords('outbox', { kind: 'alert' });
    expect(pushes).toMatchObject([{ userId: successor.id }]);
  });
});
