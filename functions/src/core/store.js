import DataLoader from 'dataloader';

const toRecord = snapshot => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);

// Firestore allows no read after a write in a transaction. Buffering the writes lets handlers call
// each other in any order.
const createStore = (db, reader, { canCacheReads }) => {
  const writes = [];
  const getReference = (collection, id) => db.collection(collection).doc(id);
  const bufferWrite = applyWrite => (collection, id, data) => {
    writes.push(writer => applyWrite(writer, getReference(collection, id), data));
  };
  // Reads that start in the same tick share one round trip.
  const loader = new DataLoader(references => reader.getAll(...references), {
    cache: canCacheReads,
    cacheKeyFn: reference => reference.path,
  });
  const get = async (collection, id) => toRecord(await loader.load(getReference(collection, id)));
  const getAll = keys => Promise.all(keys.map(key => get(...key)));
  const store = {
    /** Reads `[collection, id]` pairs in one round trip. */
    getAll,
    getMany: (collection, ids) => getAll(ids.map(id => [collection, id])),
    get,
    query: async query => (await reader.get(query)).docs.map(toRecord),
    /** Takes no range lock. Safe when every writer of the results writes a document already read. */
    queryWithoutLock: async query => (await query.get()).docs.map(toRecord),
    count: async query => (await reader.get(query.count())).data().count,
    create: bufferWrite((writer, reference, data) => writer.create(reference, data)),
    set: bufferWrite((writer, reference, data) => writer.set(reference, data)),
    merge: bufferWrite((writer, reference, data) => writer.set(reference, data, { merge: true })),
    update: bufferWrite((writer, reference, data) => writer.update(reference, data)),
    delete: bufferWrite((writer, reference) => writer.delete(reference)),
  };
  return { store, flushWrites: writer => writes.forEach(write => write(writer)) };
};

/** Runs `work(store)` in a transaction. Firestore repeats `work` after a conflict. */
export const runInTransaction = (db, work) =>
  db.runTransaction(async transaction => {
    const { store, flushWrites } = createStore(db, transaction, { canCacheReads: true });
    const result = await work(store);
    flushWrites(transaction);
    return result;
  });

/** Runs `work(store)` without locks, then commits its writes atomically. */
export const runInBatch = async (db, work) => {
  const reader = {
    getAll: (...references) => db.getAll(...references),
    get: query => query.get(),
  };
  // A sweep keeps its store for minutes, so a cached read could be stale.
  const { store, flushWrites } = createStore(db, reader, { canCacheReads: false });
  const result = await work(store);
  const batch = db.batch();
  flushWrites(batch);
  await batch.commit();
  return result;
};
