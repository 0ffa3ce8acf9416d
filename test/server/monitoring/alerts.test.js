import { submitCheckIn } from '../../../dev/clinic/assessments.js';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { raiseAlerts } from '../../../functions/src/monitoring/alerts.js';
import { createFixture, getNoon } from './fixture.js';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
  fixture.setDate('2027-02-02');
});

const addLog = async (minute, pain, itemIndex = 0) => {
  const loggedAt = getNoon('2027-02-01') + minute * MINUTE_MS;
  return (await fixture.addLogs([{ loggedAt, pain, itemIndex }]))[0];
};
const listAlerts = async viewer => (await fixture.getDetail(viewer)).alerts;
const listPainPairs = async () =>
  (await listAlerts()).flatMap(alert =>
    alert.evidence.map(entry => entry.logs.map(log => log.pain)),
  );
const reviewAlert = ({ id, revision }, reviewer = fixture.therapist) =>
  fixture.clinic.call(reviewer, 'monitoring.reviewAlert', { alertId: id, revision });

describe.each([
  ['the next day', '2027-02-02'],
  ['a month late', '2027-03-02'],
])('logs uploaded %s', (_, uploadDate) => {
  beforeEach(() => fixture.setDate(uploadDate));

  test('two consecutive high scores raise an alert with their evidence', async () => {
    await addLog(1, 8);
    await addLog(2, 7, 1);
    const expectedLogs = [
      { pain: 8, date: '2027-02-01', title: { en: 'Heel slides' } },
      { pain: 7, date: '2027-02-01' },
    ];
    expect(await listAlerts()).toMatchObject([
      { kind: 'pain', evidence: [{ logs: expectedLogs }] },
    ]);
  });

  test('high scores that arrive in reverse order are consecutive', async () => {
    await addLog(2, 9);
    await addLog(3, 1);
    await addLog(1, 8);
    expect(await listPainPairs()).toEqual([[8, 9]]);
  });

  test('high scores that only arrive one after the other are not consecutive', async () => {
    await addLog(2, 6);
    await addLog(1, 8);
    await addLog(3, 8);
    expect(await listPainPairs()).toEqual([]);
  });

  test('another exercise between two high scores does not hide them', async () => {
    await addLog(1, 8);
    await addLog(2, 0, 1);
    await addLog(3, 9);
    expect(await listPainPairs()).toEqual([[8, 9]]);
  });

  test('deleting the log between two high scores makes them consecutive', async () => {
    await addLog(1, 8);
    const middleLog = await addLog(2, 1);
    await addLog(3, 9);
    await fixture.deleteLog(middleLog);
    expect(await listPainPairs()).toEqual([[8, 9]]);
  });
});

test.each([
  ['earlier', ['2027-02-01', '2027-03-01']],
  ['later', ['2027-03-01', '2027-02-01']],
])('high scores a month apart are consecutive when the %s one arrives first', async (_, dates) => {
  fixture.setDate('2027-03-02');
  for (const date of dates) await fixture.addLogs([{ loggedAt: getNoon(date), pain: 8 }]);
  expect(await listPainPairs()).toEqual([[8, 8]]);
});

describe('an open pain alert', () => {
  let alert, secondLog;

  beforeEach(async () => {
    await addLog(1, 8);
    secondLog = await addLog(2, 8);
    [alert] = await listAlerts();
  });

  test('stays after a pain-free log', async () => {
    await addLog(3, 0);
    expect((await fixture.getCaseloadRow()).alertKinds).toContain('pain');
  });

  test('stays when its evidence is deleted, and says so', async () => {
    await fixture.deleteLog(secondLog);
    expect(await listAlerts()).toMatchObject([{ deletedLogIds: [secondLog.clientId] }]);
  });

  test('closes only for the therapist who reviews it', async () => {
    const colleague = await fixture.addColleague('OT');
    await reviewAlert(alert);
    expect(await listAlerts()).toEqual([]);
    expect((await fixture.getCaseloadRow()).alertKinds).not.toContain('pain');
    expect((await fixture.getCaseloadRow(colleague)).alertKinds).toEqual(['pain']);
  });

  test('is not shown to a therapist who joins after everyone reviewed it', async () => {
    await reviewAlert(alert);
    expect(await listAlerts(await fixture.addColleague('OT'))).toEqual([]);
  });

  test('reopens with the new evidence and pushes again', async () => {
    await reviewAlert(alert);
    await addLog(3, 9);
    expect(await listPainPairs()).toEqual([[8, 9]]);
    expect(await fixture.listAlertPushes()).toHaveLength(2);
  });

  test('keeps evidence that arrived while the therapist was reading', async () => {
    await addLog(3, 10);
    expect(await reviewAlert(alert)).toEqual({ hasNewEvidence: true });
    expect(await listPainPairs()).toEqual([[8, 10]]);
  });

  test('ranks after a warning sign and a high AI risk', async () => {
    const evidence = { at: fixture.clinic.getNow(), checkInId: 'check-in-1' };
    await fixture.clinic.runTransaction(context =>
      raiseAlerts(context, fixture.patient, [
        { kind: 'aiRisk', evidence },
        { kind: 'warningSign', evidence: { ...evidence, signIds: ['fall'] } },
      ]),
    );
    expect((await listAlerts()).map(({ kind }) => kind)).toEqual(['warningSign', 'aiRisk', 'pain']);
  });
});

test('a pain alert left unreviewed by a removed therapist does not raise check-in risk', async () => {
  await fixture.addColleague('OT');
  await addLog(1, 8);
  await addLog(2, 8);
  await reviewAlert((await listAlerts())[0]);
  await fixture.updatePatient({ therapistIds: [fixture.therapist.id] });
  expect((await submitCheckIn(fixture.clinic, fixture.patient)).minimumRisk).toBe('low');
});
