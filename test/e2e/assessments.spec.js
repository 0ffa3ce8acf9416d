import { answerQuestion } from '../support/browser/checkIn.js';
import { expect, test } from '../support/browser/fixtures.js';

const NONE = 'None of these';
const ANSWERS_AFTER_WARNING_SIGNS = ['No', '3', 'Stiffness', 'Better', 'A little hard', NONE];
const MODEL_DELAY_MS = 40_000;

let patient, therapist;

test.beforeEach(async ({ clinic }) => {
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  await clinic.assign(therapist, patient);
});

const configureModel = (clinic, settings) => clinic.db.doc('devSettings/model').set(settings);

const finishCheckIn = async (page, answers) => {
  for (const answer of answers) await answerQuestion(page, answer);
  await page.getByRole('button', { name: 'Send check-in' }).click();
};

test('check 9: with the AI stand-in delaying 40 s, the check-in fails and offers Retry', async ({
  clinic,
  openApp,
}) => {
  await configureModel(clinic, { delayMs: MODEL_DELAY_MS });
  const page = await openApp(patient, { path: '/check-in' });
  await page.getByRole('button', { name: 'Start check-in' }).click();
  await finishCheckIn(page, [NONE, NONE, ...ANSWERS_AFTER_WARNING_SIGNS]);

  await expect(page.getByText('Writing the summary')).toBeVisible();
  await expect(page.getByText('The summary failed', { exact: true })).toBeVisible({
    timeout: MODEL_DELAY_MS,
  });
  expect(await clinic.listRecords('checkIns')).toMatchObject([
    { status: 'failed', failureReason: 'timeout' },
  ]);

  await configureModel(clinic, { delayMs: 0 });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Your pain is 3 out of 10.')).toBeVisible();
});

test('with the model down, a warning sign still shows its advice and raises the alert', async ({
  clinic,
  openApp,
}) => {
  await configureModel(clinic, { mode: 'down' });
  const page = await openApp(patient, { path: '/check-in-questions' });
  const advice = page.getByRole('heading', { name: 'Stop and call your doctor now' });
  await answerQuestion(page, NONE);
  await answerQuestion(page, 'A painful, hot or swollen calf');

  await expect(advice).toBeVisible();
  await expect(page.getByText('We sent your therapist an alert.')).toBeVisible();
  await page.getByRole('button', { name: 'Continue the check-in' }).click();
  await finishCheckIn(page, ANSWERS_AFTER_WARNING_SIGNS);

  await expect(page.getByText('The summary failed', { exact: true })).toBeVisible();
  await expect(advice).toBeVisible();
  expect(await clinic.listRecords('alerts')).toMatchObject([
    { kind: 'warningSign', evidence: [{ signIds: ['calf'] }] },
  ]);
});

test('a warning sign chosen offline alerts the therapist on reconnection', async ({ openApp }) => {
  const page = await openApp(patient, { path: '/check-in-questions' });
  await expect(page.getByText('Question 1 of')).toBeVisible();
  await page.context().setOffline(true);

  await answerQuestion(page, 'Choking');
  await expect(page.getByRole('button', { name: 'Call 911' })).toBeVisible();
  await expect(page.getByText('Your therapist has not been told')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('We sent your therapist an alert.')).toBeVisible();
});
