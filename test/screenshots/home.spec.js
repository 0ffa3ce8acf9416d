import { expect, sampleTest as test } from '../support/browser/fixtures.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { choosePainAndDifficulty } from '../support/browser/logForm.js';
import { setAirplaneMode } from '../support/browser/network.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true }).first();

test('Home, Exercises and logging', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.ruth);
  await expect(getButton(page, 'Progress')).toBeVisible();
  await captureScreen(page, 'home');
  await getButton(page, 'Progress').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-scrolled');
  await page.getByRole('tab', { name: 'Exercises' }).click();
  await captureScreen(page, 'exercises');
  await getButton(page, /^Heel slides/).click();
  await captureScreen(page, 'exercise');
  await setAirplaneMode(page, true);
  await getButton(page, 'Complete').click();
  await choosePainAndDifficulty(page, 8);
  await captureScreen(page, 'log-form-offline');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Close')).toBeVisible();
  await captureScreen(page, 'log-high-pain');
  await getButton(page, 'Close').click();
  await getButton(page, /Log history/).click();
  await captureScreen(page, 'log-history-offline');
});

test('guided workout', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.frank, { path: '/workout' });
  await expect(getButton(page, 'I’m ready')).toBeVisible();
  await captureScreen(page, 'workout-intro');
  await getButton(page, 'I’m ready').click();
  await getButton(page, 'Start now').click();
  await captureScreen(page, 'workout-set');
});

test('Home with no plan', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.nina);
  await expect(getButton(page, 'Progress')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('Home in Spanish at 320 wide', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.jose, { viewport: { width: 320, height: 640 } });
  await expect(getButton(page, 'Progreso')).toBeVisible();
  await captureScreen(page, 'home-spanish-320');
});
