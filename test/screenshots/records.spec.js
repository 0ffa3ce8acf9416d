import { pressButton } from '../support/browser/accountSteps.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { expectNoClippedText } from '../support/browser/clippedText.js';
import { expect, sampleTest as test } from '../support/browser/fixtures.js';

test('My record', async ({ sample, openApp }) => {
  const page = await openApp(sample.patients.nina, { path: '/my-record' });
  await expect(page.getByText('Everything in one file')).toBeVisible();
  await captureScreen(page, 'records-my-record');

  await pressButton(page, 'Share progress report');
  await page.getByRole('radio', { name: 'Since the start' }).click();
  await captureScreen(page, 'records-report-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, 'Print exercises');
  await expect(page.getByText('no exercise plan to print')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await captureScreen(page, 'records-refused-offline');
});

test('My record in Spanish, 320 wide', async ({ sample, openApp }) => {
  const viewport = { width: 320, height: 568 };
  const page = await openApp(sample.patients.jose, { path: '/my-record', viewport });
  await expect(page.getByText('Todo en un archivo')).toBeVisible();
  await captureScreen(page, 'records-my-record-es-320');

  await pressButton(page, 'Compartir informe');
  await page.getByRole('radio', { name: 'Elegir fechas' }).click();
  await pressButton(page, 'Compartir PDF');
  await expect(page.getByText('Este dato es obligatorio.')).toBeVisible();
  await captureScreen(page, 'records-report-dates-es-320');
  await expectNoClippedText(page, 'the report sheet');
});
