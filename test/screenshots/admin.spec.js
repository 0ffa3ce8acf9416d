import { sampleTest as test } from '../support/browser/fixtures.js';
import { getField, pressButton } from '../support/browser/accountSteps.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { getRow, inviteTherapist, openConsole, openSection } from '../support/browser/console.js';
import { setServerDown } from '../support/browser/network.js';

const captureWithText = async (page, name, text) => {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `admin-${name}`);
};

test('redeeming an invite in the app', async ({ openApp }) => {
  const page = await openApp(null, { path: '/redeem-invite' });
  await captureWithText(page, 'app-invite', 'Invite code');

  const smallPage = await openApp(null, {
    path: '/redeem-invite',
    locale: 'es-US',
    viewport: { width: 320, height: 640 },
  });
  await getField(smallPage, 'Código de invitación').fill('7K3M');
  await smallPage.getByRole('button', { name: /^Crear/ }).click();
  await captureWithText(smallPage, 'app-invite-errors-es', 'Un código de invitación tiene');
});

test('console sign-in', async ({ openApp }) => {
  const page = await openConsole(openApp, null);
  await captureWithText(page, 'sign-in', 'Forgot your password?');
  await pressButton(page, 'I have an invite');
  await captureWithText(page, 'redeem-invite', 'Invite code');
});

test('tickets', async ({ sample, openApp }) => {
  const page = await openConsole(openApp, sample.supportAgent);
  await page.getByRole('button', { name: sample.patients.jose.name }).click();
  await captureWithText(page, 'tickets', 'Send reply');
  await page.getByRole('radio', { name: 'Answered' }).check();
  await page.getByRole('button', { name: 'writing bigger' }).click();
  await page.setViewportSize({ width: 800, height: 860 });
  await captureWithText(page, 'tickets-narrow', 'Close ticket');
  await getField(page, 'Category').selectOption('feedback');
  await captureWithText(page, 'tickets-empty', 'No answered tickets');
});

test('invites', async ({ sample, openApp }) => {
  const page = await openConsole(openApp, sample.supportAgent);
  await openSection(page, 'Invites');
  await captureWithText(page, 'invites', 'Pending');
  await pressButton(page, 'New invite');
  await pressButton(page, 'Create invite');
  await captureWithText(page, 'invite-errors', 'This is required.');
  await pressButton(page, 'Cancel');
  await inviteTherapist(page, 'robin.hale@example.com');
  await captureWithText(page, 'invite-code', 'Invite created');
});

test('staff', async ({ sample, openApp }) => {
  const page = await openConsole(openApp, sample.supportAgent);
  const row = getRow(page, sample.therapists.pt.name);
  await openSection(page, 'Staff');
  await captureWithText(page, 'staff', 'Edit credentials');
  await pressButton(row, 'Edit credentials');
  await captureWithText(page, 'credentials', 'Also licensed in');
  await pressButton(page, 'Cancel');
  await pressButton(row, 'Deactivate');
  await captureWithText(page, 'deactivate', 'Nobody found');
});

test('care teams', async ({ sample, openApp }) => {
  const page = await openConsole(openApp, sample.supportAgent);
  await openSection(page, 'Care teams');
  await captureWithText(page, 'care-teams', 'Add therapist');
  await pressButton(getRow(page, sample.patients.frank.name), 'Add therapist');
  await captureWithText(page, 'add-therapist', 'Speech therapy');
});

test('audit log', async ({ sample, openApp }) => {
  const page = await openConsole(openApp, sample.supportAgent);
  await openSection(page, 'Audit log');
  await captureWithText(page, 'audit-log', 'Show more');

  await page.route('**/admin', () => {});
  await getField(page, 'Outcome').selectOption('refused');
  await page.getByRole('status', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'admin-loading');

  await setServerDown(page, true);
  await getField(page, 'Outcome').selectOption('denied');
  await captureWithText(page, 'error', 'We could not load this');
});
