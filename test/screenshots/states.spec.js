import { expect, sampleTest as test } from '../support/browser/fixtures.js';
import { POSITIONS } from '../support/browser/calls.js';
import { expectAccessible, saveScreenshot } from '../support/browser/captureScreen.js';
import { expectNoClippedText } from '../support/browser/clippedText.js';
import { setAirplaneMode, setServerDown, suspendServer } from '../support/browser/network.js';
import { ROUTE_TABLE } from '../support/browser/routeTable.js';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

const CONTEXT_OPTIONS = {
  permissions: ['camera', 'microphone', 'geolocation'],
  geolocation: POSITIONS.albany,
  reducedMotion: 'reduce',
};

const getGeneratedIds = async (clinic, patientId) => {
  const [checkIn] = await clinic.listRecords('checkIns', { patientId });
  const visits = await clinic.listRecords('appointments', { patientId });
  visits.sort((first, second) => first.startAt - second.startAt);
  return {
    checkInId: checkIn.id,
    completedVisitId: visits.findLast(({ status }) => status === 'completed').id,
    nextVisitId: visits.find(({ status }) => status === 'booked').id,
  };
};

const getSkeletons = page => page.getByRole('progressbar', { name: 'Loading' });

const getRetryButtons = page => page.getByRole('button', { name: 'Retry' });

// A chart redraws a few frames after its container is resized.
const REDRAW_FRAME_COUNT = 5;

const waitForRedraw = page =>
  page.evaluate(async frameCount => {
    for (let frame = 0; frame < frameCount; frame += 1) await new Promise(requestAnimationFrame);
  }, REDRAW_FRAME_COUNT);

const captureLayout = async (page, name) => {
  await saveScreenshot(page, name);
  await expectNoClippedText(page, name, { allowsEllipsis: true });
  const overflowPixels = await page.evaluate(
    () => document.documentElement.scrollWidth - window.innerWidth,
  );
  expect.soft(overflowPixels, `horizontal overflow on ${name}`).toBe(0);
};

const captureLoadingAndFailure = async (page, { name, url, source }) => {
  const failRequests = await suspendServer(page);
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible();
  if (source === 'server') await expect(getSkeletons(page).first()).toBeVisible();
  await captureLayout(page, `${name}-loading`);

  failRequests();
  await expect(getRetryButtons(page)).toBeVisible();
  await captureLayout(page, `${name}-server-down`);

  await setServerDown(page, false);
  // A background refetch can recover first and remove the button, so this does not wait for it.
  await getRetryButtons(page).evaluateAll(buttons => buttons.forEach(button => button.click()));
  await expect(getRetryButtons(page).or(getSkeletons(page))).toHaveCount(0);
};

const captureDeviceContent = async (page, { name, url }) => {
  await setServerDown(page, true);
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(getSkeletons(page).or(page.getByText('We could not load this'))).toHaveCount(0);
  await captureLayout(page, `${name}-server-down`);
  await setServerDown(page, false);
};

const captureContent = async (page, name) => {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForRedraw(page);
    await captureLayout(page, `${name}-${viewport.width}`);
  }
  await expectAccessible(page, name);
};

const captureOffline = async (page, name) => {
  await setAirplaneMode(page, true);
  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
  await captureLayout(page, `${name}-offline`);
  await setAirplaneMode(page, false);
};

for (const [role, routes] of Object.entries(ROUTE_TABLE)) {
  test(`every ${role} route in every state`, async ({ clinic, sample, openApp }) => {
    test.slow();
    const { ruth } = sample.patients;
    const generatedIds = await getGeneratedIds(clinic, ruth.id);
    const page = await openApp(role === 'patient' ? ruth : sample.therapists.pt, CONTEXT_OPTIONS);
    // Home must load once before its cached copy exists.
    await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();

    for (const [routeName, path, source] of routes) {
      await test.step(routeName, async () => {
        const name = `states/${role}-${routeName}`;
        const url = `/${path.replace(/:(\w+)/, (_match, key) => generatedIds[key])}`;
        if (source === 'device') await captureDeviceContent(page, { name, url });
        else await captureLoadingAndFailure(page, { name, url, source });
        await captureContent(page, name);
        await captureOffline(page, name);
      });
    }
  });
}
