import { createSolidImage } from '../../dev/clinic/images.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { expect, sampleTest as test } from '../support/browser/fixtures.js';
import { setAirplaneMode, setServerDown } from '../support/browser/network.js';
import { attachPhoto, clickSend, getComposer } from '../support/browser/thread.js';

const NARROW = { width: 320, height: 640 };

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

const captureWithText = async (page, text, name) => {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, `messages-${name}`);
};

test('a patient’s thread', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, { path: '/messages' });
  await captureWithText(page, 'Dana Whitfield', 'inbox-patient');
  await clickButton(page, 'Dana Whitfield');
  await captureWithText(page, 'The sock did it', 'thread');
  await clickButton(page, 'Open photo');
  await captureWithText(page, 'Zoom in', 'photo');
  await clickButton(page, 'Zoom in');
  await captureWithText(page, 'Zoom out', 'photo-zoomed');
  await clickButton(page, 'Close');
  await attachPhoto(page, await createSolidImage({ background: 'tan' }).jpeg().toBuffer());
  await getComposer(page).fill('This is how the scar looks today. Is the color normal?');
  await captureWithText(page, 'Photo ready to send', 'attachment');
  await setServerDown(page, true);
  await clickSend(page);
  await captureWithText(page, 'Not sent', 'failed');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'What you typed is kept', 'offline');
  await clickButton(page, 'Back');
  await captureWithText(page, 'Not sent', 'inbox-failed');
});

test('a therapist’s inbox', async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, { path: '/messages' });
  await captureWithText(page, 'Gloria Nakamura', 'inbox-therapist');
  await clickButton(page, 'New message');
  await captureWithText(page, 'Amara Okonkwo', 'recipient');
  await clickButton(page, 'Amara Okonkwo');
  await captureWithText(page, 'No messages yet', 'thread-empty');
  await clickButton(page, 'Back');
  await setServerDown(page, true);
  await clickButton(page, 'Gloria Nakamura');
  await captureScreen(page, 'messages-thread-loading');
  await captureWithText(page, 'We could not load this', 'thread-error');
});

test('a patient with no therapist', async ({ clinic, openApp }) => {
  const page = await openApp(await clinic.addPatient(), { path: '/messages' });
  await captureWithText(page, 'No therapist yet', 'inbox-empty');
});

test('notifications and support', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, { path: '/notifications' });
  await page.getByRole('switch', { name: 'Daily exercise reminder' }).click();
  await captureWithText(page, '10:00 AM', 'notifications');
  await page.goto('/support');
  await captureWithText(page, 'The picture froze', 'support');
  await page.getByText('without my glasses').evaluate(element => element.scrollIntoView());
  await captureWithText(page, 'without my glasses', 'support-tickets');
});

test('Spanish at 320', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.jose, { path: '/messages', viewport: NARROW });
  await captureWithText(page, 'Dana Whitfield', 'inbox-es-320');
  await clickButton(page, 'Dana Whitfield');
  await captureWithText(page, 'Cambié de turno', 'thread-es-320');
  await page.goto('/notifications');
  await captureWithText(page, 'Avisarme de', 'notifications-es-320');
  await page.goto('/support');
  await captureWithText(page, 'Abierta', 'support-es-320');
});
