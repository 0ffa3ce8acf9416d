import { object } from 'yup';
import { createIntegerField, createTextField, idField, instantField } from '../fields.js';
import { MAX_DIFFICULTY, MAX_PAIN } from './rules.js';

const MAX_SETS_DONE = 99;
const MAX_NOTE_LENGTH = 1000;

export const logSchema = object({
  clientId: idField.required(),
  planId: idField.required(),
  planItemId: idField.required(),
  loggedAt: instantField.required(),
  setsDone: createIntegerField(0, MAX_SETS_DONE).required(),
  pain: createIntegerField(0, MAX_PAIN).required(),
  difficulty: createIntegerField(1, MAX_DIFFICULTY).required(),
  note: createTextField(MAX_NOTE_LENGTH).nullable(),
});
