import { createSupportFixture } from './fixture.js';

// Clocks change on this date in the agent's zone, New York, so it has 23 hours.
const DATE_FILTERS = { fromDate: '2027-03-14', toDate: '2027-03-14' };

let clinic, callAsSupport;

const addEvents = events =>
  clinic.runTransaction(({ store }) =>
    events.forEach(({ id, time = '2027-03-14T15:00Z', ...fields }) =>
      store.create('auditEvents', id, {
        actorId: 'therapist',
        actorRole: 'therapist',
        action: 'monitoring.getCaseload',
        verb: 'read',
        recordType: 'caseload',
        recordId: null,
        patientIds: ['patient'],
        outcome: 'allowed',
        reason: null,
        at: Date.parse(time),
        ...fields,
      }),
    ),
  );

const listEventIds = async filters => {
  const { items } = await callAsSupport('listAuditEvents', { ...DATE_FILTERS, ...filters });
  return items.map(event => event.id).sort();
};

const exportPage = filters => callAsSupport('exportAuditEvents', { ...DATE_FILTERS, ...filters });

beforeEach(async () => {
  ({ clinic, callAsSupport } = await createSupportFixture());
  clinic.setNow('2027-04-01T12:00Z');
});

test.each([
  [{ outcome: 'denied' }, ['denied']],
  [{ actorId: 'colleague' }, ['otherActor']],
  [{ patientId: 'neighbor' }, ['otherPatient']],
  [{ actorId: 'therapist', patientId: 'patient', outcome: 'allowed' }, ['default']],
])('the filter %j selects %j', async (filters, expectedIds) => {
  await addEvents([
    { id: 'default' },
    { id: 'denied', outcome: 'denied' },
    { id: 'otherActor', actorId: 'colleague' },
    { id: 'otherPatient', patientIds: ['neighbor'] },
  ]);
  expect(await listEventIds(filters)).toEqual(expectedIds);
});

test("dates are whole days in the agent's time zone", async () => {
  await addEvents([
    { id: 'before', time: '2027-03-14T04:59:59.999Z' },
    { id: 'first', time: '2027-03-14T05:00Z' },
    { id: 'last', time: '2027-03-15T03:59:59.999Z' },
    { id: 'after', time: '2027-03-15T04:00Z' },
  ]);
  expect(await listEventIds()).toEqual(['first', 'last']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the export escapes the name %s', async name => {
  await Promise.all([clinic.addPatient({ id: 'patient', name }), addEvents([{ id: 'event' }])]);
  expect((await exportPage()).csv).toContain(`,"'${name}",`);
});

test("one patient's export identifies no other patient", async () => {
  await addEvents([{ id: 'event', patientIds: ['patient', 'neighbor'] }]);
  const { csv } = await exportPage({ patientId: 'patient' });
  expect(csv).toContain('"event"');
  expect(csv).not.toContain('neighbor');
});

test('the pages of an export join into one file with one header', async () => {
  await addEvents(Array.from({ length: 1001 }, (_, index) => ({ id: `event-${index}` })));
  const firstPage = await exportPage();
  const lastPage = await exportPage({ cursor: firstPage.nextCursor });

  const [header, ...rows] = (firstPage.csv + lastPage.csv).trimEnd().split('\r\n');
  expect(header).toMatch(/^\ufeff"time_utc",/);
  expect(new Set(rows).size).toBe(1001);
  expect(lastPage.nextCursor).toBeNull();
});

test('an alert’s events do not name its kind', async () => {
  await addEvents([
    { id: 'raised', recordType: 'alert', verb: 'create', action: 'assessments.reportWarningSigns' },
    { id: 'reviewed', recordType: 'alert', verb: 'update', recordId: 'patient_warningSign' },
  ]);
  const { items } = await callAsSupport('listAuditEvents', DATE_FILTERS);
  expect(items).toMatchObject([
    { action: 'updateAlert', recordId: null },
    { action: 'createAlert', recordId: null },
  ]);
});
