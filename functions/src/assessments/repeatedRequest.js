import { Refusal } from '../../domain/Refusal.js';

/** The record that an earlier request with this `clientId` created, or null. */
export const findCreatedRecord = async ({ store, patient }, collection, clientId) => {
  const record = await store.get(collection, clientId);
  if (record && record.patientId !== patient.id) throw new Refusal('accessDenied');
  return record;
};
