import { createSolidImage, prescribeWithPhoto } from '../../dev/clinic/images.js';
import { prescribePlan } from '../../dev/clinic/plans.js';
import { expect, test as base } from '../support/browser/fixtures.js';
import { setAirplaneMode } from '../support/browser/network.js';

const ITEMS = ['heel-slides', 'quad-sets', 'straight-leg-raise'].map(exerciseId => ({
  exerciseId,
}));
const ITEM_TITLES = /^(Heel slides|Thigh squeezes.*|Straight leg raise)$/;

const test = base.extend({
  therapist: async ({ clinic }, provide) => provide(await clinic.addTherapist()),
  patient: async ({ clinic, therapist }, provide) => {
    const patient = await clinic.addPatient();
    await clinic.assign(therapist, patient);
    await provide(patient);
  },
  openEditor: ({ openApp, therapist, patient }, provide) =>
    provide(() => openApp(therapist, { path: `/plan-editor?patientId=${patient.id}` })),
});

const clickButton = (page, name) => page.getByRole('button', { name }).click();

const savePlan = async page => {
  await clickButton(page, 'Save plan');
  await expect(page.getByText('Plan saved')).toBeVisible();
};

// The sortable list ignores touches until it has measured its items and positioned each absolutely.
const isItemDraggable = handle => {
  let element = handle;
  while (element?.querySelectorAll('[data-testid^="drag-handle-"]').length <= 1) {
    if (getComputedStyle(element).position === 'absolute') return true;
    element = element.parentElement;
  }
  return false;
};

const dragItemBelow = async (page, exerciseId, targetExerciseId) => {
  const handle = page.getByTestId(`drag-handle-${exerciseId}`);
  const target = page.getByTestId(`drag-handle-${targetExerciseId}`);
  await expect.poll(() => handle.evaluate(isItemDraggable)).toBe(true);
  await handle.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  // The active card scales up, which shifts its handle to the left.
  await expect.poll(async () => (await handle.boundingBox()).x).toBeLessThan(x);
  await page.mouse.move(x + width / 2, y + height, { steps: 20 });
  await expect.poll(async () => (await target.boundingBox()).y).toBeLessThan(y);
  await page.mouse.up();
};

test('check 5: a saved plan reaches the patient and supersedes the old version', async ({
  clinic,
  therapist,
  patient,
  openApp,
  openEditor,
}) => {
  await prescribePlan(clinic, therapist, patient, { items: ITEMS.slice(0, 1) });
  const [patientPage, therapistPage] = await Promise.all([openApp(patient), openEditor()]);
  await expect(patientPage.getByText(ITEM_TITLES)).toHaveCount(1);

  await clickButton(therapistPage, 'Add from library');
  for (const title of ['Thigh squeezes (quad sets)', 'Straight leg raise']) {
    await therapistPage.getByRole('checkbox', { name: title }).click();
  }
  await clickButton(therapistPage, 'Done (3 in plan)');
  await savePlan(therapistPage);

  await expect(patientPage.getByText('Your plan was updated')).toBeVisible();
  await expect(patientPage.getByText(ITEM_TITLES)).toHaveCount(3);
  await therapistPage.goto(`/plan-history?patientId=${patient.id}`);
  await expect(therapistPage.getByRole('group', { name: 'Version 1' })).toContainText('Superseded');
});

test('a six-item plan takes at most 5 taps from Patient Detail', async ({
  clinic,
  therapist,
  patient,
  openApp,
}) => {
  const page = await openApp(therapist, { path: `/patients/${patient.id}` });
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await clickButton(page, 'Edit plan');
  await clickButton(page, 'Knee replacement');
  await savePlan(page);

  const [plan] = await clinic.listRecords('plans');
  expect(plan.items).toHaveLength(6);
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(5);
});

test('the patient sees the order that the therapist dragged', async ({
  clinic,
  therapist,
  patient,
  openApp,
  openEditor,
}) => {
  await prescribePlan(clinic, therapist, patient, { items: ITEMS });
  const page = await openEditor();

  await dragItemBelow(page, 'heel-slides', 'straight-leg-raise');
  await expect(page.getByRole('button', { name: 'Move Heel slides down' })).toBeDisabled();
  await savePlan(page);

  const patientPage = await openApp(patient);
  await expect(patientPage.getByText(ITEM_TITLES)).toHaveText([
    'Thigh squeezes (quad sets)',
    'Straight leg raise',
    'Heel slides',
  ]);
});

test('an exercise written in the editor is prescribed with its photo', async ({
  clinic,
  openEditor,
}) => {
  const page = await openEditor();
  await clickButton(page, 'Write new');
  await page.getByLabel('Title').fill('Porch steps');
  await page.getByLabel('Steps', { exact: true }).fill('1. Hold the rail.\n2. Step up.');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose photo'),
  ]);
  await fileChooser.setFiles({
    name: 'porch.png',
    mimeType: 'image/png',
    buffer: await createSolidImage().png().toBuffer(),
  });
  await expect(page.getByLabel('Photo of the exercise')).toBeVisible();
  await clickButton(page, 'Save exercise');
  await savePlan(page);

  const [[plan], [image]] = await Promise.all([
    clinic.listRecords('plans'),
    clinic.listRecords('images'),
  ]);
  expect(plan.items[0].exercise).toMatchObject({
    imageId: image.id,
    text: { en: { title: 'Porch steps', steps: ['Hold the rail.', 'Step up.'] } },
  });
});

test('a patient sees an exercise photo after an offline restart', async ({
  clinic,
  therapist,
  patient,
  openApp,
}) => {
  const { imageIds } = await prescribeWithPhoto(clinic, therapist, patient);
  const page = await openApp(patient);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain(imageIds[0]);

  await setAirplaneMode(page, true);
  await page.reload();

  await expect(page.getByLabel('Photo of the exercise')).toBeVisible();
});

test('a saved template keeps an edited dose', async ({ openEditor }) => {
  const page = await openEditor();
  await clickButton(page, 'Knee replacement');
  await clickButton(page, /^Heel slides/);
  await page.getByLabel('Reps').fill('25');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save as template');
  await page.getByLabel('Template name').fill('Week two');
  await clickButton(page, 'Save template');
  await expect(page.getByText('Template saved')).toBeVisible();

  await page.goto('/library');
  await page.getByRole('tab', { name: 'Templates' }).click();
  await clickButton(page, 'Week two');
  await expect(page.getByText('2 sets × 25 reps')).toBeVisible();
});
