// The server's dev entry. The watched-* links make the emulator reload when functions/ changes.
import '../stack/environment.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createStandInGateways } from '../standIns/gateways.js';

initializeApp();

const db = getFirestore();
const services = { db, auth: getAuth(), gateways: createStandInGateways(db), getNow: Date.now };

const callables = {
  ...createFunctions(() => services).callables,
  // The unit of the speed budgets: one read and one audit-sized write.
  floor: onCall(async ({ auth }) => {
    await db.collection('users').doc(auth.uid).get();
    await db.collection('devFloorEvents').add({ actorId: auth.uid, at: Date.now() });
  }),
};

// The emulator starts a process per function. Serving all callables from one saves a cold start
// and 120 MB for each.
export const api = onRequest((request, response) => {
  const callable = callables[request.path.slice(1)];
  return callable ? callable(request, response) : response.sendStatus(404);
});
