import { setConsent } from '../../../dev/clinic/accounts.js';
import { addDiagnosis, recordOutcome } from '../../../dev/clinic/assessments.js';
import { logExercises } from '../../../dev/clinic/logs.js';
import { prescribePlan } from '../../../dev/clinic/plans.js';
import { bookVisit, completeVisits } from '../../../dev/clinic/visits.js';
import { readPdfText } from '../../support/pdfText.js';
import { createCarePair } from './fixture.js';

const FIRST_WEEK = { range: 'custom', fromDate: '2027-02-01', toDate: '2027-02-07' };

let clinic, therapist, patient;

beforeEach(async () => {
  ({ clinic, therapist, patient } = await createCarePair());
});

const exportReportText = async input => {
  clinic.setNow('2027-03-01T15:00:00Z');
  return readPdfText(
    await clinic.call(patient, 'records.exportReport', {
      patientId: patient.id,
      language: 'en',
      range: 'all',
      ...input,
    }),
  );
};

const prescribeHeelSlides = timesPerWeek =>
  prescribePlan(clinic, therapist, patient, {
    items: [{ exerciseId: 'heel-slides', timesPerWeek }],
  });

test('says so in every section of an empty chart', async () => {
  expect((await exportReportText()).match(/None in this period/g)).toHaveLength(5);
});

test('computes adherence and pain from the period’s logs only', async () => {
  const plan = await prescribeHeelSlides(4);
  clinic.setNow('2027-02-09T15:00:00Z');
  await logExercises(clinic, patient, plan, [
    { loggedAt: '2027-02-02T15:00:00Z', pain: 3 },
    { loggedAt: '2027-02-08T04:30:00Z', pain: 4 },
    { loggedAt: '2027-02-08T05:30:00Z', pain: 9 },
  ]);
  expect(await exportReportText(FIRST_WEEK)).toMatch(
    /50%Adherence.*3\.5Mean pain, 0–10\s?2Exercises logged/,
  );
});

test('lists visits by their date in the patient’s zone', async () => {
  for (const startTime of ['2027-02-08T02:00:00Z', '2027-02-08T15:00:00Z']) {
    await completeVisits(clinic, [
      await bookVisit(clinic, therapist, patient, { startAt: Date.parse(startTime) }),
    ]);
  }
  expect((await exportReportText(FIRST_WEEK)).match(/Feb \d, 2027Dana Whitfield/g)).toEqual([
    'Feb 7, 2027Dana Whitfield',
  ]);
});

test('compares an outcome with its baseline and threshold', async () => {
  await recordOutcome(clinic, therapist, patient, { instrument: 'lefs', score: 22 });
  clinic.setNow('2027-02-22T15:00:00Z');
  await recordOutcome(clinic, therapist, patient, { instrument: 'lefs', score: 35 });
  expect(await exportReportText()).toContain(
    '22Feb 1, 202735Feb 22, 202713 better than baselineMeaningful (9 or more)',
  );
});

test('describes a plan edit', async () => {
  await prescribeHeelSlides(3);
  clinic.setNow('2027-02-10T15:00:00Z');
  await prescribeHeelSlides(7);
  expect(await exportReportText()).toMatch(
    /Feb 10, 2027Physical therapy, version 2.*Every day \(was 3 times a week\)/,
  );
});

test('lists the last day of an ended plan', async () => {
  const plan = await prescribeHeelSlides(3);
  clinic.setNow('2027-02-10T15:00:00Z');
  await clinic.call(therapist, 'plans.endPlan', { planId: plan.id });
  expect(await exportReportText()).toMatch(/Feb 9, 2027Physical therapy, version 1.*Plan ended/);
});

test('explains adherence after data consent is withdrawn', async () => {
  await setConsent(clinic, patient, 'data', false);
  expect(await exportReportText()).toContain('withdrawn data consent');
});

test('names diagnoses in the requested language', async () => {
  await addDiagnosis(clinic, therapist, patient, 'Z96.651');
  expect(await exportReportText({ language: 'es' })).toMatch(
    /Diagnósticos actuales.*rodilla.*\(Z96\.651\)/i,
  );
});
