import { getButton } from '../support/browser/calls.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { expect, sampleTest as test } from '../support/browser/fixtures.js';

test('a therapist’s notes', async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, { path: '/unsigned-notes' });
  const draftCard = page.getByRole('button', { name: /Gloria.*Draft/ });
  await expect(draftCard).toBeVisible();
  await captureScreen(page, 'notes-unsigned');

  await draftCard.click();
  await expect(page.getByLabel('Subjective')).toBeVisible();
  await captureScreen(page, 'notes-draft');
  await getButton(page, 'Insert adherence and pain').click();
  await expect(page.getByText('Draft saved')).toBeVisible();
  await captureScreen(page, 'notes-draft-inserted');

  await page.context().setOffline(true);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('textbox', { name: 'Plan' }).fill('Halve the sets until pain is under 5.');
  await expect(page.getByText('Saved on this phone only')).toBeVisible();
  await captureScreen(page, 'notes-draft-offline-320');
  await getButton(page, 'Sign note').click();
  await getButton(page, 'Sign and lock').click();
  await expect(page.getByRole('alertdialog').getByRole('alert')).toBeVisible();
  await captureScreen(page, 'notes-sign-error-320');
});

test('a patient’s notes', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, { path: '/visit-notes' });
  await expect(page.getByText('1 addendum')).toBeVisible();
  await captureScreen(page, 'notes-history');

  await page.getByText('1 addendum').click();
  await expect(page.getByText('Signed and locked')).toBeVisible();
  await captureScreen(page, 'notes-signed');
  await page.getByText('Therapist', { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'notes-signed-header');
});

test('no notes yet', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.nina, { path: '/visit-notes' });
  await expect(page.getByText('No notes yet')).toBeVisible();
  await captureScreen(page, 'notes-empty');
});
