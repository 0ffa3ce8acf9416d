import './environment.js';
import { randomUUID } from 'node:crypto';
import { createClinic } from '../../dev/clinic/createClinic.js';
import { observeFirestore } from './firestoreUsage.js';
import { findMissingIndex } from './indexes.js';

const openClinics = [];

/** As JSON, the entries that firestore.indexes.json lacks for the queries run so far. */
export const missingIndexes = new Set();

const checkIndex = query => {
  const missingIndex = findMissingIndex(query);
  if (missingIndex) missingIndexes.add(JSON.stringify(missingIndex));
};

/** An empty clinic in a project of its own. `usage` counts the documents read and written. */
export const createTestClinic = ({ gateways } = {}) => {
  const { usage, settings } = observeFirestore(checkIndex);
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const clinic = createClinic({ projectId, gateways, firestoreSettings: settings });
  openClinics.push(clinic);
  return { ...clinic, usage };
};

export const closeTestClinics = () =>
  Promise.all(openClinics.splice(0).map(({ close }) => close()));
