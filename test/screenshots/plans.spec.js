import { prescribePlan } from '../../dev/clinic/plans.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { expect, sampleTest as test } from '../support/browser/fixtures.js';

const SMALL_PHONE = { width: 320, height: 640 };

const getButton = (page, name) => page.getByRole('button', { name }).last();

const captureWhenVisible = async (locator, name) => {
  await expect(locator).toBeVisible();
  await captureScreen(locator.page(), name);
};

const captureSheet = async (page, buttonName, name) => {
  await getButton(page, buttonName).click();
  await captureWhenVisible(page.getByRole('dialog'), name);
  await getButton(page, /^(Close|Cerrar)$/).click();
};

test('library', async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, { path: '/library' });
  await captureWhenVisible(page.getByText('Hallway walk'), 'library');
  await captureSheet(page, 'Filters', 'library-filters');
  await captureSheet(page, 'New exercise', 'library-new-exercise');
  await page.getByLabel('Search exercises').fill('naming');
  await captureWhenVisible(getButton(page, 'Clear filters'), 'library-no-match');
  await page.getByRole('tab', { name: 'Templates' }).click();
  await captureWhenVisible(page.getByText('weeks 6 to 12'), 'library-templates');
  await captureSheet(page, 'weeks 6 to 12', 'library-template');
});

test('library exercise', async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, {
    path: '/library-exercise?exerciseId=heel-slides',
  });
  await captureWhenVisible(page.getByText('How to do it'), 'library-exercise');
  await getButton(page, 'Copy and edit').click();
  await page.getByRole('radio', { name: 'Speech therapy' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'library-exercise-copy');
  await page.goto('/library-exercise?exerciseId=everyday-phrases');
  await page.getByText('When to stop').scrollIntoViewIfNeeded();
  await captureScreen(page, 'library-exercise-words');
});

test('plan editor', async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, {
    path: `/plan-editor?patientId=${sample.patients.ruth.id}`,
  });
  await captureWhenVisible(getButton(page, 'Move Heel slides up'), 'plan-editor');
  await captureSheet(page, /^Heel slides/, 'plan-editor-item');
  await getButton(page, 'Add from library').click();
  await captureWhenVisible(page.getByText('Hallway walk'), 'plan-editor-library');
  await getButton(page, 'Done').click();
  await getButton(page, 'End plan').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-editor-details');
  await captureSheet(page, 'Save as template', 'plan-editor-save-template');
  await getButton(page, 'Plan history').click();
  await captureWhenVisible(page.getByText('Version 3'), 'plan-history');
  await captureSheet(page, 'View 6 exercises', 'plan-history-version');
});

test('first plan', async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, {
    path: `/plan-editor?patientId=${sample.patients.nina.id}`,
  });
  await captureWhenVisible(page.getByText('weeks 6 to 12'), 'plan-editor-empty');
  await page.context().setOffline(true);
  await getButton(page, 'Plan history').click();
  await captureWhenVisible(page.getByText('No connection').last(), 'plan-history-offline');
  await page.context().setOffline(false);
  await captureWhenVisible(page.getByText('Each time a plan is saved'), 'plan-history-empty');
});

test('stale save in Spanish on a small phone', async ({ clinic, openApp }) => {
  const therapist = await clinic.addTherapist({ language: 'es', boardCertified: false });
  const patient = await clinic.addPatient({ language: 'es' });
  await clinic.assign(therapist, patient);
  const plan = await prescribePlan(clinic, therapist, patient, { templateId: 'balance' });
  const page = await openApp(therapist, {
    path: `/plan-editor?patientId=${patient.id}`,
    viewport: SMALL_PHONE,
  });
  await captureWhenVisible(getButton(page, /^Subir/), 'plan-editor-es-320');
  await captureSheet(page, 'segundos', 'plan-editor-item-es-320');
  await getButton(page, /^Subir/).click();
  await prescribePlan(clinic, therapist, patient, {
    templateId: 'balance',
    items: plan.items.slice(1),
  });
  await getButton(page, 'Guardar plan').click();
  await captureWhenVisible(page.getByRole('dialog'), 'plan-editor-outdated-es-320');
  await page.goto('/library');
  await captureWhenVisible(getButton(page, 'series'), 'library-es-320');
});
