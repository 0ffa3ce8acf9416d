import { expect, test } from '../support/browser/fixtures.js';
import { prescribePlan } from '../../dev/clinic/plans.js';
import { submitLogForm } from '../support/browser/logForm.js';
import { setAirplaneMode } from '../support/browser/network.js';

const ITEMS = [
  { exerciseId: 'heel-slides', sets: 2, reps: 10, holdSec: null, timesPerWeek: 7 },
  { exerciseId: 'quad-sets', sets: 1, reps: 1, holdSec: 2, timesPerWeek: 7 },
];

let patient, therapist, page;

const clickButton = name => page.getByRole('button', { name, exact: true }).click();

const getVisibleText = text => page.getByText(text).filter({ visible: true });

const finishSet = async () => {
  await clickButton('Start now');
  await clickButton('Set done');
};

test.beforeEach(async ({ clinic, openApp }) => {
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  await clinic.assign(therapist, patient);
  await prescribePlan(clinic, therapist, patient, { items: ITEMS });
  page = await openApp(patient);
  await expect(getVisibleText('0 of 2 done')).toBeVisible();
});

test('check 6: a log made offline reaches the therapist exactly once', async ({
  clinic,
  openApp,
}) => {
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await clickButton('Log Heel slides');
  await submitLogForm(page, 4);
  await expect(getVisibleText('1 of 2 done')).toBeVisible();
  expect(await clinic.listRecords('logs')).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => clinic.listRecords('logs')).toHaveLength(1);
  const therapistPage = await openApp(therapist, { path: `/patients/${patient.id}` });
  await therapistPage.getByRole('tab', { name: 'Logs' }).click();
  await expect(therapistPage.getByText(/^Pain 4/)).toHaveCount(1);
});

test('Home to a saved log takes four taps', async ({ clinic }) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  await clickButton('Log Heel slides');
  await submitLogForm(page, 3);
  await expect.poll(() => clinic.listRecords('logs')).toMatchObject([{ pain: 3, setsDone: 2 }]);
  expect(await page.evaluate(() => window.tapCount)).toBe(4);
});

test('a guided workout runs offline after a restart, and each log arrives once', async ({
  clinic,
}) => {
  await setAirplaneMode(page, true);
  await page.reload();
  await clickButton('Start');
  await clickButton('I’m ready');
  await finishSet();
  await finishSet();
  await submitLogForm(page, 2);
  await clickButton('I’m ready');
  await clickButton('Start now');
  await submitLogForm(page, 3);
  await expect(getVisibleText('That’s all for today')).toBeVisible();
  const utterances = await page.evaluate(() => window.mendstepDevice.utterances);
  expect(utterances).toContainEqual({ text: 'Hold.', language: 'en' });

  await page.goto('/');
  await expect(getVisibleText('2 of 2 done')).toBeVisible();
  await setAirplaneMode(page, false);
  const listSetCounts = async () =>
    (await clinic.listRecords('logs')).map(log => log.setsDone).sort();
  await expect.poll(listSetCounts).toEqual([1, 2]);
});

test('leaving a workout logs the sets that were finished', async ({ clinic }) => {
  await clickButton('Start');
  await clickButton('I’m ready');
  await finishSet();
  await clickButton('Back');
  await submitLogForm(page, 2);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect.poll(() => clinic.listRecords('logs')).toMatchObject([{ setsDone: 1 }]);
});

test('a patient deletes an uploaded log from the history', async ({ clinic }) => {
  await clickButton('Log Heel slides');
  await submitLogForm(page, 3);
  await expect.poll(() => clinic.listRecords('logs')).toHaveLength(1);
  await page.goto('/log-history');
  await clickButton('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No logs yet')).toBeVisible();
  await expect.poll(() => clinic.listRecords('logs')).toEqual([]);
});
