import { applyVisitEvents, createBookingInput } from '../../../dev/clinic/visits.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { createVisit } from '../../../functions/src/visits/createVisit.js';
import { createVisitFixture, MONDAY_NINE } from './fixture.js';

const DAY_MINUTES = 24 * 60;

let clinic, patient, therapist, requestVisit, getStoredVisit, listPushRecipients, visit;

beforeEach(async () => {
  ({ clinic, patient, therapist, requestVisit, getStoredVisit, listPushRecipients } =
    await createVisitFixture());
  visit = await requestVisit(MONDAY_NINE, { durationMin: 45 });
});

const runSweepAt = (name, minutesFromStart) => {
  clinic.setNow(visit.startAt + minutesFromStart * MINUTE_MS);
  return clinic.runSweep(name);
};

describe('closeOverdueVisits', () => {
  test.each([
    [[], 14, 'booked'],
    [[], 15, 'no_show'],
    [['therapistJoined'], 15, 'no_show'],
    [['patientJoined'], 44, 'in_progress'],
    [['patientJoined'], 45, 'cancelled'],
    [['patientJoined', 'therapistJoined'], 104, 'in_progress'],
    [['patientJoined', 'therapistJoined'], 105, 'completed'],
  ])('after %j, at minute %d, the status is %s', async (events, minute, expected) => {
    await applyVisitEvents(clinic, [visit], events);
    await runSweepAt('closeOverdueVisits', minute);
    expect((await getStoredVisit(visit)).status).toBe(expected);
  });

  test('a second run sends no second push', async () => {
    await applyVisitEvents(clinic, [visit], ['patientJoined']);
    await runSweepAt('closeOverdueVisits', 45);
    await runSweepAt('closeOverdueVisits', 46);
    expect(await listPushRecipients('visitCancelled')).toEqual([patient.id, therapist.id].sort());
  });

  test('closes more visits than fit in one page', async () => {
    await clinic.runTransaction(context => {
      for (let index = 1; index <= 100; index += 1) {
        const slot = { startAt: visit.startAt - index * HOUR_MS };
        createVisit(context, `visit${index}`, createBookingInput(therapist, patient, slot));
      }
    });
    await runSweepAt('closeOverdueVisits', 15);
    expect(await clinic.listRecords('appointments', { status: 'no_show' })).toHaveLength(101);
  });
});

describe('sendVisitReminders', () => {
  test.each([
    ['visitTomorrow', -DAY_MINUTES],
    ['visitSoon', -60],
  ])('sends %s once to each party', async (kind, minute) => {
    await runSweepAt('sendVisitReminders', minute);
    await runSweepAt('sendVisitReminders', minute + 1);
    expect(await listPushRecipients(kind)).toEqual([patient.id, therapist.id].sort());
  });

  test('skips a cancelled visit', async () => {
    await clinic.call(patient, 'visits.cancelVisit', { appointmentId: visit.id });
    await runSweepAt('sendVisitReminders', -DAY_MINUTES);
    expect(await listPushRecipients('visitTomorrow')).toEqual([]);
  });

  test('follows a visit that moved earlier', async () => {
    const input = { appointmentId: visit.id, startAt: visit.startAt - 24 * HOUR_MS };
    await clinic.call(patient, 'visits.rescheduleVisit', { ...input, durationMin: 45 });
    await runSweepAt('sendVisitReminders', -2 * DAY_MINUTES);
    expect(await listPushRecipients('visitTomorrow')).toHaveLength(2);
  });
});
