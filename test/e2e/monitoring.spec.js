import { expect, test } from '../support/browser/fixtures.js';
import { logExercises } from '../../dev/clinic/logs.js';
import { prescribePlan } from '../../dev/clinic/plans.js';

const createCase = async clinic => {
  const therapist = await clinic.addTherapist();
  const patient = await clinic.addPatient({ name: 'José Rivera' });
  await clinic.assign(therapist, patient);
  const items = [{ exerciseId: 'heel-slides', timesPerWeek: 4 }];
  return { therapist, patient, plan: await prescribePlan(clinic, therapist, patient, { items }) };
};

const getPatientCard = page => page.getByRole('button', { name: /^José Rivera/ });

test('check 7: 1 of 4 completions shows 25% and an alert badge', async ({ clinic, openApp }) => {
  const { therapist, patient, plan } = await createCase(clinic);
  await logExercises(clinic, patient, plan, [{}]);

  const page = await openApp(therapist);
  await expect(getPatientCard(page)).toContainText('25%');
  await expect(getPatientCard(page)).toContainText('Low adherence');
  await getPatientCard(page).click();
  await expect(page.getByText('1 of 4 done in the past 7 days (25%)')).toBeVisible();
});

test('check 8: two consecutive logs with pain 8 raise a pain alert', async ({
  clinic,
  openApp,
}) => {
  const { therapist, patient, plan } = await createCase(clinic);
  await logExercises(clinic, patient, plan, [{ pain: 8 }]);
  await logExercises(clinic, patient, plan, [{ pain: 8 }]);

  const page = await openApp(therapist);
  await expect(getPatientCard(page)).toContainText('Pain alert');
  await getPatientCard(page).click();
  await expect(page.getByText('Pain 8 and 8')).toBeVisible();

  await page.getByRole('button', { name: 'Mark reviewed' }).click();
  await expect(page.getByText('Pain 8 and 8')).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('All clear')).toBeVisible();
});

test('check 12: opening an unassigned patient by id is denied and audited', async ({
  clinic,
  openApp,
}) => {
  const { patient } = await createCase(clinic);
  const otherTherapist = await clinic.addTherapist();

  const page = await openApp(otherTherapist, { path: `/patients/${patient.id}` });
  await expect(page.getByText('Access denied')).toBeVisible();
  await expect(page.getByText('José Rivera')).toHaveCount(0);
  const [event] = await clinic.listRecords('auditEvents', {
    actorId: otherTherapist.id,
    outcome: 'denied',
  });
  expect(event).toMatchObject({
    recordType: 'chart',
    recordId: patient.id,
    patientIds: [patient.id],
  });

  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByText('No patients assigned yet')).toBeVisible();
});
