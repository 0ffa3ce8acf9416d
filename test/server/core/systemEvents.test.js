import { submitCheckIn } from '../../../dev/clinic/assessments.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { bookVisitNow } from '../../../dev/clinic/visits.js';
import { createTestClinic } from '../../support/testClinic.js';

let clinic, patient, therapist;

beforeEach(async () => {
  clinic = createTestClinic();
  clinic.setNow('2027-02-01T15:00Z');
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  await clinic.assign(therapist, patient);
});

const prescribeUntil = endDate =>
  prescribePlan(clinic, therapist, patient, { templateId: 'knee-replacement', endDate });

test.each([
  ['visits', 'closeOverdueVisits', () => bookVisitNow(clinic, therapist, patient)],
  ['plans', 'endExpiredPlans', () => prescribeUntil('2027-02-14')],
  ['monitoring', 'sweepAdherence', () => prescribeUntil('2027-04-01')],
  ['assessments', 'failOverdueCheckIns', () => submitCheckIn(clinic, patient)],
])('%s.%s audits its change once, with no actor', async (area, sweepName, createRecord) => {
  await createRecord();
  clinic.setNow('2027-03-01T15:00Z');
  await clinic.runSweep(sweepName);
  await clinic.runSweep(sweepName);
  expect(await clinic.listRecords('auditEvents', { action: `${area}.${sweepName}` })).toMatchObject(
    [{ actorId: null, patientIds: [patient.id], outcome: 'allowed' }],
  );
});

test("a deleted therapist's removal from a care team is audited", async () => {
  await clinic.call(therapist, 'accounts.deleteAccount');
  expect(await clinic.listRecords('auditEvents', { recordType: 'careTeam' })).toMatchObject([
    { patientIds: [patient.id] },
  ]);
});
