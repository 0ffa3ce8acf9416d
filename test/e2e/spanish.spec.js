import { expect, test } from '../support/browser/fixtures.js';
import { prescribePlan } from '../../dev/clinic/plans.js';
import { getField, NEW_PASSWORD, pressButton } from '../support/browser/accountSteps.js';
import { expectNoClippedText, findClippedWords } from '../support/browser/clippedText.js';
import { choosePainAndDifficulty } from '../support/browser/logForm.js';

test('findClippedWords reports overflowing, truncated and split words', async ({ openApp }) => {
  const page = await (await openApp(null)).context().newPage();
  await page.setContent(`
    <p>cabe</p>
    <p style="width: 20px; overflow: hidden; text-overflow: ellipsis">desborda</p>
    <p style="height: 1lh; overflow: hidden">cabe<br>oculta</p>
    <p style="width: 20px; overflow-wrap: anywhere">partida</p>`);

  expect(await findClippedWords(page)).toEqual(['desborda', 'oculta', 'partida']);
});

test('a Spanish phone, 320 wide, goes from sign-up to a logged exercise', async ({
  clinic,
  openApp,
}) => {
  const page = await openApp(null, { locale: 'es-US', viewport: { width: 320, height: 568 } });
  const expectScreen = async text => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expectNoClippedText(page, text);
  };

  await expectScreen('Su terapia en casa');
  await pressButton(page, 'Crear cuenta de paciente');
  await expectScreen('Cree su cuenta');
  await getField(page, 'Correo electrónico').fill('maria@example.com');
  await getField(page, 'Contraseña').fill(NEW_PASSWORD);
  await pressButton(page, 'Continuar');

  await getField(page, 'Nombre completo').fill('María de los Ángeles Muñoz');
  await getField(page, 'Fecha de nacimiento').fill('15 de septiembre de 1954');
  await getField(page, 'Número de teléfono').fill('(202) 555-0143');
  await page.getByRole('checkbox', { name: 'Fisioterapia' }).click();
  await expectScreen('Sus datos');
  await pressButton(page, 'Continuar');

  await page.getByRole('checkbox', { name: 'Acepto la telesalud' }).click();
  await page.getByRole('checkbox', { name: 'Acepto este uso de mis datos' }).click();
  await expectScreen('Su consentimiento');
  await pressButton(page, 'Crear cuenta');
  await expectScreen('Su terapeuta le asignará ejercicios');

  const [patient] = await clinic.listRecords('users', { role: 'patient' });
  const therapist = await clinic.addTherapist();
  await clinic.assign(therapist, patient);
  await prescribePlan(clinic, therapist, patient, { templateId: 'knee-replacement' });
  await page.reload();
  await expectScreen('Ejercicios de hoy');

  await page.getByRole('tab', { name: 'Ejercicios' }).click();
  await expectScreen('Próximos días');
  await page
    .getByRole('button', { name: /^Deslizar el talón/ })
    .first()
    .click();
  await expectScreen('Cómo hacerlo');
  await pressButton(page, 'Completar');
  await expectScreen('¿Cuánto dolor?');
  await choosePainAndDifficulty(page, 4);
  await pressButton(page, 'Guardar');
  await expectScreen('Registro guardado');

  await expect
    .poll(() => clinic.listRecords('logs', { patientId: patient.id }))
    .toMatchObject([{ exerciseId: 'heel-slides', pain: 4 }]);
});
