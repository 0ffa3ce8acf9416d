import { sampleTest as test } from '../support/browser/fixtures.js';
import { createWrongCode, setConsent } from '../../dev/clinic/accounts.js';
import {
  confirmIdentity,
  enterCode,
  fillDetails,
  getField,
  pressButton,
  requestCode,
  startPasswordSignUp,
  waitForCode,
} from '../support/browser/accountSteps.js';
import { captureScreen } from '../support/browser/captureScreen.js';

const SMALL_PHONE = { width: 320, height: 640 };

const captureWithText = async (page, name, text) => {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `accounts-${name}`);
};

test('sign-in', async ({ clinic, sample, openApp }) => {
  const { email } = sample.patients.ruth;
  const page = await openApp(null);
  await captureWithText(page, 'sign-in', 'Sign in');
  await pressButton(page, 'Forgot your password?');
  await captureWithText(page, 'reset-password', 'Send link');
  await pressButton(page, 'Back');
  await requestCode(page, email);
  await enterCode(page, createWrongCode(await waitForCode(page, clinic, email)));
  await page.getByRole('alert').waitFor();
  await enterCode(page, '481');
  await captureWithText(page, 'code', '4 tries left');
});

test('sign-in in Spanish, offline, on a small phone', async ({ openApp }) => {
  const page = await openApp(null, { viewport: SMALL_PHONE });
  await pressButton(page, 'Español');
  await page.context().setOffline(true);
  await captureWithText(page, 'sign-in-es-320', 'Sin conexión');
});

test('sign-up', async ({ openApp }) => {
  const page = await openApp(null, { path: '/sign-up', reducedMotion: 'reduce' });
  await captureWithText(page, 'sign-up-1', 'Step 1 of 3');
  await startPasswordSignUp(page, 'pat.lee@example.com');
  await fillDetails(page, { dob: '3/15/2020' });
  await pressButton(page, 'Continue');
  await captureWithText(page, 'sign-up-2', 'A patient under 18 needs');
  await getField(page, 'Parent or guardian').fill('Jo Lee');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'sign-up-3', 'Step 3 of 3');
  await pressButton(page.getByRole('group', { name: 'Use of your data' }), 'Read the full text');
  await captureWithText(page, 'sign-up-consent-text', 'Read aloud');
});

test("a patient's menu", async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, { path: '/menu', reducedMotion: 'reduce' });
  await captureWithText(page, 'menu', 'Consents');
  await pressButton(page, 'Consents');
  await captureWithText(page, 'consents', 'Telehealth: given');
  await pressButton(page, 'Back');
  await pressButton(page, 'Who has seen my record');
  await captureWithText(page, 'access-log', 'last at');
  await pressButton(page, 'Back');
  await pressButton(page, 'Profile');
  await captureWithText(page, 'profile', 'Licensed in');
  await captureWithText(page, 'profile-end', 'Delete account');
  await pressButton(page, /^Time zone/);
  await captureWithText(page, 'time-zone', 'Pacific Time');
  await pressButton(page, 'Close');
  await pressButton(page, /^Verify your phone/);
  await captureWithText(page, 'verify-phone', 'Send code');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit details');
  await captureWithText(page, 'edit-details', 'Full name');
  await pressButton(page, 'Back');
  await pressButton(page, /^Email/);
  await captureWithText(page, 'change-email', 'confirm that it is you');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  await confirmIdentity(page, sample.patients.ruth);
  await captureWithText(page, 'change-password', 'Save password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureWithText(page, 'delete', 'What is deleted');
});

test('the menu in Spanish on a small phone', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.jose, { path: '/menu', viewport: SMALL_PHONE });
  await captureWithText(page, 'menu-es-320', 'Perfil');
  await pressButton(page, 'Consentimientos');
  await captureWithText(page, 'consents-es-320', 'Otorgado el');
});

test("a therapist's profile", async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, { path: '/profile' });
  await captureWithText(page, 'profile-therapist', 'Board certified');
});

test('a support agent is pointed to the console', async ({ sample, openApp }) => {
  await captureWithText(await openApp(sample.supportAgent), 'support-agent', 'support console');
});

test('a new account with every notice', async ({ clinic, openApp }) => {
  const patient = await clinic.addPatient({ email: 'robin@example.com' });
  await clinic.auth.updateUser(patient.id, { emailVerified: false });
  await setConsent(clinic, patient, 'data', false);
  const page = await openApp(patient, { timezoneId: 'America/Chicago' });
  await captureWithText(page, 'notices', 'Keep as is');
  await page.goto('/access-log');
  await captureWithText(page, 'access-log-empty', 'Nobody else');
});

test('naming a guardian in Profile', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, { path: '/menu', reducedMotion: 'reduce' });
  await pressButton(page, 'Profile');
  await pressButton(page, 'Edit details');
  await getField(page, 'Date of birth').fill('1/1/2020');
  await getField(page, 'Parent or guardian').fill('Jo Lee');
  await pressButton(page, 'Save');
  await captureWithText(page, 'guardian-consent', 'Please hand the phone to Jo Lee');
});
