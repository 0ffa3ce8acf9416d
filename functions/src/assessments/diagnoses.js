import { object } from 'yup';
import { Refusal } from '../../domain/Refusal.js';
import { REPLACED_CODES } from '../../domain/diagnoses/codes.js';
import { isKnownCategory } from '../../domain/diagnoses/index.js';
import { diagnosisSchema, MAX_DIAGNOSIS_COUNT } from '../../domain/diagnoses/schema.js';
import { idField } from '../../domain/fields.js';
import { updateUser } from '../core/users.js';

const saveCodes = (context, codes) => {
  updateUser(context, context.patient, { diagnosisCodes: codes });
  return { codes };
};

export const getDiagnoses = {
  roles: ['patient', 'therapist'],
  scope: 'input',
  audit: { verb: 'read', recordType: 'diagnosis' },
  schema: object({ patientId: idField.required() }),
  run: ({ patient }) => ({ patientName: patient.name, codes: patient.diagnosisCodes }),
};

// Codes change one at a time, so two therapists editing at once keep each other's changes.
export const addDiagnosis = {
  roles: ['therapist'],
  scope: 'input',
  audit: { verb: 'create', recordType: 'diagnosis' },
  schema: diagnosisSchema,
  run: (context, { code }) => {
    const codes = context.patient.diagnosisCodes;
    if (codes.includes(code)) return { codes };
    if (isKnownCategory(code)) throw new Refusal('diagnosisIsCategory', { code });
    if (code in REPLACED_CODES) throw new Refusal('diagnosisReplaced', { code });
    if (codes.length >= MAX_DIAGNOSIS_COUNT)
      throw new Refusal('tooManyDiagnoses', { max: MAX_DIAGNOSIS_COUNT });
    return saveCodes(context, [...codes, code]);
  },
};

export const removeDiagnosis = {
  roles: ['therapist'],
  scope: 'input',
  audit: { verb: 'delete', recordType: 'diagnosis' },
  schema: diagnosisSchema,
  run: (context, { code }) =>
    saveCodes(
      context,
      context.patient.diagnosisCodes.filter(other => other !== code),
    ),
};
