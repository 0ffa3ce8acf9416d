import { PORTS } from '../stack/environment.js';
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { Refusal } from '../../functions/domain/Refusal.js';
import { SECOND_MS } from '../../functions/domain/time.js';
import { createContext } from '../../functions/src/core/context.js';
import { updateUser } from '../../functions/src/core/users.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { HOST, PROJECT_ID } from '../stack/ports.js';
import { createStandInGateways } from '../standIns/gateways.js';
import { addUser } from './people.js';

const copyAsJson = value => JSON.parse(JSON.stringify(value ?? null));

/** The decoded token of a fresh sign-in. `user.login` overrides its claims. */
const createLogin = (user, now) => ({
  uid: user.id,
  role: user.role,
  email: user.email,
  email_verified: true,
  auth_time: Math.ceil(now / SECOND_MS),
  ...user.login,
});

const assignTherapist = async (context, therapist, patientId) => {
  const patient = await context.store.get('users', patientId);
  updateUser(context, patient, {
    therapistIds: [...new Set([...patient.therapistIds, therapist.id])],
    primaryTherapistId: patient.primaryTherapistId ?? therapist.id,
  });
};

const deleteAllData = projectId =>
  Promise.all(
    [
      `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${projectId}/accounts`,
    ].map(async url => {
      const response = await fetch(url, { method: 'DELETE' });
      if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
    }),
  );

/** The real server, run in this process against the emulators, as any user and at any time. */
export const createClinic = ({ projectId = PROJECT_ID, gateways, firestoreSettings } = {}) => {
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  if (firestoreSettings) db.settings(firestoreSettings);
  let fixedNow = null;
  const services = {
    db,
    auth: getAuth(app),
    gateways: { ...createStandInGateways(db), ...gateways },
    getNow: () => fixedNow ?? Date.now(),
  };
  const { callables, sweeps } = createFunctions(() => services);
  const runTransaction = work =>
    createContext(services).runTransaction(async context => work(context));

  return {
    ...services,
    projectId,
    runTransaction,
    sweepNames: Object.keys(sweeps),
    /** Freezes the server's clock at an instant or ISO string; null restores real time. */
    setNow: value => {
      fixedNow = typeof value === 'string' ? Date.parse(value) : value;
    },
    /** A null `user` is signed out. Rejects with a Refusal, or with the cause of a crash. */
    call: async (user, name, input = {}) => {
      const [area, action] = name.split('.');
      const auth = user ? { uid: user.id, token: createLogin(user, services.getNow()) } : undefined;
      try {
        return copyAsJson(await callables[area].run({ data: copyAsJson({ action, input }), auth }));
      } catch (error) {
        throw error.cause ?? new Refusal(error.details.reason, error.details.details);
      }
    },
    runSweep: name => sweeps[name].run(),
    addPatient: profile => addUser(createContext(services), 'patient', profile),
    addTherapist: profile => addUser(createContext(services), 'therapist', profile),
    addSupportAgent: profile => addUser(createContext(services), 'support', profile),
    assign: (therapist, patient) =>
      runTransaction(context => assignTherapist(context, therapist, patient.id)),
    getRecord: (collection, id) => runTransaction(({ store }) => store.get(collection, id)),
    /** All documents of `collection` whose fields equal those of `filter`. */
    listRecords: async (collection, filter = {}) => {
      let query = db.collection(collection);
      for (const [field, value] of Object.entries(filter)) query = query.where(field, '==', value);
      return (await query.get()).docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
    },
    deleteAllData: () => deleteAllData(projectId),
    close: () => deleteApp(app),
  };
};
