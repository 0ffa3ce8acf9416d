import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './src/createFunctions.js';

initializeApp();

const functions = createFunctions(() => ({
  db: getFirestore(),
  auth: getAuth(),
  gateways: {},
  getNow: Date.now,
}));

export const {
  accounts,
  admin,
  assessments,
  calls,
  home,
  images,
  messages,
  monitoring,
  notes,
  plans,
  records,
  visits,
} = functions.callables;

export const { sweeps } = functions;
