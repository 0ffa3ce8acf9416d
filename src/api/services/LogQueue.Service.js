import { useMutation } from '@tanstack/react-query';
import { getExerciseTitles } from '../../../functions/domain/plans/exerciseText';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useConnectivityStore } from '../../store/connectivityStore';
import { useLogQueueStore } from '../../store/logQueueStore';
import { useActionPages } from '../hooks';

// Settles once the change is on the phone. The upload follows without being awaited.
const useQueueMutation = changeQueue =>
  useMutation({
    meta: { skipInvalidation: true },
    mutationFn: async input => {
      const queue = useLogQueueStore.getState();
      await changeQueue(queue, input);
      if (useConnectivityStore.getState().isOnline) queue.flush();
    },
  });

export const useSaveLog = ({ plan, item }) =>
  useQueueMutation((queue, values) =>
    queue.addEntry({
      log: { ...values, planId: plan.id, planItemId: item.id, loggedAt: Date.now() },
      exerciseId: item.exerciseId,
      discipline: plan.discipline,
      title: getExerciseTitles(item.exercise),
    }),
  );

export const useDeleteLog = () => useQueueMutation((queue, logId) => queue.deleteEntry(logId));

const toLogRecord = ({ log, ...entry }) => ({ ...entry, ...log, id: log.clientId });

export const useRefusedLogs = () =>
  useLogQueueStore(state => state.entries)
    .filter(({ status }) => status === 'refused')
    .map(toLogRecord);

/** The patient's own logs, newest first. One that is not uploaded yet has `status: 'queued'`. */
export const useOwnLogs = () => {
  const query = useActionPages('monitoring.listLogs', { patientId: useCurrentUser().id });
  const queueLogs = useLogQueueStore(state => state.entries).map(toLogRecord);
  const queueIds = new Set(queueLogs.map(log => log.id));
  const items = [
    ...queueLogs.filter(log => log.status === 'queued'),
    ...query.items.filter(log => !queueIds.has(log.id)),
  ].sort((first, second) => second.loggedAt - first.loggedAt);
  return { ...query, items };
};
