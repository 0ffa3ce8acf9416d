import { captureScreen } from '../support/browser/captureScreen.js';
import { expect, sampleTest as test } from '../support/browser/fixtures.js';

const NARROW = { width: 320, height: 640 };

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).first().click();

const captureWithText = async (page, text, name) => {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `visits-${name}`);
};

const capturePatientScreens = async (page, labels, suffix) => {
  await captureWithText(page, labels.booked, `schedule${suffix}`);
  await page.getByRole('tab', { name: labels.past }).click();
  await captureWithText(page, labels.completed, `past${suffix}`);
  await clickButton(page, labels.book);
  await captureWithText(page, '60 min', `booking${suffix}`);
  await page.getByRole('radio', { name: labels.day }).nth(2).click();
  await page
    .getByRole('radio', { name: /:\d\d [AP]M/ })
    .nth(4)
    .click();
  await captureScreen(page, `visits-booking-times${suffix}`);
  await clickButton(page, labels.next);
  await captureWithText(page, labels.confirm, `confirm${suffix}`);
};

test('patient screens', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth, { path: '/schedule' });
  const labels = {
    booked: 'Booked',
    past: 'Past',
    completed: 'Completed',
    book: 'Book',
    day: /day, /,
    next: 'Continue',
    confirm: 'Confirm booking',
  };
  await capturePatientScreens(page, labels, '');
});

test('patient screens in Spanish at 320', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.jose, { path: '/schedule', viewport: NARROW });
  const labels = {
    booked: 'Reservada',
    past: 'Anteriores',
    completed: 'Completada',
    book: 'Reservar',
    day: /\d de /,
    next: 'Continuar',
    confirm: 'Confirmar la cita',
  };
  await capturePatientScreens(page, labels, '-es-320');
});

test('therapist screens', async ({ sample, openApp }) => {
  const page = await openApp(sample.therapists.pt, { path: '/schedule' });
  await captureWithText(page, 'Booked', 'therapist-schedule');
  await clickButton(page, 'Cancel');
  await captureWithText(page, 'Cancel this visit?', 'cancel');
  await clickButton(page, 'Keep visit');
  await clickButton(page, 'Reschedule');
  await captureWithText(page, '60 min', 'reschedule');
  await clickButton(page, 'Back');
  await clickButton(page, 'Book');
  await captureWithText(page, 'Henry Lindqvist', 'patients');
  await clickButton(page, 'Back');
  await page.getByRole('button', { name: 'Availability' }).click();
  await captureWithText(page, 'Still booked', 'availability');
  await page.setViewportSize(NARROW);
  await captureScreen(page, 'visits-availability-320');
  await page.getByRole('button', { name: 'Edit Monday' }).first().click();
  await captureWithText(page, 'Start time', 'hours-320');
  await clickButton(page, 'Close');
  await page.getByRole('button', { name: 'Unblock' }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'visits-blocked-320');
});

test('empty, error and offline states', async ({ clinic, openApp }) => {
  const page = await openApp(await clinic.addPatient(), { path: '/schedule' });
  await captureWithText(page, 'No upcoming visits', 'schedule-empty');
  await page.route('**/visits', route => route.abort());
  await clickButton(page, 'Book');
  await captureScreen(page, 'visits-booking-loading');
  await captureWithText(page, 'We could not load this', 'booking-error');
  await clickButton(page, 'Back');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWithText(page, 'No connection', 'schedule-offline');
});
