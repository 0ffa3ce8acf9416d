import { addDiagnosis } from '../../../dev/clinic/assessments.js';
import { DIAGNOSES } from '../../../functions/domain/diagnoses/index.js';
import { MAX_DIAGNOSIS_COUNT } from '../../../functions/domain/diagnoses/schema.js';
import { setUpCareTeam } from './setup.js';

let clinic, patient, therapist;

beforeEach(async () => {
  ({ clinic, patient, therapist } = await setUpCareTeam());
});

const addCode = code => addDiagnosis(clinic, therapist, patient, code);
const readCodes = async () => {
  const { codes } = await clinic.call(patient, 'assessments.getDiagnoses', {
    patientId: patient.id,
  });
  return codes;
};

test('stores two spellings of a code once', async () => {
  await addCode(' m5450');
  await addCode('M54.50');

  expect(await readCodes()).toEqual(['M54.50']);
});

test('accepts a well-formed code outside the list', async () => {
  await addCode('QA0.0101');

  expect(await readCodes()).toEqual(['QA0.0101']);
});

test.each([
  ['M54.5', 'diagnosisIsCategory'],
  ['M72.2', 'diagnosisReplaced'],
  ['724.2', 'invalidDiagnosisCode'],
])('refuses %s as %s', async (code, expectedReason) => {
  await expect(addCode(code)).rejects.toThrow(expectedReason);
});

test('refuses a code beyond the limit', async () => {
  for (const { code } of DIAGNOSES.slice(0, MAX_DIAGNOSIS_COUNT)) await addCode(code);

  await expect(addCode('R47.01')).rejects.toThrow('tooManyDiagnoses');
});

test('removes only the named code', async () => {
  await addCode('M54.50');
  await addCode('Z96.651');

  await clinic.call(therapist, 'assessments.removeDiagnosis', {
    patientId: patient.id,
    code: 'M54.50',
  });

  expect(await readCodes()).toEqual(['Z96.651']);
});
