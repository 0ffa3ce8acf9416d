import { createHash } from 'node:crypto';
import { Refusal } from '../../domain/Refusal.js';

/** Stored as `inputHash`, to distinguish a retry from an edit that followed a lost reply. */
export const hashInput = input => createHash('sha256').update(JSON.stringify(input)).digest('hex');

/** The record that an earlier request with this `input` created, or null. */
export const findCreatedRecord = async (
  { store, patient },
  { collection, input, conflictReason },
) => {
  const record = await store.get(collection, input.clientId);
  if (!record) return null;
  if (record.patientId !== patient.id) throw new Refusal('accessDenied');
  if (record.inputHash !== hashInput(input)) throw new Refusal(conflictReason);
  return record;
};
