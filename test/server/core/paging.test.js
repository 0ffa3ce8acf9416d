import { forEachRecord, queryPage } from '../../../functions/src/core/paging.js';
import { runInBatch } from '../../../functions/src/core/store.js';
import { createTestClinic } from '../../support/testClinic.js';

const IDS = ['a', 'b', 'c', 'd', 'e'];

let db;
beforeEach(async () => {
  ({ db } = createTestClinic());
  await Promise.all(IDS.map(id => db.doc(`records/${id}`).set({ at: 1 })));
});

const processAllRecords = processRecord =>
  runInBatch(db, store =>
    forEachRecord(
      { store },
      db.collection('records'),
      { orderBy: 'at', pageSize: 2 },
      processRecord,
    ),
  );

test('records with equal sort values are each processed once across pages', async () => {
  const processedIds = [];
  await processAllRecords(({ id }) => processedIds.push(id));
  expect(processedIds).toEqual(IDS);
});

test('a failed record is reported after the others are processed', async () => {
  const processRecord = vi.fn().mockRejectedValueOnce(new Error('first record failed'));
  await expect(processAllRecords(processRecord)).rejects.toThrow('first record failed');
  expect(processRecord).toHaveBeenCalledTimes(IDS.length);
});

test('a malformed cursor is refused', async () => {
  const request = runInBatch(db, store =>
    queryPage({ store }, db.collection('records'), { cursor: 'x' }),
  );
  await expect(request).rejects.toThrow('invalidValue');
});
