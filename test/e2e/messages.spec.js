import { createSolidImage } from '../../dev/clinic/images.js';
import { fillThread, sendMessage } from '../../dev/clinic/messages.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { removeFromCareTeam } from '../../functions/src/visits/careTeam.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  getComposer,
  getThreadPath,
  scrollMessages,
  sendPhoto,
  sendText,
} from '../support/browser/thread.js';

let patient, therapist;

test.beforeEach(async ({ clinic }) => {
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  await clinic.assign(therapist, patient);
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const getBubbleText = (page, text) =>
  page.getByTestId('message-bubble').getByText(text, { exact: true });

const openThread = (openApp, user) => openApp(user, { path: getThreadPath(patient, therapist) });

const setVisibility = (page, state) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('the tab badge counts a message until it is read', async ({ clinic, openApp }) => {
  await sendMessage(clinic, therapist, patient);
  const page = await openApp(patient);
  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await sendMessage(clinic, therapist, patient);
  await page.getByRole('tab', { name: 'Messages, 2 unread' }).click();
  await getButton(page, /^Terry Okafor/).click();
  await expect.poll(async () => (await clinic.call(patient, 'home.getHome')).unreadCount).toBe(0);
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a receipt waits until the app returns from the background', async ({ openApp }) => {
  const [patientPage, therapistPage] = await Promise.all([
    openThread(openApp, patient),
    openThread(openApp, therapist),
  ]);
  await expect(getComposer(patientPage)).toBeVisible();
  await setVisibility(patientPage, 'hidden');
  await sendText(therapistPage, 'How is the knee?');
  await expect(getBubbleText(patientPage, 'How is the knee?')).toBeAttached();
  await sendPhoto(therapistPage, await createSolidImage().jpeg().toBuffer());
  await expect(getBubbleText(therapistPage, 'Sent')).toHaveCount(2);

  await setVisibility(patientPage, 'visible');

  await expect(getBubbleText(therapistPage, 'Read')).toHaveCount(2);
});

test('a failed send stays with Retry and is stored once', async ({ openApp }) => {
  const page = await openThread(openApp, patient);
  await expect(getComposer(page)).toBeVisible();
  await page.route('**/api/messages', route => route.abort(), { times: 1 });
  await sendText(page, 'A little stiff');
  await getButton(page, 'Retry').click();

  await expect(getBubbleText(page, 'Sent')).toBeVisible();
  await expect(getBubbleText(page, 'A little stiff')).toHaveCount(1);
});

test('a file that is no image is refused, and its caption is kept', async ({ openApp }) => {
  const page = await openThread(openApp, patient);
  await getComposer(page).fill('My incision');
  await sendPhoto(page, Buffer.from('%PDF-1.7'));
  await expect(page.getByText('This file is not an image.')).toBeVisible();
  await getButton(page, 'Remove photo').click();

  await expect(getComposer(page)).toHaveValue('My incision');
});

test('a removed therapist loses the open thread at once', async ({ clinic, openApp }) => {
  const page = await openThread(openApp, therapist);
  await expect(getComposer(page)).toBeVisible();
  await sendMessage(clinic, patient, therapist);
  await expect(getBubbleText(page, 'Hello')).toBeVisible();

  await clinic.runTransaction(async context =>
    removeFromCareTeam(context, await context.store.get('users', patient.id), therapist.id),
  );

  await expect(page.getByText('Access denied')).toBeVisible();
  await expect(page.getByTestId('message-bubble')).toHaveCount(0);
});

test('a message that arrives below an older page is read only when shown', async ({
  clinic,
  openApp,
}) => {
  await fillThread(clinic, therapist, patient, 50);
  const page = await openThread(openApp, patient);
  await expect(getBubbleText(page, 'Message 50')).toBeInViewport();
  await expect(async () => {
    await scrollMessages(page, -5000);
    await expect(getBubbleText(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const countUnread = async () => (await clinic.call(patient, 'home.getHome')).unreadCount;
  await sendMessage(clinic, therapist, patient);
  await expect(getButton(page, 'Go to new messages')).toBeVisible();
  expect(await countUnread()).toBe(1);

  await getButton(page, 'Go to new messages').click();

  await expect.poll(countUnread).toBe(0);
});

test('the newest message stays in view when the keyboard shrinks the list', async ({
  clinic,
  openApp,
}) => {
  await fillThread(clinic, therapist, patient, 20);
  const page = await openThread(openApp, patient);
  await expect(getBubbleText(page, 'Message 20')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(getBubbleText(page, 'Message 20')).toBeInViewport();
});

test('tapping a push opens its thread', async ({ clinic, openApp }) => {
  await sendMessage(clinic, therapist, patient);
  const page = await openApp(patient);
  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  const [{ kind, targetId, text }] = await clinic.listRecords('outbox');

  await page.evaluate(push => window.mendstepPushGateway.emit(push), {
    kind,
    targetId,
    text,
    wasTapped: true,
  });

  await expect(getBubbleText(page, 'Hello')).toBeVisible();
});

test('the device token exists from sign-in to sign-out', async ({ clinic, openApp }) => {
  const page = await openApp(patient, { path: '/menu' });
  await expect
    .poll(() => clinic.listRecords('deviceTokens'))
    .toMatchObject([{ userId: patient.id }]);

  await getButton(page, 'Sign out').click();

  await expect.poll(() => clinic.listRecords('deviceTokens')).toEqual([]);
});

test('a phone with a wrong clock can file and delete a ticket', async ({ clinic, openApp }) => {
  const page = await openApp(patient, { path: '/support' });
  await page.getByLabel('How can we help?').fill('The video freezes.');
  await page.clock.setSystemTime(Date.now() - 3 * DAY_MS);
  await getButton(page, 'Send to Support').click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();

  await getButton(page, 'Delete request').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No requests yet')).toBeVisible();
  expect(await clinic.listRecords('tickets')).toEqual([]);
});
