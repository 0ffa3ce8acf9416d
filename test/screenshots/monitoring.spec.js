import { expect, sampleTest as test } from '../support/browser/fixtures.js';
import { recordOutcome } from '../../dev/clinic/assessments.js';
import { logExercises } from '../../dev/clinic/logs.js';
import { prescribePlan } from '../../dev/clinic/plans.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { captureScreen } from '../support/browser/captureScreen.js';

// Tall viewports show a whole scrolling screen in one picture.
const REGULAR_VIEWPORT = { width: 390, height: 1900 };
const NARROW_VIEWPORT = { width: 320, height: 1900 };

const captureWithText = async (page, text, name) => {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
};

const openPatient = (page, { name }) => page.getByRole('button', { name: `${name}. ` }).click();

/** A patient with one log a day for `dayCount` days, and one outcome score. */
const addPatientWithHistory = async (clinic, dayCount) => {
  const now = Date.now();
  clinic.setNow(now - (dayCount - 1) * DAY_MS);
  const [therapist, patient] = [await clinic.addTherapist(), await clinic.addPatient()];
  await clinic.assign(therapist, patient);
  const plan = await prescribePlan(clinic, therapist, patient, {
    items: [{ exerciseId: 'heel-slides', timesPerWeek: 8 }],
  });
  clinic.setNow(null);
  const entries = Array.from({ length: dayCount }, (_, daysAgo) => ({
    loggedAt: now - daysAgo * DAY_MS,
    pain: Math.round(2 + daysAgo / 200 + Math.sin(daysAgo / 20)),
  }));
  await logExercises(clinic, patient, plan, entries);
  await recordOutcome(clinic, therapist, patient, { instrument: 'timedUpAndGo', score: 18.5 });
  return patient;
};

test('Caseload and Patient Detail', async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, { viewport: REGULAR_VIEWPORT });
  await captureWithText(page, 'Most urgent first', 'caseload');
  await page.setViewportSize({ ...REGULAR_VIEWPORT, height: 3800 });
  for (const key of ['nina', 'ruth', 'gloria']) {
    await openPatient(page, sample.patients[key]);
    await captureWithText(page, 'Record outcome', `patient-detail-${key}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  await page.setViewportSize(NARROW_VIEWPORT);
  await captureWithText(page, 'Most urgent first', 'caseload-320');
  await openPatient(page, sample.patients.frank);
  await captureWithText(page, 'Record outcome', 'patient-detail-320');
  await page.getByRole('tab', { name: 'Logs' }).click();
  await captureWithText(page, /^Difficulty/, 'patient-detail-logs-320');
});

test('Caseload of a new therapist, and a denied chart', async ({ clinic, sample, openApp }) => {
  const page = await openApp(await clinic.addTherapist());
  await captureWithText(page, 'No patients assigned yet', 'caseload-empty');
  await page.goto(`/patients/${sample.patients.ruth.id}`);
  await captureWithText(page, 'Access denied', 'patient-detail-denied');
});

test('Progress', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, {
    path: '/progress',
    viewport: REGULAR_VIEWPORT,
  });
  await captureWithText(page, 'Partial week', 'progress');
});

test('Progress in Spanish', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.jose, {
    path: '/progress',
    viewport: NARROW_VIEWPORT,
  });
  await captureWithText(page, 'Semana parcial', 'progress-es-320');
});

for (const dayCount of [1, 700]) {
  test(`Progress with ${dayCount} days of logs`, async ({ clinic, openApp }) => {
    const patient = await addPatientWithHistory(clinic, dayCount);
    const page = await openApp(patient, { path: '/progress', viewport: REGULAR_VIEWPORT });
    await page.getByRole('tab', { name: 'All' }).click();
    await captureWithText(page, 'Partial week', `progress-${dayCount}-days`);
  });
}
