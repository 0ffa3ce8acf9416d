import { boolean, lazy, object, string } from 'yup';
import {
  createIntegerField,
  createMessage,
  cursorField,
  dateField,
  disciplinesField,
  emailField,
  languageField,
  nameField,
  phoneField,
  timeZoneField,
} from '../fields.js';
import { findAgeProblem } from './age.js';
import { CODE_LENGTH, extractDigits, isEmailAddress } from './codes.js';
import { CONSENT_KINDS, CONSENT_VERSION } from './consents.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const newPasswordField = string().required().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const addressField = lazy(value =>
  (typeof value === 'string' && isEmailAddress(value) ? emailField : phoneField).required(),
);

const codeField = string()
  .transform(value => (typeof value === 'string' ? extractDigits(value) : value))
  .required()
  .length(CODE_LENGTH, createMessage('codeIncomplete'));

const acceptanceField = boolean().required().isTrue(createMessage('consentRequired'));

const consentVersionField = createIntegerField(1, CONSENT_VERSION).required();

export const emailSchema = object({ email: emailField.required() });

export const passwordSchema = object({ password: string().required() });

export const newPasswordSchema = object({ password: newPasswordField });

export const passwordSignInSchema = emailSchema.concat(passwordSchema);

export const passwordSignUpSchema = emailSchema.concat(newPasswordSchema);

export const addressSchema = object({ address: addressField });

export const codeSchema = object({ code: codeField });

export const codeRequestSchema = addressSchema.shape({ language: languageField.default('en') });

export const codeSignInSchema = addressSchema.concat(codeSchema);

const patientDetailsSchema = object({
  name: nameField.required(),
  dob: dateField.required(),
  guardianName: nameField.nullable(),
  phone: phoneField.required(),
  disciplines: disciplinesField.required(),
});

/** The form's schema. The server applies `findAgeProblem` with its own clock. */
export const createPatientDetailsSchema = today =>
  patientDetailsSchema.test('age', (details, { createError }) => {
    const problem = findAgeProblem(details, today);
    return !problem || createError({ path: problem.field, message: createMessage(problem.reason) });
  });

export const therapistDetailsSchema = object({ name: nameField.required(), phone: phoneField });

export const acceptanceSchema = object({ telehealth: acceptanceField, data: acceptanceField });

export const signUpSchema = patientDetailsSchema.shape({
  timezone: timeZoneField.required(),
  language: languageField.required(),
  consents: acceptanceSchema,
  consentVersion: consentVersionField,
});

export const profileChangesSchema = signUpSchema
  .omit(['consents'])
  .shape({ phone: phoneField, declinedTimezone: timeZoneField })
  .partial();

export const consentChangeSchema = object({
  kind: string().oneOf(CONSENT_KINDS).required(),
  isGiven: boolean().required(),
  version: consentVersionField,
});

export const pageSchema = object({ cursor: cursorField });
