import { expect, signIn, test } from '../support/browser/fixtures.js';
import {
  backgroundApp,
  setBiometricOutcome,
  submitNewPin,
  submitPin,
} from '../support/browser/lock.js';

const PATIENT_NAME = 'Ruth Alvarez';

const openCaseload = async (clinic, openApp) => {
  const [therapist, patient] = await Promise.all([
    clinic.addTherapist(),
    clinic.addPatient({ name: PATIENT_NAME }),
  ]);
  await clinic.assign(therapist, patient);
  const page = await openApp(therapist);
  const patientName = page.getByText(PATIENT_NAME);
  await expect(patientName).toBeVisible();
  return { page, therapist, patientName, lockTitle: page.getByText('Mendstep is locked') };
};

const lockWithPin = async (page, pin) => {
  await setBiometricOutcome(page, 'absent');
  await page.reload();
  await submitNewPin(page, pin);
  await expect(page.getByText(PATIENT_NAME)).toBeVisible();
  await backgroundApp(page, 300);
};

test('the app is open after 4:59 in the background and locked after 5:00', async ({
  clinic,
  openApp,
}) => {
  const { page, patientName, lockTitle } = await openCaseload(clinic, openApp);
  await setBiometricOutcome(page, 'cancel');

  await backgroundApp(page, 299);
  await patientName.click({ trial: true });
  await expect(lockTitle).toBeHidden();

  await backgroundApp(page, 300);
  await expect(lockTitle).toBeVisible();
  await expect(patientName).toBeHidden();
  expect(await page.locator('body').ariaSnapshot()).not.toContain(PATIENT_NAME);
});

test('a relaunch does not skip the lock', async ({ clinic, openApp }) => {
  const { page, lockTitle } = await openCaseload(clinic, openApp);
  await setBiometricOutcome(page, 'cancel');
  await backgroundApp(page, 300);

  await page.reload();

  await expect(lockTitle).toBeVisible();
});

test('typed text survives the lock', async ({ clinic, openApp }) => {
  const { page, lockTitle } = await openCaseload(clinic, openApp);
  await page.getByLabel('Search patients').fill('alva');
  await setBiometricOutcome(page, 'lockout');
  await backgroundApp(page, 300);
  await expect(page.getByText('could not confirm it is you')).toBeVisible();

  await setBiometricOutcome(page, 'accept');
  await page.getByRole('button', { name: 'Unlock' }).click();

  await expect(lockTitle).toBeHidden();
  await expect(page.getByLabel('Search patients')).toHaveValue('alva');
});

test('a phone without a screen lock opens offline with a PIN', async ({ clinic, openApp }) => {
  const { page, patientName } = await openCaseload(clinic, openApp);
  await lockWithPin(page, '2580');
  await page.context().setOffline(true);

  await submitPin(page, '2580');

  await expect(patientName).toBeVisible();
});

test('after five wrong PINs, signing in again opens the app', async ({ clinic, openApp }) => {
  const { page, therapist, patientName } = await openCaseload(clinic, openApp);
  await lockWithPin(page, '2580');
  for (const remainingCount of [4, 3, 2, 1]) {
    await submitPin(page, '1111');
    await expect(page.getByText(`Tries left: ${remainingCount}`)).toBeVisible();
  }
  await submitPin(page, '1111');
  await expect(page.getByText('Too many wrong tries')).toBeVisible();

  await page.getByRole('button', { name: 'Sign in again' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, therapist);
  await submitNewPin(page, '7391');

  await expect(patientName).toBeVisible();
});
