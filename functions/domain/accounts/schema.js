import { object, string } from 'yup';
import { emailField } from '../fields.js';

export const passwordSignInSchema = object({
  email: emailField.required(),
  password: string().required(),
});
