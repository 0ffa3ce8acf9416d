import { assertActionDefinition } from '../../../functions/src/core/definitions.js';
import { getProfile } from '../../../functions/src/accounts/getProfile.js';
import { createTestClinic } from '../../support/testClinic.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = createTestClinic();
  patient = await clinic.addPatient();
});

const updatePatient = changes => clinic.db.doc(`users/${patient.id}`).update(changes);

test('an allowed read writes an audit event that names the actor and the patient', async () => {
  await clinic.call(patient, 'accounts.getProfile');
  expect(await clinic.listRecords('auditEvents')).toMatchObject([
    { actorId: patient.id, patientIds: [patient.id], outcome: 'allowed' },
  ]);
});

test('a deactivated user is refused', async () => {
  await updatePatient({ status: 'deactivated' });
  await expect(clinic.call(patient, 'accounts.getProfile')).rejects.toThrow('accountInactive');
});

test('a token issued before sessionsValidFrom is refused', async () => {
  await updatePatient({ sessionsValidFrom: 5000 });
  const staleUser = { ...patient, login: { auth_time: 4 } };
  await expect(clinic.call(staleUser, 'accounts.getProfile')).rejects.toThrow('sessionEnded');
});

test.each(['missing', 'constructor'])('the unknown action %j is refused', async action => {
  await expect(clinic.call(patient, `accounts.${action}`)).rejects.toThrow('notFound');
});

test.each(['roles', 'scope', 'audit', 'schema'])('an action without %j does not load', property => {
  const action = { ...getProfile, [property]: undefined };
  expect(() => assertActionDefinition('area.action', action)).toThrow(property);
});

test('the usage observer counts the documents that a query reads', async () => {
  await clinic.addPatient();
  const readCountBefore = clinic.usage.readCount;
  await clinic.listRecords('users');
  expect(clinic.usage.readCount - readCountBefore).toBe(2);
});
