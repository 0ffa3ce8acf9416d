import '../support/environment.js';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { createTestClinic } from '../support/testClinic.js';

const ROLES = {
  patient: 'patient',
  otherPatient: 'patient',
  therapist: 'therapist',
  otherTherapist: 'therapist',
  support: 'support',
};
const AUTH_TIME_SECONDS = 1000;

export const PARTIES = { patientId: 'patient', therapistId: 'therapist' };

export const THREAD_PATH = 'threads/patient_therapist';

// The SDK logs every denied write.
setLogLevel('silent');

/** One client per identity, whose uid is its key. `therapist` is assigned to `patient`. */
export const createRulesFixture = async () => {
  const { db, projectId } = createTestClinic();
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const createClient = (uid, claims) =>
    environment.authenticatedContext(uid, { auth_time: AUTH_TIME_SECONDS, ...claims }).firestore();
  const clients = {
    stranger: environment.unauthenticatedContext().firestore(),
    roleless: createClient(randomUUID()),
  };
  for (const [uid, role] of Object.entries(ROLES)) {
    clients[uid] = createClient(uid, { role });
    const therapistIds = uid === 'patient' ? ['therapist'] : [];
    await db
      .doc(`users/${uid}`)
      .set({ role, status: 'active', sessionsValidFrom: 0, therapistIds });
  }
  const inOneHour = Date.now() + 3_600_000;
  await db
    .doc(THREAD_PATH)
    .set({ ...PARTIES, openUntil: { patient: inOneHour, therapist: inOneHour } });
  await db.doc('rooms/room').set({ ...PARTIES, admittedIds: ['patient', 'therapist'] });
  return { db, clients, close: () => environment.cleanup() };
};

/** Any failure other than permission-denied rejects. */
export const isAllowed = request =>
  request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
