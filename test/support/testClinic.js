import './environment.js';
import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync } from 'node:fs';
import { createClinic } from '../../dev/clinic/createClinic.js';
import { observeFirestore } from './firestoreUsage.js';
import { findMissingIndex } from './indexes.js';

const openClinics = [];

const checkIndex = query => {
  const missingIndex = findMissingIndex(query);
  if (!missingIndex) return;
  mkdirSync('out', { recursive: true });
  appendFileSync('out/missing-indexes.jsonl', `${JSON.stringify(missingIndex)}\n`);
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
