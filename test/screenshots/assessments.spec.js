import { submitCheckIn } from '../../dev/clinic/assessments.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { answerQuestion } from '../support/browser/checkIn.js';
import { expect, sampleTest as test } from '../support/browser/fixtures.js';

const SMALL_VIEWPORT = { width: 320, height: 640 };

const captureWhenVisible = async (page, text, name) => {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
};

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

const getLatestResultPath = async (clinic, patient) => {
  const { latestCheckIn } = await clinic.getRecord('checkInSummaries', patient.id);
  return `/check-in-result?checkInId=${latestCheckIn.id}`;
};

test('check-in', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, { path: '/check-in' });
  await captureWhenVisible(page, 'Low risk', 'check-in');
  await pressButton(page, 'Start check-in');
  await captureWhenVisible(page, 'Choking', 'check-in-warning-signs');
  await page.context().setOffline(true);
  await answerQuestion(page, 'Choking');
  await captureWhenVisible(page, 'has not been told', 'check-in-advice-offline');
  await pressButton(page, 'Continue the check-in');
  await answerQuestion(page, 'None of these');
  await answerQuestion(page, 'No');
  await captureScreen(page, 'check-in-pain');
  for (const answer of ['3', 'Stiffness', 'Better', 'Not hard', 'I forget'])
    await answerQuestion(page, answer);
  await captureScreen(page, 'check-in-note');
});

test('check-in result', async ({ clinic, sample, openApp }) => {
  const { ruth } = sample.patients;
  const page = await openApp(ruth, { path: await getLatestResultPath(clinic, ruth) });
  await captureWhenVisible(page, 'AI summary', 'check-in-result');
});

test('check-in results for the therapist', async ({ clinic, sample, openApp }) => {
  const path = await getLatestResultPath(clinic, sample.patients.henry);
  const page = await openApp(sample.therapists.pt, { path });
  await captureWhenVisible(page, 'AI summary', 'check-in-result-therapist');

  clinic.setNow(sample.startedAt);
  const overdueCheckIn = await submitCheckIn(clinic, sample.patients.gloria, {
    answers: { pain: 7 },
  });
  clinic.setNow(null);
  await page.goto(`/check-in-result?checkInId=${overdueCheckIn.id}`);
  await captureWhenVisible(page, 'The summary failed', 'check-in-result-failed');
});

test('check-in in Spanish on a small phone', async ({ clinic, sample, openApp }) => {
  const { jose } = sample.patients;
  const page = await openApp(jose, {
    path: await getLatestResultPath(clinic, jose),
    viewport: SMALL_VIEWPORT,
  });
  await captureWhenVisible(page, 'Resumen de la IA', 'check-in-result-es-320');
  await page.goto('/condition-info');
  await captureWhenVisible(page, 'Qué ayuda', 'condition-info-es-320');
  await page.goto('/record-outcome');
  await captureWhenVisible(page, 'mejor que al inicio', 'my-scores-es-320');
  await page.goto('/check-in-questions');
  await captureWhenVisible(page, 'Atragantamiento', 'check-in-warning-signs-es-320');
  await page.context().setOffline(true);
  for (const answer of ['Nada de esto', 'Nada de esto', 'Sí'])
    await answerQuestion(page, answer, 'Siguiente');
  await captureWhenVisible(page, 'Llamar al 988', 'check-in-advice-es-320');
});

test('condition info and self-reported scores', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, { path: '/condition-info' });
  await captureWhenVisible(page, 'What helps', 'condition-info');
  await page.goto('/record-outcome');
  await captureWhenVisible(page, 'better than baseline', 'my-scores');
  await pressButton(page, 'Rate your activities');
  await captureWhenVisible(page, 'Add an activity', 'my-scores-activities');
});

test('record outcome', async ({ sample, openApp }) => {
  const path = `/record-outcome?patientId=${sample.patients.ruth.id}`;
  const page = await openApp(sample.therapists.pt, { path });
  await captureWhenVisible(page, 'For your discipline', 'record-outcome-measures');
  await pressButton(page, 'A measure of your own');
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'This is required.', 'record-outcome-custom');
  await pressButton(page, 'Back');
  await pressButton(page, 'KOOS JR');
  await page.getByLabel('Score').fill('70.7');
  await captureWhenVisible(page, 'A change that matters', 'record-outcome-form');
});

test('outcomes on Patient Detail', async ({ sample, openApp }) => {
  const { gloria, nina } = sample.patients;
  const page = await openApp(sample.therapists.pt, { path: `/patients/${gloria.id}` });
  await page.getByRole('tab', { name: 'Outcomes' }).click();
  await page.getByText('Baseline', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'outcome-list');
  await pressButton(page, 'Mark as error');
  await captureWhenVisible(page, 'Mark this score as an error?', 'outcome-mark-error');
  await pressButton(page.getByRole('alertdialog'), 'Mark as error');
  await captureWhenVisible(page, 'Entered in error', 'outcome-list-with-error');

  await page.goto(`/patients/${nina.id}`);
  await page.getByRole('tab', { name: 'Check-ins' }).click();
  await captureWhenVisible(page, 'No check-ins yet', 'check-in-list-empty');
});

test('diagnoses', async ({ sample, openApp }) => {
  const path = `/diagnoses?patientId=${sample.patients.margaret.id}`;
  const page = await openApp(sample.therapists.pt, { path });
  await captureWhenVisible(page, 'M75.02', 'diagnoses');
  const searchBox = page.getByLabel('Add by name or ICD-10 code');
  await searchBox.fill('m54.5');
  await captureWhenVisible(page, 'is a category', 'diagnoses-category');
  await searchBox.fill('e119');
  await captureWhenVisible(page, 'Add E11.9', 'diagnoses-other-code');
});
