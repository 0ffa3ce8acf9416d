import { expect, test } from '../support/browser/fixtures.js';
import { readFile } from 'node:fs/promises';
import { createCompletedVisit } from '../../dev/clinic/calls.js';
import { SAMPLE_SECTIONS, signNote } from '../../dev/clinic/notes.js';
import { prescribePlan } from '../../dev/clinic/plans.js';
import { pressButton } from '../support/browser/accountSteps.js';
import { readPdfText } from '../support/pdfText.js';

// In the browser, the share sheet is a download.
const shareFile = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { base64: await readFile(await download.path(), 'base64') };
};

let therapist, patient;

test.beforeEach(async ({ clinic }) => {
  [therapist, patient] = await Promise.all([clinic.addTherapist(), clinic.addPatient()]);
  await clinic.assign(therapist, patient);
  await prescribePlan(clinic, therapist, patient, { templateId: 'knee-replacement' });
});

test('a patient prints the home program', async ({ openApp }) => {
  const page = await openApp(patient, { path: '/exercises' });

  expect(readPdfText(await shareFile(page, 'Print exercises'))).toContain('Heel slides');
});

test('a patient shares a signed note', async ({ clinic, openApp }) => {
  const visit = await createCompletedVisit(clinic, therapist, patient);
  await signNote(clinic, therapist, visit);
  const page = await openApp(patient, { path: `/session-note?appointmentId=${visit.id}` });

  expect(readPdfText(await shareFile(page, 'Print or share note'))).toContain(SAMPLE_SECTIONS.plan);
});

test('a therapist shares a progress report in Spanish', async ({ openApp }) => {
  const page = await openApp(therapist, { path: `/patients/${patient.id}` });
  await pressButton(page, 'Share progress report');
  await page.getByRole('radio', { name: 'Español' }).click();

  expect(readPdfText(await shareFile(page, 'Share PDF'))).toContain(
    `Informe de progreso${patient.name}`,
  );
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a patient downloads the record before deleting the account', async ({ openApp }) => {
  const page = await openApp(patient, { path: '/delete-account' });
  await pressButton(page, 'Get a copy first');
  const { base64 } = await shareFile(page, 'Download my record');

  expect(JSON.parse(Buffer.from(base64, 'base64')).entry[0].resource).toMatchObject({
    resourceType: 'Patient',
    name: [{ text: patient.name }],
  });
});
