import { bookVisitNow } from '../../dev/clinic/visits.js';
import {
  countConnections,
  countLiveTracks,
  endVisit,
  expectMediaBothWays,
  getButton,
  getReceivedMedia,
  observeMedia,
  openJoinSheet,
  POSITIONS,
} from '../support/browser/calls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { backgroundApp, setBiometricOutcome } from '../support/browser/lock.js';

let patient, therapist, visit;

test.beforeEach(async ({ clinic }) => {
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  visit = await bookVisitNow(clinic, therapist, patient);
});

const openBothSheets = (openApp, patientOptions) =>
  Promise.all([
    openJoinSheet(openApp, patient, visit, patientOptions),
    openJoinSheet(openApp, therapist, visit),
  ]);

const joinTogether = (...pages) =>
  Promise.all(pages.map(page => getButton(page, 'Join now').click()));

test('a visit from Join to End', async ({ clinic, openApp }) => {
  const [patientPage, therapistPage] = await openBothSheets(openApp, { path: '/schedule' });

  await test.step('joining at the same instant gives video and audio both ways', async () => {
    await getButton(patientPage, 'Join').click();
    await expect(getButton(patientPage, 'Join now')).toBeEnabled();
    await joinTogether(patientPage, therapistPage);
    await expectMediaBothWays(patientPage, therapistPage);
  });

  await test.step('the timer starts once media is connected', async () => {
    await expect(therapistPage.getByRole('timer')).toBeVisible();
  });

  await test.step('the therapist sees the patient’s mute and camera states', async () => {
    await getButton(patientPage, 'Mute').click();
    await getButton(patientPage, 'Stop video').click();
    await expect(therapistPage.getByText('Muted')).toBeVisible();
    await expect(therapistPage.getByText('Camera off')).toBeVisible();
  });

  await test.step('the patient sees the therapist’s rep count', async () => {
    await getButton(therapistPage, 'Counters').click();
    await getButton(therapistPage, 'Add a rep').click();
    await expect(patientPage.getByLabel('Reps: 1')).toBeVisible();
  });

  await test.step('the app lock keeps the same connection', async () => {
    const connectionCount = await countConnections(patientPage);
    await setBiometricOutcome(patientPage, 'cancel');
    await backgroundApp(patientPage, 300);
    await expect(patientPage.getByText('Mendstep is locked')).toBeVisible();
    await setBiometricOutcome(patientPage, 'accept');
    await getButton(patientPage, 'Unlock').click();
    await expect(patientPage.getByText('Connected', { exact: true })).toBeVisible();
    expect(await countConnections(patientPage)).toBe(connectionCount);
  });

  await test.step('End releases the devices and deletes the signals', async () => {
    await endVisit(therapistPage);
    for (const page of [patientPage, therapistPage]) {
      await expect(page.getByText('The visit has ended')).toBeVisible();
      expect(await countLiveTracks(page)).toBe(0);
    }
    await expect.poll(() => clinic.listRecords(`rooms/${visit.roomId}/signals`)).toEqual([]);
  });
});

test('a dropped call recovers', async ({ clinic, openApp }) => {
  const [patientPage, therapistPage] = await openBothSheets(openApp);
  await joinTogether(patientPage, therapistPage);
  await getButton(therapistPage, 'Notes').click();
  await therapistPage.getByLabel('Subjective').fill('Slept through the night.');
  await expectMediaBothWays(patientPage, therapistPage);

  await test.step('by itself after the connection fails', async () => {
    // close() fires no local event, so the therapist's side has to detect the loss.
    await patientPage.evaluate(() => window.observedMedia.connections.at(-1).close());
    await expect(therapistPage.getByText('Reconnecting', { exact: true })).toBeVisible();
    await expectMediaBothWays(patientPage, therapistPage);
    expect((await clinic.getRecord('appointments', visit.id)).status).toBe('in_progress');
  });

  await test.step('by a rejoin after the app restarts, with the draft intact', async () => {
    await therapistPage.reload();
    await observeMedia(therapistPage);
    await joinTogether(therapistPage);
    await expectMediaBothWays(therapistPage, patientPage);
    await getButton(therapistPage, 'Notes').click();
    await expect(therapistPage.getByLabel('Subjective')).toHaveValue('Slept through the night.');
  });
});

test('on a license mismatch no media flows until the therapist confirms', async ({ openApp }) => {
  const [patientPage, therapistPage] = await openBothSheets(openApp, {
    geolocation: POSITIONS.cincinnati,
  });
  await getButton(patientPage, 'Ohio').click();
  await joinTogether(patientPage, therapistPage);

  await expect(therapistPage.getByRole('alert')).toContainText('Ohio (self-reported)');
  await expect(patientPage.getByText(/to let you in/)).toBeVisible();
  expect([await countConnections(patientPage), await countConnections(therapistPage)]).toEqual([
    0, 0,
  ]);

  await getButton(therapistPage, 'Confirm and continue').click();
  await expectMediaBothWays(patientPage, therapistPage);
});

test('check 4: a denied camera offers audio only and a Settings link', async ({ openApp }) => {
  const [patientPage, therapistPage] = await openBothSheets(openApp, {
    permissions: ['microphone', 'geolocation'],
  });
  await getButton(patientPage, 'Open Settings').click();
  expect(await patientPage.evaluate(() => window.mendstepDevice.settingsOpenCount)).toBe(1);

  await getButton(patientPage, 'Join with audio only').click();
  await joinTogether(therapistPage);
  await expect
    .poll(() => getReceivedMedia(patientPage))
    .toEqual({ hasVideo: true, hasAudio: true });
  await expect
    .poll(() => getReceivedMedia(therapistPage))
    .toEqual({ hasVideo: false, hasAudio: true });
});

test('a third user is refused the room', async ({ clinic, openApp }) => {
  const colleague = await clinic.addTherapist();
  await clinic.assign(colleague, patient);
  const page = await openJoinSheet(openApp, colleague, visit);
  await expect(page.getByText(/Access denied/)).toBeVisible();
});
