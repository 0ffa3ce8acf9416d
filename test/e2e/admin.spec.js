import { expect, test } from '../support/browser/fixtures.js';
import { readFile } from 'node:fs/promises';
import { createSolidImage } from '../../dev/clinic/images.js';
import { fileTicket } from '../../dev/clinic/messages.js';
import {
  acceptConsents,
  expectSignedIn,
  fillDetails,
  getField,
  NEW_PASSWORD,
  openAuthMailLink,
  pressButton,
  startPasswordSignUp,
} from '../support/browser/accountSteps.js';
import {
  expectConsoleOpen,
  getRow,
  inviteTherapist,
  openConsole,
  openSection,
  redeemInvite,
  submitSignIn,
} from '../support/browser/console.js';
import { sendPhoto, sendText } from '../support/browser/thread.js';
import { issueFirstInvite } from '../support/inviteCommand.js';

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

const openThread = async (page, name) => {
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await page.getByRole('button', { name }).click();
};

test('check 11: a ticket is open, then answered with the reply typed in the console', async ({
  clinic,
  openApp,
}) => {
  const [patient, agent] = await Promise.all([clinic.addPatient(), clinic.addSupportAgent()]);
  const patientPage = await openApp(patient);
  await patientPage.getByRole('tab', { name: 'Menu' }).click();
  await pressButton(patientPage, 'Support');
  await patientPage.getByRole('radio', { name: 'Question' }).click();
  await getField(patientPage, 'How can we help?').fill('Can I make the writing bigger?');
  await pressButton(patientPage, 'Send to Support');
  await expect(getVisibleText(patientPage, 'Open')).toBeVisible();

  const consolePage = await openConsole(openApp, agent);
  await consolePage.getByRole('button', { name: 'Can I make the writing bigger?' }).click();
  await getField(consolePage, 'Reply').fill('Yes, in your phone’s Settings.');
  await pressButton(consolePage, 'Send reply');

  await expect(getVisibleText(patientPage, 'Answered')).toBeVisible();
  await expect(getVisibleText(patientPage, 'Yes, in your phone’s Settings.')).toBeVisible();
  await expect(consolePage.getByText('No open tickets')).toBeVisible();
});

test('a clinic starts from an empty database', async ({ clinic, openApp }) => {
  const [consolePage, therapistPage, patientPage] = await Promise.all([
    openConsole(openApp, null),
    openApp(null),
    openApp(null),
  ]);

  await test.step("the operator's invite creates a support agent", async () => {
    const email = 'sam@example.com';
    const code = await issueFirstInvite(clinic, email);
    await redeemInvite(consolePage, { code, name: 'Sam Rivera', email });
    await expectConsoleOpen(consolePage);
  });

  await test.step('an invited therapist joins and sets availability', async () => {
    const email = 'dana@example.com';
    const code = await inviteTherapist(consolePage, email);
    const typedCode = code.toLowerCase().replaceAll('-', ' ');
    await redeemInvite(therapistPage, { code: typedCode, name: 'Dana Whitfield', email });
    await therapistPage.getByRole('tab', { name: 'Schedule' }).click();
    await therapistPage.getByRole('button', { name: 'Availability' }).click();
    await pressButton(therapistPage, 'Add hours on Monday');
    await pressButton(therapistPage, 'Save');
    await expect(therapistPage.getByText('9:00 AM – 5:00 PM')).toBeVisible();
    await pressButton(therapistPage, 'Back');
  });

  await test.step('a patient signs up and books', async () => {
    await pressButton(patientPage, 'Create a patient account');
    await startPasswordSignUp(patientPage, 'pat@example.com');
    await fillDetails(patientPage);
    await pressButton(patientPage, 'Continue');
    await acceptConsents(patientPage);
    await expectSignedIn(patientPage);
    await patientPage.getByRole('tab', { name: 'Schedule' }).click();
    await pressButton(patientPage, 'Book');
    await patientPage
      .getByRole('radio', { name: /^\d+:\d\d [AP]M$/ })
      .last()
      .click();
    await pressButton(patientPage, 'Continue');
    await pressButton(patientPage, 'Confirm booking');
    await expect(getVisibleText(therapistPage, 'Booked')).toBeVisible();
  });

  await test.step('they exchange text and a photo, with receipts', async () => {
    await openThread(patientPage, 'Dana Whitfield');
    await sendPhoto(patientPage, await createSolidImage().jpeg().toBuffer());
    await expect(getVisibleText(patientPage, 'Sent')).toBeVisible();

    await openThread(therapistPage, 'Pat Lee');
    await expect(therapistPage.getByRole('button', { name: 'Open photo' })).toBeVisible();
    await expect(getVisibleText(patientPage, 'Read')).toBeVisible();

    await sendText(therapistPage, 'That is healing well.');
    await expect(getVisibleText(patientPage, 'That is healing well.')).toBeVisible();
    await expect(getVisibleText(therapistPage, 'Read')).toBeVisible();
  });
});

test('the console turns a therapist away', async ({ clinic, openApp }) => {
  const page = await openConsole(openApp, null);
  await submitSignIn(page, await clinic.addTherapist());

  await expect(page.getByText('This console is for support agents.')).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('an agent resets a forgotten password', async ({ clinic, openApp }) => {
  const { email } = await clinic.addSupportAgent();
  const page = await openConsole(openApp, null);
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send link');
  await page.getByText('a link is on its way').waitFor();
  await openAuthMailLink('PASSWORD_RESET', { newPassword: NEW_PASSWORD });
  await pressButton(page, 'Back to sign in');
  await submitSignIn(page, { email, password: NEW_PASSWORD });

  await expectConsoleOpen(page);
});

test('15 idle minutes sign the agent out without losing a draft', async ({ clinic, openApp }) => {
  const [patient, agent] = await Promise.all([clinic.addPatient(), clinic.addSupportAgent()]);
  await fileTicket(clinic, patient, { category: 'bug', text: 'The video froze.' });
  const page = await openConsole(openApp, null);
  await page.clock.install();
  await submitSignIn(page, agent);
  await page.getByRole('button', { name: 'The video froze.' }).click();
  await page.clock.fastForward('10:00');
  await getField(page, 'Reply').pressSequentially('Sorry');

  await page.clock.fastForward('14:01');
  await expect(page.getByText('You will be signed out in a minute.')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(page.getByText('signed out after 15 minutes')).toBeVisible();

  await submitSignIn(page, agent);
  await page.getByRole('button', { name: 'The video froze.' }).click();
  await expect(getField(page, 'Reply')).toHaveValue('Sorry');
});

test("a deactivated therapist's patient goes to the successor", async ({ clinic, openApp }) => {
  const [patient, therapist, agent] = await Promise.all([
    clinic.addPatient(),
    clinic.addTherapist(),
    clinic.addSupportAgent(),
    clinic.addTherapist({ name: 'Dana Whitfield' }),
  ]);
  await clinic.assign(therapist, patient);
  const page = await openConsole(openApp, agent);
  await openSection(page, 'Staff');
  await pressButton(getRow(page, therapist.name), 'Deactivate');
  await page.getByRole('radio', { name: 'Dana Whitfield' }).check();
  await pressButton(page.getByRole('dialog'), 'Deactivate');
  await page.getByText('The handover is finished.').waitFor();
  await pressButton(page, 'Close');

  await openSection(page, 'Care teams');
  await expect(getRow(page, patient.name).getByRole('listitem')).toHaveText([/Dana Whitfield/]);
});

test('saved credentials show in the staff list', async ({ clinic, openApp }) => {
  const [therapist, agent] = await Promise.all([clinic.addTherapist(), clinic.addSupportAgent()]);
  const page = await openConsole(openApp, agent);
  await openSection(page, 'Staff');
  await pressButton(page, 'Edit credentials');
  await getField(page, 'Also licensed in').selectOption('NJ');
  await pressButton(page, 'Save');

  await expect(getRow(page, therapist.name)).toContainText('Licensed in NY, NJ');
});

test('a therapist is added to a care team and removed again', async ({ clinic, openApp }) => {
  const [therapist, agent] = await Promise.all([
    clinic.addTherapist(),
    clinic.addSupportAgent(),
    clinic.addPatient(),
  ]);
  const page = await openConsole(openApp, agent);
  await openSection(page, 'Care teams');
  await pressButton(page, 'Add therapist');
  await page.getByRole('radio', { name: therapist.name }).check();
  await pressButton(page, 'Add to team');
  await pressButton(page, `Remove ${therapist.name}`);
  await pressButton(page, 'Remove from team');

  await expect(page.getByText('No therapist')).toBeVisible();
});

test('the CSV export follows the audit filters', async ({ clinic, openApp }) => {
  const [patient, agent] = await Promise.all([clinic.addPatient(), clinic.addSupportAgent()]);
  await clinic.call(patient, 'accounts.getCareTeam');
  const page = await openConsole(openApp, agent);
  await openSection(page, 'Audit log');
  await pressButton(page, 'Actor: Anyone');
  await page.getByRole('radio', { name: patient.name }).check();
  await pressButton(page, 'Apply');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);

  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(rows).toEqual([expect.stringContaining('"accounts.getCareTeam"')]);
});
