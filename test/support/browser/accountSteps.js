import { expect } from '@playwright/test';
import { readLatestCode } from '../../../dev/clinic/accounts.js';
import { PORTS } from '../../../dev/stack/environment.js';
import { HOST, PROJECT_ID } from '../../../dev/stack/ports.js';

export const NEW_PASSWORD = 'new knee spring';

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

// Covered screens stay mounted, and may have a field with the same label.
export const getField = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const expectSignedIn = page => expect(page.getByRole('tab', { name: 'Menu' })).toBeVisible();

export const startPasswordSignUp = async (page, email) => {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await pressButton(page, 'Continue');
};

export const fillDetails = async (page, { dob = '3/15/1960' } = {}) => {
  await getField(page, 'Full name').fill('Pat Lee');
  await getField(page, 'Date of birth').fill(dob);
  await getField(page, 'Phone number').fill('(202) 555-0143');
  await page.getByRole('checkbox', { name: 'Physical therapy' }).click();
};

export const acceptConsents = async page => {
  await page.getByRole('checkbox', { name: 'I agree to telehealth' }).click();
  await page.getByRole('checkbox', { name: 'I agree to this use of my data' }).click();
  await pressButton(page, 'Create account');
};

export const requestCode = async (page, address) => {
  await page.getByRole('tab', { name: 'Get a code' }).click();
  await getField(page, 'Email or phone number').fill(address);
  await pressButton(page, 'Send code');
};

export const waitForCode = async (page, clinic, address) => {
  await getField(page, '6-digit code').waitFor();
  return readLatestCode(clinic, address);
};

export const enterCode = (page, code) => getField(page, '6-digit code').fill(code);

export const confirmIdentity = async (page, { password }) => {
  await getField(page, 'Current password').fill(password);
  await pressButton(page, 'Continue');
};

/** Opens the link in the mail of `requestType` that Firebase Auth itself sends. */
export const openAuthMailLink = async (requestType, params = {}) => {
  const findMail = async () => {
    const url = `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
    const { oobCodes } = await (await fetch(url)).json();
    return oobCodes.findLast(mail => mail.requestType === requestType);
  };
  await expect.poll(findMail).toBeDefined();
  const link = new URL((await findMail()).oobLink);
  Object.entries(params).forEach(([name, value]) => link.searchParams.set(name, value));
  expect((await fetch(link)).status).toBe(200);
};
