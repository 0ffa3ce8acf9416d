import { object, string } from 'yup';
import { createMessage, idField } from '../fields.js';
import { isWellFormedCode, normalizeCode } from './codes.js';

export const MAX_DIAGNOSIS_COUNT = 12;

export const diagnosisSchema = object({
  patientId: idField.required(),
  code: string()
    .transform(value => (typeof value === 'string' ? normalizeCode(value) : value))
    .required()
    .test('code', createMessage('invalidDiagnosisCode'), code => !code || isWellFormedCode(code)),
});
