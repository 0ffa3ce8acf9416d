import { closeTestClinics, missingIndexes } from './testClinic.js';

afterEach(() => {
  const entries = [...missingIndexes];
  missingIndexes.clear();
  expect(entries, 'entries missing from firestore.indexes.json').toEqual([]);
});

afterAll(closeTestClinics);
