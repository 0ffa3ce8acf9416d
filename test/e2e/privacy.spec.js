import { expect, test } from '../support/browser/fixtures.js';
import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { requestSignInCode, verifyPhone } from '../../dev/clinic/accounts.js';
import {
  addDiagnosis,
  selfReportOutcome,
  submitAndAnalyzeCheckIn,
} from '../../dev/clinic/assessments.js';
import { createCompletedVisit } from '../../dev/clinic/calls.js';
import { logExercises } from '../../dev/clinic/logs.js';
import { sendMessage } from '../../dev/clinic/messages.js';
import { signNote } from '../../dev/clinic/notes.js';
import { addOwnExercise, prescribePlan } from '../../dev/clinic/plans.js';
import { getField, pressButton } from '../support/browser/accountSteps.js';
import { submitLogForm } from '../support/browser/logForm.js';

const MARKER = 'Zebrafinch';
const DIAGNOSIS_CODE = 'M54.50';
const MARKER_PATTERN = /zebrafinch|M54\.50/i;

const createMarkedFields = (...names) => Object.fromEntries(names.map(name => [name, MARKER]));

const createMarkedChart = async (clinic, therapist, patient) => {
  const textFields = createMarkedFields('title', 'instructions', 'stopWhen', 'words');
  const exercise = await addOwnExercise(clinic, therapist, textFields);
  const plan = await prescribePlan(clinic, therapist, patient, {
    precautions: MARKER,
    items: [{ exerciseId: exercise.id, sets: 1, reps: 4, timesPerWeek: 7, note: MARKER }],
  });
  await addDiagnosis(clinic, therapist, patient, DIAGNOSIS_CODE);
  await selfReportOutcome(clinic, patient, {
    instrument: 'psfs',
    activities: [{ name: MARKER, score: 4 }],
  });
  await submitAndAnalyzeCheckIn(clinic, patient, { note: MARKER });
  await sendMessage(clinic, patient, therapist, { text: MARKER });
  await sendMessage(clinic, therapist, patient, { text: MARKER });
  return { plan, visit: await createCompletedVisit(clinic, therapist, patient) };
};

/** Storage, the keychain stand-in and crash reports, as one string. */
const dumpDevice = page =>
  page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, window.mendstepDevice.crashReports]),
  );

let patient, therapist;

test.beforeEach(async ({ clinic }) => {
  [patient, therapist] = await Promise.all([clinic.addPatient(), clinic.addTherapist()]);
  await clinic.assign(therapist, patient);
});

test.afterEach(() => mock.restoreAll());

test("no clinical text is readable on the patient's phone", async ({ clinic, openApp }) => {
  await createMarkedChart(clinic, therapist, patient);
  const page = await openApp(patient, {
    path: `/thread?patientId=${patient.id}&therapistId=${therapist.id}`,
  });
  await page.getByText(MARKER).filter({ visible: true }).first().waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, `Log ${MARKER}`);
  await page.context().setOffline(true);
  await getField(page, 'Note for your therapist (optional)').fill(MARKER);
  await submitLogForm(page, 4);

  await expect.poll(() => dumpDevice(page)).toContain(`log/${patient.id}`);
  await expect.poll(() => dumpDevice(page)).toContain(`cache/${patient.id}`);
  expect(await dumpDevice(page)).not.toMatch(MARKER_PATTERN);
});

test("no clinical text is readable on the therapist's phone", async ({ clinic, openApp }) => {
  const { visit } = await createMarkedChart(clinic, therapist, patient);
  const page = await openApp(therapist, { path: `/session-note?appointmentId=${visit.id}` });
  await page.getByLabel('Subjective').waitFor();
  await page.context().setOffline(true);
  await page.getByLabel('Subjective').fill(MARKER);

  await expect.poll(() => dumpDevice(page)).toContain(`noteDraft:${therapist.id}`);
  expect(await dumpDevice(page)).not.toMatch(MARKER_PATTERN);
});

test('no clinical text reaches pushes, mail, SMS, audit events or logs', async ({ clinic }) => {
  // The clinic runs the functions in this process, so their logs go to its streams.
  const streamWrites = [process.stdout, process.stderr].map(stream => mock.method(stream, 'write'));
  const { plan, visit } = await createMarkedChart(clinic, therapist, patient);
  await logExercises(clinic, patient, plan, [
    { pain: 8, note: MARKER },
    { pain: 8, note: MARKER },
  ]);
  await signNote(
    clinic,
    therapist,
    visit,
    createMarkedFields('subjective', 'objective', 'assessment', 'plan'),
  );
  await clinic.call(therapist, 'notes.addAddendum', {
    appointmentId: visit.id,
    clientId: randomUUID(),
    text: MARKER,
  });
  await verifyPhone(clinic, patient);
  await requestSignInCode(clinic, patient.email);
  await expect(
    sendMessage(clinic, patient, therapist, { text: MARKER.repeat(500) }),
  ).rejects.toThrow('tooLong');
  mock.method(clinic.gateways.mail, 'send', () => Promise.reject(new Error(`Rejected ${MARKER}`)));
  await expect(requestSignInCode(clinic, patient.email)).rejects.toThrow('codeNotSent');

  const outputs = {
    logs: streamWrites.flatMap(write => write.mock.calls.map(call => String(call.arguments[0]))),
  };
  for (const collection of ['outbox', 'devMail', 'devSms', 'auditEvents']) {
    outputs[collection] = await clinic.listRecords(collection);
  }
  for (const [name, records] of Object.entries(outputs)) {
    expect(records, name).not.toEqual([]);
    expect(JSON.stringify(records), name).not.toMatch(MARKER_PATTERN);
  }
});
