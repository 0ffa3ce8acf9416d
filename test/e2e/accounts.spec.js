import { expect, signIn, test } from '../support/browser/fixtures.js';
import { createWrongCode } from '../../dev/clinic/accounts.js';
import {
  acceptConsents,
  confirmIdentity,
  enterCode,
  expectSignedIn,
  fillDetails,
  getField,
  NEW_PASSWORD,
  openAuthMailLink,
  pressButton,
  requestCode,
  startPasswordSignUp,
  waitForCode,
} from '../support/browser/accountSteps.js';

const EMAIL = 'pat.lee+pt@example.com';

test.describe('sign-up', () => {
  let page;

  test.beforeEach(async ({ openApp }) => {
    page = await openApp(null);
  });

  test('check 1: a new patient accepts the consents and sees the empty plan message', async () => {
    await pressButton(page, 'Create a patient account');
    await startPasswordSignUp(page, ' Pat.Lee+pt@Example.COM ');
    await fillDetails(page);
    await pressButton(page, 'Continue');
    await acceptConsents(page);

    await expect(
      page.getByText('Your therapist will assign exercises after your first session'),
    ).toBeVisible();
  });

  test('corrects a mistyped address at the last step, keeping the details', async ({ clinic }) => {
    await pressButton(page, 'Create a patient account');
    await startPasswordSignUp(page, 'pat.lea@example.com');
    await fillDetails(page);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Change email');
    await startPasswordSignUp(page, EMAIL);
    await acceptConsents(page);
    await expect(page.getByText(`Open the link we sent to ${EMAIL}`)).toBeVisible();
    await openAuthMailLink('VERIFY_EMAIL');

    const { users } = await clinic.auth.listUsers();
    expect(users).toMatchObject([{ email: EMAIL, emailVerified: true }]);
  });

  test('resumes a sign-up by code at the profile step after a restart', async ({ clinic }) => {
    await requestCode(page, EMAIL);
    await enterCode(page, await waitForCode(page, clinic, EMAIL));
    await getField(page, 'Full name').waitFor();
    await page.goto('/');
    await fillDetails(page);
    await pressButton(page, 'Continue');
    await acceptConsents(page);

    await expectSignedIn(page);
  });
});

test.describe('sign-in by mailed code', () => {
  let page, patient, code;

  test.beforeEach(async ({ clinic, openApp }) => {
    patient = await clinic.addPatient({ email: EMAIL });
    page = await openApp(null);
    await requestCode(page, ' Pat.Lee+pt@Example.COM ');
    code = await waitForCode(page, clinic, EMAIL);
  });

  test('refuses five wrong codes, then the right one, until a new code is sent', async ({
    clinic,
  }) => {
    for (const expectedText of ['4 tries', '3 tries', '2 tries', '1 try', 'Too many wrong tries']) {
      await enterCode(page, createWrongCode(code));
      await expect(page.getByRole('alert')).toContainText(expectedText);
    }
    await enterCode(page, code);
    await expect(getField(page, '6-digit code')).toBeEmpty();
    await expect(page.getByRole('alert')).toContainText('Too many wrong tries');

    await pressButton(page, 'Resend code');
    await page.getByText('Use the newest code').waitFor();
    await enterCode(page, await waitForCode(page, clinic, EMAIL));
    await expectSignedIn(page);
  });

  test('refuses an expired code', async ({ clinic }) => {
    const [{ id }] = await clinic.listRecords('codes');
    await clinic.db.doc(`codes/${id}`).update({ expiresAt: Date.now() });
    await enterCode(page, code);

    await expect(page.getByRole('alert')).toContainText('expired');
  });

  test('refuses a used code', async ({ clinic }) => {
    await clinic.call(null, 'accounts.signInWithCode', { address: EMAIL, code });
    await enterCode(page, code);

    await expect(page.getByRole('alert')).toContainText('already used');
  });

  test('asks for a new password when the address was never verified', async ({ clinic }) => {
    await clinic.auth.updateUser(patient.id, { emailVerified: false });
    await enterCode(page, code);
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await pressButton(page, 'Save password');

    await expectSignedIn(page);
  });
});

test('a forgotten password is reset through the mailed link', async ({ clinic, openApp }) => {
  await clinic.addPatient({ email: EMAIL });
  const page = await openApp(null);
  await getField(page, 'Email').fill(EMAIL);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send link');
  await openAuthMailLink('PASSWORD_RESET', { newPassword: NEW_PASSWORD });
  await pressButton(page, 'Back to sign in');
  await signIn(page, { email: EMAIL, password: NEW_PASSWORD });

  await expectSignedIn(page);
});

test.describe('Profile', () => {
  let page, patient;

  test.beforeEach(async ({ clinic, openApp }) => {
    const timezone = 'America/Los_Angeles';
    patient = await clinic.addPatient({ email: EMAIL, timezone });
    page = await openApp(patient, { timezoneId: timezone });
    await page.getByRole('tab', { name: 'Menu' }).click();
    await pressButton(page, 'Profile');
  });

  test('a verified phone signs in by SMS', async ({ clinic }) => {
    await pressButton(page, /^Verify your phone/);
    await pressButton(page, 'Send code');
    await enterCode(page, await waitForCode(page, clinic, patient.phone));
    await page.getByText('Phone verified').waitFor();
    await pressButton(page, 'Back');
    await pressButton(page, 'Sign out');
    await requestCode(page, '1 202 555 0143');
    await enterCode(page, await waitForCode(page, clinic, patient.phone));

    await expectSignedIn(page);
  });

  test('a birth date picked at 18:00 in Los Angeles survives two saves', async () => {
    await page.clock.setSystemTime('2027-01-05T18:00-08:00');
    await pressButton(page, 'Edit details');
    await pressButton(page, 'Open calendar');
    await page.locator('input[type=date]').fill('1960-03-15');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save');
    await pressButton(page, 'Edit details');
    await pressButton(page, 'Save');
    await expect(getField(page, 'Date of birth')).toBeHidden();

    await expect(page.getByText('March 15, 1960')).toBeVisible();
  });

  test('choosing Spanish translates texts and month names', async () => {
    await pressButton(page, /^Language/);
    await page.getByRole('radio', { name: 'Español' }).click();

    await expect(page.getByRole('heading', { name: 'Perfil' })).toBeVisible();
    await expect(page.getByText('12 de junio de 1954')).toBeVisible();
  });

  test('a password set after confirming by code signs in', async ({ clinic }) => {
    await pressButton(page, 'Change password');
    await pressButton(page, 'Email me a code');
    await enterCode(page, await waitForCode(page, clinic, EMAIL));
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await pressButton(page, 'Save password');
    await page.getByRole('heading', { name: 'Profile' }).waitFor();
    await pressButton(page, 'Back');
    await pressButton(page, 'Sign out');
    await signIn(page, { email: EMAIL, password: NEW_PASSWORD });

    await expectSignedIn(page);
  });

  test('a changed address signs in once its link is opened', async ({ clinic, openApp }) => {
    const email = 'pat.new@example.com';
    await pressButton(page, /^Email/);
    await confirmIdentity(page, patient);
    await getField(page, 'New email').fill(email);
    await pressButton(page, 'Send link');
    await openAuthMailLink('VERIFY_AND_CHANGE_EMAIL');
    await openApp({ ...patient, email });

    expect(await clinic.getRecord('users', patient.id)).toMatchObject({ email });
  });

  test('deleting the account leaves none of its data on the phone', async () => {
    await pressButton(page, 'Delete account');
    await pressButton(page, 'Continue to delete');
    await confirmIdentity(page, patient);
    await pressButton(page, 'Delete my account');
    await expect(page.getByText('Your account is deleted.')).toBeVisible();

    const storedText = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
    expect(storedText).not.toContain(patient.id);
  });

  test('a deactivated user is signed out at the next call', async ({ clinic }) => {
    await clinic.db.doc(`users/${patient.id}`).update({ status: 'deactivated' });
    await page.reload();

    await expect(page.getByText('This account is no longer active')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  });
});
