import { create } from 'zustand';
import { LIMITS } from '../../functions/domain/limits';

const getKeyPrefix = userId => `log/${userId}/`;

/**
 * One user's logs that the server does not have yet, stored one key per log. An entry is
 * `{ log, exerciseId, discipline, title, status, reason }`, where status is `queued`, `refused`
 * (for good; kept until dismissed) or `deleting` (an upload with a lost reply may have saved it).
 */
export const createLogQueue = ({ storage, callAction, onSynced, onDeletionRefused }) =>
  create((set, get) => {
    let lastChange = Promise.resolve();
    let activeFlush = null;

    // Changes run one at a time, so that a deletion and an upload's result cannot interleave.
    const runExclusively = change => {
      const result = lastChange.then(change);
      lastChange = result.catch(() => {});
      return result;
    };

    // `getNextEntry` returns the new entry, null to remove it, or its argument to leave it alone.
    const changeEntry = (userId, clientId, getNextEntry) =>
      runExclusively(async () => {
        const key = getKeyPrefix(userId) + clientId;
        const entry = await storage.read(key);
        const nextEntry = getNextEntry(entry);
        if (nextEntry !== entry)
          await (nextEntry ? storage.write(key, nextEntry) : storage.remove(key));
        if (get().userId !== userId) return;
        const otherEntries = get().entries.filter(({ log }) => log.clientId !== clientId);
        set({ entries: nextEntry ? [...otherEntries, nextEntry] : otherEntries });
      });

    // An unreadable entry stays in storage for the next attempt and blocks no other.
    const loadEntries = userId =>
      runExclusively(async () => {
        const prefix = getKeyPrefix(userId);
        const loadedKeys = new Set(get().entries.map(({ log }) => prefix + log.clientId));
        const newKeys = (await storage.listKeys(prefix)).filter(key => !loadedKeys.has(key));
        const newEntries = await Promise.all(
          newKeys.map(key => storage.read(key).catch(() => null)),
        );
        if (get().userId !== userId || newKeys.length === 0) return;
        set({ entries: [...get().entries, ...newEntries.filter(Boolean)] });
      });

    const listEntries = (userId, status) =>
      get().userId === userId ? get().entries.filter(entry => entry.status === status) : [];

    const uploadBatch = async (userId, batch) => {
      const logs = batch.map(entry => entry.log);
      const { results } = await callAction('monitoring.uploadLogs', { logs });
      if (get().userId !== userId) return;
      const savedIds = results
        .filter(({ status }) => status === 'saved')
        .map(({ clientId }) => clientId);
      onSynced({ savedEntries: batch.filter(({ log }) => savedIds.includes(log.clientId)) });
      for (const { clientId, status, reason } of results) {
        await changeEntry(userId, clientId, entry => {
          if (entry?.status !== 'queued') return entry;
          return status === 'saved' || reason === 'logDeleted'
            ? null
            : { ...entry, status: 'refused', reason };
        });
      }
    };

    const sendDeletion = async (userId, { clientId }) => {
      try {
        await callAction('monitoring.deleteLog', { clientId });
        if (get().userId === userId) onSynced({ deletedIds: [clientId] });
      } catch (error) {
        if (error.reason !== 'logTooOldToDelete') throw error;
        if (get().userId === userId) onDeletionRefused(error);
      }
      await changeEntry(userId, clientId, () => null);
    };

    // Requests go one at a time: concurrent ones would contend for the patient's summary.
    const sendPendingEntries = async userId => {
      await loadEntries(userId);
      for (;;) {
        const batch = listEntries(userId, 'queued')
          .sort((first, second) => first.log.loggedAt - second.log.loggedAt)
          .slice(0, LIMITS.logsPerUpload);
        const [deletion] = listEntries(userId, 'deleting');
        if (batch.length > 0) await uploadBatch(userId, batch);
        else if (deletion) await sendDeletion(userId, deletion.log);
        else return;
      }
    };

    return {
      userId: null,
      entries: [],
      open: userId => {
        set({ userId, entries: [] });
        return loadEntries(userId);
      },
      /** Forgets the user. Their entries stay in storage until they sign in again. */
      close: () => set({ userId: null, entries: [] }),
      /** Resolves once the log is in storage. Adding a clientId again changes nothing. */
      addEntry: newEntry =>
        changeEntry(
          get().userId,
          newEntry.log.clientId,
          entry => entry ?? { ...newEntry, status: 'queued' },
        ),
      deleteEntry: clientId =>
        changeEntry(get().userId, clientId, entry =>
          entry?.status === 'refused' ? null : { log: { clientId }, status: 'deleting' },
        ),
      /** Never rejects: after a failure the entries stay for the next flush. */
      flush: () => {
        activeFlush ??= sendPendingEntries(get().userId)
          .catch(() => {})
          .finally(() => {
            activeFlush = null;
          });
        return activeFlush;
      },
    };
  });
