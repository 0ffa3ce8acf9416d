import { readFile } from 'node:fs/promises';
import {
  applyVisitEvents,
  bookVisit,
  createBookingInput,
  createWindows,
  setAvailability,
} from '../../dev/clinic/visits.js';
import {
  addDays,
  formatCalendarDate,
  getDateInZone,
  getWeekStart,
  MINUTE_MS,
  toZonedMoment,
} from '../../functions/domain/time.js';
import { expect, test } from '../support/browser/fixtures.js';

const NEW_YORK = 'America/New_York';

// The Monday after next is always more than 24 hours away.
const MONDAY = addDays(getWeekStart(getDateInZone(Date.now(), NEW_YORK)), 14);
const MONDAY_NINE = toZonedMoment(`${MONDAY} 09:00`, NEW_YORK).valueOf();

const formatCardTime = (date, time) => `${formatCalendarDate(date, 'ddd, MMM D', 'en')} · ${time}`;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

const openSchedule = async (openApp, user, options) => {
  const page = await openApp(user, options);
  await page.getByRole('tab', { name: 'Schedule' }).click();
  return page;
};

const selectSlot = async (page, date, time) => {
  const dayName = formatCalendarDate(date, 'dddd, MMMM D', 'en');
  await page.getByRole('radio', { name: dayName, exact: true }).click();
  await page.getByRole('radio', { name: time, exact: true }).click();
  await getButton(page, 'Continue').click();
};

const addPair = (clinic, patientProfile) =>
  Promise.all([clinic.addTherapist(), clinic.addPatient(patientProfile)]);

test('check 2: a booked Monday 09:00 slot shows on both sides', async ({ clinic, openApp }) => {
  const [therapist, patient] = await addPair(clinic);
  const therapistPage = await openSchedule(openApp, therapist);
  await therapistPage.getByRole('button', { name: /^Availability/ }).click();
  await getButton(therapistPage, 'Add hours on Monday').click();
  await getButton(therapistPage, 'End time, 5:00 PM').click();
  await therapistPage.getByLabel('End time', { exact: true }).fill('10:00');
  await getButton(therapistPage, 'Done').click();
  await getButton(therapistPage, 'Save').click();
  await expect(therapistPage.getByText('9:00 AM – 10:00 AM')).toBeVisible();
  await getButton(therapistPage, 'Back').click();

  const patientPage = await openSchedule(openApp, patient);
  await getButton(patientPage, 'Book').click();
  await selectSlot(patientPage, MONDAY, '9:00 AM');
  await getButton(patientPage, 'Confirm booking').click();
  for (const page of [patientPage, therapistPage]) {
    await expect(getVisibleText(page, 'Booked')).toBeVisible();
    await expect(getVisibleText(page, formatCardTime(MONDAY, '9:00 AM'))).toBeVisible();
  }
});

test('check 2: a second booking at the same time is rejected', async ({ clinic, openApp }) => {
  const [therapist, patient] = await addPair(clinic);
  await setAvailability(clinic, therapist, createWindows('09:00', '12:00', [1]));
  const page = await openSchedule(openApp, await clinic.addPatient());
  await getButton(page, 'Book').click();
  await selectSlot(page, MONDAY, '9:00 AM');
  const firstBooking = createBookingInput(therapist, patient, { startAt: MONDAY_NINE });
  await clinic.call(patient, 'visits.bookVisit', firstBooking);

  await getButton(page, 'Confirm booking').click();

  await expect(page.getByText('That time was just taken')).toBeVisible();
  await getButton(page, 'Choose another time').click();
  await expect(page.getByRole('radio', { name: '9:00 AM' })).toBeHidden();
  expect(await clinic.listRecords('appointments')).toHaveLength(1);
});

test('check 3: Join is disabled 20 minutes before the start and enabled at 9', async ({
  clinic,
  openApp,
}) => {
  const [therapist, patient] = await addPair(clinic);
  const startAt = Date.now() + 20 * MINUTE_MS;
  await bookVisit(clinic, therapist, patient, { startAt });
  const page = await openApp(patient);
  await expect(getButton(page, 'Join')).toBeDisabled();

  await page.clock.setFixedTime(startAt - 9 * MINUTE_MS);

  await expect(getButton(page, 'Join')).toBeEnabled();
});

test('a patient moves a visit, adds it to the calendar and cancels it', async ({
  clinic,
  openApp,
}) => {
  const [therapist, patient] = await addPair(clinic);
  await setAvailability(clinic, therapist, createWindows('09:00', '12:00', [1]));
  await bookVisit(clinic, therapist, patient, { startAt: MONDAY_NINE });
  const page = await openSchedule(openApp, patient);

  await getButton(page, 'Reschedule').click();
  await selectSlot(page, MONDAY, '11:00 AM');
  await getButton(page, 'Confirm new time').click();
  await expect(page.getByText('Visit moved')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  const expectedStart = toZonedMoment(`${MONDAY} 11:00`, NEW_YORK).utc().format('YYYYMMDD[T]HHmm');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `DTSTART:${expectedStart}`,
  );

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel visit').click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('You canceled this visit.')).toBeVisible();
});

test('Monday 02:30 in New York is Sunday 23:30 on every screen in Los Angeles', async ({
  clinic,
  openApp,
}) => {
  const timezone = 'America/Los_Angeles';
  const [therapist, patient] = await addPair(clinic, { timezone });
  await setAvailability(clinic, therapist, createWindows('02:30', '03:00', [1]));
  const page = await openSchedule(openApp, patient, { timezoneId: timezone });
  const sunday = addDays(MONDAY, -1);

  await getButton(page, 'Book').click();
  await selectSlot(page, sunday, '11:30 PM');
  await expect(page.getByRole('dialog')).toContainText(/Sunday.*11:30 PM P[SD]T/);
  await getButton(page, 'Confirm booking').click();

  await expect(
    getVisibleText(page, new RegExp(formatCardTime(sunday, '11:30 PM P[SD]T'))),
  ).toBeVisible();
});

test("a therapist's Schedule shows a status change without a push", async ({ clinic, openApp }) => {
  const [therapist, patient] = await addPair(clinic);
  const visit = await bookVisit(clinic, therapist, patient, { startAt: Date.now() });
  const page = await openSchedule(openApp, therapist);
  await expect(getVisibleText(page, 'Booked')).toBeVisible();

  await applyVisitEvents(clinic, [visit], ['patientJoined']);

  await expect(getVisibleText(page, 'In progress')).toBeVisible();
});
