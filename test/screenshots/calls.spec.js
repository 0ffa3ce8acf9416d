import { bookVisitNow } from '../../dev/clinic/visits.js';
import {
  endVisit,
  expectMediaBothWays,
  getButton,
  openJoinSheet,
  POSITIONS,
} from '../support/browser/calls.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { expect, sampleTest as test } from '../support/browser/fixtures.js';

const SMALL_PHONE = { width: 320, height: 568 };

test('a call on both sides', async ({ clinic, sample: { patients, therapists }, openApp }) => {
  const visit = await bookVisitNow(clinic, therapists.pt, patients.margaret);
  const [patientPage, therapistPage] = await Promise.all([
    openJoinSheet(openApp, patients.margaret, visit, { geolocation: POSITIONS.cincinnati }),
    openJoinSheet(openApp, therapists.pt, visit),
  ]);

  await expect(getButton(patientPage, 'Ohio')).toBeVisible();
  await captureScreen(patientPage, 'call-join-border');
  await getButton(patientPage, 'Another state').click();
  await captureScreen(patientPage, 'call-join-states');
  await getButton(patientPage, 'Kentucky').click();
  await expect(getButton(patientPage, 'Join now')).toBeEnabled();
  await captureScreen(patientPage, 'call-join');

  await getButton(therapistPage, 'Join now').click();
  await expect(therapistPage.getByText(/^Waiting for/)).toBeVisible();
  await captureScreen(therapistPage, 'call-waiting');
  await getButton(patientPage, 'Join now').click();
  await expect(getButton(therapistPage, 'Confirm and continue')).toBeVisible();
  await captureScreen(therapistPage, 'call-licensure');
  await captureScreen(patientPage, 'call-held');

  await getButton(therapistPage, 'Confirm and continue').click();
  await expectMediaBothWays(patientPage, therapistPage);
  for (const name of ['Counters', 'Start stopwatch', 'Add a rep'])
    await getButton(therapistPage, name).click();
  await getButton(patientPage, 'Mute').click();
  await captureScreen(patientPage, 'call-patient');
  await captureScreen(therapistPage, 'call-counters');
  await getButton(therapistPage, 'Patient').click();
  await expect(therapistPage.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(therapistPage, 'call-plan');
  await getButton(therapistPage, 'Notes').click();
  await therapistPage.getByLabel('Subjective').fill('Reaches the second shelf without pain.');
  await captureScreen(therapistPage, 'call-notes');
  await therapistPage.setViewportSize(SMALL_PHONE);
  await captureScreen(therapistPage, 'call-notes-320');

  await endVisit(therapistPage);
  await expect(therapistPage.getByText('The visit has ended')).toBeVisible();
  await captureScreen(therapistPage, 'call-ended-320');
});

test('a denied camera, in Spanish', async ({
  clinic,
  sample: { patients, therapists },
  openApp,
}) => {
  const visit = await bookVisitNow(clinic, therapists.pt, patients.jose);
  const page = await openJoinSheet(openApp, patients.jose, visit, {
    viewport: SMALL_PHONE,
    permissions: ['microphone', 'geolocation'],
  });
  await expect(getButton(page, 'Entrar solo con audio')).toBeEnabled();
  await captureScreen(page, 'call-camera-denied-es-320');

  await getButton(page, 'Entrar solo con audio').click();
  await expect(page.getByText(/^Esperando a/)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'call-offline-es-320');
  await clinic.call(therapists.pt, 'visits.cancelVisit', { appointmentId: visit.id });
});
