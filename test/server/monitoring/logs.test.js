import { buildLog } from '../../../dev/clinic/logs.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { getRecentLogs } from '../../../functions/src/monitoring/recentLogs.js';
import { createFixture, createItems, getNoon } from './fixture.js';

let fixture, clinic, patient, therapist, plan;

beforeEach(async () => {
  fixture = await createFixture();
  ({ clinic, patient, therapist, plan } = fixture);
});

const createLog = overrides => buildLog(plan, { loggedAt: clinic.getNow(), ...overrides });
const uploadBatch = async (logs, user = patient) =>
  (await clinic.call(user, 'monitoring.uploadLogs', { logs })).results;
const listStoredLogs = () => clinic.listRecords('logs', { patientId: patient.id });

describe('uploadLogs', () => {
  test('stores a log with its exercise and plan version', async () => {
    const log = createLog({ pain: 4, note: '  Stiff today ' });
    expect(await uploadBatch([log])).toEqual([
      { clientId: log.clientId, status: 'saved', reason: null },
    ]);
    expect(await listStoredLogs()).toMatchObject([
      { id: log.clientId, exerciseId: 'heel-slides', planVersion: 1, pain: 4, note: 'Stiff today' },
    ]);
  });

  test('impatient taps: repeated uploads of one pain-8 log give one log and no pain alert', async () => {
    const log = createLog({ pain: 8 });
    await uploadBatch([log, log]);
    expect(await uploadBatch([log, log])).toMatchObject([{ status: 'saved' }]);
    expect(await listStoredLogs()).toHaveLength(1);
    expect(await fixture.getDetail()).toMatchObject({
      alerts: [],
      overview: { adherence: { doneCount: 1 } },
    });
  });

  test('late log: both logs count for the day in the patient’s zone', async () => {
    fixture.setDate('2027-02-11');
    await fixture.addLogs([
      { loggedAt: '2027-02-09T16:00:00Z' },
      { loggedAt: '2027-02-10T01:30:00Z' },
    ]);
    const { days } = await fixture.getProgress();
    expect(days.filter(day => day.logCount > 0)).toEqual([{ date: '2027-02-09', logCount: 2 }]);
  });

  test('clamps a time in the future to now', async () => {
    await uploadBatch([createLog({ loggedAt: clinic.getNow() + DAY_MS })]);
    expect(await listStoredLogs()).toMatchObject([
      { loggedAt: clinic.getNow(), date: '2027-02-01' },
    ]);
  });

  test('accepts a log on a superseded item', async () => {
    await prescribePlan(clinic, therapist, patient, { items: createItems(3) });
    expect(await uploadBatch([createLog()])).toMatchObject([{ status: 'saved' }]);
  });

  test.each([
    [{ pain: 11 }, 'logInvalid'],
    [{ planId: 'a/b' }, 'logInvalid'],
    [{ planItemId: 'unknown' }, 'logItemUnknown'],
    [{ loggedAt: 0 }, 'logTimeInvalid'],
  ])('refuses %o without holding up the next log', async (overrides, reason) => {
    expect(await uploadBatch([createLog(overrides), createLog()])).toMatchObject([
      { status: 'refused', reason },
      { status: 'saved' },
    ]);
  });

  test('refuses logs after data consent is withdrawn', async () => {
    await fixture.updatePatient({ consentData: null });
    expect(await uploadBatch([createLog()])).toMatchObject([{ reason: 'logConsentWithdrawn' }]);
  });

  test('refuses more than 50 logs and names the limit', async () => {
    const logs = Array.from({ length: 51 }, () => createLog());
    await expect(uploadBatch(logs)).rejects.toMatchObject({
      reason: 'tooMany',
      details: { max: 50 },
    });
  });
});

describe('another patient', () => {
  let other;

  beforeEach(async () => {
    other = await createFixture({ clinic });
  });

  test('cannot log on this patient’s plan', async () => {
    expect(await uploadBatch([createLog()], other.patient)).toMatchObject([
      { reason: 'logItemUnknown' },
    ]);
  });

  test('cannot overwrite a log by reusing its id', async () => {
    const [{ clientId }] = await fixture.addLogs([{ pain: 1 }]);
    await uploadBatch(
      [buildLog(other.plan, { clientId, pain: 9, loggedAt: clinic.getNow() })],
      other.patient,
    );
    expect(await clinic.getRecord('logs', clientId)).toMatchObject({
      patientId: patient.id,
      pain: 1,
    });
  });

  test('cannot delete a log by its id', async () => {
    const [log] = await fixture.addLogs([{}]);
    await other.deleteLog(log);
    expect(await listStoredLogs()).toHaveLength(1);
  });
});

describe('deleteLog', () => {
  test('counts the 24 hours from the log’s arrival', async () => {
    fixture.setDate('2027-02-05');
    const [log] = await fixture.addLogsOnDates(['2027-02-01']);
    fixture.setDate('2027-02-06');
    await fixture.deleteLog(log);
    expect(await listStoredLogs()).toEqual([]);
  });

  test('refuses after 24 hours', async () => {
    const [log] = await fixture.addLogs([{}]);
    clinic.setNow(getNoon('2027-02-02') + 1);
    await expect(fixture.deleteLog(log)).rejects.toMatchObject({ reason: 'logTooOldToDelete' });
  });

  test('a retry never revives a deleted log', async () => {
    const [log] = await fixture.addLogs([{}]);
    await fixture.deleteLog(log);
    expect(await uploadBatch([log])).toMatchObject([{ reason: 'logDeleted' }]);
  });

  test('stops a log that has not arrived yet', async () => {
    const log = createLog();
    await fixture.deleteLog(log);
    expect(await uploadBatch([log])).toMatchObject([{ reason: 'logDeleted' }]);
  });
});

test('listLogs pages newest first', async () => {
  const entries = Array.from({ length: 25 }, (_, index) => ({
    loggedAt: clinic.getNow() - index * MINUTE_MS,
  }));
  const logs = await fixture.addLogs(entries);
  const listPage = cursor =>
    clinic.call(therapist, 'monitoring.listLogs', { patientId: patient.id, cursor });
  const firstPage = await listPage(null);
  const secondPage = await listPage(firstPage.nextCursor);
  expect([...firstPage.items, ...secondPage.items].map(log => log.id)).toEqual(
    logs.map(log => log.clientId),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test('getRecentLogs returns today and the six days before', async () => {
  fixture.setDate('2027-02-08');
  const logs = await fixture.addLogsOnDates(['2027-02-01', '2027-02-02']);
  expect(await clinic.runTransaction(context => getRecentLogs(context, patient))).toEqual([
    { id: logs[1].clientId, exerciseId: 'heel-slides', discipline: 'PT', date: '2027-02-02' },
  ]);
});
