import { captureScreen } from '../support/browser/captureScreen.js';
import { expect, sampleTest as test } from '../support/browser/fixtures.js';
import {
  backgroundApp,
  setBiometricOutcome,
  submitNewPin,
  submitPin,
} from '../support/browser/lock.js';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

test('lock with biometrics', async ({ clinic, openApp }) => {
  const page = await openApp(await clinic.addPatient());
  await setBiometricOutcome(page, 'cancel');
  await backgroundApp(page, 300);
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  await captureScreen(page, 'lock');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Sign in again' }).click();
  await expect(page.getByText('You are offline, and cannot sign in')).toBeVisible();
  await captureScreen(page, 'lock-sign-out-offline');
});

test('lock after a lockout, in Spanish', async ({ clinic, openApp }) => {
  const page = await openApp(await clinic.addPatient({ language: 'es' }), SMALL_PHONE);
  await expect(page.getByRole('tab').first()).toBeVisible();
  await setBiometricOutcome(page, 'lockout');
  await backgroundApp(page, 300);
  await expect(page.getByText('no pudo confirmar')).toBeVisible();
  await captureScreen(page, 'lock-lockout-es-320');
});

test('lock with a PIN', async ({ clinic, openApp }) => {
  const page = await openApp(await clinic.addPatient(), SMALL_PHONE);
  await setBiometricOutcome(page, 'absent');
  await page.reload();
  await submitNewPin(page, '2580', '2581');
  await expect(page.getByText('The two PINs are not the same.')).toBeVisible();
  await captureScreen(page, 'lock-pin-setup-320');

  await submitNewPin(page, '2580');
  await expect(page.getByText('Choose a PIN')).toBeHidden();
  await backgroundApp(page, 300);
  await submitPin(page, '1111');
  await expect(page.getByText('Tries left: 4')).toBeVisible();
  await captureScreen(page, 'lock-pin-320');
});
