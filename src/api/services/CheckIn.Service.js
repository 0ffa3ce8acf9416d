import { useEffect } from 'react';
import { PENDING_TIMEOUT_MS } from '../../../functions/domain/checkIns/status';
import { SECOND_MS } from '../../../functions/domain/time';
import { useIsOnline } from '../../store/connectivityStore';
import { useActionMutation, useActionPages, useActionQuery } from '../hooks';
import { invalidateAllQueries } from '../queryClient';

const PENDING_POLL_MS = 5 * SECOND_MS;

export const useCheckIns = patientId => useActionPages('assessments.listCheckIns', { patientId });

/** Polls while pending, because the attempt may have been started on another phone. */
export const useCheckIn = checkInId =>
  useActionQuery(
    'assessments.getCheckIn',
    { checkInId },
    { refetchInterval: query => query.state.data?.status === 'pending' && PENDING_POLL_MS },
  );

export const useSubmitCheckIn = () => useActionMutation('assessments.submitCheckIn');

export const useReviewCheckIn = () => useActionMutation('assessments.reviewCheckIn');

/** Starts the first attempt of a newly submitted `checkIn`. `retry` starts another. */
export const useCheckInAnalysis = checkIn => {
  const { mutate, isPending, error } = useActionMutation('assessments.analyzeCheckIn', {
    timeoutMs: PENDING_TIMEOUT_MS,
    // Stays pending until the refetch ends, so a retry never flashes the previous failure.
    onSuccess: invalidateAllQueries,
    meta: { skipInvalidation: true },
  });
  const checkInId = checkIn.id;
  const needsFirstAttempt = checkIn.status === 'pending' && checkIn.attemptCount === 0;

  useEffect(() => {
    if (needsFirstAttempt) mutate({ checkInId });
  }, [needsFirstAttempt, checkInId, mutate]);

  return {
    status: isPending && checkIn.status === 'failed' ? 'pending' : checkIn.status,
    error,
    retry: () => mutate({ checkInId }),
  };
};

const getDeliveryStatus = (mutation, signIds, isOnline) => {
  const isCurrentReport = mutation.variables?.signIds === signIds;
  if (isCurrentReport && mutation.isSuccess) return 'delivered';
  if (!isOnline) return 'offline';
  return isCurrentReport && mutation.isError ? 'failed' : 'sending';
};

/** Sends `signIds` to the care team whenever the list changes, or once the phone is online. */
export const useWarningSignReport = (clientId, signIds) => {
  const isOnline = useIsOnline();
  const mutation = useActionMutation('assessments.reportWarningSigns');
  const { mutate } = mutation;

  useEffect(() => {
    if (isOnline && signIds.length > 0) mutate({ clientId, signIds });
  }, [isOnline, clientId, signIds, mutate]);

  return {
    status: getDeliveryStatus(mutation, signIds, isOnline),
    retry: () => mutate({ clientId, signIds }),
  };
};
