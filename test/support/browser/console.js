import { expect } from '@playwright/test';
import { INVITE_CODE_PATTERN } from '../inviteCommand.js';
import { getField, NEW_PASSWORD, pressButton } from './accountSteps.js';

const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

export const submitSignIn = async (page, { email, password }) => {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
};

export const expectConsoleOpen = page => expect(page.getByRole('navigation')).toBeVisible();

/** A null `agent` stays signed out. */
export const openConsole = async (openApp, agent) => {
  const page = await openApp(null, { path: '/admin/', viewport: DESKTOP_VIEWPORT });
  if (agent) {
    await submitSignIn(page, agent);
    await expectConsoleOpen(page);
  }
  return page;
};

export const openSection = (page, name) => page.getByRole('link', { name }).click();

export const getRow = (page, text) => page.getByRole('row').filter({ hasText: text });

/** Invites a physical therapist, and returns the code, which stays on screen. */
export const inviteTherapist = async (page, email) => {
  await openSection(page, 'Invites');
  await pressButton(page, 'New invite');
  await getField(page, 'Email').fill(email);
  await page.getByRole('checkbox', { name: 'Physical therapy' }).check();
  await getField(page, 'License state').selectOption('NY');
  await page.getByRole('checkbox', { name: 'Board certified' }).check();
  await pressButton(page, 'Create invite');
  return page.getByRole('dialog').getByText(INVITE_CODE_PATTERN).textContent();
};

/** The app and the console use the same labels. */
export const redeemInvite = async (page, { code, name, email }) => {
  await pressButton(page, 'I have an invite');
  await getField(page, 'Invite code').fill(code);
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await pressButton(page, 'Create account');
};
