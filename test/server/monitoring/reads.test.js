import { listDates } from '../../../functions/domain/monitoring/dates.js';
import { getModelMetrics, getPeriodSummary } from '../../../functions/src/monitoring/metrics.js';
import { createFixture, createItems } from './fixture.js';

let fixture, clinic, therapist, patient;

beforeEach(async () => {
  fixture = await createFixture({ items: createItems(7) });
  ({ clinic, therapist, patient } = fixture);
  fixture.setDate('2027-02-15');
  await fixture.addLogsOnDates(listDates('2027-02-01', '2027-02-14'));
});

test('Caseload lists only assigned patients, most urgent first, and audits them', async () => {
  const newPatient = await clinic.addPatient({ name: 'Zoe Young' });
  await clinic.assign(therapist, newPatient);
  await clinic.addPatient({ name: 'Not Assigned' });
  const { patients } = await clinic.call(therapist, 'monitoring.getCaseload');
  expect(patients).toMatchObject([
    { name: 'Zoe Young', adherencePercent: null, lastLogDate: null, alertKinds: [] },
    { name: 'Pat Lee', adherencePercent: 86, lastLogDate: '2027-02-14', daysSinceLastLog: 1 },
  ]);
  expect(await clinic.listRecords('auditEvents', { recordType: 'caseload' })).toMatchObject([
    { patientIds: [newPatient.id, patient.id] },
  ]);
});

test.each(['getCaseloadRow', 'getDetail', 'getProgress'])(
  '%s reads no more documents at ten times the history',
  async method => {
    const countReads = async () => {
      const initialCount = clinic.usage.readCount;
      await fixture[method]();
      return clinic.usage.readCount - initialCount;
    };
    const shortHistoryCount = await countReads();
    fixture.setDate('2027-06-21');
    await fixture.addLogsOnDates(listDates('2027-02-15', '2027-06-20'));
    expect(await countReads()).toBe(shortHistoryCount);
  },
);

test('the model’s metrics hold no string, so no id, date or title', async () => {
  const metrics = await clinic.runTransaction(context => getModelMetrics(context, patient));
  expect(metrics).toMatchObject({
    adherencePercent: 86,
    daysSinceLastLog: 1,
    hasOpenPainAlert: false,
  });
  expect(JSON.stringify(metrics)).not.toMatch(/[:[]"/);
});

test('a period summary covers only its own dates', async () => {
  const period = { fromDate: '2027-02-08', toDate: '2027-02-10' };
  expect(
    await clinic.runTransaction(context => getPeriodSummary(context, patient, period)),
  ).toMatchObject({
    adherencePercent: 100,
    logCount: 3,
    meanPain: 2,
    weeks: [{ weekStart: '2027-02-08' }],
  });
});
