import { createCompletedVisit } from '../../dev/clinic/calls.js';
import { getButton } from '../support/browser/calls.js';
import { expect, test } from '../support/browser/fixtures.js';

test('check 10: a signed note is locked and takes only an addendum', async ({
  clinic,
  openApp,
}) => {
  const [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  await createCompletedVisit(clinic, therapist, patient);
  const page = await openApp(therapist, { path: '/unsigned-notes' });

  await page.getByRole('button', { name: /Not started/ }).click();
  await page.getByLabel('Subjective').fill('Stairs are easier.');
  await getButton(page, 'Sign note').click();
  await getButton(page, 'Sign and lock').click();

  await expect(page.getByText('Signed and locked')).toBeVisible();
  await expect(page.getByText('Stairs are easier.')).toBeVisible();
  await expect(getButton(page, 'Add addendum')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(page, 'Delete draft')).toHaveCount(0);

  await getButton(page, 'Add addendum').click();
  await page.getByRole('textbox', { name: 'Addendum' }).fill('Uses the rail going down.');
  await getButton(page, 'Sign addendum').click();
  await expect(page.getByRole('heading', { name: 'Addendum 1' })).toBeVisible();
  await expect(page.getByText('Uses the rail going down.')).toBeVisible();
});
