import { closeTestClinics, missingIndexes } from './testClinic.js';

afterEach(() => {
  const entries = [...missingIndexes];
  missingIndexes.clear();
  if (entries.length > 0) throw new Error(`Add to firestore.indexes.json: ${entries.join(', ')}`);
});

afterAll(closeTestClinics);
