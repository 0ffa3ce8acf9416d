import { logExercises } from '../../../dev/clinic/logs.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { createTestClinic } from '../../support/testClinic.js';

// 17:00 on February 9 in Los Angeles.
const REMINDER_TIME = '2027-02-10T01:00Z';

let clinic, patient, plan;

const saveReminderHour = reminderHour =>
  clinic.db.doc(`settings/${patient.id}`).set({ mutedGroups: [], reminderHour });

const countRemindersAfterSweeps = async (...times) => {
  for (const time of times) {
    clinic.setNow(time);
    await clinic.runSweep('sendExerciseReminders');
  }
  return (await clinic.listRecords('outbox', { kind: 'exerciseReminder' })).length;
};

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow('2027-02-09T17:00Z');
  patient = await clinic.addPatient({ timezone: 'America/Los_Angeles' });
  const therapist = await clinic.addTherapist();
  await clinic.assign(therapist, patient);
  // Due on February 9, 11 and 13.
  plan = await prescribePlan(clinic, therapist, patient, {
    items: [{ exerciseId: 'heel-slides', timesPerWeek: 3 }],
  });
  await saveReminderHour(17);
});

test('sends one reminder at the patient’s own hour', async () => {
  expect(await countRemindersAfterSweeps(REMINDER_TIME, '2027-02-10T01:30Z')).toBe(1);
});

test('sends another on the next due day', async () => {
  expect(await countRemindersAfterSweeps(REMINDER_TIME, '2027-02-12T01:00Z')).toBe(2);
});

test('sends none at other hours', async () => {
  expect(await countRemindersAfterSweeps('2027-02-09T17:00Z', '2027-02-10T02:00Z')).toBe(0);
});

test('sends none on a rest day', async () => {
  expect(await countRemindersAfterSweeps('2027-02-11T01:00Z')).toBe(0);
});

test('sends none once the day is done', async () => {
  await logExercises(clinic, patient, plan, [{}]);

  expect(await countRemindersAfterSweeps(REMINDER_TIME)).toBe(0);
});

test('sends none without the opt-in', async () => {
  await saveReminderHour(null);

  expect(await countRemindersAfterSweeps(REMINDER_TIME)).toBe(0);
});

test('sends none without data consent', async () => {
  await clinic.db.doc(`users/${patient.id}`).update({ consentData: null });

  expect(await countRemindersAfterSweeps(REMINDER_TIME)).toBe(0);
});

test('audits its read of the plan', async () => {
  await countRemindersAfterSweeps(REMINDER_TIME);
  const events = await clinic.listRecords('auditEvents', {
    action: 'messages.sendExerciseReminders',
  });
  expect(events).toMatchObject([{ actorId: null, verb: 'read', patientIds: [patient.id] }]);
});
